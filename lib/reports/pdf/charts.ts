import groupBy from 'lodash/groupBy';
import meanBy from 'lodash/meanBy';
import uniq from 'lodash/uniq';

import type { DateRange } from '@/data/record';
import { type ChartPoint, MEASURE_AXIS, type ValueAxis } from '@/lib/rules/insights/chart-axis';
import { addDays, countDaysBetween, getEpochDay } from '@/lib/rules/time/calendar-date';
import { DAYS_PER_WEEK } from '@/lib/rules/time/durations';

import type { PdfContext } from './context';
import { type ChartMarker, MARKER_LABELS_HEIGHT, renderMarkers } from './markers';
import { markup, type Markup } from './markup';

type Chart = {
  label: string;
  points: ChartPoint[];
  axis: ValueAxis;
  width: number;
  markers?: ChartMarker[];
};

/** x is in pixels. y is a percentage of the height, so that CSS can stretch a chart. */
type Plot = { width: number; getX: (date: string) => number; getY: (value: number) => number };

const Y_AXIS_WIDTH = 20;
const X_INSET = 6;
const Y_INSET_PERCENT = 5;
const SPARKLINE_WIDTH = 200;
const MAX_DOT_COUNT = 14;
const MAX_DAILY_LINE_DAYS = 120;

function roundCoordinate(value: number): number {
  return Math.round(value * 10) / 10;
}

function createPlot(width: number, range: DateRange, axis: ValueAxis): Plot {
  const startDay = getEpochDay(range.startDate);
  const daySpan = countDaysBetween(range.startDate, range.endDate);
  const unitHeight = (100 - 2 * Y_INSET_PERCENT) / (axis.max - axis.min);
  return {
    width,
    getX(date) {
      const fraction = daySpan === 0 ? 0.5 : (getEpochDay(date) - startDay) / daySpan;
      return roundCoordinate(X_INSET + fraction * (width - 2 * X_INSET));
    },
    getY: (value) => roundCoordinate(Y_INSET_PERCENT + (axis.max - value) * unitHeight),
  };
}

/** True if `range` is so long that a line through the daily values is unreadable alone. */
export function showsWeeklyMeans({ startDate, endDate }: DateRange): boolean {
  return countDaysBetween(startDate, endDate) >= MAX_DAILY_LINE_DAYS;
}

function listWeeklyMeans(points: ChartPoint[]): ChartPoint[] {
  const weeks = groupBy(points, ({ date }) => Math.floor(getEpochDay(date) / DAYS_PER_WEEK));
  return Object.values(weeks).map((week) => ({
    date: week[Math.floor(week.length / 2)].date,
    value: meanBy(week, 'value'),
  }));
}

function renderLine(className: string, points: ChartPoint[], { width, getX, getY }: Plot): Markup {
  const coordinates = points.map(({ date, value }) => `${getX(date)},${getY(value)}`);
  return markup`<svg viewBox="0 0 ${width} 100" preserveAspectRatio="none">
    <polyline class="${className}" points="${coordinates.join(' ')}"/>
  </svg>`;
}

function renderDots(points: ChartPoint[], { getX, getY }: Plot): Markup[] {
  return points.map(
    ({ date, value }) =>
      markup`<circle class="dot" cx="${getX(date)}" cy="${getY(value)}%" r="4"/>`,
  );
}

function renderZones(axis: ValueAxis, { getY }: Plot): Markup[] {
  return axis.zones.map(({ band, min, max }) => {
    const top = max === axis.max ? 0 : getY(max);
    const height = roundCoordinate((min === axis.min ? 100 : getY(min)) - top);
    return markup`<rect class="${band}" y="${top}%" width="100%" height="${height}%" rx="7"/>`;
  });
}

function renderAxisLabels(axis: ValueAxis, { getX, getY }: Plot, context: PdfContext): Markup[] {
  const { startDate, endDate } = context.report.range;
  const middleDate = addDays(startDate, Math.round(countDaysBetween(startDate, endDate) / 2));
  const anchors = startDate === endDate ? {} : { [startDate]: 'start', [endDate]: 'end' };
  const valueLabels = axis.ticks.map(
    (tick) => markup`<text x="-4" y="${getY(tick)}%" dy="3" text-anchor="end">${tick}</text>`,
  );
  const dateLabels = uniq([startDate, middleDate, endDate]).map((date) => {
    const anchor = anchors[date] ?? 'middle';
    return markup`<text x="${getX(date)}" y="100%" dy="12" text-anchor="${anchor}">
      ${context.formatReportDate(date)}
    </text>`;
  });
  return [...valueLabels, ...dateLabels];
}

export function renderChart(
  { label, points, axis, width, markers = [] }: Chart,
  context: PdfContext,
): Markup {
  const { range } = context.report;
  const plot = createPlot(width - Y_AXIS_WIDTH, range, axis);
  const topMargin = markers.length > 0 ? MARKER_LABELS_HEIGHT : 0;
  const lines = showsWeeklyMeans(range)
    ? [renderLine('daily-line', points, plot), renderLine('line', listWeeklyMeans(points), plot)]
    : renderLine('line', points, plot);

  return markup`<div class="chart" style="width:${width}px;margin-top:${topMargin}px">
    <svg role="img" aria-label="${label}" width="${plot.width}">
      ${renderZones(axis, plot)}
      ${renderAxisLabels(axis, plot, context)}
      ${renderMarkers(markers, plot.getX)}
      ${lines}
      ${renderDots(points.length <= MAX_DOT_COUNT ? points : points.slice(-1), plot)}
    </svg>
  </div>`;
}

/** The line chart of one measure, without axes. */
export function renderSparkline(points: ChartPoint[], range: DateRange): Markup {
  const plot = createPlot(SPARKLINE_WIDTH, range, MEASURE_AXIS);
  const linePoints = showsWeeklyMeans(range) ? listWeeklyMeans(points) : points;
  const series =
    linePoints.length === 1
      ? renderDots(linePoints, plot)
      : renderLine('sparkline', linePoints, plot);
  return markup`<svg aria-hidden="true" width="${SPARKLINE_WIDTH}" height="16">${series}</svg>`;
}
