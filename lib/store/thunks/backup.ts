import { getToday } from '@/lib/clock';
import {
  type Backup,
  type BackupWriteResult,
  serializeBackup,
} from '@/lib/storage/backup/backup-file';
import { listRestoreWrites } from '@/lib/storage/backup/backup-merge';
import { type BackupSummary, summarizeBackup } from '@/lib/storage/backup/backup-summary';
import { readPetPhotos, writeMissingPhotos } from '@/lib/storage/pet-photos';

import { settingsChanged } from '../settings-slice';
import { commitState } from './storage';
import type { AppThunk } from '../types';
import { applyLocatedRecords } from './located-records';

/** Opens the share sheet with a backup file, unless that is too large. Rejects if sharing fails. */
export function shareBackup(): AppThunk<Promise<BackupWriteResult>> {
  return async (dispatch, getState, { clock, fileSharer, photos }) => {
    const state = getState();
    const date = getToday(clock);
    const result = serializeBackup(state, {
      date,
      photos: await readPetPhotos(photos, state.pets),
    });
    if (result.status === 'too_large') return result;

    await fileSharer.shareTextFile({
      fileName: `Sunpatch-backup-${date}.json`,
      mimeType: 'application/json',
      content: result.text,
    });
    dispatch(settingsChanged({ lastBackupDate: date }));
    return result;
  };
}

export function previewRestore(backup: Backup): AppThunk<BackupSummary> {
  return (_dispatch, getState) => summarizeBackup(getState(), backup);
}

/** Merges `backup`, and resolves once it is written. After a rejection, it is safe to repeat. */
export function restoreBackup(backup: Backup): AppThunk<Promise<void>> {
  return async (dispatch, getState, { clock, photos }) => {
    const writes = listRestoreWrites(getState(), backup.records, clock.getCurrentTime());
    writeMissingPhotos(photos, getState().pets, writes, backup.photos);
    dispatch(applyLocatedRecords(writes));
    await dispatch(commitState());
  };
}
