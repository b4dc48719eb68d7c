import { selectTherapyCorrelation, selectTherapyMarkers } from '@/lib/store/selectors/insights';
import { selectTherapyHistory } from '@/lib/store/selectors/therapies';
import { logAsNeededDose } from '@/lib/store/thunks/doses';
import { createTestStore, seedPet } from '@/test/support/test-store';
import { seedTherapy } from '@/test/support/therapy-factory';

const range = { startDate: '2027-03-01', endDate: '2027-03-19' };

let store, petId, therapyId, asNeededTherapyId;

beforeEach(async () => {
  store = await createTestStore();
  petId = seedPet(store);
  therapyId = seedTherapy(store, petId);
  asNeededTherapyId = seedTherapy(store, petId, { frequencyType: 'as_needed' });
});

function selectCorrelationAt(time) {
  const history = selectTherapyHistory(store.getState(), therapyId);
  const nowMs = Date.parse(`2027-03-19T${time}+01:00`);
  return selectTherapyCorrelation(store.getState(), { history, range, nowMs });
}

test('reuses a correlation a minute later', () => {
  expect(selectCorrelationAt('10:01')).toBe(selectCorrelationAt('10:00'));
});

test('reuses a correlation after a dose of another therapy', () => {
  const correlation = selectCorrelationAt('10:00');

  store.dispatch(logAsNeededDose(asNeededTherapyId));

  expect(selectCorrelationAt('10:00')).toBe(correlation);
});

test('reuses the markers after a dose', () => {
  const markers = selectTherapyMarkers(store.getState(), petId, range);

  store.dispatch(logAsNeededDose(asNeededTherapyId));

  expect(selectTherapyMarkers(store.getState(), petId, range)).toBe(markers);
});
