import {
  createTombstone,
  findLiveRecord,
  getCheckInId,
  getNextUpdatedAt,
  listLiveRecords,
} from '@/lib/rules/records';

const NOW = '2027-03-19T09:00:00.000Z';
const LIVE_RECORD = { id: 'live', updatedAt: NOW, name: 'Biscuit' };
const TABLE = { live: LIVE_RECORD, deleted: { id: 'deleted', updatedAt: NOW, deletedAt: NOW } };

test.each([
  ['live', LIVE_RECORD],
  ['deleted', undefined],
  ['missing', undefined],
])('findLiveRecord for a %s id returns %j', (id, expectedRecord) => {
  expect(findLiveRecord(TABLE, id)).toBe(expectedRecord);
});

test('listLiveRecords omits tombstones', () => {
  expect(listLiveRecords(TABLE)).toEqual([LIVE_RECORD]);
});

test('a missing table has no live records', () => {
  expect(findLiveRecord(undefined, 'live')).toBeUndefined();
  expect(listLiveRecords(undefined)).toEqual([]);
});

test.each([
  ['no previous record', undefined, '2027-03-19T09:00:00.000Z'],
  ['an earlier write', { updatedAt: '2027-03-18T09:00:00.000Z' }, '2027-03-19T09:00:00.000Z'],
  ['a simultaneous write', { updatedAt: NOW }, '2027-03-19T09:00:00.001Z'],
  ['a clock set back', { updatedAt: '2027-03-20T09:00:00.000Z' }, '2027-03-20T09:00:00.001Z'],
])('getNextUpdatedAt handles %s', (_situation, previous, expectedTimestamp) => {
  expect(getNextUpdatedAt(previous, Date.parse(NOW))).toBe(expectedTimestamp);
});

test('createTombstone keeps no content and is newer than its record', () => {
  expect(createTombstone(LIVE_RECORD, Date.parse(NOW))).toEqual({
    id: 'live',
    updatedAt: '2027-03-19T09:00:00.001Z',
    deletedAt: '2027-03-19T09:00:00.001Z',
  });
});

test('getCheckInId derives from the pet and the date', () => {
  expect(getCheckInId('pet-1', '2027-03-19')).toBe('pet-1:2027-03-19');
});
