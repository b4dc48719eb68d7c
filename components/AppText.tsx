import type { ReactNode } from 'react';
import { Text, type TextProps } from 'react-native';

import type { ColorToken } from '@/constants/palette';
import {
  FONT_FAMILIES,
  type FontWeight,
  TEXT_VARIANTS,
  type TextVariant,
} from '@/constants/typography';
import { useTheme } from '@/hooks/useTheme';

type Props = TextProps & {
  variant?: TextVariant;
  color?: ColorToken;
  weight?: FontWeight;
  align?: 'left' | 'center' | 'right';
};

/** Enlarged text stops at this size, so titles grow less than body text, as in system apps. */
const MAX_SCALED_FONT_SIZE = 34;

export function AppText({
  variant = 'body',
  color = 'text',
  weight,
  align,
  style,
  ...textProps
}: Props): ReactNode {
  const { colors } = useTheme();
  const variantStyle = TEXT_VARIANTS[variant];
  return (
    <Text
      maxFontSizeMultiplier={Math.max(1, MAX_SCALED_FONT_SIZE / variantStyle.fontSize)}
      style={[
        variantStyle,
        { color: colors[color], textAlign: align, flexShrink: 1, includeFontPadding: false },
        weight && { fontFamily: FONT_FAMILIES[weight] },
        style,
      ]}
      {...textProps}
    />
  );
}
