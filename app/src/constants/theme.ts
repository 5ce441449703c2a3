export const colors = {
  page: '#FFFFFF',
  pressed: '#F7F9FA',
  ink: '#0F1419',
  secondary: '#536471',
  /** Reaches 4.5:1 on white only, so never on a tint. */
  muted: '#657483',
  hairline: '#EFF3F4',
  line: '#D0D8DC',
  border: '#8398A3',
  /** A fill that carries ink. Text and icons take `tealText`. */
  teal: '#32BCAD',
  tealTint: '#E6F8F6',
  tealText: '#0C7C71',
  success: '#0D844C',
  successTint: '#ECFDF3',
  warning: '#A96206',
  warningTint: '#FFFAEB',
  info: '#056EE0',
  infoTint: '#EFF8FF',
  danger: '#D72D20',
  dangerTint: '#FEF3F2',
  white: '#FFFFFF',
  black: '#000000',
  scrim: 'rgba(15, 20, 25, 0.55)',
} as const;
export type ColorName = keyof typeof colors;

export const tones = {
  neutral: { text: colors.secondary, tint: colors.hairline },
  teal: { text: colors.tealText, tint: colors.tealTint },
  success: { text: colors.success, tint: colors.successTint },
  warning: { text: colors.warning, tint: colors.warningTint },
  info: { text: colors.info, tint: colors.infoTint },
  danger: { text: colors.danger, tint: colors.dangerTint },
} as const;
export type Tone = keyof typeof tones;

export const space = { xs: 4, sm: 8, md: 12, lg: 16, xl: 20, xxl: 28, gutter: 20 } as const;
export const radius = { control: 6, field: 10, card: 14, dialog: 18, sheet: 24, pill: 999 } as const;
export const sizes = { touch: 44, wide: 960, sidebar: 248, narrow: 420, column: 720, content: 1180 } as const;

/** Android ignores `fontWeight` on a bundled font, so each weight is a family of its own. */
export const fonts = {
  regular: 'Inter_400Regular',
  semibold: 'Inter_600SemiBold',
  bold: 'Inter_700Bold',
  heavy: 'Inter_800ExtraBold',
} as const;
