import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Theme } from '@/constants/palette';
import { FIXED_LAYOUT_FONT_SCALE } from '@/constants/typography';
import { useThemedStyles } from '@/hooks/useThemedStyles';
import type { ChartPoint } from '@/lib/rules/insights/chart-axis';

import { AppText } from '../AppText';
import { type ChartGeometry, PLOT_HEIGHT } from './chart-geometry';

type Props = { geometry: ChartGeometry; point: ChartPoint; text: string };

/** A cursor line with a label, in whichever half of the plot the point is not in. */
export function ChartTooltip({ geometry, point, text }: Props): ReactNode {
  const styles = useThemedStyles(createStyles);
  const x = geometry.getX(point.date);
  const isPointHigh = geometry.getY(point.value) < PLOT_HEIGHT / 3;

  return (
    <View style={[styles.overlay, { alignItems: isPointHigh ? 'flex-end' : 'flex-start' }]}>
      <View style={[styles.cursor, { left: x }]} />
      <View style={{ flex: x }} />
      <View style={styles.label}>
        <AppText
          variant="caption"
          weight="medium"
          color="background"
          maxFontSizeMultiplier={FIXED_LAYOUT_FONT_SCALE}
        >
          {text}
        </AppText>
      </View>
      <View style={{ flex: geometry.width - x }} />
    </View>
  );
}

const createStyles = ({ colors }: Theme) =>
  StyleSheet.create({
    overlay: { position: 'absolute', inset: 0, flexDirection: 'row', pointerEvents: 'none' },
    cursor: {
      position: 'absolute',
      top: 0,
      bottom: 0,
      width: 1,
      marginLeft: -0.5,
      opacity: 0.35,
      backgroundColor: colors.text,
    },
    label: {
      flexShrink: 1,
      paddingHorizontal: 10,
      paddingVertical: 4,
      borderRadius: 8,
      backgroundColor: colors.text,
    },
  });
