import sortBy from 'lodash/sortBy';

import { DOSE_LOG_STATUSES, type DoseLog, type DoseLogStatus } from '@/data/dose-log';
import type { DateRange } from '@/data/record';
import type { DoseQuantity, Regimen, Therapy } from '@/data/therapy';

import { addDays, getCalendarDate } from './calendar-date';
import { sliceByDateRange } from './dated-records';
import { getLogTimestamp, type TherapyHistory } from './dose-logs';
import {
  findDoseBefore,
  getCoveringRange,
  getDoseTimestamp,
  listDosesInSpan,
  listNextDoses,
  listScheduledDoses,
  type ScheduledDose,
  type TimeSpan,
} from './dose-schedule';
import { DAY_MS, HOUR_MS } from './durations';
import { getDoseIntervalMs } from './regimens';
import { getDayStartMs } from './wall-clock';

export const MISSED_DOSE_THRESHOLD_MS = 3 * HOUR_MS;

/** A dose this close is offered for logging, even if it falls after midnight. */
const EARLY_LOGGING_WINDOW_MS = HOUR_MS;

const MAX_BACKFILL_MS = 30 * DAY_MS;

export type DoseStatus = DoseLogStatus | 'upcoming' | 'due' | 'missed';

/** A dose as the owner sees it: a log, or a scheduled dose that has none. */
export type DoseEntry = {
  therapyId: string;
  date: string;
  /** The scheduled time, or for an as-needed dose the time given. */
  timeMs: number;
  status: DoseStatus;
  quantity: DoseQuantity;
  log?: DoseLog;
  /** Present while the dose is unlogged. */
  regimen?: Regimen;
  /** True when two phones each logged this dose as given. */
  isLoggedTwice?: boolean;
};

/** Unique among all entries, and unchanged when a scheduled dose is logged or undone. */
export function getDoseEntryKey({ therapyId, timeMs, log }: DoseEntry): string {
  return log && !log.scheduledAt ? log.id : `${therapyId}:${timeMs}`;
}

/** A dose that is further ahead can be logged too, but not with a single tap. */
export function isReadyToLog({ log, timeMs }: DoseEntry, nowMs: number): boolean {
  return !log && timeMs - nowMs <= EARLY_LOGGING_WINDOW_MS;
}

function createLoggedEntry(log: DoseLog): DoseEntry {
  const { therapyId, date, status } = log;
  return { therapyId, date, timeMs: Date.parse(getLogTimestamp(log)), status, quantity: log, log };
}

/** Given outranks skipped. The remaining criteria make every phone choose the same log. */
function mergeDuplicateEntries(left: DoseEntry, right: DoseEntry): DoseEntry {
  const [winner, loser] = sortBy(
    [left, right],
    [
      (entry) => DOSE_LOG_STATUSES.findIndex((status) => status === entry.status),
      (entry) => entry.log?.id,
    ],
  );
  return { ...winner, isLoggedTwice: left.isLoggedTwice || loser.status !== 'skipped' };
}

function getUnloggedStatus(timeMs: number, nowMs: number): DoseStatus {
  if (nowMs < timeMs) return 'upcoming';
  return nowMs < timeMs + MISSED_DOSE_THRESHOLD_MS ? 'due' : 'missed';
}

function createUnloggedEntry(dose: ScheduledDose, nowMs: number): DoseEntry {
  const { therapyId, date, timeMs, regimen } = dose;
  const status = getUnloggedStatus(timeMs, nowMs);
  return { therapyId, date, timeMs, status, quantity: regimen, regimen };
}

function compareByTime(left: DoseEntry, right: DoseEntry): number {
  return left.timeMs - right.timeMs;
}

/** One entry per scheduled dose that `logs` answer, ascending. */
function listScheduledLogEntries(logs: DoseLog[]): DoseEntry[] {
  const entries: DoseEntry[] = [];
  for (const entry of logs.map(createLoggedEntry).sort(compareByTime)) {
    const lastIndex = entries.length - 1;
    if (lastIndex >= 0 && entries[lastIndex].timeMs === entry.timeMs) {
      entries[lastIndex] = mergeDuplicateEntries(entries[lastIndex], entry);
    } else {
      entries.push(entry);
    }
  }
  return entries;
}

/** The doses of `range`, ascending. A log is listed even if its dose is no longer scheduled. */
export function listDoseEntries(
  { therapy, logs }: TherapyHistory,
  range: DateRange,
  nowMs: number,
): DoseEntry[] {
  const rangeLogs = sliceByDateRange(logs, range);
  const asNeeded = rangeLogs.filter((log) => !log.scheduledAt).map(createLoggedEntry);
  const logged = listScheduledLogEntries(rangeLogs.filter((log) => log.scheduledAt));

  // A dose more than a day before the therapy was entered counts only if it is logged.
  const trackingStartMs = Date.parse(therapy.createdAt) - DAY_MS;
  const unlogged: DoseEntry[] = [];
  let index = 0;
  for (const dose of listScheduledDoses(therapy, range)) {
    const { timeMs } = dose;
    while (index < logged.length && logged[index].timeMs < timeMs) index += 1;
    if (timeMs < trackingStartMs || logged[index]?.timeMs === timeMs) continue;
    unlogged.push(createUnloggedEntry(dose, nowMs));
  }
  return logged.concat(unlogged, asNeeded).sort(compareByTime);
}

/** The entry of the dose that is, or was, scheduled at `scheduledAt`. */
export function findDoseEntry(
  history: TherapyHistory,
  scheduledAt: string,
  nowMs: number,
): DoseEntry | undefined {
  const timeMs = Date.parse(scheduledAt);
  return listDoseEntries(history, getCoveringRange({ startMs: timeMs, endMs: timeMs }), nowMs).find(
    (entry) => (entry.log ? entry.log.scheduledAt === scheduledAt : entry.timeMs === timeMs),
  );
}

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
  const endMs = Math.max(
    getDayStartMs(addDays(today, 1), timeZone),
    nowMs + EARLY_LOGGING_WINDOW_MS,
  );
  const entries = listDoseEntries(history, getCoveringRange({ startMs, endMs }), nowMs).filter(
    ({ timeMs }) => timeMs >= startMs && timeMs < endMs,
  );
  return entries.length > 0 ? entries : listOverdueEntries(history, dayStartMs, nowMs);
}

export function listUnloggedDoses(
  { therapy, logs }: TherapyHistory,
  span: TimeSpan,
): ScheduledDose[] {
  const loggedTimes = new Set(
    sliceByDateRange(logs, getCoveringRange(span)).map(
      ({ scheduledAt }) => scheduledAt && Date.parse(scheduledAt),
    ),
  );
  return listDosesInSpan(therapy, span).filter(({ timeMs }) => !loggedTimes.has(timeMs));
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
