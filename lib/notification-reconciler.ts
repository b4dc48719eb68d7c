import isEqual from 'lodash/isEqual';

import type { Reminder, ReminderSubject } from '@/data/reminder';
import { createNotificationPayload, type ReminderTextContext } from '@/lib/i18n/reminder-text';
import type { Notifier } from '@/lib/services';

type Reconciliation = {
  /** Soonest first. */
  plan: Reminder[];
  textContext: ReminderTextContext;
  isPermissionGranted: boolean;
  /** True for a notification that stays although it is not in `plan`. */
  shouldKeep: (subject: ReminderSubject) => boolean;
  /** True once `plan` is out of date. The reconciliation then stops before its next call. */
  isSuperseded: () => boolean;
};

function getFingerprint(
  { fireAt, repeat, subject }: Reminder,
  { localization, timeZone, isSyncEnabled }: ReminderTextContext,
): string {
  const { localeTag, deviceLocale } = localization;
  // The `fireAt` of a repeat advances daily, while its trigger stays the same.
  const trigger = repeat ?? fireAt;
  return JSON.stringify([
    trigger,
    subject,
    localeTag,
    deviceLocale.uses24HourClock,
    timeZone,
    isSyncEnabled,
  ]);
}

type NotificationReconciler = {
  /** Rejects with the first error of a `cancel` or `schedule` call, after making all others. */
  applyPlan(reconciliation: Reconciliation): Promise<void>;
  /** Makes the next `applyPlan` schedule every reminder again. */
  clearCache(): void;
};

/** Makes the platform's notifications equal to a plan, with a call for each difference only. */
export function createNotificationReconciler(notifier: Notifier): NotificationReconciler {
  // Starts empty, so each launch schedules everything again: after a force stop, Android has lost
  // its alarms but still lists their notifications as pending.
  const fingerprintsById = new Map<string, string>();

  async function updateReminder(
    reminder: Reminder,
    existingSubject: ReminderSubject | undefined,
    { textContext, isPermissionGranted }: Reconciliation,
  ): Promise<void> {
    const { id, fireAt, repeat, subject } = reminder;
    fingerprintsById.delete(id);
    try {
      if (!isPermissionGranted) return;
      const payload = createNotificationPayload(subject, textContext);
      const { scheduled } = await notifier.schedule(id, fireAt, repeat, payload);
      if (scheduled) fingerprintsById.set(id, getFingerprint(reminder, textContext));
    } finally {
      // A notification that could not be replaced must not fire with the previous amount.
      const isOutdated = existingSubject !== undefined && !isEqual(existingSubject, subject);
      if (isOutdated && !fingerprintsById.has(id)) await notifier.cancel(id);
    }
  }

  async function applyPlan(reconciliation: Reconciliation): Promise<void> {
    const { plan, textContext, shouldKeep, isSuperseded } = reconciliation;
    const notifications = await notifier.listNotifications();
    const subjectsById = new Map(notifications.map(({ id, subject }) => [id, subject]));
    const plannedIds = new Set(plan.map(({ id }) => id));
    for (const id of fingerprintsById.keys()) {
      if (!subjectsById.has(id)) fingerprintsById.delete(id);
    }

    const obsoleteNotifications = notifications.filter(
      ({ id, subject }) => !plannedIds.has(id) && !shouldKeep(subject),
    );
    const changedReminders = plan.filter(
      (reminder) => fingerprintsById.get(reminder.id) !== getFingerprint(reminder, textContext),
    );
    const errors: unknown[] = [];
    const collectError = (error: unknown): number => errors.push(error);

    // Cancelling first keeps the pending count within the platform's capacity.
    for (const { id } of obsoleteNotifications) {
      if (isSuperseded()) break;
      await notifier.cancel(id).catch(collectError);
    }
    for (const reminder of changedReminders) {
      if (isSuperseded()) break;
      const existingSubject = subjectsById.get(reminder.id);
      await updateReminder(reminder, existingSubject, reconciliation).catch(collectError);
    }
    if (errors.length > 0) throw errors[0];
  }

  return { applyPlan, clearCache: () => fingerprintsById.clear() };
}
