import minBy from 'lodash/minBy';
import uniq from 'lodash/uniq';
import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';

import { useLocalization } from '@/contexts/LocalizationContext';
import { useToday } from '@/contexts/TodayContext';
import type { DateRange } from '@/data/record';
import { formatRelativeDate } from '@/lib/i18n/date-text';
import { formatTherapyMarker } from '@/lib/i18n/insight-text';
import { joinDetails } from '@/lib/i18n/join-details';
import type { Localization } from '@/lib/i18n/localization';
import type { ChartPoint, ValueAxis } from '@/lib/rules/insights/chart-axis';
import type { ProjectedPoint } from '@/lib/rules/insights/projection';
import type { TherapyMarker } from '@/lib/rules/insights/therapy-markers';

import { createChartGeometry, PLOT_HEIGHT } from './chart-geometry';
import { ChartAxisLabels, getYAxisWidth, X_AXIS_HEIGHT } from './ChartAxisLabels';
import { ChartMarkerLabels, ChartMarkerLegend } from './ChartMarkers';
import { ChartTooltip } from './ChartTooltip';
import { LinePlot } from './LinePlot';
import { groupMarkers } from './marker-groups';

export type LineChartProps = {
  /** Ascending by date. A day without a point is interpolated, never drawn as zero. */
  points: ChartPoint[];
  range: DateRange;
  axis: ValueAxis;
  formatValue: (value: number) => string;
  /** Ascending by date, within `range`. */
  markers?: TherapyMarker[];
  /** Extends the date axis past `range`. */
  projectedPoints?: ProjectedPoint[];
};

const PAN_ACTIVATION_DISTANCE = 8;

function formatPointSummary(
  { points, formatValue }: LineChartProps,
  { t, formatDate }: Localization,
): string {
  const firstPoint = points.at(0);
  const lastPoint = points.at(-1);
  if (!firstPoint || !lastPoint) return t('chart.empty');
  return t('chart.summary', {
    count: points.length,
    first: formatValue(firstPoint.value),
    firstDate: formatDate(firstPoint.date, 'long'),
    last: formatValue(lastPoint.value),
    lastDate: formatDate(lastPoint.date, 'long'),
  });
}

function formatSummary(props: LineChartProps, localization: Localization): string {
  const markerSummaries = (props.markers ?? []).map((marker) =>
    localization.t('chart.markerSummary', {
      date: localization.formatDate(marker.date, 'long'),
      event: formatTherapyMarker(marker, localization),
    }),
  );
  return [formatPointSummary(props, localization), ...markerSummaries].join(' ');
}

/** A line over a date axis. A tap or a horizontal drag shows the nearest day's value. */
export function LineChart(props: LineChartProps): ReactNode {
  const { points, range, axis, formatValue, markers = [], projectedPoints } = props;
  const localization = useLocalization();
  const today = useToday();
  const [width, setWidth] = useState(0);
  const [selectedDate, setSelectedDate] = useState<string>();
  const plotEndDate = projectedPoints?.at(-1)?.date ?? range.endDate;
  const geometry = createChartGeometry(width, { ...range, endDate: plotEndDate }, axis);
  const markerGroups = width > 0 ? groupMarkers(markers, geometry.getX) : [];
  const selectedPoint = points.find((point) => point.date === selectedDate);

  function findNearestDate(x: number): string | undefined {
    return minBy(points, (point) => Math.abs(geometry.getX(point.date) - x))?.date;
  }

  const gesture = Gesture.Race(
    Gesture.Pan()
      .runOnJS(true)
      .activeOffsetX([-PAN_ACTIVATION_DISTANCE, PAN_ACTIVATION_DISTANCE])
      .onUpdate(({ x }) => setSelectedDate(findNearestDate(x))),
    Gesture.Tap()
      .withTestId('chart-tap')
      .runOnJS(true)
      .onStart(({ x }) => {
        const date = findNearestDate(x);
        setSelectedDate((previousDate) => (previousDate === date ? undefined : date));
      }),
  );

  return (
    <View accessible role="img" aria-label={formatSummary(props, localization)}>
      <View style={[styles.chart, { paddingLeft: getYAxisWidth(axis) }]}>
        <ChartMarkerLabels groups={markerGroups} width={width} />
        <GestureDetector gesture={gesture} touchAction="pan-y">
          <View
            testID="chart-plot"
            collapsable={false}
            onLayout={(event) => setWidth(event.nativeEvent.layout.width)}
            style={styles.plot}
          >
            {width > 0 && (
              <>
                <LinePlot
                  geometry={geometry}
                  points={points}
                  markerDates={uniq(markers.map(({ date }) => date))}
                  projectedPoints={projectedPoints}
                  highlightedPoint={selectedPoint ?? points.at(-1)}
                />
                <ChartAxisLabels geometry={geometry} endDate={range.endDate} />
              </>
            )}
            {width > 0 && selectedPoint && (
              <ChartTooltip
                geometry={geometry}
                point={selectedPoint}
                text={joinDetails([
                  formatRelativeDate(selectedPoint.date, today, localization),
                  formatValue(selectedPoint.value),
                ])}
              />
            )}
          </View>
        </GestureDetector>
      </View>
      <ChartMarkerLegend groups={markerGroups} />
    </View>
  );
}

const styles = StyleSheet.create({
  chart: { paddingBottom: X_AXIS_HEIGHT },
  plot: { height: PLOT_HEIGHT },
});
