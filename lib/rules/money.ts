import memoize from 'lodash/memoize';
import round from 'lodash/round';

/** The decimal places of `currency`: 2 for EUR, 0 for JPY. */
const getMinorUnitDigits = memoize(
  (currency: string): number =>
    new Intl.NumberFormat('en', { style: 'currency', currency }).resolvedOptions()
      .maximumFractionDigits ?? 2,
);

export function convertToMinorUnits(amount: number, currency: string): number {
  // The inner rounding removes binary error, which would round 1.005 down.
  return Math.round(round(amount * 10 ** getMinorUnitDigits(currency), 6));
}

export function convertToMajorUnits(amountMinor: number, currency: string): number {
  return amountMinor / 10 ** getMinorUnitDigits(currency);
}
