import { screen } from '@testing-library/react-native';

import { readStoredPets, renderApp, renderDashboard, restartApp } from '@/test/support/render-app';
import { fillField, openPetEditor, performAction, pressButton } from '@/test/support/user-actions';

async function renderNewPetEditor() {
  const app = await renderApp();
  await pressButton('Add your first pet');
  await fillField('Name', 'Biscuit');
  return app;
}

async function addPhoto(sourceLabel = 'Choose from library') {
  await pressButton('Add photo');
  await pressButton(sourceLabel);
}

async function renderPetWithPhoto() {
  const app = await renderNewPetEditor();
  await addPhoto();
  await pressButton('Save');
  return app;
}

async function openPhotoActions() {
  await pressButton('Biscuit');
  await openPetEditor();
  await pressButton('Change photo');
}

function listDisplayedPhotoUris() {
  return screen.queryAllByTestId('pet-photo').map((photo) => photo.props.source[0].uri);
}

test.each([
  ['Take a photo', 'camera'],
  ['Choose from library', 'library'],
])('previews the photo from "%s"', async (sourceLabel, expectedSource) => {
  const { services } = await renderNewPetEditor();

  await addPhoto(sourceLabel);

  expect(services.photos.requestedSources).toEqual([expectedSource]);
  expect(listDisplayedPhotoUris()).toEqual(['file:///cache/picked.jpg']);
});

test('shows the stored copy of the photo on the Pet List', async () => {
  await renderPetWithPhoto();

  expect(listDisplayedPhotoUris()).toEqual(['file:///documents/photos/1.jpg']);
});

test('loads the photo after the documents directory changed between launches', async () => {
  const app = await renderPetWithPhoto();

  app.services.photos.setDocumentsDirectory('file:///new-container/');
  await restartApp(app);

  expect(listDisplayedPhotoUris()).toEqual(['file:///new-container/photos/1.jpg']);
  expect(app.services.photos.listPhotos()).toEqual(['photos/1.jpg']);
});

test('deletes the file of a replaced photo', async () => {
  const { services } = await renderPetWithPhoto();
  await openPhotoActions();

  await pressButton('Take a photo');
  await pressButton('Save');

  expect(services.photos.listPhotos()).toEqual(['photos/2.jpg']);
  expect(listDisplayedPhotoUris()).toEqual(['file:///documents/photos/2.jpg']);
});

test('deletes the file of a removed photo', async () => {
  const { services } = await renderPetWithPhoto();
  await openPhotoActions();

  await pressButton('Remove photo');
  await pressButton('Save');

  expect(services.photos.listPhotos()).toEqual([]);
  expect(listDisplayedPhotoUris()).toEqual([]);
});

test('keeps the photo when its removal is discarded', async () => {
  const { services } = await renderPetWithPhoto();
  await openPhotoActions();
  await pressButton('Remove photo');

  await pressButton('Close');
  await pressButton('Discard');

  expect(services.photos.listPhotos()).toEqual(['photos/1.jpg']);
});

test.each(['cancelled', 'denied'])('keeps the photo when a new pick is %s', async (status) => {
  const { services } = await renderPetWithPhoto();
  services.photos.setPickResult({ status });
  await openPhotoActions();

  await pressButton('Take a photo');

  expect(listDisplayedPhotoUris()).toEqual(['file:///documents/photos/1.jpg']);
});

test('shows a message when the picker rejects', async () => {
  const { services } = await renderNewPetEditor();
  services.photos.pickPhoto = () => Promise.reject(new Error('Camera unavailable.'));

  await addPhoto('Take a photo');

  expect(screen.getByText('That photo couldn’t be opened. Please try another.')).toBeOnTheScreen();
});

test('keeps the form and shows a message when the photo cannot be stored', async () => {
  const app = await renderNewPetEditor();
  app.services.photos.setSaveError(new Error('No space left on device.'));
  await addPhoto();

  await pressButton('Save');

  expect(screen.getByText(/^The photo couldn’t be saved/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Name')).toHaveDisplayValue('Biscuit');
  expect(await readStoredPets(app)).toEqual([]);
});

describe('while the photo is being stored', () => {
  /** Returns a function that resolves every pending `savePhoto` call. */
  function deferPhotoSave({ photos }) {
    let resolveSave;
    const pendingSave = new Promise((resolve) => (resolveSave = resolve));
    photos.savePhoto = () => pendingSave;
    return () => resolveSave('photos/1.jpg');
  }

  test('a second Save adds no second pet', async () => {
    const app = await renderNewPetEditor();
    const finishSave = deferPhotoSave(app.services);
    await addPhoto();

    await pressButton('Save');
    await pressButton('Save');
    await performAction(finishSave);

    expect(await readStoredPets(app)).toHaveLength(1);
  });

  test('Discard cancels the save and stays on the profile', async () => {
    const { services } = await renderDashboard();
    const finishSave = deferPhotoSave(services);
    await openPetEditor();
    await addPhoto();
    await pressButton('Save');

    await pressButton('Close');
    await pressButton('Discard');
    await performAction(finishSave);

    expect(screen.getByRole('button', { name: 'Edit pet' })).toBeOnTheScreen();
    expect(listDisplayedPhotoUris()).toEqual([]);
  });
});

describe('with permission denied', () => {
  async function renderDeniedPick(sourceLabel) {
    const app = await renderNewPetEditor();
    app.services.photos.setPickResult({ status: 'denied' });
    await addPhoto(sourceLabel);
    return app;
  }

  test.each([
    ['Take a photo', 'Camera access is off'],
    ['Choose from library', 'Photo access is off'],
  ])('"%s" keeps the placeholder and says "%s"', async (sourceLabel, expectedTitle) => {
    await renderDeniedPick(sourceLabel);

    expect(screen.getByText(expectedTitle)).toBeOnTheScreen();
    expect(listDisplayedPhotoUris()).toEqual([]);
  });

  test('the link opens the system settings', async () => {
    const { services } = await renderDeniedPick('Take a photo');

    await pressButton('Settings');

    expect(services.links.openedUrls).toEqual(['app-settings:']);
  });

  test('the pet is saved without a photo', async () => {
    await renderDeniedPick('Take a photo');

    await pressButton('Save');

    expect(screen.getByRole('button', { name: 'Biscuit, Dog' })).toBeOnTheScreen();
  });
});
