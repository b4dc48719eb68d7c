import sortedIndexBy from 'lodash/sortedIndexBy';
import sortedLastIndexBy from 'lodash/sortedLastIndexBy';

import type { DateRange } from '@/data/record';

type Dated = { date: string };

function getDate({ date }: Dated): string {
  return date;
}

/** The elements of `records`, which must be ascending by date, that fall in `range`. */
export function sliceByDateRange<T extends Dated>(records: readonly T[], range: DateRange): T[] {
  return records.slice(
    sortedIndexBy<Dated>(records, { date: range.startDate }, getDate),
    sortedLastIndexBy<Dated>(records, { date: range.endDate }, getDate),
  );
}
