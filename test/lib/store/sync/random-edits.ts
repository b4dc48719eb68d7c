import * as fc from 'fast-check';

import { addDays } from '@/lib/rules/time/calendar-date';
import { selectOpenAlerts } from '@/lib/store/selectors/alerts';
import { selectPets } from '@/lib/store/selectors/pets';
import { selectTherapyHistories } from '@/lib/store/selectors/therapies';
import { acknowledgeAlert, resolveAlert } from '@/lib/store/thunks/alerts';
import { deleteCheckIn } from '@/lib/store/thunks/check-ins';
import { deleteDoseLog, logScheduledDose } from '@/lib/store/thunks/doses';
import { saveSymptom, saveWeight } from '@/lib/store/thunks/health';
import { deletePet, updatePet } from '@/lib/store/thunks/pets';
import { deleteTherapy } from '@/lib/store/thunks/therapies';
import { saveTotal, seedPet } from '@/test/support/test-store';
import { seedTherapy } from '@/test/support/therapy-factory';

export const EDIT_RANGE = { startDate: '2027-02-26', endDate: '2027-03-03' };

export function seedTreatedPet(store) {
  const petId = seedPet(store, { totals: [56, 30, 50], endDate: '2027-03-01' });
  seedTherapy(store, petId, { startDate: EDIT_RANGE.startDate });
}

const EDITS = {
  saveCheckIn: ({ store, petId, date, total }) => saveTotal(store, petId, date, total),
  deleteCheckIn: ({ store, petId, date }) => store.dispatch(deleteCheckIn(petId, date)),
  acknowledgeAlert: ({ store, alert }) => alert && store.dispatch(acknowledgeAlert(alert)),
  resolveAlert: ({ store, alert }) => alert && store.dispatch(resolveAlert(alert)),
  saveWeight: ({ store, petId, date, total }) =>
    store.dispatch(saveWeight({ petId, date, weightKg: total / 4 })),
  saveSymptom: ({ store, petId, date }) =>
    store.dispatch(saveSymptom({ petId, date, sign: 'bleeding' })),
  logDose: ({ store, therapyId, date }) =>
    store.dispatch(
      logScheduledDose({ therapyId, scheduledAt: `${date}T07:00:00.000Z` }, { status: 'given' }),
    ),
  undoDose: ({ store, log }) => log && store.dispatch(deleteDoseLog(log)),
  addTherapy: ({ store, petId }) => seedTherapy(store, petId, { startDate: EDIT_RANGE.startDate }),
  deleteTherapy: ({ store, therapyId }) => store.dispatch(deleteTherapy(therapyId)),
  addPet: ({ store }) => seedTreatedPet(store),
  updatePet: ({ store, petId, total }) =>
    store.dispatch(updatePet(petId, { name: `Pet ${total}`, species: total % 2 ? 'cat' : 'dog' })),
  deletePet: ({ store, petId }) => store.dispatch(deletePet(petId)),
};

export const editArbitrary = fc.record({
  name: fc.oneof(
    fc.constantFrom('saveCheckIn', 'logDose', 'resolveAlert'),
    fc.constantFrom(...Object.keys(EDITS)),
  ),
  targetIndex: fc.nat(3),
  dayOffset: fc.nat(5),
  total: fc.integer({ min: 10, max: 60 }),
});

/** Runs the thunk that `name` selects. It does nothing if the phone has no record to edit. */
export function applyEdit({ store }, { name, targetIndex, dayOffset, total }) {
  const selectTarget = (items = []) => items[targetIndex % items.length];
  const petId = selectTarget(selectPets(store.getState()))?.id;
  if (!petId) return;
  const history = selectTarget(selectTherapyHistories(store.getState(), petId));
  EDITS[name]({
    store,
    petId,
    total,
    date: addDays(EDIT_RANGE.startDate, dayOffset),
    alert: selectTarget(selectOpenAlerts(store.getState(), petId)),
    therapyId: history?.therapy.id,
    log: selectTarget(history?.logs),
  });
}
