import { type CheckIn, MEASURES, type Scores } from '@/data/check-in';
import { getCheckInId } from '@/lib/rules/records';
import { calculateTotal } from '@/lib/rules/scores';
import { addDays } from '@/lib/rules/time/calendar-date';

export const DEFAULT_PET_ID = 'pet-1';
const DEFAULT_START_DATE = '2027-03-01';

/** Day 1 is 2027-03-01, so a day number up to 31 is also the day of the month. */
export function getDateOfDay(day: number): string {
  return addDays(DEFAULT_START_DATE, day - 1);
}

/** Spreads `total` evenly. The remainder goes to the last measures, `comfort` first. */
export function createScores(total: number): Scores {
  const entries = MEASURES.map((measure, index) => [
    measure,
    Math.floor((total + index) / MEASURES.length),
  ]);
  return Object.fromEntries(entries);
}

/** Starts from `createScores(total)`. A score in `fields` overrides it and alters the total. */
export function createCheckIn({
  petId = DEFAULT_PET_ID,
  date = DEFAULT_START_DATE,
  total = 56,
  ...fields
}: Partial<CheckIn> = {}): CheckIn {
  const checkIn = {
    id: getCheckInId(petId, date),
    updatedAt: `${date}T09:00:00.000Z`,
    petId,
    date,
    ...createScores(total),
    ...fields,
  };
  return { ...checkIn, total: calculateTotal(checkIn) };
}

type CheckInSeries = {
  /** One entry a day. `null` is a day without a check-in. */
  totals: (number | null)[];
  petId?: string;
  startDate?: string;
  /** The date of the last entry, as an alternative to `startDate`. */
  endDate?: string;
};

export function createCheckIns({
  totals,
  petId,
  endDate,
  startDate = endDate ? addDays(endDate, 1 - totals.length) : DEFAULT_START_DATE,
}: CheckInSeries): CheckIn[] {
  return totals.flatMap((total, index) =>
    total === null ? [] : [createCheckIn({ petId, date: addDays(startDate, index), total })],
  );
}
