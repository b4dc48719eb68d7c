import difference from 'lodash/difference';
import intersection from 'lodash/intersection';

import type { StoredState } from '@/data/stored-state';
import { getToday } from '@/lib/clock';
import type { PhotoService } from '@/lib/services';
import { type Backup, type BackupWriteResult, serializeBackup } from '@/lib/storage/backup-file';
import { listRestoreWrites } from '@/lib/storage/backup-merge';
import { type BackupSummary, summarizeBackup } from '@/lib/storage/backup-summary';
import type { LocatedRecord } from '@/lib/storage/located-records';
import { listPhotoUris } from '@/lib/storage/photo-cleaner';

import { settingsChanged } from '../settings-slice';
import { selectHasWriteFailure } from '../storage-slice';
import { flushStorage, type StorageThunk } from '../storage-thunks';
import type { AppThunk } from '../types';
import { applyLocatedRecords } from './located-records';

type PetTable = StoredState['pets'];

async function readPetPhotos(photos: PhotoService, pets: PetTable): Promise<Backup['photos']> {
  const base64ByUri: Backup['photos'] = {};
  for (const uri of listPhotoUris(pets)) {
    const base64 = await photos.readPhoto(uri);
    if (base64) base64ByUri[uri] = base64;
  }
  return base64ByUri;
}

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

/** The photos that the pets lack after `writes`. An unreferenced file may be half written. */
function listMissingPhotoUris(
  photos: PhotoService,
  pets: PetTable,
  writes: LocatedRecord[],
): string[] {
  const writtenPets = writes
    .filter(({ table }) => table === 'pets')
    .map(({ id, record }) => [id, record]);
  const mergedPets: PetTable = { ...pets, ...Object.fromEntries(writtenPets) };
  const intactUris = intersection(listPhotoUris(pets), photos.listPhotos());
  return difference(listPhotoUris(mergedPets), intactUris);
}

/** Merges `backup`, and resolves once it is written. After a rejection, it is safe to repeat. */
export function restoreBackup(backup: Backup): StorageThunk {
  return async (dispatch, getState, { clock, photos }) => {
    const writes = listRestoreWrites(getState(), backup.records, clock.getCurrentTime());
    // No `await` separates the photos from their pets, so the photo cleaner cannot run in between.
    for (const uri of listMissingPhotoUris(photos, getState().pets, writes)) {
      if (uri in backup.photos) photos.writePhoto(uri, backup.photos[uri]);
    }
    dispatch(applyLocatedRecords(writes));

    await dispatch(flushStorage());
    if (selectHasWriteFailure(getState())) {
      throw new Error('A storage write failed, so the restored records are only in memory.');
    }
  };
}
