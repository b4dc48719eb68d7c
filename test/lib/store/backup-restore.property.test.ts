import * as fc from 'fast-check';

import { addDays } from '@/lib/rules/time/calendar-date';
import { selectOpenAlerts } from '@/lib/store/selectors/alerts';
import { selectSymptoms, selectWeights } from '@/lib/store/selectors/health';
import { selectPets } from '@/lib/store/selectors/pets';
import { selectTherapyHistories } from '@/lib/store/selectors/therapies';
import { acknowledgeAlert, resolveAlert } from '@/lib/store/thunks/alerts';
import { deleteCheckIn, saveCheckIn } from '@/lib/store/thunks/check-ins';
import { deleteDoseLog, logScheduledDose } from '@/lib/store/thunks/doses';
import { deleteSymptom, deleteWeight, saveSymptom, saveWeight } from '@/lib/store/thunks/health';
import { addPet, deletePet } from '@/lib/store/thunks/pets';
import { addTherapy, deleteTherapy, endTherapy } from '@/lib/store/thunks/therapies';
import { saveEffectRating, saveSideEffect } from '@/lib/store/thunks/therapy-effects';
import { createScores } from '@/test/support/check-in-factory';
import { TEST_DATE } from '@/test/support/test-store';
import { MORNING_DOSE_AT } from '@/test/support/therapy-factory';

import {
  createBackupText,
  createTwiceDailyEdit,
  getRecordTables,
  restoreBackupText,
} from './backup-harness';
import { launchApp, restartApp } from './storage-harness';

jest.useFakeTimers();

const PROPERTY_OPTIONS = { seed: 20270319, numRuns: 60 };

/** Each returns a thunk, or undefined when its target does not exist. */
const OPERATIONS = {
  addPet: ({ text }) => addPet({ name: text, species: 'rabbit' }),
  deletePet: ({ petId }) => deletePet(petId),
  saveCheckIn: ({ petId, date, total, text }) =>
    saveCheckIn({ petId, date, scores: createScores(total), notes: text }),
  deleteCheckIn: ({ petId, date }) => deleteCheckIn(petId, date),
  saveWeight: ({ petId, date, total }) => saveWeight({ petId, date, weightKg: 3 + total / 30 }),
  deleteWeight: ({ weight }) => weight && deleteWeight(weight),
  saveSymptom: ({ petId, date }) => saveSymptom({ petId, date, sign: 'pale_gums' }),
  deleteSymptom: ({ symptom }) => symptom && deleteSymptom(symptom),
  acknowledgeAlert: ({ alert }) => alert && acknowledgeAlert(alert),
  resolveAlert: ({ alert }) => alert && resolveAlert(alert),
  addTherapy: ({ petId, text }) => addTherapy(petId, createTwiceDailyEdit(text)),
  endTherapy: ({ therapyId }) => therapyId && endTherapy(therapyId),
  deleteTherapy: ({ therapyId }) => therapyId && deleteTherapy(therapyId),
  logDose: ({ therapyId }) =>
    therapyId && logScheduledDose({ therapyId, scheduledAt: MORNING_DOSE_AT }, { status: 'given' }),
  undoDose: ({ doseLog }) => doseLog && deleteDoseLog(doseLog),
  saveRating: ({ therapyId, date }) =>
    therapyId && saveEffectRating({ therapyId, date, rating: 3 }),
  saveSideEffect: ({ therapyId, date, text }) =>
    therapyId && saveSideEffect({ therapyId, date, description: text, severity: 'mild' }),
};

const stepsArbitrary = fc.array(
  fc.record({
    operation: fc.constantFrom(...Object.keys(OPERATIONS)),
    date: fc.nat(5).map((index) => addDays(TEST_DATE, -5 * index)),
    total: fc.nat(70),
    text: fc.string({ unit: 'binary', minLength: 1 }),
    elapsedMs: fc.nat(2),
  }),
  { maxLength: 60, size: 'max' },
);

function runSteps({ store, clock }, steps) {
  for (const step of steps) {
    clock.advanceTime(step.elapsedMs);
    const petId =
      selectPets(store.getState()).at(-1)?.id ??
      store.dispatch(addPet({ name: 'Miso', species: 'cat' }));
    const state = store.getState();
    const [history] = selectTherapyHistories(state, petId);
    const thunk = OPERATIONS[step.operation]({
      ...step,
      petId,
      therapyId: history?.therapy.id,
      doseLog: history?.logs[0],
      alert: selectOpenAlerts(state, petId)[0],
      weight: selectWeights(state, petId)[0],
      symptom: selectSymptoms(state, petId)[0],
    });
    if (thunk) store.dispatch(thunk);
  }
}

test('a backup restores equal data on a new phone', async () => {
  await fc.assert(
    fc.asyncProperty(stepsArbitrary, async (steps) => {
      const [oldApp, newApp] = [await launchApp(), await launchApp()];
      runSteps(oldApp, steps);

      await restoreBackupText(newApp, await createBackupText(oldApp));

      expect(getRecordTables(await restartApp(newApp))).toEqual(getRecordTables(oldApp));
    }),
    PROPERTY_OPTIONS,
  );
});

test('a second restore changes nothing, whatever was edited before the first', async () => {
  await fc.assert(
    fc.asyncProperty(stepsArbitrary, stepsArbitrary, async (earlierSteps, laterSteps) => {
      const app = await launchApp();
      runSteps(app, earlierSteps);
      const backupText = await createBackupText(app);
      runSteps(app, laterSteps);
      await restoreBackupText(app, backupText);
      const expectedTables = getRecordTables(app);

      await restoreBackupText(app, backupText);

      expect(getRecordTables(app)).toEqual(expectedTables);
    }),
    PROPERTY_OPTIONS,
  );
});
