import { calculateProjection } from '@/lib/rules/insights/projection';
import { createCheckIns } from '@/test/support/check-in-factory';

const TODAY = '2027-03-19';

function projectTotals(totals) {
  return calculateProjection(createCheckIns({ totals, endDate: TODAY }), TODAY);
}

test('extends a straight line by 7 days from today', () => {
  const { points } = projectTotals([40, 41, 42, 43, 44, 45, 46]);

  expect(points.map(({ value }) => value)).toEqual([46, 47, 48, 49, 50, 51, 52, 53]);
});

test('fits calendar days across gaps, with a range of 2 residual standard deviations', () => {
  const totals = [52, 50, null, null, 49, null, 45, null, null, 46, null, 41, 42, null];

  // The expected values come from Python's statistics.linear_regression.
  expect(projectTotals(totals).endPoint).toEqual({
    date: '2027-03-26',
    value: expect.closeTo(34.978814, 5),
    min: expect.closeTo(32.201179, 5),
    max: expect.closeTo(37.756448, 5),
  });
});

test.each([
  [70, [52, 56, 58, 61, 65, 67, 70]],
  [0, [20, 16, 14, 11, 7, 5, 2]],
])('clamps the line and its range at %i', (limit, totals) => {
  expect(projectTotals(totals).endPoint).toMatchObject({ value: limit, min: limit, max: limit });
});

test('counts a seventh check-in from 13 days ago', () => {
  const totals = [50, ...Array(7).fill(null), ...Array(6).fill(50)];

  expect(projectTotals(totals).status).toBe('available');
});

test('ignores a seventh check-in from 14 days ago', () => {
  const totals = [50, ...Array(8).fill(null), ...Array(6).fill(50)];

  expect(projectTotals(totals)).toEqual({ status: 'insufficient', missingCheckInCount: 1 });
});
