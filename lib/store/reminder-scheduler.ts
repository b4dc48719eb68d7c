import differenceBy from 'lodash/differenceBy';

import type { Reminder } from '@/data/reminder';
import { getZonedTime } from '@/lib/clock';
import { getLocalization } from '@/lib/i18n/localization';
import {
  createNotificationPayload,
  getNotificationLabels,
  type ReminderTextContext,
} from '@/lib/i18n/reminder-text';
import {
  isAwaitingResponse,
  planReminders,
  type ReminderPlanInput,
} from '@/lib/rules/reminder-plan';
import { createSerialTask } from '@/lib/serial-task';
import type { NotificationPermission, Services, Unsubscribe } from '@/lib/services';

import type { AppStore } from './create-app-store';
import { reminderStatusChanged } from './reminders-slice';
import type { RootState } from './root-reducer';
import { selectLivingPets } from './selectors/pets';
import { selectReminderPlanInput } from './selectors/reminders';
import { selectStorageStatus } from './storage-slice';

const PLAN_INPUT_KEYS = [
  'storage',
  'settings',
  'pets',
  'checkIns',
  'therapies',
  'doseLogs',
] as const;

/**
 * Keeps the platform's notifications equal to the reminder plan: after each relevant change, at
 * launch and on foreground, but never before the stored data is loaded.
 */
export function startReminderScheduler(store: AppStore, services: Services): Unsubscribe {
  const { clock, lifecycle, notifier } = services;
  // Starts empty, so each launch schedules everything again: after a force stop, Android has lost
  // its alarms but still lists their notifications as pending.
  const fingerprintsById = new Map<string, string>();
  let previousState = store.getState();
  let removedPetIds: string[] = [];
  let shouldRequestPermission = false;

  async function getPermission(plan: Reminder[]): Promise<NotificationPermission> {
    const permission = await notifier.permission();
    if (permission !== 'undetermined' || plan.length === 0 || !shouldRequestPermission)
      return permission;
    shouldRequestPermission = false;
    return notifier.requestPermission();
  }

  async function cancelObsolete(plan: Reminder[], input: ReminderPlanInput): Promise<void> {
    for (const petId of removedPetIds.splice(0)) await notifier.cancelAllForPet(petId);

    const plannedIds = new Set(plan.map(({ id }) => id));
    const notifications = await notifier.listNotifications();
    const existingIds = new Set(notifications.map(({ id }) => id));
    for (const id of fingerprintsById.keys()) {
      if (!plannedIds.has(id) || !existingIds.has(id)) fingerprintsById.delete(id);
    }
    for (const { id, subject } of notifications) {
      if (!plannedIds.has(id) && !isAwaitingResponse(subject, input)) await notifier.cancel(id);
    }
  }

  async function scheduleChanged(plan: Reminder[], context: ReminderTextContext): Promise<void> {
    const { localization, timeZone } = context;
    const textKey = [
      localization.localeTag,
      localization.deviceLocale.uses24HourClock,
      timeZone,
    ].join();
    const changes = plan
      .map((reminder) => ({ reminder, fingerprint: textKey + JSON.stringify(reminder) }))
      .filter(({ reminder, fingerprint }) => fingerprintsById.get(reminder.id) !== fingerprint);
    if (changes.length > 0) await notifier.setLabels(getNotificationLabels(localization));

    for (const { reminder, fingerprint } of changes) {
      const { id, fireAt, repeat, subject } = reminder;
      const { scheduled } = await notifier.schedule(
        id,
        fireAt,
        repeat,
        createNotificationPayload(subject, context),
      );
      if (scheduled) fingerprintsById.set(id, fingerprint);
    }
  }

  async function reconcileReminders(state: RootState): Promise<void> {
    const time = getZonedTime(clock);
    const input = selectReminderPlanInput(state, time, notifier.capacity);
    const plan = planReminders(input);
    const permission = await getPermission(plan);
    store.dispatch(reminderStatusChanged({ permission, hasPlannedReminders: plan.length > 0 }));

    await cancelObsolete(plan, input);
    if (permission !== 'granted') return;
    const localization = getLocalization(state.settings.language, services.getDeviceLocale());
    await scheduleChanged(plan, { localization, timeZone: time.timeZone });
  }

  const requestReconciliation = createSerialTask(async () => {
    if (selectStorageStatus(store.getState()) !== 'ready') return;
    const hasFailure = await reconcileReminders(store.getState()).then(
      () => false,
      () => true,
    );
    store.dispatch(reminderStatusChanged({ hasFailure }));
  });

  function handleStateChange(): void {
    const [previous, state] = [previousState, store.getState()];
    previousState = state;
    const isRescheduleRequested = state.reminders.generation !== previous.reminders.generation;
    if (!isRescheduleRequested && PLAN_INPUT_KEYS.every((key) => state[key] === previous[key]))
      return;

    if (isRescheduleRequested) fingerprintsById.clear();
    const hasReminderEdit =
      state.therapies !== previous.therapies ||
      state.settings.checkInReminder !== previous.settings.checkInReminder;
    if (hasReminderEdit && selectStorageStatus(previous) === 'ready')
      shouldRequestPermission = true;
    removedPetIds = removedPetIds.concat(
      differenceBy(selectLivingPets(previous), selectLivingPets(state), 'id').map(({ id }) => id),
    );
    void requestReconciliation();
  }

  const subscriptions = [
    store.subscribe(handleStateChange),
    lifecycle.subscribe((event) => {
      if (event === 'foreground') void requestReconciliation();
    }),
  ];
  void requestReconciliation();
  return () => subscriptions.forEach((unsubscribe) => unsubscribe());
}
