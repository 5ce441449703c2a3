import Ionicons from '@expo/vector-icons/Ionicons';
import type { ReactElement } from 'react';
import { colors, type ColorName } from '@/constants/theme';

export type IconName = keyof typeof Ionicons.glyphMap;

export function Icon({
  name,
  size = 20,
  color = 'ink',
}: {
  name: IconName;
  size?: number;
  color?: ColorName;
}): ReactElement {
  return <Ionicons name={name} size={size} color={colors[color]} aria-hidden />;
}
