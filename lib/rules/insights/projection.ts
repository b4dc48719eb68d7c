import clamp from 'lodash/clamp';
import mean from 'lodash/mean';
import sum from 'lodash/sum';
import times from 'lodash/times';

import { type CheckIn, MAX_TOTAL } from '@/data/check-in';

import type { ChartPoint } from './chart-axis';
import { sliceByDateRange } from '../dated-records';
import { calculateSlope, convertToNumber } from '../statistics';
import { addDays, countDaysBetween, getTrailingRange } from '../time/calendar-date';

/** The fitted total of one date, with the limits of its range. */
export type ProjectedPoint = ChartPoint & { min: number; max: number };

export type Projection =
  | { status: 'insufficient'; missingCheckInCount: number }
  /** `points` runs from today to `endPoint`, 7 days ahead. */
  | { status: 'available'; points: ProjectedPoint[]; endPoint: ProjectedPoint };

const FITTED_DAY_COUNT = 14;
const PROJECTED_DAY_COUNT = 7;
const MIN_CHECK_IN_COUNT = 7;
const RANGE_STANDARD_DEVIATIONS = 2;

function clampTotal(total: number): number {
  return clamp(total, 0, MAX_TOTAL);
}

/** Extends the least-squares line of the 14 days up to `today`. `checkIns` ascends by date. */
export function calculateProjection(checkIns: CheckIn[], today: string): Projection {
  const recentCheckIns = sliceByDateRange(checkIns, getTrailingRange(today, FITTED_DAY_COUNT));
  const missingCheckInCount = MIN_CHECK_IN_COUNT - recentCheckIns.length;
  if (missingCheckInCount > 0) return { status: 'insufficient', missingCheckInCount };

  const dayOffsets = recentCheckIns.map(({ date }) => countDaysBetween(today, date));
  const totals = recentCheckIns.map(({ total }) => total);
  const slope = convertToNumber(calculateSlope(dayOffsets, totals));
  const intercept = mean(totals) - slope * mean(dayOffsets);
  const squaredResiduals = totals.map(
    (total, index) => (total - intercept - slope * dayOffsets[index]) ** 2,
  );
  const margin = RANGE_STANDARD_DEVIATIONS * Math.sqrt(sum(squaredResiduals) / (totals.length - 2));

  const points = times(PROJECTED_DAY_COUNT + 1, (dayOffset) => {
    const total = intercept + slope * dayOffset;
    return {
      date: addDays(today, dayOffset),
      value: clampTotal(total),
      min: clampTotal(total - margin),
      max: clampTotal(total + margin),
    };
  });
  return { status: 'available', points, endPoint: points[PROJECTED_DAY_COUNT] };
}
