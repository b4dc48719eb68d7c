import type { DateRange } from '@/data/record';
import type { ValueAxis } from '@/lib/rules/insights/chart-axis';
import { countDaysBetween } from '@/lib/rules/time/calendar-date';

export const PLOT_HEIGHT = 150;

/** Keeps a point at the edge of an axis from being clipped. */
export const PLOT_INSET = 8;

/** Turns off an axis of victory-native, because labels are native text. */
export const HIDDEN_AXIS = { lineWidth: 0, tickCount: 0, labelOffset: 0 };

export type ChartGeometry = {
  width: number;
  range: DateRange;
  axis: ValueAxis;
  getX: (date: string) => number;
  getY: (value: number) => number;
};

/** The plot's scales, for the labels and touch handling that live outside its canvas. */
export function createChartGeometry(
  width: number,
  range: DateRange,
  axis: ValueAxis,
): ChartGeometry {
  const dayWidth = (width - 2 * PLOT_INSET) / countDaysBetween(range.startDate, range.endDate);
  const unitHeight = (PLOT_HEIGHT - 2 * PLOT_INSET) / (axis.max - axis.min);
  return {
    width,
    range,
    axis,
    getX: (date) => PLOT_INSET + countDaysBetween(range.startDate, date) * dayWidth,
    getY: (value) => PLOT_INSET + (axis.max - value) * unitHeight,
  };
}
