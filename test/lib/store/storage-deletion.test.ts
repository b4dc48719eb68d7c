import { selectCheckIns } from '@/lib/store/selectors/check-ins';
import { selectPets } from '@/lib/store/selectors/pets';
import { addPet, deletePet } from '@/lib/store/thunks/pets';
import { deleteAllData, flushStorage } from '@/lib/store/thunks/storage';
import { listInterruptedStorages } from '@/test/lib/storage/interrupted-storages';

import { createStoredHistory, launchApp, restartApp } from './storage-harness';

jest.useFakeTimers();

const SETTINGS_KEY = 'sunpatch/rows/settings';

async function launchWithHistory() {
  const history = await createStoredHistory();
  const initialRows = new Map(history.storage.rows);
  return { ...history, ...(await launchApp({ storage: history.storage })), initialRows };
}

describe('deleting a pet', () => {
  test('leaves only its tombstone', async () => {
    const { store, storage, petId, petKey } = await launchWithHistory();

    store.dispatch(deletePet(petId));
    await store.dispatch(flushStorage());

    expect([...storage.rows]).toEqual([[petKey, expect.not.stringContaining('Biscuit')]]);
  });

  test('is completed by the next launch once the tombstone is written', async () => {
    const { store, storage, petId, petKey, initialRows } = await launchWithHistory();
    store.dispatch(deletePet(petId));
    await store.dispatch(flushStorage());
    const [, storageAfterFirstWrite] = listInterruptedStorages(initialRows, storage.writeLog);

    await launchApp({ storage: storageAfterFirstWrite });

    expect([...storageAfterFirstWrite.rows.keys()]).toEqual([petKey]);
  });

  test('is completed by the next launch even when a remaining row is damaged', async () => {
    const { store, storage, petId, petKey, marchKey } = await launchWithHistory();
    store.dispatch(deletePet(petId));
    await store.dispatch(flushStorage());
    storage.rows.set(marchKey, '');

    await launchApp({ storage });

    expect([...storage.rows.keys()]).toEqual([petKey]);
  });
});

test('keeps the rows of a pet whose own row is missing', async () => {
  const { storage, petId, petKey } = await createStoredHistory();
  storage.rows.delete(petKey);
  const app = await launchApp({ storage });
  app.store.dispatch(addPet({ name: 'Miso', species: 'cat' }));
  await app.store.dispatch(flushStorage());

  const { store } = await restartApp(app);

  expect(selectCheckIns(store.getState(), petId)).toHaveLength(100);
});

describe('deleteAllData', () => {
  test('leaves only the settings row', async () => {
    const { store, storage } = await launchWithHistory();

    await store.dispatch(deleteAllData());

    expect([...storage.rows.keys()]).toEqual([SETTINGS_KEY]);
  });

  test('keeps the keys of other libraries', async () => {
    const { store, storage } = await launchWithHistory();
    storage.rows.set('other-library', 'value');

    await store.dispatch(deleteAllData());

    expect(storage.rows.get('other-library')).toBe('value');
  });

  test('is completed by the next launch once its first write is done', async () => {
    const { store, storage, initialRows } = await launchWithHistory();
    await store.dispatch(deleteAllData());
    const [, storageAfterFirstWrite] = listInterruptedStorages(initialRows, storage.writeLog);

    await launchApp({ storage: storageAfterFirstWrite });

    expect([...storageAfterFirstWrite.rows.keys()]).toEqual([]);
  });

  test('is completed by a retry after a failed write', async () => {
    const { store, storage } = await launchWithHistory();
    storage.shouldFailWrites = true;
    await store.dispatch(deleteAllData());
    storage.shouldFailWrites = false;

    await store.dispatch(flushStorage());

    expect([...storage.rows.keys()]).toEqual([SETTINGS_KEY]);
  });

  test('keeps a pet that is added while the rows are being removed', async () => {
    const app = await launchWithHistory();
    const deletion = app.store.dispatch(deleteAllData());
    app.store.dispatch(addPet({ name: 'Miso', species: 'cat' }));
    await Promise.all([deletion, app.store.dispatch(flushStorage())]);

    const { store } = await restartApp(app);

    expect(selectPets(store.getState())).toMatchObject([{ name: 'Miso' }]);
  });
});
