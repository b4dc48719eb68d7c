import { createSelector } from '@reduxjs/toolkit';

import type { DateRange } from '@/data/record';
import type { Therapy } from '@/data/therapy';
import type { TherapyHistory } from '@/lib/rules/doses/dose-logs';
import { calculateMeasureChanges } from '@/lib/rules/insights/measure-changes';
import { calculateProjection } from '@/lib/rules/insights/projection';
import {
  calculateTherapyCorrelation,
  getCorrelationChangeMs,
  listConcurrentTherapies,
} from '@/lib/rules/insights/therapy-correlation';
import { listTherapyMarkers } from '@/lib/rules/insights/therapy-markers';
import { calculateWeekdayPattern } from '@/lib/rules/insights/weekday-pattern';

import type { RootState } from '../root-reducer';
import { selectCheckIns, selectCheckInsInRange } from './check-ins';
import { selectPetTherapies } from './therapies';

type CorrelationQuery = { history: TherapyHistory; range: DateRange; nowMs: number };

export const selectMeasureChanges = createSelector(
  [selectCheckInsInRange],
  calculateMeasureChanges,
);

export const selectWeekdayPattern = createSelector(
  [selectCheckInsInRange],
  calculateWeekdayPattern,
);

export const selectProjection = createSelector(
  [
    (state: RootState, petId: string) => selectCheckIns(state, petId),
    (_state: RootState, _petId: string, today: string) => today,
  ],
  calculateProjection,
);

export const selectTherapyMarkers = createSelector(
  [
    (state: RootState, petId: string) => selectPetTherapies(state, petId),
    (_state: RootState, _petId: string, range: DateRange) => range.startDate,
    (_state: RootState, _petId: string, range: DateRange) => range.endDate,
  ],
  (therapies, startDate, endDate) => listTherapyMarkers(therapies, { startDate, endDate }),
);

/** Omits a therapy that starts after `endDate`, since it cannot have affected a score. */
export const selectConcurrentTherapies = createSelector(
  [
    (_state: RootState, therapy: Therapy) => therapy,
    (state: RootState, therapy: Therapy) => selectPetTherapies(state, therapy.petId),
    (_state: RootState, _therapy: Therapy, endDate: string) => endDate,
  ],
  (therapy, therapies, endDate) =>
    listConcurrentTherapies(therapy, therapies).filter(({ startDate }) => startDate <= endDate),
);

/** A later `nowMs` recomputes the result only on a new day, a missed dose or the therapy's end. */
export const selectTherapyCorrelation = createSelector(
  [
    (_state: RootState, { history }: CorrelationQuery) => history,
    (state: RootState, { history }: CorrelationQuery) =>
      selectCheckIns(state, history.therapy.petId),
    (_state: RootState, { range }: CorrelationQuery) => range.startDate,
    (_state: RootState, { range }: CorrelationQuery) => range.endDate,
    (_state: RootState, { history, nowMs }: CorrelationQuery) =>
      getCorrelationChangeMs(history, nowMs),
  ],
  (history, checkIns, startDate, endDate, timeMs) =>
    calculateTherapyCorrelation(history, checkIns, { startDate, endDate }, timeMs),
);
