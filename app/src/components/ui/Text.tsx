import { upperCase } from '@scholarship/domain';
import { Children, type ReactElement } from 'react';
import { Text as NativeText, StyleSheet, type TextProps as NativeTextProps } from 'react-native';
import { colors, fonts, type ColorName } from '@/constants/theme';
import { useLanguage } from '@/i18n/language';

export type TextVariant = keyof typeof variants;

export interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  color?: ColorName;
  bold?: boolean;
  center?: boolean;
}

const headingLevels: Partial<Record<TextVariant, number>> = { title: 1, heading: 2 };

export function Text({ variant = 'body', color, bold, center, style, children, ...props }: TextProps): ReactElement {
  const language = useLanguage();
  const level = headingLevels[variant];
  return (
    <NativeText
      {...(level && { role: 'heading', 'aria-level': level })}
      maxFontSizeMultiplier={2}
      {...props}
      style={[
        styles.base,
        variants[variant],
        color && { color: colors[color] },
        bold && styles.bold,
        center && styles.center,
        style,
      ]}
    >
      {variant === 'overline'
        ? Children.map(children, (child) => (typeof child === 'string' ? upperCase(child, language) : child))
        : children}
    </NativeText>
  );
}

const variants = StyleSheet.create({
  title: { fontFamily: fonts.heavy, fontSize: 22, lineHeight: 28, letterSpacing: -0.3 },
  heading: { fontFamily: fonts.heavy, fontSize: 17, lineHeight: 23, letterSpacing: -0.2 },
  rowTitle: { fontFamily: fonts.bold, fontSize: 15, lineHeight: 21 },
  body: { fontSize: 15, lineHeight: 22 },
  detail: { fontSize: 14, lineHeight: 20, color: colors.secondary },
  label: { fontFamily: fonts.semibold, fontSize: 14, lineHeight: 20 },
  caption: { fontSize: 12.5, lineHeight: 18, color: colors.secondary },
  overline: { fontFamily: fonts.bold, fontSize: 11.5, lineHeight: 16, letterSpacing: 1.5, color: colors.secondary },
  amount: { fontFamily: fonts.bold, fontSize: 32, lineHeight: 40, letterSpacing: -0.5, color: colors.tealText },
  count: { fontFamily: fonts.heavy, fontSize: 27, lineHeight: 34, letterSpacing: -0.5, fontVariant: ['tabular-nums'] },
});

const styles = StyleSheet.create({
  base: { fontFamily: fonts.regular, color: colors.ink },
  bold: { fontFamily: fonts.bold },
  center: { textAlign: 'center' },
});
