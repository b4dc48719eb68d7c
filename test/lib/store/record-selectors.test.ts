import {
  selectHasConsultVetAlert,
  selectOpenAlerts,
  selectResolvedAlerts,
  selectUnreadAlertCount,
} from '@/lib/store/selectors/alerts';
import {
  selectBandCounts,
  selectCheckIn,
  selectCheckIns,
  selectCheckInsInRange,
  selectLatestCheckIn,
  selectRecentTrendDirection,
} from '@/lib/store/selectors/check-ins';
import { selectPets } from '@/lib/store/selectors/pets';
import { acknowledgeAlert, resolveAlert } from '@/lib/store/thunks/alerts';
import { deleteCheckIn, saveCheckIn } from '@/lib/store/thunks/check-ins';
import { deletePet, updatePet } from '@/lib/store/thunks/pets';
import { createScores } from '@/test/support/check-in-factory';
import { createTestStore, seedPet, TEST_DATE } from '@/test/support/test-store';

const MARCH = { startDate: '2027-03-01', endDate: '2027-03-31' };

let store;

beforeEach(async () => {
  store = await createTestStore();
});

function saveScores(petId, date, scores = createScores(56)) {
  store.dispatch(saveCheckIn({ petId, date, scores }));
}

test('selectPets lists live pets in creation order', () => {
  const [misoId, cloverId] = ['Miso', 'Clover', 'Biscuit'].map((name) => seedPet(store, { name }));

  store.dispatch(updatePet(misoId, { breed: 'Tabby' }));
  store.dispatch(deletePet(cloverId));

  expect(selectPets(store.getState())).toMatchObject([{ name: 'Miso' }, { name: 'Biscuit' }]);
});

describe('check-in selectors', () => {
  test('selectCheckIns sorts by date across months, whatever the order of saves', () => {
    const petId = seedPet(store);

    for (const date of ['2027-03-19', '2026-12-31', '2027-03-02']) saveScores(petId, date);

    const dates = selectCheckIns(store.getState(), petId).map((checkIn) => checkIn.date);
    expect(dates).toEqual(['2026-12-31', '2027-03-02', '2027-03-19']);
  });

  test('a deleted check-in is neither found nor the latest', () => {
    const petId = seedPet(store, { totals: [50, 56] });

    store.dispatch(deleteCheckIn(petId, TEST_DATE));

    expect(selectCheckIn(store.getState(), petId, TEST_DATE)).toBeUndefined();
    expect(selectLatestCheckIn(store.getState(), petId).total).toBe(50);
  });

  test('selectCheckInsInRange keeps its reference after another pet’s check-in', () => {
    const petId = seedPet(store, { totals: [50] });
    const previousResult = selectCheckInsInRange(store.getState(), petId, MARCH);

    seedPet(store, { name: 'Miso', totals: [40] });

    expect(selectCheckInsInRange(store.getState(), petId, { ...MARCH })).toBe(previousResult);
  });

  test('selectBandCounts counts only the days in range', () => {
    const petId = seedPet(store, { totals: [30, 40, 50], endDate: '2027-03-02' });

    expect(selectBandCounts(store.getState(), petId, MARCH)).toEqual({ good: 1, fair: 1, poor: 0 });
  });

  test.each([
    ['2027-03-08', 'declining'],
    ['2027-03-07', undefined],
  ])('the 14-day trend of three check-ins up to %s is %s', (endDate, expectedDirection) => {
    const petId = seedPet(store, { totals: [56, 54, 52], endDate });

    expect(selectRecentTrendDirection(store.getState(), petId, TEST_DATE)).toBe(expectedDirection);
  });
});

describe('alert selectors', () => {
  test('selectOpenAlerts sorts by severity, then newest first', () => {
    const petId = seedPet(store);

    saveScores(petId, '2027-03-17', { ...createScores(49), comfort: 2 });
    saveScores(petId, '2027-03-18', { ...createScores(35), mobility: 2 });
    saveScores(petId, '2027-03-19', { ...createScores(49), mobility: 2 });

    expect(selectOpenAlerts(store.getState(), petId)).toMatchObject([
      { severity: 'consult_vet', findingDate: '2027-03-17' },
      { severity: 'warning', findingDate: '2027-03-19' },
      { severity: 'warning', findingDate: '2027-03-18' },
    ]);
  });

  test('selectResolvedAlerts lists the latest resolution first', () => {
    const petId = seedPet(store, { totals: [35, 37, 37, 37, 35, 37, 37, 37] });

    expect(selectResolvedAlerts(store.getState(), petId)).toMatchObject([
      { resolvedDate: '2027-03-19' },
      { resolvedDate: '2027-03-15' },
    ]);
  });

  test('selectUnreadAlertCount counts only new alerts', () => {
    const petId = seedPet(store, { totals: [50, 50, 50, 34] });

    store.dispatch(acknowledgeAlert(selectOpenAlerts(store.getState(), petId)[0]));

    expect(selectUnreadAlertCount(store.getState(), petId)).toBe(1);
  });

  test.each([
    ['acknowledged', true, acknowledgeAlert],
    ['resolved', false, resolveAlert],
  ])('selectHasConsultVetAlert in the state %s is %s', (_state, expected, createThunk) => {
    const petId = seedPet(store, { totals: [30, 32, 33] });

    store.dispatch(createThunk(selectOpenAlerts(store.getState(), petId)[0]));

    expect(selectHasConsultVetAlert(store.getState(), petId)).toBe(expected);
  });
});
