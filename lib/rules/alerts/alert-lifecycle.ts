import groupBy from 'lodash/groupBy';
import isEqual from 'lodash/isEqual';

import type { Alert } from '@/data/alert';
import type { CheckIn } from '@/data/check-in';
import type { Pet } from '@/data/pet';
import type { MonthlyPartitions } from '@/data/record';

import { type Episode, getPeakOccurrence, hasRecurredAfter, listEpisodes } from './alert-episodes';
import {
  type AlertChange,
  createAlertId,
  getAlertKey,
  getAlertMonth,
  isMoreSevere,
  sortByMergePriority,
} from './alert-records';
import { getReconciliationScope } from './alert-scope';
import { createTimeline, listOccurrences } from './alert-timeline';
import { createTombstone, formatTimestamp, getNextUpdatedAt } from '../records';

type ReconcileInput = {
  pet: Pet;
  /** All of the pet's live check-ins, ascending by date. */
  checkIns: CheckIn[];
  /** The pet's stored alerts. A partition that changes must be replaced, never mutated. */
  alerts: MonthlyPartitions<Alert>;
  /** The earliest date whose check-in changed. After a species change, the first check-in's. */
  fromDate: string;
  /** The latest date whose check-in changed. Without it, every later check-in is evaluated. */
  throughDate?: string;
  nowMs: number;
};

type AlertStatus = Pick<Alert, 'state' | 'resolvedBy' | 'resolvedDate' | 'resolvedCheckIn'>;

/**
 * The writes that bring the stored alerts in line with the check-ins and the owner's actions.
 * It groups the check-ins that meet each condition into episodes and keeps one alert for each
 * episode, so it returns nothing for data that is already reconciled.
 */
export function reconcileAlerts(input: ReconcileInput): AlertChange[] {
  const { pet, checkIns, alerts, fromDate, throughDate, nowMs } = input;
  const timeline = createTimeline(checkIns, pet.species);
  const scope = getReconciliationScope({ timeline, alerts, fromDate, throughDate });
  const occurrencesByKey = groupBy(listOccurrences(timeline, scope.range), ({ key }) => key);
  const alertsByKey = groupBy(scope.alerts, getAlertKey);

  return Object.keys({ ...occurrencesByKey, ...alertsByKey }).flatMap((key) => {
    const storedAlerts = alertsByKey[key] ?? [];
    const episodes = listEpisodes({
      timeline,
      range: scope.range,
      occurrences: occurrencesByKey[key] ?? [],
      alerts: storedAlerts,
    });
    return listChanges(episodes, storedAlerts, alerts, nowMs);
  });
}

/** Pairs the episodes and stored alerts of one key, and deletes each alert without an episode. */
function listChanges(
  episodes: Episode[],
  storedAlerts: Alert[],
  partitions: MonthlyPartitions<Alert>,
  nowMs: number,
): AlertChange[] {
  const changes: AlertChange[] = [];
  const unpairedAlerts = sortByMergePriority(storedAlerts);

  // Newest first: when a correction splits an episode, the latest part keeps the stored alert.
  for (const episode of [...episodes].reverse()) {
    const storedAlert = episode.ownerResolvedAlert ?? findOverlappingAlert(episode, unpairedAlerts);
    if (storedAlert) unpairedAlerts.splice(unpairedAlerts.indexOf(storedAlert), 1);

    const alert = buildAlert(episode, storedAlert, partitions, nowMs);
    if (isEqual(alert, storedAlert)) continue;

    // The previous record is a tombstone when a deleted alert is raised again.
    const month = getAlertMonth(alert);
    const updatedAt = getNextUpdatedAt(partitions[month]?.[alert.id], nowMs);
    changes.push({ month, record: { ...alert, updatedAt } });
  }

  for (const alert of unpairedAlerts) {
    changes.push({ month: getAlertMonth(alert), record: createTombstone(alert, nowMs) });
  }
  return changes;
}

function findOverlappingAlert({ occurrences }: Episode, alerts: Alert[]): Alert | undefined {
  const startDate = occurrences[0].checkIn.date;
  const endDate = occurrences[occurrences.length - 1].checkIn.date;
  return alerts.find((alert) => alert.raisedDate <= endDate && alert.lastMetDate >= startDate);
}

/** The alert that describes `episode`, with the id and timestamps of `storedAlert` if given. */
function buildAlert(
  episode: Episode,
  storedAlert: Alert | undefined,
  partitions: MonthlyPartitions<Alert>,
  nowMs: number,
): Alert {
  const first = episode.occurrences[0];
  const last = episode.occurrences[episode.occurrences.length - 1];
  const peak = getPeakOccurrence(episode);
  return {
    id: storedAlert?.id ?? createAlertId(first.checkIn, first.condition, partitions),
    createdAt: storedAlert?.createdAt ?? formatTimestamp(nowMs),
    updatedAt: storedAlert?.updatedAt ?? formatTimestamp(nowMs),
    petId: first.checkIn.petId,
    raisedDate: first.checkIn.date,
    findingDate: peak.checkIn.date,
    lastMetDate: last.checkIn.date,
    ...peak.condition,
    ...getAlertStatus(episode, storedAlert),
  };
}

function getAlertStatus(episode: Episode, storedAlert: Alert | undefined): AlertStatus {
  if (episode.ownerResolvedAlert) {
    const { resolvedDate, resolvedCheckIn } = episode.ownerResolvedAlert;
    return { state: 'resolved', resolvedBy: 'owner', resolvedDate, resolvedCheckIn };
  }
  if (episode.recoveryDate) {
    return { state: 'resolved', resolvedBy: 'recovery', resolvedDate: episode.recoveryDate };
  }
  const isStillAcknowledged =
    storedAlert?.state === 'acknowledged' &&
    !isMoreSevere(getPeakOccurrence(episode).condition, storedAlert) &&
    !hasRecurredAfter(episode, storedAlert.lastMetDate);
  return { state: isStillAcknowledged ? 'acknowledged' : 'new' };
}
