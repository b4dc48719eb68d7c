import sortedIndexBy from 'lodash/sortedIndexBy';
import sortedLastIndexBy from 'lodash/sortedLastIndexBy';

import type { DateRange } from '@/data/record';

type DatedRecord = { date: string };

function getDate({ date }: DatedRecord): string {
  return date;
}

/** Also the index of the first record on or after `date`. `records` ascends by date. */
export function countRecordsBefore(records: readonly DatedRecord[], date: string): number {
  return sortedIndexBy(records, { date }, getDate);
}

/** Also the index of the first record after `date`. `records` ascends by date. */
export function countRecordsThrough(records: readonly DatedRecord[], date: string): number {
  return sortedLastIndexBy(records, { date }, getDate);
}

/** The elements of `records` that fall in `range`. `records` ascends by date. */
export function sliceByDateRange<T extends DatedRecord>(
  records: readonly T[],
  { startDate, endDate }: DateRange,
): T[] {
  return records.slice(
    countRecordsBefore(records, startDate),
    countRecordsThrough(records, endDate),
  );
}
