import { getCalendarDate } from './rules/calendar-date';
import type { Clock } from './services';

export function getToday(clock: Clock): string {
  return getCalendarDate(clock.getCurrentTime(), clock.getTimeZone());
}
