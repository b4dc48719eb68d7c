import groupBy from 'lodash/groupBy';
import isEqual from 'lodash/isEqual';

import type { Alert } from '@/data/alert';
import type { MonthlyPartitions } from '@/data/record';
import { type Symptom, URGENT_SIGNS, type UrgentSign } from '@/data/symptom';
import type { WeightEntry } from '@/data/weight';

import {
  type AlertChange,
  getAlertMonth,
  isCheckInAlert,
  sortByMergePriority,
} from './alert-records';
import { createTombstone, formatTimestamp, getNextUpdatedAt, listLiveRecords } from '../records';
import { listWeightAlerts } from './weight-alerts';

type HealthAlertInput = {
  /** Ascending by date. */
  weights: WeightEntry[];
  symptoms: Symptom[];
  alerts: MonthlyPartitions<Alert>;
  nowMs: number;
};

export function isUrgentSign(sign: string | undefined): sign is UrgentSign {
  return URGENT_SIGNS.some((urgentSign) => urgentSign === sign);
}

/** One alert per urgent symptom. It keeps its id and state when the symptom's date is corrected. */
function listSignAlerts(symptoms: Symptom[], storedAlerts: Alert[], createdAt: string): Alert[] {
  const alertsBySymptomId: Record<string, Alert[] | undefined> = groupBy(
    storedAlerts,
    'figures.symptomId',
  );
  return symptoms.flatMap(({ id: symptomId, petId, date, sign }): Alert[] => {
    if (!isUrgentSign(sign)) return [];
    const dates = { raisedDate: date, findingDate: date, lastMetDate: date };
    const storedAlert = alertsBySymptomId[symptomId]?.find(({ category }) => category === sign);
    if (storedAlert) return [{ ...storedAlert, ...dates }];
    return [
      {
        ...dates,
        id: [petId, date, 'consult_vet', sign, symptomId].join(':'),
        petId,
        rule: 'consult_vet',
        category: sign,
        severity: 'consult_vet',
        figures: { symptomId },
        state: 'new',
        createdAt,
        updatedAt: createdAt,
      },
    ];
  });
}

/** The writes that bring the urgent-sign and weight alerts in line with their records. */
export function reconcileHealthAlerts({
  weights,
  symptoms,
  alerts,
  nowMs,
}: HealthAlertInput): AlertChange[] {
  const storedAlerts = sortByMergePriority(
    Object.values(alerts)
      .flatMap((partition) => listLiveRecords(partition))
      .filter((alert) => !isCheckInAlert(alert)),
  );
  const createdAt = formatTimestamp(nowMs);
  const expectedAlerts = [
    ...listSignAlerts(symptoms, storedAlerts, createdAt),
    ...listWeightAlerts({ weights, storedAlerts, alerts, createdAt }),
  ];
  const expectedIds = new Set(expectedAlerts.map(({ id }) => id));

  const updates = expectedAlerts.flatMap((alert): AlertChange[] => {
    const month = getAlertMonth(alert);
    const storedRecord = alerts[month]?.[alert.id];
    if (isEqual(alert, storedRecord)) return [];
    return [{ month, record: { ...alert, updatedAt: getNextUpdatedAt(storedRecord, nowMs) } }];
  });
  const deletions = storedAlerts
    .filter(({ id }) => !expectedIds.has(id))
    .map((alert) => ({ month: getAlertMonth(alert), record: createTombstone(alert, nowMs) }));
  return [...updates, ...deletions];
}
