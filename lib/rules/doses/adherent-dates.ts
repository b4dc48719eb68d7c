import type { DoseLog } from '@/data/dose-log';
import type { DateRange } from '@/data/record';
import type { Regimen, Therapy } from '@/data/therapy';

import { type AdherenceCounts, isAdherent, summarizeDoses } from './adherence';
import { sliceByDateRange } from '../dated-records';
import { listDoseEntries } from './dose-entries';
import type { TherapyHistory } from './dose-logs';
import { countDailyDoses, getRegimenSpan } from '../dose-schedule';
import { getDoseIntervalMs, getTherapyEndMs } from '../therapies/regimens';
import {
  addDays,
  countDaysBetween,
  formatEpochDay,
  getCalendarDate,
  getEpochDay,
} from '../time/calendar-date';
import { DAY_MS } from '../time/durations';
import { parseWallTime } from '../time/wall-clock';

/** Epoch days on which only `regimen` applied, and each of its doses is logged or missed. */
type SettledPeriod = { regimen: Regimen; startDay: number; endDay: number };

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
      startDay: startMs / DAY_MS + BOUNDARY_MARGIN_DAYS,
      endDay: endMs / DAY_MS - BOUNDARY_MARGIN_DAYS,
    };
  });
}

/** Scheduled doses that were given or late, by date. A dose that two phones logged counts once. */
function countGivenDoses(logs: DoseLog[]): Map<string, number> {
  const countsByDate = new Map<string, number>();
  const countedTimestamps = new Set<string>();
  for (const { date, scheduledAt, status } of logs) {
    if (!scheduledAt || status === 'skipped' || countedTimestamps.has(scheduledAt)) continue;
    countedTimestamps.add(scheduledAt);
    countsByDate.set(date, (countsByDate.get(date) ?? 0) + 1);
  }
  return countsByDate;
}

/** True if `date` lies within one dose interval of `doseDate`, and the therapy has not stopped. */
function isCoveredByDose(therapy: Therapy, doseDate: string, date: string): boolean {
  const regimen = therapy.regimens.findLast(({ effectiveDate }) => effectiveDate <= doseDate);
  if (!regimen || (therapy.endDate && date > therapy.endDate)) return false;
  if (countDaysBetween(doseDate, date) * DAY_MS >= getDoseIntervalMs(regimen)) return false;
  const { stoppedAt, timeZone } = regimen;
  return !stoppedAt || date <= getCalendarDate(Date.parse(stoppedAt) - 1, timeZone);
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
  const maxIntervalMs = Math.max(...therapy.regimens.map(getDoseIntervalMs));
  const startDate = addDays(range.startDate, -Math.ceil(maxIntervalMs / DAY_MS));
  const logs = sliceByDateRange(history.logs, { ...range, startDate });
  if (logs.length === 0) return [];
  const givenCounts = countGivenDoses(logs);
  const settledPeriods = listSettledPeriods(therapy, nowMs);

  // Resolving years of doses to instants is slow, and only a date near a boundary needs it.
  function getAdherenceCounts(day: number, date: string): AdherenceCounts {
    const period = settledPeriods.find(({ startDay, endDay }) => day >= startDay && day <= endDay);
    if (!period) {
      return summarizeDoses(listDoseEntries(history, { startDate: date, endDate: date }, nowMs));
    }
    return {
      adherentCount: givenCounts.get(date) ?? 0,
      expectedCount: countDailyDoses(period.regimen, date),
    };
  }

  const dates: string[] = [];
  const endDay = getEpochDay(range.endDate);
  let adherentDoseDate: string | undefined;
  for (let day = getEpochDay(logs[0].date); day <= endDay; day += 1) {
    const date = formatEpochDay(day);
    if (!adherentDoseDate && !givenCounts.has(date)) continue;
    const counts = getAdherenceCounts(day, date);
    if (counts.expectedCount > 0) {
      adherentDoseDate = isAdherent(counts) ? date : undefined;
    } else if (adherentDoseDate && !isCoveredByDose(therapy, adherentDoseDate, date)) {
      adherentDoseDate = undefined;
    }
    if (adherentDoseDate && date >= range.startDate) dates.push(date);
  }
  return dates;
}
