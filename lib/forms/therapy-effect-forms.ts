import { z } from 'zod';

import {
  type EffectRating,
  effectRatingSchema,
  type SideEffect,
  sideEffectSchema,
} from '@/data/therapy-effects';
import type { Localization } from '@/lib/i18n/localization';

import { createNoteSchema } from './field-schemas';

type RatingFormOutput = Pick<EffectRating, 'date' | 'rating' | 'note'>;
export type SideEffectFormValues = Pick<SideEffect, 'date' | 'description' | 'severity'>;

export function createRatingFormSchema(
  localization: Localization,
): z.ZodType<RatingFormOutput, Required<RatingFormOutput>> {
  return effectRatingSchema
    .pick({ date: true, rating: true })
    .extend({ note: createNoteSchema(localization) });
}

export function createSideEffectFormSchema(
  localization: Localization,
): z.ZodType<SideEffectFormValues, SideEffectFormValues> {
  return sideEffectSchema.pick({ date: true, severity: true }).extend({
    description: createNoteSchema(localization).pipe(
      z.string(localization.t('sideEffects.descriptionRequired')),
    ),
  });
}
