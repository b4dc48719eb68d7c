import range from 'lodash/range';
import { readFileSync } from 'node:fs';

import { createMemoryStorage } from '@/dev/fakes/memory-storage';
import { getFormatVersion, STORAGE_FORMAT } from '@/lib/storage/format';
import { listLocatedRecords, RECORD_TABLE_NAMES } from '@/lib/storage/located-records';
import { selectOpenAlerts, selectResolvedAlerts } from '@/lib/store/selectors/alerts';
import { selectCheckIns } from '@/lib/store/selectors/check-ins';
import { selectWeights } from '@/lib/store/selectors/health';
import { selectPets } from '@/lib/store/selectors/pets';
import { selectSettings } from '@/lib/store/settings-slice';

import { getStoredState, launchApp, restartApp } from './storage-harness';

jest.useFakeTimers();

const VERSIONS = range(1, getFormatVersion(STORAGE_FORMAT) + 1);

function launchOnFixture(version) {
  const filePath = require.resolve(`@/test/fixtures/storage-v${version}.json`);
  const rows = Object.entries(JSON.parse(readFileSync(filePath, 'utf8')));
  return launchApp({ storage: createMemoryStorage(rows) });
}

async function loadFixture(version) {
  const { store } = await launchOnFixture(version);
  return store.getState();
}

describe.each(VERSIONS)('rows stored by version %i', (version) => {
  test('open with their settings', async () => {
    const state = await loadFixture(version);

    expect(selectSettings(state)).toMatchObject({ isOnboardingComplete: true, language: 'de' });
  });

  test('open with the pets that were not deleted', async () => {
    const state = await loadFixture(version);

    expect(selectPets(state)).toMatchObject([{ name: 'Biscuit' }, { name: 'Miso' }]);
  });

  test('open with the check-ins that were not deleted', async () => {
    const state = await loadFixture(version);
    const [biscuit] = selectPets(state);

    expect(selectCheckIns(state, biscuit.id)).toMatchObject([
      { total: 56, notes: 'Slept in the sun ☀️' },
      { total: 54 },
    ]);
  });

  test("open with the owner's responses to alerts", async () => {
    const state = await loadFixture(version);
    const [, miso] = selectPets(state);

    expect(selectOpenAlerts(state, miso.id)).toMatchObject([{ state: 'acknowledged' }]);
    expect(selectResolvedAlerts(state, miso.id)).toMatchObject([{ resolvedBy: 'owner' }]);
  });
});

describe('the migration from version 1', () => {
  test('makes the single weight the first history entry', async () => {
    const state = await loadFixture(1);
    const [biscuit] = selectPets(state);

    expect(selectWeights(state, biscuit.id)).toMatchObject([
      { date: '2027-03-19', weightKg: 12.5 },
    ]);
  });

  test('keeps every other field of the pet', async () => {
    const [biscuit] = selectPets(await loadFixture(1));

    expect(biscuit).toEqual({
      id: '00000000-0000-4000-8000-000000000001',
      name: 'Biscuit',
      species: 'dog',
      breed: 'Beagle',
      birthDate: '2013-05-02',
      photoUri: 'photos/1.jpg',
      vetName: 'Dr. Weiß',
      vetPhone: '+1 555 0100',
      vetEmail: 'vet@example.com',
      createdAt: '2027-03-19T09:00:00.000Z',
      updatedAt: '2027-03-19T09:00:00.000Z',
    });
  });

  test('adds no entry for a pet without a weight', async () => {
    const state = await loadFixture(1);
    const [, miso] = selectPets(state);

    expect(selectWeights(state, miso.id)).toEqual([]);
  });

  test('runs only at the first launch', async () => {
    const firstLaunch = await launchOnFixture(1);

    const secondLaunch = await restartApp(firstLaunch);

    expect(secondLaunch.storage.writeLog).toEqual([]);
    expect(getStoredState(secondLaunch.store)).toEqual(getStoredState(firstLaunch.store));
  });
});

test.each(RECORD_TABLE_NAMES)('the fixture of the current version holds %s', async (table) => {
  const state = await loadFixture(VERSIONS.at(-1));

  expect(listLocatedRecords(state, [table])).not.toEqual([]);
});

test('rows stored by version 2 open with their pairing and sync queue', async () => {
  const state = await loadFixture(2);
  const [, miso] = selectPets(state);

  expect(state.sync.pairing).toMatchObject({ serverUrl: 'https://sync.example' });
  expect(state.syncQueue.keys).toContain(`pets/${miso.id}`);
});
