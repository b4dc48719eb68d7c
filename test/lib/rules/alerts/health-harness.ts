import sortBy from 'lodash/sortBy';

import { type Alert, alertSchema } from '@/data/alert';
import type { MonthlyPartitions, RecordTable } from '@/data/record';
import type { Sign, Symptom } from '@/data/symptom';
import type { WeightEntry } from '@/data/weight';
import { markAlertAcknowledged, markAlertResolved } from '@/lib/rules/alerts/alert-owner-actions';
import { type AlertChange, getAlertMonth, isOpenAlert } from '@/lib/rules/alerts/alert-records';
import { reconcileHealthAlerts } from '@/lib/rules/alerts/health-alerts';
import { isNewerRecord } from '@/lib/rules/record-precedence';
import { createTombstone, getNextUpdatedAt, listLiveRecords } from '@/lib/rules/records';
import { DEFAULT_PET_ID as petId, getDateOfDay } from '@/test/support/check-in-factory';

/** One phone's weights, symptoms and alerts. As in the store, each write reconciles the alerts. */
export class HealthHarness {
  weights: RecordTable<WeightEntry> = {};
  symptoms: RecordTable<Symptom> = {};
  alerts: MonthlyPartitions<Alert> = {};
  nowMs = Date.parse('2027-09-01T00:00:00Z');

  constructor(weightsKgByDay: Record<number, number> = {}) {
    for (const [day, weightKg] of Object.entries(weightsKgByDay)) {
      this.saveWeight(Number(day), weightKg);
    }
  }

  /** Without `id`, saving a day again corrects its entry. */
  saveWeight(day: number, weightKg: number, id = `weight-${day}`): void {
    const updatedAt = getNextUpdatedAt(this.weights[id], this.nowMs);
    this.weights[id] = { id, petId, date: getDateOfDay(day), weightKg, updatedAt };
    this.reconcileAlerts();
  }

  deleteWeight(id: string): void {
    if (this.weights[id]) this.weights[id] = createTombstone(this.weights[id], this.nowMs);
    this.reconcileAlerts();
  }

  saveSymptom(day: number, sign: Sign | undefined, id = 'symptom-1'): void {
    const updatedAt = getNextUpdatedAt(this.symptoms[id], this.nowMs);
    this.symptoms[id] = { id, petId, date: getDateOfDay(day), sign, updatedAt };
    this.reconcileAlerts();
  }

  acknowledgeAlerts(): void {
    for (const alert of this.listOpenAlerts()) {
      const record = markAlertAcknowledged(alert, this.nowMs);
      this.writeAlert({ month: getAlertMonth(alert), record });
    }
  }

  resolveAlerts(): void {
    for (const alert of this.listOpenAlerts()) {
      const input = { alert, checkIns: [], today: '2027-09-01', nowMs: this.nowMs };
      this.writeAlert({ month: getAlertMonth(alert), record: markAlertResolved(input) });
    }
  }

  /** Takes the newer version of each record. Returns the alert writes that the merge caused. */
  mergeFrom(source: HealthHarness): AlertChange[] {
    for (const table of ['weights', 'symptoms'] as const) {
      for (const [id, record] of Object.entries(source[table])) {
        if (isNewerRecord(record, this[table][id])) this[table][id] = record;
      }
    }
    for (const [month, partition] of Object.entries(source.alerts)) {
      for (const [id, record] of Object.entries(partition)) {
        if (isNewerRecord(record, this.alerts[month]?.[id])) this.writeAlert({ month, record });
      }
    }
    return this.reconcileAlerts();
  }

  reconcileAlerts(): AlertChange[] {
    this.nowMs += 1000;
    const changes = reconcileHealthAlerts({
      weights: sortBy(listLiveRecords(this.weights), 'date', 'updatedAt', 'id'),
      symptoms: listLiveRecords(this.symptoms),
      alerts: this.alerts,
      nowMs: this.nowMs,
    });
    for (const change of changes) this.writeAlert(change);
    return changes;
  }

  /** Oldest first. Throws if an alert does not match its schema. */
  listAlerts(): Alert[] {
    const alerts = Object.values(this.alerts).flatMap((partition) => listLiveRecords(partition));
    return sortBy(alerts, 'raisedDate', 'id').map((alert) => alertSchema.parse(alert));
  }

  listOpenAlerts(): Alert[] {
    return this.listAlerts().filter(isOpenAlert);
  }

  /** Stores the record as JSON does, without its undefined fields. */
  private writeAlert({ month, record }: AlertChange): void {
    this.alerts[month] = { ...this.alerts[month], [record.id]: JSON.parse(JSON.stringify(record)) };
  }
}
