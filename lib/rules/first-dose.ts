import max from 'lodash/max';
import min from 'lodash/min';

import type { Regimen, Schedule, Therapy } from '@/data/therapy';

import { addDays, getCalendarDate } from './calendar-date';
import { findLastGivenAt, type TherapyHistory } from './dose-logs';
import { findDoseBefore, listNextDoses } from './dose-schedule';
import { HOUR_MS, MINUTE_MS } from './durations';
import { getDoseIntervalMs, getRegimenStartMs, isSameSchedule } from './regimens';
import { getDayStartMs, getLocalDateTime, resolveDateTime } from './wall-clock';

/** The doses on both sides of a schedule change. */
export type DoseTransition = { previousDoseMs?: number; firstDoseMs?: number };

/** The last dose before `startMs`. One that was given late counts from when it was given. */
export function findPreviousDoseMs(
  { therapy, logs }: TherapyHistory,
  startMs: number,
): number | undefined {
  const lastGivenAt = findLastGivenAt(logs);
  return max([
    findDoseBefore(therapy, startMs)?.timeMs,
    lastGivenAt ? Date.parse(lastGivenAt) : undefined,
  ]);
}

export function getDoseTransition(history: TherapyHistory, startMs: number): DoseTransition {
  return {
    previousDoseMs: findPreviousDoseMs(history, startMs),
    firstDoseMs: listNextDoses(history.therapy, startMs, 1).at(0)?.timeMs,
  };
}

/** True when less than half an interval of `schedule` separates the two doses. */
export function isGapShort(
  { previousDoseMs, firstDoseMs }: DoseTransition,
  schedule: Schedule,
): boolean {
  if (previousDoseMs === undefined || firstDoseMs === undefined) return false;
  return firstDoseMs - previousDoseMs < getDoseIntervalMs(schedule) / 2;
}

function getFirstSlotMs({ reminderTimes, timeZone }: Regimen, earliestMs: number): number {
  const date = getCalendarDate(earliestMs, timeZone);
  const slots = [date, addDays(date, 1)].flatMap((slotDate) =>
    reminderTimes.map((time) => resolveDateTime(`${slotDate}T${time}`, timeZone)),
  );
  return min(slots.filter((timeMs) => timeMs >= earliestMs)) ?? earliestMs;
}

/** The first whole minute from `earliestMs` on that a wall time can name. */
function getFirstMinuteMs(earliestMs: number, timeZone: string): number {
  const timeMs = Math.ceil(earliestMs / MINUTE_MS) * MINUTE_MS;
  const isRepeatedHour = resolveDateTime(getLocalDateTime(timeMs, timeZone), timeZone) < timeMs;
  return isRepeatedHour ? timeMs + HOUR_MS : timeMs;
}

function getDefaultFirstDoseMs(regimen: Regimen, previousDoseMs: number | undefined): number {
  const { frequencyType, frequencyN = 1, timeZone } = regimen;
  const startMs = getRegimenStartMs(regimen);
  const intervalMs = getDoseIntervalMs(regimen);
  const previousMs = previousDoseMs ?? -Infinity;

  if (frequencyType === 'every_n_hours') {
    return getFirstMinuteMs(Math.max(startMs, previousMs + intervalMs), timeZone);
  }
  const earliestMs = Math.max(startMs, previousMs + intervalMs / 2);
  if (frequencyType === 'every_n_days' && previousDoseMs !== undefined) {
    const dueDate = addDays(getCalendarDate(previousDoseMs, timeZone), frequencyN);
    return getFirstSlotMs(regimen, Math.max(earliestMs, getDayStartMs(dueDate, timeZone)));
  }
  return getFirstSlotMs(regimen, earliestMs);
}

/**
 * One full interval after the dose that precedes `regimen`. For daily times, the first slot at
 * least half an interval after it.
 */
export function getDefaultFirstDoseDateTime(history: TherapyHistory, regimen: Regimen): string {
  const previousDoseMs = findPreviousDoseMs(history, getRegimenStartMs(regimen));
  return getLocalDateTime(getDefaultFirstDoseMs(regimen, previousDoseMs), regimen.timeZone);
}

/** True when `regimen` schedules the same dose times as `previous`, as a step in amount does. */
export function isContinuation(regimen: Regimen, previous: Regimen): boolean {
  return (
    isSameSchedule(regimen, previous) &&
    regimen.firstDoseDateTime === previous.firstDoseDateTime &&
    regimen.timeZone === previous.timeZone
  );
}

/** Delays the first dose of each step after `afterMs` that an edit brought too close to its previous dose. */
export function spacePlannedSteps({ therapy, logs }: TherapyHistory, afterMs: number): Therapy {
  let { regimens } = therapy;
  for (let index = 1; index < regimens.length; index += 1) {
    const step = regimens[index];
    const history = { therapy: { ...therapy, regimens }, logs };
    const startMs = getRegimenStartMs(step);
    if (startMs <= afterMs || isContinuation(step, regimens[index - 1])) continue;
    if (!isGapShort(getDoseTransition(history, startMs), step)) continue;

    const firstDoseDateTime = getDefaultFirstDoseDateTime(history, step);
    regimens = regimens.map((regimen, otherIndex) =>
      otherIndex >= index && isContinuation(regimen, step)
        ? { ...regimen, firstDoseDateTime }
        : regimen,
    );
  }
  return { ...therapy, regimens };
}
