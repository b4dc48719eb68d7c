import type { PhotoService } from '@/lib/services';

/** Writes and deletes no file. A photo keeps its temporary URI, which may be a data URI. */
export function createMemoryPhotoService(pickPhoto: PhotoService['pickPhoto']): PhotoService {
  const photoUris = new Set<string>();

  return {
    pickPhoto,
    async savePhoto(temporaryUri) {
      photoUris.add(temporaryUri);
      return temporaryUri;
    },
    resolvePhotoUri: (uri) => uri,
    listPhotos: () => [...photoUris],
    deletePhoto(uri) {
      photoUris.delete(uri);
    },
  };
}
