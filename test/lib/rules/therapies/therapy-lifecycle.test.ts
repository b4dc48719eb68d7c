import { isTherapyActive } from '@/lib/rules/therapies/regimens';
import { limitToLifetime } from '@/lib/rules/therapies/therapy-lifecycle';

import { ONCE_DAILY, TherapyHarness, TWICE_DAILY } from './therapy-harness';

function createEndedTherapy() {
  return new TherapyHarness(TWICE_DAILY)
    .giveDose('01-01 08:00')
    .setTime('01-01 09:00')
    .endTherapy();
}

function createPausedTherapy() {
  return createEndedTherapy().saveEdit({ ...ONCE_DAILY, changeDate: '2027-01-05' }, 'restart');
}

test.each([
  ['01-01 00:00', true],
  ['01-03 23:59', true],
  ['01-04 00:00', false],
])('at %s, a therapy from 01-02 to 01-03 is active: %s', (localTime, expected) => {
  const { therapy, nowMs } = new TherapyHarness({
    startDate: '2027-01-02',
    endDate: '2027-01-03',
  }).setTime(localTime);

  expect(isTherapyActive(therapy, nowMs)).toBe(expected);
});

test('ending a therapy cancels the rest of the day', () => {
  expect(createEndedTherapy().listDoses('01-01', '01-02')).toEqual(['01-01 08:00 10mg']);
});

test('an ended therapy is inactive at once', () => {
  const { therapy, nowMs } = createEndedTherapy();

  expect(isTherapyActive(therapy, nowMs)).toBe(false);
});

test('the pause before a restart has no doses', () => {
  expect(createPausedTherapy().listDoses('01-01', '01-05')).toEqual([
    '01-01 08:00 10mg',
    '01-05 08:00 10mg',
  ]);
});

test('a restart on the same day does not repeat the dose that was given', () => {
  const harness = createEndedTherapy().saveEdit({ firstTime: '10:00' }, 'restart');

  expect(harness.listDoses('01-01')).toEqual(['01-01 08:00 10mg', '01-01 20:00 10mg']);
});

test('an edit during the pause changes the planned restart', () => {
  const harness = createPausedTherapy()
    .setTime('01-03 07:00')
    .saveEdit({ doseAmount: '5', firstTime: '09:00' });

  expect(harness.listDoses('01-02', '01-05')).toEqual(['01-05 09:00 5mg']);
});

test('removing a planned restart restores the end date', () => {
  expect(createPausedTherapy().removeStep(1).therapy.endDate).toBe('2027-01-01');
});

test.each(['01-05', '01-15'])(
  'a therapy that was ended before its start begins with its restart on %s',
  (monthDay) => {
    const harness = new TherapyHarness({ startDate: '2027-01-10' })
      .setTime('01-02 12:00')
      .endTherapy();

    harness.saveEdit({ changeDate: `2027-${monthDay}` }, 'restart');

    expect(harness.therapy.startDate).toBe(`2027-${monthDay}`);
    expect(harness.listDoses('01-01', monthDay)).toEqual([`${monthDay} 08:00 10mg`]);
  },
);

describe('limitToLifetime', () => {
  test('expects no dose from the day of death on, and keeps its logs', () => {
    const harness = new TherapyHarness(TWICE_DAILY)
      .addStep('01-05', { doseAmount: '5' })
      .giveDose('01-02 08:00');

    harness.therapy = limitToLifetime(harness.therapy, '2027-01-02');

    expect(harness.listDoses('01-01', '01-09')).toEqual([
      '01-01 08:00 10mg',
      '01-01 20:00 10mg',
      '01-02 08:00 10mg',
    ]);
  });

  test('leaves no dose of a therapy that had not started', () => {
    const harness = new TherapyHarness({ startDate: '2027-01-05' });

    harness.therapy = limitToLifetime(harness.therapy, '2027-01-02');

    expect(harness.listDoses('01-01', '01-09')).toEqual([]);
  });

  test('keeps an earlier end date', () => {
    expect(limitToLifetime(createEndedTherapy().therapy, '2027-02-01').endDate).toBe('2027-01-01');
  });
});
