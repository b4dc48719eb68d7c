import AsyncStorage from '@react-native-async-storage/async-storage';
import { Platform } from 'react-native';

import { createDeviceServices } from '@/lib/device/device-services';

jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('@react-native-community/datetimepicker', () => ({}));
jest.mock('expo-intent-launcher', () => ({}));
jest.mock('expo-notifications', () => ({ setNotificationHandler: jest.fn() }));

test('writes rows to AsyncStorage', async () => {
  await createDeviceServices().storage.setItem('key', 'value');

  expect(await AsyncStorage.getItem('key')).toBe('value');
});

test('presents the picker as a dialog on Android and inline on iOS', () => {
  const { presentation } = createDeviceServices().dateTimePicker;

  expect(presentation).toBe(Platform.select({ android: 'dialog', ios: 'inline' }));
});
