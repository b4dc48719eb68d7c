import { Dimensions } from 'react-native';

import { TEXT_VARIANTS, type TextVariant } from '@/constants/typography';

/** Enlarged text stops at this size, so titles grow less than body text, as in system apps. */
const MAX_SCALED_FONT_SIZE = 34;
/** The width of a typical Poppins letter, relative to the font size. */
const LETTER_WIDTH_RATIO = 0.64;
/** The horizontal space that the screen, a card and a row take around a text. */
const SURROUNDING_WIDTH = 104;

/**
 * Returns the `maxFontSizeMultiplier` at which the longest word of `text` fits in `lineWidth`.
 * iOS and Android break a wider word at any letter, which can make a drug name unreadable.
 */
export function getFontScaleLimit(
  text: string,
  variant: TextVariant,
  lineWidth = Dimensions.get('window').width - SURROUNDING_WIDTH,
): number {
  const maxWordLength = Math.max(...text.split(/[ \n-]/).map((word) => word.length));
  const fittingFontSize = lineWidth / (maxWordLength * LETTER_WIDTH_RATIO);
  const maxFontSize = Math.min(MAX_SCALED_FONT_SIZE, fittingFontSize);
  return Math.max(1, maxFontSize / TEXT_VARIANTS[variant].fontSize);
}
