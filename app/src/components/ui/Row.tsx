import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, space } from '@/constants/theme';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface RowProps {
  title: string;
  detail?: string | null;
  icon?: IconName;
  left?: ReactNode;
  right?: ReactNode;
  onPress?: () => void;
  onLongPress?: () => void;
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
  onLongPress,
  danger,
  chevron = Boolean(onPress),
  children,
  testID,
}: RowProps): ReactElement {
  const content = (
    <>
      {icon && <Icon name={icon} size={22} color={danger ? 'danger' : 'secondary'} />}
      {left}
      <View style={styles.text}>
        <Text variant="rowTitle" color={danger ? 'danger' : 'ink'}>
          {title}
        </Text>
        {detail ? <Text variant="detail">{detail}</Text> : null}
        {children}
      </View>
      {right}
      {chevron && <Icon name="chevron-forward" size={18} color="muted" />}
    </>
  );
  return onPress || onLongPress ? (
    <Touchable testID={testID} onPress={onPress} onLongPress={onLongPress} style={styles.row}>
      {content}
    </Touchable>
  ) : (
    <View testID={testID} style={styles.row}>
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
  text: { flex: 1, gap: 2 },
});
