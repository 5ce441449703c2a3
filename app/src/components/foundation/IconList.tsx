import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon, type IconName } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { space, type ColorName } from '@/constants/theme';

export function IconList({ title, children }: { title: string; children: ReactNode }): ReactElement {
  return (
    <View style={styles.list}>
      <Text variant="overline">{title}</Text>
      {children}
    </View>
  );
}

interface LineProps {
  icon: IconName;
  color?: ColorName;
  text: string;
  detail?: string;
}

export function IconLine({ icon, color = 'secondary', text, detail }: LineProps): ReactElement {
  return (
    <View style={styles.line}>
      <Icon name={icon} size={20} color={color} />
      <View style={styles.words}>
        <Text>{text}</Text>
        {detail ? <Text variant="caption">{detail}</Text> : null}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  list: { gap: space.sm, marginTop: space.xs },
  line: { flexDirection: 'row', gap: space.sm },
  words: { flex: 1 },
});
