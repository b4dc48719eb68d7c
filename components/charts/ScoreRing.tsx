import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';

import { useLocalization } from '@/contexts/LocalizationContext';
import { MAX_TOTAL } from '@/data/check-in';
import { useCompactLayout } from '@/hooks/useCompactLayout';
import { useTheme } from '@/hooks/useTheme';
import { getScoreBand } from '@/lib/rules/scores';

import { AppText } from '../AppText';

const RING_SIZE = 114;
const COMPACT_RING_SIZE = 96;
const STROKE_WIDTH = 11;
const CENTER = RING_SIZE / 2;
const RADIUS = CENTER - STROKE_WIDTH / 2;
const CIRCUMFERENCE = 2 * Math.PI * RADIUS;
const CIRCLE_PROPS = { cx: CENTER, cy: CENTER, r: RADIUS, strokeWidth: STROKE_WIDTH, fill: 'none' };

export function ScoreRing({ total }: { total: number }): ReactNode {
  const { t } = useLocalization();
  const { fills, tints } = useTheme();
  const size = useCompactLayout() ? COMPACT_RING_SIZE : RING_SIZE;
  const band = getScoreBand(total);

  return (
    <View
      accessible
      role="img"
      aria-label={t('score.total', { total })}
      style={[styles.ring, { width: size, height: size }]}
    >
      <Svg
        width={size}
        height={size}
        viewBox={`0 0 ${RING_SIZE} ${RING_SIZE}`}
        style={StyleSheet.absoluteFill}
      >
        <Circle {...CIRCLE_PROPS} stroke={tints[band]} />
        <Circle
          {...CIRCLE_PROPS}
          stroke={fills[band]}
          strokeLinecap="round"
          strokeDasharray={[(CIRCUMFERENCE * total) / MAX_TOTAL, CIRCUMFERENCE]}
          transform={`rotate(-90 ${CENTER} ${CENTER})`}
        />
      </Svg>
      <AppText variant="display" style={styles.total}>
        {total}
      </AppText>
      <AppText variant="secondary" color="textSecondary" maxFontSizeMultiplier={1.2}>
        {t('score.outOfMaximum')}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  ring: { alignItems: 'center', justifyContent: 'center' },
  total: { fontSize: 34, lineHeight: 42, marginBottom: -4 },
});
