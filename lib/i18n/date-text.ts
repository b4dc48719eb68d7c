import { countDaysBetween } from '@/lib/rules/calendar-date';

import type { Localization } from './localization';

function getRelativeDayName(date: string, today: string, { t }: Localization): string | undefined {
  const dayOffset = countDaysBetween(today, date);
  if (dayOffset === 0) return t('dates.today');
  if (dayOffset === -1) return t('dates.yesterday');
  return dayOffset === 1 ? t('dates.tomorrow') : undefined;
}

function isSameYear(date: string, today: string): boolean {
  return date.slice(0, 4) === today.slice(0, 4);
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
