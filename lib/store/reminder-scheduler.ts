import differenceBy from 'lodash/differenceBy';

import type { Reminder } from '@/data/reminder';
import { getToday, getZonedTime } from '@/lib/clock';
import { getLocalization, type Localization } from '@/lib/i18n/localization';
import { getNotificationLabels } from '@/lib/i18n/reminder-text';
import { createNotificationReconciler } from '@/lib/notification-reconciler';
import { isAwaitingResponse, planReminders } from '@/lib/rules/doses/reminder-plan';
import { getCalendarDate, getDayEndMs } from '@/lib/rules/time/calendar-date';
import type { ZonedTime } from '@/lib/rules/time/wall-clock';
import { createSerialTask } from '@/lib/serial-task';
import type { Services, Unsubscribe } from '@/lib/services';

import type { AppStore } from './create-app-store';
import { reminderStatusChanged } from './reminders-slice';
import type { RootState } from './root-reducer';
import { selectLivingPets } from './selectors/pets';
import { selectCheckInReminderInput, selectReminderPlanInput } from './selectors/reminders';
import { selectIsSyncEnabled } from './selectors/sync';
import { selectStorageStatus } from './storage-slice';

/** A plan is renewed when its first dose frees a slot, and at midnight for the check-in reminder. */
function getPlanExpiryMs(plan: Reminder[], { nowMs, timeZone }: ZonedTime): number {
  const midnightMs = getDayEndMs(getCalendarDate(nowMs, timeZone), timeZone);
  const firstDose = plan.find(({ subject }) => subject.kind === 'dose');
  return firstDose ? Math.min(Date.parse(firstDose.fireAt), midnightMs) : midnightMs;
}

function hasReminderEdit(previous: RootState, state: RootState): boolean {
  return (
    state.therapies !== previous.therapies ||
    state.settings.checkInReminder !== previous.settings.checkInReminder
  );
}

function hasRelevantChange(previous: RootState, state: RootState, today: string): boolean {
  return (
    hasReminderEdit(previous, state) ||
    state.doseLogs !== previous.doseLogs ||
    state.pets !== previous.pets ||
    state.settings.language !== previous.settings.language ||
    state.reminders.generation !== previous.reminders.generation ||
    selectStorageStatus(state) !== selectStorageStatus(previous) ||
    selectIsSyncEnabled(state) !== selectIsSyncEnabled(previous) ||
    selectCheckInReminderInput(state, today)?.isCompleteToday !==
      selectCheckInReminderInput(previous, today)?.isCompleteToday
  );
}

/**
 * Keeps the platform's notifications equal to the reminder plan: after each relevant change, at
 * launch, on foreground and as time passes, but never before the stored data is loaded.
 */
export function startReminderScheduler(store: AppStore, services: Services): Unsubscribe {
  const { clock, lifecycle, notifier } = services;
  const reconciler = createNotificationReconciler(notifier);
  let observedState = store.getState();
  let reconciledState = observedState;
  let labelLocaleTag: string | undefined;
  let planExpiryMs = Infinity;
  let shouldRequestPermission = false;
  let isSuperseded = false;

  async function updateLabels(localization: Localization): Promise<void> {
    if (labelLocaleTag === localization.localeTag) return;
    await notifier.setLabels(getNotificationLabels(localization));
    labelLocaleTag = localization.localeTag;
  }

  async function cancelForRemovedPets(previous: RootState, state: RootState): Promise<void> {
    const removedPets = differenceBy(selectLivingPets(previous), selectLivingPets(state), 'id');
    for (const { id } of removedPets) await notifier.cancelAllForPet(id);
  }

  async function updateNotifications(state: RootState, localization: Localization): Promise<void> {
    const permission = await notifier.permission();
    const time = getZonedTime(clock);
    const input = selectReminderPlanInput(state, time, notifier.capacity);
    const plan = planReminders(input);
    planExpiryMs = getPlanExpiryMs(plan, time);

    if (shouldRequestPermission && permission === 'undetermined' && plan.length > 0) {
      shouldRequestPermission = false;
      // The prompt can stay open for any length of time, so `plan` is out of date afterwards.
      await notifier.requestPermission().finally(requestReconciliation);
      return;
    }
    store.dispatch(reminderStatusChanged({ permission, hasPlannedReminders: plan.length > 0 }));
    await reconciler.applyPlan({
      plan,
      textContext: {
        localization,
        timeZone: time.timeZone,
        isSyncEnabled: selectIsSyncEnabled(state),
      },
      isPermissionGranted: permission === 'granted',
      shouldKeep: (subject) => isAwaitingResponse(subject, input),
      isSuperseded: () => isSuperseded,
    });
  }

  const runReconciliation = createSerialTask(async () => {
    isSuperseded = false;
    const [previous, state] = [reconciledState, store.getState()];
    if (selectStorageStatus(state) !== 'ready') return;
    reconciledState = state;
    if (state.reminders.generation !== previous.reminders.generation) reconciler.clearCache();

    const localization = getLocalization(state.settings.language, services.getDeviceLocale());
    let hasFailure = false;
    const recordFailure = (): void => {
      hasFailure = true;
    };
    // The labels come first, because Android 13+ prompts for permission only once a channel exists.
    await updateLabels(localization).catch(recordFailure);
    await cancelForRemovedPets(previous, state).catch(recordFailure);
    await updateNotifications(state, localization).catch(recordFailure);
    if (!isSuperseded) store.dispatch(reminderStatusChanged({ hasFailure }));
  });

  function requestReconciliation(): void {
    isSuperseded = true;
    void runReconciliation();
  }

  function handleStateChange(): void {
    const [previous, state] = [observedState, store.getState()];
    observedState = state;
    if (hasReminderEdit(previous, state) && selectStorageStatus(previous) === 'ready') {
      shouldRequestPermission = true;
    }
    if (hasRelevantChange(previous, state, getToday(clock))) requestReconciliation();
  }

  const subscriptions = [
    store.subscribe(handleStateChange),
    lifecycle.subscribe((event) => {
      if (event === 'foreground') requestReconciliation();
    }),
    clock.subscribe(() => {
      if (clock.getCurrentTime() >= planExpiryMs) requestReconciliation();
    }),
  ];
  requestReconciliation();
  return () => subscriptions.forEach((unsubscribe) => unsubscribe());
}
