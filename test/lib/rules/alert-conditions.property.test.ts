import * as fc from 'fast-check';

import { MEASURES } from '@/data/check-in';
import { SPECIES } from '@/data/pet';
import {
  ALERT_LOOKBACK_CHECK_IN_COUNT,
  ALERT_LOOKBACK_DAYS,
  evaluateAlertConditions,
} from '@/lib/rules/alert-conditions';
import { createCheckIn, getDateOfDay } from '@/test/support/check-in-factory';

const PROPERTY_OPTIONS = { seed: 20270301, numRuns: 1500 };

// The reference implementation uses textbook formulas on [numerator, denominator] BigInt pairs.
const createRational = (value, divisor = 1) => [BigInt(value), BigInt(divisor)];
const addRationals = ([a, b], [c, d]) => (b === d ? [a + c, b] : [a * d + c * b, b * d]);
const subtractRationals = (left, [c, d]) => addRationals(left, [-c, d]);
const multiplyRationals = ([a, b], [c, d]) => [a * c, b * d];
const divideRationals = ([a, b], [c, d]) => [a * d, b * c];
const compareRationals = (left, right) => Math.sign(Number(subtractRationals(left, right)[0]));

function calculateMean(values) {
  const sum = values.reduce((left, right) => left + right);
  return createRational(sum, values.length);
}

function sumDeviationProducts(xValues, yValues) {
  const [xDeviations, yDeviations] = [xValues, yValues].map((values) =>
    values.map((value) => subtractRationals(createRational(value), calculateMean(values))),
  );
  return xDeviations
    .map((x, index) => multiplyRationals(x, yDeviations[index]))
    .reduce(addRationals);
}

function getAgeInDays(checkIn, latest) {
  return (new Date(latest.date) - new Date(checkIn.date)) / 86_400_000;
}

function evaluateReferenceConditions(checkIns, species) {
  const [latest, ...earlier] = [...checkIns].reverse();
  const total = createRational(latest.total);
  const getAge = (checkIn) => getAgeInDays(checkIn, latest);
  const listTotals = (sample) => sample.map((checkIn) => checkIn.total);
  const filterByAge = (minAge, maxAge) =>
    checkIns.filter((checkIn) => getAge(checkIn) >= minAge && getAge(checkIn) <= maxAge);
  const conditions = [];

  if (latest.total <= 35) {
    const isThird = earlier[0]?.total <= 35 && earlier[1]?.total <= 35;
    conditions.push(`critical_total ${isThird ? 'consult_vet' : 'warning'}`);
  }
  if (latest.total <= 20) conditions.push('consult_vet total consult_vet');
  if (latest.appetite <= 2 && (species === 'cat' || species === 'rabbit')) {
    conditions.push('consult_vet appetite consult_vet');
  }
  for (const measure of MEASURES.filter((name) => latest[name] <= 2)) {
    if (measure === 'comfort') conditions.push('category_low comfort consult_vet');
    else if (earlier[0]?.[measure] <= 2) conditions.push(`category_low ${measure} warning`);
  }

  if (earlier.length >= 3) {
    const drop = subtractRationals(calculateMean(listTotals(earlier.slice(0, 3))), total);
    if (compareRationals(drop, createRational(10)) >= 0) conditions.push('rapid_decline warning');
  }

  const recent = filterByAge(0, 13);
  if (recent.length >= 7) {
    const days = recent.map((checkIn) => -getAge(checkIn));
    const slope = divideRationals(
      sumDeviationProducts(days, listTotals(recent)),
      sumDeviationProducts(days, days),
    );
    if (compareRationals(slope, createRational(-1, 2)) <= 0) {
      conditions.push('steady_decline warning');
    }
  }

  const oldTotals = listTotals(filterByAge(30, 89));
  if (recent.length >= 7 && oldTotals.length >= 14) {
    const drop = subtractRationals(calculateMean(oldTotals), calculateMean(listTotals(recent)));
    if (compareRationals(drop, createRational(4)) >= 0) conditions.push('gradual_decline warning');
  }

  const priorTotals = listTotals(filterByAge(1, 30));
  if (priorTotals.length >= 10) {
    const variance = divideRationals(
      sumDeviationProducts(priorTotals, priorTotals),
      createRational(priorTotals.length - 1),
    );
    const deviation = subtractRationals(total, calculateMean(priorTotals));
    const halfDeviation = divideRationals(deviation, createRational(2));
    const square = multiplyRationals(halfDeviation, halfDeviation);
    if (compareRationals(square, variance) > 0 && compareRationals(square, createRational(1)) > 0) {
      conditions.push(`anomaly ${deviation[0] > 0n ? 'above' : 'below'}_baseline info`);
    }
  }
  return conditions.sort();
}

function formatCondition({ rule, category, severity }) {
  return [rule, category, severity].filter(Boolean).join(' ');
}

function createWeightedArbitrary(common, rare, commonWeight) {
  return fc.oneof({ arbitrary: common, weight: commonWeight }, { arbitrary: rare, weight: 1 });
}

const stepArbitrary = fc.record({
  dayCount: createWeightedArbitrary(fc.constant(1), fc.integer({ min: 2, max: 12 }), 8),
  totalChange: createWeightedArbitrary(
    fc.integer({ min: -2, max: 2 }),
    fc.integer({ min: -14, max: 12 }),
    8,
  ),
  scores: createWeightedArbitrary(
    fc.constant({}),
    fc.dictionary(fc.constantFrom(...MEASURES), fc.nat(4), { maxKeys: 2 }),
    6,
  ),
});

/** A random walk, whose statistics are near the thresholds more often than independent totals. */
const historyArbitrary = fc
  .tuple(
    fc.integer({ min: 15, max: 70 }),
    fc.array(stepArbitrary, { minLength: 1, maxLength: 100, size: 'max' }),
  )
  .map(([startTotal, steps]) => {
    let day = 0;
    let total = startTotal;
    return steps.map(({ dayCount, totalChange, scores }) => {
      day += dayCount;
      total = Math.min(70, Math.max(0, total + totalChange));
      return createCheckIn({ date: getDateOfDay(day), total, ...scores });
    });
  });

test('the conditions equal those of a reference implementation with exact rationals', () => {
  fc.assert(
    fc.property(historyArbitrary, fc.constantFrom(...SPECIES), (checkIns, species) => {
      const conditions = evaluateAlertConditions(checkIns, species).map(formatCondition);

      expect(conditions.sort()).toEqual(evaluateReferenceConditions(checkIns, species));
    }),
    PROPERTY_OPTIONS,
  );
});

test('check-ins before both lookback limits do not affect the conditions', () => {
  fc.assert(
    fc.property(historyArbitrary, (checkIns) => {
      const lookback = checkIns.filter(
        (checkIn, index) =>
          getAgeInDays(checkIn, checkIns.at(-1)) <= ALERT_LOOKBACK_DAYS ||
          checkIns.length - 1 - index <= ALERT_LOOKBACK_CHECK_IN_COUNT,
      );

      expect(evaluateAlertConditions(lookback, 'cat')).toEqual(
        evaluateAlertConditions(checkIns, 'cat'),
      );
    }),
    { ...PROPERTY_OPTIONS, numRuns: 300 },
  );
});
