import { type CheckIn, checkInSchema, type Scores } from '@/data/check-in';
import type { Tombstone } from '@/data/record';
import { createTombstone, getCheckInId, getNextUpdatedAt } from '@/lib/rules/records';
import { calculateTotal } from '@/lib/rules/scores';
import { getMonth } from '@/lib/rules/time/calendar-date';

import { recordsWritten } from '../actions';
import { selectCheckIn } from '../selectors/check-ins';
import { selectPet } from '../selectors/pets';
import type { AppThunk } from '../types';
import { reconcilePetAlerts } from './alerts';

export type CheckInInput = Pick<CheckIn, 'petId' | 'date' | 'notes' | 'measureNotes'> & {
  scores: Scores;
};

function writeCheckIn(petId: string, date: string, record: CheckIn | Tombstone): AppThunk {
  return (dispatch) => {
    dispatch(recordsWritten({ checkIns: [{ ownerId: petId, month: getMonth(date), record }] }));
    dispatch(reconcilePetAlerts(petId, date, date));
  };
}

/** Creates the check-in of `input.date`, or replaces it if that day already has one. */
export function saveCheckIn({ scores, ...input }: CheckInInput): AppThunk {
  return (dispatch, getState, { clock }) => {
    if (!selectPet(getState(), input.petId)) return;
    const id = getCheckInId(input.petId, input.date);
    const previous = getState().checkIns[input.petId]?.[getMonth(input.date)]?.[id];
    const checkIn = checkInSchema.parse({
      ...input,
      ...scores,
      id,
      total: calculateTotal(scores),
      updatedAt: getNextUpdatedAt(previous, clock.getCurrentTime()),
    });
    dispatch(writeCheckIn(input.petId, input.date, checkIn));
  };
}

export function deleteCheckIn(petId: string, date: string): AppThunk {
  return (dispatch, getState, { clock }) => {
    const checkIn = selectCheckIn(getState(), petId, date);
    if (!checkIn) return;
    dispatch(writeCheckIn(petId, date, createTombstone(checkIn, clock.getCurrentTime())));
  };
}
