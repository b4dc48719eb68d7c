import { deleteDoseLog, logAsNeededDose } from '@/lib/store/thunks/doses';
import { saveWeight } from '@/lib/store/thunks/health';
import { deletePet } from '@/lib/store/thunks/pets';
import { deleteTherapy } from '@/lib/store/thunks/therapies';
import { createTestStore, seedPet, TEST_DATE } from '@/test/support/test-store';
import { seedTherapy } from '@/test/support/therapy-factory';

test('saving a weight for a deleted pet stores nothing', async () => {
  const store = await createTestStore();
  const petId = seedPet(store);
  store.dispatch(deletePet(petId));

  store.dispatch(saveWeight({ petId, date: TEST_DATE, weightKg: 12 }));

  expect(store.getState().weights).toEqual({});
});

test('undoing a dose of a deleted therapy stores nothing', async () => {
  const store = await createTestStore();
  const therapyId = seedTherapy(store, seedPet(store), { frequencyType: 'as_needed' });
  const log = store.dispatch(logAsNeededDose(therapyId));
  store.dispatch(deleteTherapy(therapyId));

  store.dispatch(deleteDoseLog(log));

  expect(store.getState().doseLogs).toEqual({});
});
