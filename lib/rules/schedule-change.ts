import maxBy from 'lodash/maxBy';
import takeRightWhile from 'lodash/takeRightWhile';
import takeWhile from 'lodash/takeWhile';

import type { Schedule, Therapy } from '@/data/therapy';

import { addDays } from './calendar-date';
import { getLogTimestamp, type TherapyHistory } from './dose-logs';
import { getDefaultFirstDoseDateTime, isContinuation, spacePlannedSteps } from './first-dose';
import { getRegimenAt, getSchedule, splitRegimens } from './regimens';
import { getDayStartMs } from './wall-clock';

/** The earliest start of a new schedule: after now, and after any dose that was logged early. */
export function getEarliestChangeMs({ logs }: TherapyHistory, nowMs: number): number {
  const lastDate = logs.at(-1)?.date;
  const lastLog = maxBy(
    takeRightWhile(logs, (log) => log.date === lastDate),
    getLogTimestamp,
  );
  return Math.max(nowMs, lastLog ? Date.parse(getLogTimestamp(lastLog)) : nowMs) + 1;
}

/** New times apply from now, or from tomorrow if today has a logged dose. */
export function getScheduleChangeMs(history: TherapyHistory, nowMs: number): number {
  const earliestMs = getEarliestChangeMs(history, nowMs);
  const lastLog = history.logs.at(-1);
  if (!lastLog) return earliestMs;
  const { timeZone } = getRegimenAt(history.therapy, nowMs);
  return Math.max(earliestMs, getDayStartMs(addDays(lastLog.date, 1), timeZone));
}

/** Applies `schedule` from `startMs` on, also to the taper steps that continued the old one. */
export function changeSchedule(
  history: TherapyHistory,
  schedule: Schedule,
  startMs: number,
  chosenFirstDoseDateTime?: string,
): Therapy {
  const { therapy, logs } = history;
  const { earlier, later } = splitRegimens(therapy.regimens, startMs);
  const firstDoseDateTime =
    chosenFirstDoseDateTime ??
    getDefaultFirstDoseDateTime(history, { ...later[0], ...getSchedule(schedule) });
  const replaced = takeWhile(later, (regimen) => isContinuation(regimen, later[0])).map(
    (regimen) => ({
      ...regimen,
      ...getSchedule(schedule),
      firstDoseDateTime,
    }),
  );
  const regimens = [...earlier, ...replaced, ...later.slice(replaced.length)];
  return spacePlannedSteps({ therapy: { ...therapy, regimens }, logs }, startMs);
}
