import sumBy from 'lodash/sumBy';

import { type CheckIn, type Measure, MEASURES, type ScoreBand, type Scores } from '@/data/check-in';

import { calculateSlope, createFraction, type Fraction, listDayOffsets } from './statistics';

export const MIN_GOOD_TOTAL = 50;
export const MAX_POOR_TOTAL = 35;

export const MIN_GOOD_SCORE = 7;
export const MAX_POOR_SCORE = 3;

export function mapMeasures<Value>(getValue: (measure: Measure) => Value): Record<Measure, Value> {
  const entries = MEASURES.map((measure) => [measure, getValue(measure)]);
  return Object.fromEntries(entries);
}

export function calculateTotal(scores: Scores): number {
  return sumBy(MEASURES, (measure) => scores[measure]);
}

/** `checkIns` holds at least one element. */
export function calculateMeanScore(checkIns: CheckIn[], field: Measure | 'total'): Fraction {
  let scoreSum = 0;
  for (let index = 0; index < checkIns.length; index += 1) scoreSum += checkIns[index][field];
  return createFraction(scoreSum, checkIns.length);
}

/** The least-squares slope of the totals per calendar day. `checkIns` holds at least two dates. */
export function calculateTotalSlope(checkIns: CheckIn[]): Fraction {
  const totals = checkIns.map(({ total }) => total);
  return calculateSlope(listDayOffsets(checkIns), totals);
}

export function getScoreBand(total: number): ScoreBand {
  if (total >= MIN_GOOD_TOTAL) return 'good';
  return total > MAX_POOR_TOTAL ? 'fair' : 'poor';
}

/** The band that colors a single 0–10 score. No alert rule depends on it. */
export function getMeasureBand(score: number): ScoreBand {
  if (score >= MIN_GOOD_SCORE) return 'good';
  return score > MAX_POOR_SCORE ? 'fair' : 'poor';
}
