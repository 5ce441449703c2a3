import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon, type IconName } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { space } from '@/constants/theme';

export function Point({ icon, text }: { icon: IconName; text: string }): ReactElement {
  return (
    <View style={styles.point}>
      <Icon name={icon} size={20} color="tealText" />
      <Text style={styles.text}>{text}</Text>
    </View>
  );
}

const styles = StyleSheet.create({
  point: { flexDirection: 'row', gap: space.md },
  text: { flex: 1 },
});
