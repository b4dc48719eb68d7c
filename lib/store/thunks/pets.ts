import { type PetInput, petSchema } from '@/data/pet';
import { createTombstone, formatTimestamp, getNextUpdatedAt } from '@/lib/rules/records';

import { recordsWritten } from '../actions';
import { selectCheckIns } from '../selectors/check-ins';
import { selectPet } from '../selectors/pets';
import { selectPetTherapies } from '../selectors/therapies';
import type { AppThunk } from '../types';
import { reconcilePetAlerts } from './alerts';
import { setCurrentWeight } from './health';

/** Returns the new pet's id. */
export function addPet({ weightKg, ...input }: PetInput): AppThunk<string> {
  return (dispatch, _getState, { clock, createUuid }) => {
    const createdAt = formatTimestamp(clock.getCurrentTime());
    const pet = petSchema.parse({ ...input, id: createUuid(), createdAt, updatedAt: createdAt });
    dispatch(recordsWritten({ pets: [pet] }));
    if (weightKg !== undefined) dispatch(setCurrentWeight(pet.id, weightKg));
    return pet.id;
  };
}

export function updatePet(petId: string, { weightKg, ...changes }: Partial<PetInput>): AppThunk {
  return (dispatch, getState, { clock }) => {
    const previous = selectPet(getState(), petId);
    if (!previous) return;
    const updatedAt = getNextUpdatedAt(previous, clock.getCurrentTime());
    const pet = petSchema.parse({ ...previous, ...changes, updatedAt });
    dispatch(recordsWritten({ pets: [pet] }));
    if (weightKg !== undefined) dispatch(setCurrentWeight(petId, weightKg));

    // The appetite rule depends on the species.
    const [firstCheckIn] = selectCheckIns(getState(), petId);
    if (firstCheckIn && pet.species !== previous.species) {
      dispatch(reconcilePetAlerts(petId, firstCheckIn.date));
    }
  };
}

export function deletePet(petId: string): AppThunk {
  return (dispatch, getState, { clock }) => {
    const pet = selectPet(getState(), petId);
    if (!pet) return;
    const nowMs = clock.getCurrentTime();
    const therapies = selectPetTherapies(getState(), petId).map((therapy) =>
      createTombstone(therapy, nowMs),
    );
    dispatch(recordsWritten({ pets: [createTombstone(pet, nowMs)], therapies }));
  };
}
