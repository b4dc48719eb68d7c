import { startActivityAsync } from 'expo-intent-launcher';
import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

import { createDeviceNotifier } from '@/lib/device/notifier';

import { DOSE } from './dose-subject';

jest.mock('expo-application', () => ({ applicationId: 'app.sunpatch' }));
jest.mock('expo-intent-launcher', () => ({
  ActivityAction: { REQUEST_SCHEDULE_EXACT_ALARM: 'android.settings.REQUEST_SCHEDULE_EXACT_ALARM' },
  startActivityAsync: jest.fn(),
}));
jest.mock('expo-notifications', () => ({
  AndroidImportance: { NONE: 2, HIGH: 6 },
  IosAuthorizationStatus: { PROVISIONAL: 3 },
  SchedulableTriggerInputTypes: { DAILY: 'daily', DATE: 'date' },
  cancelScheduledNotificationAsync: jest.fn(),
  dismissNotificationAsync: jest.fn(),
  getAllScheduledNotificationsAsync: jest.fn(),
  getNotificationChannelAsync: jest.fn(),
  getPermissionsAsync: jest.fn(),
  getPresentedNotificationsAsync: jest.fn(),
  requestPermissionsAsync: jest.fn(),
  scheduleNotificationAsync: jest.fn(),
  setNotificationCategoryAsync: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  setNotificationHandler: jest.fn(),
}));

const GRANTED = { status: 'granted', granted: true, canAskAgain: true };
const DENIED = { status: 'denied', granted: false, canAskAgain: false };
const UNDETERMINED = { status: 'undetermined', granted: false, canAskAgain: true };
const PROVISIONAL = {
  ...UNDETERMINED,
  ios: { status: Notifications.IosAuthorizationStatus.PROVISIONAL },
};
const DENIED_WITH_PROMPT_LEFT = { ...DENIED, canAskAgain: true };

const PAYLOAD = { title: 'Title', body: 'Body', subject: DOSE };

let notifier;

function createRequest(identifier, data) {
  return { identifier, content: { data } };
}

beforeEach(() => {
  jest.clearAllMocks();
  jest.useFakeTimers({ now: new Date('2027-03-19T09:00:00Z') });
  Notifications.getPermissionsAsync.mockResolvedValue(GRANTED);
  Notifications.getNotificationChannelAsync.mockResolvedValue(null);
  notifier = createDeviceNotifier();
});

describe('permission', () => {
  test.each([
    ['a grant', 'granted', GRANTED],
    ['a provisional iOS grant', 'granted', PROVISIONAL],
    ['a final denial', 'denied', DENIED],
    ['a new iOS install', 'undetermined', UNDETERMINED],
    ['a new Android 13 install', 'undetermined', DENIED_WITH_PROMPT_LEFT],
  ])('reads %s as %s', async (_description, expectedPermission, response) => {
    Notifications.getPermissionsAsync.mockResolvedValue(response);

    expect(await notifier.permission()).toBe(expectedPermission);
  });

  test.each([
    ['an accepted prompt', 'granted', GRANTED],
    ['a refused prompt', 'denied', DENIED],
    ['a refused prompt that Android can repeat', 'denied', DENIED_WITH_PROMPT_LEFT],
  ])('reports %s as %s', async (_description, expectedPermission, response) => {
    Notifications.requestPermissionsAsync.mockResolvedValue(response);

    expect(await notifier.requestPermission()).toBe(expectedPermission);
  });

  test('reads a blocked channel as denied, on Android only', async () => {
    Notifications.getNotificationChannelAsync.mockResolvedValue({
      importance: Notifications.AndroidImportance.NONE,
    });

    expect(await notifier.permission()).toBe(
      Platform.select({ android: 'denied', ios: 'granted' }),
    );
  });

  test('has no exact alarm settings before Android 12', () => {
    jest.spyOn(Platform, 'Version', 'get').mockReturnValue(30);

    expect(createDeviceNotifier().openExactAlarmSettings).toBeUndefined();
  });

  test('opens the app’s exact alarm settings from Android 12 on, and never on iOS', async () => {
    jest.spyOn(Platform, 'Version', 'get').mockReturnValue(31);

    await createDeviceNotifier().openExactAlarmSettings?.();

    expect(startActivityAsync.mock.calls).toEqual(
      Platform.select({
        android: [
          ['android.settings.REQUEST_SCHEDULE_EXACT_ALARM', { data: 'package:app.sunpatch' }],
        ],
        ios: [],
      }),
    );
  });
});

