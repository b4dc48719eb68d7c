import type { ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

import type { Theme } from '@/constants/palette';
import { CARD_PADDING, RADII } from '@/constants/spacing';
import { BackgroundColorContext } from '@/contexts/BackgroundColorContext';
import { useCompactLayout } from '@/hooks/useCompactLayout';
import { useThemedStyles } from '@/hooks/useThemedStyles';

export function Card({ style, ...viewProps }: ViewProps): ReactNode {
  const styles = useThemedStyles(createStyles);
  const isCompact = useCompactLayout();
  return (
    <BackgroundColorContext value="surface">
      <View style={[styles.card, isCompact && styles.narrowPadding, style]} {...viewProps} />
    </BackgroundColorContext>
  );
}

const createStyles = ({ colors, shadows }: Theme) =>
  StyleSheet.create({
    card: {
      gap: 12,
      padding: CARD_PADDING,
      borderRadius: RADII.card,
      backgroundColor: colors.surface,
      boxShadow: shadows.card,
    },
    narrowPadding: { paddingHorizontal: 14 },
  });
