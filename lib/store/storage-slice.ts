import { createSlice } from '@reduxjs/toolkit';
import { REHYDRATE, type RehydrateAction } from 'redux-persist';

import { getReadFailure, type ReadFailure } from '@/lib/storage/read-failure';

import { allDataDeleted } from './actions';

type StorageStatus = 'loading' | 'ready' | 'read_failed';

type StorageState = {
  /** `loading` only at launch. It stays `read_failed` while a retry runs. */
  status: StorageStatus;
  readFailure?: ReadFailure;
  hasWriteFailure: boolean;
  hasQuarantinedRows: boolean;
};

const initialState: StorageState = {
  status: 'loading',
  hasWriteFailure: false,
  hasQuarantinedRows: false,
};

export const storageSlice = createSlice({
  name: 'storage',
  initialState,
  reducers: {
    writeFailed(storage) {
      storage.hasWriteFailure = true;
    },
    writeRecovered(storage) {
      storage.hasWriteFailure = false;
    },
    quarantinedRowsFound(storage) {
      storage.hasQuarantinedRows = true;
    },
  },
  extraReducers(builder) {
    builder.addCase(REHYDRATE, (storage, { payload, err }: RehydrateAction) => {
      // A successful load has a payload even on a fresh install, whereas `err` can be null.
      storage.status = payload ? 'ready' : 'read_failed';
      storage.readFailure = payload ? undefined : getReadFailure(err);
    });
    builder.addCase(allDataDeleted, (storage) => {
      storage.hasQuarantinedRows = false;
    });
  },
  selectors: {
    selectStorageStatus: (storage) => storage.status,
    selectReadFailure: (storage) => storage.readFailure,
    selectHasWriteFailure: (storage) => storage.hasWriteFailure,
    selectHasQuarantinedRows: (storage) => storage.hasQuarantinedRows,
  },
});

export const { writeFailed, writeRecovered, quarantinedRowsFound } = storageSlice.actions;
export const {
  selectStorageStatus,
  selectReadFailure,
  selectHasWriteFailure,
  selectHasQuarantinedRows,
} = storageSlice.selectors;
