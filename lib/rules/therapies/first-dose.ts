import max from 'lodash/max';
import min from 'lodash/min';

import type { Regimen, Schedule, Therapy } from '@/data/therapy';

import { findDoseBefore, listNextDoses } from '../dose-schedule';
import { getDoseIntervalMs, getRegimenStartMs, isContinuation } from './regimens';
import { findLastGivenAt, findLastLogMs, type TherapyHistory } from '../doses/dose-logs';
import { addDays, getCalendarDate } from '../time/calendar-date';
import { HOUR_MS, MINUTE_MS } from '../time/durations';
import {
  formatWallTime,
  getDayStartMs,
  getLocalDateTime,
  resolveDateTime,
} from '../time/wall-clock';

/** The doses on both sides of a schedule change. */
export type DoseTransition = { previousDoseMs?: number; firstDoseMs?: number };

/** The last dose before `startMs`. One that was given late counts from when it was given. */
function findPreviousDoseMs(
  { therapy, logs }: TherapyHistory,
  startMs: number,
): number | undefined {
  const lastGivenAt = findLastGivenAt(logs);
  return max([
    findDoseBefore(therapy, startMs)?.timeMs,
    findLastLogMs(logs),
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

/** The `firstDoseDateTime` that keeps `step` half an interval away from the dose before it. */
function getSpacedFirstDoseDateTime(history: TherapyHistory, step: Regimen): string {
  const startMs = getRegimenStartMs(step);
  const previousDoseMs = findPreviousDoseMs(history, startMs) ?? -Infinity;
  const earliestMs = Math.max(startMs, previousDoseMs + getDoseIntervalMs(step) / 2);
  const stepTherapy = { ...history.therapy, regimens: [step] };
  const firstDose = listNextDoses(stepTherapy, startMs, 1).at(0);
  if (!firstDose || firstDose.timeMs >= earliestMs) return step.firstDoseDateTime;
  const [spacedDose] = listNextDoses(stepTherapy, earliestMs, 1);
  return formatWallTime(spacedDose.wallTimeMs);
}

/**
 * Makes each regimen that starts after `afterMs` omit its doses that come less than half an
 * interval after the dose before it.
 */
export function spacePlannedSteps({ therapy, logs }: TherapyHistory, afterMs: number): Therapy {
  let { regimens } = therapy;
  for (let index = 1; index < regimens.length; index += 1) {
    const step = regimens[index];
    if (getRegimenStartMs(step) <= afterMs || isContinuation(step, regimens[index - 1])) continue;

    // Steps beyond the end date are spaced too, because the owner can extend it.
    const history = { therapy: { ...therapy, regimens, endDate: undefined }, logs };
    const firstDoseDateTime = getSpacedFirstDoseDateTime(history, step);
    regimens = regimens.map((regimen, otherIndex) =>
      otherIndex >= index && isContinuation(regimen, step)
        ? { ...regimen, firstDoseDateTime }
        : regimen,
    );
  }
  return { ...therapy, regimens };
}
