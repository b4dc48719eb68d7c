import type { WeightEntry } from '@/data/weight';
import { getMonth } from '@/lib/rules/time/calendar-date';

import type { Row } from './format';

type Version1Pet = { id: string; updatedAt: string; weightKg?: number };

/** Version 1 to 2: a pet's single weight becomes the first entry of its weight history. */
export function moveWeightToHistory(row: Row): Row[] {
  if (row.path[0] !== 'pets') return [row];
  const { weightKg, ...pet } = row.value as Version1Pet;
  if (weightKg === undefined) return [row];

  const { id: petId, updatedAt } = pet;
  const entry: WeightEntry = {
    id: `${petId}:initial`,
    petId,
    date: updatedAt.slice(0, 10),
    weightKg,
    updatedAt,
  };
  return [
    { path: row.path, value: pet },
    { path: ['weights', petId, getMonth(entry.date)], value: { [entry.id]: entry } },
  ];
}
