import sumBy from 'lodash/sumBy';

import { type Measure, MEASURES, type ScoreBand, type Scores } from '@/data/check-in';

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

export function getScoreBand(total: number): ScoreBand {
  if (total >= MIN_GOOD_TOTAL) return 'good';
  return total > MAX_POOR_TOTAL ? 'fair' : 'poor';
}

/** The band that colours a single 0–10 score. No alert rule depends on it. */
export function getMeasureBand(score: number): ScoreBand {
  if (score >= MIN_GOOD_SCORE) return 'good';
  return score > MAX_POOR_SCORE ? 'fair' : 'poor';
}
