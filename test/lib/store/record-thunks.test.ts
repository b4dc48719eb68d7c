import { selectOpenAlerts, selectResolvedAlerts } from '@/lib/store/selectors/alerts';
import { selectCheckIns } from '@/lib/store/selectors/check-ins';
import { selectPet, selectPets } from '@/lib/store/selectors/pets';
import { acknowledgeAlert, reconcileRecentAlerts, resolveAlert } from '@/lib/store/thunks/alerts';
import { deleteCheckIn, saveCheckIn } from '@/lib/store/thunks/check-ins';
import { addPet, deletePet, updatePet } from '@/lib/store/thunks/pets';
import { createScores } from '@/test/support/check-in-factory';
import { createTestStore, seedPet, TEST_DATE } from '@/test/support/test-store';

let store;

beforeEach(async () => {
  store = await createTestStore();
});

function saveScores(petId, scores, date = TEST_DATE) {
  store.dispatch(saveCheckIn({ petId, date, scores }));
}

function listOpenAlerts(petId) {
  return selectOpenAlerts(store.getState(), petId);
}

describe('pets', () => {
  test('addPet stamps the record with the clock’s time', () => {
    const petId = store.dispatch(addPet({ name: 'Miso', species: 'cat' }));

    expect(selectPet(store.getState(), petId)).toEqual({
      id: petId,
      name: 'Miso',
      species: 'cat',
      createdAt: '2027-03-19T09:00:00.000Z',
      updatedAt: '2027-03-19T09:00:00.000Z',
    });
  });

  test('addPet throws instead of storing a record that could not be loaded', () => {
    expect(() => store.dispatch(addPet({ name: '', species: 'cat' }))).toThrow('name');
    expect(selectPets(store.getState())).toEqual([]);
  });

  test('updatePet changes only the given fields and updatedAt', () => {
    const petId = seedPet(store, { breed: 'Beagle', vetName: 'Dr. Lee' });

    store.dispatch(updatePet(petId, { name: 'Cookie', vetName: undefined }));

    expect(selectPet(store.getState(), petId)).toEqual({
      id: petId,
      name: 'Cookie',
      species: 'dog',
      breed: 'Beagle',
      createdAt: '2027-03-19T09:00:00.000Z',
      updatedAt: '2027-03-19T09:00:00.001Z',
    });
  });

  test.each([
    ['dog', 'rabbit', [{ rule: 'consult_vet', category: 'appetite' }]],
    ['rabbit', 'dog', []],
  ])(
    'updatePet from %s to %s recomputes the appetite alert',
    (species, nextSpecies, expectedAlerts) => {
      const petId = seedPet(store, { species });
      saveScores(petId, { ...createScores(63), appetite: 2 });

      store.dispatch(updatePet(petId, { species: nextSpecies }));

      expect(listOpenAlerts(petId)).toMatchObject(expectedAlerts);
    },
  );

  test('deletePet leaves only a tombstone without content', () => {
    const petId = seedPet(store, { totals: [30] });

    store.dispatch(deletePet(petId));

    const { pets, checkIns, alerts } = store.getState();
    expect(Object.keys(pets[petId])).toEqual(['id', 'updatedAt', 'deletedAt']);
    expect([checkIns, alerts]).toEqual([{}, {}]);
  });

  test.each([
    ['updatePet', (petId) => updatePet(petId, { name: 'Cookie' })],
    ['deletePet', deletePet],
    ['saveCheckIn', (petId) => saveCheckIn({ petId, date: TEST_DATE, scores: createScores(56) })],
    ['deleteCheckIn', (petId) => deleteCheckIn(petId, TEST_DATE)],
  ])('%s changes nothing for a deleted pet', (_thunkName, createThunk) => {
    const petId = seedPet(store, { totals: [30] });
    store.dispatch(deletePet(petId));
    const previousState = store.getState();

    store.dispatch(createThunk(petId));

    expect(store.getState()).toBe(previousState);
  });
});

describe('check-ins', () => {
  test('saveCheckIn replaces the check-in of the same date and recomputes its total', () => {
    const petId = seedPet(store, { totals: [56] });

    saveScores(petId, { ...createScores(56), appetite: 5 });

    expect(selectCheckIns(store.getState(), petId)).toMatchObject([
      { total: 53, updatedAt: '2027-03-19T09:00:00.001Z' },
    ]);
  });

  test.each([-1, 5.5, 11])(
    'saveCheckIn throws on a score of %d and keeps the record',
    (comfort) => {
      const petId = seedPet(store, { totals: [56] });

      expect(() => saveScores(petId, { ...createScores(56), comfort })).toThrow('comfort');
      expect(selectCheckIns(store.getState(), petId)).toMatchObject([{ comfort: 8 }]);
    },
  );

  test('saveCheckIn after deleteCheckIn is newer than the tombstone', () => {
    const petId = seedPet(store, { totals: [56] });
    store.dispatch(deleteCheckIn(petId, TEST_DATE));

    saveScores(petId, createScores(49));

    expect(selectCheckIns(store.getState(), petId)).toMatchObject([
      { total: 49, updatedAt: '2027-03-19T09:00:00.002Z' },
    ]);
  });

  test('saveCheckIn for a past date recomputes the alerts of later dates', () => {
    const petId = seedPet(store, { totals: [30, null, 33] });

    saveScores(petId, createScores(32), '2027-03-18');

    expect(listOpenAlerts(petId)).toMatchObject([{ severity: 'consult_vet' }]);
  });

  test('deleteCheckIn recomputes the alerts of later dates', () => {
    const petId = seedPet(store, { totals: [30, 32, 33] });

    store.dispatch(deleteCheckIn(petId, '2027-03-18'));

    expect(listOpenAlerts(petId)).toMatchObject([{ severity: 'warning' }]);
  });
});

describe('alerts', () => {
  test('acknowledgeAlert updates an alert that spans two months in place', () => {
    const petId = seedPet(store, { totals: [30, 32], endDate: '2027-03-01' });

    store.dispatch(acknowledgeAlert(listOpenAlerts(petId)[0]));

    expect(listOpenAlerts(petId)).toMatchObject([{ state: 'acknowledged' }]);
  });

  test('resolveAlert records the owner and today’s date', () => {
    const petId = seedPet(store, { totals: [30], endDate: '2027-02-20' });

    store.dispatch(resolveAlert(listOpenAlerts(petId)[0]));

    expect(listOpenAlerts(petId)).toEqual([]);
    expect(selectResolvedAlerts(store.getState(), petId)).toMatchObject([
      { resolvedBy: 'owner', resolvedDate: '2027-03-19' },
    ]);
  });

  test('reconcileRecentAlerts changes nothing while the alerts are current', () => {
    const petId = seedPet(store, { totals: [30, 32, 33] });
    store.dispatch(acknowledgeAlert(listOpenAlerts(petId)[0]));
    const previousState = store.getState();

    store.dispatch(reconcileRecentAlerts());

    expect(store.getState()).toBe(previousState);
  });
});
