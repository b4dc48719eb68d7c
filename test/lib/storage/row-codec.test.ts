import { getFormatVersion, STORAGE_FORMAT } from '@/lib/storage/format';
import { createRowDecoder } from '@/lib/storage/row-codec';
import { createCheckIn } from '@/test/support/check-in-factory';

import { PET, TIMESTAMP } from './engine-harness';

const MONTH_PATH = ['checkIns', 'pet-1', '2027-03'];
const CHECK_IN = createCheckIn();
const TOMBSTONE = { id: 'deleted', updatedAt: TIMESTAMP, deletedAt: TIMESTAMP };

const decodeRow = createRowDecoder(STORAGE_FORMAT);

function decodeValue(path, value) {
  return decodeRow(path, JSON.stringify({ version: getFormatVersion(STORAGE_FORMAT), value }));
}

test('accepts a month of records and tombstones', () => {
  const value = { [CHECK_IN.id]: CHECK_IN, [TOMBSTONE.id]: TOMBSTONE };

  const result = decodeValue(MONTH_PATH, value);

  expect(result).toEqual({ status: 'valid', rows: [{ path: MONTH_PATH, value }] });
});

test.each([
  null,
  '',
  '{"version":1,"value":{',
  'null',
  '42',
  '[]',
  '{}',
  '{"version":1}',
  '{"version":0,"value":{}}',
  '{"version":"1","value":{}}',
])('reports the text %p as damaged', (text) => {
  expect(decodeRow(MONTH_PATH, text)).toEqual({ status: 'damaged' });
});

test.each([
  ['a month that is an array', MONTH_PATH, [CHECK_IN]],
  ['a null record', MONTH_PATH, { first: null }],
  ['a record of another table', MONTH_PATH, { first: PET }],
  ['a later record with a text score', MONTH_PATH, { a: CHECK_IN, b: { ...CHECK_IN, total: '' } }],
  ['a check-in among alerts', ['alerts', 'pet-1', '2027-03'], { first: CHECK_IN }],
  ['a pet of an unknown species', ['pets', 'pet-1'], { ...PET, species: 'dragon' }],
  ["a pet under another pet's key", ['pets', 'pet-2'], PET],
  ['an unknown language', ['settings'], { isOnboardingComplete: true, language: 'xx' }],
  ['a path without a month', ['checkIns', 'pet-1'], {}],
  ['an unknown table', ['unknown'], {}],
])('reports %s as damaged', (_description, path, value) => {
  expect(decodeValue(path, value)).toEqual({ status: 'damaged' });
});

test('reports a newer version even when its table is unknown', () => {
  const text = JSON.stringify({ version: getFormatVersion(STORAGE_FORMAT) + 1, value: {} });

  expect(decodeRow(['unknown'], text)).toEqual({ status: 'newer_version' });
});
