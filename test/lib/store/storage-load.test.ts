import { MEASURES } from '@/data/check-in';
import { MAX_NOTE_LENGTH } from '@/data/record';
import { createAppStore } from '@/lib/store/create-app-store';
import { selectOpenAlerts } from '@/lib/store/selectors/alerts';
import { selectCheckIns } from '@/lib/store/selectors/check-ins';
import { selectStorageStatus } from '@/lib/store/storage-slice';
import { saveCheckIn } from '@/lib/store/thunks/check-ins';
import { addPet } from '@/lib/store/thunks/pets';
import { flushStorage, waitForStorageLoad } from '@/lib/store/thunks/storage';
import { createScores } from '@/test/support/check-in-factory';
import { createTestServices } from '@/test/support/test-services';
import { saveTotal, TEST_DATE } from '@/test/support/test-store';

import { createStoredHistory, launchApp, restartApp } from './storage-harness';

jest.useFakeTimers();

test('is loading until the storage has been read', () => {
  const store = createAppStore(createTestServices());

  expect(selectStorageStatus(store.getState())).toBe('loading');
});

test('is ready on a fresh install', async () => {
  const { store } = await launchApp();

  expect(selectStorageStatus(store.getState())).toBe('ready');
});

test('writes nothing on a fresh install', async () => {
  const { storage } = await launchApp();

  expect(storage.writeLog).toEqual([]);
});

test('writes nothing at an ordinary launch', async () => {
  const { storage } = await createStoredHistory();

  await launchApp({ storage });

  expect(storage.writeLog).toEqual([]);
});

test('waits for a read that takes a minute', async () => {
  const { storage, petId } = await createStoredHistory();
  const keys = await storage.getAllKeys();
  storage.getAllKeys = () => new Promise((resolve) => setTimeout(resolve, 60_000, keys));

  const store = createAppStore(createTestServices({ storage }));
  await jest.advanceTimersByTimeAsync(60_000);
  await store.dispatch(waitForStorageLoad());

  expect(selectCheckIns(store.getState(), petId)).toHaveLength(100);
});

test('ignores the keys of other libraries', async () => {
  const { storage } = await createStoredHistory();
  storage.rows.set('other-library', 'not JSON');

  const { store } = await launchApp({ storage });

  expect(selectStorageStatus(store.getState())).toBe('ready');
});

test('recomputes an alert whose row was never written', async () => {
  const app = await launchApp();
  const petId = app.store.dispatch(addPet({ name: 'Biscuit', species: 'dog' }));
  saveTotal(app.store, petId, TEST_DATE, 30);
  await app.store.dispatch(flushStorage());
  app.storage.rows.delete(`sunpatch/rows/alerts/${petId}/2027-03`);

  const { store } = await restartApp(app);

  expect(selectOpenAlerts(store.getState(), petId)).toMatchObject([{ rule: 'critical_total' }]);
});

test('does not make Immer visit other months on the first save', async () => {
  const { storage, petId } = await createStoredHistory();
  const { store } = await launchApp({ storage });

  saveTotal(store, petId, TEST_DATE, 55);

  expect(Object.isFrozen(store.getState().checkIns[petId]['2027-01'])).toBe(false);
});

test('reads a month in which every note is full of three-byte characters', async () => {
  const app = await launchApp();
  const petId = app.store.dispatch(addPet({ name: 'Biscuit', species: 'dog' }));
  const notes = '€'.repeat(MAX_NOTE_LENGTH);
  const measureNotes = Object.fromEntries(MEASURES.map((measure) => [measure, notes]));
  for (let day = 1; day <= 31; day++) {
    const date = `2027-01-${String(day).padStart(2, '0')}`;
    app.store.dispatch(saveCheckIn({ petId, date, scores: createScores(56), notes, measureNotes }));
  }
  await app.store.dispatch(flushStorage());

  const { store } = await restartApp(app);

  expect(selectCheckIns(store.getState(), petId)).toHaveLength(31);
});
