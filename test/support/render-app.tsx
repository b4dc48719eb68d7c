import { render, screen } from '@testing-library/react-native';

import { App } from '@/app/App';
import type { CheckIn } from '@/data/check-in';
import type { Pet } from '@/data/pet';
import { createEmitter } from '@/dev/fakes/emitter';
import { createMemoryStorage } from '@/dev/fakes/memory-storage';
import type { Services } from '@/lib/services';
import type { AppStore } from '@/lib/store/create-app-store';
import type { RootState } from '@/lib/store/root-reducer';
import { selectCheckIns } from '@/lib/store/selectors/check-ins';
import { selectPets } from '@/lib/store/selectors/pets';
import { settingsChanged } from '@/lib/store/settings-slice';
import { flushStorage } from '@/lib/store/thunks/storage';

import { createTestServices, TEST_TIME, type TestServices } from './test-services';
import { createTestStore, type PetSeed, seedPet } from './test-store';
import { performAction, pressButton } from './user-actions';

type RenderOptions = {
  /** Replacements for the default fakes. */
  services?: Partial<Services>;
  pets?: PetSeed[];
  /** Dispatches further thunks before launch. `petIds` is in the order of `pets`. */
  seedStore?: (store: AppStore, petIds: string[]) => unknown;
};

export type RenderedApp = {
  services: TestServices;
  /** The ids of the seeded pets. */
  petIds: string[];
};

async function launchApp(services: TestServices, petIds: string[]): Promise<RenderedApp> {
  jest.useFakeTimers({ now: new Date(TEST_TIME) });
  render(<App services={services} />);
  await performAction(() => undefined);
  return { services, petIds };
}

/** Launches the app on `services.storage` as it is: by default empty, which shows Onboarding. */
export function renderUnseededApp(services: Partial<Services> = {}): Promise<RenderedApp> {
  return launchApp(createTestServices(services), []);
}

/** Stores the seed data through the real thunks, then launches the app on the Pet List. */
export async function renderApp({
  services: overrides,
  pets = [],
  seedStore,
}: RenderOptions = {}): Promise<RenderedApp> {
  // Seeding starts a redux-persist interval. A real one would outlive the switch to fake timers.
  jest.useFakeTimers();
  const services = createTestServices(overrides);
  // The seeding store has its own lifecycle and notifier, so that no later event reaches it.
  const store = await createTestStore(
    createTestServices({ storage: services.storage, clock: services.clock }),
  );
  store.dispatch(settingsChanged({ isOnboardingComplete: true }));
  const petIds = pets.map((pet) => seedPet(store, pet));
  await seedStore?.(store, petIds);
  await store.dispatch(flushStorage());
  return launchApp(services, petIds);
}

/** Launches the app with one pet, and opens that pet's Dashboard. */
export async function renderDashboard(
  { name = 'Biscuit', ...pet }: PetSeed = {},
  options: Omit<RenderOptions, 'pets'> = {},
): Promise<RenderedApp> {
  const app = await renderApp({ ...options, pets: [{ name, ...pet }] });
  await pressButton(name);
  return app;
}

/**
 * Kills the app without a background event, and launches it on the rows written so far. The old
 * store cannot be stopped, so the new one gets its own storage and lifecycle.
 */
export function restartApp({ services, petIds }: RenderedApp): Promise<RenderedApp> {
  screen.unmount();
  return launchApp(
    {
      ...services,
      storage: createMemoryStorage(services.storage.rows),
      lifecycle: createEmitter(),
    },
    petIds,
  );
}

/** The state that the next launch would load. Pass it to selectors. */
export async function readStoredState({ services }: RenderedApp): Promise<RootState> {
  const storage = createMemoryStorage(services.storage.rows);
  const store = await createTestStore(createTestServices({ storage, clock: services.clock }));
  return store.getState();
}

/** The stored check-ins of the first seeded pet. */
export async function readStoredCheckIns(app: RenderedApp): Promise<CheckIn[]> {
  return selectCheckIns(await readStoredState(app), app.petIds[0]);
}

export async function readStoredPets(app: RenderedApp): Promise<Pet[]> {
  return selectPets(await readStoredState(app));
}
