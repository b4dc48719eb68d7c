import { HOUR_MS } from '@/lib/rules/time/durations';
import { listLocatedRecords } from '@/lib/storage/located-records';
import { selectOpenAlerts } from '@/lib/store/selectors/alerts';
import { selectCheckIns } from '@/lib/store/selectors/check-ins';
import { selectPets } from '@/lib/store/selectors/pets';
import { selectTherapyHistory } from '@/lib/store/selectors/therapies';
import { settingsChanged } from '@/lib/store/settings-slice';
import { acknowledgeAlert, resolveAlert } from '@/lib/store/thunks/alerts';
import { previewRestore, shareBackup } from '@/lib/store/thunks/backup';
import { deleteCheckIn } from '@/lib/store/thunks/check-ins';
import { deleteDoseLog, logScheduledDose } from '@/lib/store/thunks/doses';
import { saveSymptom } from '@/lib/store/thunks/health';
import { addPet, deletePet, updatePet } from '@/lib/store/thunks/pets';
import { flushStorage } from '@/lib/store/thunks/storage';
import { addTherapy, deleteTherapy } from '@/lib/store/thunks/therapies';
import { saveTotal, TEST_DATE } from '@/test/support/test-store';
import { MORNING_DOSE_AT } from '@/test/support/therapy-factory';

import {
  createBackupText,
  createTwiceDailyEdit,
  getRecordTables,
  parseValidBackup,
  restoreBackupText,
} from './backup-harness';
import { launchApp, restartApp } from './storage-harness';

jest.useFakeTimers();

let app;
let store;
let petId;
let therapyId;
let doseLog;
/** Made an hour ago. It holds Biscuit with a photo, today's total of 56, and one given dose. */
let backupText;

beforeEach(async () => {
  app = await launchApp();
  store = app.store;
  const photoUri = await app.photos.savePhoto('file:///cache/picked.jpg');
  petId = store.dispatch(addPet({ name: 'Biscuit', species: 'dog', photoUri }));
  saveTotal(store, petId, TEST_DATE, 56);
  therapyId = store.dispatch(addTherapy(petId, createTwiceDailyEdit('Carprofen')));
  doseLog = store.dispatch(
    logScheduledDose({ therapyId, scheduledAt: MORNING_DOSE_AT }, { status: 'given' }),
  );
  backupText = await createBackupText(app);
  await store.dispatch(flushStorage());
  app.clock.advanceTime(HOUR_MS);
});

async function launchRestoredApp(text = backupText) {
  const restoredApp = await launchApp();
  await restoreBackupText(restoredApp, text);
  return restoredApp;
}

function listOpenAlerts(currentApp = app) {
  return selectOpenAlerts(currentApp.store.getState(), petId);
}

describe('merging', () => {
  test('keeps an edit that is newer than the backup', async () => {
    saveTotal(store, petId, TEST_DATE, 60);

    await restoreBackupText(app, backupText);

    expect(selectCheckIns(store.getState(), petId)).toMatchObject([{ total: 60 }]);
  });

  test('replaces a record that is older than the backup', async () => {
    const otherApp = await launchRestoredApp();
    saveTotal(store, petId, TEST_DATE, 60);

    await restoreBackupText(otherApp, await createBackupText(app));

    expect(selectCheckIns(otherApp.store.getState(), petId)).toMatchObject([{ total: 60 }]);
  });

  test('revives a deleted pet and all its records with a new updatedAt', async () => {
    store.dispatch(deletePet(petId));
    app.clock.advanceTime(HOUR_MS);

    await restoreBackupText(app, backupText);

    const record = { updatedAt: '2027-03-19T11:00:00.000Z' };
    expect(listLocatedRecords(store.getState())).toMatchObject([
      { table: 'pets', record },
      { table: 'checkIns', record },
      { table: 'therapies', record },
      { table: 'doseLogs', record },
    ]);
  });

  test('revives a deleted therapy with its dose logs', async () => {
    store.dispatch(deleteTherapy(therapyId));

    await restoreBackupText(app, backupText);

    expect(selectTherapyHistory(store.getState(), therapyId).logs).toMatchObject([
      { status: 'given' },
    ]);
  });

  test('leaves an undone dose log undone', async () => {
    store.dispatch(deleteDoseLog(doseLog));

    await restoreBackupText(app, backupText);

    expect(selectTherapyHistory(store.getState(), therapyId).logs).toEqual([]);
  });

  test('names a pet that the backup would delete', async () => {
    const otherApp = await launchRestoredApp();
    store.dispatch(deletePet(petId));

    const summary = otherApp.store.dispatch(
      previewRestore(parseValidBackup(await createBackupText(app))),
    );

    expect(summary.deletedNames).toEqual(['Biscuit', 'Carprofen']);
  });

  test('deletes the local therapies of a pet that the backup deletes', async () => {
    const otherApp = await launchRestoredApp();
    const localId = otherApp.store.dispatch(addTherapy(petId, createTwiceDailyEdit('Gabapentin')));
    store.dispatch(deletePet(petId));

    await restoreBackupText(otherApp, await createBackupText(app));

    expect(otherApp.store.getState().therapies[localId]).toHaveProperty('deletedAt');
  });

  test('carries over no phone setting', async () => {
    store.dispatch(settingsChanged({ language: 'fr', weightUnit: 'lb' }));

    const otherApp = await launchRestoredApp(await createBackupText(app));

    expect(otherApp.store.getState().settings).toEqual({ isOnboardingComplete: false });
  });
});

