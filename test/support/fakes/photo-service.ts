import type { PhotoPickResult, PhotoService, PhotoSource } from '@/lib/services';

export type FakePhotoService = PhotoService & {
  /** The `source` of each `pickPhoto` call. */
  requestedSources: PhotoSource[];
  setPickResult(result: PhotoPickResult): void;
  /** `directoryUri` ends with a slash. */
  setDocumentsDirectory(directoryUri: string): void;
  /** Makes `savePhoto` and `writePhoto` fail with `error`, or succeed again when it is null. */
  setSaveError(error: Error | null): void;
};

/** The content of every photo that `savePhoto` stores: a JPEG's start and end markers. */
export const SAVED_PHOTO_BASE64 = '/9j/2Q==';

/** Saves photos as `photos/1.jpg`, `photos/2.jpg` and so on. */
export function createFakePhotoService(): FakePhotoService {
  const requestedSources: PhotoSource[] = [];
  const base64ByUri = new Map<string, string>();
  let pickResult: PhotoPickResult = { status: 'picked', temporaryUri: 'file:///cache/picked.jpg' };
  let documentsDirectoryUri = 'file:///documents/';
  let saveError: Error | null = null;
  let saveCount = 0;

  return {
    requestedSources,
    async pickPhoto(source) {
      requestedSources.push(source);
      return pickResult;
    },
    async savePhoto() {
      if (saveError) throw saveError;
      saveCount += 1;
      const relativeUri = `photos/${saveCount}.jpg`;
      base64ByUri.set(relativeUri, SAVED_PHOTO_BASE64);
      return relativeUri;
    },
    readPhoto: async (relativeUri) => base64ByUri.get(relativeUri),
    writePhoto(relativeUri, base64) {
      if (saveError) throw saveError;
      base64ByUri.set(relativeUri, base64);
    },
    resolvePhotoUri: (relativeUri) => documentsDirectoryUri + relativeUri,
    listPhotos: () => [...base64ByUri.keys()],
    deletePhoto(relativeUri) {
      base64ByUri.delete(relativeUri);
    },
    setPickResult(result) {
      pickResult = result;
    },
    setDocumentsDirectory(directoryUri) {
      documentsDirectoryUri = directoryUri;
    },
    setSaveError(error) {
      saveError = error;
    },
  };
}
