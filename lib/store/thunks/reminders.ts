import type { DoseLog, DoseLogStatus } from '@/data/dose-log';

import { reminderStatusChanged, rescheduleRequested } from '../reminders-slice';
import { settingsChanged } from '../settings-slice';
import type { AppThunk } from '../types';
import { type DoseKey, logScheduledDose } from './doses';

/** Shows the system prompt while that is possible, and the app's system settings after that. */
export function enableNotifications(): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { notifier, links }) => {
    if ((await notifier.permission()) === 'denied') {
      await links.openAppSettings();
      return;
    }
    dispatch(reminderStatusChanged({ permission: await notifier.requestPermission() }));
    dispatch(rescheduleRequested());
  };
}

export function openExactAlarmSettings(): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { notifier }) => {
    dispatch(settingsChanged({ hasOpenedExactAlarmSettings: true }));
    await notifier.openExactAlarmSettings?.();
    // An alarm stays inexact until it is scheduled again.
    dispatch(rescheduleRequested());
  };
}

/**
 * Returns the new log, or undefined if nothing was logged. Android can deliver a response again
 * at a later launch, which must not bring back a log that the owner has undone since.
 */
export function logDoseFromNotification(
  doseKey: DoseKey,
  status: DoseLogStatus,
): AppThunk<DoseLog | undefined> {
  return (dispatch, getState) => {
    const responseKey = [doseKey.therapyId, doseKey.scheduledAt, status].join();
    if (getState().settings.lastNotificationResponseKey === responseKey) return undefined;
    dispatch(settingsChanged({ lastNotificationResponseKey: responseKey }));
    return dispatch(logScheduledDose(doseKey, { status }));
  };
}
