import omit from 'lodash/omit';

import { parseBackup } from '@/lib/storage/backup/backup-file';
import { restoreBackup, shareBackup } from '@/lib/store/thunks/backup';
import { createTherapyEdit } from '@/test/support/therapy-factory';

import { getStoredState } from './storage-harness';

export function createTwiceDailyEdit(name) {
  return createTherapyEdit({
    name,
    frequencyType: 'twice_daily',
    doseAmount: 25,
    costPerDoseMinor: 85,
  });
}

export async function createBackupText({ store, fileSharer }) {
  await store.dispatch(shareBackup());
  return fileSharer.sharedFiles.at(-1).content;
}

export function parseValidBackup(text) {
  const result = parseBackup(text);
  if (result.status === 'refused') throw new Error(`Backup refused: cause is ${result.cause}.`);
  return result.backup;
}

export function restoreBackupText({ store }, text) {
  return store.dispatch(restoreBackup(parseValidBackup(text)));
}

export function getRecordTables({ store }) {
  return omit(getStoredState(store), 'settings');
}
