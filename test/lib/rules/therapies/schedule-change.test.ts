import { createAsNeededDraft } from '@/lib/rules/doses/dose-log-drafts';
import { isGapShort } from '@/lib/rules/therapies/first-dose';
import { isAvailableAsNeeded } from '@/lib/rules/therapies/regimens';

import {
  AS_NEEDED,
  EVERY_2_DAYS,
  EVERY_8_HOURS,
  ONCE_DAILY,
  TherapyHarness,
  TWICE_DAILY,
} from './therapy-harness';

describe('new times', () => {
  test('apply today while no dose of today is logged', () => {
    const harness = new TherapyHarness({ firstTime: '16:00' }).giveDose('01-01 16:00');

    harness.setTime('01-02 15:00').saveEdit({ firstTime: '17:50' });

    expect(harness.listDoses('01-01', '01-02')).toEqual(['01-01 16:00 10mg', '01-02 17:50 10mg']);
  });

  test('apply from tomorrow once a dose of today is logged', () => {
    const harness = new TherapyHarness()
      .giveDose('01-01 08:00')
      .setTime('01-01 08:30')
      .saveEdit({ firstTime: '09:00' });

    expect(harness.listDoses('01-01', '01-02')).toEqual(['01-01 08:00 10mg', '01-02 09:00 10mg']);
  });

  test('schedule nothing two hours after a dose given before midnight', () => {
    const harness = new TherapyHarness({ firstTime: '23:00' })
      .giveDose('01-01 23:00')
      .saveEdit({ firstTime: '01:00' });

    expect(harness.listDoses('01-02', '01-03')).toEqual(['01-03 01:00 10mg']);
  });

  test('do not repeat a dose that was logged early', () => {
    const harness = new TherapyHarness({ firstTime: '00:15' })
      .giveDose('01-02 00:15', '01-01 23:45')
      .saveEdit({ firstTime: '01:00' });

    expect(harness.listDoses('01-02', '01-03')).toEqual(['01-02 00:15 10mg', '01-03 01:00 10mg']);
  });
});

describe('the first new dose', () => {
  test('comes one interval after the time a late dose was given', () => {
    const harness = new TherapyHarness().giveDose('01-01 08:00', '01-01 19:30');

    expect(harness.previewEdit(EVERY_8_HOURS).transition).toEqual({
      previousDoseMs: Date.parse('2027-01-01T19:30+01:00'),
      firstDoseMs: Date.parse('2027-01-02T03:30+01:00'),
    });
  });

  test('of an every-2-days schedule comes two days after the previous one', () => {
    const harness = new TherapyHarness().giveDose('01-01 08:00').saveEdit(EVERY_2_DAYS);

    expect(harness.listDoses('01-02', '01-04')).toEqual(['01-03 08:00 10mg']);
  });

  test('can be chosen, which shifts an otherwise unchanged schedule', () => {
    const harness = new TherapyHarness(EVERY_8_HOURS)
      .giveDose('01-01 06:00')
      .saveEdit({ firstDoseDateTime: '2027-01-01T15:00' });

    expect(harness.listDoses('01-01')).toEqual([
      '01-01 06:00 10mg',
      '01-01 15:00 10mg',
      '01-01 23:00 10mg',
    ]);
  });

  test.each([
    ['09:59', true],
    ['10:00', false],
  ])('at %s, after 06:00 on an 8-hour schedule, has a short gap: %s', (time, expected) => {
    const { therapy, transition = {} } = new TherapyHarness(EVERY_8_HOURS)
      .giveDose('01-01 06:00')
      .previewEdit({ firstDoseDateTime: `2027-01-01T${time}` });

    expect(isGapShort(transition, therapy.regimens[0])).toBe(expected);
  });
});

