import { screen } from '@testing-library/react-native';
import { Share } from 'react-native';

import { selectPets } from '@/lib/store/selectors/pets';
import { selectSyncStatus } from '@/lib/store/selectors/sync';
import { deleteCloudCopy, readPairingCode } from '@/lib/store/sync/pairing';
import { createFakeSyncNetwork } from '@/test/support/fakes/sync-network';
import { readStoredPets, renderApp, restartApp } from '@/test/support/render-app';
import { launchOtherPhone, renderSyncedApp } from '@/test/support/render-sync';
import { syncPhones } from '@/test/support/sync-phones';
import { fillField, pressButton, pressControl } from '@/test/support/user-actions';

const UNUSED_CODE = '000G-40R4-0M30-E209-185G-R38E-1YKA-94MP';

let otherPhone;
let pairingCode;

beforeEach(async () => {
  otherPhone = await launchOtherPhone();
  const { store } = otherPhone;
  pairingCode = await store.dispatch(readPairingCode(store.getState().sync.pairing));
});

async function pressSyncSwitch() {
  await pressButton('Settings');
  await pressControl('switch', 'Cloud sync');
}

async function openSyncScreen() {
  await pressButton('Settings');
  await pressButton('Manage sync');
}

async function renderJoinScreen(services = {}) {
  const syncNetwork = createFakeSyncNetwork(otherPhone.syncNetwork.server);
  const app = await renderApp({ services: { syncNetwork, ...services } });
  await pressButton('Restore from another phone');
  await pressButton('Join with a code');
  return app;
}

async function submitCode(code) {
  await fillField('Pairing code', code);
  await pressButton('Join');
}

async function readOtherPhoneStatus() {
  await syncPhones(otherPhone);
  return selectSyncStatus(otherPhone.store.getState());
}

describe('the Cloud sync switch', () => {
  test('is off by default, and no request is made', async () => {
    const { services } = await renderApp({ pets: [{}] });

    await pressButton('Settings');

    expect(screen.getByRole('switch', { name: 'Cloud sync' })).not.toBeChecked();
    expect(services.syncNetwork.requests).toEqual([]);
  });

  test('syncs, and shows the time', async () => {
    await renderApp({ pets: [{}] });

    await pressSyncSwitch();

    expect(screen.getByText('Up to date')).toBeOnTheScreen();
    expect(screen.getByText('Last synced: 10:00 AM')).toBeOnTheScreen();
  });

  test('works offline, and shows the waiting changes', async () => {
    const { services } = await renderApp({ pets: [{ totals: [56] }] });
    services.syncNetwork.errorCode = 'unreachable';

    await pressSyncSwitch();

    expect(screen.getByText('Offline')).toBeOnTheScreen();
    expect(screen.getByText('2 changes waiting')).toBeOnTheScreen();
  });

  test('keeps the pets when turned off', async () => {
    const app = await renderSyncedApp(otherPhone);

    await pressSyncSwitch();
    await pressButton('Turn off');

    expect(screen.getByRole('switch', { name: 'Cloud sync' })).not.toBeChecked();
    expect(await readStoredPets(app)).toMatchObject([{ name: 'Biscuit' }]);
  });
});

describe('a build without a server address', () => {
  async function enableWithAddress(address) {
    await renderApp({ services: { defaultSyncAddress: null } });
    await pressSyncSwitch();
    await fillField('Server address', address);
    await pressButton('Turn on sync');
  }

  test('refuses a public address without HTTPS', async () => {
    await enableWithAddress('http://sync.example.com');

    expect(screen.getByText(/^This address isn’t secure/)).toBeOnTheScreen();
  });

  test('shares the address with the code', async () => {
    const share = jest.spyOn(Share, 'share').mockResolvedValue({ action: 'sharedAction' });
    await enableWithAddress('sync.example.com');

    await pressButton('Add another phone');
    await pressButton('Share');

    expect(share.mock.lastCall[0].message).toMatch(
      /\n(\w{4}-){7}\w{4}\n\nServer address:\nhttps:\/\/sync\.example\.com$/,
    );
  });

  test('joins with a whole invitation pasted into each field', async () => {
    const { services } = await renderJoinScreen({ defaultSyncAddress: null });
    const invitation = `Pairing code:\n${pairingCode}\n\nServer address:\nhttps://sync.example.com`;

    await fillField('Server address', invitation);
    await submitCode(invitation);

    expect(screen.getByText('Up to date')).toBeOnTheScreen();
    expect(services.syncNetwork.requests[0].serverUrl).toBe('https://sync.example.com');
  });
});

