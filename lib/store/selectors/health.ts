import { createSelector } from '@reduxjs/toolkit';
import sortBy from 'lodash/sortBy';

import type { Symptom } from '@/data/symptom';
import type { WeightEntry } from '@/data/weight';

import type { RootState } from '../root-reducer';
import { createPartitionReader, sortByDate } from './partitions';

/** Ascending by date. Of two weights on one date, the one saved later comes last. */
export const selectWeights = createSelector(
  [(state: RootState, petId: string) => state.weights[petId]],
  createPartitionReader<WeightEntry>((entries) => sortBy(entries, 'date', 'updatedAt', 'id')),
);

export function selectLatestWeight(state: RootState, petId: string): WeightEntry | undefined {
  return selectWeights(state, petId).at(-1);
}

/** Ascending by date. */
export const selectSymptoms = createSelector(
  [(state: RootState, petId: string) => state.symptoms[petId]],
  createPartitionReader<Symptom>(sortByDate),
);
