import sortBy from 'lodash/sortBy';

import { alertSchema } from '@/data/alert';
import { tombstoneSchema } from '@/data/record';
import { reconcileAlerts } from '@/lib/rules/alerts/alert-lifecycle';
import { markAlertAcknowledged, markAlertResolved } from '@/lib/rules/alerts/alert-owner-actions';
import { getAlertMonth, isOpenAlert } from '@/lib/rules/alerts/alert-records';
import { isLiveRecord, listLiveRecords } from '@/lib/rules/records';
import { createCheckIn, DEFAULT_PET_ID, getDateOfDay } from '@/test/support/check-in-factory';

/** One pet on one phone. It calls the lifecycle in the way that the store does. */
export class AlertHarness {
  checkIns = [];
  alerts = {};
  nowMs = Date.parse('2027-03-20T12:00:00.000Z');

  constructor({ species = 'dog', totals = [] } = {}) {
    this.pet = { id: DEFAULT_PET_ID, name: 'Biscuit', species };
    this.saveTotals(1, totals);
  }

  /** Saves one total a day from `startDay` on. `null` skips a day. */
  saveTotals(startDay, totals) {
    totals.forEach((total, index) => {
      if (total !== null) this.saveCheckIn(startDay + index, { total });
    });
  }

  saveCheckIn(day, fields) {
    this.writeCheckIn(day, fields);
    return this.reconcileDays(day, day);
  }

  deleteCheckIn(day) {
    this.checkIns = this.checkIns.filter(({ date }) => date !== getDateOfDay(day));
    return this.reconcileDays(day, day);
  }

  /** Stores a check-in without reconciling. */
  writeCheckIn(day, fields) {
    const updatedAt = new Date(this.advanceClock()).toISOString();
    this.storeCheckIn(createCheckIn({ date: getDateOfDay(day), updatedAt, ...fields }));
  }

  reconcileDays(fromDay, throughDay) {
    const changes = reconcileAlerts({
      pet: this.pet,
      checkIns: this.checkIns,
      alerts: this.alerts,
      fromDate: getDateOfDay(fromDay),
      throughDate: throughDay === undefined ? undefined : getDateOfDay(throughDay),
      nowMs: this.advanceClock(),
    });
    for (const { month, record } of changes) {
      const schema = isLiveRecord(record) ? alertSchema : tombstoneSchema;
      this.storeAlert(month, schema.parse(JSON.parse(JSON.stringify(record))));
    }
    return changes;
  }

  acknowledgeAlert(alert) {
    this.storeAlert(getAlertMonth(alert), markAlertAcknowledged(alert, this.advanceClock()));
  }

  resolveAlert(alert, today = this.checkIns.at(-1).date) {
    const input = { alert, checkIns: this.checkIns, today, nowMs: this.advanceClock() };
    this.storeAlert(getAlertMonth(alert), markAlertResolved(input));
  }

  /** Copies each record of `source` that has a later `updatedAt`, without reconciling. */
  pullRecords(source) {
    for (const checkIn of source.checkIns) {
      const local = this.checkIns.find(({ id }) => id === checkIn.id);
      if (!local || local.updatedAt < checkIn.updatedAt) this.storeCheckIn(checkIn);
    }
    for (const [month, partition] of Object.entries(source.alerts)) {
      for (const record of Object.values(partition)) {
        const local = this.alerts[month]?.[record.id];
        if (!local || local.updatedAt < record.updatedAt) this.storeAlert(month, record);
      }
    }
  }

  /** The live alerts of `rule`, or of every rule, oldest first. */
  listAlerts(rule) {
    const alerts = Object.values(this.alerts).flatMap((partition) => listLiveRecords(partition));
    return sortBy(
      alerts.filter((alert) => !rule || alert.rule === rule),
      ['raisedDate', 'rule', 'category'],
    );
  }

  listOpenAlerts(rule) {
    return this.listAlerts(rule).filter(isOpenAlert);
  }

  getOpenAlert(rule) {
    return this.listOpenAlerts(rule)[0];
  }

  storeCheckIn(checkIn) {
    const others = this.checkIns.filter(({ id }) => id !== checkIn.id);
    this.checkIns = Object.freeze(sortBy([...others, checkIn], 'date'));
  }

  storeAlert(month, record) {
    const partition = Object.freeze({ ...this.alerts[month], [record.id]: Object.freeze(record) });
    this.alerts = Object.freeze({ ...this.alerts, [month]: partition });
  }

  advanceClock() {
    this.nowMs += 1000;
    return this.nowMs;
  }
}

/** A harness whose open `critical_total` alert is acknowledged. */
export function createAcknowledgedHarness(totals) {
  const harness = new AlertHarness({ totals });
  harness.acknowledgeAlert(harness.getOpenAlert('critical_total'));
  return harness;
}
