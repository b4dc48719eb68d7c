import { Circle, DashPathEffect, Group, Path, RoundedRect } from '@shopify/react-native-skia';
import type { ReactNode } from 'react';
import { CartesianChart, Line, Scatter } from 'victory-native';

import { useTheme } from '@/hooks/useTheme';
import type { ChartPoint } from '@/lib/rules/insights/chart-axis';
import type { ProjectedPoint } from '@/lib/rules/insights/projection';
import { getEpochDay } from '@/lib/rules/time/calendar-date';

import { type ChartGeometry, HIDDEN_AXIS, PLOT_HEIGHT, PLOT_INSET } from './chart-geometry';
import { ProjectionPlot } from './ProjectionPlot';

type Props = {
  geometry: ChartGeometry;
  points: ChartPoint[];
  markerDates: string[];
  projectedPoints?: ProjectedPoint[];
  highlightedPoint?: ChartPoint;
};

/** With more points than this, only the line is drawn. */
const MAX_DOT_COUNT = 14;
const ZONE_GAP = 2;

/** The canvas of a `LineChart`: band zones, marker lines, the projection and the data. */
export function LinePlot({
  geometry,
  points,
  markerDates,
  projectedPoints,
  highlightedPoint,
}: Props): ReactNode {
  const { colors, tints } = useTheme();
  const { width, range, axis, getX, getY } = geometry;

  const zones = axis.zones.map(({ band, min, max }) => {
    const top = max === axis.max ? 0 : getY(max) + ZONE_GAP / 2;
    const bottom = min === axis.min ? PLOT_HEIGHT : getY(min) - ZONE_GAP / 2;
    return (
      <RoundedRect
        key={band}
        x={0}
        y={top}
        width={width}
        height={bottom - top}
        r={8}
        color={tints[band]}
        opacity={0.65}
      />
    );
  });

  return (
    <CartesianChart
      explicitSize={{ width, height: PLOT_HEIGHT }}
      data={points.map(({ date, value }) => ({ epochDay: getEpochDay(date), value }))}
      xKey="epochDay"
      yKeys={['value']}
      domain={{
        x: [getEpochDay(range.startDate), getEpochDay(range.endDate)],
        y: [axis.min, axis.max],
      }}
      padding={PLOT_INSET}
      xAxis={HIDDEN_AXIS}
      yAxis={[HIDDEN_AXIS]}
      // Unlike `children`, `renderOutside` is not clipped to the area inside the padding.
      renderOutside={(chart) => (
        <>
          {zones.length > 0 ? (
            zones
          ) : (
            <RoundedRect
              x={0}
              y={0}
              width={width}
              height={PLOT_HEIGHT}
              r={8}
              color={tints.neutral}
            />
          )}
          {markerDates.map((date) => (
            <Path
              key={date}
              path={`M${getX(date)},0V${PLOT_HEIGHT}`}
              color={colors.medication}
              style="stroke"
              strokeWidth={1}
            >
              <DashPathEffect intervals={[3, 3]} />
            </Path>
          ))}
          {projectedPoints && (
            <ProjectionPlot geometry={geometry} points={projectedPoints} color={colors.accent} />
          )}
          <Line
            points={chart.points.value}
            color={colors.accent}
            strokeWidth={2.5}
            strokeJoin="round"
            strokeCap="round"
          />
          {points.length <= MAX_DOT_COUNT && (
            <Scatter points={chart.points.value} radius={3.5} color={colors.accent} />
          )}
          {highlightedPoint && (
            <Group
              transform={[
                { translateX: getX(highlightedPoint.date) },
                { translateY: getY(highlightedPoint.value) },
              ]}
            >
              <Circle cx={0} cy={0} r={7} color={colors.surface} />
              <Circle cx={0} cy={0} r={5} color={colors.accent} />
            </Group>
          )}
        </>
      )}
    >
      {() => null}
    </CartesianChart>
  );
}
