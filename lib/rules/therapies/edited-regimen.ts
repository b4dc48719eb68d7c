import type { Regimen } from '@/data/therapy';

import { findDoseBefore } from '../dose-schedule';
import {
  getCurrentRegimen,
  getRegimenAt,
  getSchedule,
  getTherapyEndMs,
  isSameFrequency,
} from './regimens';
import { getImmediateChangeMs, getScheduleChangeMs } from './schedule-change';
import type { TherapyHistory } from '../doses/dose-logs';
import { getCalendarDate } from '../time/calendar-date';

/**
 * The instant whose dosage the editor shows. That is now, unless a change of frequency is pending:
 * today's amount at tomorrow's frequency would be a regimen that nobody prescribed.
 */
export function getEditReferenceMs(history: TherapyHistory, nowMs: number): number {
  const { therapy } = history;
  const lastMs = getTherapyEndMs(therapy) - 1;
  const currentMs = Math.min(getImmediateChangeMs(therapy, nowMs), lastMs);
  const upcomingMs = Math.min(getScheduleChangeMs(history, nowMs), lastMs);
  return isSameFrequency(getRegimenAt(therapy, currentMs), getRegimenAt(therapy, upcomingMs))
    ? currentMs
    : upcomingMs;
}

/** What the editor starts from: the dosage and the schedule that an edit would replace. */
export function getEditedRegimen(history: TherapyHistory, nowMs: number): Regimen {
  return {
    ...getRegimenAt(history.therapy, getEditReferenceMs(history, nowMs)),
    ...getSchedule(getCurrentRegimen(history.therapy, getScheduleChangeMs(history, nowMs))),
  };
}

/**
 * False while an edit may rewrite the therapy from `startDate`, because it has no past to protect.
 * An unlogged dose from before the therapy was entered is not protected on the day of entry.
 */
export function hasDoseHistory(
  { therapy, logs }: TherapyHistory,
  startDate: string,
  nowMs: number,
): boolean {
  if (logs.length > 0 || therapy.regimens.some(({ stoppedAt }) => stoppedAt)) return true;
  const current = getRegimenAt(therapy, getImmediateChangeMs(therapy, nowMs));
  if (startDate !== therapy.startDate && current === therapy.regimens[0]) return false;

  const createdMs = Date.parse(therapy.createdAt);
  const today = getCalendarDate(nowMs, current.timeZone);
  const wasTrackedBeforeToday =
    therapy.startDate < today && getCalendarDate(createdMs, current.timeZone) < today;
  const lastDoseMs = findDoseBefore(therapy, nowMs + 1)?.timeMs ?? -Infinity;
  return wasTrackedBeforeToday || lastDoseMs >= createdMs;
}
