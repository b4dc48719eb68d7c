import * as fc from 'fast-check';

import {
  calculateWeightChangeKg,
  convertFromKg,
  convertToKg,
  getWeightAxis,
} from '@/lib/rules/weights';

test.each([0.07, 9.3, 11.25, 3306])('%d lb is unchanged by storing it in kilograms', (pounds) => {
  expect(convertFromKg(convertToKg(pounds, 'lb'), 'lb')).toBe(pounds);
});

describe('calculateWeightChangeKg', () => {
  const weights = [
    { date: '2027-02-28', weightKg: 6 },
    { date: '2027-03-01', weightKg: 5 },
    { date: '2027-03-31', weightKg: 4.5 },
  ];

  test('subtracts the first weight in the range from the last', () => {
    expect(
      calculateWeightChangeKg(weights, { startDate: '2027-03-01', endDate: '2027-03-31' }),
    ).toBe(-0.5);
  });

  test('is null with one weight in the range', () => {
    expect(
      calculateWeightChangeKg(weights, { startDate: '2027-03-02', endDate: '2027-03-31' }),
    ).toBeNull();
  });
});

describe('getWeightAxis', () => {
  test.each([
    ['a mouse', 'kg', [0.03, 0.029], [0.028, 0.03, 0.032]],
    ['a mouse', 'lb', [0.03, 0.029], [0.06, 0.07, 0.08]],
    ['a cat of constant weight', 'kg', [4, 4], [3.8, 4, 4.2]],
    ['a cat', 'lb', [4.5, 4.2], [9, 9.6, 10.2]],
    ['a horse', 'kg', [1500, 1450], [1400, 1500, 1600]],
    ['a horse', 'lb', [1500, 1450], [3000, 3300, 3600]],
  ])('has round ticks for %s in %s', (_description, unit, weightsKg, ticks) => {
    expect(getWeightAxis(weightsKg.map((kg) => convertFromKg(kg, unit))).ticks).toEqual(ticks);
  });

  /** Two weights between 15 g and 1,500 kg, in either unit. */
  const valuesArbitrary = fc
    .tuple(
      fc.integer({ min: 30, max: 1500 }),
      fc.constantFrom(0.001, 0.01, 0.1, 1),
      fc.integer({ min: 50, max: 100 }),
      fc.constantFrom('kg', 'lb'),
    )
    .map(([amount, scale, percent, unit]) =>
      [amount * scale, (amount * scale * percent) / 100].map((kg) => convertFromKg(kg, unit)),
    );

  function assertForAllValues(assertValues) {
    fc.assert(fc.property(valuesArbitrary, assertValues), { seed: 20270301, numRuns: 1000 });
  }

  test('contains every weight', () => {
    assertForAllValues((values) => {
      const { min, max } = getWeightAxis(values);
      expect(values.filter((value) => value < min || value > max)).toEqual([]);
    });
  });

  test('has three distinct labels of at most five characters', () => {
    assertForAllValues((values) => {
      const labels = getWeightAxis(values).ticks.map(String);
      expect(new Set(labels.filter((label) => label.length <= 5)).size).toBe(3);
    });
  });
});
