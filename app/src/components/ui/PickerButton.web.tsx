import { useRef, type CSSProperties, type ReactElement } from 'react';
import { View } from 'react-native';
import { useCommonText } from '@/i18n/common';
import { IconButton } from './IconButton';
import type { PickerProps } from './pickerValue';

export function PickerButton({ mode, value, min, max, onPick }: PickerProps): ReactElement {
  const t = useCommonText();
  const input = useRef<HTMLInputElement>(null);
  return (
    <View>
      <input
        ref={input}
        type={mode}
        value={value}
        min={min}
        max={max}
        tabIndex={-1}
        aria-hidden
        style={anchor}
        onChange={({ target }) => target.value && onPick(target.value)}
      />
      <IconButton
        icon={mode === 'date' ? 'calendar-outline' : 'time-outline'}
        color="secondary"
        label={t(mode === 'date' ? 'pickDate' : 'pickTime')}
        onPress={() => input.current?.showPicker()}
      />
    </View>
  );
}

// The browser opens its picker beside the input, so the input is laid out but unseen.
const anchor: CSSProperties = {
  position: 'absolute',
  inset: 0,
  width: '100%',
  border: 0,
  padding: 0,
  opacity: 0,
  pointerEvents: 'none',
};
