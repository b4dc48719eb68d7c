import memoize from 'lodash/memoize';

import type { AlertCondition } from '@/data/alert';
import type { CheckIn } from '@/data/check-in';
import type { Species } from '@/data/pet';

import { ALERT_LOOKBACK_DAYS, evaluateAlertConditions } from '../alert-conditions';
import { getAlertKey } from './alert-records';

/** Indexes into an array of check-ins. `endIndex` is exclusive. */
export type IndexRange = { startIndex: number; endIndex: number };

/** One condition met by the check-in at `index`. */
export type Occurrence = {
  key: string;
  index: number;
  checkIn: CheckIn;
  condition: AlertCondition;
};

/** A pet's check-ins, ascending by date. Each is evaluated on first use, and only once. */
export type Timeline = { checkIns: CheckIn[]; listOccurrencesAt: (index: number) => Occurrence[] };

type OccurrencePredicate = (occurrence: Occurrence) => boolean;

export function createTimeline(checkIns: CheckIn[], species: Species): Timeline {
  const listOccurrencesAt = memoize((index: number): Occurrence[] => {
    // A day has at most one check-in, so this many indexes cover at least as many days.
    const lookback = checkIns.slice(Math.max(0, index - ALERT_LOOKBACK_DAYS), index + 1);
    return evaluateAlertConditions(lookback, species).map((condition) => ({
      key: getAlertKey(condition),
      index,
      checkIn: checkIns[index],
      condition,
    }));
  });
  return { checkIns, listOccurrencesAt };
}

export function listOccurrences(timeline: Timeline, range: IndexRange): Occurrence[] {
  const occurrences: Occurrence[] = [];
  for (let index = range.startIndex; index < range.endIndex; index += 1) {
    occurrences.push(...timeline.listOccurrencesAt(index));
  }
  return occurrences;
}

export function findFirstOccurrence(
  timeline: Timeline,
  range: IndexRange,
  predicate: OccurrencePredicate,
): Occurrence | undefined {
  for (let index = range.startIndex; index < range.endIndex; index += 1) {
    const occurrence = timeline.listOccurrencesAt(index).find(predicate);
    if (occurrence) return occurrence;
  }
  return undefined;
}

export function findLastOccurrence(
  timeline: Timeline,
  range: IndexRange,
  predicate: OccurrencePredicate,
): Occurrence | undefined {
  for (let index = range.endIndex - 1; index >= range.startIndex; index -= 1) {
    const occurrence = timeline.listOccurrencesAt(index).find(predicate);
    if (occurrence) return occurrence;
  }
  return undefined;
}
