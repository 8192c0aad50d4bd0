import type { TextStyle, ViewStyle } from 'react-native';

export const spacing = {
  xs: 4,
  sm: 8,
  md: 12,
  lg: 16,
  xl: 24,
  xxl: 32,
  xxxl: 40,
  screen: 16,
} as const;

export const radius = {
  tile: 12,
  control: 16,
  card: 20,
  floatingCard: 26,
  sheet: 28,
  round: 999,
} as const;

export const sizes = {
  touchTarget: 44,
  button: 50,
  field: 52,
  chip: 38,
  iconTile: 42,
  header: 56,
} as const;

export const durationsMs = { short: 160, medium: 240 } as const;

export const shadow = {
  boxShadow: '0 4px 14px rgba(0, 0, 0, 0.12)',
} as const satisfies ViewStyle;

/** Tighter than `shadow`, to fit inside a marker's frame. */
export const pinShadow = {
  boxShadow: '0 2px 6px rgba(0, 0, 0, 0.22)',
} as const satisfies ViewStyle;

/** Caps text scaling where the frame cannot grow: tab bar, headers, badges on media. */
export const COMPACT_MAX_FONT_SCALE = 1.3;

/** Each weight is its own family. Setting `fontWeight` as well makes Android fall back to the system font. */
export const fonts = {
  regular: 'PlusJakartaSans-Regular',
  medium: 'PlusJakartaSans-Medium',
  semiBold: 'PlusJakartaSans-SemiBold',
  bold: 'PlusJakartaSans-Bold',
  extraBold: 'PlusJakartaSans-ExtraBold',
} as const;

export const typography = {
  display: {
    fontFamily: fonts.extraBold,
    fontSize: 32,
    lineHeight: 38,
    letterSpacing: -0.8,
  },
  title: {
    fontFamily: fonts.extraBold,
    fontSize: 28,
    lineHeight: 34,
    letterSpacing: -0.6,
  },
  subtitle: {
    fontFamily: fonts.bold,
    fontSize: 18,
    lineHeight: 24,
    letterSpacing: -0.2,
  },
  heading: { fontFamily: fonts.bold, fontSize: 16, lineHeight: 22 },
  bodyLarge: { fontFamily: fonts.regular, fontSize: 16, lineHeight: 23 },
  body: { fontFamily: fonts.regular, fontSize: 15, lineHeight: 21 },
  button: { fontFamily: fonts.bold, fontSize: 15, lineHeight: 20 },
  label: { fontFamily: fonts.bold, fontSize: 14, lineHeight: 19 },
  chip: { fontFamily: fonts.bold, fontSize: 13, lineHeight: 18 },
  metadata: { fontFamily: fonts.medium, fontSize: 12.5, lineHeight: 17 },
  tag: { fontFamily: fonts.bold, fontSize: 12, lineHeight: 16 },
  micro: { fontFamily: fonts.bold, fontSize: 11, lineHeight: 14 },
} as const satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof typography;

/** In a shorter window, a full-size card or sheet would cover about half of a map. */
export const MIN_TALL_WINDOW_HEIGHT = 600;
