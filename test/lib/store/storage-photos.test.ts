import { settingsChanged } from '@/lib/store/settings-slice';
import { selectHasWriteFailure } from '@/lib/store/storage-slice';
import { addPet, deletePet, updatePet } from '@/lib/store/thunks/pets';
import { continueWithReadableRows, deleteAllData, flushStorage } from '@/lib/store/thunks/storage';

import { launchApp, restartApp } from './storage-harness';

jest.useFakeTimers();

const PICKED_URI = 'file:///cache/picked.jpg';

/** The pet's photo is `photos/1.jpg`. */
async function launchWithPhoto() {
  const app = await launchApp();
  const photoUri = await app.photos.savePhoto(PICKED_URI);
  const petId = app.store.dispatch(addPet({ name: 'Biscuit', species: 'dog', photoUri }));
  await app.store.dispatch(flushStorage());
  return { ...app, petId };
}

async function launchWithQuarantinedPet() {
  const previousApp = await launchWithPhoto();
  previousApp.storage.rows.set(`sunpatch/rows/pets/${previousApp.petId}`, '{');
  const app = await restartApp(previousApp);
  await app.store.dispatch(continueWithReadableRows({ recoveredPetName: 'Recovered pet' }));
  return app;
}

test("keeps a pet's photo across a restart", async () => {
  const { photos } = await restartApp(await launchWithPhoto());

  expect(photos.listPhotos()).toEqual(['photos/1.jpg']);
});

test('deletes a replaced photo', async () => {
  const { store, photos, petId } = await launchWithPhoto();

  store.dispatch(updatePet(petId, { photoUri: await photos.savePhoto(PICKED_URI) }));
  await store.dispatch(flushStorage());

  expect(photos.listPhotos()).toEqual(['photos/2.jpg']);
});

test("deletes a deleted pet's photo", async () => {
  const { store, photos, petId } = await launchWithPhoto();

  store.dispatch(deletePet(petId));
  await store.dispatch(flushStorage());

  expect(photos.listPhotos()).toEqual([]);
});

test('keeps a photo until the removal of its reference is written', async () => {
  const { store, storage, photos, petId } = await launchWithPhoto();
  storage.shouldFailWrites = true;

  store.dispatch(deletePet(petId));
  await store.dispatch(flushStorage());

  expect(photos.listPhotos()).toEqual(['photos/1.jpg']);
});

test('keeps a photo that is referenced again before its removal is written', async () => {
  const { store, photos, petId } = await launchWithPhoto();
  store.dispatch(updatePet(petId, { photoUri: undefined }));
  const flush = store.dispatch(flushStorage());

  store.dispatch(updatePet(petId, { photoUri: 'photos/1.jpg' }));
  await flush;

  expect(photos.listPhotos()).toEqual(['photos/1.jpg']);
});

test('keeps a new photo whose pet is not saved yet', async () => {
  const { store, photos } = await launchApp();
  await photos.savePhoto(PICKED_URI);

  store.dispatch(settingsChanged({ language: 'de' }));
  await store.dispatch(flushStorage());

  expect(photos.listPhotos()).toEqual(['photos/1.jpg']);
});

test('deletes at launch a photo whose pet was never saved', async () => {
  const app = await launchApp();
  await app.photos.savePhoto(PICKED_URI);

  const { photos } = await restartApp(app);

  expect(photos.listPhotos()).toEqual([]);
});

test('keeps every photo after a failed load', async () => {
  const { storage, photos } = await launchWithPhoto();
  storage.shouldFailReads = true;

  await launchApp({ storage, photos });

  expect(photos.listPhotos()).toEqual(['photos/1.jpg']);
});

test('keeps every photo while a row is quarantined', async () => {
  const { photos } = await restartApp(await launchWithQuarantinedPet());

  expect(photos.listPhotos()).toEqual(['photos/1.jpg']);
});

test('deleteAllData deletes every photo', async () => {
  const { store, photos } = await launchWithQuarantinedPet();
  await photos.savePhoto(PICKED_URI);

  await store.dispatch(deleteAllData());

  expect(photos.listPhotos()).toEqual([]);
});

test('does not report a photo that cannot be deleted as a write failure', async () => {
  const { store, photos, petId } = await launchWithPhoto();
  photos.deletePhoto = () => {
    throw new Error('File is locked.');
  };

  store.dispatch(deletePet(petId));
  await store.dispatch(flushStorage());

  expect(selectHasWriteFailure(store.getState())).toBe(false);
});
