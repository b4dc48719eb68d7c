import { type PersistConfig, type Persistor, persistStore, REHYDRATE } from 'redux-persist';

import type { StoredState } from '@/data/stored-state';
import type { Services } from '@/lib/services';
import { type StateTree, STORAGE_FORMAT } from '@/lib/storage/format';
import type { RecoveryOptions } from '@/lib/storage/load-state';
import { createPhotoCleaner } from '@/lib/storage/photo-cleaner';
import { createStorageEngine } from '@/lib/storage/storage-engine';

import { allDataDeleted } from './actions';
import type { AppStore } from './create-app-store';
import type { RootState } from './root-reducer';
import {
  quarantinedRowsFound,
  selectHasWriteFailure,
  selectStorageStatus,
  writeFailed,
  writeRecovered,
} from './storage-slice';
import { reconcileRecentAlerts } from './thunks/alerts';

const PERSIST_KEY = 'root';

export type StorageController = {
  /** redux-persist's types omit its `deserialize` option. */
  persistConfig: PersistConfig<RootState> & { deserialize: false };
  /** Starts the first load. Call it once, before any other method. */
  start(store: AppStore): void;
  waitForLoad(): Promise<void>;
  reload(recovery?: RecoveryOptions): Promise<void>;
  flush(): Promise<void>;
  deleteAllData(): Promise<void>;
};

/** Connects the storage engine to a store through redux-persist. */
export function createStorageController(services: Services): StorageController {
  let store: AppStore;
  let persistor: Persistor;
  let lastLoad: Promise<void>;
  // A copy of the status: redux-persist flushes inside its reducer, where `getState` throws.
  let isReady = false;

  const photoCleaner = createPhotoCleaner(services.photos);
  const engine = createStorageEngine(services.storage, STORAGE_FORMAT, {
    onWriteFailure: () => store.dispatch(writeFailed()),
    onStateWritten(writtenState) {
      if (selectHasWriteFailure(store.getState())) store.dispatch(writeRecovered());
      // A quarantined row may hold the only reference to a photo.
      if (engine.hasQuarantinedRows()) return;
      const { pets } = writtenState as StoredState;
      photoCleaner.deleteUnreferencedPhotos(pets, store.getState().pets);
    },
  });

  async function writeState(stagedState: StateTree): Promise<void> {
    // After a failed load, redux-persist tries to write the empty initial state.
    if (!isReady) return;
    // It also mutates `stagedState` between writes.
    engine.save({ ...stagedState });
    await engine.flush();
  }

  function finishLoad(): void {
    isReady = selectStorageStatus(store.getState()) === 'ready';
    if (!isReady) return;
    photoCleaner.trackStoredPhotos();
    if (engine.hasQuarantinedRows()) store.dispatch(quarantinedRowsFound());
    store.dispatch(reconcileRecentAlerts());
  }

  /** redux-persist loads only once, so a later attempt dispatches its own `REHYDRATE`. */
  async function repeatLoad(recovery?: RecoveryOptions): Promise<void> {
    // Loading into a ready store would discard its unwritten changes.
    if (isReady) return;
    const outcome = await engine.load(recovery).then(
      (payload) => ({ payload }),
      (err: unknown) => ({ err }),
    );
    store.dispatch({ type: REHYDRATE, key: PERSIST_KEY, ...outcome });
    finishLoad();
  }

  async function flush(): Promise<void> {
    if (!isReady) return;
    // `persistor.flush` hands over new changes synchronously, but does not retry a failed write.
    await Promise.all([persistor.flush(), engine.flush()]);
  }

  return {
    persistConfig: {
      key: PERSIST_KEY,
      whitelist: Object.keys(STORAGE_FORMAT.tables),
      serialize: false,
      deserialize: false,
      timeout: 0,
      storage: {
        getItem: () => engine.load(),
        setItem: (_key, stagedState) => writeState(stagedState),
        removeItem: () => engine.erase(),
      },
    },

    start(appStore) {
      store = appStore;
      lastLoad = new Promise((resolve) => {
        persistor = persistStore(store, null, () => {
          resolve();
          finishLoad();
        });
      });
      services.lifecycle.subscribe((event) => {
        if (event === 'background') void flush();
      });
    },

    waitForLoad: () => lastLoad,

    reload(recovery) {
      lastLoad = lastLoad.then(() => repeatLoad(recovery));
      return lastLoad;
    },

    flush,

    async deleteAllData() {
      if (!isReady) return;
      // Not `persistor.purge`, which leaves the state as it is.
      engine.erase();
      photoCleaner.trackStoredPhotos();
      store.dispatch(allDataDeleted());
      await flush();
    },
  };
}
