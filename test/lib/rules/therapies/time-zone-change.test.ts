import { isScheduledInOtherZone, moveToTimeZone } from '@/lib/rules/therapies/time-zone-change';

import { EVERY_2_DAYS, EVERY_8_HOURS, TherapyHarness } from './therapy-harness';

const BERLIN = 'Europe/Berlin';
const NEW_YORK = 'America/New_York';

describe('a phone that reaches Berlin after the 22:00 dose in New York', () => {
  function createHarnessInBerlin() {
    const harness = new TherapyHarness(EVERY_8_HOURS, '06-10 00:00', NEW_YORK).giveDose(
      '06-10 22:00',
    );
    harness.timeZone = BERLIN;
    return harness;
  }

  test('keeps the instants of its doses', () => {
    expect(createHarnessInBerlin().listDoses('06-11')).toEqual([
      '06-11 12:00 10mg',
      '06-11 20:00 10mg',
      '06-12 04:00 10mg',
    ]);
  });

  test('is offered a move', () => {
    const harness = createHarnessInBerlin();

    expect(isScheduledInOtherZone(harness, BERLIN, harness.nowMs)).toBe(true);
  });

  test('previews the doses on both sides of the move', () => {
    const harness = createHarnessInBerlin();

    expect(moveToTimeZone(harness, BERLIN, harness.nowMs).transition).toEqual({
      previousDoseMs: Date.parse('2027-06-11T04:00+02:00'),
      firstDoseMs: Date.parse('2027-06-11T14:00+02:00'),
    });
  });

  test('omits the local dose that would follow two hours later', () => {
    expect(createHarnessInBerlin().moveToTimeZone(BERLIN).listDoses('06-11')).toEqual([
      '06-11 14:00 10mg',
      '06-11 22:00 10mg',
    ]);
  });
});

describe('a move eastwards, past the local time of the next dose', () => {
  function moveEastwards(fields = {}) {
    return new TherapyHarness({ ...EVERY_2_DAYS, ...fields }, '06-10 00:00', NEW_YORK)
      .setTime('06-12 05:00')
      .moveToTimeZone(BERLIN);
  }

  test('keeps that dose at its instant', () => {
    expect(moveEastwards().listDoses('06-12', '06-14')).toEqual([
      '06-12 14:00 10mg',
      '06-14 08:00 10mg',
    ]);
  });

  test('keeps the last dose of a course', () => {
    expect(moveEastwards({ endDate: '2027-06-12' }).listDoses('06-12', '06-14')).toEqual([
      '06-12 14:00 10mg',
    ]);
  });

  test('is not offered again', () => {
    const harness = moveEastwards();

    expect(isScheduledInOtherZone(harness, BERLIN, harness.nowMs)).toBe(false);
  });
});

test('a move westwards does not repeat the dose of the day', () => {
  const harness = new TherapyHarness().giveDose('01-01 08:00').moveToTimeZone(NEW_YORK);

  expect(harness.listDoses('01-01', '01-02')).toEqual(['01-01 02:00 10mg', '01-02 08:00 10mg']);
});

test('a move keeps the dates of taper steps', () => {
  const harness = new TherapyHarness()
    .addStep('01-03', { doseAmount: '5' })
    .giveDose('01-01 08:00')
    .moveToTimeZone(NEW_YORK);

  expect(harness.listDoses('01-02', '01-03')).toEqual(['01-02 08:00 10mg', '01-03 08:00 5mg']);
});

test('a first moved dose that daylight saving delays does not delay the later ones', () => {
  const harness = new TherapyHarness({ ...EVERY_2_DAYS, firstTime: '02:30' }, '03-12 00:00')
    .giveDose('03-12 02:30')
    .moveToTimeZone(NEW_YORK);

  expect(harness.listDoses('03-13', '03-16')).toEqual(['03-14 03:30 10mg', '03-16 02:30 10mg']);
});

test('a time zone with the same clock time needs no move', () => {
  const harness = new TherapyHarness();

  expect(isScheduledInOtherZone(harness, 'Europe/Paris', harness.nowMs)).toBe(false);
});
