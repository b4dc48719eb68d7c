import times from 'lodash/times';
import { Temporal } from 'temporal-polyfill';

import type { DateRange } from '@/data/record';

import { DAY_MS } from './durations';
import { getDayStartMs, getLocalDateTime } from './wall-clock';

/**
 * Days from 1970-01-01 to `date`. Day arithmetic runs in loops over history, so it uses the
 * engine's UTC `Date` instead of the slower Temporal polyfill.
 */
export function getEpochDay(date: string): number {
  return Date.parse(date) / DAY_MS;
}

const datesByEpochDay = new Map<number, string>();

/** The inverse of `getEpochDay`. Cached, because a dose schedule formats each date many times. */
export function formatEpochDay(epochDay: number): string {
  let date = datesByEpochDay.get(epochDay);
  if (date === undefined) {
    date = new Date(epochDay * DAY_MS).toISOString().slice(0, 10);
    datesByEpochDay.set(epochDay, date);
  }
  return date;
}

export function getUtcDate(timeMs: number): string {
  return formatEpochDay(Math.floor(timeMs / DAY_MS));
}

export function addDays(date: string, dayCount: number): string {
  return formatEpochDay(getEpochDay(date) + dayCount);
}

/** Negative when `endDate` is before `startDate`. */
export function countDaysBetween(startDate: string, endDate: string): number {
  return getEpochDay(endDate) - getEpochDay(startDate);
}

/** The `dayCount` days that end on `endDate`. */
export function getTrailingRange(endDate: string, dayCount: number): DateRange {
  return { startDate: addDays(endDate, 1 - dayCount), endDate };
}

export function listDates({ startDate, endDate }: DateRange): string[] {
  return times(countDaysBetween(startDate, endDate) + 1, (index) => addDays(startDate, index));
}

export function isDateInRange(date: string, range: DateRange): boolean {
  return date >= range.startDate && date <= range.endDate;
}

/** Counts from Sunday, which is 0. */
export function getWeekday(date: string): number {
  return new Date(date).getUTCDay();
}

/** The `YYYY-MM` month of an ISO date or date-time. */
export function getMonth(date: string): string {
  return date.slice(0, 7);
}

export function isSameYear(left: string, right: string): boolean {
  return left.slice(0, 4) === right.slice(0, 4);
}

export function addMonths(month: string, monthCount: number): string {
  return Temporal.PlainYearMonth.from(month).add({ months: monthCount }).toString();
}

export function getMonthRange(month: string): DateRange {
  return { startDate: `${month}-01`, endDate: addDays(`${addMonths(month, 1)}-01`, -1) };
}

/** The date that a calendar in `timeZone` shows at `timeMs`. */
export function getCalendarDate(timeMs: number, timeZone: string): string {
  return getLocalDateTime(timeMs, timeZone).slice(0, 10);
}

/** The first instant after `date` in `timeZone`. */
export function getDayEndMs(date: string, timeZone: string): number {
  return getDayStartMs(addDays(date, 1), timeZone);
}