describe('a new frequency after the morning dose of 10 mg twice daily', () => {
  function changeToOnceDaily(doseAmount) {
    return new TherapyHarness(TWICE_DAILY)
      .giveDose('01-01 08:00')
      .saveEdit({ ...ONCE_DAILY, doseAmount })
      .setTime('01-01 12:00');
  }

  function listRemainingDoses(harness) {
    return harness.listDoses('01-01', '01-02').slice(1);
  }

  test('keeps a larger amount away from the evening dose', () => {
    expect(listRemainingDoses(changeToOnceDaily('20'))).toEqual([
      '01-01 20:00 10mg',
      '01-02 08:00 20mg',
    ]);
  });

  test('replaces the evening dose when the amount is smaller', () => {
    expect(listRemainingDoses(changeToOnceDaily('5'))).toEqual(['01-02 08:00 5mg']);
  });

  test('is what the editor shows while it is pending', () => {
    expect(changeToOnceDaily('20').getFormValues()).toMatchObject({
      ...ONCE_DAILY,
      doseAmount: '20',
    });
  });

  test('keeps its amount and frequency when a second edit moves its time', () => {
    const harness = changeToOnceDaily('20').saveEdit({ firstTime: '09:00' });

    expect(listRemainingDoses(harness)).toEqual(['01-01 20:00 10mg', '01-02 09:00 20mg']);
  });

  test('keeps a second new amount away from the evening dose', () => {
    const harness = changeToOnceDaily('20').saveEdit({ doseAmount: '15' });

    expect(listRemainingDoses(harness)).toEqual(['01-01 20:00 10mg', '01-02 08:00 15mg']);
  });

  test.each(['5', '20'])('with %s mg leaves one regimen when it is changed back', (doseAmount) => {
    const harness = changeToOnceDaily(doseAmount).saveEdit({ ...TWICE_DAILY, doseAmount: '10' });

    expect(harness.therapy).toEqual(new TherapyHarness(TWICE_DAILY).therapy);
  });

  test.each(['5', '20'])('with %s mg leaves one regimen when it is removed', (doseAmount) => {
    expect(changeToOnceDaily(doseAmount).removeStep(1).therapy).toEqual(
      new TherapyHarness(TWICE_DAILY).therapy,
    );
  });
});

test('a due dose takes the smaller amount of a new frequency', () => {
  const harness = new TherapyHarness()
    .setTime('01-02 09:00')
    .saveEdit({ ...TWICE_DAILY, doseAmount: '5' });

  expect(harness.listDoses('01-02')).toEqual(['01-02 08:00 5mg', '01-02 20:00 5mg']);
});

describe('as needed', () => {
  function changeToAsNeeded() {
    return new TherapyHarness(TWICE_DAILY)
      .giveDose('01-01 08:00')
      .saveEdit(AS_NEEDED)
      .setTime('01-01 08:01');
  }

  test('cancels the remaining doses of the schedule that it replaces', () => {
    expect(changeToAsNeeded().listDoses('01-01', '01-02')).toEqual(['01-01 08:00 10mg']);
  });

  test('is available as soon as it replaces a schedule', () => {
    const { therapy, nowMs } = changeToAsNeeded();

    expect(isAvailableAsNeeded(therapy, nowMs)).toBe(true);
  });

  test('gets no missed doses when it becomes scheduled without ever being logged', () => {
    const harness = new TherapyHarness(AS_NEEDED).setTime('02-01 12:00').saveEdit(TWICE_DAILY);

    expect(harness.listDoses('01-01', '02-01')).toEqual(['02-01 20:00 10mg']);
  });

  test('counts its last dose as the previous dose of a new schedule', () => {
    const harness = new TherapyHarness(AS_NEEDED).setTime('01-05 22:00');
    harness.logs = [
      { ...createAsNeededDraft(harness.therapy, harness), id: 'log-1', updatedAt: '' },
    ];

    expect(harness.saveEdit(ONCE_DAILY).listDoses('01-06', '01-07')).toEqual(['01-07 08:00 10mg']);
  });
});
