import { type Symptom, symptomSchema } from '@/data/symptom';
import { weightEntrySchema } from '@/data/weight';
import { getToday } from '@/lib/clock';
import type { SymptomFormOutput } from '@/lib/forms/symptom-form';

import { selectLatestWeight } from '../selectors/health';
import type { AppThunk } from '../types';
import { reconcilePetHealthAlerts } from './alerts';
import { createDatedRecordThunks } from './dated-records';

export const { saveRecord: saveWeight, deleteRecord: deleteWeight } = createDatedRecordThunks({
  name: 'weights',
  schema: weightEntrySchema,
  getOwnerId: (entry) => entry.petId,
  reconcileOwner: reconcilePetHealthAlerts,
});

export const { saveRecord: saveSymptom, deleteRecord: deleteSymptom } = createDatedRecordThunks({
  name: 'symptoms',
  schema: symptomSchema,
  getOwnerId: (symptom) => symptom.petId,
  reconcileOwner: reconcilePetHealthAlerts,
});

/** Makes `weightKg` the pet's latest weight, replacing an entry from today if there is one. */
export function setCurrentWeight(petId: string, weightKg: number): AppThunk {
  return (dispatch, getState, { clock }) => {
    const date = getToday(clock);
    const latest = selectLatestWeight(getState(), petId);
    dispatch(saveWeight({ petId, date, weightKg }, latest?.date === date ? latest : undefined));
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
