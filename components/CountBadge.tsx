import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Theme } from '@/constants/palette';
import { RADII } from '@/constants/spacing';
import { FIXED_LAYOUT_FONT_SCALE } from '@/constants/typography';
import { useThemedStyles } from '@/hooks/useThemedStyles';

import { AppText } from './AppText';

/** Overlays the top right corner of its parent, whose label must state the count. */
export function CountBadge({ count }: { count: number }): ReactNode {
  const styles = useThemedStyles(createStyles);
  if (count === 0) return null;
  return (
    <View style={styles.badge} aria-hidden>
      <AppText
        variant="caption"
        weight="semibold"
        color="onPrimary"
        maxFontSizeMultiplier={FIXED_LAYOUT_FONT_SCALE}
      >
        {count}
      </AppText>
    </View>
  );
}

const createStyles = ({ colors }: Theme) =>
  StyleSheet.create({
    badge: {
      position: 'absolute',
      top: -4,
      right: -4,
      minWidth: 24,
      minHeight: 24,
      paddingHorizontal: 4,
      alignItems: 'center',
      justifyContent: 'center',
      borderRadius: RADII.pill,
      borderWidth: 2,
      borderColor: colors.surface,
      backgroundColor: colors.notification,
    },
  });
