import compact from 'lodash/compact';

import type { Pet } from '@/data/pet';
import { calculateAge, getLastLivingDate } from '@/lib/rules/age';

import { joinDetails } from './join-details';
import type { Localization } from './localization';

export function formatPetAge(pet: Pet, today: string, { t }: Localization): string | undefined {
  if (!pet.birthDate) return undefined;
  const { unit, count } = calculateAge(pet.birthDate, getLastLivingDate(pet, today));
  return t(`age.${unit}`, { count });
}

/** "Beagle · 13 years". The species replaces a missing breed. */
export function formatPetSummary(pet: Pet, today: string, localization: Localization): string {
  return joinDetails([
    pet.breed ?? localization.t(`species.${pet.species}`),
    formatPetAge(pet, today, localization),
  ]);
}

/** "Jan 12, 2014 – Mar 19, 2027", or whichever of the two dates is known. */
export function formatLifeSpan(
  { birthDate, deceasedDate }: Pet,
  { formatDate }: Localization,
): string {
  return compact([birthDate, deceasedDate])
    .map((date) => formatDate(date, 'withYear'))
    .join(' – ');
}
