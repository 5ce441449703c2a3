import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { colors, radius, space, tones, type Tone } from '@/constants/theme';
import { Text } from './Text';
import { Touchable } from './Touchable';
import { useLargeText } from './useLargeText';

interface CardProps {
  title?: string;
  subtitle?: string;
  action?: ReactNode;
  onPress?: () => void;
  tone?: Tone;
  style?: StyleProp<ViewStyle>;
  children?: ReactNode;
  testID?: string;
}

export function Card({ title, subtitle, action, onPress, tone, style, children, testID }: CardProps): ReactElement {
  const large = useLargeText();
  const box = [styles.card, large && styles.tight, tone && { borderColor: tones[tone].text }, style];
  const content = (
    <>
      {title ? (
        <View style={styles.head}>
          <View style={[styles.titles, large && styles.ownLine]}>
            <Text variant="heading" style={styles.title}>
              {title}
            </Text>
            {subtitle ? <Text variant="detail">{subtitle}</Text> : null}
          </View>
          {action}
        </View>
      ) : null}
      {children}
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
  card: {
    gap: space.md,
    padding: space.lg,
    borderRadius: radius.card,
    borderWidth: 1,
    borderColor: colors.line,
    backgroundColor: colors.page,
  },
  tight: { paddingHorizontal: space.md },
  head: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: space.md, rowGap: space.sm },
  titles: { flexGrow: 1, flexShrink: 1, flexBasis: 140, gap: 2 },
  ownLine: { flexBasis: '100%' },
  title: { fontSize: 16, lineHeight: 22 },
});
