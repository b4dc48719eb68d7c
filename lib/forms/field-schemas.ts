import size from 'lodash/size';
import { z } from 'zod';

import { MAX_NOTE_LENGTH } from '@/data/record';
import type { Localization } from '@/lib/i18n/localization';
import { parseAmbiguousInput, parseDecimalInput } from '@/lib/rules/decimal-input';

/** Allows for the longest emoji sequences, and stops a huge paste before it is segmented. */
const MAX_CODE_UNITS_PER_CHARACTER = 16;

export function convertBlankToUndefined(text: string): string | undefined {
  return text === '' ? undefined : text;
}

/** Trimmed text of at most `maxLength` characters. An emoji or accented letter counts once. */
export function createTextSchema(maxLength: number, { t }: Localization): z.ZodString {
  return z
    .string()
    .trim()
    .refine(
      (text) => text.length <= maxLength * MAX_CODE_UNITS_PER_CHARACTER && size(text) <= maxLength,
      t('validation.tooLong', { max: maxLength }),
    );
}

export function createNoteSchema({ t }: Localization): z.ZodType<string | undefined, string> {
  return z
    .string()
    .trim()
    .max(MAX_NOTE_LENGTH, t('validation.tooLong', { max: MAX_NOTE_LENGTH }))
    .transform(convertBlankToUndefined);
}

function getNumberError(text: string, { t, formatNumber }: Localization): string {
  const candidates = parseAmbiguousInput(text);
  if (candidates) {
    return t('validation.ambiguousNumber', {
      decimal: formatNumber(candidates.decimal),
      integer: formatNumber(candidates.integer),
    });
  }
  return text.startsWith('-')
    ? t('validation.notPositive')
    : t('validation.invalidNumber', { example: formatNumber(2.5) });
}

/** A number as people type it, or undefined for a blank field. */
export function createNumberSchema(
  localization: Localization,
): z.ZodType<number | undefined, string> {
  return z
    .string()
    .trim()
    .transform((text, context) => {
      if (text === '') return undefined;
      const value = parseDecimalInput(text);
      if (value === null) context.addIssue(getNumberError(text, localization));
      return value ?? z.NEVER;
    });
}

export function createPositiveNumberSchema(
  localization: Localization,
): z.ZodType<number | undefined, string> {
  return createNumberSchema(localization).refine(
    (value) => value !== 0,
    localization.t('validation.notPositive'),
  );
}
