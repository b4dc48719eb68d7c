import { z } from 'zod';

import { MAX_PET_NAME_LENGTH, type PetInput, SPECIES, type Species } from '@/data/pet';
import type { Localization } from '@/lib/i18n/localization';

import { convertBlankToUndefined, createTextSchema } from './field-schemas';
import {
  createVetContactFormSchema,
  getVetContactFormValues,
  type VetContactFormValues,
} from './vet-contact-form';
import { createWeightSchema, formatWeightInput } from './weight-form';

/** At most one of the two is set. */
type PhotoSelection = { storedUri?: string; temporaryUri?: string };

export type PetFormValues = VetContactFormValues & {
  name: string;
  species: Species;
  breed: string;
  birthDate: string;
  /** As typed, in the owner's unit. The schema converts it to kilograms. */
  weightKg: string;
  photo: PhotoSelection;
};

export type PetFormOutput = Omit<PetInput, 'photoUri'> & { photo: PhotoSelection };

const MAX_BREED_LENGTH = 60;

export function getPetFormValues(
  pet: PetInput | undefined,
  localization: Localization,
): PetFormValues {
  return {
    ...getVetContactFormValues(pet),
    name: pet?.name ?? '',
    species: pet?.species ?? 'dog',
    breed: pet?.breed ?? '',
    birthDate: pet?.birthDate ?? '',
    weightKg: formatWeightInput(pet?.weightKg, localization),
    photo: pet?.photoUri ? { storedUri: pet.photoUri } : {},
  };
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
