import {
  calculateMeasureChanges,
  findMostChangedMeasure,
  getChangeDirection,
} from '@/lib/rules/insights/measure-changes';
import { createCheckIn } from '@/test/support/check-in-factory';

function calculateComfortChange(scores) {
  return calculateMeasureChanges(scores.map((comfort) => createCheckIn({ comfort })))?.measures
    .comfort;
}

test.each([
  ['two check-ins', [7, 4], [7, 4, -3]],
  ['the halves of 5 check-ins without the middle one', [2, 3, 10, 6, 8], [2.5, 7, 4.5]],
  ['6 with 6 of 13 check-ins', [1, 1, 1, 1, 1, 7, 10, 9, 3, 3, 3, 3, 3], [2, 4, 2]],
  ['7 with 7 of 14 check-ins', [1, 1, 1, 1, 1, 1, 8, 10, 3, 3, 3, 3, 3, 3], [2, 4, 2]],
  ['7 with 7 of 16 check-ins', [1, 1, 1, 1, 1, 1, 8, 0, 0, 10, 3, 3, 3, 3, 3, 3], [2, 4, 2]],
])('compares %s', (_name, scores, [earlierMean, laterMean, difference]) => {
  expect(calculateComfortChange(scores)).toEqual({ earlierMean, laterMean, difference });
});

test('has no result for one check-in', () => {
  expect(calculateMeasureChanges([createCheckIn()])).toBeNull();
});

test.each([
  [0.5, 'higher'],
  [0.49, 'unchanged'],
  [-0.49, 'unchanged'],
  [-0.5, 'lower'],
])('classifies a difference of %f as %s', (difference, expected) => {
  expect(getChangeDirection({ difference })).toBe(expected);
});

test('finds the measure that moved furthest in either direction', () => {
  const { measures } = calculateMeasureChanges([
    createCheckIn(),
    createCheckIn({ appetite: 10, mobility: 5 }),
  ]);

  expect(findMostChangedMeasure(measures)).toBe('mobility');
});
