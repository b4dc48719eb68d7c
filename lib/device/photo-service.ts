import { randomUUID } from 'expo-crypto';
import { Directory, File, Paths } from 'expo-file-system';

import type { PhotoService } from '@/lib/services';

import { downscalePhoto } from './photo-downscaler';
import { pickPhoto } from './photo-picker';

/** The Android backup rules in plugins/backup-rules/ name this directory too. */
const PHOTO_DIRECTORY_NAME = 'photos';

function getPhotoDirectory(): Directory {
  return new Directory(Paths.document, PHOTO_DIRECTORY_NAME);
}

function getPhotoFile(relativeUri: string): File {
  return new File(Paths.document, relativeUri);
}

export const devicePhotoService: PhotoService = {
  pickPhoto,

  async savePhoto(temporaryUri) {
    const downscaledFile = new File(await downscalePhoto(temporaryUri));
    const relativeUri = `${PHOTO_DIRECTORY_NAME}/${randomUUID()}.jpg`;
    getPhotoDirectory().create({ idempotent: true });
    await downscaledFile.move(getPhotoFile(relativeUri));
    return relativeUri;
  },

  async readPhoto(relativeUri) {
    const file = getPhotoFile(relativeUri);
    return file.exists ? file.base64() : undefined;
  },

  writePhoto(relativeUri, base64) {
    getPhotoDirectory().create({ idempotent: true });
    getPhotoFile(relativeUri).write(base64, { encoding: 'base64' });
  },

  resolvePhotoUri: (relativeUri) => getPhotoFile(relativeUri).uri,

  listPhotos() {
    const directory = getPhotoDirectory();
    if (!directory.exists) return [];
    return directory.list().map((file) => `${PHOTO_DIRECTORY_NAME}/${file.name}`);
  },

  deletePhoto(relativeUri) {
    const file = getPhotoFile(relativeUri);
    if (file.exists) file.delete();
  },
};
