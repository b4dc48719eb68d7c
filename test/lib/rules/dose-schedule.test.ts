import {
  findDoseBefore,
  getDoseTimestamp,
  listNextDoses,
  listScheduledDoses,
} from '@/lib/rules/dose-schedule';
import { createTestTherapy } from '@/test/support/therapy-factory';

function listUtcTimes(seed, startDate, endDate = startDate) {
  return listScheduledDoses(createTestTherapy(seed), { startDate, endDate }).map((dose) =>
    getDoseTimestamp(dose).slice(5, 16),
  );
}

test('a time that daylight saving skips moves forward by the gap', () => {
  expect(listUtcTimes({ reminderTimes: ['02:30'] }, '2027-03-28')).toEqual(['03-28T01:30']);
});

test('a skipped time that lands on another dose is dropped', () => {
  const seed = { frequencyType: 'twice_daily', reminderTimes: ['02:30', '03:30'] };

  expect(listUtcTimes(seed, '2027-03-28')).toEqual(['03-28T01:30']);
});

test('a repeated time uses its first occurrence', () => {
  expect(listUtcTimes({ reminderTimes: ['02:30'] }, '2027-10-31')).toEqual(['10-31T00:30']);
});

test('an every-2-days dose keeps its clock time across daylight saving', () => {
  const seed = { frequencyType: 'every_n_days', frequencyN: 2, startDate: '2027-03-26' };

  expect(listUtcTimes(seed, '2027-03-20', '2027-03-31')).toEqual([
    '03-26T07:00',
    '03-28T06:00',
    '03-30T06:00',
  ]);
});

test('an every-N-hours schedule steps from its first dose and has none before it', () => {
  const seed = { frequencyType: 'every_n_hours', frequencyN: 10, startTime: '15:00' };

  expect(listUtcTimes(seed, '2027-03-19', '2027-03-20')).toEqual([
    '03-19T14:00',
    '03-20T00:00',
    '03-20T10:00',
    '03-20T20:00',
  ]);
});

test('the end date is inclusive', () => {
  const seed = { reminderTimes: ['23:59'], endDate: '2027-03-20' };

  expect(listUtcTimes(seed, '2027-03-20', '2027-03-25')).toEqual(['03-20T22:59']);
});

test('an as-needed therapy schedules no dose', () => {
  expect(listUtcTimes({ frequencyType: 'as_needed' }, '2027-03-19', '2027-03-25')).toEqual([]);
});

describe('a dose every 365 days', () => {
  const therapy = createTestTherapy({ frequencyType: 'every_n_days', frequencyN: 365 });

  test('is found a year ahead', () => {
    expect(listNextDoses(therapy, Date.parse('2027-03-20'), 1)[0].date).toBe('2028-03-18');
  });

  test('is found a year back', () => {
    expect(findDoseBefore(therapy, Date.parse('2028-03-18'))?.date).toBe('2027-03-19');
  });
});
