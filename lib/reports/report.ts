import orderBy from 'lodash/orderBy';
import sortBy from 'lodash/sortBy';

import type { Alert } from '@/data/alert';
import type { CheckIn } from '@/data/check-in';
import type { Pet } from '@/data/pet';
import type { DateRange } from '@/data/record';
import type { Symptom } from '@/data/symptom';
import { type Regimen, type Therapy, THERAPY_KINDS } from '@/data/therapy';
import { type EffectRating, SIDE_EFFECT_SEVERITIES, type SideEffect } from '@/data/therapy-effects';
import type { WeightEntry } from '@/data/weight';
import { getSeverityRank, isOpenAlert } from '@/lib/rules/alerts/alert-records';
import { sliceByDateRange } from '@/lib/rules/dated-records';
import { type DoseSummary, summarizeDoses } from '@/lib/rules/doses/adherence';
import { listDoseEntries } from '@/lib/rules/doses/dose-entries';
import type { TherapyHistory } from '@/lib/rules/doses/dose-logs';
import {
  calculateTherapyCorrelation,
  listConcurrentTherapies,
  type TherapyCorrelation,
} from '@/lib/rules/insights/therapy-correlation';
import { getCurrentRegimen, isTherapyActive } from '@/lib/rules/therapies/regimens';
import { getDayEndMs } from '@/lib/rules/time/calendar-date';
import type { ZonedTime } from '@/lib/rules/time/wall-clock';
import { calculateWeightChangeKg } from '@/lib/rules/weights';

type TherapyEffects = { ratings: EffectRating[]; sideEffects: SideEffect[] };

/**
 * A pet's whole history, except that the dose logs need only cover `getAdherenceLogRange`. Dated
 * records ascend by date.
 */
export type PetRecords = {
  pet: Pet;
  checkIns: CheckIn[];
  weights: WeightEntry[];
  symptoms: Symptom[];
  alerts: Alert[];
  therapies: (TherapyHistory & TherapyEffects)[];
};

/** `regimen` and `isActive` describe the end of the report's range. */
export type TherapyReport = TherapyEffects & {
  therapy: Therapy;
  regimen: Regimen;
  isActive: boolean;
  doses: DoseSummary;
  correlation: TherapyCorrelation;
  concurrentTherapies: Therapy[];
  /** May precede the range. */
  latestRating: EffectRating | undefined;
  /** The latest of the most severe side effects. */
  worstSideEffect: SideEffect | undefined;
};

/** The records and figures of `range`. Therapies and alerts are ordered by relevance to a vet. */
export type Report = Omit<PetRecords, 'therapies'> & {
  range: DateRange;
  therapies: TherapyReport[];
  /** May precede the range. */
  latestWeight: WeightEntry | undefined;
  weightChangeKg: number | null;
};

export function isTherapyInRange({ startDate, endDate }: Therapy, range: DateRange): boolean {
  return startDate <= range.endDate && (!endDate || endDate >= range.startDate);
}

/** True if `alert` was open on any day of `range`. */
export function isAlertInRange({ raisedDate, resolvedDate }: Alert, range: DateRange): boolean {
  return raisedDate <= range.endDate && (!resolvedDate || resolvedDate >= range.startDate);
}

function findLatestRecord<T extends { date: string }>(
  records: T[],
  endDate: string,
): T | undefined {
  return records.findLast(({ date }) => date <= endDate);
}

function getSideEffectRank(sideEffect: SideEffect | undefined): number {
  return sideEffect ? SIDE_EFFECT_SEVERITIES.indexOf(sideEffect.severity) : -1;
}

function listTherapyReports(
  { therapies, checkIns }: PetRecords,
  range: DateRange,
  { nowMs, timeZone }: ZonedTime,
): TherapyReport[] {
  const endMs = Math.min(nowMs, getDayEndMs(range.endDate, timeZone) - 1);
  const startedTherapies = therapies
    .map(({ therapy }) => therapy)
    .filter(({ startDate }) => startDate <= range.endDate);

  return therapies
    .filter(({ therapy }) => isTherapyInRange(therapy, range))
    .map((history) => {
      const { therapy, ratings } = history;
      const sideEffects = sliceByDateRange(history.sideEffects, range);
      return {
        therapy,
        regimen: getCurrentRegimen(therapy, endMs),
        isActive: isTherapyActive(therapy, endMs),
        doses: summarizeDoses(listDoseEntries(history, range, nowMs)),
        correlation: calculateTherapyCorrelation(history, checkIns, range, nowMs),
        concurrentTherapies: listConcurrentTherapies(therapy, startedTherapies),
        ratings: sliceByDateRange(ratings, range),
        latestRating: findLatestRecord(ratings, range.endDate),
        sideEffects,
        worstSideEffect: sortBy(sideEffects, getSideEffectRank).at(-1),
      };
    });
}

export function createReport(records: PetRecords, range: DateRange, time: ZonedTime): Report {
  const therapies = sortBy(listTherapyReports(records, range, time), [
    ({ isActive }) => !isActive,
    ({ worstSideEffect }) => -getSideEffectRank(worstSideEffect),
    ({ therapy }) => THERAPY_KINDS.indexOf(therapy.kind),
  ]);
  const alerts = orderBy(
    records.alerts.filter((alert) => isAlertInRange(alert, range)),
    [isOpenAlert, getSeverityRank, 'findingDate'],
    ['desc', 'desc', 'desc'],
  );
  return {
    pet: records.pet,
    range,
    checkIns: sliceByDateRange(records.checkIns, range),
    symptoms: sliceByDateRange(records.symptoms, range),
    weights: sliceByDateRange(records.weights, range),
    latestWeight: findLatestRecord(records.weights, range.endDate),
    weightChangeKg: calculateWeightChangeKg(records.weights, range),
    therapies,
    alerts,
  };
}
