import { randomUUID } from 'expo-crypto';
import { Directory, File, Paths } from 'expo-file-system';
import { ImageManipulator } from 'expo-image-manipulator';

import { devicePhotoService } from '@/lib/device/photo-service';

// jest-expo supplies expo-file-system with an in-memory file system.
jest.mock('expo-crypto', () => ({ randomUUID: jest.fn() }));
jest.mock('expo-image-manipulator', () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: { JPEG: 'jpeg' },
}));

const PICKED_URI = 'file:///mock/cache/picked.heic';

let documentsDirectory;
let manipulatorContext;
let renderedImage;

async function writeDownscaledFile() {
  const file = new File(Paths.cache, 'downscaled.jpg');
  file.write('downscaled pixels');
  return { uri: file.uri };
}

beforeEach(() => {
  documentsDirectory = new Directory('file:///container/Documents');
  documentsDirectory.create({ intermediates: true });
  jest.spyOn(Paths, 'document', 'get').mockReturnValue(documentsDirectory);

  renderedImage = { saveAsync: jest.fn(writeDownscaledFile), release: jest.fn() };
  manipulatorContext = {
    resize: jest.fn().mockReturnThis(),
    renderAsync: async () => renderedImage,
    release: jest.fn(),
  };
  ImageManipulator.manipulate.mockReturnValue(manipulatorContext);
  randomUUID.mockReturnValue('photo-id');
});

afterEach(() => documentsDirectory.delete());

test('downscales the picked image to a JPEG', async () => {
  await devicePhotoService.savePhoto(PICKED_URI);

  expect(ImageManipulator.manipulate).toHaveBeenLastCalledWith(PICKED_URI);
  expect(manipulatorContext.resize).toHaveBeenCalledWith({ width: 720 });
  expect(renderedImage.saveAsync).toHaveBeenCalledWith({ format: 'jpeg', compress: 0.8 });
});

test('stores the downscaled image in the documents directory', async () => {
  await devicePhotoService.savePhoto(PICKED_URI);

  const storedFile = new File('file:///container/Documents/photos/photo-id.jpg');
  expect(await storedFile.text()).toBe('downscaled pixels');
});

test('returns a URI that is relative to the documents directory', async () => {
  expect(await devicePhotoService.savePhoto(PICKED_URI)).toBe('photos/photo-id.jpg');
});

test('loads a photo after the documents directory changes between launches', async () => {
  const relativeUri = await devicePhotoService.savePhoto(PICKED_URI);
  const newContainer = new Directory('file:///new-container');
  newContainer.create({ intermediates: true });

  await documentsDirectory.move(newContainer);
  const uri = devicePhotoService.resolvePhotoUri(relativeUri);

  expect(uri).toBe('file:///new-container/Documents/photos/photo-id.jpg');
  expect(await new File(uri).text()).toBe('downscaled pixels');
});

test('lists no photo before the first save', () => {
  expect(devicePhotoService.listPhotos()).toEqual([]);
});

test('deletes only the given photo', async () => {
  randomUUID.mockReturnValueOnce('first').mockReturnValueOnce('second');
  await devicePhotoService.savePhoto(PICKED_URI);
  await devicePhotoService.savePhoto(PICKED_URI);

  devicePhotoService.deletePhoto('photos/first.jpg');

  expect(devicePhotoService.listPhotos()).toEqual(['photos/second.jpg']);
});

test('ignores the deletion of a missing photo', () => {
  expect(() => devicePhotoService.deletePhoto('photos/missing.jpg')).not.toThrow();
});

test('writes the decoded bytes of a base64 photo before any other photo exists', async () => {
  devicePhotoService.writePhoto('photos/restored.jpg', 'cGl4ZWxz');

  expect(await new File(documentsDirectory, 'photos/restored.jpg').text()).toBe('pixels');
});

test('reads a stored photo as base64', async () => {
  const relativeUri = await devicePhotoService.savePhoto(PICKED_URI);

  expect(await devicePhotoService.readPhoto(relativeUri)).toBe('ZG93bnNjYWxlZCBwaXhlbHM=');
});

test('reads a missing photo as undefined', async () => {
  expect(await devicePhotoService.readPhoto('photos/missing.jpg')).toBeUndefined();
});
