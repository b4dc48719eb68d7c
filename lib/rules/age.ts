import { Temporal } from 'temporal-polyfill';

import type { Pet } from '@/data/pet';

import { countDaysBetween } from './time/calendar-date';

type Age = { unit: 'years' | 'months' | 'days'; count: number };

/** The last date that a record of `pet` can have: today, or the day that it died. */
export function getLastLivingDate(pet: Pet | undefined, today: string): string {
  return pet?.deceasedDate ?? today;
}

/** The age on `date`, in the largest unit that is complete. */
export function calculateAge(birthDate: string, date: string): Age {
  const { years, months } = Temporal.PlainDate.from(birthDate).until(date, {
    largestUnit: 'years',
  });
  if (years > 0) return { unit: 'years', count: years };
  if (months > 0) return { unit: 'months', count: months };
  return { unit: 'days', count: Math.max(0, countDaysBetween(birthDate, date)) };
}
