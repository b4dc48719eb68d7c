import { screen } from '@testing-library/react-native';
import pick from 'lodash/pick';
import range from 'lodash/range';

import { RECORD_TABLE_NAMES } from '@/lib/storage/located-records';
import { addTherapy } from '@/lib/store/thunks/therapies';
import backupFixture from '@/test/fixtures/backup-v2.json';
import { createTwiceDailyEdit } from '@/test/lib/store/backup-harness';
import { createFakePhotoService } from '@/test/support/fakes/photo-service';
import { readStoredState, renderApp, renderUnseededApp } from '@/test/support/render-app';
import { advanceTimers, getGroup, pressButton } from '@/test/support/user-actions';

const FIXTURE_TEXT = JSON.stringify(backupFixture);
const PAINT_DURATION_MS = 100;

async function pressButtonAndAwaitPaint(name) {
  await pressButton(name);
  await advanceTimers(PAINT_DURATION_MS);
}

async function renderSettings() {
  const app = await renderApp({ pets: [{ name: 'Clover' }] });
  await pressButton('Settings');
  return app;
}

/** Saves a backup of 2 pets, a photo and 13 therapies, and restores it on a fresh install. */
async function moveToNewPhone() {
  const photos = createFakePhotoService();
  const photoUri = await photos.savePhoto('file:///cache/picked.jpg');
  const oldApp = await renderApp({
    services: { photos },
    pets: [
      { name: 'Biscuit', photoUri, totals: [56, 54] },
      { name: 'Miso', species: 'cat', totals: [30] },
    ],
    seedStore: (store, petIds) =>
      range(13).map((index) =>
        store.dispatch(addTherapy(petIds[index % 2], createTwiceDailyEdit(`Therapy ${index}`))),
      ),
  });
  await pressButton('Settings');
  await pressButtonAndAwaitPaint('Save a backup');
  const backupText = oldApp.services.fileSharer.sharedFiles[0].content;
  screen.unmount();

  const newApp = await renderUnseededApp();
  newApp.services.filePicker.setFileText(backupText);
  await pressButton('Skip');
  await pressButton('Restore from another phone');
  await pressButtonAndAwaitPaint('Choose a backup file');
  await pressButtonAndAwaitPaint('Restore');
  return { oldApp, newApp, backupText };
}

async function readRecordTables(app) {
  return pick(await readStoredState(app), RECORD_TABLE_NAMES);
}

describe('a new phone', () => {
  test('shows the restored pets and photo', async () => {
    const { newApp } = await moveToNewPhone();

    expect(screen.getByText('Backup restored')).toBeOnTheScreen();
    expect(screen.getByText('Miso')).toBeOnTheScreen();
    expect(screen.getByTestId('pet-photo')).toBeOnTheScreen();
    expect(await newApp.services.photos.readPhoto('photos/1.jpg')).toBe('/9j/2Q==');
  });

  test('schedules reminders for every restored therapy', async () => {
    const { newApp } = await moveToNewPhone();

    const therapyIds = newApp.services.notifier
      .listPending()
      .flatMap(({ subject }) => (subject.kind === 'dose' ? subject.therapyId : []));
    expect(new Set(therapyIds).size).toBe(13);
  });

  test('holds equal data after a second restore and a truncated copy', async () => {
    const { oldApp, newApp, backupText } = await moveToNewPhone();

    await pressButton('Settings');
    await pressButtonAndAwaitPaint('Restore a backup');
    await pressButtonAndAwaitPaint('Restore');
    newApp.services.filePicker.setFileText(backupText.slice(0, -100));
    await pressButtonAndAwaitPaint('Restore a backup');

    expect(screen.getByText('This backup is incomplete')).toBeOnTheScreen();
    expect(await readRecordTables(newApp)).toEqual(await readRecordTables(oldApp));
  });
});

