import sum from 'lodash/sum';

import { getEpochDay } from './time/calendar-date';

/**
 * A ratio of two integers with a positive denominator. Statistics of integer scores are kept in
 * this form until they are displayed, so that rounding cannot move a value across a threshold.
 */
export type Fraction = { numerator: number; denominator: number };

export function createFraction(numerator: number, denominator = 1): Fraction {
  return { numerator, denominator };
}

export function subtractFractions(left: Fraction, right: Fraction): Fraction {
  return createFraction(
    left.numerator * right.denominator - right.numerator * left.denominator,
    left.denominator * right.denominator,
  );
}

export function multiplyFractions(left: Fraction, right: Fraction): Fraction {
  return createFraction(left.numerator * right.numerator, left.denominator * right.denominator);
}

export function isAtMost(value: Fraction, limit: Fraction): boolean {
  return value.numerator * limit.denominator <= limit.numerator * value.denominator;
}

export function isAtLeast(value: Fraction, limit: Fraction): boolean {
  return isAtMost(limit, value);
}

export function convertToNumber(fraction: Fraction): number {
  return fraction.numerator / fraction.denominator;
}

/** `values` holds at least two integers. */
export function calculateSampleVariance(values: number[]): Fraction {
  const count = values.length;
  return createFraction(calculateScaledCovariance(values, values), count * (count - 1));
}

/** Calendar days from the first record to each record, so that a gap counts in a regression. */
export function listDayOffsets(records: { date: string }[]): number[] {
  const epochDays = records.map((record) => getEpochDay(record.date));
  return epochDays.map((epochDay) => epochDay - epochDays[0]);
}

/** The least-squares slope of integer points. `xValues` holds at least two distinct values. */
export function calculateSlope(xValues: number[], yValues: number[]): Fraction {
  return createFraction(
    calculateScaledCovariance(xValues, yValues),
    calculateScaledCovariance(xValues, xValues),
  );
}

/** The population covariance times the squared count, which is an integer for integer inputs. */
function calculateScaledCovariance(xValues: number[], yValues: number[]): number {
  const productSum = sum(xValues.map((x, index) => x * yValues[index]));
  return xValues.length * productSum - sum(xValues) * sum(yValues);
}
