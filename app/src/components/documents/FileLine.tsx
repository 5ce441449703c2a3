import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from '@/components/ui/Text';
import { useLargeText } from '@/components/ui/useLargeText';
import { space } from '@/constants/theme';

interface Props {
  thumbnail: ReactNode;
  name: string;
  children: ReactNode;
}

/** A file's picture, its whole name, since its end tells one page from another, and details under the name. */
export function FileLine({ thumbnail, name, children }: Props): ReactElement {
  const large = useLargeText();
  return (
    <View style={[styles.line, !large && styles.beside]}>
      {thumbnail}
      <View style={[styles.words, !large && styles.rest]}>
        <Text variant="label">{name}</Text>
        {children}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  line: { gap: space.md },
  beside: { flexDirection: 'row', alignItems: 'center' },
  words: { gap: 2 },
  rest: { flex: 1 },
});
