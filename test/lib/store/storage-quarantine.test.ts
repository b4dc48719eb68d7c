import { selectCheckIn, selectCheckIns } from '@/lib/store/selectors/check-ins';
import { selectPets } from '@/lib/store/selectors/pets';
import {
  selectHasQuarantinedRows,
  selectReadFailure,
  selectStorageStatus,
} from '@/lib/store/storage-slice';
import {
  continueWithReadableRows,
  deleteAllData,
  exportRawRows,
  flushStorage,
} from '@/lib/store/thunks/storage';
import { listInterruptedStorages } from '@/test/lib/storage/interrupted-storages';
import { saveTotal, TEST_DATE } from '@/test/support/test-store';

import { createStoredHistory, launchApp, restartApp, UNREADABLE_TEXT } from './storage-harness';

jest.useFakeTimers();

const INVALID_JSON = '{"version":1,"val';

async function launchAndContinue(storage) {
  const app = await launchApp({ storage });
  await app.store.dispatch(continueWithReadableRows({ recoveredPetName: 'Recovered pet' }));
  return app;
}

async function quarantineMarch(damagedText = INVALID_JSON) {
  const { storage, petId, marchKey } = await createStoredHistory();
  storage.rows.set(marchKey, damagedText);
  return { app: await launchAndContinue(storage), petId, marchKey };
}

describe.each([
  { damage: 'is invalid JSON', damagedText: INVALID_JSON },
  { damage: 'cannot be read', damagedText: UNREADABLE_TEXT },
])('after continuing without a month that $damage', ({ damagedText }) => {
  test('holds the other months', async () => {
    const { app, petId } = await quarantineMarch(damagedText);

    expect(selectCheckIns(app.store.getState(), petId)).toHaveLength(81);
  });

  test('the next launch is ready', async () => {
    const { app } = await quarantineMarch(damagedText);

    const { store } = await restartApp(app);

    expect(selectStorageStatus(store.getState())).toBe('ready');
  });

  test('a save in that month leaves the damaged row as it is', async () => {
    const { app, petId, marchKey } = await quarantineMarch(damagedText);

    saveTotal(app.store, petId, TEST_DATE, 55);
    await app.store.dispatch(flushStorage());

    expect(app.storage.writeLog.map(({ key }) => key)).not.toContain(marchKey);
  });

  test('a save in that month survives a restart', async () => {
    const { app, petId } = await quarantineMarch(damagedText);
    saveTotal(app.store, petId, TEST_DATE, 55);
    await app.store.dispatch(flushStorage());

    const { store } = await restartApp(app);

    expect(selectCheckIn(store.getState(), petId, TEST_DATE).total).toBe(55);
  });
});

describe('quarantined rows', () => {
  test('are still reported after a restart', async () => {
    const { app } = await quarantineMarch();

    const { store } = await restartApp(app);

    expect(selectHasQuarantinedRows(store.getState())).toBe(true);
  });

  test('are part of the raw export', async () => {
    const { app, marchKey } = await quarantineMarch();

    await app.store.dispatch(exportRawRows());

    expect(JSON.parse(app.fileSharer.sharedFiles[0].content)[marchKey]).toBe(INVALID_JSON);
  });

  test('include a replacement that is damaged in turn', async () => {
    const { app, petId, marchKey } = await quarantineMarch('first damage');
    app.storage.rows.set(`${marchKey}#`, 'second damage');
    const { store, storage } = await launchAndContinue(app.storage);

    saveTotal(store, petId, TEST_DATE, 55);
    await store.dispatch(flushStorage());

    expect(Object.fromEntries(storage.rows)).toMatchObject({
      [marchKey]: 'first damage',
      [`${marchKey}#`]: 'second damage',
      [`${marchKey}##`]: expect.stringContaining('"total":55'),
    });
  });

  test('are removed by deleteAllData', async () => {
    const { app } = await quarantineMarch(UNREADABLE_TEXT);

    await app.store.dispatch(deleteAllData());

    expect([...app.storage.rows.keys()]).toEqual(['sunpatch/rows/settings']);
  });

  test('are no longer reported after deleteAllData', async () => {
    const { app } = await quarantineMarch();

    await app.store.dispatch(deleteAllData());

    expect(selectHasQuarantinedRows(app.store.getState())).toBe(false);
  });
});

describe("when a pet's own row is damaged", () => {
  test('stores a minimal pet with the same id', async () => {
    const { storage, petId, petKey } = await createStoredHistory();
    storage.rows.set(petKey, INVALID_JSON);

    const { store } = await restartApp(await launchAndContinue(storage));

    expect(selectPets(store.getState())).toMatchObject([
      { id: petId, name: 'Recovered pet', updatedAt: '1970-01-01T00:00:00.000Z' },
    ]);
  });

  test('keeps its history reachable after a kill at any point of the recovery', async () => {
    const { storage, petKey } = await createStoredHistory();
    storage.rows.set(petKey, INVALID_JSON);
    const initialRows = new Map(storage.rows);
    await launchAndContinue(storage);

    for (const interruptedStorage of listInterruptedStorages(initialRows, storage.writeLog)) {
      const { store } = await launchAndContinue(interruptedStorage);

      const [pet] = selectPets(store.getState());
      expect(selectCheckIns(store.getState(), pet.id)).toHaveLength(100);
    }
  });
});

test('does not continue past a newer version', async () => {
  const { storage, petKey, marchKey } = await createStoredHistory();
  storage.rows.set(marchKey, INVALID_JSON);
  storage.rows.set(petKey, '{"version":999}');

  const { store } = await launchAndContinue(storage);

  expect(selectReadFailure(store.getState()).cause).toBe('newer_version');
  expect(storage.writeLog).toEqual([]);
});
