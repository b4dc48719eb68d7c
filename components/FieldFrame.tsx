import { type PropsWithChildren, type ReactNode, use } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated from 'react-native-reanimated';

import type { ColorToken, Theme } from '@/constants/palette';
import { CONTROL_HEIGHT, RADII } from '@/constants/spacing';
import { BackgroundColorContext } from '@/contexts/BackgroundColorContext';
import { useStackedLayout } from '@/hooks/useStackedLayout';
import { useTheme } from '@/hooks/useTheme';
import { useThemedStyles } from '@/hooks/useThemedStyles';

import { AppText } from './AppText';
import { FieldError } from './FieldError';

type Props = PropsWithChildren<{
  label: string;
  /** While false, the child shows the label as its placeholder, except in the stacked layout. */
  isLabelFloating: boolean;
  isFocused?: boolean;
  error?: string;
}>;

/** The outline, label and error text of every input. Very large text puts the label above it. */
export function FieldFrame({
  label,
  isLabelFloating,
  isFocused = false,
  error,
  children,
}: Props): ReactNode {
  const { colors } = useTheme();
  const styles = useThemedStyles(createStyles);
  const backgroundColor = colors[use(BackgroundColorContext)];
  const isStacked = useStackedLayout();

  let highlightColor: ColorToken | undefined;
  if (error) highlightColor = 'poor';
  else if (isFocused) highlightColor = 'accent';
  const labelColor = highlightColor ?? 'textSecondary';

  return (
    <View style={styles.field}>
      {isStacked && (
        <AppText variant="caption" color={labelColor} aria-hidden>
          {label}
        </AppText>
      )}
      <View style={styles.content}>
        <View
          style={[
            styles.outline,
            highlightColor && { borderWidth: 2, borderColor: colors[highlightColor] },
          ]}
        />
        {children}
        {!isStacked && (
          <Animated.View
            aria-hidden
            style={[styles.label, { opacity: isLabelFloating ? 1 : 0 }, LABEL_TRANSITION]}
          >
            <AppText
              variant="caption"
              color={labelColor}
              numberOfLines={1}
              maxFontSizeMultiplier={1.5}
              style={[styles.labelText, { backgroundColor }]}
            >
              {label}
            </AppText>
          </Animated.View>
        )}
      </View>
      <FieldError message={error} />
    </View>
  );
}

const LABEL_TRANSITION = { transitionProperty: 'opacity', transitionDuration: 150 } as const;

const createStyles = ({ colors }: Theme) =>
  StyleSheet.create({
    field: { gap: 4 },
    content: { flexDirection: 'row', alignItems: 'center', minHeight: CONTROL_HEIGHT },
    outline: {
      position: 'absolute',
      inset: 0,
      borderWidth: 1,
      borderColor: colors.inputBorder,
      borderRadius: RADII.input,
      pointerEvents: 'none',
    },
    label: {
      position: 'absolute',
      top: -14,
      left: 11,
      right: 11,
      height: 28,
      flexDirection: 'row',
      alignItems: 'center',
      pointerEvents: 'none',
    },
    labelText: { paddingHorizontal: 5 },
  });
