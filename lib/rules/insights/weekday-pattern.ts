import maxBy from 'lodash/maxBy';
import meanBy from 'lodash/meanBy';
import partition from 'lodash/partition';

import type { CheckIn } from '@/data/check-in';

import { calculateMeanScore, calculateTotalSlope } from '../scores';
import {
  convertToNumber,
  createFraction,
  type Fraction,
  isAtLeast,
  subtractFractions,
} from '../statistics';
import { getEpochDay, getWeekday } from '../time/calendar-date';

/** `weekday` counts from Sunday, which is 0. `difference` is from the mean of the other days. */
export type WeekdayOutlier = { weekday: number; difference: number };

type WeekdayPattern =
  | { status: 'insufficient'; missingWeekdays: number[] }
  /** `means` is indexed by weekday. */
  | { status: 'available'; means: number[]; outlier: WeekdayOutlier | undefined };

const WEEKDAYS = [0, 1, 2, 3, 4, 5, 6];
const MIN_CHECK_INS_PER_WEEKDAY = 2;
const MIN_OUTLIER_DIFFERENCE = createFraction(3);
const MAX_TREND_RATIO = 0.5;

/** The seven weekdays in the order of a week that starts on `firstWeekday`. */
export function listWeekdays(firstWeekday: number): number[] {
  return WEEKDAYS.map((offset) => (firstWeekday + offset) % WEEKDAYS.length);
}

function isOutlierDifference({ numerator, denominator }: Fraction): boolean {
  return isAtLeast(createFraction(Math.abs(numerator), denominator), MIN_OUTLIER_DIFFERENCE);
}

function calculateMeanEpochDay(checkIns: CheckIn[]): number {
  return meanBy(checkIns, ({ date }) => getEpochDay(date));
}

/**
 * The mean total of each weekday, and the weekday furthest from the others if by 3 or more. A
 * weekday is not named if the trend explains half of its difference.
 */
export function calculateWeekdayPattern(checkIns: CheckIn[]): WeekdayPattern {
  const samples = WEEKDAYS.map((weekday) => {
    const [matching, others] = partition(checkIns, ({ date }) => getWeekday(date) === weekday);
    return { matching, others };
  });
  const missingWeekdays = WEEKDAYS.filter(
    (weekday) => samples[weekday].matching.length < MIN_CHECK_INS_PER_WEEKDAY,
  );
  if (missingWeekdays.length > 0) return { status: 'insufficient', missingWeekdays };

  const means = samples.map(({ matching }) => calculateMeanScore(matching, 'total'));
  // The slope is fitted within each weekday, so that a weekly pattern does not count as a trend.
  const dailySlope = meanBy(samples, ({ matching }) =>
    convertToNumber(calculateTotalSlope(matching)),
  );
  const outliers = samples.flatMap(({ matching, others }, weekday) => {
    const difference = subtractFractions(means[weekday], calculateMeanScore(others, 'total'));
    const trendDifference =
      dailySlope * (calculateMeanEpochDay(matching) - calculateMeanEpochDay(others));
    return isOutlierDifference(difference) &&
      trendDifference / convertToNumber(difference) < MAX_TREND_RATIO
      ? [{ weekday, difference: convertToNumber(difference) }]
      : [];
  });
  return {
    status: 'available',
    means: means.map(convertToNumber),
    outlier: maxBy(outliers, ({ difference }) => Math.abs(difference)),
  };
}
