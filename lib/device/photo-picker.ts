import * as ImagePicker from 'expo-image-picker';

import type { PhotoPickResult, PhotoSource } from '@/lib/services';

/** Avatars are round, so the owner crops the photo to a square. */
const PICKER_OPTIONS: ImagePicker.ImagePickerOptions = {
  mediaTypes: 'images',
  allowsEditing: true,
  aspect: [1, 1],
};

function convertPickerResult(result: ImagePicker.ImagePickerResult): PhotoPickResult {
  return result.canceled
    ? { status: 'cancelled' }
    : { status: 'picked', temporaryUri: result.assets[0].uri };
}

function isPermissionError(error: unknown): boolean {
  return (
    error instanceof Error && 'code' in error && error.code === 'ERR_USER_REJECTED_PERMISSIONS'
  );
}

async function capturePhoto(): Promise<PhotoPickResult> {
  const { granted } = await ImagePicker.requestCameraPermissionsAsync();
  if (!granted) return { status: 'denied' };

  try {
    return convertPickerResult(await ImagePicker.launchCameraAsync(PICKER_OPTIONS));
  } catch (error) {
    // Before Android 10, `launchCameraAsync` also prompts for the storage permission.
    if (isPermissionError(error)) return { status: 'denied' };
    throw error;
  }
}

/** The system's library picker needs no permission on iOS or Android. */
export async function pickPhoto(source: PhotoSource): Promise<PhotoPickResult> {
  if (source === 'camera') return capturePhoto();
  return convertPickerResult(await ImagePicker.launchImageLibraryAsync(PICKER_OPTIONS));
}
