import type { DoseLog, DoseLogStatus } from '@/data/dose-log';
import type { BaseRecord } from '@/data/record';
import type { Dosage, Therapy } from '@/data/therapy';

import { getDoseTimestamp, listDosesInSpan, type ScheduledDose } from '../dose-schedule';
import { formatTimestamp } from '../records';
import { getDoseIntervalMs, getRegimenAt } from '../therapies/regimens';
import { getImmediateChangeMs } from '../therapies/schedule-change';
import { getCalendarDate } from '../time/calendar-date';
import { DAY_MS } from '../time/durations';
import type { ZonedTime } from '../time/wall-clock';

export type DoseLogDraft = Omit<DoseLog, keyof BaseRecord>;

/** What the owner states about a dose. An omitted field keeps its value. */
export type DoseDetails = { status: DoseLogStatus } & Partial<
  Pick<DoseLog, 'givenAt' | 'doseAmount' | 'note'>
>;

function getDosageFields({
  doseAmount,
  doseUnit,
  costPerDoseMinor,
}: Dosage): Pick<DoseLog, 'doseAmount' | 'doseUnit' | 'costMinor'> {
  return { doseAmount, doseUnit, costMinor: costPerDoseMinor };
}

/**
 * The time to record for a dose logged with one tap. That is now, unless the dose is so old that
 * the tap must be a correction: a day and a full interval have passed, or the next dose has come due.
 */
export function getDefaultGivenMs(therapy: Therapy, scheduledMs: number, nowMs: number): number {
  const intervalMs = getDoseIntervalMs(getRegimenAt(therapy, scheduledMs));
  const isCorrection =
    nowMs - scheduledMs >= Math.max(DAY_MS, intervalMs) ||
    listDosesInSpan(therapy, { startMs: scheduledMs + 1, endMs: nowMs + 1 }).length > 0;
  return isCorrection ? scheduledMs : nowMs;
}

export function createScheduledDraft(
  dose: ScheduledDose,
  givenMs: number,
  nowMs: number,
): DoseLogDraft {
  return {
    ...getDosageFields(dose.regimen),
    therapyId: dose.therapyId,
    date: dose.date,
    scheduledAt: getDoseTimestamp(dose),
    status: 'given',
    loggedAt: formatTimestamp(nowMs),
    givenAt: formatTimestamp(givenMs),
  };
}

export function createAsNeededDraft(
  therapy: Therapy,
  { nowMs, timeZone }: ZonedTime,
): DoseLogDraft {
  return {
    ...getDosageFields(getRegimenAt(therapy, getImmediateChangeMs(therapy, nowMs))),
    therapyId: therapy.id,
    date: getCalendarDate(nowMs, timeZone),
    status: 'given',
    loggedAt: formatTimestamp(nowMs),
    givenAt: formatTimestamp(nowMs),
  };
}

/** The cost of `newAmount`, given that `doseAmount` costs `costMinor`. */
export function scaleCost(
  costMinor: number | undefined,
  doseAmount: number,
  newAmount: number,
): number | undefined {
  return costMinor && Math.round((costMinor * newAmount) / doseAmount);
}

/** The cost follows the amount, and an as-needed dose's date follows the time given. */
export function applyDoseDetails(
  draft: DoseLogDraft,
  details: DoseDetails,
  timeZone: string,
): DoseLogDraft {
  const {
    status,
    doseAmount = draft.doseAmount,
    givenAt = draft.givenAt ?? draft.loggedAt,
  } = details;
  const isDateFixed = draft.scheduledAt !== undefined || givenAt === draft.givenAt;
  return {
    ...draft,
    ...details,
    doseAmount,
    date: isDateFixed ? draft.date : getCalendarDate(Date.parse(givenAt), timeZone),
    givenAt: status === 'skipped' ? undefined : givenAt,
    costMinor: scaleCost(draft.costMinor, draft.doseAmount, doseAmount),
  };
}
