import memoize from 'lodash/memoize';

import { addDays } from '@/lib/rules/calendar-date';

const REFERENCE_SUNDAY = '2023-01-01';

const DATE_STYLES = {
  short: { month: 'short', day: 'numeric' },
  withYear: { year: 'numeric', month: 'short', day: 'numeric' },
  withWeekday: { weekday: 'short', month: 'short', day: 'numeric' },
  long: { weekday: 'long', month: 'long', day: 'numeric' },
  month: { year: 'numeric', month: 'long' },
  shortWeekday: { weekday: 'short' },
  longWeekday: { weekday: 'long' },
} satisfies Record<string, Intl.DateTimeFormatOptions>;

export type DateStyle = keyof typeof DATE_STYLES;

export type Formatters = {
  formatDate: (date: string, style: DateStyle) => string;
  /** `weekday` counts from Sunday, which is 0. */
  formatWeekday: (weekday: number, width: 'short' | 'long') => string;
  /** Never groups thousands, so that `parseDecimalInput` can read the result back. */
  formatNumber: (value: number, maximumFractionDigits?: number) => string;
};

/** Memoized at each level, because Hermes constructs `Intl` formatters slowly. */
export const getFormatters = memoize((localeTag: string): Formatters => {
  const getDateFormat = memoize(
    (style: DateStyle) =>
      new Intl.DateTimeFormat(localeTag, { ...DATE_STYLES[style], timeZone: 'UTC' }),
  );
  const getNumberFormat = memoize(
    (maximumFractionDigits: number) =>
      new Intl.NumberFormat(localeTag, { maximumFractionDigits, useGrouping: false }),
  );

  return {
    formatDate: (date, style) => getDateFormat(style).format(Date.parse(date)),
    formatWeekday: (weekday, width) =>
      getDateFormat(`${width}Weekday`).format(Date.parse(addDays(REFERENCE_SUNDAY, weekday))),
    formatNumber: (value, maximumFractionDigits = 3) =>
      getNumberFormat(maximumFractionDigits).format(value),
  };
});
