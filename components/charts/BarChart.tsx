import { type ReactNode, useState } from 'react';
import { View } from 'react-native';
import { Bar, CartesianChart } from 'victory-native';

import { FIXED_LAYOUT_FONT_SCALE } from '@/constants/typography';

import { AppText } from '../AppText';
import { Column, Row } from '../Stack';
import { HIDDEN_AXIS } from './chart-geometry';

type Props = {
  bars: { label: string; value: number; color: string }[];
  /** What a screen reader says in place of the chart. */
  summary: string;
};

const PLOT_HEIGHT = 72;
const BAR_WIDTH_FRACTION = 0.7;
const ROUNDED_CORNERS = { topLeft: 9, topRight: 9, bottomLeft: 9, bottomRight: 9 };
const LABEL_PROPS = {
  align: 'center',
  numberOfLines: 1,
  adjustsFontSizeToFit: true,
  maxFontSizeMultiplier: FIXED_LAYOUT_FONT_SCALE,
  style: { flex: 1 },
} as const;

/** Bars from zero, each with its rounded value above and its label below. */
export function BarChart({ bars, summary }: Props): ReactNode {
  const [width, setWidth] = useState(0);
  const maxValue = Math.max(1, ...bars.map(({ value }) => value));

  return (
    <Column accessible role="img" aria-label={summary} gap={4}>
      <Row gap={0}>
        {bars.map(({ label, value }) => (
          <AppText key={label} variant="secondary" weight="semibold" {...LABEL_PROPS}>
            {Math.round(value)}
          </AppText>
        ))}
      </Row>
      <View
        testID="bar-plot"
        onLayout={(event) => setWidth(event.nativeEvent.layout.width)}
        style={{ height: PLOT_HEIGHT, pointerEvents: 'none' }}
      >
        {width > 0 && (
          <CartesianChart
            explicitSize={{ width, height: PLOT_HEIGHT }}
            data={bars.map(({ value }, index) => ({ index, value }))}
            xKey="index"
            yKeys={['value']}
            domain={{ x: [-0.5, bars.length - 0.5], y: [0, maxValue] }}
            xAxis={HIDDEN_AXIS}
            yAxis={[HIDDEN_AXIS]}
          >
            {({ points, chartBounds }) =>
              points.value.map((point, index) => (
                <Bar
                  key={bars[index].label}
                  points={[point]}
                  chartBounds={chartBounds}
                  barWidth={(BAR_WIDTH_FRACTION * width) / bars.length}
                  roundedCorners={ROUNDED_CORNERS}
                  color={bars[index].color}
                />
              ))
            }
          </CartesianChart>
        )}
      </View>
      <Row gap={0}>
        {bars.map(({ label }) => (
          <AppText key={label} variant="axis" color="textSecondary" {...LABEL_PROPS}>
            {label}
          </AppText>
        ))}
      </Row>
    </Column>
  );
}
