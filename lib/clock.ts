import { getCalendarDate } from './rules/time/calendar-date';
import type { ZonedTime } from './rules/time/wall-clock';
import type { Clock } from './services';

export function getToday(clock: Clock): string {
  return getCalendarDate(clock.getCurrentTime(), clock.getTimeZone());
}

export function getZonedTime(clock: Clock): ZonedTime {
  return { nowMs: clock.getCurrentTime(), timeZone: clock.getTimeZone() };
}
