import round from 'lodash/round';

import type { DateRange } from '@/data/record';
import type { WeightEntry, WeightUnit } from '@/data/weight';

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
