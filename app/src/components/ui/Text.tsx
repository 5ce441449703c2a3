import { upperCase } from '@scholarship/domain';
import { Children, type ReactElement } from 'react';
import {
  Text as NativeText,
  StyleSheet,
  type StyleProp,
  type TextProps as NativeTextProps,
  type TextStyle,
} from 'react-native';
import { browserTextScale } from '@/constants/textScale';
import { colors, fonts, type ColorName } from '@/constants/theme';
import { useLanguage } from '@/i18n/language';

export type TextVariant = keyof typeof variants;

export interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  color?: ColorName;
  bold?: boolean;
  center?: boolean;
  maxFontSizeMultiplier?: number;
}

const headingLevels: Partial<Record<TextVariant, number>> = { title: 1, heading: 2 };

/** As on the phones themselves, text that is already big grows less than body text, which doubles. */
const mostGrowth: Partial<Record<TextVariant, number>> = { title: 1.5, heading: 1.8, amount: 1.25, count: 1.4 };

function enlarged(style: StyleProp<TextStyle>, scale: number): TextStyle {
  const { fontSize, lineHeight } = StyleSheet.flatten(style) as Required<TextStyle>;
  return { fontSize: fontSize * scale, lineHeight: lineHeight * scale };
}

export function Text({
  variant = 'body',
  color,
  bold,
  center,
  maxFontSizeMultiplier = mostGrowth[variant] ?? 2,
  style,
  children,
  ...props
}: TextProps): ReactElement {
  const language = useLanguage();
  const level = headingLevels[variant];
  const scale = props.allowFontScaling === false ? 1 : Math.min(browserTextScale, maxFontSizeMultiplier);
  const look = [
    styles.base,
    variants[variant],
    color && { color: colors[color] },
    bold && styles.bold,
    center && styles.center,
    style,
  ];
  return (
    <NativeText
      {...(level && { role: 'heading', 'aria-level': level })}
      maxFontSizeMultiplier={maxFontSizeMultiplier}
      {...props}
      style={scale > 1 ? [look, enlarged(look, scale)] : look}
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
  // A phone breaks a word that is wider than its line. Without `minWidth`, a browser pushes the neighbours out.
  base: { minWidth: 0, fontFamily: fonts.regular, color: colors.ink },
  bold: { fontFamily: fonts.bold },
  center: { textAlign: 'center' },
});
