import { type Symptom, symptomSchema } from '@/data/symptom';
import { weightEntrySchema } from '@/data/weight';
import { getToday } from '@/lib/clock';
import type { SymptomFormOutput } from '@/lib/forms/symptom-form';
import { getLastLivingDate } from '@/lib/rules/age';

import { selectWeights } from '../selectors/health';
import { selectPet } from '../selectors/pets';
import type { AppThunk } from '../types';
import { reconcilePetHealthAlerts } from './alerts';
import { createDatedRecordThunks } from './dated-records';

export const { saveRecord: saveWeight, deleteRecord: deleteWeight } = createDatedRecordThunks({
  name: 'weights',
  schema: weightEntrySchema,
  ownerTable: 'pets',
  getOwnerId: (entry) => entry.petId,
  reconcileOwner: reconcilePetHealthAlerts,
});

export const { saveRecord: saveSymptom, deleteRecord: deleteSymptom } = createDatedRecordThunks({
  name: 'symptoms',
  schema: symptomSchema,
  ownerTable: 'pets',
  getOwnerId: (symptom) => symptom.petId,
  reconcileOwner: reconcilePetHealthAlerts,
});

/** Records `weightKg` for today, or for the pet's `deceasedDate`, replacing that day's last entry. */
export function setCurrentWeight(petId: string, weightKg: number): AppThunk {
  return (dispatch, getState, { clock }) => {
    const date = getLastLivingDate(selectPet(getState(), petId), getToday(clock));
    const previous = selectWeights(getState(), petId).findLast((entry) => entry.date === date);
    dispatch(saveWeight({ petId, date, weightKg }, previous));
  };
}

/** Saves one symptom per sign. The first carries the note, and replaces `previous` if given. */
export function saveSymptoms(
  petId: string,
  { signs, note, date }: SymptomFormOutput,
  previous?: Symptom,
): AppThunk {
  return (dispatch) => {
    const [firstSign, ...otherSigns] = signs;
    dispatch(saveSymptom({ petId, date, sign: firstSign, note }, previous));
    for (const sign of otherSigns) dispatch(saveSymptom({ petId, date, sign }));
  };
}
