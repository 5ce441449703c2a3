import { useWindowDimensions } from 'react-native';
import { browserTextScale } from '@/constants/textScale';

/** True when text is so large for the window that what usually shares a line has to be stacked. */
export function useLargeText(): boolean {
  const { fontScale, width } = useWindowDimensions();
  return fontScale * browserTextScale >= 1.4 && width < 600;
}
