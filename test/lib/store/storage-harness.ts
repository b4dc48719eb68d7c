import pick from 'lodash/pick';

import { createMemoryStorage } from '@/dev/fakes/memory-storage';
import { STORAGE_FORMAT } from '@/lib/storage/format';
import { flushStorage } from '@/lib/store/thunks/storage';
import { createTestServices } from '@/test/support/test-services';
import { createTestStore, seedPet } from '@/test/support/test-store';

/** Too large for Android, and so for the memory storage, to read. */
export const UNREADABLE_TEXT = 'x'.repeat(3_000_000);

/** Creates a store, and waits for its load and for any write that the load causes. */
export async function launchApp(overrides = {}) {
  const services = createTestServices(overrides);
  const store = await createTestStore(services);
  await store.dispatch(flushStorage());
  return { ...services, store };
}

/** Launches on a copy of the app's rows, so the new write log starts empty. */
export function restartApp({ storage, photos }) {
  return launchApp({ storage: createMemoryStorage(storage.rows), photos });
}

/** A storage that holds Biscuit and 100 daily check-ins, of which the last 19 are in March. */
export async function createStoredHistory() {
  const { store, storage } = await launchApp();
  const petId = seedPet(store, { totals: Array(100).fill(56) });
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
