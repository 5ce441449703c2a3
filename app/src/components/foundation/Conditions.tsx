import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from '@/components/ui/Text';
import { space } from '@/constants/theme';

const bullet = /^\s*[•*-]\s+/;

/** Staff type conditions as plain lines. Those that they began with a bullet hang from it. */
export function Conditions({ text }: { text: string }): ReactElement {
  const lines = text.split('\n').filter((line) => line.trim() !== '');
  return (
    <View style={styles.lines}>
      {lines.map((line, index) => (
        <View key={index} style={styles.line}>
          {bullet.test(line) && <Text aria-hidden>•</Text>}
          <Text selectable style={styles.words}>
            {line.replace(bullet, '')}
          </Text>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  lines: { gap: space.sm },
  line: { flexDirection: 'row', gap: space.sm },
  words: { flex: 1 },
});
