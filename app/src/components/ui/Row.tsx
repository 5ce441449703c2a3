import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View, type ViewStyle } from 'react-native';
import { colors, space } from '@/constants/theme';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';
import { useLargeText } from './useLargeText';

interface RowProps {
  title: string;
  detail?: string | null;
  icon?: IconName;
  left?: ReactNode;
  right?: ReactNode;
  onPress?: () => void;
  danger?: boolean;
  chevron?: boolean;
  children?: ReactNode;
  testID?: string;
}

export function Row({
  title,
  detail,
  icon,
  left,
  right,
  onPress,
  danger,
  chevron = Boolean(onPress),
  children,
  testID,
}: RowProps): ReactElement {
  const large = useLargeText();
  const box = [styles.row, large && styles.stacked];
  const content = (
    <>
      {icon && !large && <Icon name={icon} size={22} color={danger ? 'danger' : 'secondary'} />}
      {left}
      <View style={[styles.text, large ? styles.ownLine : styles.fill]}>
        <Text variant="rowTitle" color={danger ? 'danger' : 'ink'}>
          {title}
        </Text>
        {detail ? <Text variant="detail">{detail}</Text> : null}
        {children}
      </View>
      {right}
      {chevron && !large && <Icon name="chevron-forward" size={18} color="muted" />}
    </>
  );
  return onPress ? (
    <Touchable testID={testID} onPress={onPress} style={box}>
      {content}
    </Touchable>
  ) : (
    <View testID={testID} style={box}>
      {content}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    minHeight: 54,
    paddingVertical: space.md,
    borderBottomWidth: 1,
    borderBottomColor: colors.hairline,
  },
  stacked: { flexWrap: 'wrap', rowGap: space.sm },
  text: { gap: 2 },
  fill: { flex: 1 },
  ownLine: { width: '100%' },
});

export const rowBox: ViewStyle = styles.row;
