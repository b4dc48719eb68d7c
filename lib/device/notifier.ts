import { applicationId } from 'expo-application';
import { ActivityAction, startActivityAsync } from 'expo-intent-launcher';
import * as Notifications from 'expo-notifications';
import uniqBy from 'lodash/uniqBy';
import { Platform } from 'react-native';

import { DOSE_LOG_STATUSES } from '@/data/dose-log';
import { type ReminderRepeat, reminderSubjectSchema } from '@/data/reminder';
import type { NotificationResponse, Notifier } from '@/lib/services';

const REMINDER_CHANNEL_ID = 'reminders';
const DOSE_CATEGORY_ID = 'dose';
const ANDROID_12_API_LEVEL = 31;

/** iOS keeps 64 pending notifications, and Android throws at 500 alarms. */
const CAPACITIES = { ios: 60, android: 400 };

/** For a date that has passed when native code reads it, iOS throws and Android shows nothing. */
const MIN_TRIGGER_DELAY_MS = 3000;

/** iOS delivers notifications under a provisional authorization, although `granted` is false. */
function isGranted(response: Notifications.NotificationPermissionsStatus): boolean {
  return (
    response.granted || response.ios?.status === Notifications.IosAuthorizationStatus.PROVISIONAL
  );
}

/** On Android, the owner can turn off the channel while the app keeps its permission. */
async function isChannelBlocked(): Promise<boolean> {
  if (Platform.OS !== 'android') return false;
  const channel = await Notifications.getNotificationChannelAsync(REMINDER_CHANNEL_ID);
  return channel?.importance === Notifications.AndroidImportance.NONE;
}

function createTrigger(
  fireAt: string,
  repeat: ReminderRepeat,
): Notifications.NotificationTriggerInput {
  const { DAILY, DATE } = Notifications.SchedulableTriggerInputTypes;
  if (repeat) {
    const [hour, minute] = repeat.dailyTime.split(':').map(Number);
    return { type: DAILY, channelId: REMINDER_CHANNEL_ID, hour, minute };
  }
  const date = Math.max(Date.parse(fireAt), Date.now() + MIN_TRIGGER_DELAY_MS);
  return { type: DATE, channelId: REMINDER_CHANNEL_ID, date };
}

function parseResponse({
  actionIdentifier,
  notification,
}: Notifications.NotificationResponse): NotificationResponse | undefined {
  const subject = reminderSubjectSchema.safeParse(notification.request.content.data).data;
  const action =
    actionIdentifier === Notifications.DEFAULT_ACTION_IDENTIFIER
      ? 'open'
      : DOSE_LOG_STATUSES.find((status) => status === actionIdentifier);
  return subject && action && { action, subject };
}

async function listNotifications(): ReturnType<Notifier['listNotifications']> {
  // In this order, a notification that fires between the two calls is in both lists.
  const pending = await Notifications.getAllScheduledNotificationsAsync();
  const displayed = await Notifications.getPresentedNotificationsAsync();
  const requests = uniqBy([...pending, ...displayed.map(({ request }) => request)], 'identifier');
  return requests.flatMap(({ identifier, content }) => {
    const subject = reminderSubjectSchema.safeParse(content.data).data;
    return subject ? [{ id: identifier, subject }] : [];
  });
}

async function cancelNotification(id: string): Promise<void> {
  await Notifications.cancelScheduledNotificationAsync(id);
  await Notifications.dismissNotificationAsync(id);
}

async function openExactAlarmSettings(): Promise<void> {
  await startActivityAsync(ActivityAction.REQUEST_SCHEDULE_EXACT_ALARM, {
    data: `package:${applicationId}`,
  });
}

export function createDeviceNotifier(): Notifier {
  // Without a handler, a notification that fires in the foreground is not shown.
  Notifications.setNotificationHandler({
    handleNotification: async () => ({
      shouldShowBanner: true,
      shouldShowList: true,
      shouldPlaySound: true,
      shouldSetBadge: false,
    }),
  });
  const hasExactAlarmSetting =
    Platform.OS === 'android' && Platform.Version >= ANDROID_12_API_LEVEL;

  return {
    capacity: Platform.OS === 'android' ? CAPACITIES.android : CAPACITIES.ios,
    openExactAlarmSettings: hasExactAlarmSetting ? openExactAlarmSettings : undefined,
    listNotifications,
    cancel: cancelNotification,

    async cancelAllForPet(petId) {
      for (const { id, subject } of await listNotifications()) {
        if (subject.kind === 'dose' && subject.petId === petId) await cancelNotification(id);
      }
    },

    async schedule(id, fireAt, repeat, { title, body, subject }) {
      if (!isGranted(await Notifications.getPermissionsAsync())) return { scheduled: false };
      await Notifications.scheduleNotificationAsync({
        identifier: id,
        content: {
          title,
          body,
          data: subject,
          sound: true,
          ...(subject.kind === 'dose' && { categoryIdentifier: DOSE_CATEGORY_ID }),
        },
        trigger: createTrigger(fireAt, repeat),
      });
      return { scheduled: true };
    },

    async setLabels({ channelName, actions }) {
      if (Platform.OS === 'android') {
        await Notifications.setNotificationChannelAsync(REMINDER_CHANNEL_ID, {
          name: channelName,
          importance: Notifications.AndroidImportance.HIGH,
        });
      }
      await Notifications.setNotificationCategoryAsync(
        DOSE_CATEGORY_ID,
        DOSE_LOG_STATUSES.map((status) => ({
          identifier: status,
          buttonTitle: actions[status],
          // A background action is lost when the app is not running.
          options: { opensAppToForeground: true },
        })),
      );
    },

    subscribeToResponses(listener) {
      function deliverResponse(nativeResponse: Notifications.NotificationResponse): void {
        // Expo keeps every response as the last one, which a later subscriber would receive again.
        Notifications.clearLastNotificationResponse();
        const response = parseResponse(nativeResponse);
        if (response) listener(response);
      }

      const subscription = Notifications.addNotificationResponseReceivedListener(deliverResponse);
      const launchResponse = Notifications.getLastNotificationResponse();
      if (launchResponse) deliverResponse(launchResponse);
      return () => subscription.remove();
    },

    async permission() {
      const response = await Notifications.getPermissionsAsync();
      if (isGranted(response)) return (await isChannelBlocked()) ? 'denied' : 'granted';
      // Android 13+ reports the status `denied` before the first prompt too.
      return response.canAskAgain ? 'undetermined' : 'denied';
    },

    async requestPermission() {
      return isGranted(await Notifications.requestPermissionsAsync()) ? 'granted' : 'denied';
    },
  };
}
