import type { DoseLog } from '@/data/dose-log';
import type { Regimen, Therapy } from '@/data/therapy';

import { correctDosage } from './dosage-change';
import { getEditedRegimen, getEditReferenceMs, hasDoseHistory } from './edited-regimen';
import { type DoseTransition, getDoseTransition } from './first-dose';
import type { TherapyHistory } from '../doses/dose-logs';
import { formatTimestamp } from '../records';
import { changeRegimens, type ChangeTarget, type RegimenChange } from './regimen-change';
import {
  getDosage,
  getLastRegimen,
  getRegimenAt,
  getRegimenStartMs,
  isSameSchedule,
  isTherapyActive,
  setRegimenStart,
} from './regimens';
import { changeSchedule, getImmediateChangeMs, getUnloggedStartMs } from './schedule-change';
import { moveStartDate, resumeTherapy } from './therapy-lifecycle';
import { getDayStartMs, splitDateTime, type ZonedTime } from '../time/wall-clock';

/** `step` plans a change from `changeDate`; `restart` continues an ended therapy from it. */
export type EditMode = 'edit' | 'step' | 'restart';

export type TherapyEdit = RegimenChange & {
  mode: EditMode;
  details: Pick<Therapy, 'name' | 'kind' | 'startDate' | 'endDate' | 'currency'>;
  /** The `HH:mm` of the first dose on the start date. */
  startTime: string;
  changeDate: string;
  /** Treats the new dosage as the correction of a typo. */
  correctsEarlierDoses: boolean;
};

export type EditResult = {
  therapy: Therapy;
  correctedLogs: DoseLog[];
  /** Present when the edit changes dose times. */
  transition?: DoseTransition;
};

function createFirstRegimen(
  { details, dosage, schedule, startTime }: TherapyEdit,
  timeZone: string,
): Regimen {
  const { startDate } = details;
  return {
    ...dosage,
    ...schedule,
    timeZone,
    effectiveDate: startDate,
    firstDoseDateTime: `${startDate}T${startTime}`,
  };
}

export function createTherapy(
  ids: Pick<Therapy, 'id' | 'petId'>,
  edit: TherapyEdit,
  { nowMs, timeZone }: ZonedTime,
): Therapy {
  const createdAt = formatTimestamp(nowMs);
  return {
    ...ids,
    ...edit.details,
    regimens: [createFirstRegimen(edit, timeZone)],
    createdAt,
    updatedAt: createdAt,
  };
}

function changesTiming(history: TherapyHistory, edit: TherapyEdit, nowMs: number): boolean {
  const edited = getEditedRegimen(history, nowMs);
  const startTime = edited.reminderTimes[0] ?? splitDateTime(edited.firstDoseDateTime).time;
  return (
    edit.details.startDate !== history.therapy.startDate ||
    edit.startTime !== startTime ||
    !isSameSchedule(edit.schedule, edited)
  );
}

/** Rewrites a therapy without history from its start date, and keeps its planned steps. */
function replaceFirstRegimen(therapy: Therapy, edit: TherapyEdit, nowMs: number): Therapy {
  const { details, dosage, schedule, startTime } = edit;
  const immediateMs = getImmediateChangeMs(therapy, nowMs);
  const current = getRegimenAt(therapy, immediateMs);
  const startMs = getDayStartMs(details.startDate, current.timeZone);
  const steps = therapy.regimens.filter(
    (step) => getRegimenStartMs(step) > Math.max(immediateMs, startMs),
  );
  const regimens = [setRegimenStart(current, startMs), ...steps];
  return changeSchedule(
    { therapy: { ...therapy, ...details, regimens }, logs: [] },
    { ...schedule, ...getDosage(dosage) },
    startMs,
    `${details.startDate}T${startTime}`,
  );
}

function restartTherapy(
  { therapy, logs }: TherapyHistory,
  { details, dosage, schedule, changeDate, firstDoseDateTime }: TherapyEdit,
  { nowMs, timeZone }: ZonedTime,
): EditResult {
  const startMs = Math.max(getDayStartMs(changeDate, timeZone), getUnloggedStartMs(logs, nowMs));
  const { regimens, startDate } = resumeTherapy(therapy, startMs, timeZone);
  const restarted = changeSchedule(
    { therapy: { ...therapy, ...details, regimens, startDate }, logs },
    { ...schedule, ...getDosage(dosage) },
    startMs,
    firstDoseDateTime,
  );
  const transition = getDoseTransition({ therapy: restarted, logs }, startMs);
  return { therapy: restarted, correctedLogs: [], transition };
}

/** A future step replaces the regimen of its date. Any other edit replaces what the editor shows. */
function getChangeTarget(history: TherapyHistory, edit: TherapyEdit, nowMs: number): ChangeTarget {
  const { therapy } = history;
  const { timeZone } = getLastRegimen(therapy.regimens);
  const fromMs = edit.mode === 'step' ? getDayStartMs(edit.changeDate, timeZone) : -Infinity;
  if (fromMs <= nowMs) {
    const referenceMs = getEditReferenceMs(history, nowMs);
    return { fromMs, referenceMs, schedule: getEditedRegimen(history, nowMs) };
  }
  const referenceMs = Math.max(fromMs, getImmediateChangeMs(therapy, nowMs));
  return { fromMs, referenceMs, schedule: getRegimenAt(therapy, referenceMs) };
}

/** Computes both the editor's preview and the saved therapy. No past dose changes its time. */
export function applyTherapyEdit(
  history: TherapyHistory,
  edit: TherapyEdit,
  time: ZonedTime,
): EditResult {
  if (edit.mode === 'restart') return restartTherapy(history, edit, time);

  const { logs } = history;
  const { nowMs } = time;
  const isActive = isTherapyActive(history.therapy, nowMs);
  const isRewritable =
    edit.mode === 'edit' && isActive && !hasDoseHistory(history, edit.details.startDate, nowMs);
  if (isRewritable && changesTiming(history, edit, nowMs)) {
    return { therapy: replaceFirstRegimen(history.therapy, edit, nowMs), correctedLogs: [] };
  }

  const target = getChangeTarget(history, edit, nowMs);
  const withDetails = {
    ...moveStartDate(history.therapy, edit.details.startDate),
    ...edit.details,
  };
  // Without a next dose or without a past, a new dosage can only be a correction.
  if (!isActive || isRewritable) {
    return correctDosage({ therapy: withDetails, logs }, edit.dosage, target.referenceMs);
  }

  const { therapy, correctedLogs } = edit.correctsEarlierDoses
    ? correctDosage({ therapy: withDetails, logs }, edit.dosage, target.referenceMs)
    : { therapy: withDetails, correctedLogs: [] };
  return { ...changeRegimens({ therapy, logs }, edit, target, nowMs), correctedLogs };
}
