import dropWhile from 'lodash/dropWhile';

import type { DoseLog } from '@/data/dose-log';
import type { DateRange } from '@/data/record';
import type { Regimen, Therapy } from '@/data/therapy';

import { type AdherenceCounts, isAdherent, summarizeDoses } from './adherence';
import { sliceByDateRange } from '../dated-records';
import { listDoseEntries } from './dose-entries';
import type { TherapyHistory } from './dose-logs';
import { countDailyDoses, getRegimenSpan } from '../dose-schedule';
import { getDoseIntervalMs, getTherapyEndMs } from '../therapies/regimens';
import { addDays, formatEpochDay, getCalendarDate, listDates } from '../time/calendar-date';
import { DAY_MS } from '../time/durations';
import { parseWallTime } from '../time/wall-clock';

/** Dates on which only `regimen` applied, and each of its doses is logged or missed. */
type SettledPeriod = DateRange & { regimen: Regimen };

type DailyCount = { date: string; givenCount: number };

/** Exceeds any UTC offset plus the day itself and the time until a dose is missed. */
const BOUNDARY_MARGIN_DAYS = 2;

function listSettledPeriods(therapy: Therapy, nowMs: number): SettledPeriod[] {
  const { regimens, createdAt, startDate } = therapy;
  return regimens.map((regimen, index) => {
    const span = getRegimenSpan(regimen, regimens[index + 1]);
    const startMs = Math.max(
      span.startMs,
      parseWallTime(regimen.firstDoseDateTime),
      Date.parse(createdAt),
      Date.parse(startDate),
    );
    const endMs = Math.min(span.endMs, getTherapyEndMs(therapy), nowMs);
    return {
      regimen,
      startDate: formatEpochDay(Math.ceil(startMs / DAY_MS) + BOUNDARY_MARGIN_DAYS),
      endDate: formatEpochDay(Math.floor(endMs / DAY_MS) - BOUNDARY_MARGIN_DAYS),
    };
  });
}

/** True if an earlier element of `logs` has the date and `scheduledAt` of the one at `index`. */
function isDuplicateLog(logs: DoseLog[], index: number): boolean {
  const { date, scheduledAt } = logs[index];
  for (let priorIndex = index - 1; logs[priorIndex]?.date === date; priorIndex -= 1) {
    if (logs[priorIndex].scheduledAt === scheduledAt) return true;
  }
  return false;
}

/** Scheduled doses that were given or late, by date. A dose that two phones logged counts once. */
function countGivenDoses(logs: DoseLog[]): DailyCount[] {
  const givenLogs = logs.filter(({ scheduledAt, status }) => scheduledAt && status !== 'skipped');
  const dailyCounts: DailyCount[] = [];
  let dailyCount: DailyCount | undefined;
  for (let index = 0; index < givenLogs.length; index += 1) {
    const { date } = givenLogs[index];
    if (dailyCount?.date !== date) {
      dailyCount = { date, givenCount: 1 };
      dailyCounts.push(dailyCount);
    } else if (!isDuplicateLog(givenLogs, index)) {
      dailyCount.givenCount += 1;
    }
  }
  return dailyCounts;
}

/** The later dates within one dose interval of `doseDate`, until the therapy ends or stops. */
function listCoveredDates({ regimens, endDate }: Therapy, doseDate: string): string[] {
  const regimen = regimens.findLast(({ effectiveDate }) => effectiveDate <= doseDate);
  if (!regimen || getDoseIntervalMs(regimen) <= DAY_MS) return [];
  const { stoppedAt, timeZone } = regimen;
  const intervalEndDate = addDays(doseDate, Math.ceil(getDoseIntervalMs(regimen) / DAY_MS) - 1);
  const stopDate = stoppedAt && getCalendarDate(Date.parse(stoppedAt) - 1, timeZone);
  return listDates({ startDate: addDays(doseDate, 1), endDate: intervalEndDate }).filter(
    (date) => (!endDate || date <= endDate) && (!stopDate || date <= stopDate),
  );
}

function getMaxIntervalDays({ regimens }: Therapy): number {
  return Math.ceil(Math.max(...regimens.map(getDoseIntervalMs)) / DAY_MS);
}

/** The dates whose logs decide the adherence in `range`: it and one dose interval before it. */
export function getAdherenceLogRange(therapy: Therapy, range: DateRange): DateRange {
  return { ...range, startDate: addDays(range.startDate, -getMaxIntervalDays(therapy)) };
}

/**
 * The dates of `range` with an adherence of 80% or more. A date between two doses takes the
 * adherence of the latest dose date.
 */
export function listAdherentDates(
  history: TherapyHistory,
  range: DateRange,
  nowMs: number,
): string[] {
  const { therapy } = history;
  const logs = sliceByDateRange(history.logs, getAdherenceLogRange(therapy, range));
  const settledPeriods = listSettledPeriods(therapy, nowMs);

  // Resolving years of doses to instants is slow, and only a date near a boundary needs it.
  function getAdherenceCounts(date: string, givenCount: number): AdherenceCounts {
    const period = settledPeriods.find(
      ({ startDate, endDate }) => date <= endDate && date >= startDate,
    );
    if (!period) {
      return summarizeDoses(listDoseEntries(history, { startDate: date, endDate: date }, nowMs));
    }
    return { adherentCount: givenCount, expectedCount: countDailyDoses(period.regimen, date) };
  }

  const hasDatesBetweenDoses = getMaxIntervalDays(therapy) > 1;
  const dates: string[] = [];
  for (const { date: doseDate, givenCount } of countGivenDoses(logs)) {
    if (!isAdherent(getAdherenceCounts(doseDate, givenCount))) continue;
    dates.push(doseDate);
    if (!hasDatesBetweenDoses) continue;
    for (const date of listCoveredDates(therapy, doseDate)) {
      if (date > range.endDate || getAdherenceCounts(date, 0).expectedCount > 0) break;
      dates.push(date);
    }
  }
  return dropWhile(dates, (date) => date < range.startDate);
}
