import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { colors, space, tones, type Tone } from '@/constants/theme';
import { Card } from './Card';
import { Text } from './Text';

interface HeroCardProps {
  label: string;
  amount: string;
  detail?: string;
  tone?: Tone;
  onPress?: () => void;
  testID?: string;
}

export function HeroCard({ label, amount, detail, tone = 'teal', ...props }: HeroCardProps): ReactElement {
  return (
    <Card {...props} style={[styles.hero, { borderColor: tone === 'teal' ? colors.teal : tones[tone].text }]}>
      <Text variant="label" color="secondary">
        {label}
      </Text>
      <Text variant="amount">{amount}</Text>
      {detail ? <Text variant="detail">{detail}</Text> : null}
    </Card>
  );
}

const styles = StyleSheet.create({ hero: { gap: 2, padding: space.xl, borderWidth: 2 } });
