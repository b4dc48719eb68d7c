import type { TFunction } from 'i18next';

import type { Measure } from '@/data/check-in';
import { getScoreBand } from '@/lib/rules/scores';

import { joinDetails } from './join-details';

const SCORE_LEVELS = [
  { maxScore: 2, key: 'veryLow' },
  { maxScore: 4, key: 'low' },
  { maxScore: 6, key: 'middle' },
  { maxScore: 8, key: 'high' },
] as const;

/** "54 of 70 · Good". */
export function formatTotal(total: number, t: TFunction): string {
  return joinDetails([t('score.total', { total }), t(`bands.${getScoreBand(total)}`)]);
}

/** What a score means in words, such as "Needs some help". */
export function formatScoreLevel(measure: Measure, score: number, t: TFunction): string {
  const level = SCORE_LEVELS.find(({ maxScore }) => score <= maxScore);
  return t(`measures.${measure}.levels.${level?.key ?? 'veryHigh'}`);
}

/** What a screen reader says for a slider's value. */
export function formatSpokenScore(measure: Measure, score: number | null, t: TFunction): string {
  if (score === null) return t('checkIn.unansweredValue');
  return `${t('score.measure', { score })}, ${formatScoreLevel(measure, score, t)}`;
}