describe('setup', () => {
  const LABELS = {
    channelName: 'Erinnerungen',
    actions: { given: 'Gegeben', late: 'Verspätet', skipped: 'Ausgelassen' },
  };

  test('has a capacity of 60 on iOS and 400 on Android', () => {
    expect(notifier.capacity).toBe(Platform.select({ ios: 60, android: 400 }));
  });

  test('shows a notification that fires in the foreground', async () => {
    const [handler] = Notifications.setNotificationHandler.mock.lastCall;

    expect(await handler.handleNotification()).toMatchObject({
      shouldShowBanner: true,
      shouldShowList: true,
      shouldPlaySound: true,
    });
  });

  test('gives the channel its translated name, on Android only', async () => {
    await notifier.setLabels(LABELS);

    const channel = { name: 'Erinnerungen', importance: Notifications.AndroidImportance.HIGH };
    expect(Notifications.setNotificationChannelAsync.mock.calls).toEqual(
      Platform.select({ android: [['reminders', channel]], ios: [] }),
    );
  });

  test('registers three translated actions that open the app', async () => {
    await notifier.setLabels(LABELS);

    const options = { opensAppToForeground: true };
    expect(Notifications.setNotificationCategoryAsync).toHaveBeenCalledWith('dose', [
      { identifier: 'given', buttonTitle: 'Gegeben', options },
      { identifier: 'late', buttonTitle: 'Verspätet', options },
      { identifier: 'skipped', buttonTitle: 'Ausgelassen', options },
    ]);
  });
});

describe('schedule', () => {
  const getLastRequest = () => Notifications.scheduleNotificationAsync.mock.lastCall[0];

  test('gives a dose a date trigger, its subject and the actions', async () => {
    const result = await notifier.schedule('dose-1', DOSE.scheduledAt, null, PAYLOAD);

    expect(result).toEqual({ scheduled: true });
    expect(getLastRequest()).toEqual({
      identifier: 'dose-1',
      content: {
        title: 'Title',
        body: 'Body',
        data: DOSE,
        sound: true,
        categoryIdentifier: 'dose',
      },
      trigger: { type: 'date', channelId: 'reminders', date: Date.parse('2027-03-19T13:00:00Z') },
    });
  });

  test('gives a repeat a daily trigger', async () => {
    await notifier.schedule('check-in', DOSE.scheduledAt, { dailyTime: '08:05' }, PAYLOAD);

    expect(getLastRequest().trigger).toEqual({
      type: 'daily',
      channelId: 'reminders',
      hour: 8,
      minute: 5,
    });
  });

  test('gives a check-in reminder no dose actions', async () => {
    await notifier.schedule('check-in', DOSE.scheduledAt, null, {
      ...PAYLOAD,
      subject: { kind: 'check_in' },
    });

    expect(getLastRequest().content).not.toHaveProperty('categoryIdentifier');
  });

  test('moves a time that has just passed 3 seconds into the future', async () => {
    await notifier.schedule('dose-1', '2027-03-19T08:59:59.900Z', null, PAYLOAD);

    expect(getLastRequest().trigger.date).toBe(Date.parse('2027-03-19T09:00:03Z'));
  });

  test('schedules nothing without permission', async () => {
    Notifications.getPermissionsAsync.mockResolvedValue(DENIED);

    const result = await notifier.schedule('dose-1', DOSE.scheduledAt, null, PAYLOAD);

    expect(result).toEqual({ scheduled: false });
    expect(Notifications.scheduleNotificationAsync).not.toHaveBeenCalled();
  });
});

describe('existing notifications', () => {
  beforeEach(() => {
    Notifications.getAllScheduledNotificationsAsync.mockResolvedValue([
      createRequest('pending', DOSE),
      createRequest('other-pet', { ...DOSE, petId: 'pet-2' }),
      createRequest('check-in', { kind: 'check_in' }),
    ]);
    Notifications.getPresentedNotificationsAsync.mockResolvedValue([
      { request: createRequest('displayed', DOSE) },
      { request: createRequest('check-in', { kind: 'check_in' }) },
      { request: createRequest('group-summary', null) },
    ]);
  });

  test('lists each pending or displayed notification with a valid subject once', async () => {
    const notifications = await notifier.listNotifications();

    expect(notifications.map(({ id }) => id)).toEqual([
      'pending',
      'other-pet',
      'check-in',
      'displayed',
    ]);
  });

  test('cancels a notification whether it is pending or displayed', async () => {
    await notifier.cancel('check-in');

    expect(Notifications.cancelScheduledNotificationAsync).toHaveBeenCalledWith('check-in');
    expect(Notifications.dismissNotificationAsync).toHaveBeenCalledWith('check-in');
  });

  test('cancels the notifications of one pet only', async () => {
    await notifier.cancelAllForPet('pet-1');

    expect(Notifications.cancelScheduledNotificationAsync.mock.calls).toEqual([
      ['pending'],
      ['displayed'],
    ]);
  });
});
