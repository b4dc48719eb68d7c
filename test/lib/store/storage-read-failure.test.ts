import { selectCheckIns } from '@/lib/store/selectors/check-ins';
import { selectPets } from '@/lib/store/selectors/pets';
import { settingsChanged } from '@/lib/store/settings-slice';
import { selectReadFailure, selectStorageStatus } from '@/lib/store/storage-slice';
import { addPet } from '@/lib/store/thunks/pets';
import {
  deleteAllData,
  exportRawRows,
  flushStorage,
  retryStorageRead,
} from '@/lib/store/thunks/storage';

import { createStoredHistory, launchApp, UNREADABLE_TEXT } from './storage-harness';

jest.useFakeTimers();

const UNAVAILABLE = { cause: 'unavailable', damagedRowCount: 0 };
const ONE_DAMAGED_ROW = { cause: 'damaged_rows', damagedRowCount: 1 };

describe.each([
  {
    fault: 'every read throws',
    injectFault: ({ storage }) => (storage.shouldFailReads = true),
    expectedFailure: UNAVAILABLE,
  },
  {
    fault: 'keys are listed but no value can be read',
    injectFault: ({ storage }) => jest.spyOn(storage, 'multiGet').mockRejectedValue(new Error()),
    expectedFailure: UNAVAILABLE,
  },
  {
    fault: 'a read rejects with null',
    injectFault: ({ storage }) => jest.spyOn(storage, 'getAllKeys').mockRejectedValue(null),
    expectedFailure: UNAVAILABLE,
  },
  {
    fault: 'one row is invalid JSON',
    injectFault: ({ storage, marchKey }) => storage.rows.set(marchKey, '{"version":1,"val'),
    expectedFailure: ONE_DAMAGED_ROW,
  },
  {
    fault: 'one row is JSON of the wrong shape',
    injectFault: ({ storage, marchKey }) => storage.rows.set(marchKey, '{"version":1,"value":[]}'),
    expectedFailure: ONE_DAMAGED_ROW,
  },
  {
    fault: 'one row cannot be read',
    injectFault: ({ storage, marchKey }) => storage.rows.set(marchKey, UNREADABLE_TEXT),
    expectedFailure: ONE_DAMAGED_ROW,
  },
  {
    fault: 'one row has a newer version',
    injectFault: ({ storage, marchKey }) => storage.rows.set(marchKey, '{"version":999}'),
    expectedFailure: { cause: 'newer_version', damagedRowCount: 0 },
  },
])('with 100 check-ins stored, when $fault', ({ injectFault, expectedFailure }) => {
  async function launchWithFault() {
    const history = await createStoredHistory();
    injectFault(history);
    return launchApp({ storage: history.storage });
  }

  test(`fails the load with the cause ${expectedFailure.cause}`, async () => {
    const { store } = await launchWithFault();

    expect(selectStorageStatus(store.getState())).toBe('read_failed');
    expect(selectReadFailure(store.getState())).toEqual(expectedFailure);
  });

  test('writes nothing, whatever is dispatched', async () => {
    const { store, storage, lifecycle } = await launchWithFault();

    store.dispatch(settingsChanged({ language: 'de' }));
    lifecycle.emit('background');
    await store.dispatch(retryStorageRead());
    await store.dispatch(deleteAllData());
    await jest.runAllTimersAsync();

    expect(storage.writeLog).toEqual([]);
  });
});

describe('retryStorageRead', () => {
  async function launchWithTransientFault() {
    const { storage, petId } = await createStoredHistory();
    storage.shouldFailReads = true;
    const { store } = await launchApp({ storage });
    storage.shouldFailReads = false;
    return { store, storage, petId };
  }

  test('loads the history once the storage works again', async () => {
    const { store, petId } = await launchWithTransientFault();

    await store.dispatch(retryStorageRead());

    expect(selectReadFailure(store.getState())).toBeUndefined();
    expect(selectCheckIns(store.getState(), petId)).toHaveLength(100);
  });

  test('does not write the empty state of the failed load', async () => {
    const { store, storage } = await launchWithTransientFault();

    await store.dispatch(retryStorageRead());
    await jest.runAllTimersAsync();

    expect(storage.writeLog).toEqual([]);
  });

  test('enables writes when it succeeds', async () => {
    const { store, storage } = await launchWithTransientFault();
    await store.dispatch(retryStorageRead());

    store.dispatch(settingsChanged({ language: 'de' }));
    await store.dispatch(flushStorage());

    expect(storage.writeLog).toMatchObject([{ key: 'sunpatch/rows/settings' }]);
  });

  test('keeps the status read_failed while it runs', async () => {
    const { store } = await launchWithTransientFault();

    store.dispatch(retryStorageRead());

    expect(selectStorageStatus(store.getState())).toBe('read_failed');
  });

  test('keeps a change made between two overlapping retries', async () => {
    const { store } = await launchWithTransientFault();

    const firstRetry = store.dispatch(retryStorageRead());
    const secondRetry = store.dispatch(retryStorageRead());
    await firstRetry;
    store.dispatch(addPet({ name: 'Miso', species: 'cat' }));
    await secondRetry;

    expect(selectPets(store.getState())).toHaveLength(2);
  });

  test('still reports an unreadable row whose key iOS no longer lists', async () => {
    const { storage, marchKey } = await createStoredHistory();
    storage.rows.set(marchKey, UNREADABLE_TEXT);
    const { store } = await launchApp({ storage });
    storage.rows.delete(marchKey);

    await store.dispatch(retryStorageRead());

    expect(selectReadFailure(store.getState())).toEqual(ONE_DAMAGED_ROW);
  });
});

describe('exportRawRows', () => {
  test('shares a JSON file named for today', async () => {
    const { store, fileSharer } = await launchApp();

    await store.dispatch(exportRawRows());

    expect(fileSharer.sharedFiles).toMatchObject([
      { fileName: 'Sunpatch-raw-data-2027-03-19.json', mimeType: 'application/json' },
    ]);
  });

  test('holds the exact text of every row, and null for an unreadable one', async () => {
    const { storage, petKey, marchKey } = await createStoredHistory();
    storage.rows.set(petKey, '{"version":1,"val');
    storage.rows.set(marchKey, UNREADABLE_TEXT);
    const { store, fileSharer } = await launchApp({ storage });

    await store.dispatch(exportRawRows());

    expect(JSON.parse(fileSharer.sharedFiles[0].content)).toEqual({
      ...Object.fromEntries(storage.rows),
      [marchKey]: null,
    });
  });

  test('rejects when the storage is unavailable', async () => {
    const { store, storage } = await launchApp();
    storage.shouldFailReads = true;

    await expect(store.dispatch(exportRawRows())).rejects.toThrow('shouldFailReads');
  });
});
