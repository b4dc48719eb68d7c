import groupBy from 'lodash/groupBy';
import max from 'lodash/max';
import sortBy from 'lodash/sortBy';

import type { Alert } from '@/data/alert';
import type { CheckIn } from '@/data/check-in';
import type { MonthlyPartitions, RecordTable } from '@/data/record';

import { ALERT_LOOKBACK_CHECK_IN_COUNT, ALERT_LOOKBACK_DAYS } from '../alert-conditions';
import { RECOVERY_CHECK_IN_COUNT } from './alert-episodes';
import { getAlertKey, isCheckInAlert, isMoreSevere, isOpenAlert } from './alert-records';
import { type IndexRange, listOccurrences, type Occurrence, type Timeline } from './alert-timeline';
import { countRecordsBefore, countRecordsThrough } from '../dated-records';
import { listLiveRecords } from '../records';
import { addDays, isDateInRange } from '../time/calendar-date';

/** The check-ins to evaluate again, and the stored alerts that the result can change. */
type Scope = { range: IndexRange; alerts: Alert[] };

type ScopeInput = {
  timeline: Timeline;
  alerts: MonthlyPartitions<Alert>;
  fromDate: string;
  throughDate?: string;
};

type PartitionSummary = { alerts: Alert[]; hasOpenAlert: boolean; maxLastMetDate: string };

const MIN_DATE = '0000-01-01';
const MAX_DATE = '9999-12-31';

/** Partitions are immutable, so a summary is valid for as long as its partition exists. */
const partitionSummaryCache = new WeakMap<RecordTable<Alert>, PartitionSummary>();

/**
 * Limits a reconciliation to what the changed dates can affect. That relies on the alerts of the
 * earlier check-ins, so the scope is the whole history when those alerts are inconsistent, as they
 * can be after a sync merge or an interrupted write.
 */
export function getReconciliationScope({
  timeline,
  alerts,
  fromDate,
  throughDate,
}: ScopeInput): Scope {
  const { checkIns } = timeline;
  const scope = createScope(checkIns, alerts, {
    startIndex: countRecordsBefore(checkIns, fromDate),
    endIndex: throughDate ? getFirstUnaffectedIndex(checkIns, throughDate) : checkIns.length,
  });
  return isScopeConsistent(timeline, scope)
    ? scope
    : createScope(checkIns, alerts, { startIndex: 0, endIndex: checkIns.length });
}

/** The index of the first check-in whose conditions read nothing on or before `changedDate`. */
function getFirstUnaffectedIndex(checkIns: CheckIn[], changedDate: string): number {
  const index = Math.max(
    countRecordsThrough(checkIns, addDays(changedDate, ALERT_LOOKBACK_DAYS)),
    countRecordsThrough(checkIns, changedDate) + ALERT_LOOKBACK_CHECK_IN_COUNT,
  );
  return Math.min(index, checkIns.length);
}

/** Selects every open alert, and the resolved ones that an occurrence in `range` could extend. */
function createScope(
  checkIns: CheckIn[],
  partitions: MonthlyPartitions<Alert>,
  range: IndexRange,
): Scope {
  const startDate = getMarginStartDate(checkIns, range);
  const endDate = checkIns[range.endIndex + RECOVERY_CHECK_IN_COUNT - 1]?.date ?? MAX_DATE;
  const alerts = Object.values(partitions)
    .map(getPartitionSummary)
    .filter((summary) => summary.hasOpenAlert || summary.maxLastMetDate >= startDate)
    .flatMap((summary) => summary.alerts)
    .filter(
      (alert) =>
        isOpenAlert(alert) || (alert.lastMetDate >= startDate && alert.raisedDate <= endDate),
    );
  return { range, alerts };
}

/** An alert that was last met before this date has recovered before `range` starts. */
function getMarginStartDate(checkIns: CheckIn[], range: IndexRange): string {
  return checkIns[range.startIndex - RECOVERY_CHECK_IN_COUNT]?.date ?? MIN_DATE;
}

function getPartitionSummary(partition: RecordTable<Alert>): PartitionSummary {
  const cachedSummary = partitionSummaryCache.get(partition);
  if (cachedSummary) return cachedSummary;

  const alerts = listLiveRecords(partition).filter(isCheckInAlert);
  const summary = {
    alerts,
    hasOpenAlert: alerts.some(isOpenAlert),
    maxLastMetDate: max(alerts.map((alert) => alert.lastMetDate)) ?? MIN_DATE,
  };
  partitionSummaryCache.set(partition, summary);
  return summary;
}

/** Whether the stored alerts agree with each other and with the check-ins just before `range`. */
function isScopeConsistent(timeline: Timeline, { range, alerts }: Scope): boolean {
  const marginStartDate = getMarginStartDate(timeline.checkIns, range);
  const marginOccurrences = listOccurrences(timeline, {
    startIndex: Math.max(0, range.startIndex - RECOVERY_CHECK_IN_COUNT),
    endIndex: range.startIndex,
  });
  return (
    Object.values(groupBy(alerts, getAlertKey)).every(areAlertsDisjoint) &&
    alerts.filter(isOpenAlert).every((alert) => alert.lastMetDate >= marginStartDate) &&
    marginOccurrences.every((occurrence) =>
      alerts.some((alert) => includesOccurrence(alert, occurrence)),
    )
  );
}

/** Whether each of `alerts` ended before the next one was raised. */
function areAlertsDisjoint(alerts: Alert[]): boolean {
  const orderedAlerts = sortBy(alerts, (alert) => alert.raisedDate);
  return orderedAlerts.slice(1).every((alert, index) => {
    const previous = orderedAlerts[index];
    const previousEndDate = previous.resolvedCheckIn?.date ?? previous.lastMetDate;
    return !isOpenAlert(previous) && previousEndDate < alert.raisedDate;
  });
}

function includesOccurrence(alert: Alert, { key, checkIn, condition }: Occurrence): boolean {
  return (
    getAlertKey(alert) === key &&
    isDateInRange(checkIn.date, { startDate: alert.raisedDate, endDate: alert.lastMetDate }) &&
    !isMoreSevere(condition, alert)
  );
}
