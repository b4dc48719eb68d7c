import sortBy from 'lodash/sortBy';

import { DOSE_LOG_STATUSES, type DoseLog, type DoseLogStatus } from '@/data/dose-log';
import type { DateRange } from '@/data/record';
import type { DoseQuantity, Regimen } from '@/data/therapy';

import { sliceByDateRange } from '../dated-records';
import { getLogTimestamp, type TherapyHistory } from './dose-logs';
import {
  getCoveringRange,
  listDosesInSpan,
  listScheduledDoses,
  type ScheduledDose,
  type TimeSpan,
} from '../dose-schedule';
import { DAY_MS, HOUR_MS } from '../time/durations';

export const MISSED_DOSE_THRESHOLD_MS = 3 * HOUR_MS;

/** A dose this close is offered for logging, even if it falls after midnight. */
export const EARLY_LOGGING_WINDOW_MS = HOUR_MS;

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
