import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { colors, space } from '@/constants/theme';
import { Card } from './Card';
import { Text } from './Text';

interface HeroCardProps {
  label: string;
  amount: string;
  detail: string;
  onPress: () => void;
}

export function HeroCard({ label, amount, detail, onPress }: HeroCardProps): ReactElement {
  return (
    <Card onPress={onPress} style={styles.hero}>
      <Text variant="label" color="secondary">
        {label}
      </Text>
      <Text variant="amount">{amount}</Text>
      <Text variant="detail">{detail}</Text>
    </Card>
  );
}

const styles = StyleSheet.create({ hero: { gap: 2, padding: space.xl, borderWidth: 2, borderColor: colors.teal } });
