import { selectPet } from '@/lib/store/selectors/pets';
import { selectPresetRange, selectReportCounts } from '@/lib/store/selectors/reports';
import { logAsNeededDose } from '@/lib/store/thunks/doses';
import { TEST_DATE } from '@/test/support/test-store';
import { seedTherapy } from '@/test/support/therapy-factory';

import { createExportHarness } from './export-harness';

function getRange({ store, petId }, preset) {
  return selectPresetRange(store.getState(), selectPet(store.getState(), petId), preset, TEST_DATE);
}

test.each([
  [7, '2027-03-13'],
  [30, '2027-02-18'],
  [90, '2026-12-20'],
  ['all', '2027-03-17'],
])('the preset %j runs from %s to today', async (preset, startDate) => {
  const harness = await createExportHarness({ totals: [54, null, 54] });

  expect(getRange(harness, preset)).toEqual({ startDate, endDate: '2027-03-19' });
});

test('all time starts with a therapy that precedes the first check-in', async () => {
  const harness = await createExportHarness();

  seedTherapy(harness.store, harness.petId, { startDate: '2026-11-01' });

  expect(getRange(harness, 'all').startDate).toBe('2026-11-01');
});

test('a preset ends on the day that the pet died', async () => {
  const harness = await createExportHarness({ deceasedDate: '2027-01-10' });

  expect(getRange(harness, 7)).toEqual({ startDate: '2027-01-04', endDate: '2027-01-10' });
});

test('logging a dose does not recompute the counts of a range', async () => {
  const harness = await createExportHarness();
  const { store, petId } = harness;
  const therapyId = seedTherapy(store, petId, { frequencyType: 'as_needed' });
  const pet = selectPet(store.getState(), petId);
  const range = getRange(harness, 30);
  const counts = selectReportCounts(store.getState(), pet, range);

  store.dispatch(logAsNeededDose(therapyId));

  expect(selectReportCounts(store.getState(), pet, range)).toBe(counts);
});
