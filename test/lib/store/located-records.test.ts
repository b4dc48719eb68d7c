import { createTombstone } from '@/lib/rules/records';
import { findStoredRecord, listLocatedRecords } from '@/lib/storage/located-records';
import { parseLocatedRecord } from '@/lib/storage/record-validation';
import { selectOpenAlerts } from '@/lib/store/selectors/alerts';
import { applyLocatedRecords } from '@/lib/store/thunks/located-records';
import { addTherapy } from '@/lib/store/thunks/therapies';
import { createTestStore, seedPet } from '@/test/support/test-store';
import { createTherapyEdit } from '@/test/support/therapy-factory';

jest.useFakeTimers();

let store;
let pet;
/** Its total of 30 is critical. */
let checkIn;
let therapy;

beforeEach(async () => {
  const sourceStore = await createTestStore();
  sourceStore.dispatch(addTherapy(seedPet(sourceStore, { totals: [30] }), createTherapyEdit()));
  [pet, checkIn, therapy] = listLocatedRecords(sourceStore.getState(), [
    'pets',
    'checkIns',
    'therapies',
  ]);
  store = await createTestStore();
});

test('stores each record at its location, in any order', () => {
  store.dispatch(applyLocatedRecords([therapy, checkIn, pet]));

  for (const located of [pet, checkIn, therapy]) {
    expect(findStoredRecord(store.getState(), located)).toEqual(located.record);
  }
});

test('raises the alerts of check-ins that arrived before their pet', () => {
  store.dispatch(applyLocatedRecords([checkIn]));

  store.dispatch(applyLocatedRecords([pet]));

  expect(selectOpenAlerts(store.getState(), pet.id)).toMatchObject([{ rule: 'critical_total' }]);
});

describe('under a deleted pet', () => {
  beforeEach(() => {
    store.dispatch(applyLocatedRecords([{ ...pet, record: createTombstone(pet.record, 0) }]));
  });

  test('a partitioned record is dropped', () => {
    store.dispatch(applyLocatedRecords([checkIn]));

    expect(findStoredRecord(store.getState(), checkIn)).toBeUndefined();
  });

  test('a flat record becomes a tombstone', () => {
    store.dispatch(applyLocatedRecords([therapy]));

    expect(findStoredRecord(store.getState(), therapy)).toHaveProperty('deletedAt');
  });
});

test('validation removes an unknown field', () => {
  const record = { ...checkIn.record, mood: 3 };

  expect(parseLocatedRecord({ ...checkIn, record })).toEqual(checkIn);
});

test.each([
  { table: 'settings' },
  { month: undefined },
  { ownerId: '__proto__' },
  { record: null },
])('validation refuses a check-in with %p', (changes) => {
  expect(parseLocatedRecord({ ...checkIn, ...changes })).toBeUndefined();
});
