import isEmpty from 'lodash/isEmpty';
import pickBy from 'lodash/pickBy';
import { z } from 'zod';

import {
  type CheckIn,
  type Measure,
  measureSchema,
  type Scores,
  scoreSchema,
} from '@/data/check-in';
import type { Localization } from '@/lib/i18n/localization';
import { mapMeasures } from '@/lib/rules/scores';

import { createNoteSchema } from './field-schemas';

export type CheckInFormValues = {
  /** Null while a measure is unanswered. */
  scores: Record<Measure, number | null>;
  measureNotes: Record<Measure, string>;
  notes: string;
};

export type CheckInFormOutput = Pick<CheckIn, 'measureNotes' | 'notes'> & { scores: Scores };

export function getCheckInFormValues(checkIn: CheckIn | undefined): CheckInFormValues {
  return {
    scores: mapMeasures((measure) => checkIn?.[measure] ?? null),
    measureNotes: mapMeasures((measure) => checkIn?.measureNotes?.[measure] ?? ''),
    notes: checkIn?.notes ?? '',
  };
}

/** The scores of `baseline` without its notes, which belong to their own day. */
export function getQuickCheckInFormValues(baseline: CheckIn | undefined): CheckInFormValues {
  return { ...getCheckInFormValues(undefined), scores: getCheckInFormValues(baseline).scores };
}

export function hasAllScores(scores: CheckInFormValues['scores']): scores is Scores {
  return Object.values(scores).every((score) => score !== null);
}

export function createCheckInFormSchema(
  localization: Localization,
): z.ZodType<CheckInFormOutput, CheckInFormValues> {
  const noteSchema = createNoteSchema(localization);
  return z.object({
    scores: z.record(
      measureSchema,
      scoreSchema.nullable().pipe(z.number(localization.t('checkIn.scoreRequired'))),
    ),
    measureNotes: z
      .record(measureSchema, noteSchema)
      .transform((measureNotes) => pickBy(measureNotes))
      .transform((measureNotes) => (isEmpty(measureNotes) ? undefined : measureNotes)),
    notes: noteSchema,
  });
}
