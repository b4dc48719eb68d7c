import { z } from 'zod';

import { baseRecordSchema } from '@/data/record';

import { createVersion1Storage, openEngine, TIMESTAMP } from './engine-harness';
import { listInterruptedStorages } from './interrupted-storages';

const RECORD = { id: 'pet-1', updatedAt: TIMESTAMP };

function convertGramsToKilograms(row) {
  if (row.path[0] !== 'pets') return [row];
  const { weightGrams, ...pet } = row.value;
  return [{ path: row.path, value: { ...pet, weightKg: weightGrams / 1000 } }];
}

function moveWeightToOwnTable(row) {
  if (row.path[0] !== 'pets') return [row];
  const { weightKg, ...pet } = row.value;
  return [
    { path: row.path, value: pet },
    { path: ['weights', pet.id], value: { ...pet, weightKg } },
  ];
}

const VERSION_3_FORMAT = {
  tables: {
    settings: { layout: 'single', schema: z.object({}), initialValue: {} },
    pets: { layout: 'flat', schema: baseRecordSchema },
    weights: { layout: 'flat', schema: baseRecordSchema.extend({ weightKg: z.number() }) },
  },
  migrations: [convertGramsToKilograms, moveWeightToOwnTable],
};

const VERSION_1_ROWS = { 'pets/pet-1': { ...RECORD, weightGrams: 12_500 } };
const VERSION_3_STATE = {
  settings: {},
  pets: { 'pet-1': RECORD },
  weights: { 'pet-1': { ...RECORD, weightKg: 12.5 } },
};

test('applies every migration in order to a version 1 row', async () => {
  const storage = createVersion1Storage(VERSION_1_ROWS);

  const { state } = await openEngine(storage, VERSION_3_FORMAT);

  expect(state).toEqual(VERSION_3_STATE);
});

test('applies only the later migration to a version 2 row', async () => {
  const storage = createVersion1Storage({});
  const text = JSON.stringify({ version: 2, value: { ...RECORD, weightKg: 12.5 } });
  storage.rows.set('sunpatch/rows/pets/pet-1', text);

  const { state } = await openEngine(storage, VERSION_3_FORMAT);

  expect(state).toEqual(VERSION_3_STATE);
});

test('writes the migrated rows at the first launch only', async () => {
  const storage = createVersion1Storage(VERSION_1_ROWS);

  await openEngine(storage, VERSION_3_FORMAT);
  await openEngine(storage, VERSION_3_FORMAT);

  expect(storage.writeLog).toMatchObject([
    { key: 'sunpatch/rows/weights/pet-1' },
    { key: 'sunpatch/rows/pets/pet-1' },
  ]);
});

test('does not rewrite a row that no migration changes', async () => {
  const storage = createVersion1Storage({ settings: {} });

  await openEngine(storage, VERSION_3_FORMAT);

  expect(storage.writeLog).toEqual([]);
});

test('reaches the same state after a kill at any point of the migration', async () => {
  const storage = createVersion1Storage(VERSION_1_ROWS);
  const initialRows = new Map(storage.rows);
  await openEngine(storage, VERSION_3_FORMAT);

  for (const interruptedStorage of listInterruptedStorages(initialRows, storage.writeLog)) {
    const { state } = await openEngine(interruptedStorage, VERSION_3_FORMAT);

    expect(state).toEqual(VERSION_3_STATE);
  }
});

test('removes a row that a migration moves to another table', async () => {
  const storage = createVersion1Storage({ 'animals/pet-1': RECORD });
  const renameTable = ({ path: [, id], value }) => [{ path: ['pets', id], value }];

  await openEngine(storage, { ...VERSION_3_FORMAT, migrations: [renameTable] });

  expect([...storage.rows.keys()]).toEqual(['sunpatch/rows/pets/pet-1']);
});

test.each([
  ['throws', null],
  ['returns an invalid record', { ...RECORD, weightGrams: 'heavy' }],
])('reports a row as damaged when its migration %s', async (_outcome, value) => {
  const storage = createVersion1Storage({ 'pets/pet-1': value });

  await expect(openEngine(storage, VERSION_3_FORMAT)).rejects.toMatchObject({
    failure: { cause: 'damaged_rows', damagedRowCount: 1 },
  });
});
