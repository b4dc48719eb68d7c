import { getTotalAxis } from '@/lib/rules/insights/chart-axis';

test.each([
  [[], 20],
  [[70], 20],
  [[20, 60], 20],
  [[60, 19], 10],
  [[0], 0],
])('the axis for totals %j runs from %i to 70', (totals, min) => {
  expect(getTotalAxis(totals)).toMatchObject({ min, max: 70 });
});

test('the ticks mark both ends and both band limits', () => {
  expect(getTotalAxis([12]).ticks).toEqual([10, 35, 50, 70]);
});

test('the zones cover the axis and meet between whole totals', () => {
  expect(getTotalAxis([12]).zones).toEqual([
    { band: 'poor', min: 10, max: 35.5 },
    { band: 'fair', min: 35.5, max: 49.5 },
    { band: 'good', min: 49.5, max: 70 },
  ]);
});
