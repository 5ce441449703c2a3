import type { ReactElement } from 'react';
import { fonts } from '@/constants/theme';
import { Text } from './Text';

export function Wordmark({ size = 18 }: { size?: number }): ReactElement {
  const style = { fontFamily: fonts.heavy, fontSize: size, lineHeight: size * 1.35, letterSpacing: size / 30 };
  return (
    <Text allowFontScaling={false} style={style}>
      BURS{' '}
      <Text allowFontScaling={false} color="tealText" style={style}>
        TAKİP
      </Text>
    </Text>
  );
}
