import { createSelector, weakMapMemoize } from '@reduxjs/toolkit';
import sortBy from 'lodash/sortBy';

import type { DoseLog } from '@/data/dose-log';
import type { MonthlyPartitions } from '@/data/record';
import type { Therapy } from '@/data/therapy';
import type { EffectRating, SideEffect } from '@/data/therapy-effects';
import type { TherapyHistory } from '@/lib/rules/doses/dose-logs';
import { findLiveRecord, listLiveRecords } from '@/lib/rules/records';
import { limitToLifetime } from '@/lib/rules/therapies/therapy-lifecycle';

import type { RootState } from '../root-reducer';
import { createPartitionReader, sortByDate } from './partitions';

export const listDoseLogs = createPartitionReader<DoseLog>(sortByDate);

const getHistory = weakMapMemoize(
  (
    therapy: Therapy,
    partitions: MonthlyPartitions<DoseLog> | undefined,
    deceasedDate?: string,
  ): TherapyHistory => ({
    therapy: limitToLifetime(therapy, deceasedDate),
    logs: listDoseLogs(partitions),
  }),
);

function getEffectiveHistory(
  therapy: Therapy,
  { doseLogs, pets }: Pick<RootState, 'doseLogs' | 'pets'>,
): TherapyHistory {
  return getHistory(
    therapy,
    doseLogs[therapy.id],
    findLiveRecord(pets, therapy.petId)?.deceasedDate,
  );
}

const selectAllTherapies = createSelector([(state: RootState) => state.therapies], (therapies) =>
  sortBy(listLiveRecords(therapies), 'createdAt', 'name'),
);

/** The therapies of all pets, in the order in which they were entered. */
export const selectAllTherapyHistories = createSelector(
  [selectAllTherapies, (state: RootState) => state.doseLogs, (state: RootState) => state.pets],
  (therapies, doseLogs, pets) =>
    therapies.map((therapy) => getEffectiveHistory(therapy, { doseLogs, pets })),
);

/** Unlike the histories, these do not change when a dose is logged. */
export const selectPetTherapies = createSelector(
  [(state: RootState) => selectAllTherapies(state), (_state: RootState, petId: string) => petId],
  (therapies, petId) => therapies.filter((therapy) => therapy.petId === petId),
);

/** A pet's therapies, which count as ended once it has died. */
export const selectEffectiveTherapies = createSelector(
  [
    (state: RootState, petId: string) => selectPetTherapies(state, petId),
    (state: RootState, petId: string) => findLiveRecord(state.pets, petId)?.deceasedDate,
  ],
  (therapies, deceasedDate) => therapies.map((therapy) => limitToLifetime(therapy, deceasedDate)),
);

/** Unlike `selectTherapyHistory`, this unpacks no dose logs. */
export function selectEffectiveTherapy(state: RootState, therapyId: string): Therapy | undefined {
  const petId = findLiveRecord(state.therapies, therapyId)?.petId;
  return petId === undefined
    ? undefined
    : selectEffectiveTherapies(state, petId).find(({ id }) => id === therapyId);
}

export const selectTherapyHistories = createSelector(
  [
    (state: RootState, petId: string) => selectPetTherapies(state, petId),
    (state: RootState) => state.doseLogs,
    (state: RootState) => state.pets,
  ],
  (therapies, doseLogs, pets) =>
    therapies.map((therapy) => getEffectiveHistory(therapy, { doseLogs, pets })),
);

/** The therapy of a pet that has died counts as ended, although its record is unchanged. */
export function selectTherapyHistory(
  state: RootState,
  therapyId: string,
): TherapyHistory | undefined {
  const therapy = findLiveRecord(state.therapies, therapyId);
  return therapy && getEffectiveHistory(therapy, state);
}

/** The therapy exactly as it is stored, for thunks that write it back. */
export function selectStoredTherapyHistory(
  state: RootState,
  therapyId: string,
): TherapyHistory | undefined {
  const therapy = findLiveRecord(state.therapies, therapyId);
  return therapy && getHistory(therapy, state.doseLogs[therapyId]);
}

/** Ascending by date. */
export const selectEffectRatings = createSelector(
  [(state: RootState, therapyId: string) => state.effectRatings[therapyId]],
  createPartitionReader<EffectRating>(sortByDate),
);

/** Ascending by date. */
export const selectSideEffects = createSelector(
  [(state: RootState, therapyId: string) => state.sideEffects[therapyId]],
  createPartitionReader<SideEffect>(sortByDate),
);
