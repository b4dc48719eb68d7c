import noop from 'lodash/noop';

import { createMemoryStorage } from '@/dev/fakes/memory-storage';
import { createStorageEngine } from '@/lib/storage/storage-engine';

export const TIMESTAMP = '2027-03-19T09:00:00.000Z';

export const PET = {
  id: 'pet-1',
  name: 'Biscuit',
  species: 'dog',
  createdAt: TIMESTAMP,
  updatedAt: TIMESTAMP,
};

/** A storage of version 1 rows, from their values by path: `{ 'pets/pet-1': PET }`. */
export function createVersion1Storage(valuesByPath) {
  return createMemoryStorage(
    Object.entries(valuesByPath).map(([path, value]) => [
      `sunpatch/rows/${path}`,
      JSON.stringify({ version: 1, value }),
    ]),
  );
}

/** Loads the state and writes any repair that it needs. */
export async function openEngine(storage, format) {
  const engine = createStorageEngine(storage, format, {
    onWriteFailure: noop,
    onStateWritten: noop,
  });
  const state = await engine.load();
  await engine.flush();
  return { engine, state };
}
