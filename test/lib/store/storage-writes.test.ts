import { selectCheckIn } from '@/lib/store/selectors/check-ins';
import { selectHasWriteFailure } from '@/lib/store/storage-slice';
import { addPet } from '@/lib/store/thunks/pets';
import { flushStorage } from '@/lib/store/thunks/storage';
import { saveTotal, TEST_DATE } from '@/test/support/test-store';

import { createStoredHistory, getStoredState, launchApp, restartApp } from './storage-harness';

jest.useFakeTimers({ doNotFake: ['setImmediate'] });
afterEach(() => jest.clearAllTimers());

/** Lets pending promises settle without running a timer. */
function waitForPromises() {
  return new Promise(setImmediate);
}

async function launchWithUnwrittenSave() {
  const history = await createStoredHistory();
  const app = await launchApp({ storage: history.storage });
  saveTotal(app.store, history.petId, TEST_DATE, 55);
  return { ...history, ...app };
}

async function launchWithFailedSave() {
  const app = await launchWithUnwrittenSave();
  app.storage.shouldFailWrites = true;
  await app.store.dispatch(flushStorage());
  return app;
}

async function readStoredTotal(app) {
  const { store } = await restartApp(app);
  return selectCheckIn(store.getState(), app.petId, TEST_DATE).total;
}

test('writes a save without being flushed', async () => {
  const app = await launchWithUnwrittenSave();

  await jest.runAllTimersAsync();

  expect(await readStoredTotal(app)).toBe(55);
});

test('writes without a timer when the app enters the background', async () => {
  const app = await launchWithUnwrittenSave();

  app.lifecycle.emit('background');
  await waitForPromises();

  expect(await readStoredTotal(app)).toBe(55);
});

test('writes only the month that changed', async () => {
  const { store, storage, marchKey } = await launchWithUnwrittenSave();

  await store.dispatch(flushStorage());

  expect(storage.writeLog).toMatchObject([{ key: marchKey }]);
});

test('coalesces the saves made during a write into one further write', async () => {
  const { store, storage, petId } = await launchWithUnwrittenSave();
  const setItem = jest.spyOn(storage, 'setItem');
  setItem.mockImplementationOnce(() => new Promise((resolve) => setTimeout(resolve, 1_000)));

  for (const total of [55, 56, 57, 55]) {
    saveTotal(store, petId, TEST_DATE, total);
    await jest.advanceTimersByTimeAsync(100);
  }
  await jest.runAllTimersAsync();

  expect(setItem).toHaveBeenCalledTimes(2);
});

describe('after a failed write', () => {
  test('reports the failure', async () => {
    const { store } = await launchWithFailedSave();

    expect(selectHasWriteFailure(store.getState())).toBe(true);
  });

  test('still reports the failure when a retry fails too', async () => {
    const { store } = await launchWithFailedSave();

    await store.dispatch(flushStorage());

    expect(selectHasWriteFailure(store.getState())).toBe(true);
  });

  test('clears the failure when a retry succeeds', async () => {
    const { store, storage } = await launchWithFailedSave();
    storage.shouldFailWrites = false;

    await store.dispatch(flushStorage());

    expect(selectHasWriteFailure(store.getState())).toBe(false);
  });

  test('retries by itself until the storage works again', async () => {
    const app = await launchWithFailedSave();
    await jest.advanceTimersByTimeAsync(600_000);
    app.storage.shouldFailWrites = false;

    await jest.advanceTimersByTimeAsync(30_000);

    expect(await readStoredTotal(app)).toBe(55);
  });

  test('retries when the app enters the background', async () => {
    const app = await launchWithFailedSave();
    app.storage.shouldFailWrites = false;

    app.lifecycle.emit('background');
    await waitForPromises();

    expect(await readStoredTotal(app)).toBe(55);
  });

  test('also writes the saves made during the failure', async () => {
    const app = await launchWithFailedSave();
    app.store.dispatch(addPet({ name: 'Miso', species: 'cat' }));
    await app.store.dispatch(flushStorage());
    app.storage.shouldFailWrites = false;
    await app.store.dispatch(flushStorage());

    const { store } = await restartApp(app);

    expect(getStoredState(store)).toEqual(getStoredState(app.store));
  });
});
