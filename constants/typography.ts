import type { TextStyle } from 'react-native';

export const FONT_FAMILIES = {
  regular: 'Poppins_400Regular',
  medium: 'Poppins_500Medium',
  semibold: 'Poppins_600SemiBold',
  bold: 'Poppins_700Bold',
};

export type FontWeight = keyof typeof FONT_FAMILIES;

export const TEXT_VARIANTS = {
  display: { fontFamily: FONT_FAMILIES.bold, fontSize: 44, lineHeight: 54 },
  score: { fontFamily: FONT_FAMILIES.bold, fontSize: 28, lineHeight: 36 },
  title: { fontFamily: FONT_FAMILIES.semibold, fontSize: 26, lineHeight: 34 },
  subtitle: { fontFamily: FONT_FAMILIES.semibold, fontSize: 20, lineHeight: 28 },
  heading: { fontFamily: FONT_FAMILIES.semibold, fontSize: 17, lineHeight: 24 },
  button: { fontFamily: FONT_FAMILIES.semibold, fontSize: 16, lineHeight: 22 },
  input: { fontFamily: FONT_FAMILIES.regular, fontSize: 16, lineHeight: 24 },
  body: { fontFamily: FONT_FAMILIES.regular, fontSize: 15, lineHeight: 22 },
  label: { fontFamily: FONT_FAMILIES.medium, fontSize: 14, lineHeight: 20 },
  secondary: { fontFamily: FONT_FAMILIES.regular, fontSize: 13, lineHeight: 19 },
  caption: { fontFamily: FONT_FAMILIES.regular, fontSize: 12, lineHeight: 18 },
  axis: { fontFamily: FONT_FAMILIES.regular, fontSize: 11, lineHeight: 16 },
} satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof TEXT_VARIANTS;

/** The text scale limit inside fixed geometry: chart axes, calendar cells, badges and tabs. */
export const FIXED_LAYOUT_FONT_SCALE = 1.2;

/** The text scale limit of headers and other parts that take room from the scrolling content. */
export const PINNED_FONT_SCALE = 1.4;
