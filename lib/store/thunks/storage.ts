import { getToday } from '@/lib/clock';
import type { RecoveryOptions } from '@/lib/storage/load-state';
import { listAppKeys, readRawRows } from '@/lib/storage/raw-rows';
import { deleteCredentials } from '@/lib/sync/credentials';

import { selectHasWriteFailure, selectReadFailure, selectStorageStatus } from '../storage-slice';
import { resetSyncProgress } from '../sync/reset-progress';
import type { AppThunk } from '../types';

/** Resolves when the status is `ready` or `read_failed` and no retry is running. */
export function waitForStorageLoad(): AppThunk<Promise<void>> {
  return (_dispatch, _getState, { storageController }) => storageController.waitForLoad();
}

export function retryStorageRead(): AppThunk<Promise<void>> {
  return (_dispatch, _getState, { storageController }) => storageController.reload();
}

/** Loads the readable rows and quarantines the rest. Does nothing for any other failure. */
export function continueWithReadableRows(recovery: RecoveryOptions): AppThunk<Promise<void>> {
  return async (dispatch, getState, { storageController }) => {
    if (selectReadFailure(getState())?.cause !== 'damaged_rows') return;
    await storageController.reload(recovery);
    // The cloud copy can replace a damaged row, and the sync queue may itself be one.
    dispatch(resetSyncProgress());
    await storageController.flush();
  };
}

/**
 * Writes every change at once, even during the backoff after a failed write. Resolves when that is
 * done or a write has failed: see `selectHasWriteFailure`.
 */
export function flushStorage(): AppThunk<Promise<void>> {
  return (_dispatch, _getState, { storageController }) => storageController.flush();
}

/** Like `flushStorage`, but rejects unless every change is in the storage. */
export function commitState(): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    await dispatch(flushStorage());
    if (selectHasWriteFailure(getState())) {
      throw new Error('A storage write failed, so the latest changes are only in memory.');
    }
  };
}

/** Empties the state at once, then removes every row, photo and secret. Needs the status `ready`. */
export function deleteAllData(): AppThunk<Promise<void>> {
  return async (_dispatch, getState, { secrets, storageController }) => {
    if (selectStorageStatus(getState()) !== 'ready') return;
    await Promise.all([storageController.deleteAllData(), deleteCredentials(secrets)]);
  };
}

/** Shares the text of every row. Rejects when the storage is unavailable or sharing fails. */
export function exportRawRows(): AppThunk<Promise<void>> {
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
