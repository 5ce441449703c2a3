import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, radius, sizes, space } from '@/constants/theme';
import { Button, type Action } from './Button';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';

interface EmptyStateProps {
  icon: IconName;
  title: string;
  detail?: string;
  action?: Action;
}

export function EmptyState({ icon, title, detail, action }: EmptyStateProps): ReactElement {
  return (
    <View style={styles.box}>
      <View style={styles.disc}>
        <Icon name={icon} size={26} color="tealText" />
      </View>
      <Text variant="rowTitle" center>
        {title}
      </Text>
      {detail ? (
        <Text variant="detail" center style={styles.detail}>
          {detail}
        </Text>
      ) : null}
      {action && <Button {...action} style={styles.action} />}
    </View>
  );
}

const styles = StyleSheet.create({
  box: {
    alignItems: 'center',
    gap: space.sm,
    paddingVertical: 36,
    paddingHorizontal: space.md,
    borderWidth: 1,
    borderStyle: 'dashed',
    borderColor: colors.line,
    borderRadius: radius.card,
  },
  disc: { padding: 14, marginBottom: space.xs, borderRadius: radius.pill, backgroundColor: colors.tealTint },
  detail: { maxWidth: sizes.narrow },
  action: { marginTop: space.sm },
});
