import pick from 'lodash/pick';

import { createMemoryStorage } from '@/dev/fakes/memory-storage';
import { addDays } from '@/lib/rules/calendar-date';
import { STORAGE_FORMAT } from '@/lib/storage/format';
import { createAppStore } from '@/lib/store/create-app-store';
import { flushStorage, waitForStorageLoad } from '@/lib/store/storage-thunks';
import { saveCheckIn } from '@/lib/store/thunks/check-ins';
import { addPet } from '@/lib/store/thunks/pets';
import { createScores } from '@/test/support/check-in-factory';
import { createTestServices } from '@/test/support/test-services';

export const TODAY = '2027-03-19';

/** Too large for Android, and so for the memory storage, to read. */
export const UNREADABLE_TEXT = 'x'.repeat(3_000_000);

/** Creates a store, and waits for its load and for any write that the load causes. */
export async function launchApp(overrides = {}) {
  const services = createTestServices(overrides);
  const store = createAppStore(services);
  await store.dispatch(waitForStorageLoad());
  await store.dispatch(flushStorage());
  return { ...services, store };
}

/** Launches on a copy of the app's rows, so the new write log starts empty. */
export function restartApp({ storage, photos }) {
  return launchApp({ storage: createMemoryStorage(storage.rows), photos });
}

export function saveTotal(store, petId, date, total) {
  store.dispatch(saveCheckIn({ petId, date, scores: createScores(total) }));
}

/** A storage that holds Biscuit and 100 daily check-ins, of which the last 19 are in March. */
export async function createStoredHistory() {
  const { store, storage } = await launchApp();
  const petId = store.dispatch(addPet({ name: 'Biscuit', species: 'dog' }));
  for (let dayOffset = -99; dayOffset <= 0; dayOffset++) {
    saveTotal(store, petId, addDays(TODAY, dayOffset), 56);
  }
  await store.dispatch(flushStorage());
  return {
    storage: createMemoryStorage(storage.rows),
    petId,
    petKey: `sunpatch/rows/pets/${petId}`,
    marchKey: `sunpatch/rows/checkIns/${petId}/2027-03`,
  };
}

export function getStoredState(store) {
  return pick(store.getState(), Object.keys(STORAGE_FORMAT.tables));
}
