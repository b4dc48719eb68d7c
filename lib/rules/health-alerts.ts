import isEqual from 'lodash/isEqual';
import keyBy from 'lodash/keyBy';
import max from 'lodash/max';

import type { Alert } from '@/data/alert';
import type { MonthlyPartitions } from '@/data/record';
import { type Symptom, URGENT_SIGNS, type UrgentSign } from '@/data/symptom';
import type { WeightEntry } from '@/data/weight';

import type { AlertChange } from './alert-lifecycle';
import { getAlertMonth, isCheckInAlert } from './alert-records';
import { addDays } from './calendar-date';
import { sliceByDateRange } from './dated-records';
import { createTombstone, formatTimestamp, getNextUpdatedAt, listLiveRecords } from './records';

type HealthAlertInput = {
  /** Ascending by date. */
  weights: WeightEntry[];
  symptoms: Symptom[];
  alerts: MonthlyPartitions<Alert>;
  nowMs: number;
};

type StoredAlerts = Record<string, Alert | undefined>;

const WEIGHT_LOOKBACK_DAYS = 90;
const WEIGHT_LOSS_RATIO = 0.95;

/** Far below any scale's precision. It keeps binary rounding from hiding a loss of exactly 5%. */
const WEIGHT_TOLERANCE_KG = 1e-9;

export function isUrgentSign(sign: string | undefined): sign is UrgentSign {
  return URGENT_SIGNS.some((urgentSign) => urgentSign === sign);
}

function getNewAlertFields(nowMs: number): Pick<Alert, 'state' | 'createdAt' | 'updatedAt'> {
  const createdAt = formatTimestamp(nowMs);
  return { state: 'new', createdAt, updatedAt: createdAt };
}

/** One alert per urgent symptom. Only the owner resolves it. */
function listSignAlerts(symptoms: Symptom[], stored: StoredAlerts, nowMs: number): Alert[] {
  return symptoms.flatMap(({ id: symptomId, petId, date, sign }): Alert[] => {
    if (!isUrgentSign(sign)) return [];
    const id = [petId, date, 'consult_vet', sign, symptomId].join(':');
    const dates = { raisedDate: date, findingDate: date, lastMetDate: date };
    return [
      stored[id] ?? {
        ...getNewAlertFields(nowMs),
        ...dates,
        id,
        petId,
        rule: 'consult_vet',
        category: sign,
        severity: 'consult_vet',
        figures: { symptomId },
      },
    ];
  });
}

/** The highest weight of the prior 90 days, if `entry` is at least 5% below it. */
function findLossPeakKg(
  weights: WeightEntry[],
  { date, weightKg }: WeightEntry,
): number | undefined {
  const range = { startDate: addDays(date, -WEIGHT_LOOKBACK_DAYS), endDate: addDays(date, -1) };
  const peakKg = max(sliceByDateRange(weights, range).map((entry) => entry.weightKg)) ?? 0;
  return weightKg <= peakKg * WEIGHT_LOSS_RATIO + WEIGHT_TOLERANCE_KG ? peakKg : undefined;
}

/** One alert per run of low weights. A run ends at a normal weight, or where the owner resolved it. */
function listWeightAlerts(weights: WeightEntry[], stored: StoredAlerts, nowMs: number): Alert[] {
  const alertsById = new Map<string, Alert>();
  let current: Alert | undefined;

  for (const entry of weights) {
    const { petId, date, weightKg } = entry;
    if (current?.resolvedBy === 'owner' && date > current.lastMetDate) current = undefined;
    const peakWeightKg = findLossPeakKg(weights, entry);

    if (peakWeightKg === undefined) {
      if (current && current.resolvedBy !== 'owner') {
        alertsById.set(current.id, {
          ...current,
          state: 'resolved',
          resolvedBy: 'recovery',
          resolvedDate: date,
        });
      }
      current = undefined;
      continue;
    }

    const id = current?.id ?? [petId, date, 'weight_loss'].join(':');
    const storedAlert = stored[id];
    const keepsState = storedAlert !== undefined && storedAlert.resolvedBy !== 'recovery';
    current = {
      ...(current ??
        (keepsState ? storedAlert : { ...getNewAlertFields(nowMs), id, petId, raisedDate: date })),
      rule: 'weight_loss',
      category: undefined,
      severity: 'warning',
      findingDate: date,
      lastMetDate: storedAlert?.resolvedBy === 'owner' ? storedAlert.lastMetDate : date,
      figures: { weightKg, peakWeightKg },
    };
    alertsById.set(id, current);
  }
  return [...alertsById.values()];
}

function hasSameContent(left: Alert, right: Alert): boolean {
  const getContent = ({ state, findingDate, resolvedDate, figures }: Alert): unknown[] => [
    state,
    findingDate,
    resolvedDate,
    figures,
  ];
  return isEqual(getContent(left), getContent(right));
}

/** The writes that bring the urgent-sign and weight alerts in line with their records. */
export function reconcileHealthAlerts({
  weights,
  symptoms,
  alerts,
  nowMs,
}: HealthAlertInput): AlertChange[] {
  const storedAlerts = Object.values(alerts)
    .flatMap((partition) => listLiveRecords(partition))
    .filter((alert) => !isCheckInAlert(alert));
  const stored: StoredAlerts = keyBy(storedAlerts, 'id');
  const expectedAlerts = [
    ...listSignAlerts(symptoms, stored, nowMs),
    ...listWeightAlerts(weights, stored, nowMs),
  ];
  const expectedIds = new Set(expectedAlerts.map(({ id }) => id));

  const updates = expectedAlerts.flatMap((alert): AlertChange[] => {
    const storedAlert = stored[alert.id];
    if (storedAlert && hasSameContent(alert, storedAlert)) return [];
    const month = getAlertMonth(alert);
    return [
      {
        month,
        record: { ...alert, updatedAt: getNextUpdatedAt(alerts[month]?.[alert.id], nowMs) },
      },
    ];
  });
  const deletions = storedAlerts
    .filter(({ id }) => !expectedIds.has(id))
    .map((alert) => ({ month: getAlertMonth(alert), record: createTombstone(alert, nowMs) }));
  return [...updates, ...deletions];
}
