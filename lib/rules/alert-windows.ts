import sortedIndexBy from 'lodash/sortedIndexBy';
import sortedLastIndexBy from 'lodash/sortedLastIndexBy';

import type { CheckIn } from '@/data/check-in';

import { addDays } from './calendar-date';

type DatedRecord = { date: string };

/** Indexes into an array of check-ins. `endIndex` is exclusive. */
export type IndexRange = { startIndex: number; endIndex: number };

/** Inclusive day offsets from the date of the evaluated check-in. */
export type DayWindow = { startOffset: number; endOffset: number };

/** Also the index of the first check-in on or after `date`. `checkIns` ascends by date. */
export function countCheckInsBefore(checkIns: CheckIn[], date: string): number {
  return sortedIndexBy<DatedRecord>(checkIns, { date }, getDate);
}

/** Also the index of the first check-in after `date`. `checkIns` ascends by date. */
export function countCheckInsThrough(checkIns: CheckIn[], date: string): number {
  return sortedLastIndexBy<DatedRecord>(checkIns, { date }, getDate);
}

export function sliceDayWindow(checkIns: CheckIn[], date: string, window: DayWindow): CheckIn[] {
  return checkIns.slice(
    countCheckInsBefore(checkIns, addDays(date, window.startOffset)),
    countCheckInsThrough(checkIns, addDays(date, window.endOffset)),
  );
}

function getDate(record: DatedRecord): string {
  return record.date;
}
