export const SPACE = { xs: 4, sm: 8, md: 12, lg: 16, xl: 20, xxl: 24, xxxl: 32 } as const;
export type SpaceName = keyof typeof SPACE;

export const RADIUS = { sm: 8, md: 12, lg: 16, xl: 24 } as const;

export const MIN_TARGET_SIZE = 44;
export const CONTROL_HEIGHT = 48;
export const MAX_COLUMN_WIDTH = 560;

export const FONTS = {
  display: 'BricolageGrotesque-Bold',
  regular: 'Figtree-Regular',
  semiBold: 'Figtree-SemiBold',
} as const;

export const TEXT_VARIANTS = {
  figure: { fontFamily: FONTS.display, fontSize: 56, lineHeight: 64 },
  title: { fontFamily: FONTS.display, fontSize: 28, lineHeight: 34 },
  heading: { fontFamily: FONTS.display, fontSize: 20, lineHeight: 26 },
  body: { fontFamily: FONTS.regular, fontSize: 16, lineHeight: 22 },
  bodyStrong: { fontFamily: FONTS.semiBold, fontSize: 16, lineHeight: 22 },
  small: { fontFamily: FONTS.regular, fontSize: 14, lineHeight: 20 },
  smallStrong: { fontFamily: FONTS.semiBold, fontSize: 14, lineHeight: 20 },
  caption: { fontFamily: FONTS.regular, fontSize: 12, lineHeight: 16 },
  captionStrong: { fontFamily: FONTS.semiBold, fontSize: 12, lineHeight: 16 },
  tab: { fontFamily: FONTS.semiBold, fontSize: 11, lineHeight: 14 },
  miniature: { fontFamily: FONTS.regular, fontSize: 10, lineHeight: 14 },
  miniatureStrong: { fontFamily: FONTS.semiBold, fontSize: 10, lineHeight: 14 },
} as const;
export type TextVariant = keyof typeof TEXT_VARIANTS;
