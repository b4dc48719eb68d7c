import type { DateRange } from '@/data/record';
import { formatShortDate } from '@/lib/i18n/date-text';
import type { Localization } from '@/lib/i18n/localization';

export const PRESET_DAY_COUNTS = [7, 30, 90] as const;

/** A number of days, or everything since the pet's first record. */
export type RangePreset = (typeof PRESET_DAY_COUNTS)[number] | 'all';

export const DEFAULT_PRESET: RangePreset = 30;

/** Sets one bound of `range`. The other bound follows if `date` passes it. */
export function moveRangeBound(range: DateRange, bound: keyof DateRange, date: string): DateRange {
  const moved = { ...range, [bound]: date };
  return moved.startDate <= moved.endDate ? moved : { startDate: date, endDate: date };
}

/** "Feb 18 – Mar 19, 2027". */
export function formatReportRange(
  { startDate, endDate }: DateRange,
  localization: Localization,
): string {
  const end = localization.formatDate(endDate, 'withYear');
  if (startDate === endDate) return end;
  return `${formatShortDate(startDate, endDate, localization)} – ${end}`;
}
