import * as fc from 'fast-check';
import { Temporal } from 'temporal-polyfill';

import { listScheduledDoses } from '@/lib/rules/dose-schedule';
import { addDays } from '@/lib/rules/time/calendar-date';
import { createTestTherapy } from '@/test/support/therapy-factory';

import { TIME_ZONES } from './therapies/therapy-harness';

const PROPERTY_OPTIONS = { seed: 20270328, numRuns: 60 };
const DAY_COUNT = 6;

const timeArbitrary = fc
  .tuple(
    fc.constantFrom('00', '01', '02', '03', '08', '22', '23'),
    fc.constantFrom('00', '15', '30'),
  )
  .map((parts) => parts.join(':'));

function createTimesArbitrary(count) {
  return fc
    .uniqueArray(timeArbitrary, { minLength: count, maxLength: count })
    .map((times) => times.sort());
}

const scheduleArbitrary = fc.oneof(
  fc.record({ frequencyType: fc.constant('once_daily'), reminderTimes: createTimesArbitrary(1) }),
  fc.record({ frequencyType: fc.constant('twice_daily'), reminderTimes: createTimesArbitrary(2) }),
  fc.record({
    frequencyType: fc.constant('every_n_days'),
    frequencyN: fc.integer({ min: 1, max: 3 }),
    reminderTimes: createTimesArbitrary(1),
  }),
  fc.record({
    frequencyType: fc.constant('every_n_hours'),
    frequencyN: fc.constantFrom(1, 5, 8, 36),
    startTime: timeArbitrary,
  }),
);

/** The dates of the zone's next two offset changes, and one at which the offset cache turns over. */
function listBoundaryDates(timeZone) {
  const first = Temporal.ZonedDateTime.from(`2027-01-01[${timeZone}]`).getTimeZoneTransition(
    'next',
  );
  const transitions = first ? [first, first.getTimeZoneTransition('next')] : [];
  return ['2026-12-18', ...transitions.map((transition) => transition.toPlainDate().toString())];
}

function getRange({ startDate }) {
  return { startDate, endDate: addDays(startDate, DAY_COUNT) };
}

function listReferenceTimes(therapy) {
  const [{ frequencyType, frequencyN = 1, reminderTimes, firstDoseDateTime, timeZone }] =
    therapy.regimens;
  const isHourly = frequencyType === 'every_n_hours';
  const firstDateTimes = isHourly
    ? [firstDoseDateTime]
    : reminderTimes.map((time) => `${therapy.startDate}T${time}`);
  const doseTimes = new Set<number>();
  for (const firstDateTime of firstDateTimes) {
    let dateTime = Temporal.PlainDateTime.from(firstDateTime);
    while (dateTime.toPlainDate().toString() <= getRange(therapy).endDate) {
      doseTimes.add(dateTime.toZonedDateTime(timeZone).epochMilliseconds);
      dateTime = dateTime.add(isHourly ? { hours: frequencyN } : { days: frequencyN });
    }
  }
  return [...doseTimes].sort((left, right) => left - right);
}

function listDoseTimes(therapy, range = getRange(therapy)) {
  return listScheduledDoses(therapy, range).map(({ timeMs }) => timeMs);
}

describe.each(TIME_ZONES)('around the offset changes of %s', (timeZone) => {
  const therapyArbitrary = fc
    .tuple(scheduleArbitrary, fc.constantFrom(...listBoundaryDates(timeZone)), fc.nat(3))
    .map(([schedule, date, dayCount]) =>
      createTestTherapy({ ...schedule, timeZone, startDate: addDays(date, -dayCount) }),
    );

  test('the doses equal those of a direct Temporal implementation', () => {
    fc.assert(
      fc.property(therapyArbitrary, (therapy) => {
        expect(listDoseTimes(therapy)).toEqual(listReferenceTimes(therapy));
      }),
      PROPERTY_OPTIONS,
    );
  });

  test('a schedule never repeats a dose', () => {
    fc.assert(
      fc.property(therapyArbitrary, (therapy) => {
        const doseTimes = listDoseTimes(therapy);

        expect(new Set(doseTimes).size).toBe(doseTimes.length);
      }),
      PROPERTY_OPTIONS,
    );
  });

  test('splitting a range gives the same doses', () => {
    fc.assert(
      fc.property(therapyArbitrary, fc.nat(DAY_COUNT - 1), (therapy, dayCount) => {
        const { startDate, endDate } = getRange(therapy);
        const splitDate = addDays(startDate, dayCount);
        const doseTimes = [
          ...listDoseTimes(therapy, { startDate, endDate: splitDate }),
          ...listDoseTimes(therapy, { startDate: addDays(splitDate, 1), endDate }),
        ];

        expect(doseTimes.sort((left, right) => left - right)).toEqual(listDoseTimes(therapy));
      }),
      PROPERTY_OPTIONS,
    );
  });
});
