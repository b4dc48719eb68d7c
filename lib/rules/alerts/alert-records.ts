import sortBy from 'lodash/sortBy';

import { type Alert, ALERT_SEVERITIES, type AlertCondition } from '@/data/alert';
import type { CheckIn } from '@/data/check-in';
import type { MonthlyPartitions, Tombstone } from '@/data/record';

import { findLiveRecord } from '../records';
import { getMonth } from '../time/calendar-date';

/** A record to write to `alerts[petId][month][record.id]`. */
export type AlertChange = { month: string; record: Alert | Tombstone };

const ID_DATE_PATTERN = /\d{4}-\d{2}-\d{2}/;
const STATE_PRIORITY: Alert['state'][] = ['new', 'acknowledged', 'resolved'];

/** The rule and category. A pet has at most one open alert for each key. */
export function getAlertKey({ rule, category }: AlertCondition): string {
  return category ? `${rule}:${category}` : rule;
}

/**
 * Derived from the record that raised the alert, so that two phones create the same record.
 * An alert keeps its id when a correction moves its `raisedDate`; a second alert raised on the
 * original date then takes a numeric suffix.
 */
export function createAlertId(
  { petId, date }: { petId: string; date: string },
  condition: AlertCondition,
  alerts: MonthlyPartitions<Alert>,
): string {
  const partition = alerts[getMonth(date)];
  const baseId = `${petId}:${date}:${getAlertKey(condition)}`;
  let id = baseId;
  for (let suffix = 2; findLiveRecord(partition, id); suffix += 1) id = `${baseId}:${suffix}`;
  return id;
}

/**
 * The partition that stores `alert`. It follows the date in the id, because a correction can move
 * `raisedDate`. An alert without a date in its id must have a constant `raisedDate`.
 */
export function getAlertMonth(alert: Alert): string {
  return getMonth(ID_DATE_PATTERN.exec(alert.id)?.[0] ?? alert.raisedDate);
}

/** When alerts merge, the one that comes first in this order is kept. */
export function sortByMergePriority(alerts: Alert[]): Alert[] {
  return sortBy(alerts, [({ state }) => STATE_PRIORITY.indexOf(state), 'id']);
}

export function isOpenAlert(alert: Alert): boolean {
  return alert.state !== 'resolved';
}

/** False for an alert that a record other than a check-in raised. */
export function isCheckInAlert(alert: Alert): boolean {
  switch (alert.rule) {
    case 'critical_total':
    case 'rapid_decline':
    case 'steady_decline':
    case 'gradual_decline':
    case 'category_low':
    case 'anomaly':
      return true;
    case 'consult_vet':
      return alert.category === 'total' || alert.category === 'appetite';
    case 'weight_loss':
      return false;
  }
}

/** A more severe condition has a higher rank. */
export function getSeverityRank({ severity }: AlertCondition): number {
  return ALERT_SEVERITIES.indexOf(severity);
}

export function isMoreSevere(left: AlertCondition, right: AlertCondition): boolean {
  return getSeverityRank(left) > getSeverityRank(right);
}

/** The score in `checkIn` that `alert` is about: its measure if it has one, else the total. */
export function getMonitoredScore(alert: Alert, checkIn: CheckIn): number {
  if (alert.rule === 'category_low') return checkIn[alert.category];
  return alert.category === 'appetite' ? checkIn.appetite : checkIn.total;
}
