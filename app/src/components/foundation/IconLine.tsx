import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon, type IconName } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { space, type ColorName } from '@/constants/theme';

interface Props {
  icon: IconName;
  color?: ColorName;
  text: string;
  detail?: string;
}

export function IconLine({ icon, color = 'secondary', text, detail }: Props): ReactElement {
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

export const iconListStyle = styles.list;
