import { z } from 'zod';

import { baseRecordSchema, calendarDateSchema, timestampSchema } from './record';

export const SPECIES = ['dog', 'cat', 'rabbit', 'other'] as const;
export type Species = (typeof SPECIES)[number];

export const MAX_PET_NAME_LENGTH = 40;
export const MAX_FAVORITE_THING_COUNT = 5;
export const MAX_WEIGHT_KG: Record<Species, number> = {
  dog: 200,
  cat: 30,
  rabbit: 30,
  other: 1500,
};

export const MIN_BIRTH_DATE = '1900-01-01';

/** A JPEG file directly inside the photo directory. */
export const PHOTO_URI_PATTERN = /^photos\/[\w-]{1,64}\.jpg$/;

export const petSchema = baseRecordSchema.extend({
  name: z.string().min(1),
  species: z.enum(SPECIES),
  breed: z.string().optional(),
  birthDate: calendarDateSchema.optional(),
  /** Relative to the documents directory, whose absolute path changes on iOS updates. */
  photoUri: z.string().optional(),
  vetName: z.string().optional(),
  vetPhone: z.string().optional(),
  vetEmail: z.string().optional(),
  /** The out-of-hours number. */
  emergencyPhone: z.string().optional(),
  conditions: z.string().optional(),
  favoriteThings: z.array(z.string()).max(MAX_FAVORITE_THING_COUNT).optional(),
  /** While set, the pet has no reminders, missed doses, open alerts or prompts. */
  deceasedDate: calendarDateSchema.optional(),
  createdAt: timestampSchema,
});

export type Pet = z.infer<typeof petSchema>;

/** `weightKg` is saved as today's entry in the weight history. */
export type PetInput = Omit<Pet, 'id' | 'createdAt' | 'updatedAt'> & { weightKg?: number };

export type VetContact = Pick<Pet, 'vetName' | 'vetPhone' | 'vetEmail' | 'emergencyPhone'>;
