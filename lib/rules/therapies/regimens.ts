import isEqual from 'lodash/isEqual';

import type { Dosage, DoseQuantity, Regimen, Schedule, Therapy } from '@/data/therapy';

import { formatTimestamp } from '../records';
import { getCalendarDate, getDayEndMs } from '../time/calendar-date';
import { DAY_MS, HOUR_MS } from '../time/durations';
import { getDayStartMs, parseWallTime } from '../time/wall-clock';

export function getDosage({ doseAmount, doseUnit, costPerDoseMinor, costPerUnit }: Dosage): Dosage {
  return { doseAmount, doseUnit, costPerDoseMinor, costPerUnit };
}

export function getSchedule({ frequencyType, frequencyN, reminderTimes }: Schedule): Schedule {
  return { frequencyType, frequencyN, reminderTimes };
}

/** Unlike `isSameDosage`, it ignores the cost. */
export function isSameQuantity(left: DoseQuantity, right: DoseQuantity): boolean {
  return left.doseAmount === right.doseAmount && left.doseUnit === right.doseUnit;
}

export function isSameDosage(left: Dosage, right: Dosage): boolean {
  return isEqual(getDosage(left), getDosage(right));
}

export function isSameSchedule(left: Schedule, right: Schedule): boolean {
  return isEqual(getSchedule(left), getSchedule(right));
}

/** True for the schedules that step from their first dose instead of repeating daily times. */
export function isIntervalFrequency(
  frequencyType: Schedule['frequencyType'],
): frequencyType is 'every_n_hours' | 'every_n_days' {
  return frequencyType === 'every_n_hours' || frequencyType === 'every_n_days';
}

/** The mean wall-clock time between two doses, or 0 for `as_needed`. */
export function getDoseIntervalMs({
  frequencyType,
  frequencyN = 1,
  reminderTimes,
}: Schedule): number {
  switch (frequencyType) {
    case 'once_daily':
    case 'twice_daily':
      return DAY_MS / reminderTimes.length;
    case 'every_n_hours':
      return frequencyN * HOUR_MS;
    case 'every_n_days':
      return frequencyN * DAY_MS;
    case 'as_needed':
      return 0;
  }
}

/** Less than `getDoseIntervalMs` when two daily times are not 12 hours apart. */
export function getShortestIntervalMs(schedule: Schedule): number {
  if (schedule.frequencyType !== 'twice_daily') return getDoseIntervalMs(schedule);
  const [firstMs, secondMs] = schedule.reminderTimes.map((time) =>
    parseWallTime(`1970-01-01T${time}`),
  );
  const intervalMs = Math.abs(secondMs - firstMs);
  return Math.min(intervalMs, DAY_MS - intervalMs);
}

export function isSameFrequency(left: Schedule, right: Schedule): boolean {
  return getDoseIntervalMs(left) === getDoseIntervalMs(right);
}

/** True when `regimen` schedules the same dose times as `previous`, as a step in amount does. */
export function isContinuation(regimen: Regimen, previous: Regimen): boolean {
  return (
    isSameSchedule(regimen, previous) &&
    regimen.firstDoseDateTime === previous.firstDoseDateTime &&
    regimen.timeZone === previous.timeZone
  );
}

/** True when `regimen` only moves the dose times of `previous`, so it is not a taper step. */
export function isTimeShift(regimen: Regimen, previous: Regimen): boolean {
  return (
    isSameDosage(regimen, previous) &&
    isSameFrequency(regimen, previous) &&
    !isContinuation(regimen, previous)
  );
}

export function getRegimenStartMs({ effectiveAt, effectiveDate, timeZone }: Regimen): number {
  return effectiveAt ? Date.parse(effectiveAt) : getDayStartMs(effectiveDate, timeZone);
}

export function setRegimenStart(regimen: Regimen, startMs: number): Regimen {
  const effectiveDate = getCalendarDate(startMs, regimen.timeZone);
  const isDayStart = startMs === getDayStartMs(effectiveDate, regimen.timeZone);
  return {
    ...regimen,
    effectiveDate,
    effectiveAt: isDayStart ? undefined : formatTimestamp(startMs),
  };
}

/** The index of the regimen in force at `timeMs`, or 0 before the first one starts. */
export function getRegimenIndexAt(regimens: Regimen[], timeMs: number): number {
  return Math.max(
    0,
    regimens.findLastIndex((regimen) => getRegimenStartMs(regimen) <= timeMs),
  );
}

export function getRegimenAt({ regimens }: Therapy, timeMs: number): Regimen {
  return regimens[getRegimenIndexAt(regimens, timeMs)];
}

/** It may be a planned step. `regimens` is never empty. */
export function getLastRegimen(regimens: Regimen[]): Regimen {
  return regimens[regimens.length - 1];
}

/** Splits `regimens` at `timeMs` without changing any dose. `later` is never empty. */
export function splitRegimens(
  regimens: Regimen[],
  timeMs: number,
): { earlier: Regimen[]; later: Regimen[] } {
  const index = getRegimenIndexAt(regimens, timeMs);
  if (getRegimenStartMs(regimens[index]) >= timeMs) {
    return { earlier: regimens.slice(0, index), later: regimens.slice(index) };
  }
  return {
    earlier: regimens.slice(0, index + 1),
    later: [setRegimenStart(regimens[index], timeMs), ...regimens.slice(index + 1)],
  };
}

/** The inverse of `splitRegimens`: it drops `later[0]` if that only repeats its predecessor. */
export function joinRegimens(earlier: Regimen[], later: Regimen[]): Regimen[] {
  const previous = earlier.at(-1);
  const isRedundant =
    previous &&
    !previous.stoppedAt &&
    isSameDosage(later[0], previous) &&
    isContinuation(later[0], previous) &&
    !later[0].stoppedAt;
  return [...earlier, ...later.slice(isRedundant ? 1 : 0)];
}

/** The instant from which `therapy` has no more doses, or Infinity. */
export function getTherapyEndMs({ endDate, regimens }: Therapy): number {
  const { stoppedAt, timeZone } = getLastRegimen(regimens);
  return Math.min(
    stoppedAt ? Date.parse(stoppedAt) : Infinity,
    endDate ? getDayEndMs(endDate, timeZone) : Infinity,
  );
}

/** A therapy that starts in the future is active too. */
export function isTherapyActive(therapy: Therapy, nowMs: number): boolean {
  return nowMs < getTherapyEndMs(therapy);
}

/** The regimen in force now, or the last one that was in force before the therapy ended. */
export function getCurrentRegimen(therapy: Therapy, nowMs: number): Regimen {
  return getRegimenAt(therapy, Math.min(nowMs, getTherapyEndMs(therapy) - 1));
}

export type RegimenPhase = 'past' | 'current' | 'planned';

export function getRegimenPhase(therapy: Therapy, regimen: Regimen, nowMs: number): RegimenPhase {
  if (getRegimenStartMs(regimen) > nowMs) return 'planned';
  return isTherapyActive(therapy, nowMs) && regimen === getRegimenAt(therapy, nowMs)
    ? 'current'
    : 'past';
}

export function isAvailableAsNeeded(therapy: Therapy, nowMs: number): boolean {
  const regimen = getRegimenAt(therapy, nowMs);
  return (
    regimen.frequencyType === 'as_needed' && getRegimenPhase(therapy, regimen, nowMs) === 'current'
  );
}

export function hasCost({ regimens }: Therapy): boolean {
  return regimens.some((regimen) => regimen.costPerDoseMinor !== undefined);
}
