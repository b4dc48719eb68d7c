import difference from 'lodash/difference';
import intersection from 'lodash/intersection';

import type { StoredState } from '@/data/stored-state';
import { listLiveRecords } from '@/lib/rules/records';
import type { PhotoService } from '@/lib/services';

import type { LocatedRecord } from './located-records';

export type PetTable = StoredState['pets'];

/** JPEG files in base64, by a pet's `photoUri`. */
export type PhotoContents = Record<string, string>;

export function listPhotoUris(pets: PetTable): string[] {
  return listLiveRecords(pets).flatMap((pet) => pet.photoUri ?? []);
}

export async function readPetPhotos(photos: PhotoService, pets: PetTable): Promise<PhotoContents> {
  const contents: PhotoContents = {};
  for (const uri of listPhotoUris(pets)) {
    const base64 = await photos.readPhoto(uri);
    if (base64) contents[uri] = base64;
  }
  return contents;
}

/**
 * Stores the photos that `pets` would lack after `writes`. Apply `writes` without an `await` in
 * between, so that the photo cleaner cannot run.
 */
export function writeMissingPhotos(
  photos: PhotoService,
  pets: PetTable,
  writes: LocatedRecord[],
  contents: PhotoContents,
): void {
  const writtenPets = writes
    .filter(({ table }) => table === 'pets')
    .map(({ id, record }) => [id, record]);
  const mergedPets: PetTable = { ...pets, ...Object.fromEntries(writtenPets) };
  // An unreferenced file may be half written.
  const intactUris = intersection(listPhotoUris(pets), photos.listPhotos());
  for (const uri of difference(listPhotoUris(mergedPets), intactUris)) {
    if (uri in contents) photos.writePhoto(uri, contents[uri]);
  }
}
