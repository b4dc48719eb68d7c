import type { DoseLog } from '@/data/dose-log';
import type { Dosage, Regimen, Schedule, Therapy } from '@/data/therapy';

import { changeDosage, correctDosage, getDosageChangeMs } from './dosage-change';
import type { TherapyHistory } from './dose-logs';
import { findDoseBefore } from './dose-schedule';
import {
  type DoseTransition,
  getDoseTransition,
  isContinuation,
  spacePlannedSteps,
} from './first-dose';
import { formatTimestamp } from './records';
import {
  getCurrentRegimen,
  getDoseIntervalMs,
  getRegimenAt,
  getRegimenStartMs,
  getSchedule,
  isSameSchedule,
  isTherapyActive,
} from './regimens';
import { changeSchedule, getEarliestChangeMs, getScheduleChangeMs } from './schedule-change';
import { moveStartDate, resumeTherapy } from './therapy-lifecycle';
import { getDayStartMs, resolveDateTime, type ZonedTime } from './wall-clock';

/** `step` plans a change from `changeDate`; `restart` continues an ended therapy from it. */
export type EditMode = 'edit' | 'step' | 'restart';

export type TherapyEdit = {
  mode: EditMode;
  details: Pick<Therapy, 'name' | 'kind' | 'startDate' | 'endDate' | 'currency'>;
  dosage: Dosage;
  schedule: Schedule;
  /** The `HH:mm` of the first dose on the start date. */
  startTime: string;
  changeDate: string;
  /** The owner's choice for the first dose after a schedule change. */
  firstDoseDateTime?: string;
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

/** False while there is no past to protect: nothing is logged, and no dose has come due or the start is being moved. */
export function hasDoseHistory(
  { therapy, logs }: TherapyHistory,
  startDate: string,
  nowMs: number,
): boolean {
  return (
    logs.length > 0 ||
    (startDate === therapy.startDate && findDoseBefore(therapy, nowMs + 1) !== undefined)
  );
}

/** Replaces the first regimen of a therapy without history, and keeps its planned steps. */
function replaceFirstRegimen(
  therapy: Therapy,
  edit: TherapyEdit,
  { nowMs, timeZone }: ZonedTime,
): Therapy {
  const previous = getRegimenAt(therapy, nowMs);
  const first = createFirstRegimen(edit, timeZone);
  const timing = { ...getSchedule(first), timeZone, firstDoseDateTime: first.firstDoseDateTime };
  const plannedSteps = therapy.regimens
    .slice(1)
    .filter((step) => getRegimenStartMs(step) > Math.max(nowMs + 1, getRegimenStartMs(first)))
    .map((step) => (isContinuation(step, previous) ? { ...step, ...timing } : step));
  const regimens = [first, ...plannedSteps];
  return spacePlannedSteps({ therapy: { ...therapy, ...edit.details, regimens }, logs: [] }, nowMs);
}

/** What the editor starts from: today's dosage, with the times that a new schedule would replace. */
export function getEditedRegimen(history: TherapyHistory, nowMs: number): Regimen {
  const current = getCurrentRegimen(history.therapy, nowMs);
  const upcoming = getCurrentRegimen(history.therapy, getScheduleChangeMs(history, nowMs));
  const hasSameFrequency = getDoseIntervalMs(current) === getDoseIntervalMs(upcoming);
  // Today's amount at tomorrow's frequency would be a regimen that nobody prescribed.
  return hasSameFrequency ? { ...current, ...getSchedule(upcoming) } : current;
}

function getScheduleStartMs(
  history: TherapyHistory,
  edit: TherapyEdit,
  fromMs: number,
  nowMs: number,
): number {
  const earliestMs = Math.max(fromMs, getEarliestChangeMs(history, nowMs));
  const defaultMs = Math.max(fromMs, getScheduleChangeMs(history, nowMs));
  if (edit.schedule.frequencyType === 'as_needed') return earliestMs;
  if (edit.firstDoseDateTime === undefined) return defaultMs;
  const { timeZone } = getRegimenAt(history.therapy, earliestMs);
  return resolveDateTime(edit.firstDoseDateTime, timeZone) < defaultMs ? earliestMs : defaultMs;
}

function isReduction(current: Dosage, next: Dosage): boolean {
  return next.doseUnit === current.doseUnit && next.doseAmount <= current.doseAmount;
}

function changeRegimens(
  history: TherapyHistory,
  edit: TherapyEdit,
  nowMs: number,
): Omit<EditResult, 'correctedLogs'> {
  const { logs } = history;
  const { timeZone } = getRegimenAt(history.therapy, nowMs);
  const fromMs = edit.mode === 'step' ? getDayStartMs(edit.changeDate, timeZone) : -Infinity;
  const referenceMs = Math.max(fromMs, nowMs);
  const reference =
    fromMs > nowMs ? getRegimenAt(history.therapy, fromMs) : getEditedRegimen(history, nowMs);
  const dosageStartMs = Math.max(fromMs, getDosageChangeMs(history, nowMs));
  const scheduleStartMs = getScheduleStartMs(history, edit, fromMs, nowMs);
  const changesFrequency = getDoseIntervalMs(reference) !== getDoseIntervalMs(edit.schedule);

  // When the frequency changes, only a smaller amount may reach the old schedule's remaining doses.
  // From 5 mg twice daily to 10 mg once daily, tonight's dose must stay 5 mg.
  let { therapy } = history;
  if (!changesFrequency || isReduction(reference, edit.dosage)) {
    therapy = changeDosage(therapy, edit.dosage, dosageStartMs, referenceMs);
  }
  if (changesFrequency) therapy = changeDosage(therapy, edit.dosage, scheduleStartMs);
  if (!edit.firstDoseDateTime && isSameSchedule(reference, edit.schedule)) return { therapy };

  therapy = changeSchedule(
    { therapy, logs },
    edit.schedule,
    scheduleStartMs,
    edit.firstDoseDateTime,
  );
  return { therapy, transition: getDoseTransition({ therapy, logs }, scheduleStartMs) };
}

function restartTherapy(
  history: TherapyHistory,
  edit: TherapyEdit,
  { nowMs, timeZone }: ZonedTime,
): EditResult {
  const { logs } = history;
  const startMs = Math.max(
    getDayStartMs(edit.changeDate, timeZone),
    getEarliestChangeMs(history, nowMs),
  );
  const resumed = { ...resumeTherapy(history.therapy, startMs, timeZone), ...edit.details };
  const dosed = changeDosage(resumed, edit.dosage, startMs);
  const therapy = changeSchedule(
    { therapy: dosed, logs },
    edit.schedule,
    startMs,
    edit.firstDoseDateTime,
  );
  return { therapy, correctedLogs: [], transition: getDoseTransition({ therapy, logs }, startMs) };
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
  if (edit.mode === 'edit' && isActive && !hasDoseHistory(history, edit.details.startDate, nowMs)) {
    return { therapy: replaceFirstRegimen(history.therapy, edit, time), correctedLogs: [] };
  }

  const detailed = { ...moveStartDate(history.therapy, edit.details.startDate), ...edit.details };
  // An ended therapy has no next dose, so a new dosage can only be a correction.
  if (!isActive) return correctDosage({ therapy: detailed, logs }, edit.dosage, nowMs);

  const { therapy, correctedLogs } = edit.correctsEarlierDoses
    ? correctDosage({ therapy: detailed, logs }, edit.dosage, nowMs)
    : { therapy: detailed, correctedLogs: [] };
  return { ...changeRegimens({ therapy, logs }, edit, nowMs), correctedLogs };
}
