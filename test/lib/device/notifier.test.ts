import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

import { deviceNotifier } from '@/lib/device/notifier';

jest.mock('expo-notifications', () => ({
  AndroidImportance: { HIGH: 6 },
  IosAuthorizationStatus: { PROVISIONAL: 3 },
  getPermissionsAsync: jest.fn(),
  requestPermissionsAsync: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
}));

const GRANTED = { status: 'granted', granted: true, canAskAgain: true };
const DENIED = { status: 'denied', granted: false, canAskAgain: false };
const UNDETERMINED = { status: 'undetermined', granted: false, canAskAgain: true };
const PROVISIONAL = {
  ...UNDETERMINED,
  ios: { status: Notifications.IosAuthorizationStatus.PROVISIONAL },
};
const DENIED_WITH_PROMPT_LEFT = { ...DENIED, canAskAgain: true };

test.each([
  ['a grant', 'granted', GRANTED],
  ['a provisional iOS grant', 'granted', PROVISIONAL],
  ['a final denial', 'denied', DENIED],
  ['a new iOS install', 'undetermined', UNDETERMINED],
  ['a new Android 13 install', 'undetermined', DENIED_WITH_PROMPT_LEFT],
])('reads %s as %s', async (_description, expectedPermission, response) => {
  Notifications.getPermissionsAsync.mockResolvedValue(response);

  expect(await deviceNotifier.permission()).toBe(expectedPermission);
});

test.each([
  ['an accepted prompt', 'granted', GRANTED],
  ['a refused prompt', 'denied', DENIED],
  ['a refused prompt that Android can repeat', 'denied', DENIED_WITH_PROMPT_LEFT],
])('reports %s as %s', async (_description, expectedPermission, response) => {
  Notifications.requestPermissionsAsync.mockResolvedValue(response);

  expect(await deviceNotifier.requestPermission()).toBe(expectedPermission);
});

test('creates the channel before the prompt, on Android only', async () => {
  const calls = [];
  Notifications.setNotificationChannelAsync.mockImplementation(async (channelId) => {
    calls.push(`channel ${channelId}`);
  });
  Notifications.requestPermissionsAsync.mockImplementation(async () => {
    calls.push('prompt');
    return GRANTED;
  });

  await deviceNotifier.requestPermission();

  expect(calls).toEqual(
    Platform.select({ android: ['channel reminders', 'prompt'], ios: ['prompt'] }),
  );
});
