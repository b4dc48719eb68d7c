import { type DoseLog, doseLogSchema } from '@/data/dose-log';
import { getZonedTime } from '@/lib/clock';
import { findDoseAt } from '@/lib/rules/dose-schedule';
import {
  applyDoseDetails,
  createAsNeededDraft,
  createScheduledDraft,
  type DoseDetails,
  getDefaultGivenMs,
} from '@/lib/rules/doses/dose-log-drafts';
import { listLiveRecords } from '@/lib/rules/records';
import { getMonth } from '@/lib/rules/time/calendar-date';

import { selectEffectiveTherapy } from '../selectors/therapies';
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
    const therapy = selectEffectiveTherapy(getState(), therapyId);
    const dose = therapy && findDoseAt(therapy, Date.parse(scheduledAt));
    if (!dose) return undefined;
    const monthLogs = listLiveRecords(getState().doseLogs[therapyId]?.[getMonth(dose.date)]);
    if (monthLogs.some((log) => log.scheduledAt === scheduledAt)) return undefined;

    const draft = createScheduledDraft(dose, getDefaultGivenMs(therapy, dose.timeMs, nowMs), nowMs);
    return dispatch(saveRecord(applyDoseDetails(draft, details, timeZone)));
  };
}

export function logAsNeededDose(therapyId: string): AppThunk<DoseLog | undefined> {
  return (dispatch, getState, { clock }) => {
    const therapy = selectEffectiveTherapy(getState(), therapyId);
    return therapy && dispatch(saveRecord(createAsNeededDraft(therapy, getZonedTime(clock))));
  };
}

export function correctDoseLog(log: DoseLog, details: DoseDetails): AppThunk {
  return (dispatch, _getState, { clock }) => {
    dispatch(saveRecord(applyDoseDetails(log, details, clock.getTimeZone()), log));
  };
}
