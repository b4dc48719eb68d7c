import compact from 'lodash/compact';
import sortBy from 'lodash/sortBy';

import type { Alert } from '@/data/alert';

import { getAlertKey, getMonitoredScore, isMoreSevere } from './alert-records';
import {
  findFirstOccurrence,
  findLastOccurrence,
  type IndexRange,
  type Occurrence,
  type Timeline,
} from './alert-timeline';
import { countRecordsBefore, countRecordsThrough } from '../dated-records';

/** An alert resolves itself after this many successive check-ins without its condition. */
export const RECOVERY_CHECK_IN_COUNT = 3;

/** Occurrences that belong to the same episode, ascending by date. Never empty. */
type Segment = Occurrence[];

/** What one alert describes: occurrences of one key that no resolution separates. */
export type Episode = {
  occurrences: Segment;
  /** The stored alert whose resolution by the owner ends the episode. */
  ownerResolvedAlert?: Alert;
  /** Date of the check-in that completes the recovery, if there is one yet. */
  recoveryDate?: string;
};

type EpisodeInput = {
  timeline: Timeline;
  /** The check-ins whose conditions may have changed. */
  range: IndexRange;
  /** The occurrences of one key inside `range`. */
  occurrences: Occurrence[];
  /** Stored alerts that supply the key's occurrences outside `range` without overlap. */
  alerts: Alert[];
};

/** The episodes of one key, oldest first. */
export function listEpisodes({ timeline, range, occurrences, alerts }: EpisodeInput): Episode[] {
  const earlierRange = { startIndex: 0, endIndex: range.startIndex };
  const laterRange = { startIndex: range.endIndex, endIndex: timeline.checkIns.length };
  const orderedAlerts = sortBy(alerts, [(alert) => alert.raisedDate, (alert) => alert.id]);
  const segments = compact([
    ...orderedAlerts.map((alert) => sampleSegment(timeline, alert, earlierRange)),
    ...occurrences.map((occurrence) => [occurrence]),
    ...orderedAlerts.map((alert) => sampleSegment(timeline, alert, laterRange)),
  ]);

  const episodes: Episode[] = [];
  let pendingOccurrences: Occurrence[] = [];
  segments.forEach((segment, segmentIndex) => {
    pendingOccurrences.push(...segment);
    const last = segment[segment.length - 1];
    const nextDate = segments.at(segmentIndex + 1)?.[0].checkIn.date;
    const recoveryDate = timeline.checkIns.at(last.index + RECOVERY_CHECK_IN_COUNT)?.date;
    const recursBeforeRecovery = !!nextDate && (!recoveryDate || nextDate <= recoveryDate);
    const ownerResolvedAlert = orderedAlerts.find((alert) =>
      isResolvedByOwner(alert, last, recursBeforeRecovery ? nextDate : recoveryDate),
    );
    if (recursBeforeRecovery && !ownerResolvedAlert) return;

    episodes.push({ occurrences: pendingOccurrences, ownerResolvedAlert, recoveryDate });
    pendingOccurrences = [];
  });
  return episodes;
}

/** The latest occurrence at the episode's highest severity. Its figures explain that severity. */
export function getPeakOccurrence(episode: Episode): Occurrence {
  return episode.occurrences.reduce((peak, occurrence) =>
    isMoreSevere(peak.condition, occurrence.condition) ? peak : occurrence,
  );
}

/** Whether, later than `date`, the condition was met again after a check-in without it. */
export function hasRecurredAfter({ occurrences }: Episode, date: string): boolean {
  return occurrences.some(
    (occurrence, arrayIndex) =>
      arrayIndex > 0 &&
      occurrence.checkIn.date > date &&
      occurrence.index > occurrences[arrayIndex - 1].index + 1,
  );
}

/**
 * The first, peak and last occurrence of `alert` inside `bounds`. The others cannot affect the
 * alert, and skipping them keeps the cost constant for an alert that stays open for months.
 */
function sampleSegment(timeline: Timeline, alert: Alert, bounds: IndexRange): Segment | undefined {
  const { checkIns } = timeline;
  const key = getAlertKey(alert);
  const hasKey = (occurrence: Occurrence): boolean => occurrence.key === key;
  const getRangeThrough = (date: string): IndexRange => ({
    startIndex: Math.max(bounds.startIndex, countRecordsBefore(checkIns, alert.raisedDate)),
    endIndex: Math.min(bounds.endIndex, countRecordsThrough(checkIns, date)),
  });

  const range = getRangeThrough(alert.lastMetDate);
  const first = findFirstOccurrence(timeline, range, hasKey);
  if (!first) return undefined;

  const peak = findLastOccurrence(
    timeline,
    getRangeThrough(alert.findingDate),
    (occurrence) => hasKey(occurrence) && occurrence.condition.severity === alert.severity,
  );
  return compact([first, peak, findLastOccurrence(timeline, range, hasKey)]);
}

/** Whether the owner resolved `alert` at or after `occurrence`, and before `limitDate`. */
function isResolvedByOwner(alert: Alert, occurrence: Occurrence, limitDate?: string): boolean {
  const { resolvedCheckIn } = alert;
  if (!resolvedCheckIn || resolvedCheckIn.date < occurrence.checkIn.date) return false;
  if (resolvedCheckIn.date > occurrence.checkIn.date) {
    return !limitDate || resolvedCheckIn.date < limitDate;
  }

  // A total that is still above the baseline is good news, so it never counts as worse.
  const hasWorseScore =
    alert.category !== 'above_baseline' &&
    getMonitoredScore(alert, occurrence.checkIn) < resolvedCheckIn.score;
  return !hasWorseScore && !isMoreSevere(occurrence.condition, alert);
}
