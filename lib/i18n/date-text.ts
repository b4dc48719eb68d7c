import compact from 'lodash/compact';
import lowerFirst from 'lodash/lowerFirst';

import { countDaysBetween, getCalendarDate, isSameYear } from '@/lib/rules/time/calendar-date';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '@/lib/rules/time/durations';
import { getLocalDateTime, splitDateTime, type ZonedTime } from '@/lib/rules/time/wall-clock';

import type { Localization } from './localization';

function getRelativeDayName(date: string, today: string, { t }: Localization): string | undefined {
  const dayOffset = countDaysBetween(today, date);
  if (dayOffset === 0) return t('dates.today');
  if (dayOffset === -1) return t('dates.yesterday');
  return dayOffset === 1 ? t('dates.tomorrow') : undefined;
}

/** "Mar 17", with the year if that is not the current one. Fits inside a sentence. */
export function formatShortDate(date: string, today: string, localization: Localization): string {
  return localization.formatDate(date, isSameYear(date, today) ? 'short' : 'withYear');
}

/** "Today", "Yesterday" or "Mar 17". */
export function formatRelativeDate(
  date: string,
  today: string,
  localization: Localization,
): string {
  return (
    getRelativeDayName(date, today, localization) ?? formatShortDate(date, today, localization)
  );
}

/** "Today, Mar 19" or "Wed, Mar 17". */
export function formatNamedDate(date: string, today: string, localization: Localization): string {
  const dayName = getRelativeDayName(date, today, localization);
  if (dayName) return `${dayName}, ${localization.formatDate(date, 'short')}`;
  return localization.formatDate(date, isSameYear(date, today) ? 'withWeekday' : 'withYear');
}

/** What a clock in `timeZone` shows at `timeMs`, such as "2:00 PM". */
export function formatClockTime(
  timeMs: number,
  timeZone: string,
  { formatTime }: Localization,
): string {
  return formatTime(splitDateTime(getLocalDateTime(timeMs, timeZone)).time);
}

/** "Today, 6:00 AM" or "Mar 17, 10:00 PM". */
export function formatRelativeDateTime(
  timeMs: number,
  { nowMs, timeZone }: ZonedTime,
  localization: Localization,
): string {
  const date = formatRelativeDate(
    getCalendarDate(timeMs, timeZone),
    getCalendarDate(nowMs, timeZone),
    localization,
  );
  return `${date}, ${formatClockTime(timeMs, timeZone, localization)}`;
}

/** The time alone for an instant of today, and otherwise with its day. */
export function formatRecentTime(
  timeMs: number,
  time: ZonedTime,
  localization: Localization,
): string {
  const { nowMs, timeZone } = time;
  return getCalendarDate(timeMs, timeZone) === getCalendarDate(nowMs, timeZone)
    ? formatClockTime(timeMs, timeZone, localization)
    : formatRelativeDateTime(timeMs, time, localization);
}

/** "45 min", "25 h 30 min" or, from two days on, "2 days 1 h". */
export function formatDuration(durationMs: number, { t }: Localization): string {
  const roundedMs = Math.max(MINUTE_MS, Math.ceil(durationMs / MINUTE_MS) * MINUTE_MS);
  const dayCount = roundedMs >= 2 * DAY_MS ? Math.floor(roundedMs / DAY_MS) : 0;
  const hourCount = Math.floor((roundedMs - dayCount * DAY_MS) / HOUR_MS);
  const minuteCount = dayCount > 0 ? 0 : (roundedMs % HOUR_MS) / MINUTE_MS;
  return compact([
    dayCount > 0 && t('durations.inlineDays', { dayCount }),
    hourCount > 0 && t('durations.hours', { hourCount }),
    minuteCount > 0 && t('durations.minutes', { minuteCount }),
  ]).join(' ');
}

/** Like `formatRecentTime`, for the middle of a sentence: "yesterday, 9:30 AM". */
export function formatInlineTime(
  timeMs: number,
  time: ZonedTime,
  localization: Localization,
): string {
  const text = formatRecentTime(timeMs, time, localization);
  const { nowMs, timeZone } = time;
  const dayName = getRelativeDayName(
    getCalendarDate(timeMs, timeZone),
    getCalendarDate(nowMs, timeZone),
    localization,
  );
  return dayName ? lowerFirst(text) : text;
}
