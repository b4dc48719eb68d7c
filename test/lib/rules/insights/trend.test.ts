import { calculateTrend } from '@/lib/rules/insights/trend';
import { createCheckIns } from '@/test/support/check-in-factory';

test.each([[[]], [[50]], [[60, 30]]])('returns null for the totals %j', (totals) => {
  expect(calculateTrend(createCheckIns({ totals }))).toBeNull();
});

test.each([
  { totals: [50, 51, 52, 53], direction: 'improving', slopePerDay: 1 },
  { totals: [53, 52, 51, 50], direction: 'declining', slopePerDay: -1 },
  { totals: [50, 51, 52], direction: 'steady', slopePerDay: 1 },
  { totals: [52, 51, 50], direction: 'steady', slopePerDay: -1 },
  { totals: [50, 50, 50], direction: 'steady', slopePerDay: 0 },
])('classifies the totals $totals as $direction', ({ totals, direction, slopePerDay }) => {
  expect(calculateTrend(createCheckIns({ totals }))).toEqual({ direction, slopePerDay });
});

test('uses the fitted change, not the difference of the first and last totals', () => {
  const checkIns = createCheckIns({ totals: [50, 50, 50, 50, 53] });

  expect(calculateTrend(checkIns)).toEqual({ direction: 'steady', slopePerDay: 0.6 });
});

test('counts days without a check-in in the slope', () => {
  const checkIns = createCheckIns({ totals: [56, null, 54, null, 52] });

  expect(calculateTrend(checkIns)).toEqual({ direction: 'declining', slopePerDay: -1 });
});

test('classifies a fitted change of exactly 3 whose slope has no exact binary form', () => {
  // (3 / 147) * 147 is 2.9999999999999996 in floating point.
  const gap = Array(48).fill(null);
  const checkIns = createCheckIns({ totals: [50, ...gap, 51, ...gap, 52, ...gap, 53] });

  expect(calculateTrend(checkIns).direction).toBe('improving');
});
