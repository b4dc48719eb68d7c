import type { PetInput } from '@/data/pet';
import type { Services } from '@/lib/services';
import { type AppStore, createAppStore } from '@/lib/store/create-app-store';
import { saveCheckIn } from '@/lib/store/thunks/check-ins';
import { addPet } from '@/lib/store/thunks/pets';
import { waitForStorageLoad } from '@/lib/store/thunks/storage';

import { createCheckIns, createScores } from './check-in-factory';
import { createTestServices, TEST_TIME } from './test-services';

export const TEST_DATE = TEST_TIME.slice(0, 10);

export type PetSeed = Partial<PetInput> & {
  /** One check-in total a day, oldest first. `null` is a day without a check-in. */
  totals?: (number | null)[];
  /** The date of the last entry of `totals`. Defaults to `TEST_DATE`. */
  endDate?: string;
};

/** The real store, once it has loaded `services.storage`. It runs in plain Node. */
export async function createTestStore(
  services: Services = createTestServices(),
): Promise<AppStore> {
  const store = createAppStore(services);
  await store.dispatch(waitForStorageLoad());
  return store;
}

/** Saves a check-in whose scores add up to `total`. */
export function saveTotal(store: AppStore, petId: string, date: string, total: number): void {
  store.dispatch(saveCheckIn({ petId, date, scores: createScores(total) }));
}

/** Adds a pet, by default the dog Biscuit, with its check-ins. Returns the pet's id. */
export function seedPet(
  store: AppStore,
  { totals = [], endDate = TEST_DATE, ...fields }: PetSeed = {},
): string {
  const petId = store.dispatch(addPet({ name: 'Biscuit', species: 'dog', ...fields }));
  for (const { date, total } of createCheckIns({ totals, endDate })) {
    saveTotal(store, petId, date, total);
  }
  return petId;
}
