import { findNextStepDate, listRegimenHistory } from '@/lib/rules/therapies/regimen-history';

import { EVERY_2_DAYS, TherapyHarness, TWICE_DAILY } from './therapy-harness';

function createTaper() {
  return new TherapyHarness()
    .addStep('01-03', { doseAmount: '5' })
    .addStep('01-05', { doseAmount: '2.5' });
}

describe('a taper', () => {
  test('changes the amount on the date of each step', () => {
    expect(createTaper().listDoses('01-02', '01-05')).toEqual([
      '01-02 08:00 10mg',
      '01-03 08:00 5mg',
      '01-04 08:00 5mg',
      '01-05 08:00 2.5mg',
    ]);
  });

  test.each([
    [
      'keeps later steps when the amount is edited',
      { doseAmount: '7' },
      ['01-04 08:00 7mg', '01-05 08:00 2.5mg'],
    ],
    [
      'moves later steps to a new time',
      { firstTime: '09:00' },
      ['01-04 09:00 5mg', '01-05 09:00 2.5mg'],
    ],
    [
      'keeps the frequency of later steps',
      TWICE_DAILY,
      ['01-04 08:00 5mg', '01-04 20:00 5mg', '01-05 08:00 2.5mg'],
    ],
  ])('%s', (_name, fields, expected) => {
    expect(
      createTaper().setTime('01-04 07:00').saveEdit(fields).listDoses('01-04', '01-05'),
    ).toEqual(expected);
  });

  test('keeps a step whose amount an edit matched for a while', () => {
    const harness = createTaper().setTime('01-02 06:00').saveEdit({ doseAmount: '5' });

    harness.setTime('01-02 07:00').saveEdit({ doseAmount: '10' });

    expect(harness.listDoses('01-02', '01-03')).toEqual(['01-02 08:00 10mg', '01-03 08:00 5mg']);
  });

  test('continues the previous amount when a planned step is removed', () => {
    expect(createTaper().removeStep(1).listDoses('01-04', '01-05')).toEqual([
      '01-04 08:00 10mg',
      '01-05 08:00 2.5mg',
    ]);
  });

  test('cannot lose a step that has begun', () => {
    expect(createTaper().setTime('01-03 07:00').removeStep(1).therapy.regimens).toHaveLength(3);
  });

  test('keeps its past when the start date is moved without any log', () => {
    const harness = createTaper().setTime('01-04 12:00').saveEdit({ startDate: '2027-01-02' });

    expect(harness.listDoses('01-01', '01-03')).toEqual(['01-02 08:00 10mg', '01-03 08:00 5mg']);
  });

  test('limits the start date to before its next step', () => {
    const { therapy, nowMs } = createTaper().setTime('01-04 12:00');

    expect(findNextStepDate(therapy, nowMs)).toBe('2027-01-05');
  });
});

describe('a shortened end date', () => {
  function shortenTaper() {
    return createTaper().setTime('01-02 12:00').saveEdit({ endDate: '2027-01-03' });
  }

  test('cancels the doses after it', () => {
    expect(shortenTaper().listDoses('01-03', '01-09')).toEqual(['01-03 08:00 5mg']);
  });

  test('hides the steps after it', () => {
    const harness = shortenTaper();

    expect(listRegimenHistory(harness, harness.nowMs).map((step) => step.doseAmount)).toEqual([
      10, 5,
    ]);
  });

  test('brings those steps back when it is extended', () => {
    expect(shortenTaper().saveEdit({ endDate: '' }).listDoses('01-05')).toEqual([
      '01-05 08:00 2.5mg',
    ]);
  });

  test('keeps a dose that was logged after it', () => {
    const harness = new TherapyHarness()
      .giveDose('01-05 08:00')
      .saveEdit({ endDate: '2027-01-03' });

    expect(harness.listDoses('01-04', '01-09')).toEqual(['01-05 08:00 10mg']);
  });
});

describe('a therapy without history', () => {
  test('loses a past first dose whose time is corrected on the day of entry', () => {
    const harness = new TherapyHarness({}, '01-01 12:00')
      .setTime('01-01 12:05')
      .saveEdit({ firstTime: '18:00' });

    expect(harness.listDoses('01-01')).toEqual(['01-01 18:00 10mg']);
  });

  test('keeps one regimen when its amount is corrected', () => {
    const harness = new TherapyHarness({}, '01-01 12:00').saveEdit({ doseAmount: '1' });

    expect(harness.therapy.regimens).toMatchObject([{ doseAmount: 1 }]);
  });

  test('steps from a postponed start date', () => {
    const harness = new TherapyHarness({ ...EVERY_2_DAYS, startDate: '2027-01-05' }).saveEdit({
      startDate: '2027-01-06',
    });

    expect(harness.listDoses('01-01', '01-08')).toEqual(['01-06 08:00 10mg', '01-08 08:00 10mg']);
  });

  test('keeps its instants when it is renamed in another time zone', () => {
    const harness = new TherapyHarness({ startDate: '2027-01-05' });
    harness.timeZone = 'America/New_York';

    expect(harness.saveEdit({ name: 'Steroid' }).listDoses('01-05')).toEqual(['01-05 02:00 10mg']);
  });
});

test('a dose whose reminder has fired is history on the day of entry too', () => {
  const harness = new TherapyHarness({}, '01-01 07:00')
    .setTime('01-01 08:30')
    .saveEdit({ firstTime: '09:00' });

  expect(harness.listDoses('01-01')).toEqual(['01-01 08:00 10mg']);
});

test('an earlier start date keeps the days of a logged every-2-days schedule', () => {
  const harness = new TherapyHarness({ ...EVERY_2_DAYS, startDate: '2027-01-06' })
    .giveDose('01-06 08:00')
    .saveEdit({ startDate: '2027-01-03' });

  expect(harness.listDoses('01-01', '01-08')).toEqual([
    '01-04 08:00 10mg',
    '01-06 08:00 10mg',
    '01-08 08:00 10mg',
  ]);
});

test('the regimen history omits an amount that was replaced before its first dose', () => {
  const harness = new TherapyHarness().setTime('01-02 12:00').saveEdit({ doseAmount: '50' });

  harness.setTime('01-02 12:05').saveEdit({ doseAmount: '5' }).setTime('01-02 12:06');

  expect(listRegimenHistory(harness, harness.nowMs).map((step) => step.doseAmount)).toEqual([
    10, 5,
  ]);
});
