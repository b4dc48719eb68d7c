import range from 'lodash/range';

import { MEASURES, type Scores } from '@/data/check-in';
import { mapMeasures } from '@/lib/rules/scores';
import { addDays } from '@/lib/rules/time/calendar-date';
import type { CheckInInput } from '@/lib/store/thunks/check-ins';

import type { DemoPet } from './demo-pets';

const NOISE_AMPLITUDE = 0.54;

function interpolateScores({ keyframes }: DemoPet, daysAgo: number): Scores {
  const endIndex = keyframes.findIndex((keyframe) => keyframe.daysAgo <= daysAgo);
  const end = keyframes[endIndex];
  if (end.daysAgo === daysAgo) return end.scores;

  const start = keyframes[endIndex - 1];
  const progress = (start.daysAgo - daysAgo) / (start.daysAgo - end.daysAgo);
  return mapMeasures((measure) => {
    // Deterministic, so that screenshots are repeatable.
    const noise = NOISE_AMPLITUDE * Math.sin(daysAgo ** 2 * (MEASURES.indexOf(measure) + 1));
    const change = end.scores[measure] - start.scores[measure];
    return Math.round(start.scores[measure] + change * progress + noise);
  });
}

/** Oldest first. */
export function listDemoCheckIns(demoPet: DemoPet, petId: string, today: string): CheckInInput[] {
  const { keyframes, skippedDaysAgo, notesByDaysAgo } = demoPet;
  return range(keyframes[0].daysAgo, keyframes[keyframes.length - 1].daysAgo - 1)
    .filter((daysAgo) => !skippedDaysAgo.includes(daysAgo))
    .map((daysAgo) => ({
      petId,
      date: addDays(today, -daysAgo),
      scores: interpolateScores(demoPet, daysAgo),
      notes: notesByDaysAgo[daysAgo],
    }));
}
