import maxBy from 'lodash/maxBy';
import partition from 'lodash/partition';

import type { CheckIn } from '@/data/check-in';

import { getWeekday } from './calendar-date';
import { calculateMeanScore } from './scores';
import {
  convertToNumber,
  createFraction,
  type Fraction,
  isAtLeast,
  subtractFractions,
} from './statistics';

/** `weekday` counts from Sunday, which is 0. `difference` is from the mean of the other days. */
export type WeekdayOutlier = { weekday: number; difference: number };

export type WeekdayPattern =
  | { status: 'insufficient'; missingWeekdays: number[] }
  /** `means` is indexed by weekday. */
  | { status: 'available'; means: number[]; outlier: WeekdayOutlier | undefined };

const WEEKDAYS = [0, 1, 2, 3, 4, 5, 6];
const MIN_CHECK_INS_PER_WEEKDAY = 2;
const MIN_OUTLIER_DIFFERENCE = createFraction(3);

/** The seven weekdays in the order of a week that starts on `firstWeekday`. */
export function listWeekdays(firstWeekday: number): number[] {
  return WEEKDAYS.map((offset) => (firstWeekday + offset) % WEEKDAYS.length);
}

function isOutlierDifference({ numerator, denominator }: Fraction): boolean {
  return isAtLeast(createFraction(Math.abs(numerator), denominator), MIN_OUTLIER_DIFFERENCE);
}

/** The mean total of each weekday, and the weekday furthest from the others if by 3 or more. */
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
  const outliers = samples.flatMap(({ others }, weekday) => {
    const difference = subtractFractions(means[weekday], calculateMeanScore(others, 'total'));
    return isOutlierDifference(difference)
      ? [{ weekday, difference: convertToNumber(difference) }]
      : [];
  });
  return {
    status: 'available',
    means: means.map(convertToNumber),
    outlier: maxBy(outliers, ({ difference }) => Math.abs(difference)),
  };
}
