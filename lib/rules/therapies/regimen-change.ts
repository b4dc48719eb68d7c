import clamp from 'lodash/clamp';

import type { Dosage, Schedule, Therapy } from '@/data/therapy';

import { changeDosage } from './dosage-change';
import type { ScheduledDose } from '../dose-schedule';
import { type DoseTransition, getDoseTransition } from './first-dose';
import {
  getDosage,
  getRegimenAt,
  getRegimenStartMs,
  isSameFrequency,
  isSameSchedule,
} from './regimens';
import {
  changeSchedule,
  getEarliestChangeMs,
  getFutureStartMs,
  getImmediateChangeMs,
  getScheduleChangeMs,
} from './schedule-change';
import { listUnloggedDoses, MISSED_DOSE_THRESHOLD_MS } from '../doses/dose-entries';
import type { TherapyHistory } from '../doses/dose-logs';
import { resolveDateTime } from '../time/wall-clock';

export type RegimenChange = {
  dosage: Dosage;
  schedule: Schedule;
  /** The owner's choice for the first dose after a schedule change. */
  firstDoseDateTime?: string;
};

/** What a change replaces. */
export type ChangeTarget = {
  schedule: Schedule;
  /** An instant at which the replaced dosage is in force. */
  referenceMs: number;
  /** No dose changes before this instant. */
  fromMs: number;
};

type ChangeResult = { therapy: Therapy; transition?: DoseTransition };

/** A new schedule starts at `defaultMs`, and can be brought forward as far as `earliestMs`. */
type ChangeWindow = {
  earliestMs: number;
  defaultMs: number;
  /** The first unlogged dose before `defaultMs`, which may be due already. */
  nextDose: ScheduledDose | undefined;
};

function getChangeWindow(history: TherapyHistory, fromMs: number, nowMs: number): ChangeWindow {
  const defaultMs = Math.max(fromMs, getScheduleChangeMs(history, nowMs));
  const dueStartMs = Math.max(fromMs, getFutureStartMs(nowMs) - MISSED_DOSE_THRESHOLD_MS);
  return {
    earliestMs: Math.max(fromMs, getEarliestChangeMs(history, nowMs)),
    defaultMs,
    nextDose: listUnloggedDoses(history, { startMs: dueStartMs, endMs: defaultMs }).at(0),
  };
}

function getScheduleStartMs(
  therapy: Therapy,
  { schedule, firstDoseDateTime }: RegimenChange,
  { earliestMs, defaultMs }: ChangeWindow,
): number {
  if (schedule.frequencyType === 'as_needed') return earliestMs;
  if (firstDoseDateTime === undefined) return defaultMs;
  const { timeZone } = getRegimenAt(therapy, earliestMs);
  return resolveDateTime(firstDoseDateTime, timeZone) < defaultMs ? earliestMs : defaultMs;
}

function isReduction(current: Dosage, next: Dosage): boolean {
  return next.doseUnit === current.doseUnit && next.doseAmount < current.doseAmount;
}

/**
 * Changes amount and frequency at one instant. From 5 mg twice daily to 10 mg once daily, tonight's
 * dose stays 5 mg. A smaller amount does not wait: it brings the change forward to the next dose.
 */
function changeFrequency(
  { therapy, logs }: TherapyHistory,
  change: RegimenChange,
  changeWindow: ChangeWindow,
): ChangeResult {
  const { dosage, schedule, firstDoseDateTime } = change;
  const { earliestMs, defaultMs, nextDose } = changeWindow;
  const reductionMs =
    nextDose && isReduction(nextDose.regimen, dosage) ? nextDose.timeMs : Infinity;
  const startMs = clamp(reductionMs, earliestMs, getScheduleStartMs(therapy, change, changeWindow));

  // A change that is brought forward also replaces those pending up to its default start.
  const regimens = therapy.regimens.filter(
    (regimen) => getRegimenStartMs(regimen) <= startMs || getRegimenStartMs(regimen) > defaultMs,
  );
  const rescheduled = changeSchedule(
    { therapy: { ...therapy, regimens }, logs },
    { ...schedule, ...getDosage(dosage) },
    startMs,
    firstDoseDateTime,
  );
  // A dose that is due already keeps its time, but takes the smaller amount.
  const changed =
    reductionMs < startMs ? changeDosage(rescheduled, dosage, reductionMs) : rescheduled;
  return { therapy: changed, transition: getDoseTransition({ therapy: changed, logs }, startMs) };
}

/** Applies `change` to a running therapy. A new amount applies from the next unlogged dose. */
export function changeRegimens(
  history: TherapyHistory,
  change: RegimenChange,
  target: ChangeTarget,
  nowMs: number,
): ChangeResult {
  const { therapy, logs } = history;
  const { dosage, schedule, firstDoseDateTime } = change;
  const changeWindow = getChangeWindow(history, target.fromMs, nowMs);
  const startMs = getScheduleStartMs(therapy, change, changeWindow);
  const keepsSchedule = !firstDoseDateTime && isSameSchedule(target.schedule, schedule);
  const keepsFrequency = [target.schedule, getRegimenAt(therapy, startMs)].every((replaced) =>
    isSameFrequency(replaced, schedule),
  );
  if (!keepsSchedule && !keepsFrequency) return changeFrequency(history, change, changeWindow);

  const immediateMs = Math.max(target.fromMs, getImmediateChangeMs(therapy, nowMs));
  const dosageStartMs = Math.min(immediateMs, changeWindow.nextDose?.timeMs ?? Infinity);
  const withDosage = changeDosage(therapy, dosage, dosageStartMs, target.referenceMs);
  if (keepsSchedule) return { therapy: withDosage };

  const changed = changeSchedule(
    { therapy: withDosage, logs },
    schedule,
    startMs,
    firstDoseDateTime,
  );
  return { therapy: changed, transition: getDoseTransition({ therapy: changed, logs }, startMs) };
}
