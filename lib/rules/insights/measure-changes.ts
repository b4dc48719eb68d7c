import maxBy from 'lodash/maxBy';

import { type CheckIn, type Measure, MEASURES } from '@/data/check-in';

import { calculateMeanScore, mapMeasures } from '../scores';
import { convertToNumber, subtractFractions } from '../statistics';

/** `difference` is `laterMean` minus `earlierMean`. */
export type MeanChange = { earlierMean: number; laterMean: number; difference: number };

export type MeasureChanges = {
  /** The number of check-ins behind each of the two means. */
  sampleSize: number;
  measures: Record<Measure, MeanChange>;
};

export type ChangeDirection = 'higher' | 'lower' | 'unchanged';

const MAX_SAMPLE_SIZE = 7;
const MIN_NOTABLE_DIFFERENCE = 0.5;

/** `earlier` and `later` each hold at least one check-in. */
export function compareMeans(
  earlier: CheckIn[],
  later: CheckIn[],
  field: Measure | 'total',
): MeanChange {
  const earlierMean = calculateMeanScore(earlier, field);
  const laterMean = calculateMeanScore(later, field);
  return {
    earlierMean: convertToNumber(earlierMean),
    laterMean: convertToNumber(laterMean),
    difference: convertToNumber(subtractFractions(laterMean, earlierMean)),
  };
}

/**
 * Compares the last 7 of `checkIns` with the first 7. Below 14 it compares the two halves, without
 * the middle element of an odd count. Returns null below 2. `checkIns` ascends by date.
 */
export function calculateMeasureChanges(checkIns: CheckIn[]): MeasureChanges | null {
  const sampleSize = Math.min(MAX_SAMPLE_SIZE, Math.floor(checkIns.length / 2));
  if (sampleSize === 0) return null;

  const earlier = checkIns.slice(0, sampleSize);
  const later = checkIns.slice(-sampleSize);
  return { sampleSize, measures: mapMeasures((measure) => compareMeans(earlier, later, measure)) };
}

export function getChangeDirection({ difference }: MeanChange): ChangeDirection {
  if (Math.abs(difference) < MIN_NOTABLE_DIFFERENCE) return 'unchanged';
  return difference > 0 ? 'higher' : 'lower';
}

/** The measure that moved furthest, or undefined if all are unchanged. */
export function findMostChangedMeasure(changes: Record<Measure, MeanChange>): Measure | undefined {
  return maxBy(
    MEASURES.filter((measure) => getChangeDirection(changes[measure]) !== 'unchanged'),
    (measure) => Math.abs(changes[measure].difference),
  );
}
