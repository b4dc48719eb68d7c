import type { ThunkAction, UnknownAction } from '@reduxjs/toolkit';

import { getToday } from '@/lib/clock';
import type { Services } from '@/lib/services';
import type { RecoveryOptions } from '@/lib/storage/load-state';
import { listAppKeys, readRawRows } from '@/lib/storage/raw-rows';
import { deleteCredentials } from '@/lib/sync/credentials';

import type { RootState } from './root-reducer';
import type { StorageController } from './storage-controller';
import { selectReadFailure, selectStorageStatus } from './storage-slice';
import { resetSyncProgress } from './sync/reset-progress';

export type StoreServices = Services & { storageController: StorageController };

export type StorageThunk = ThunkAction<Promise<void>, RootState, StoreServices, UnknownAction>;

/** Resolves when the status is `ready` or `read_failed` and no retry is running. */
export function waitForStorageLoad(): StorageThunk {
  return (_dispatch, _getState, { storageController }) => storageController.waitForLoad();
}

export function retryStorageRead(): StorageThunk {
  return (_dispatch, _getState, { storageController }) => storageController.reload();
}

/** Loads the readable rows and quarantines the rest. Does nothing for any other failure. */
export function continueWithReadableRows(recovery: RecoveryOptions): StorageThunk {
  return async (dispatch, getState, { storageController }) => {
    if (selectReadFailure(getState())?.cause !== 'damaged_rows') return;
    await storageController.reload(recovery);
    // The cloud copy can replace a damaged row, and the sync queue may itself be one.
    dispatch(resetSyncProgress());
    await storageController.flush();
  };
}

/** Resolves when every change is written or a write has failed: see `selectHasWriteFailure`. */
export function flushStorage(): StorageThunk {
  return (_dispatch, _getState, { storageController }) => storageController.flush();
}

/** Repeats a failed write at once, instead of after its backoff. */
export function retryStorageWrite(): StorageThunk {
  return flushStorage();
}

/** Empties the state at once, then removes every row, photo and secret. Needs the status `ready`. */
export function deleteAllData(): StorageThunk {
  return async (_dispatch, getState, { secrets, storageController }) => {
    if (selectStorageStatus(getState()) !== 'ready') return;
    await Promise.all([storageController.deleteAllData(), deleteCredentials(secrets)]);
  };
}

/** Shares the text of every row. Rejects when the storage is unavailable or sharing fails. */
export function exportRawRows(): StorageThunk {
  return async (_dispatch, _getState, { clock, fileSharer, storage }) => {
    const keys = await listAppKeys(storage);
    const rawRows = await readRawRows(storage, keys.sort());
    await fileSharer.shareTextFile({
      fileName: `Sunpatch-raw-data-${getToday(clock)}.json`,
      mimeType: 'application/json',
      content: JSON.stringify(Object.fromEntries(rawRows), null, 2),
    });
  };
}
