import { createSelector } from '@reduxjs/toolkit';

import type { CheckIn } from '@/data/check-in';
import type { DateRange } from '@/data/record';
import {
  calculateWeeklyChange,
  countDaysByBand,
  findQuickCheckInBaseline,
} from '@/lib/rules/check-in-history';
import { sliceByDateRange } from '@/lib/rules/dated-records';
import { calculateTrend, type TrendDirection } from '@/lib/rules/insights/trend';
import { findLiveRecord, getCheckInId } from '@/lib/rules/records';
import { getMonth, getTrailingRange } from '@/lib/rules/time/calendar-date';

import type { RootState } from '../root-reducer';
import { createPartitionReader, sortByDate } from './partitions';

const RECENT_TREND_DAYS = 14;

/** All of a pet's check-ins, ascending by date. */
export const selectCheckIns = createSelector(
  [(state: RootState, petId: string) => state.checkIns[petId]],
  createPartitionReader<CheckIn>(sortByDate),
);

export const selectCheckInsInRange = createSelector(
  [
    (state: RootState, petId: string) => selectCheckIns(state, petId),
    (_state: RootState, _petId: string, range: DateRange) => range.startDate,
    (_state: RootState, _petId: string, range: DateRange) => range.endDate,
  ],
  (checkIns, startDate, endDate) => sliceByDateRange(checkIns, { startDate, endDate }),
);

export const selectBandCounts = createSelector([selectCheckInsInRange], countDaysByBand);

export const selectTrend = createSelector([selectCheckInsInRange], calculateTrend);

export function selectCheckIn(state: RootState, petId: string, date: string): CheckIn | undefined {
  return findLiveRecord(state.checkIns[petId]?.[getMonth(date)], getCheckInId(petId, date));
}

export function selectLatestCheckIn(state: RootState, petId: string): CheckIn | undefined {
  return selectCheckIns(state, petId).at(-1);
}

export function selectRecentTrendDirection(
  state: RootState,
  petId: string,
  today: string,
): TrendDirection | undefined {
  return selectTrend(state, petId, getTrailingRange(today, RECENT_TREND_DAYS))?.direction;
}

export function selectWeeklyChange(state: RootState, checkIn: CheckIn): number | null {
  return calculateWeeklyChange(selectCheckIns(state, checkIn.petId), checkIn);
}

export function selectQuickCheckInBaseline(
  state: RootState,
  petId: string,
  date: string,
): CheckIn | undefined {
  return findQuickCheckInBaseline(selectCheckIns(state, petId), date);
}
