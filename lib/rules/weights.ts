import round from 'lodash/round';

import type { DateRange } from '@/data/record';
import type { WeightEntry, WeightUnit } from '@/data/weight';

import type { ValueAxis } from './chart-axis';
import { sliceByDateRange } from './dated-records';

const KG_PER_UNIT: Record<WeightUnit, number> = { kg: 1, lb: 0.45359237 };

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

/** An axis that spans at least a tenth of the weight, so that a scale's noise looks like noise. */
export function getWeightAxis(values: number[]): ValueAxis {
  const [lowest, highest] = [Math.min(...values), Math.max(...values)];
  const margin = Math.max(0, highest / 10 - (highest - lowest)) / 2;
  const step = 10 ** Math.floor(Math.log10(highest - lowest + 2 * margin));
  const min = round(Math.floor((lowest - margin) / step) * step, 4);
  const max = round(Math.ceil((highest + margin) / step) * step, 4);
  return { min, max, ticks: [min, (min + max) / 2, max], zones: [] };
}
