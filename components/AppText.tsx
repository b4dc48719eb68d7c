import { Children, type ReactNode, type Ref } from 'react';
import { Text, type TextProps } from 'react-native';

import type { ColorToken } from '@/constants/palette';
import {
  FONT_FAMILIES,
  type FontWeight,
  TEXT_VARIANTS,
  type TextVariant,
} from '@/constants/typography';
import { useTheme } from '@/hooks/useTheme';

import { getFontScaleLimit } from './font-scale-limit';

type Props = TextProps & {
  ref?: Ref<Text>;
  variant?: TextVariant;
  color?: ColorToken;
  weight?: FontWeight;
  align?: 'left' | 'center' | 'right';
};

export function AppText({
  variant = 'body',
  color = 'text',
  weight,
  align,
  style,
  maxFontSizeMultiplier,
  ...textProps
}: Props): ReactNode {
  const { colors } = useTheme();
  const strings = Children.toArray(textProps.children).filter((child) => typeof child === 'string');
  return (
    <Text
      maxFontSizeMultiplier={maxFontSizeMultiplier ?? getFontScaleLimit(strings.join(''), variant)}
      style={[
        TEXT_VARIANTS[variant],
        { color: colors[color], textAlign: align, flexShrink: 1, includeFontPadding: false },
        weight && { fontFamily: FONT_FAMILIES[weight] },
        style,
      ]}
      {...textProps}
    />
  );
}