describe('joining from the empty Pet List', () => {
  test('accepts any letter case and spacing, and shows the other phone’s pets', async () => {
    await renderJoinScreen();

    await submitCode(pairingCode.toLowerCase().replaceAll('-', ' '));
    await pressButton('Back');

    expect(screen.getByText('Biscuit')).toBeOnTheScreen();
  });

  test('asks for permission once the first reminder is synced', async () => {
    const { services } = await renderJoinScreen();

    await submitCode(pairingCode);

    expect(await services.notifier.permission()).toBe('granted');
  });

  test.each([
    ['000G-40R4', /^This code is too short/],
    [UNUSED_CODE.replace('G', 'H'), /^There’s a typo in this code/],
    [UNUSED_CODE, /^This code isn’t in use here yet/],
  ])('explains why %s is refused', async (code, expectedMessage) => {
    await renderJoinScreen();

    await submitCode(code);

    expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
  });

  test('can be repeated after it failed offline', async () => {
    const { services } = await renderJoinScreen();
    services.syncNetwork.errorCode = 'unreachable';
    await submitCode(pairingCode);

    services.syncNetwork.errorCode = null;
    await pressButton('Join');

    expect(screen.getByText('Up to date')).toBeOnTheScreen();
  });
});

describe('the sync screen', () => {
  test.each([
    ['server_error', 'Sync was refused'],
    ['storage_full', 'The cloud copy is full'],
    ['unexpected_response', 'Sync isn’t answering'],
  ])('shows %s after Sync now as "%s"', async (errorCode, expectedTitle) => {
    const { services } = await renderSyncedApp(otherPhone);
    await openSyncScreen();
    services.syncNetwork.errorCode = errorCode;

    await pressButton('Sync now');

    expect(screen.getByText(expectedTitle)).toBeOnTheScreen();
  });

  test('deletes the cloud copy and keeps the pets', async () => {
    const app = await renderSyncedApp(otherPhone);
    await openSyncScreen();

    await pressButton('Delete the cloud copy');
    await pressButton('Delete');

    expect(await readOtherPhoneStatus()).toBe('group_deleted');
    expect(await readStoredPets(app)).toMatchObject([{ name: 'Biscuit' }]);
  });

  test('starts a new cloud copy after another phone deleted the old one', async () => {
    await renderSyncedApp(otherPhone);
    await otherPhone.store.dispatch(deleteCloudCopy(otherPhone.store.getState().sync.pairing));
    await openSyncScreen();
    await pressButton('Sync now');

    await pressButton('Start a new cloud copy');

    expect(screen.getByText('Up to date')).toBeOnTheScreen();
  });

  test('lets a restored phone without its secrets join again', async () => {
    const app = await renderSyncedApp(otherPhone);
    app.services.secrets.values.clear();
    await restartApp(app);
    await openSyncScreen();

    await pressButton('Join with a code');
    await submitCode(pairingCode);

    expect(screen.getByText('Up to date')).toBeOnTheScreen();
  });
});

describe('Delete all data', () => {
  let app;

  beforeEach(async () => {
    app = await renderSyncedApp(otherPhone);
    await pressButton('Settings');
    await pressButton('Delete all data');
    await pressButton('Delete everything');
  });

  test.each([
    ['Delete from this phone only', 'up_to_date'],
    ['Delete the cloud copy too', 'group_deleted'],
  ])(
    'with "%s" empties only this phone, and leaves the other %s',
    async (label, expectedStatus) => {
      await pressButton(label);

      expect(await readStoredPets(app)).toEqual([]);
      expect(await readOtherPhoneStatus()).toBe(expectedStatus);
      expect(selectPets(otherPhone.store.getState())).toMatchObject([{ name: 'Biscuit' }]);
    },
  );

  test('deletes nothing if the cloud copy cannot be deleted', async () => {
    app.services.syncNetwork.errorCode = 'unreachable';

    await pressButton('Delete the cloud copy too');

    expect(screen.getByText(/^The cloud copy couldn’t be deleted/)).toBeOnTheScreen();
    expect(await readStoredPets(app)).toMatchObject([{ name: 'Biscuit' }]);
  });
});
