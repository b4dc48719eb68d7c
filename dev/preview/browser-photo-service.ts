import { randomUUID } from 'expo-crypto';

import { downscalePhoto } from '@/lib/device/photo-downscaler';
import { pickPhoto } from '@/lib/device/photo-picker';
import type { PhotoService } from '@/lib/services';

import { createJpegDataUri, getDataUriBase64, readDataUri } from '../fakes/data-uri';

const KEY_PREFIX = 'photos/';

/** Keeps each photo in `localStorage` as a data URI, under its relative URI. */
export const browserPhotoService: PhotoService = {
  pickPhoto,
  async savePhoto(temporaryUri) {
    const relativeUri = `${KEY_PREFIX}${randomUUID()}.jpg`;
    localStorage.setItem(relativeUri, await readDataUri(await downscalePhoto(temporaryUri)));
    return relativeUri;
  },
  async readPhoto(relativeUri) {
    const dataUri = localStorage.getItem(relativeUri);
    return dataUri ? getDataUriBase64(dataUri) : undefined;
  },
  writePhoto: (relativeUri, base64) => localStorage.setItem(relativeUri, createJpegDataUri(base64)),
  resolvePhotoUri: (relativeUri) => localStorage.getItem(relativeUri) ?? '',
  listPhotos: () => Object.keys(localStorage).filter((key) => key.startsWith(KEY_PREFIX)),
  deletePhoto: (relativeUri) => localStorage.removeItem(relativeUri),
};
