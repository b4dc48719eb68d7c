import { z } from 'zod';

import {
  MAX_PET_NAME_LENGTH,
  MAX_WEIGHT_KG,
  type Pet,
  type PetInput,
  SPECIES,
  type Species,
} from '@/data/pet';
import type { Localization } from '@/lib/i18n/localization';

import {
  convertBlankToUndefined,
  createPositiveNumberSchema,
  createTextSchema,
} from './field-schemas';
import {
  createVetContactFormSchema,
  getVetContactFormValues,
  type VetContactFormValues,
} from './vet-contact-form';

/** At most one of the two is set. */
export type PhotoSelection = { storedUri?: string; temporaryUri?: string };

export type PetFormValues = VetContactFormValues & {
  name: string;
  species: Species;
  breed: string;
  birthDate: string;
  weightKg: string;
  photo: PhotoSelection;
};

export type PetFormOutput = Omit<PetInput, 'photoUri'> & { photo: PhotoSelection };

const MAX_BREED_LENGTH = 60;

export function getPetFormValues(
  pet: Pet | undefined,
  { formatNumber }: Localization,
): PetFormValues {
  return {
    ...getVetContactFormValues(pet),
    name: pet?.name ?? '',
    species: pet?.species ?? 'dog',
    breed: pet?.breed ?? '',
    birthDate: pet?.birthDate ?? '',
    weightKg: pet?.weightKg === undefined ? '' : formatNumber(pet.weightKg),
    photo: pet?.photoUri ? { storedUri: pet.photoUri } : {},
  };
}

function createWeightSchema(
  species: Species,
  localization: Localization,
): z.ZodType<number | undefined, string> {
  const max = MAX_WEIGHT_KG[species];
  return z
    .string()
    .transform((text) => text.replace(/kg\s*$/i, ''))
    .pipe(createPositiveNumberSchema(localization))
    .refine(
      (weightKg) => weightKg === undefined || weightKg <= max,
      localization.t('petEditor.weightTooHigh', { max, unit: 'kg' }),
    );
}

/** `species` is the form's current value, on which the weight limit depends. */
export function createPetFormSchema(
  species: Species,
  today: string,
  localization: Localization,
): z.ZodType<PetFormOutput, PetFormValues> {
  const { t } = localization;
  return z
    .object({
      name: createTextSchema(MAX_PET_NAME_LENGTH, localization).min(1, t('petEditor.nameRequired')),
      species: z.enum(SPECIES),
      breed: createTextSchema(MAX_BREED_LENGTH, localization).transform(convertBlankToUndefined),
      birthDate: z
        .string()
        .refine((birthDate) => birthDate <= today, t('petEditor.birthDateInFuture'))
        .transform(convertBlankToUndefined),
      weightKg: createWeightSchema(species, localization),
      photo: z.object({ storedUri: z.string().optional(), temporaryUri: z.string().optional() }),
    })
    .and(createVetContactFormSchema(localization));
}
