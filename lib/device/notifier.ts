import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

import type { Notifier } from '@/lib/services';

const REMINDER_CHANNEL_ID = 'reminders';

/** iOS delivers notifications under a provisional authorization, although `granted` is false. */
function isGranted(response: Notifications.NotificationPermissionsStatus): boolean {
  return (
    response.granted || response.ios?.status === Notifications.IosAuthorizationStatus.PROVISIONAL
  );
}

export const deviceNotifier: Notifier = {
  async permission() {
    const response = await Notifications.getPermissionsAsync();
    if (isGranted(response)) return 'granted';
    // Android 13+ reports the status `denied` before the first prompt too.
    return response.canAskAgain ? 'undetermined' : 'denied';
  },

  async requestPermission() {
    if (Platform.OS === 'android') {
      // Android 13+ prompts only after a channel exists.
      await Notifications.setNotificationChannelAsync(REMINDER_CHANNEL_ID, {
        name: 'Reminders',
        importance: Notifications.AndroidImportance.HIGH,
      });
    }
    return isGranted(await Notifications.requestPermissionsAsync()) ? 'granted' : 'denied';
  },
};
