import { getZonedTime } from '@/lib/clock';
import { listScheduledDoses } from '@/lib/rules/dose-schedule';
import { getMonth } from '@/lib/rules/time/calendar-date';
import { recordsWritten } from '@/lib/store/actions';
import {
  selectBackfillPrompts,
  selectDoseSummary,
  selectTimeZoneMoves,
  selectTodayDoses,
} from '@/lib/store/selectors/doses';
import { selectStoredTherapyHistory } from '@/lib/store/selectors/therapies';
import {
  correctDoseLog,
  deleteDoseLog,
  logAsNeededDose,
  logScheduledDose,
} from '@/lib/store/thunks/doses';
import { updatePet } from '@/lib/store/thunks/pets';
import { flushStorage } from '@/lib/store/thunks/storage';
import {
  answerBackfillPrompt,
  deleteTherapy,
  editTherapy,
  endTherapy,
  moveTherapiesToLocalTime,
} from '@/lib/store/thunks/therapies';
import { createTestServices } from '@/test/support/test-services';
import { createTestStore, seedPet } from '@/test/support/test-store';
import {
  createDoseLog,
  createTherapyEdit,
  MORNING_DOSE_AT,
  seedTherapy,
} from '@/test/support/therapy-factory';

const MARCH = { startDate: '2027-03-01', endDate: '2027-03-31' };

async function setUpTherapy(seed = {}) {
  const services = createTestServices();
  const { clock, storage } = services;
  const store = await createTestStore(services);
  const { dispatch, getState } = store;
  const petId = seedPet(store);
  const therapyId = seedTherapy(store, petId, { costPerDoseMinor: 40, ...seed });
  return {
    clock,
    storage,
    dispatch,
    getState,
    petId,
    therapyId,
    logDose: (details, scheduledAt = MORNING_DOSE_AT) =>
      dispatch(logScheduledDose({ therapyId, scheduledAt }, details)),
    getHistory: () => selectStoredTherapyHistory(getState(), therapyId),
    getSummary: () => selectDoseSummary(getState(), therapyId, MARCH, clock.getCurrentTime()),
    listTodayDoses: () => selectTodayDoses(getState(), petId, getZonedTime(clock)),
  };
}

describe('a dose log', () => {
  test('stores the time given, the amount and the cost', async () => {
    const { logDose } = await setUpTherapy();

    expect(logDose({ status: 'late' })).toMatchObject({
      givenAt: '2027-03-19T09:00:00.000Z',
      doseAmount: 5,
      doseUnit: 'mg',
      costMinor: 40,
    });
  });

  test('corrects a missed dose', async () => {
    const { clock, logDose, listTodayDoses } = await setUpTherapy();
    clock.setTime('2027-03-19T17:00+01:00');

    logDose({ status: 'given', givenAt: '2027-03-19T07:05:00.000Z' });

    expect(listTodayDoses()).toMatchObject([
      { entry: { status: 'given' }, lastGivenAt: '2027-03-19T07:05:00.000Z' },
    ]);
  });

  test('leaves its dose missed again when it is undone', async () => {
    const { clock, dispatch, logDose, listTodayDoses } = await setUpTherapy();
    clock.setTime('2027-03-19T17:00+01:00');
    const log = logDose({ status: 'given' });

    dispatch(deleteDoseLog(log));

    expect(listTodayDoses()).toMatchObject([
      { entry: { status: 'missed' }, lastGivenAt: undefined },
    ]);
  });

  test('is not replaced by a second one for the same dose', async () => {
    const { logDose, getHistory } = await setUpTherapy();
    logDose({ status: 'given' });

    expect(logDose({ status: 'skipped' })).toBeUndefined();
    expect(getHistory().logs).toMatchObject([{ status: 'given' }]);
  });

  test('is refused for a dose that ending the therapy cancelled', async () => {
    const { dispatch, therapyId, logDose } = await setUpTherapy({ frequencyType: 'twice_daily' });
    dispatch(endTherapy(therapyId));

    expect(logDose({ status: 'given' }, '2027-03-19T19:00:00.000Z')).toBeUndefined();
  });

  test('costs half when its amount is halved', async () => {
    const { dispatch, logDose, getSummary } = await setUpTherapy();

    dispatch(correctDoseLog(logDose({ status: 'given' }), { status: 'given', doseAmount: 2.5 }));

    expect(getSummary().costMinor).toBe(20);
  });

  test('keeps its note when only the status is corrected', async () => {
    const { dispatch, logDose, getHistory } = await setUpTherapy();

    dispatch(correctDoseLog(logDose({ status: 'given', note: 'With food' }), { status: 'late' }));

    expect(getHistory().logs).toMatchObject([{ status: 'late', note: 'With food' }]);
  });

  test('is rewritten by a correction of the therapy', async () => {
    const { dispatch, therapyId, logDose, getHistory } = await setUpTherapy();
    logDose({ status: 'given' });

    dispatch(
      editTherapy(
        therapyId,
        createTherapyEdit({ doseAmount: 0.5, costPerDoseMinor: 4, correctsEarlierDoses: true }),
      ),
    );

    expect(getHistory().logs).toMatchObject([
      { doseAmount: 0.5, costMinor: 4, updatedAt: '2027-03-19T09:00:00.001Z' },
    ]);
  });
});

