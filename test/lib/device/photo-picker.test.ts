import * as ImagePicker from 'expo-image-picker';

import { pickPhoto } from '@/lib/device/photo-picker';

jest.mock('expo-image-picker');

beforeEach(() => {
  jest.clearAllMocks();
  ImagePicker.requestCameraPermissionsAsync.mockResolvedValue({ granted: true });
});

describe.each([
  ['camera', ImagePicker.launchCameraAsync],
  ['library', ImagePicker.launchImageLibraryAsync],
])('%s', (source, launchPicker) => {
  beforeEach(() => {
    launchPicker.mockResolvedValue({ canceled: false, assets: [{ uri: 'file:///cache/a.heic' }] });
  });

  test('returns the URI of the picked image', async () => {
    expect(await pickPhoto(source)).toEqual({
      status: 'picked',
      temporaryUri: 'file:///cache/a.heic',
    });
  });

  test('requests a still image with a square crop', async () => {
    await pickPhoto(source);

    expect(launchPicker).toHaveBeenCalledWith({
      mediaTypes: 'images',
      allowsEditing: true,
      aspect: [1, 1],
    });
  });

  test('reports a cancellation', async () => {
    launchPicker.mockResolvedValue({ canceled: true, assets: null });

    expect(await pickPhoto(source)).toEqual({ status: 'cancelled' });
  });

  test('rejects when the picker fails', async () => {
    launchPicker.mockRejectedValue(new Error('Failed to read the image'));

    await expect(pickPhoto(source)).rejects.toThrow('Failed to read the image');
  });
});

test('opens the library without a permission prompt', async () => {
  ImagePicker.launchImageLibraryAsync.mockResolvedValue({ canceled: true, assets: null });

  await pickPhoto('library');

  expect(ImagePicker.requestCameraPermissionsAsync).not.toHaveBeenCalled();
  expect(ImagePicker.requestMediaLibraryPermissionsAsync).not.toHaveBeenCalled();
});

test('reports a denied camera permission', async () => {
  ImagePicker.requestCameraPermissionsAsync.mockResolvedValue({ granted: false });

  expect(await pickPhoto('camera')).toEqual({ status: 'denied' });
});

test('reports a denied storage permission, which the camera needs before Android 10', async () => {
  const error = Object.assign(new Error('User rejected permissions'), {
    code: 'ERR_USER_REJECTED_PERMISSIONS',
  });
  ImagePicker.launchCameraAsync.mockRejectedValue(error);

  expect(await pickPhoto('camera')).toEqual({ status: 'denied' });
});
