import * as fc from 'fast-check';

import { LANGUAGES } from '@/data/settings';
import { addDays } from '@/lib/rules/time/calendar-date';
import { selectOpenAlerts } from '@/lib/store/selectors/alerts';
import { selectCheckIn } from '@/lib/store/selectors/check-ins';
import { selectPet, selectPets } from '@/lib/store/selectors/pets';
import { settingsChanged } from '@/lib/store/settings-slice';
import { selectStorageStatus } from '@/lib/store/storage-slice';
import { acknowledgeAlert } from '@/lib/store/thunks/alerts';
import { deleteCheckIn } from '@/lib/store/thunks/check-ins';
import { addPet, deletePet, updatePet } from '@/lib/store/thunks/pets';
import { deleteAllData, flushStorage } from '@/lib/store/thunks/storage';
import { listInterruptedStorages } from '@/test/lib/storage/interrupted-storages';
import { saveTotal, TEST_DATE } from '@/test/support/test-store';

import { getStoredState, launchApp, restartApp } from './storage-harness';

jest.useFakeTimers();

const PROPERTY_OPTIONS = { seed: 20270319, numRuns: 100 };

/** In two months, so that a pet has several rows. */
const DATES = [0, -1, -2, -20, -21].map((dayOffset) => addDays(TEST_DATE, dayOffset));

const OPERATIONS = {
  addPet: (store) => store.dispatch(addPet({ name: 'Miso', species: 'cat' })),
  updatePet: (store, petId, { total }) => store.dispatch(updatePet(petId, { name: `${total}` })),
  deletePet: (store, petId) => store.dispatch(deletePet(petId)),
  saveCheckIn: (store, petId, { date, total }) => saveTotal(store, petId, date, total),
  deleteCheckIn: (store, petId, { date }) => store.dispatch(deleteCheckIn(petId, date)),
  acknowledgeAlerts: (store, petId) =>
    selectOpenAlerts(store.getState(), petId).map(acknowledgeAlert).forEach(store.dispatch),
  changeLanguage: (store, _petId, { language }) => store.dispatch(settingsChanged({ language })),
  deleteAllData: (store) => store.dispatch(deleteAllData()),
};

const stepsArbitrary = fc.array(
  fc.record({
    operation: fc.oneof(fc.constant('saveCheckIn'), fc.constantFrom(...Object.keys(OPERATIONS))),
    petIndex: fc.nat(2),
    date: fc.constantFrom(...DATES),
    total: fc.integer({ min: 0, max: 70 }),
    language: fc.constantFrom(...LANGUAGES),
    /** How far the writes get before the next step. With null, they complete. */
    microtaskCount: fc.option(fc.nat(8), { freq: 3 }),
  }),
  { minLength: 5, maxLength: 25, size: 'max' },
);

/** Returns the app, and the state and number of completed writes after each step. */
async function runSteps(steps) {
  const app = await launchApp();
  const { store, storage } = app;
  const snapshots = [{ state: store.getState(), writeCount: 0, isFlushed: true }];

  for (const step of steps) {
    const pets = selectPets(store.getState());
    const pet = pets[step.petIndex % pets.length];
    OPERATIONS[pet ? step.operation : 'addPet'](store, pet?.id, step);

    const flush = store.dispatch(flushStorage());
    const isFlushed = step.microtaskCount === null;
    if (isFlushed) await flush;
    for (let count = 0; count < step.microtaskCount; count++) await Promise.resolve();
    snapshots.push({ state: store.getState(), writeCount: storage.writeLog.length, isFlushed });
  }
  await store.dispatch(flushStorage());
  return { app, snapshots };
}

/**
 * Kills the app after each write in turn, and launches it again. `verify` gets the loaded state and
 * the states that it may draw on: the last one that was completely written, and all later ones.
 */
function assertAfterEveryKill(verify) {
  const property = fc.asyncProperty(stepsArbitrary, async (steps) => {
    const { app, snapshots } = await runSteps(steps);
    const storages = listInterruptedStorages([], app.storage.writeLog);

    for (const [writeCount, storage] of storages.entries()) {
      const flushedIndex = snapshots.findLastIndex(
        (snapshot) => snapshot.isFlushed && snapshot.writeCount <= writeCount,
      );
      const allowedStates = snapshots.slice(flushedIndex).map((snapshot) => snapshot.state);
      const { store } = await launchApp({ storage });
      verify(store.getState(), allowedStates);
    }
  });
  return fc.assert(property, PROPERTY_OPTIONS);
}

test('opens with every earlier save after a kill between any two writes', async () => {
  await assertAfterEveryKill((loadedState, allowedStates) => {
    expect(selectStorageStatus(loadedState)).toBe('ready');

    for (const petId of Object.keys({ ...allowedStates[0].pets, ...loadedState.pets })) {
      const allowedPets = allowedStates.map((state) => selectPet(state, petId));
      expect(allowedPets).toContainEqual(selectPet(loadedState, petId));
    }

    for (const pet of selectPets(loadedState)) {
      // A pet that is still there has lost nothing to a deletion that was under way.
      const statesWithPet = allowedStates.filter((state) => selectPet(state, pet.id));
      for (const date of DATES) {
        const allowedCheckIns = statesWithPet.map((state) => selectCheckIn(state, pet.id, date));
        expect(allowedCheckIns).toContainEqual(selectCheckIn(loadedState, pet.id, date));
      }
    }
  });
});

test('holds no record without its pet after a kill between any two writes', async () => {
  await assertAfterEveryKill((loadedState) => {
    const ownerIds = Object.keys({ ...loadedState.checkIns, ...loadedState.alerts });

    expect(ownerIds.filter((petId) => !selectPet(loadedState, petId))).toEqual([]);
  });
});

test('loads exactly the state that was flushed', async () => {
  const property = fc.asyncProperty(stepsArbitrary, async (steps) => {
    const { app } = await runSteps(steps);

    const { store } = await restartApp(app);

    expect(getStoredState(store)).toEqual(getStoredState(app.store));
  });

  await fc.assert(property, PROPERTY_OPTIONS);
});
