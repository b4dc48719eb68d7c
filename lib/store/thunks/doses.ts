import { type DoseLog, doseLogSchema } from '@/data/dose-log';
import { getZonedTime } from '@/lib/clock';
import { findDoseEntry } from '@/lib/rules/dose-entries';
import {
  applyDoseDetails,
  createAsNeededDraft,
  createScheduledDraft,
  type DoseDetails,
  getDefaultGivenMs,
} from '@/lib/rules/dose-log-drafts';
import { findDoseAt } from '@/lib/rules/dose-schedule';

import { selectTherapyHistory } from '../selectors/therapies';
import type { AppThunk } from '../types';
import { createDatedRecordThunks } from './dated-records';

export type DoseKey = { therapyId: string; scheduledAt: string };

const { saveRecord, deleteRecord } = createDatedRecordThunks({
  name: 'doseLogs',
  schema: doseLogSchema,
  ownerTable: 'therapies',
  getOwnerId: (log) => log.therapyId,
});

export const deleteDoseLog = deleteRecord;

/** Returns the new log, or undefined if the dose is already logged or no longer scheduled. */
export function logScheduledDose(
  { therapyId, scheduledAt }: DoseKey,
  details: DoseDetails,
): AppThunk<DoseLog | undefined> {
  return (dispatch, getState, { clock }) => {
    const { nowMs, timeZone } = getZonedTime(clock);
    const history = selectTherapyHistory(getState(), therapyId);
    const dose = history && findDoseAt(history.therapy, Date.parse(scheduledAt));
    if (!dose || findDoseEntry(history, scheduledAt, nowMs)?.log) return undefined;

    const draft = createScheduledDraft(
      dose,
      getDefaultGivenMs(history.therapy, dose.timeMs, nowMs),
      nowMs,
    );
    return dispatch(saveRecord(applyDoseDetails(draft, details, timeZone)));
  };
}

export function logAsNeededDose(therapyId: string): AppThunk<DoseLog | undefined> {
  return (dispatch, getState, { clock }) => {
    const history = selectTherapyHistory(getState(), therapyId);
    return (
      history && dispatch(saveRecord(createAsNeededDraft(history.therapy, getZonedTime(clock))))
    );
  };
}

export function correctDoseLog(log: DoseLog, details: DoseDetails): AppThunk {
  return (dispatch, _getState, { clock }) => {
    dispatch(saveRecord(applyDoseDetails(log, details, clock.getTimeZone()), log));
  };
}