describe('an as-needed dose', () => {
  test('has a count and a cost, but no adherence', async () => {
    const { dispatch, therapyId, getSummary } = await setUpTherapy({ frequencyType: 'as_needed' });

    dispatch(logAsNeededDose(therapyId));
    dispatch(logAsNeededDose(therapyId));

    expect(getSummary()).toEqual({
      givenCount: 2,
      adherentCount: 0,
      expectedCount: 0,
      costMinor: 80,
    });
  });

  test('moves to the month of its corrected time', async () => {
    const { dispatch, therapyId, getHistory } = await setUpTherapy({
      frequencyType: 'as_needed',
      startDate: '2027-02-01',
    });

    dispatch(
      correctDoseLog(dispatch(logAsNeededDose(therapyId)), {
        status: 'given',
        givenAt: '2027-02-27T23:30:00.000Z',
      }),
    );

    expect(getHistory().logs).toMatchObject([{ date: '2027-02-28' }]);
  });
});

test.each([
  [true, 2],
  [false, 0],
])(
  'answering %s to the backfill prompt dismisses it and logs %i doses',
  async (wereGiven, expectedCount) => {
    const { dispatch, getState, petId, therapyId, getHistory } = await setUpTherapy({
      startDate: '2027-03-17',
    });
    expect(selectBackfillPrompts(getState(), petId)).toHaveLength(1);

    dispatch(answerBackfillPrompt(therapyId, wereGiven));

    expect(selectBackfillPrompts(getState(), petId)).toEqual([]);
    expect(getHistory().logs).toHaveLength(expectedCount);
  },
);

describe('moving therapies to local time', () => {
  test('leaves no move to offer', async () => {
    const { clock, dispatch, getState } = await setUpTherapy();
    clock.setTimeZone('America/New_York');
    expect(selectTimeZoneMoves(getState(), getZonedTime(clock))).toHaveLength(1);

    dispatch(moveTherapiesToLocalTime());

    expect(selectTimeZoneMoves(getState(), getZonedTime(clock))).toEqual([]);
  });

  test('does not store the reversible end that a date of death implies', async () => {
    const { clock, dispatch, petId, getHistory } = await setUpTherapy({
      frequencyType: 'twice_daily',
    });
    clock.setTime('2027-03-20T02:00+13:00');
    clock.setTimeZone('Pacific/Auckland');
    dispatch(updatePet(petId, { deceasedDate: '2027-03-20' }));

    dispatch(moveTherapiesToLocalTime());

    expect(getHistory().therapy.endDate).toBeUndefined();
  });
});

test('a deleted therapy has no doses today', async () => {
  const { dispatch, therapyId, listTodayDoses } = await setUpTherapy();

  dispatch(deleteTherapy(therapyId));

  expect(listTodayDoses()).toEqual([]);
});

test('30,000 dose logs survive a restart on storage that cannot read a row over 2 MB', async () => {
  const startDate = '2016-01-01';
  const { dispatch, storage, therapyId, getHistory } = await setUpTherapy({
    frequencyType: 'every_n_hours',
    frequencyN: 3,
    startDate,
  });
  const doseLogs = listScheduledDoses(getHistory().therapy, { startDate, endDate: '2026-12-31' })
    .slice(0, 30_000)
    .map((dose) => ({
      ownerId: therapyId,
      month: getMonth(dose.date),
      record: createDoseLog(dose),
    }));
  dispatch(recordsWritten({ doseLogs }));
  await dispatch(flushStorage());

  const restartedStore = await createTestStore(createTestServices({ storage }));

  expect(selectStoredTherapyHistory(restartedStore.getState(), therapyId).logs.length).toBe(30_000);
});
