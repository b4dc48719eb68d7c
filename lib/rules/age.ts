import { Temporal } from 'temporal-polyfill';

import { countDaysBetween } from './calendar-date';

export type Age = { unit: 'years' | 'months' | 'days'; count: number };

/** The age on `date`, in the largest unit that is complete. */
export function calculateAge(birthDate: string, date: string): Age {
  const { years, months } = Temporal.PlainDate.from(birthDate).until(date, {
    largestUnit: 'years',
  });
  if (years > 0) return { unit: 'years', count: years };
  if (months > 0) return { unit: 'months', count: months };
  return { unit: 'days', count: Math.max(0, countDaysBetween(birthDate, date)) };
}
