import type { ReminderRepeat } from '@/data/reminder';
import { formatTimestamp } from '@/lib/rules/records';
import { DAY_MS } from '@/lib/rules/time/durations';
import type {
  Clock,
  NotificationLabels,
  NotificationPayload,
  NotificationPermission,
  NotificationResponse,
  Notifier,
  Unsubscribe,
} from '@/lib/services';

import { createEmitter } from './emitter';

type PromptAnswer = Exclude<NotificationPermission, 'undetermined'>;

export type FakeNotification = NotificationPayload & {
  id: string;
  fireAt: string;
  repeat: ReminderRepeat;
};

export type FakeNotifier = Notifier & {
  setPermission(permission: NotificationPermission): void;
  /** Sets the owner's answer to the system prompt. The default is `granted`. */
  setPromptAnswer(answer: PromptAnswer): void;
  /** Makes `schedule` throw `error` until it is reset with null. */
  setScheduleError(error: Error | null): void;
  /** Soonest first. */
  listPending(): FakeNotification[];
  listDisplayed(): FakeNotification[];
  getLabels(): NotificationLabels | undefined;
  /** Displays each pending notification whose `fireAt` is not after the current time. */
  fireDueNotifications(): void;
  /** As on Android, only a tap on the body removes the notification from display. */
  respond(notification: FakeNotification, action: NotificationResponse['action']): void;
  dismissNotification(id: string): void;
  subscribeToDisplay(listener: () => void): Unsubscribe;
};

/** Starts `undetermined`. As on a phone, a request prompts only in that state. */
export function createFakeNotifier(clock: Clock, capacity = 60): FakeNotifier {
  const pending = new Map<string, FakeNotification>();
  const displayed = new Map<string, FakeNotification>();
  const displayChanges = createEmitter();
  let currentPermission: NotificationPermission = 'undetermined';
  let promptAnswer: PromptAnswer = 'granted';
  let scheduleError: Error | null = null;
  let currentLabels: NotificationLabels | undefined;
  let responseListener: ((response: NotificationResponse) => void) | undefined;
  let launchResponse: NotificationResponse | undefined;

  function listAll(): FakeNotification[] {
    return [...pending.values(), ...displayed.values()];
  }

  function dismissNotification(id: string): void {
    if (displayed.delete(id)) displayChanges.emit();
  }

  function removeNotification(id: string): void {
    pending.delete(id);
    dismissNotification(id);
  }

  return {
    capacity,
    async schedule(id, fireAt, repeat, payload) {
      if (scheduleError) throw scheduleError;
      const scheduled = currentPermission === 'granted';
      if (scheduled) pending.set(id, { ...payload, id, fireAt, repeat });
      return { scheduled };
    },
    cancel: async (id) => removeNotification(id),
    async cancelAllForPet(petId) {
      for (const { id, subject } of listAll()) {
        if (subject.kind === 'dose' && subject.petId === petId) removeNotification(id);
      }
    },
    listNotifications: async () => listAll(),
    async setLabels(labels) {
      currentLabels = labels;
    },
    subscribeToResponses(listener) {
      responseListener = listener;
      if (launchResponse) listener(launchResponse);
      launchResponse = undefined;
      return () => {
        responseListener = undefined;
      };
    },
    permission: async () => currentPermission,
    async requestPermission() {
      if (currentPermission === 'undetermined') currentPermission = promptAnswer;
      return currentPermission;
    },

    setPermission(permission) {
      currentPermission = permission;
    },
    setPromptAnswer(answer) {
      promptAnswer = answer;
    },
    setScheduleError(error) {
      scheduleError = error;
    },
    listPending: () =>
      [...pending.values()].sort((left, right) => left.fireAt.localeCompare(right.fireAt)),
    listDisplayed: () => [...displayed.values()],
    getLabels: () => currentLabels,
    fireDueNotifications() {
      for (const [id, notification] of [...pending]) {
        const overdueMs = clock.getCurrentTime() - Date.parse(notification.fireAt);
        if (overdueMs < 0) continue;
        const nextFireAt = formatTimestamp(clock.getCurrentTime() + DAY_MS - (overdueMs % DAY_MS));
        if (notification.repeat) pending.set(id, { ...notification, fireAt: nextFireAt });
        else pending.delete(id);
        displayed.set(id, notification);
        displayChanges.emit();
      }
    },
    respond({ id, subject }, action) {
      if (action === 'open') dismissNotification(id);
      if (responseListener) responseListener({ action, subject });
      else launchResponse = { action, subject };
    },
    dismissNotification,
    subscribeToDisplay: displayChanges.subscribe,
  };
}
