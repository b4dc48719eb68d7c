import type { DateRange } from '@/data/record';
import type { Regimen, Therapy } from '@/data/therapy';

import { formatTimestamp } from './records';
import { getDoseIntervalMs, getRegimenStartMs, isIntervalFrequency } from './therapies/regimens';
import { addDays, getUtcDate } from './time/calendar-date';
import { DAY_MS } from './time/durations';
import { createWallTimeResolver, parseWallTime } from './time/wall-clock';

export type ScheduledDose = {
  therapyId: string;
  /** The dose's date in `regimen.timeZone`. */
  date: string;
  timeMs: number;
  /** The scheduled clock reading, before daylight saving moved it. */
  wallTimeMs: number;
  regimen: Regimen;
};

/** From `startMs` up to, but excluding, `endMs`. */
export type TimeSpan = { startMs: number; endMs: number };

/** Growing search windows. The last exceeds the longest interval between two doses. */
export const SEARCH_DURATIONS_MS = [4, 20, 100, 500].map((dayCount) => dayCount * DAY_MS);

const MAX_ZONE_DIFFERENCE_DAYS = 2;

export function getDoseTimestamp(dose: ScheduledDose): string {
  return formatTimestamp(dose.timeMs);
}

/** The ascending wall times of `regimen` within `wallSpan`, which starts at a midnight. */
function listWallTimes(regimen: Regimen, wallSpan: TimeSpan): number[] {
  if (regimen.frequencyType === 'as_needed') return [];
  const firstMs = parseWallTime(regimen.firstDoseDateTime);
  const wallTimes: number[] = [];

  if (isIntervalFrequency(regimen.frequencyType)) {
    const intervalMs = getDoseIntervalMs(regimen);
    const skippedCount = Math.max(0, Math.ceil((wallSpan.startMs - firstMs) / intervalMs));
    for (
      let timeMs = firstMs + skippedCount * intervalMs;
      timeMs < wallSpan.endMs;
      timeMs += intervalMs
    ) {
      wallTimes.push(timeMs);
    }
    return wallTimes;
  }

  const dayOffsets = [...regimen.reminderTimes]
    .sort()
    .map((time) => parseWallTime(`1970-01-01T${time}`));
  for (let dayMs = wallSpan.startMs; dayMs < wallSpan.endMs; dayMs += DAY_MS) {
    for (const offsetMs of dayOffsets) {
      if (dayMs + offsetMs >= firstMs) wallTimes.push(dayMs + offsetMs);
    }
  }
  return wallTimes;
}

/** The number of wall times on `date`, a whole day of `regimen` after its first dose. */
export function countDailyDoses(regimen: Regimen, date: string): number {
  if (!isIntervalFrequency(regimen.frequencyType)) return regimen.reminderTimes.length;
  const startMs = Date.parse(date);
  return listWallTimes(regimen, { startMs, endMs: startMs + DAY_MS }).length;
}

/** Keeps `doses` ascending and unique when daylight saving moves a dose past or onto another. */
function insertDose(doses: ScheduledDose[], dose: ScheduledDose): void {
  let index = doses.length;
  while (index > 0 && doses[index - 1].timeMs >= dose.timeMs) index -= 1;
  if (index === doses.length) doses.push(dose);
  else doses.splice(index, doses[index].timeMs === dose.timeMs ? 1 : 0, dose);
}

function listRegimenDoses(
  therapyId: string,
  regimen: Regimen,
  span: TimeSpan,
  range: DateRange,
): ScheduledDose[] {
  const resolveWallTime = createWallTimeResolver(regimen.timeZone);
  // The extra days allow for the UTC offset, and for a dose that moves across midnight.
  const wallSpan = {
    startMs: Math.max(Date.parse(range.startDate), Math.floor(span.startMs / DAY_MS - 1) * DAY_MS),
    endMs: Math.min(Date.parse(range.endDate) + DAY_MS, span.endMs) + DAY_MS,
  };

  const doses: ScheduledDose[] = [];
  for (const wallTimeMs of listWallTimes(regimen, wallSpan)) {
    const timeMs = resolveWallTime(wallTimeMs);
    if (timeMs < span.startMs || timeMs >= span.endMs) continue;
    const date = getUtcDate(wallTimeMs);
    insertDose(doses, { therapyId, date, timeMs, wallTimeMs, regimen });
  }
  return doses.filter(({ date }) => date <= range.endDate);
}

export function getRegimenSpan(regimen: Regimen, nextRegimen: Regimen | undefined): TimeSpan {
  return {
    startMs: getRegimenStartMs(regimen),
    endMs: Math.min(
      nextRegimen ? getRegimenStartMs(nextRegimen) : Infinity,
      regimen.stoppedAt ? Date.parse(regimen.stoppedAt) : Infinity,
    ),
  };
}

/**
 * The doses whose date is in `range`, ascending. This is the single source for reminders, today's
 * doses, missed doses and adherence.
 */
export function listScheduledDoses(therapy: Therapy, range: DateRange): ScheduledDose[] {
  const { id, regimens, startDate, endDate = range.endDate } = therapy;
  const therapyRange = {
    startDate: startDate > range.startDate ? startDate : range.startDate,
    endDate: endDate < range.endDate ? endDate : range.endDate,
  };
  // Resolving a regimen's start is slow, so those that ended before the range are skipped by date.
  const earliestDate = addDays(therapyRange.startDate, -MAX_ZONE_DIFFERENCE_DAYS);
  const dosesByRegimen = regimens.map((regimen, index) => {
    const nextRegimen = regimens.at(index + 1);
    if (nextRegimen && nextRegimen.effectiveDate < earliestDate) return [];
    return listRegimenDoses(id, regimen, getRegimenSpan(regimen, nextRegimen), therapyRange);
  });
  return ([] as ScheduledDose[]).concat(...dosesByRegimen);
}

/** The dates that `span` touches in any time zone. */
export function getCoveringRange({ startMs, endMs }: TimeSpan): DateRange {
  return {
    startDate: getUtcDate(startMs - DAY_MS),
    endDate: getUtcDate(endMs + DAY_MS),
  };
}

export function listDosesInSpan(therapy: Therapy, span: TimeSpan): ScheduledDose[] {
  return listScheduledDoses(therapy, getCoveringRange(span)).filter(
    ({ timeMs }) => timeMs >= span.startMs && timeMs < span.endMs,
  );
}

export function findDoseAt(therapy: Therapy, timeMs: number): ScheduledDose | undefined {
  return listDosesInSpan(therapy, { startMs: timeMs, endMs: timeMs + 1 }).at(0);
}

export function findDoseBefore(therapy: Therapy, endMs: number): ScheduledDose | undefined {
  for (const durationMs of SEARCH_DURATIONS_MS) {
    const dose = listDosesInSpan(therapy, { startMs: endMs - durationMs, endMs }).at(-1);
    if (dose) return dose;
  }
  return undefined;
}

/** Up to `doseCount` doses from `startMs` on. */
export function listNextDoses(
  therapy: Therapy,
  startMs: number,
  doseCount: number,
): ScheduledDose[] {
  let doses: ScheduledDose[] = [];
  for (const durationMs of SEARCH_DURATIONS_MS) {
    doses = listDosesInSpan(therapy, { startMs, endMs: startMs + durationMs });
    if (doses.length >= doseCount) break;
  }
  return doses.slice(0, doseCount);
}
