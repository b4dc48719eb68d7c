import { createSelector } from '@reduxjs/toolkit';
import sortBy from 'lodash/sortBy';

import type { Pet } from '@/data/pet';
import { findLiveRecord, listLiveRecords } from '@/lib/rules/records';

import type { RootState } from '../root-reducer';

export const selectPets = createSelector([(state: RootState) => state.pets], (pets) =>
  sortBy(listLiveRecords(pets), 'createdAt', 'id'),
);

export function selectPet(state: RootState, petId: string): Pet | undefined {
  return findLiveRecord(state.pets, petId);
}

export const selectLivingPets = createSelector([selectPets], (pets) =>
  pets.filter((pet) => !pet.deceasedDate),
);

export const selectDeceasedPets = createSelector([selectPets], (pets) =>
  pets.filter((pet) => pet.deceasedDate),
);

/** The newest pet with a vet's phone number or email address, other than `excludedPetId`. */
export function selectPetWithVet(
  state: RootState,
  excludedPetId: string | undefined,
): Pet | undefined {
  return selectPets(state)
    .filter(({ id, vetPhone, vetEmail }) => id !== excludedPetId && (vetPhone || vetEmail))
    .at(-1);
}
