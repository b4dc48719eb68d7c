import compact from 'lodash/compact';
import { z } from 'zod';

import type { Pet } from '@/data/pet';
import type { Localization } from '@/lib/i18n/localization';

import { createNoteSchema, createTextSchema } from './field-schemas';

const MAX_FAVORITE_THING_LENGTH = 60;

export function createConditionsFormSchema(
  localization: Localization,
): z.ZodType<Pick<Pet, 'conditions'>, { conditions: string }> {
  return z.object({ conditions: createNoteSchema(localization) });
}

export function createFavoriteThingsFormSchema(
  localization: Localization,
): z.ZodType<Pick<Pet, 'favoriteThings'>, { favoriteThings: string[] }> {
  return z.object({
    favoriteThings: z
      .array(createTextSchema(MAX_FAVORITE_THING_LENGTH, localization))
      .transform((entries) => (entries.some(Boolean) ? compact(entries) : undefined)),
  });
}
