import type { Alert } from '@/data/alert';
import { type CheckIn, MAX_TOTAL } from '@/data/check-in';

import { getMonitoredScore, isOpenAlert } from './alert-records';
import { getNextUpdatedAt } from '../records';

type ResolveInput = { alert: Alert; checkIns: CheckIn[]; today: string; nowMs: number };

/** Returns `alert` itself unless its state is `new`. */
export function markAlertAcknowledged(alert: Alert, nowMs: number): Alert {
  if (alert.state !== 'new') return alert;
  return { ...alert, state: 'acknowledged', updatedAt: getNextUpdatedAt(alert, nowMs) };
}

/** Resolves `alert` on the owner's request. Returns `alert` itself if it is already resolved. */
export function markAlertResolved({ alert, checkIns, today, nowMs }: ResolveInput): Alert {
  if (!isOpenAlert(alert)) return alert;

  const checkIn = checkIns.findLast(({ date }) => date === alert.lastMetDate);
  // Sync can deliver an alert before its check-in. Any score for that date then counts as worse.
  const score = checkIn ? getMonitoredScore(alert, checkIn) : MAX_TOTAL;
  return {
    ...alert,
    state: 'resolved',
    resolvedBy: 'owner',
    resolvedDate: today,
    resolvedCheckIn: { date: alert.lastMetDate, score },
    updatedAt: getNextUpdatedAt(alert, nowMs),
  };
}
