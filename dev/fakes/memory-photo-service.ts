import type { PhotoService } from '@/lib/services';

import { createJpegDataUri, getDataUriBase64, readDataUri } from './data-uri';

/** Writes and deletes no file. A photo resolves to its temporary URI, or to a data URI. */
export function createMemoryPhotoService(
  pickPhoto: PhotoService['pickPhoto'],
  createUuid: () => string,
): PhotoService {
  const sourceUris = new Map<string, string>();

  return {
    pickPhoto,
    async savePhoto(temporaryUri) {
      const relativeUri = `photos/${createUuid()}.jpg`;
      sourceUris.set(relativeUri, temporaryUri);
      return relativeUri;
    },
    async readPhoto(relativeUri) {
      const sourceUri = sourceUris.get(relativeUri);
      return sourceUri && getDataUriBase64(await readDataUri(sourceUri));
    },
    writePhoto(relativeUri, base64) {
      sourceUris.set(relativeUri, createJpegDataUri(base64));
    },
    resolvePhotoUri: (relativeUri) => sourceUris.get(relativeUri) ?? '',
    listPhotos: () => [...sourceUris.keys()],
    deletePhoto(relativeUri) {
      sourceUris.delete(relativeUri);
    },
  };
}
