import { createSelector, weakMapMemoize } from '@reduxjs/toolkit';
import minBy from 'lodash/minBy';
import sortBy from 'lodash/sortBy';

import type { DoseLog } from '@/data/dose-log';
import { type DateRange, type MonthlyPartitions, RECORD_DATE_RANGE } from '@/data/record';
import type { Therapy } from '@/data/therapy';
import { getCoveringRange, listNextDoses } from '@/lib/rules/dose-schedule';
import { summarizeDoses } from '@/lib/rules/doses/adherence';
import { type DoseEntry, listDoseEntries } from '@/lib/rules/doses/dose-entries';
import { findLastGivenAt } from '@/lib/rules/doses/dose-logs';
import {
  getBackfillSpan,
  listBackfillDoses,
  listTodayEntries,
} from '@/lib/rules/doses/today-doses';
import { isScheduledInOtherZone, moveToTimeZone } from '@/lib/rules/therapies/time-zone-change';
import { getMonth } from '@/lib/rules/time/calendar-date';
import type { ZonedTime } from '@/lib/rules/time/wall-clock';

import type { RootState } from '../root-reducer';
import { selectLivingPets } from './pets';
import { listLogsOfMonths, listRecentLogs, selectRecentHistories } from './recent-doses';
import {
  selectAllTherapyHistories,
  selectEffectiveTherapies,
  selectEffectiveTherapy,
} from './therapies';

export type TodayDose = { therapy: Therapy; entry: DoseEntry; lastGivenAt: string | undefined };

/** Ascending by time. */
const selectDoseEntries = createSelector(
  [
    (state: RootState, therapyId: string) => selectEffectiveTherapy(state, therapyId),
    (state: RootState, therapyId: string) => state.doseLogs[therapyId],
    (_state: RootState, _therapyId: string, range: DateRange) => range.startDate,
    (_state: RootState, _therapyId: string, range: DateRange) => range.endDate,
    (_state: RootState, _therapyId: string, _range: DateRange, nowMs: number) => nowMs,
  ],
  (therapy, partitions, startDate, endDate, nowMs) => {
    if (!therapy) return [];
    const range = { startDate, endDate };
    return listDoseEntries({ therapy, logs: listLogsOfMonths(partitions, range) }, range, nowMs);
  },
);

export const selectDoseSummary = createSelector([selectDoseEntries], summarizeDoses);

/** The doses that are logged or have come due, newest first. */
export const selectDoseLogEntries = createSelector([selectDoseEntries], (entries) =>
  entries.filter((entry) => entry.status !== 'upcoming').reverse(),
);

export function selectLastGivenAt(state: RootState, therapyId: string): string | undefined {
  return findLastGivenAt(
    listRecentLogs(state.doseLogs[therapyId], getMonth(RECORD_DATE_RANGE.endDate)),
  );
}

/** The soonest future dose among a pet's therapies. */
export const selectNextDose = createSelector(
  [
    (state: RootState, petId: string) => selectEffectiveTherapies(state, petId),
    (_state: RootState, _petId: string, nowMs: number) => nowMs,
  ],
  (therapies, nowMs) =>
    minBy(
      therapies.flatMap((therapy) =>
        listNextDoses(therapy, nowMs, 1).map(({ timeMs }) => ({ therapy, timeMs })),
      ),
      'timeMs',
    ),
);

export const selectTodayDoses = createSelector(
  [
    (state: RootState, petId: string, time: ZonedTime) =>
      selectRecentHistories(state, petId, time.nowMs),
    (_state: RootState, _petId: string, time: ZonedTime) => time.nowMs,
    (_state: RootState, _petId: string, time: ZonedTime) => time.timeZone,
  ],
  (histories, nowMs, timeZone): TodayDose[] => {
    const doses = histories.flatMap((history) => {
      const lastGivenAt = findLastGivenAt(history.logs);
      return listTodayEntries(history, nowMs, timeZone).map((entry) => ({
        therapy: history.therapy,
        entry,
        lastGivenAt,
      }));
    });
    return sortBy(doses, ({ entry }) => entry.timeMs);
  },
);

const getBackfillPrompt = weakMapMemoize(
  (therapy: Therapy, partitions: MonthlyPartitions<DoseLog> | undefined) => {
    const logs = listLogsOfMonths(partitions, getCoveringRange(getBackfillSpan(therapy)));
    return { therapy, doses: listBackfillDoses({ therapy, logs }) };
  },
);

/** A pet's therapies with doses from before they were entered, which the owner is asked about. */
export const selectBackfillPrompts = createSelector(
  [selectEffectiveTherapies, (state: RootState) => state.doseLogs],
  (therapies, doseLogs) =>
    therapies
      .map((therapy) => getBackfillPrompt(therapy, doseLogs[therapy.id]))
      .filter(({ doses }) => doses.length > 0),
);

export function selectHasTimeZoneMove(state: RootState, { nowMs, timeZone }: ZonedTime): boolean {
  return selectLivingPets(state)
    .flatMap((pet) => selectRecentHistories(state, pet.id, nowMs))
    .some((history) => isScheduledInOtherZone(history, timeZone, nowMs));
}

/** Each therapy that follows another time zone, as it would be after a move to the phone's. */
export const selectTimeZoneMoves = createSelector(
  [
    (state: RootState) => selectAllTherapyHistories(state),
    (_state: RootState, time: ZonedTime) => time.nowMs,
    (_state: RootState, time: ZonedTime) => time.timeZone,
  ],
  (histories, nowMs, timeZone) =>
    histories
      .filter((history) => isScheduledInOtherZone(history, timeZone, nowMs))
      .map((history) => moveToTimeZone(history, timeZone, nowMs)),
);
