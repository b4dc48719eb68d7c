import type { ThunkAction, UnknownAction } from '@reduxjs/toolkit';

import type { Services } from '@/lib/services';

import type { RootState } from './root-reducer';
import type { StorageController } from './storage-controller';

/** The extra argument of every thunk. */
export type StoreServices = Services & { storageController: StorageController };

export type AppThunk<Result = void> = ThunkAction<Result, RootState, StoreServices, UnknownAction>;
