import * as Notifications from 'expo-notifications';

import { createDeviceNotifier } from '@/lib/device/notifier';

import { DOSE } from './dose-subject';

jest.mock('expo-intent-launcher', () => ({}));
jest.mock('expo-notifications', () => ({
  DEFAULT_ACTION_IDENTIFIER: 'expo.modules.notifications.actions.DEFAULT',
  addNotificationResponseReceivedListener: jest.fn(),
  clearLastNotificationResponse: jest.fn(),
  getLastNotificationResponse: jest.fn(),
  setNotificationHandler: jest.fn(),
}));

const notifier = createDeviceNotifier();
const listener = jest.fn();
let nativeListener;
let lastResponse;

function emitResponse(actionIdentifier, data = DOSE) {
  lastResponse = { actionIdentifier, notification: { request: { content: { data } } } };
  nativeListener?.(lastResponse);
}

beforeEach(() => {
  listener.mockClear();
  nativeListener = undefined;
  lastResponse = null;
  Notifications.getLastNotificationResponse.mockImplementation(() => lastResponse);
  Notifications.clearLastNotificationResponse.mockImplementation(() => (lastResponse = null));
  Notifications.addNotificationResponseReceivedListener.mockImplementation((callback) => {
    nativeListener = callback;
    return { remove: () => (nativeListener = undefined) };
  });
});

test.each([
  ['given', 'given'],
  ['late', 'late'],
  ['skipped', 'skipped'],
  ['expo.modules.notifications.actions.DEFAULT', 'open'],
])('delivers the action %s as %s', (actionIdentifier, action) => {
  notifier.subscribeToResponses(listener);

  emitResponse(actionIdentifier);

  expect(listener.mock.calls).toEqual([[{ action, subject: DOSE }]]);
});

test.each([
  ['an unknown action', 'snooze', DOSE],
  ['no data', 'given', null],
  ['an invalid scheduledAt', 'given', { ...DOSE, scheduledAt: 'noon' }],
])('ignores a response with %s', (_description, actionIdentifier, data) => {
  notifier.subscribeToResponses(listener);

  emitResponse(actionIdentifier, data);

  expect(listener).not.toHaveBeenCalled();
});

test('delivers the response that launched the app once', () => {
  emitResponse('given');

  const unsubscribe = notifier.subscribeToResponses(listener);
  unsubscribe();
  notifier.subscribeToResponses(listener);

  expect(listener.mock.calls).toEqual([[{ action: 'given', subject: DOSE }]]);
});

test('delivers nothing after unsubscribing', () => {
  const unsubscribe = notifier.subscribeToResponses(listener);

  unsubscribe();
  emitResponse('given');

  expect(listener).not.toHaveBeenCalled();
});
