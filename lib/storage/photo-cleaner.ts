import attempt from 'lodash/attempt';

import type { PhotoService } from '@/lib/services';

import { listPhotoUris, type PetTable } from './pet-photos';

type PhotoCleaner = {
  /** Makes every existing file a candidate. Call it only while no pet is being edited. */
  trackStoredPhotos(): void;
  /** Deletes the candidates that neither the storage nor the current state references. */
  deleteUnreferencedPhotos(writtenPets: PetTable, currentPets: PetTable): void;
};

/**
 * The Pet Editor stores a photo before it saves the pet, so an unreferenced file may be a new one.
 * A file becomes a candidate only through `trackStoredPhotos`, or once a written pet has used it.
 *
 * File errors are ignored: the next launch finds the file again.
 */
export function createPhotoCleaner(photos: PhotoService): PhotoCleaner {
  const candidateUris = new Set<string>();

  return {
    trackStoredPhotos() {
      attempt(() => photos.listPhotos().forEach((uri) => candidateUris.add(uri)));
    },

    deleteUnreferencedPhotos(writtenPets, currentPets) {
      const referencedUris = [...listPhotoUris(writtenPets), ...listPhotoUris(currentPets)];
      for (const uri of candidateUris) {
        if (!referencedUris.includes(uri)) attempt(() => photos.deletePhoto(uri));
      }
      candidateUris.clear();
      referencedUris.forEach((uri) => candidateUris.add(uri));
    },
  };
}
