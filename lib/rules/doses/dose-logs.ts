import max from 'lodash/max';
import maxBy from 'lodash/maxBy';
import takeRightWhile from 'lodash/takeRightWhile';

import type { DoseLog } from '@/data/dose-log';
import type { Therapy } from '@/data/therapy';

import { addDays } from '../time/calendar-date';

/** A therapy with its live dose logs, ascending by date. */
export type TherapyHistory = { therapy: Therapy; logs: DoseLog[] };

/** The scheduled time, or for an as-needed dose the time given. */
export function getLogTimestamp(log: DoseLog): string {
  return log.scheduledAt ?? log.givenAt ?? log.loggedAt;
}

export function findLastGivenAt(logs: DoseLog[]): string | undefined {
  const lastLog = logs.findLast((log) => log.givenAt !== undefined);
  if (!lastLog) return undefined;
  // An earlier dose may have been given late, after the one that follows it.
  const startDate = addDays(lastLog.date, -7);
  return maxBy(
    takeRightWhile(logs, (log) => log.date >= startDate),
    'givenAt',
  )?.givenAt;
}

/** The latest `getLogTimestamp` of `logs`. It is in the future after a dose was logged early. */
export function findLastLogMs(logs: DoseLog[]): number | undefined {
  const lastLog = logs.at(-1);
  if (!lastLog) return undefined;
  // After a move westwards, a later dose can have an earlier date.
  const startDate = addDays(lastLog.date, -1);
  const recentLogs = takeRightWhile(logs, (log) => log.date >= startDate);
  return max(recentLogs.map((log) => Date.parse(getLogTimestamp(log))));
}
