import maxBy from 'lodash/maxBy';

import type { Alert } from '@/data/alert';
import { RECORD_DATE_RANGE } from '@/data/record';
import { getToday } from '@/lib/clock';
import { reconcileAlerts } from '@/lib/rules/alerts/alert-lifecycle';
import { markAlertAcknowledged, markAlertResolved } from '@/lib/rules/alerts/alert-owner-actions';
import { type AlertChange, getAlertMonth } from '@/lib/rules/alerts/alert-records';
import { reconcileHealthAlerts } from '@/lib/rules/alerts/health-alerts';
import { getCreatableRange } from '@/lib/rules/check-in-history';

import { recordsWritten } from '../actions';
import { selectCheckIns, selectCheckInsInRange } from '../selectors/check-ins';
import { selectSymptoms, selectWeights } from '../selectors/health';
import { selectPet, selectPets } from '../selectors/pets';
import type { AppThunk } from '../types';

function writeAlertChanges(petId: string, changes: AlertChange[]): AppThunk {
  return (dispatch) => {
    if (changes.length === 0) return;
    dispatch(recordsWritten({ alerts: changes.map((change) => ({ ownerId: petId, ...change })) }));
  };
}

function writeAlert(alert: Alert): AppThunk {
  return writeAlertChanges(alert.petId, [{ month: getAlertMonth(alert), record: alert }]);
}

/** `throughDate` is the last date that changed. Without it, every later date counts as changed. */
export function reconcilePetAlerts(
  petId: string,
  fromDate: string,
  throughDate?: string,
): AppThunk {
  return (dispatch, getState, { clock }) => {
    const state = getState();
    const pet = selectPet(state, petId);
    if (!pet) return;
    const changes = reconcileAlerts({
      pet,
      checkIns: selectCheckIns(state, petId),
      alerts: state.alerts[petId] ?? {},
      fromDate,
      throughDate,
      nowMs: clock.getCurrentTime(),
    });
    dispatch(writeAlertChanges(petId, changes));
  };
}

export function reconcilePetHealthAlerts(petId: string): AppThunk {
  return (dispatch, getState, { clock }) => {
    const state = getState();
    const changes = reconcileHealthAlerts({
      weights: selectWeights(state, petId),
      symptoms: selectSymptoms(state, petId),
      alerts: state.alerts[petId] ?? {},
      nowMs: clock.getCurrentTime(),
    });
    dispatch(writeAlertChanges(petId, changes));
  };
}

/** Recomputes alerts that were lost if the app was killed between a record's row and theirs. */
export function reconcileRecentAlerts(): AppThunk {
  return (dispatch, getState, { clock }) => {
    // The alerts of an interrupted pull are still on the server, with the owner's responses.
    if (getState().syncQueue.incompleteMergeCount > 0) return;
    const range = getCreatableRange(getToday(clock));
    for (const pet of selectPets(getState())) {
      const lastSaved = maxBy(selectCheckInsInRange(getState(), pet.id, range), 'updatedAt');
      if (lastSaved) dispatch(reconcilePetAlerts(pet.id, lastSaved.date));
      dispatch(reconcilePetHealthAlerts(pet.id));
    }
  };
}

export function reconcileAllAlerts(): AppThunk {
  return (dispatch, getState) => {
    for (const pet of selectPets(getState())) {
      dispatch(reconcilePetAlerts(pet.id, RECORD_DATE_RANGE.startDate));
      dispatch(reconcilePetHealthAlerts(pet.id));
    }
  };
}

export function acknowledgeAlert(alert: Alert): AppThunk {
  return (dispatch, _getState, { clock }) => {
    dispatch(writeAlert(markAlertAcknowledged(alert, clock.getCurrentTime())));
  };
}

export function resolveAlert(alert: Alert): AppThunk {
  return (dispatch, getState, { clock }) => {
    const resolvedAlert = markAlertResolved({
      alert,
      checkIns: selectCheckIns(getState(), alert.petId),
      today: getToday(clock),
      nowMs: clock.getCurrentTime(),
    });
    dispatch(writeAlert(resolvedAlert));
  };
}
