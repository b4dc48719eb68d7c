import { screen } from '@testing-library/react-native';
import { runInThisContext } from 'node:vm';

import { createHttpSyncTransport } from '@/lib/device/sync-transport';
import { selectCheckIns } from '@/lib/store/selectors/check-ins';
import { createScores } from '@/test/support/check-in-factory';
import { readStoredCheckIns } from '@/test/support/render-app';
import { launchOtherPhone, renderSyncedApp } from '@/test/support/render-sync';
import { syncPhones } from '@/test/support/sync-phones';
import { startSyncServer } from '@/test/support/sync-server';
import {
  advanceTimers,
  performAction,
  pressButton,
  saveGuidedCheckIn,
} from '@/test/support/user-actions';

async function saveCheckInFromPetList() {
  await pressButton('Biscuit');
  await saveGuidedCheckIn(createScores(56));
}

async function pullCheckIns(phone) {
  await syncPhones(phone);
  return selectCheckIns(phone.store.getState(), phone.petId);
}

/** `findByText` would advance the fake timers to the transport's timeout during a real request. */
async function waitForStatus(status) {
  while (!screen.queryByText(status)) await advanceTimers(0);
}

describe('12. Offline use', () => {
  describe('with the fake transport', () => {
    let otherPhone;
    let app;

    beforeEach(async () => {
      otherPhone = await launchOtherPhone();
      app = await renderSyncedApp(otherPhone);
      app.services.syncNetwork.errorCode = 'unreachable';
      await saveCheckInFromPetList();
    });

    test('saves a check-in in airplane mode', async () => {
      expect(await readStoredCheckIns(app)).toMatchObject([{ total: 56 }]);
    });

    test('syncs it later without a duplicate, even if a response is lost', async () => {
      const { syncNetwork } = app.services;
      syncNetwork.errorCode = null;
      syncNetwork.lostResponseOperations = ['push'];
      await advanceTimers(10_000);
      syncNetwork.lostResponseOperations = [];
      await advanceTimers(60_000);

      expect(await pullCheckIns(otherPhone)).toMatchObject([{ total: 56 }]);
      expect(await readStoredCheckIns(app)).toMatchObject([{ total: 56 }]);
    });
  });

  describe('with the HTTP transport, the server and PostgreSQL', () => {
    // The jest-expo presets replace the global `fetch` with one that has no native module.
    const nodeFetch = runInThisContext('fetch');
    const services = { createSyncTransport: createHttpSyncTransport };
    let server;

    beforeAll(async () => {
      server = await startSyncServer();
      globalThis.fetch = nodeFetch;
    });

    afterAll(() => {
      jest.useRealTimers();
      return server?.stop();
    });

    test('syncs a check-in from airplane mode later, without a duplicate', async () => {
      const otherPhone = await launchOtherPhone(services, server.url);
      const app = await renderSyncedApp(otherPhone, services);
      globalThis.fetch = () => Promise.reject(new TypeError('Network request failed.'));
      await saveCheckInFromPetList();
      await pressButton('Back');
      await pressButton('Settings');
      await waitForStatus('Offline');

      globalThis.fetch = nodeFetch;
      await performAction(() => app.services.lifecycle.emit('foreground'));
      await waitForStatus('Up to date');

      expect(await pullCheckIns(otherPhone)).toMatchObject([{ total: 56 }]);
      expect(await readStoredCheckIns(app)).toMatchObject([{ total: 56 }]);
    });
  });
});
