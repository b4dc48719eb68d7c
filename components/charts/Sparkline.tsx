import type { ReactNode } from 'react';
import Svg, { Polyline } from 'react-native-svg';

import { MAX_SCORE } from '@/data/check-in';
import { useTheme } from '@/hooks/useTheme';
import type { ChartPoint } from '@/lib/rules/chart-axis';
import { listDayOffsets } from '@/lib/rules/statistics';

type Props = {
  /** At least two 0–10 scores, ascending by date. */ points: ChartPoint[];
  width: number;
};

const HEIGHT = 32;
const STROKE_WIDTH = 1.75;

/** Decorative: the text beside it states the change. */
export function Sparkline({ points, width }: Props): ReactNode {
  const { colors } = useTheme();
  const dayOffsets = listDayOffsets(points);
  const dayWidth = (width - 2 * STROKE_WIDTH) / dayOffsets[dayOffsets.length - 1];
  const unitHeight = (HEIGHT - 2 * STROKE_WIDTH) / MAX_SCORE;
  const coordinates = points.flatMap(({ value }, index) => [
    STROKE_WIDTH + dayOffsets[index] * dayWidth,
    STROKE_WIDTH + (MAX_SCORE - value) * unitHeight,
  ]);

  return (
    <Svg width={width} height={HEIGHT}>
      <Polyline
        points={coordinates.join(' ')}
        fill="none"
        stroke={colors.accent}
        strokeWidth={STROKE_WIDTH}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
    </Svg>
  );
}
