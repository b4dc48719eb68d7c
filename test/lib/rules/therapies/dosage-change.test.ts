import { summarizeDoses } from '@/lib/rules/doses/adherence';

import { EVERY_2_DAYS, ONCE_DAILY, TherapyHarness, TWICE_DAILY } from './therapy-harness';

describe('a new amount', () => {
  test('applies from the next unlogged dose', () => {
    const harness = new TherapyHarness(TWICE_DAILY)
      .giveDose('01-01 08:00')
      .saveEdit({ doseAmount: '5' });

    expect(harness.listDoses('01-01')).toEqual(['01-01 08:00 10mg', '01-01 20:00 5mg']);
  });

  test.each([
    ['reaches a due dose', '01-01 10:59', '01-01 08:00 5mg'],
    ['does not reach a missed dose', '01-01 11:00', '01-01 08:00 10mg'],
  ])('%s', (_name, editTime, expected) => {
    const harness = new TherapyHarness().setTime(editTime).saveEdit({ doseAmount: '5' });

    expect(harness.listDoses('01-01')).toEqual([expected]);
  });

  test('keeps the days of an every-2-days schedule', () => {
    const harness = new TherapyHarness(EVERY_2_DAYS)
      .setTime('01-02 07:00')
      .saveEdit({ doseAmount: '5' });

    expect(harness.listDoses('01-02', '01-05')).toEqual(['01-03 08:00 5mg', '01-05 08:00 5mg']);
  });

  test('carries over to the times that are pending for tomorrow', () => {
    const harness = new TherapyHarness().giveDose('01-01 08:00').saveEdit({ firstTime: '09:00' });

    harness.setTime('01-01 12:00').saveEdit({ doseAmount: '5' });

    expect(harness.listDoses('01-02')).toEqual(['01-02 09:00 5mg']);
  });
});

describe('a correction', () => {
  const CORRECTION = { doseAmount: '20', cost: '0.80', correctsEarlierDoses: true };

  test('rewrites logged and missed doses, and keeps their times', () => {
    const harness = new TherapyHarness()
      .giveDose('01-01 08:00')
      .setTime('01-02 12:00')
      .saveEdit(CORRECTION);

    expect(harness.listDoses('01-01', '01-02')).toEqual(['01-01 08:00 20mg', '01-02 08:00 20mg']);
  });

  test.each([
    ['taper step', (harness) => harness.addStep('01-02', { doseAmount: '5' })],
    ['change of frequency', (harness) => harness.saveEdit(ONCE_DAILY)],
    ['restart', (harness) => harness.endTherapy().saveEdit({}, 'restart')],
  ])('stops at the last %s', (_name, applyChange) => {
    const harness = new TherapyHarness(TWICE_DAILY).giveDose('01-01 08:00', '01-01 08:05');
    applyChange(harness);

    harness.giveDose('01-02 08:00').saveEdit(CORRECTION);

    expect(harness.logs.map((log) => log.doseAmount)).toEqual([10, 20]);
  });

  test('keeps an individually set amount, at a proportional cost', () => {
    const harness = new TherapyHarness().giveDose('01-01 08:00');
    harness.logs[0].doseAmount = 5;

    expect(harness.saveEdit(CORRECTION).logs).toMatchObject([{ doseAmount: 5, costMinor: 20 }]);
  });

  test('of an ended therapy applies to its last regimen, not to a step beyond its end', () => {
    const harness = new TherapyHarness()
      .addStep('01-05', { doseAmount: '5' })
      .giveDose('01-01 08:00')
      .saveEdit({ endDate: '2027-01-02' });

    harness.setTime('01-10 12:00').saveEdit({ doseAmount: '20' });

    expect(harness.listDoses('01-01', '01-10')).toEqual(['01-01 08:00 20mg', '01-02 08:00 20mg']);
  });
});

test('a new amount, frequency and cost leave earlier adherence and cost unchanged', () => {
  const harness = new TherapyHarness({ doseAmount: '5', cost: '0.40' });
  for (let day = 1; day <= 10; day += 1) {
    harness.giveDose(`01-${String(day).padStart(2, '0')} 08:00`);
  }

  harness.setTime('01-11 07:00').saveEdit({ ...TWICE_DAILY, doseAmount: '2.5', cost: '0.25' });

  const entries = harness.setTime('01-20 12:00').listEntries('01-01', '01-10');
  expect(summarizeDoses(entries)).toEqual({
    givenCount: 10,
    adherentCount: 10,
    expectedCount: 10,
    costMinor: 400,
  });
  expect(entries.map(({ quantity }) => quantity.doseAmount)).toEqual(Array(10).fill(5));
});
