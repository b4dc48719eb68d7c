import {
  calculateMeanScore,
  calculateTotal,
  getMeasureBand,
  getScoreBand,
  mapMeasures,
} from '@/lib/rules/scores';
import { convertToNumber } from '@/lib/rules/statistics';
import { createCheckIns } from '@/test/support/check-in-factory';

test('mapMeasures has one key per measure, in check-in order', () => {
  expect(Object.keys(mapMeasures(() => 0))).toEqual([
    'appetite',
    'hydration',
    'hygiene',
    'happiness',
    'mobility',
    'goodDays',
    'comfort',
  ]);
});

test('calculateTotal adds the seven measures and no other field', () => {
  expect(calculateTotal({ ...mapMeasures(() => 8), appetite: 5, total: 99 })).toBe(53);
});

test('calculateMeanScore averages the given field', () => {
  const checkIns = createCheckIns({ totals: [1, 2, 6, 9] });

  expect(convertToNumber(calculateMeanScore(checkIns, 'total'))).toBe(4.5);
});

test.each([
  [0, 'poor'],
  [35, 'poor'],
  [36, 'fair'],
  [49, 'fair'],
  [50, 'good'],
  [70, 'good'],
])('getScoreBand(%i) is %s', (total, expectedBand) => {
  expect(getScoreBand(total)).toBe(expectedBand);
});

test.each([
  [3, 'poor'],
  [4, 'fair'],
  [6, 'fair'],
  [7, 'good'],
])('getMeasureBand(%i) is %s', (score, expectedBand) => {
  expect(getMeasureBand(score)).toBe(expectedBand);
});
