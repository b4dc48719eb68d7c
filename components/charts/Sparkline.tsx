import chunk from 'lodash/chunk';
import meanBy from 'lodash/meanBy';
import type { ReactNode } from 'react';
import Svg, { Polyline } from 'react-native-svg';

import { MAX_SCORE } from '@/data/check-in';
import { useTheme } from '@/hooks/useTheme';
import type { ChartPoint } from '@/lib/rules/insights/chart-axis';
import { getEpochDay } from '@/lib/rules/time/calendar-date';

type Props = {
  /** At least two 0–10 scores, ascending by date. */ points: ChartPoint[];
  width: number;
};

const HEIGHT = 32;
const STROKE_WIDTH = 2;

/** More points are averaged in groups, because daily noise hides the trend at this size. */
const MAX_SAMPLE_COUNT = 10;

/** Decorative: the text beside it states the change. */
export function Sparkline({ points, width }: Props): ReactNode {
  const { colors } = useTheme();
  const samples = chunk(points, Math.ceil(points.length / MAX_SAMPLE_COUNT)).map((group) => ({
    epochDay: meanBy(group, ({ date }) => getEpochDay(date)),
    value: meanBy(group, 'value'),
  }));
  const startDay = samples[0].epochDay;
  const dayWidth = (width - 2 * STROKE_WIDTH) / (samples[samples.length - 1].epochDay - startDay);
  const unitHeight = (HEIGHT - 2 * STROKE_WIDTH) / MAX_SCORE;
  const coordinates = samples.flatMap(({ epochDay, value }) => [
    STROKE_WIDTH + (epochDay - startDay) * dayWidth,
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
