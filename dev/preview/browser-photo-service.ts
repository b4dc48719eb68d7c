import { randomUUID } from 'expo-crypto';

import { downscalePhoto } from '@/lib/device/photo-downscaler';
import { pickPhoto } from '@/lib/device/photo-picker';
import type { PhotoService } from '@/lib/services';

const KEY_PREFIX = 'photos/';

async function readDataUri(blobUri: string): Promise<string> {
  const blob = await (await fetch(blobUri)).blob();

  return new Promise((resolve, reject) => {
    const reader = new FileReader();
    reader.onload = () => resolve(String(reader.result));
    reader.onerror = () => reject(reader.error);
    reader.readAsDataURL(blob);
  });
}

/** Keeps each photo in `localStorage` as a data URI, under its relative URI. */
export const browserPhotoService: PhotoService = {
  pickPhoto,
  async savePhoto(temporaryUri) {
    const relativeUri = `${KEY_PREFIX}${randomUUID()}.jpg`;
    localStorage.setItem(relativeUri, await readDataUri(await downscalePhoto(temporaryUri)));
    return relativeUri;
  },
  resolvePhotoUri: (relativeUri) => localStorage.getItem(relativeUri) ?? '',
  listPhotos: () => Object.keys(localStorage).filter((key) => key.startsWith(KEY_PREFIX)),
  deletePhoto: (relativeUri) => localStorage.removeItem(relativeUri),
};