describe('saving', () => {
  test('shares a dated file', async () => {
    const { services } = await renderSettings();

    await pressButtonAndAwaitPaint('Save a backup');

    expect(services.fileSharer.sharedFiles).toMatchObject([
      { fileName: 'Sunpatch-backup-2027-03-19.json' },
    ]);
  });

  test('shows the date of the last backup', async () => {
    await renderSettings();

    await pressButtonAndAwaitPaint('Save a backup');

    expect(screen.getByRole('button', { name: 'Save a backup, Today' })).toBeOnTheScreen();
  });

  test('shows the busy state before the work starts', async () => {
    const { services } = await renderSettings();
    const frameSpy = jest.spyOn(globalThis, 'requestAnimationFrame').mockReturnValue(0);

    await pressButtonAndAwaitPaint('Save a backup');
    frameSpy.mockRestore();

    expect(screen.getByRole('button', { name: /^Save a backup/ })).toBeBusy();
    expect(services.fileSharer.sharedFiles).toEqual([]);
  });

  test('records no date when sharing fails', async () => {
    const { services } = await renderSettings();
    services.fileSharer.setError(new Error('Disk full.'));

    await pressButtonAndAwaitPaint('Save a backup');

    expect(screen.getByText(/^The backup couldn’t be saved/)).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Save a backup, None yet' })).toBeOnTheScreen();
  });
});

describe('restoring', () => {
  async function pickFile(file) {
    const { services } = await renderApp();
    services.storage.writeLog.length = 0;
    services.filePicker.setFile(file);
    await pressButton('Settings');
    await pressButtonAndAwaitPaint('Restore a backup');
    return services;
  }

  function createFile(text) {
    return { sizeBytes: text.length, readText: async () => text };
  }

  test('shows what the file holds before anything changes', async () => {
    const { storage } = await pickFile(createFile(FIXTURE_TEXT));

    const sheet = getGroup('Restore this backup?');
    expect(sheet.getByText('Saved on Mar 19, 2027')).toBeOnTheScreen();
    expect(sheet.getByText('Biscuit')).toBeOnTheScreen();
    expect(sheet.getByLabelText('Check-ins: 4')).toBeOnTheScreen();
    expect(sheet.getByLabelText('Dose: 1')).toBeOnTheScreen();
    expect(storage.writeLog).toEqual([]);
  });

  test('returns to Settings when the picker is cancelled', async () => {
    await pickFile(undefined);

    expect(screen.getByRole('button', { name: 'Restore a backup' })).not.toBeBusy();
  });

  test.each([
    ['This backup is incomplete', createFile(FIXTURE_TEXT.slice(0, 500))],
    ['This isn’t a Sunpatch backup', createFile('%PDF-1.7')],
    ['Update Sunpatch first', createFile(JSON.stringify({ ...backupFixture, version: 999 }))],
    ['This backup is damaged', createFile(FIXTURE_TEXT.replace('Europe/Berlin', 'Europe/Nowhere'))],
    ['This file is too large', { ...createFile(FIXTURE_TEXT), sizeBytes: 100_000_001 }],
    [
      'This file couldn’t be opened',
      { sizeBytes: 1, readText: () => Promise.reject(new Error('Read failed.')) },
    ],
  ])('refuses a file with "%s" and writes nothing', async (title, file) => {
    const { storage } = await pickFile(file);

    expect(screen.getByRole('heading', { name: title })).toBeOnTheScreen();
    expect(storage.writeLog).toEqual([]);
  });

  test('reports a failed write instead of success', async () => {
    const { storage } = await pickFile(createFile(FIXTURE_TEXT));
    storage.shouldFailWrites = true;

    await pressButtonAndAwaitPaint('Restore');

    expect(screen.getByText(/^The backup isn’t fully saved/)).toBeOnTheScreen();
    expect(screen.queryByText('Backup restored')).not.toBeOnTheScreen();
  });

  test('succeeds at a second attempt after a failed write', async () => {
    const { storage } = await pickFile(createFile(FIXTURE_TEXT));
    storage.shouldFailWrites = true;
    await pressButtonAndAwaitPaint('Restore');
    storage.shouldFailWrites = false;

    await pressButtonAndAwaitPaint('Restore');

    expect(screen.getByText('Backup restored')).toBeOnTheScreen();
  });
});