describe('alerts', () => {
  test('are evaluated over the check-ins of both phones', async () => {
    const otherApp = await launchRestoredApp();
    for (const date of ['2027-03-16', '2027-03-17', '2027-03-18']) {
      saveTotal(otherApp.store, petId, date, 56);
    }
    saveTotal(store, petId, TEST_DATE, 44);

    await restoreBackupText(otherApp, await createBackupText(app));

    expect(listOpenAlerts(otherApp)).toMatchObject([{ rule: 'rapid_decline' }]);
  });

  test('stay acknowledged when their check-in is revived', async () => {
    saveTotal(store, petId, TEST_DATE, 30);
    store.dispatch(acknowledgeAlert(listOpenAlerts()[0]));
    const text = await createBackupText(app);
    store.dispatch(deleteCheckIn(petId, TEST_DATE));

    await restoreBackupText(app, text);

    expect(listOpenAlerts()).toMatchObject([{ state: 'acknowledged' }]);
  });

  test('do not return after their check-in was corrected', async () => {
    saveTotal(store, petId, TEST_DATE, 30);
    const text = await createBackupText(app);
    saveTotal(store, petId, TEST_DATE, 56);

    await restoreBackupText(app, text);

    expect(listOpenAlerts()).toEqual([]);
  });

  test('are resolved again after an interrupted restore lost their row', async () => {
    store.dispatch(saveSymptom({ petId, date: TEST_DATE, sign: 'labored_breathing' }));
    store.dispatch(resolveAlert(listOpenAlerts()[0]));
    const text = await createBackupText(app);
    const { storage } = await launchRestoredApp(text);
    storage.rows.delete(`sunpatch/rows/alerts/${petId}/2027-03`);
    app.clock.advanceTime(HOUR_MS);
    const relaunchedApp = await launchApp({ storage, clock: app.clock });

    await restoreBackupText(relaunchedApp, text);

    expect(listOpenAlerts(relaunchedApp)).toEqual([]);
  });
});

describe('photos', () => {
  test('survive the photo cleaner when their pet is revived', async () => {
    store.dispatch(deletePet(petId));
    await store.dispatch(flushStorage());

    await restoreBackupText(app, backupText);
    const { photos } = await restartApp(app);

    expect(await photos.readPhoto('photos/1.jpg')).toBe('/9j/2Q==');
  });

  test('are not written for a pet whose photo was removed since', async () => {
    store.dispatch(updatePet(petId, { photoUri: undefined }));
    await store.dispatch(flushStorage());

    await restoreBackupText(app, backupText);

    expect(app.photos.listPhotos()).toEqual([]);
  });

  test('that cannot be written stop the restore before any record changes', async () => {
    const otherApp = await launchApp();
    otherApp.photos.setSaveError(new Error('Disk full.'));

    await expect(restoreBackupText(otherApp, backupText)).rejects.toThrow('Disk full.');

    expect(selectPets(otherApp.store.getState())).toEqual([]);
  });
});

test('a restore resolves only after its rows are written', async () => {
  const restartedApp = await restartApp(await launchRestoredApp());

  expect(getRecordTables(restartedApp)).toEqual(getRecordTables(app));
});

test('a backup omits and counts a record that the reader would refuse', async () => {
  saveTotal(store, petId, '1970-01-01', 56);

  expect(await store.dispatch(shareBackup())).toEqual({
    status: 'created',
    text: backupText,
    omittedRecordCount: 1,
  });
});

test('a backup over 100 MB is not shared', async () => {
  app.photos.writePhoto('photos/1.jpg', 'A'.repeat(100_000_000));

  expect(await store.dispatch(shareBackup())).toEqual({ status: 'too_large' });
  expect(app.fileSharer.sharedFiles).toHaveLength(1);
});
