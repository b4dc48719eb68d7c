import dropWhile from 'lodash/dropWhile';
import takeWhile from 'lodash/takeWhile';

import type { DoseLog } from '@/data/dose-log';
import type { Dosage, Regimen, Schedule, Therapy } from '@/data/therapy';

import { getDefaultFirstDoseDateTime, spacePlannedSteps } from './first-dose';
import {
  getRegimenAt,
  getRegimenIndexAt,
  getRegimenStartMs,
  getSchedule,
  isSameFrequency,
  isSameSchedule,
  isTimeShift,
  joinRegimens,
  splitRegimens,
} from './regimens';
import { findLastLogMs, type TherapyHistory } from '../doses/dose-logs';
import { getCalendarDate, getDayEndMs } from '../time/calendar-date';
import { MINUTE_MS } from '../time/durations';

/**
 * The first instant after the doses that have come due. It is constant within a minute, so an
 * edit's preview and its save agree although they read the clock differently.
 */
export function getFutureStartMs(nowMs: number): number {
  return Math.floor(nowMs / MINUTE_MS) * MINUTE_MS + 1;
}

/** The first instant after the doses that have come due or were logged early. */
export function getUnloggedStartMs(logs: DoseLog[], nowMs: number): number {
  return Math.max(getFutureStartMs(nowMs), (findLastLogMs(logs) ?? -Infinity) + 1);
}

/** The start of a change that applies at once. It waits for a planned start or restart. */
export function getImmediateChangeMs({ regimens }: Therapy, nowMs: number): number {
  const restartIndex = regimens.slice(0, -1).findLastIndex(({ stoppedAt }) => stoppedAt) + 1;
  const regimen = regimens[Math.max(restartIndex, getRegimenIndexAt(regimens, nowMs))];
  return Math.max(getFutureStartMs(nowMs), getRegimenStartMs(regimen));
}

/** The earliest start of a new schedule: after now, and after any dose that was logged early. */
export function getEarliestChangeMs({ therapy, logs }: TherapyHistory, nowMs: number): number {
  return Math.max(getImmediateChangeMs(therapy, nowMs), getUnloggedStartMs(logs, nowMs));
}

/**
 * New times apply from now, or from tomorrow if today has a logged dose. A change that is pending
 * until then is replaced from its own start.
 */
export function getScheduleChangeMs(history: TherapyHistory, nowMs: number): number {
  const earliestMs = getEarliestChangeMs(history, nowMs);
  const lastLogMs = findLastLogMs(history.logs);
  if (lastLogMs === undefined) return earliestMs;

  const { timeZone } = getRegimenAt(history.therapy, earliestMs);
  const nextDayMs = getDayEndMs(getCalendarDate(lastLogMs, timeZone), timeZone);
  const pendingStartMs = getRegimenStartMs(getRegimenAt(history.therapy, nextDayMs));
  return pendingStartMs > earliestMs ? pendingStartMs : Math.max(earliestMs, nextDayMs);
}

/** A return to the schedule of `previous` keeps its dose times. */
function getFirstDoseDateTime(
  history: TherapyHistory,
  regimen: Regimen,
  previous: Regimen | undefined,
): string {
  const continuesPrevious =
    previous?.timeZone === regimen.timeZone &&
    !previous.stoppedAt &&
    isSameSchedule(regimen, previous);
  return continuesPrevious
    ? previous.firstDoseDateTime
    : getDefaultFirstDoseDateTime(history, regimen);
}

/**
 * Applies `changes` from `startMs` up to the next taper step. The steps take on new times, but
 * keep their own amount and frequency.
 */
export function changeSchedule(
  history: TherapyHistory,
  changes: Schedule & Partial<Dosage>,
  startMs: number,
  chosenFirstDoseDateTime?: string,
): Therapy {
  const { therapy, logs } = history;
  const { earlier, later } = splitRegimens(therapy.regimens, startMs);
  const [replaced, ...planned] = later;
  const steps = dropWhile(planned, (regimen) => isTimeShift(regimen, replaced));

  const changed = { ...replaced, ...changes, ...getSchedule(changes) };
  const firstDoseDateTime =
    chosenFirstDoseDateTime ?? getFirstDoseDateTime(history, changed, earlier.at(-1));
  const sharedSchedule = isSameFrequency(replaced, changed) ? replaced : changed;
  const retimedSteps = takeWhile(steps, (step) => isSameSchedule(step, sharedSchedule)).map(
    (step) => ({ ...step, ...getSchedule(changes), firstDoseDateTime }),
  );

  const regimens = joinRegimens(earlier, [
    { ...changed, firstDoseDateTime },
    ...retimedSteps,
    ...steps.slice(retimedSteps.length),
  ]);
  return spacePlannedSteps({ therapy: { ...therapy, regimens }, logs }, startMs);
}
