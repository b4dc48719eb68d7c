import type { Therapy } from '@/data/therapy';

import {
  type DoseEntry,
  EARLY_LOGGING_WINDOW_MS,
  findDoseEntry,
  listDoseEntries,
  listUnloggedDoses,
  MISSED_DOSE_THRESHOLD_MS,
} from './dose-entries';
import type { TherapyHistory } from './dose-logs';
import {
  findDoseBefore,
  getCoveringRange,
  getDoseTimestamp,
  listNextDoses,
  type ScheduledDose,
  type TimeSpan,
} from '../dose-schedule';
import { getDoseIntervalMs } from '../therapies/regimens';
import { getCalendarDate, getDayEndMs } from '../time/calendar-date';
import { DAY_MS } from '../time/durations';
import { getDayStartMs } from '../time/wall-clock';

const MAX_BACKFILL_MS = 30 * DAY_MS;

/** Midnight, or earlier while a dose from before midnight can still be due. */
function getTodayListStartMs(nowMs: number, timeZone: string): number {
  const dayStartMs = getDayStartMs(getCalendarDate(nowMs, timeZone), timeZone);
  return Math.min(dayStartMs, nowMs - MISSED_DOSE_THRESHOLD_MS + 1);
}

/** The last dose before `dayStartMs` while it is missed, or if it was logged since then. */
function listOverdueEntries(
  history: TherapyHistory,
  dayStartMs: number,
  nowMs: number,
): DoseEntry[] {
  const { therapy } = history;
  if (listNextDoses(therapy, nowMs, 1).length === 0) return [];
  const dose = findDoseBefore(therapy, dayStartMs);
  if (!dose || dose.timeMs < getBackfillSpan(therapy).endMs) return [];
  if (nowMs - dose.timeMs >= getDoseIntervalMs(dose.regimen)) return [];

  const entry = findDoseEntry(history, getDoseTimestamp(dose), nowMs);
  return entry && (!entry.log || Date.parse(entry.log.loggedAt) >= dayStartMs) ? [entry] : [];
}

/**
 * The doses of the current day in `timeZone`, and those just before or after its midnights. A day
 * between two doses lists the earlier one if that was missed.
 */
export function listTodayEntries(
  history: TherapyHistory,
  nowMs: number,
  timeZone: string,
): DoseEntry[] {
  const today = getCalendarDate(nowMs, timeZone);
  const dayStartMs = getDayStartMs(today, timeZone);
  const startMs = getTodayListStartMs(nowMs, timeZone);
  const endMs = Math.max(getDayEndMs(today, timeZone), nowMs + EARLY_LOGGING_WINDOW_MS);
  const entries = listDoseEntries(history, getCoveringRange({ startMs, endMs }), nowMs).filter(
    ({ timeMs }) => timeMs >= startMs && timeMs < endMs,
  );
  return entries.length > 0 ? entries : listOverdueEntries(history, dayStartMs, nowMs);
}

/** Excludes the doses that `listTodayEntries` offered when the therapy was entered. */
export function getBackfillSpan({ createdAt, regimens }: Therapy): TimeSpan {
  const endMs = getTodayListStartMs(Date.parse(createdAt), regimens[0].timeZone);
  return { startMs: endMs - MAX_BACKFILL_MS, endMs };
}

/** The doses from before the therapy was entered that the owner can still log with one tap. */
export function listBackfillDoses(history: TherapyHistory): ScheduledDose[] {
  if (history.therapy.isBackfillAnswered) return [];
  return listUnloggedDoses(history, getBackfillSpan(history.therapy));
}
