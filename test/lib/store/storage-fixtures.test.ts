import range from 'lodash/range';
import { readFileSync } from 'node:fs';

import { createMemoryStorage } from '@/dev/fakes/memory-storage';
import { getFormatVersion, STORAGE_FORMAT } from '@/lib/storage/format';
import { selectOpenAlerts, selectResolvedAlerts } from '@/lib/store/selectors/alerts';
import { selectCheckIns } from '@/lib/store/selectors/check-ins';
import { selectPets } from '@/lib/store/selectors/pets';
import { selectSettings } from '@/lib/store/settings-slice';

import { launchApp } from './storage-harness';

jest.useFakeTimers();

const VERSIONS = range(1, getFormatVersion(STORAGE_FORMAT) + 1);

async function loadFixture(version) {
  const filePath = require.resolve(`@/test/fixtures/storage-v${version}.json`);
  const rows = Object.entries(JSON.parse(readFileSync(filePath, 'utf8')));
  const { store } = await launchApp({ storage: createMemoryStorage(rows) });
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
