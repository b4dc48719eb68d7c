import { isNewerRecord } from '@/lib/rules/record-precedence';

const RECORD = { id: 'pet-1', updatedAt: '2027-03-19T09:00:00.000Z', name: 'Biscuit' };
const TOMBSTONE = { id: 'pet-1', updatedAt: RECORD.updatedAt, deletedAt: RECORD.updatedAt };

test.each([
  [
    'a later record replaces a tombstone',
    { ...RECORD, updatedAt: '2027-03-19T09:00:00.001Z' },
    TOMBSTONE,
  ],
  ['a tombstone wins a tie', TOMBSTONE, RECORD],
  ['the greater content wins a tie', { ...RECORD, name: 'Miso' }, RECORD],
])('%s', (_rule, winner, loser) => {
  expect([isNewerRecord(winner, loser), isNewerRecord(loser, winner)]).toEqual([true, false]);
});

test('a copy with another key order is not newer', () => {
  const copy = { name: 'Biscuit', updatedAt: RECORD.updatedAt, id: 'pet-1' };

  expect([isNewerRecord(copy, RECORD), isNewerRecord(RECORD, copy)]).toEqual([false, false]);
});
