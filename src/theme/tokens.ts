import type { TextStyle } from 'react-native';

export const SPACING = { xs: 4, sm: 8, md: 12, lg: 16, xl: 20, xxl: 24, xxxl: 32 } as const;
export const GUTTER = SPACING.xl;

export const RADIUS = {
  control: 12,
  field: 16,
  button: 18,
  card: 20,
  hero: 24,
  sheet: 28,
  pill: 999,
} as const;

export const SIZE = { touchTarget: 44, chip: 36, field: 48, button: 56, tabBar: 68 } as const;

/** Extends a chip to `SIZE.touchTarget`. */
export const CHIP_HIT_SLOP = (SIZE.touchTarget - SIZE.chip) / 2;

export const SPRING = { damping: 18, stiffness: 320, mass: 0.8 } as const;
export const PRESSED_SCALE = 0.96;
export const DISABLED_OPACITY = 0.45;

export const MAX_FONT_SCALE = 2;
/** Caps the system font scale in headers and buttons, which would otherwise cover a small screen. */
export const HEADER_MAX_FONT_SCALE = 1.35;
/** Caps the system font scale for text inside a shape of fixed size. */
export const FIXED_SHAPE_MAX_FONT_SCALE = 1.2;

/** One family for each weight, because Android ignores `fontWeight` for a font loaded at run time. */
export const FONT_FAMILY = {
  semiBold: 'Nunito_600SemiBold',
  bold: 'Nunito_700Bold',
  extraBold: 'Nunito_800ExtraBold',
} as const;

export const TYPOGRAPHY = {
  display: { fontFamily: FONT_FAMILY.extraBold, fontSize: 38, lineHeight: 46 },
  title: { fontFamily: FONT_FAMILY.extraBold, fontSize: 28, lineHeight: 36, letterSpacing: -0.4 },
  section: { fontFamily: FONT_FAMILY.extraBold, fontSize: 20, lineHeight: 27 },
  button: { fontFamily: FONT_FAMILY.extraBold, fontSize: 17, lineHeight: 23 },
  bodyStrong: { fontFamily: FONT_FAMILY.extraBold, fontSize: 16, lineHeight: 22 },
  body: { fontFamily: FONT_FAMILY.semiBold, fontSize: 16, lineHeight: 22 },
  secondaryStrong: { fontFamily: FONT_FAMILY.extraBold, fontSize: 14, lineHeight: 19 },
  label: { fontFamily: FONT_FAMILY.bold, fontSize: 14, lineHeight: 19 },
  secondary: { fontFamily: FONT_FAMILY.semiBold, fontSize: 14, lineHeight: 19 },
  captionStrong: { fontFamily: FONT_FAMILY.extraBold, fontSize: 13, lineHeight: 17 },
  caption: { fontFamily: FONT_FAMILY.semiBold, fontSize: 13, lineHeight: 18 },
  tab: { fontFamily: FONT_FAMILY.bold, fontSize: 12, lineHeight: 16 },
} as const satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof TYPOGRAPHY;
