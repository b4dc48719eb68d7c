import { z } from 'zod';

import { baseRecordSchema } from '@/data/record';
import { createMemoryStorage } from '@/dev/fakes/memory-storage';
import { STORAGE_FORMAT } from '@/lib/storage/format';

import { createVersion1Storage, openEngine, PET, TIMESTAMP } from './engine-harness';
import { listInterruptedStorages } from './interrupted-storages';

/** Accepts minimal records for a chain of two owners: pet, therapy and dose log. */
const FORMAT = {
  ...STORAGE_FORMAT,
  tables: {
    ...STORAGE_FORMAT.tables,
    therapies: {
      layout: 'flat',
      schema: baseRecordSchema.extend({ petId: z.string() }),
      owner: { table: 'pets', idField: 'petId' },
    },
    doseLogs: { layout: 'partitioned', schema: baseRecordSchema, owner: { table: 'therapies' } },
  },
};

const PET_TOMBSTONE = { id: 'pet-1', updatedAt: TIMESTAMP, deletedAt: TIMESTAMP };
const THERAPY_ROWS = {
  'therapies/therapy-1': { id: 'therapy-1', petId: 'pet-1', updatedAt: TIMESTAMP },
  'doseLogs/therapy-1/2027-03': { 'log-1': { id: 'log-1', updatedAt: TIMESTAMP } },
};

async function writeTables(storage, tables) {
  const { engine, state } = await openEngine(storage, FORMAT);
  engine.save({ ...state, ...tables });
  await engine.flush();
  return engine;
}

describe('with a chain of owners', () => {
  test('writes a tombstone first, then removes records before their owners', async () => {
    const storage = createVersion1Storage({ 'pets/pet-1': PET, ...THERAPY_ROWS });

    await writeTables(storage, { pets: { 'pet-1': PET_TOMBSTONE }, therapies: {}, doseLogs: {} });

    expect(storage.writeLog).toEqual([
      { key: 'sunpatch/rows/pets/pet-1', value: expect.stringContaining('deletedAt') },
      { key: 'sunpatch/rows/doseLogs/therapy-1/2027-03', value: null },
      { key: 'sunpatch/rows/therapies/therapy-1', value: null },
    ]);
  });

  test('removes all rows under a tombstone, even when that cleanup is interrupted', async () => {
    const storage = createVersion1Storage({ 'pets/pet-1': PET_TOMBSTONE, ...THERAPY_ROWS });
    const initialRows = new Map(storage.rows);
    await openEngine(storage, FORMAT);

    for (const interruptedStorage of listInterruptedStorages(initialRows, storage.writeLog)) {
      await openEngine(interruptedStorage, FORMAT);

      expect([...interruptedStorage.rows.keys()]).toEqual(['sunpatch/rows/pets/pet-1']);
    }
  });

  test('removes nothing under a missing owner', async () => {
    const storage = createVersion1Storage(THERAPY_ROWS);

    await openEngine(storage, FORMAT);

    expect(storage.writeLog).toEqual([]);
  });
});

test('reads back a record whose id contains the separators of a row key', async () => {
  const storage = createMemoryStorage();
  await writeTables(storage, { pets: { 'a/b#': { ...PET, id: 'a/b#' } } });

  const { state } = await openEngine(storage, FORMAT);

  expect(Object.keys(state.pets)).toEqual(['a/b#']);
});

test('pads a short row beyond the length that iOS keeps in its manifest', async () => {
  const storage = createMemoryStorage();

  await writeTables(storage, { pets: { 'pet-1': PET } });

  expect(storage.rows.get('sunpatch/rows/pets/pet-1')).toHaveLength(1025);
});

test('writes a short value before a retry, so that iOS saves its manifest', async () => {
  const storage = createMemoryStorage();
  storage.shouldFailWrites = true;
  const engine = await writeTables(storage, { pets: { 'pet-1': PET } });
  storage.shouldFailWrites = false;

  await engine.flush();

  expect(storage.writeLog).toMatchObject([
    { key: 'sunpatch/probe', value: 'true' },
    { key: 'sunpatch/probe', value: null },
    { key: 'sunpatch/rows/pets/pet-1' },
  ]);
});
