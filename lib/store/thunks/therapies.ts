import type { DoseLog } from '@/data/dose-log';
import { type Therapy, therapySchema } from '@/data/therapy';
import { getZonedTime } from '@/lib/clock';
import { createScheduledDraft } from '@/lib/rules/doses/dose-log-drafts';
import type { TherapyHistory } from '@/lib/rules/doses/dose-logs';
import { listBackfillDoses } from '@/lib/rules/doses/today-doses';
import { createTombstone, formatTimestamp, getNextUpdatedAt } from '@/lib/rules/records';
import {
  applyTherapyEdit,
  createTherapy,
  type TherapyEdit,
} from '@/lib/rules/therapies/therapy-edit';
import { removePlannedStep, stopTherapy } from '@/lib/rules/therapies/therapy-lifecycle';
import { moveToTimeZone } from '@/lib/rules/therapies/time-zone-change';
import { getMonth } from '@/lib/rules/time/calendar-date';
import type { ZonedTime } from '@/lib/rules/time/wall-clock';

import { recordsWritten } from '../actions';
import { selectTimeZoneMoves } from '../selectors/doses';
import { selectStoredTherapyHistory } from '../selectors/therapies';
import type { AppThunk } from '../types';

/** The changed therapy, and the logs to add or replace with it. */
type TherapyUpdate = { therapy: Therapy; logs?: DoseLog[] };

function updateTherapy(
  therapyId: string,
  getUpdate: (history: TherapyHistory, time: ZonedTime) => TherapyUpdate,
): AppThunk {
  return (dispatch, getState, { clock }) => {
    const history = selectStoredTherapyHistory(getState(), therapyId);
    if (!history) return;
    const time = getZonedTime(clock);
    const { therapy, logs = [] } = getUpdate(history, time);
    dispatch(
      recordsWritten({
        therapies: [
          therapySchema.parse({ ...therapy, updatedAt: getNextUpdatedAt(therapy, time.nowMs) }),
        ],
        doseLogs: logs.map((log) => ({
          ownerId: therapyId,
          month: getMonth(log.date),
          record: log,
        })),
      }),
    );
  };
}

/** Returns the new therapy's id. */
export function addTherapy(petId: string, edit: TherapyEdit): AppThunk<string> {
  return (dispatch, _getState, { clock, createUuid }) => {
    const therapy = createTherapy({ id: createUuid(), petId }, edit, getZonedTime(clock));
    dispatch(recordsWritten({ therapies: [therapySchema.parse(therapy)] }));
    return therapy.id;
  };
}

export function editTherapy(therapyId: string, edit: TherapyEdit): AppThunk {
  return updateTherapy(therapyId, (history, time) => {
    const { therapy, correctedLogs } = applyTherapyEdit(history, edit, time);
    return {
      therapy,
      logs: correctedLogs.map((log) => ({ ...log, updatedAt: getNextUpdatedAt(log, time.nowMs) })),
    };
  });
}

export function endTherapy(therapyId: string): AppThunk {
  return updateTherapy(therapyId, ({ therapy }, { nowMs }) => ({
    therapy: stopTherapy(therapy, nowMs),
  }));
}

export function cancelPlannedStep(therapyId: string, startMs: number): AppThunk {
  return updateTherapy(therapyId, (history, { nowMs }) => ({
    therapy: removePlannedStep(history, startMs, nowMs),
  }));
}

/** Records whether the doses from before the therapy was entered were given. */
export function answerBackfillPrompt(therapyId: string, wereGiven: boolean): AppThunk {
  return (dispatch, _getState, { createUuid }) => {
    dispatch(
      updateTherapy(therapyId, (history, { nowMs }) => ({
        therapy: { ...history.therapy, isBackfillAnswered: true },
        logs: (wereGiven ? listBackfillDoses(history) : []).map((dose) => ({
          ...createScheduledDraft(dose, dose.timeMs, nowMs),
          id: createUuid(),
          updatedAt: formatTimestamp(nowMs),
        })),
      })),
    );
  };
}

export function moveTherapiesToLocalTime(): AppThunk {
  return (dispatch, getState, { clock }) => {
    for (const { therapy } of selectTimeZoneMoves(getState(), getZonedTime(clock))) {
      dispatch(
        updateTherapy(therapy.id, (history, { nowMs, timeZone }) =>
          moveToTimeZone(history, timeZone, nowMs),
        ),
      );
    }
  };
}

export function deleteTherapy(therapyId: string): AppThunk {
  return (dispatch, getState, { clock }) => {
    const history = selectStoredTherapyHistory(getState(), therapyId);
    if (!history) return;
    dispatch(
      recordsWritten({ therapies: [createTombstone(history.therapy, clock.getCurrentTime())] }),
    );
  };
}
