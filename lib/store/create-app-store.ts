import {
  configureStore,
  type Store,
  type ThunkDispatch,
  type UnknownAction,
} from '@reduxjs/toolkit';
import { persistReducer } from 'redux-persist';

import type { Services } from '@/lib/services';

import { rootReducer, type RootState } from './root-reducer';
import { createStorageController } from './storage-controller';
import { syncQueueMiddleware } from './sync/queue-middleware';
import type { StoreServices } from './types';

export type AppDispatch = ThunkDispatch<RootState, StoreServices, UnknownAction>;
export type AppStore = { dispatch: AppDispatch } & Store<RootState>;

/** Creates the store and starts loading the stored state into it. */
export function createAppStore(services: Services): AppStore {
  const storageController = createStorageController(services);
  const extraArgument: StoreServices = { ...services, storageController };
  const store = configureStore({
    reducer: persistReducer(storageController.persistConfig, rootReducer),
    middleware: (getDefaultMiddleware) =>
      getDefaultMiddleware({
        thunk: { extraArgument },
        // In development, these checks would walk the whole history on every action.
        immutableCheck: false,
        serializableCheck: false,
      }).concat(syncQueueMiddleware),
  });
  storageController.start(store);
  return store;
}
