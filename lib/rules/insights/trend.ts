import type { CheckIn } from '@/data/check-in';

import { calculateTotalSlope } from '../scores';
import {
  convertToNumber,
  createFraction,
  type Fraction,
  isAtLeast,
  isAtMost,
  multiplyFractions,
} from '../statistics';
import { countDaysBetween } from '../time/calendar-date';

export type TrendDirection = 'improving' | 'declining' | 'steady';
export type Trend = { direction: TrendDirection; slopePerDay: number };

const MIN_CHECK_IN_COUNT = 3;
const MIN_FITTED_CHANGE = 3;

/** The least-squares trend of the totals, or null below 3 check-ins. `checkIns` ascends by date. */
export function calculateTrend(checkIns: CheckIn[]): Trend | null {
  if (checkIns.length < MIN_CHECK_IN_COUNT) return null;

  const slope = calculateTotalSlope(checkIns);
  const daySpan = countDaysBetween(checkIns[0].date, checkIns[checkIns.length - 1].date);
  const fittedChange = multiplyFractions(slope, createFraction(daySpan));
  return { direction: getTrendDirection(fittedChange), slopePerDay: convertToNumber(slope) };
}

function getTrendDirection(fittedChange: Fraction): TrendDirection {
  if (isAtLeast(fittedChange, createFraction(MIN_FITTED_CHANGE))) return 'improving';
  return isAtMost(fittedChange, createFraction(-MIN_FITTED_CHANGE)) ? 'declining' : 'steady';
}
