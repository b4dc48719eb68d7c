import { type ReactNode, useState } from 'react';
import {
  type Control,
  type FieldPathByValue,
  type FieldValues,
  useController,
} from 'react-hook-form';
import { StyleSheet, TextInput, type TextInputProps } from 'react-native';

import type { Theme } from '@/constants/palette';
import { FONT_FAMILIES, TEXT_VARIANTS } from '@/constants/typography';
import { useStackedLayout } from '@/hooks/useStackedLayout';
import { useTheme } from '@/hooks/useTheme';
import { useThemedStyles } from '@/hooks/useThemedStyles';

import { FieldFrame } from './FieldFrame';

type Props<Values extends FieldValues, Output> = TextInputProps & {
  control: Control<Values, unknown, Output>;
  name: FieldPathByValue<Values, string>;
  label: string;
};

/** A text input bound to one field of a react-hook-form form. Typing re-renders only this input. */
export function TextField<Values extends FieldValues, Output>({
  control,
  name,
  label,
  ...inputProps
}: Props<Values, Output>): ReactNode {
  const { colors, scheme } = useTheme();
  const styles = useThemedStyles(createStyles);
  const { field, fieldState } = useController({ control, name });
  const { ref, value, onChange, onBlur } = field;
  const [isFocused, setIsFocused] = useState(false);
  const isStacked = useStackedLayout();
  const isLabelFloating = isFocused || value !== '';

  function handleBlur(): void {
    setIsFocused(false);
    onBlur();
  }

  return (
    <FieldFrame
      label={label}
      isLabelFloating={isLabelFloating}
      isFocused={isFocused}
      error={fieldState.error?.message}
    >
      <TextInput
        ref={ref}
        aria-label={label}
        value={value}
        placeholder={isLabelFloating || isStacked ? undefined : label}
        placeholderTextColor={colors.textSecondary}
        cursorColor={colors.accent}
        keyboardAppearance={scheme}
        maxFontSizeMultiplier={2}
        onChangeText={onChange}
        onFocus={() => setIsFocused(true)}
        onBlur={handleBlur}
        style={[styles.input, inputProps.multiline && styles.multiline]}
        {...inputProps}
      />
    </FieldFrame>
  );
}

const createStyles = ({ colors }: Theme) =>
  StyleSheet.create({
    input: {
      flex: 1,
      minWidth: 0,
      alignSelf: 'stretch',
      paddingHorizontal: 16,
      paddingVertical: 14,
      fontFamily: FONT_FAMILIES.regular,
      fontSize: TEXT_VARIANTS.input.fontSize,
      includeFontPadding: false,
      color: colors.text,
      // FieldFrame draws the focus outline.
      outlineStyle: 'solid',
      outlineWidth: 0,
    },
    multiline: { maxHeight: 160, paddingTop: 15, textAlignVertical: 'top' },
  });
