import { calculateAge } from '@/lib/rules/age';

test.each([
  ['2014-03-19', '2027-03-19', 13, 'years'],
  ['2014-03-20', '2027-03-19', 12, 'years'],
  ['2026-03-20', '2027-03-19', 11, 'months'],
  ['2027-02-19', '2027-03-19', 1, 'months'],
  ['2027-02-20', '2027-03-19', 27, 'days'],
  ['2027-03-19', '2027-03-19', 0, 'days'],
  ['2016-02-29', '2027-02-28', 10, 'years'],
  ['2016-02-29', '2027-03-01', 11, 'years'],
])('the age from %s to %s is %i %s', (birthDate, date, count, unit) => {
  expect(calculateAge(birthDate, date)).toEqual({ unit, count });
});

test('the age is not negative when a time zone change puts the birth date after today', () => {
  expect(calculateAge('2027-03-19', '2027-03-18')).toEqual({ unit: 'days', count: 0 });
});
