// Reading a month of dose logs unpacks it, so whatever runs at launch reads only a few months.
import { createSelector, weakMapMemoize } from '@reduxjs/toolkit';

import type { DoseLog } from '@/data/dose-log';
import type { DateRange, MonthlyPartitions } from '@/data/record';
import type { TherapyHistory } from '@/lib/rules/doses/dose-logs';
import { getMonth, getUtcDate } from '@/lib/rules/time/calendar-date';

import type { RootState } from '../root-reducer';
import { listMonths } from './partitions';
import { listDoseLogs, selectEffectiveTherapies } from './therapies';

/** The logs of the months that `range` touches, ascending by date. */
export function listLogsOfMonths(
  partitions: MonthlyPartitions<DoseLog> = {},
  { startDate, endDate }: DateRange,
): DoseLog[] {
  const months = listMonths(partitions).filter(
    (month) => month >= getMonth(startDate) && month <= getMonth(endDate),
  );
  return listDoseLogs(partitions, months);
}

export const listRecentLogs = weakMapMemoize(
  (partitions: MonthlyPartitions<DoseLog> = {}, currentMonth: string): DoseLog[] => {
    const months = listMonths(partitions);
    const lastGivenIndex = months.findLastIndex(
      (month) =>
        month <= currentMonth && listDoseLogs(partitions, [month]).some((log) => log.givenAt),
    );
    return listDoseLogs(partitions, months.slice(Math.max(0, lastGivenIndex - 1)));
  },
);

/**
 * A pet's therapies with the logs that today's doses and the reminders depend on: all from the
 * previous month on, or from the month before the last given dose if that is earlier.
 */
export const selectRecentHistories = createSelector(
  [
    (state: RootState, petId: string) => selectEffectiveTherapies(state, petId),
    (state: RootState) => state.doseLogs,
    (_state: RootState, _petId: string, nowMs: number) => getMonth(getUtcDate(nowMs)),
  ],
  (therapies, doseLogs, currentMonth): TherapyHistory[] =>
    therapies.map((therapy) => ({
      therapy,
      logs: listRecentLogs(doseLogs[therapy.id], currentMonth),
    })),
);
