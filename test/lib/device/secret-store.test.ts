import * as SecureStore from 'expo-secure-store';

import { deviceSecretStore } from '@/lib/device/secret-store';

jest.mock('expo-secure-store', () => ({
  AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 'thisDeviceOnly',
  getItemAsync: jest.fn(async (key) => `value of ${key}`),
  setItemAsync: jest.fn(),
  deleteItemAsync: jest.fn(),
}));

const OPTIONS = { keychainAccessible: 'thisDeviceOnly' };

test('stores a secret for this device only', async () => {
  await deviceSecretStore.setSecret('sync', 'secret');

  expect(SecureStore.setItemAsync).toHaveBeenCalledWith('sync', 'secret', OPTIONS);
});

test('reads a secret', async () => {
  expect(await deviceSecretStore.getSecret('sync')).toBe('value of sync');
});

test('deletes a secret', async () => {
  await deviceSecretStore.deleteSecret('sync');

  expect(SecureStore.deleteItemAsync).toHaveBeenCalledWith('sync', OPTIONS);
});
