import type { DateRange } from '@/data/record';
import { addDays, formatEpochDay, getTrailingRange } from '@/lib/rules/time/calendar-date';

/** A number of days that ends today, or all time. */
export type DoseRangeKey = 1 | 7 | 30 | 'all';

export function getDoseRange(rangeKey: DoseRangeKey, today: string): DateRange {
  if (rangeKey !== 'all') return getTrailingRange(today, rangeKey);
  // A dose just after midnight can be logged early.
  return { startDate: formatEpochDay(0), endDate: addDays(today, 1) };
}
