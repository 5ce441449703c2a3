import { useWindowDimensions } from 'react-native';
import { sizes } from '@/constants/theme';

export function useWide(): boolean {
  return useWindowDimensions().width >= sizes.wide;
}
