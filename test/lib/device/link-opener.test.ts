import * as Linking from 'expo-linking';

import { deviceLinkOpener } from '@/lib/device/link-opener';

jest.mock('expo-linking');

test('opens a URL', async () => {
  await deviceLinkOpener.openUrl('tel:+49301234');

  expect(Linking.openURL).toHaveBeenCalledWith('tel:+49301234');
});

test('rejects when no app handles the URL', async () => {
  Linking.openURL.mockRejectedValueOnce(new Error('Unable to open URL'));

  await expect(deviceLinkOpener.openUrl('mailto:vet@example.com')).rejects.toThrow(
    'Unable to open',
  );
});

test('opens the system settings of the app', async () => {
  await deviceLinkOpener.openAppSettings();

  expect(Linking.openSettings).toHaveBeenCalledTimes(1);
});
