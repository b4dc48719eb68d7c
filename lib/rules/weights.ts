import ceil from 'lodash/ceil';
import floor from 'lodash/floor';
import round from 'lodash/round';

import type { DateRange } from '@/data/record';
import type { WeightEntry, WeightUnit } from '@/data/weight';

import { sliceByDateRange } from './dated-records';
import type { ValueAxis } from './insights/chart-axis';

const KG_PER_UNIT: Record<WeightUnit, number> = { kg: 1, lb: 0.45359237 };

/** An axis label has at most three decimals. */
const MIN_AXIS_SPAN = 0.002;

export function convertToKg(weight: number, unit: WeightUnit): number {
  return weight * KG_PER_UNIT[unit];
}

export function convertFromKg(weightKg: number, unit: WeightUnit): number {
  return round(weightKg / KG_PER_UNIT[unit], unit === 'kg' ? 3 : 2);
}

/** The last weight in `range` minus the first, or null with fewer than two. */
export function calculateWeightChangeKg(weights: WeightEntry[], range: DateRange): number | null {
  const entries = sliceByDateRange(weights, range);
  return entries.length < 2 ? null : entries[entries.length - 1].weightKg - entries[0].weightKg;
}

/** An axis that spans at least a tenth of the weight, so that it does not magnify a scale's noise. */
export function getWeightAxis(values: number[]): ValueAxis {
  const [lowest, highest] = [Math.min(...values), Math.max(...values)];
  const span = Math.max(highest - lowest, highest / 10, MIN_AXIS_SPAN);
  const margin = (span - (highest - lowest)) / 2;
  // Each tick is rounded to the span's first significant digit, which keeps its label short.
  const precision = -Math.floor(Math.log10(span));
  const min = Math.max(0, floor(lowest - margin, precision));
  const middle = ceil(round((min + highest + margin) / 2, 6), precision);
  const max = round(2 * middle - min, precision);
  return { min, max, ticks: [min, middle, max], zones: [] };
}
