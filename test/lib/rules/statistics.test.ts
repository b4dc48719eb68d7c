import {
  calculateSampleVariance,
  calculateSlope,
  convertToNumber,
  createFraction,
  isAtLeast,
  isAtMost,
  listDayOffsets,
  subtractFractions,
} from '@/lib/rules/statistics';

test('divides the sample variance by the count minus 1', () => {
  expect(convertToNumber(calculateSampleVariance([2, 4, 6]))).toBe(4);
});

test('calculates the least-squares slope of scattered points', () => {
  expect(convertToNumber(calculateSlope([0, 1, 2, 3], [1, 3, 2, 5]))).toBe(1.1);
});

test('counts calendar days in the offsets, a leap day included', () => {
  const records = [{ date: '2028-02-27' }, { date: '2028-02-28' }, { date: '2028-03-02' }];

  expect(listDayOffsets(records)).toEqual([0, 1, 4]);
});

test('compares a difference exactly where floating-point subtraction rounds', () => {
  // 0.3 - 0.1 is 0.19999999999999998 in floating point.
  const difference = subtractFractions(createFraction(3, 10), createFraction(1, 10));

  expect(isAtLeast(difference, createFraction(1, 5))).toBe(true);
  expect(isAtMost(difference, createFraction(1, 5))).toBe(true);
});
