import memoize from 'lodash/memoize';
import once from 'lodash/once';

import { convertToMajorUnits } from '@/lib/rules/money';
import { addDays } from '@/lib/rules/time/calendar-date';
import { parseWallTime } from '@/lib/rules/time/wall-clock';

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

type DateStyle = keyof typeof DATE_STYLES;

export type Formatters = {
  formatDate: (date: string, style: DateStyle) => string;
  /** `weekday` counts from Sunday, which is 0. */
  formatWeekday: (weekday: number, width: 'short' | 'long') => string;
  /** Never groups thousands, so that `parseDecimalInput` can read the result back. */
  formatNumber: (value: number, maximumFractionDigits?: number) => string;
  /** With a plus or a true minus sign, unless the value rounds to zero. */
  formatSignedNumber: (value: number, maximumFractionDigits?: number) => string;
  /** `time` is `HH:mm`. */
  formatTime: (time: string) => string;
  formatPercent: (percent: number) => string;
  formatMoney: (amountMinor: number, currency: string) => string;
};

function createFormatters(localeTag: string, uses24HourClock: boolean): Formatters {
  const getDateFormat = memoize(
    (style: DateStyle) =>
      new Intl.DateTimeFormat(localeTag, { ...DATE_STYLES[style], timeZone: 'UTC' }),
  );
  const getNumberFormat = memoize(
    (maximumFractionDigits: number) =>
      new Intl.NumberFormat(localeTag, { maximumFractionDigits, useGrouping: false }),
  );
  const getTimeFormat = once(
    () =>
      new Intl.DateTimeFormat(localeTag, {
        hour: uses24HourClock ? '2-digit' : 'numeric',
        minute: '2-digit',
        hourCycle: uses24HourClock ? 'h23' : 'h12',
        timeZone: 'UTC',
      }),
  );
  const getPercentFormat = once(() => new Intl.NumberFormat(localeTag, { style: 'percent' }));
  const getMoneyFormat = memoize(
    (currency: string) => new Intl.NumberFormat(localeTag, { style: 'currency', currency }),
  );

  return {
    // The no-break space keeps "AM" on the line of its time.
    formatTime: (time) =>
      getTimeFormat()
        .format(parseWallTime(`${REFERENCE_SUNDAY}T${time}`))
        .replace(/\s/g, '\u00a0'),
    formatSignedNumber(value, maximumFractionDigits = 3) {
      const magnitude = getNumberFormat(maximumFractionDigits).format(Math.abs(value));
      if (magnitude === '0') return magnitude;
      return `${value > 0 ? '+' : '−'}${magnitude}`;
    },
    formatPercent: (percent) => getPercentFormat().format(percent / 100),
    formatMoney: (amountMinor, currency) =>
      getMoneyFormat(currency).format(convertToMajorUnits(amountMinor, currency)),
    formatDate: (date, style) => getDateFormat(style).format(Date.parse(date)),
    formatWeekday: (weekday, width) =>
      getDateFormat(`${width}Weekday`).format(Date.parse(addDays(REFERENCE_SUNDAY, weekday))),
    formatNumber: (value, maximumFractionDigits = 3) =>
      getNumberFormat(maximumFractionDigits).format(value),
  };
}

/** Memoized at each level, because Hermes constructs `Intl` formatters slowly. */
export const getFormatters = memoize(createFormatters, (...parameters) => parameters.join());
