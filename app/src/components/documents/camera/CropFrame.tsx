import { useRef, type KeyboardEvent, type ReactElement } from 'react';
import { Platform, StyleSheet, View, type GestureResponderEvent } from 'react-native';
import { colors, radius, sizes } from '@/constants/theme';
import { useDocumentText } from '@/i18n/documents';
import type { Size } from '@/services/files/localFile';
import { corners, moveCorner, type Corner, type Crop } from './crop';

interface Props {
  crop: Crop;
  size: Size;
  onChange: (crop: Crop) => void;
}

const step = 0.05;
const arrows: Record<string, [number, number] | undefined> = {
  ArrowLeft: [-step, 0],
  ArrowRight: [step, 0],
  ArrowUp: [0, -step],
  ArrowDown: [0, step],
};

function Handle({ corner, crop, size, onChange }: Props & { corner: Corner }): ReactElement {
  const t = useDocumentText();
  const start = useRef({ crop, pageX: 0, pageY: 0 });
  const [side, end] = corners[corner];

  function grab({ nativeEvent: { pageX, pageY } }: GestureResponderEvent): void {
    start.current = { crop, pageX, pageY };
  }

  function drag({ nativeEvent: { pageX, pageY } }: GestureResponderEvent): void {
    const from = start.current;
    onChange(moveCorner(from.crop, corner, (pageX - from.pageX) / size.width, (pageY - from.pageY) / size.height));
  }

  function nudge(inward: number): void {
    onChange(moveCorner(crop, corner, side === 'left' ? inward : -inward, end === 'top' ? inward : -inward));
  }

  function onKeyDown({ key }: KeyboardEvent): void {
    const move = arrows[key];
    if (move) onChange(moveCorner(crop, corner, ...move));
  }

  return (
    <View
      accessible
      tabIndex={0}
      {...(Platform.OS === 'web' && ({ onKeyDown } as object))}
      role="slider"
      aria-label={t(corner)}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={Math.round(crop[side] * 100)}
      accessibilityActions={[{ name: 'increment' }, { name: 'decrement' }]}
      onAccessibilityAction={({ nativeEvent }) => nudge(nativeEvent.actionName === 'increment' ? step : -step)}
      onStartShouldSetResponder={() => true}
      onResponderTerminationRequest={() => false}
      onResponderGrant={grab}
      onResponderMove={drag}
      style={[styles.handle, { left: crop[side] * size.width, top: crop[end] * size.height }]}
    >
      <View style={styles.knob} />
    </View>
  );
}

export function CropFrame(props: Props): ReactElement {
  const { crop, size } = props;
  const shade = {
    borderLeftWidth: crop.left * size.width,
    borderRightWidth: (1 - crop.right) * size.width,
    borderTopWidth: crop.top * size.height,
    borderBottomWidth: (1 - crop.bottom) * size.height,
  };
  return (
    <View style={StyleSheet.absoluteFill}>
      <View style={[styles.shade, shade]}>
        <View style={styles.outline} />
      </View>
      {(Object.keys(corners) as Corner[]).map((corner) => (
        <Handle key={corner} corner={corner} {...props} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  shade: { flex: 1, margin: sizes.touch / 2, borderColor: colors.scrim },
  outline: { flex: 1, borderWidth: 2, borderColor: colors.white },
  handle: {
    position: 'absolute',
    width: sizes.touch,
    height: sizes.touch,
    alignItems: 'center',
    justifyContent: 'center',
  },
  knob: {
    width: 22,
    height: 22,
    borderWidth: 3,
    borderColor: colors.white,
    borderRadius: radius.pill,
    backgroundColor: colors.teal,
  },
});
