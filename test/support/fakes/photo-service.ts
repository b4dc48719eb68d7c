import type { PhotoPickResult, PhotoService, PhotoSource } from '@/lib/services';

export type FakePhotoService = PhotoService & {
  /** The `source` of each `pickPhoto` call. */
  requestedSources: PhotoSource[];
  setPickResult(result: PhotoPickResult): void;
  /** `directoryUri` ends with a slash. */
  setDocumentsDirectory(directoryUri: string): void;
  /** Makes `savePhoto` reject with `error`, or succeed again when it is null. */
  setSaveError(error: Error | null): void;
};

/** Saves photos as `photos/1.jpg`, `photos/2.jpg` and so on. */
export function createFakePhotoService(): FakePhotoService {
  const requestedSources: PhotoSource[] = [];
  const relativeUris = new Set<string>();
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
      relativeUris.add(relativeUri);
      return relativeUri;
    },
    resolvePhotoUri: (relativeUri) => documentsDirectoryUri + relativeUri,
    listPhotos: () => [...relativeUris],
    deletePhoto(relativeUri) {
      relativeUris.delete(relativeUri);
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
