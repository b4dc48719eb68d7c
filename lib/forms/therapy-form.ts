import round from 'lodash/round';
import { z } from 'zod';

import { FREQUENCY_TYPES, MAX_FREQUENCY_N, type Schedule, THERAPY_KINDS } from '@/data/therapy';
import type { Localization } from '@/lib/i18n/localization';
import { DOSE_FRACTION_DIGITS, parseDoseUnit } from '@/lib/i18n/therapy-text';
import { convertToMinorUnits } from '@/lib/rules/money';
import { isIntervalFrequency } from '@/lib/rules/therapies/regimens';
import type { EditMode, TherapyEdit } from '@/lib/rules/therapies/therapy-edit';
import { splitDateTime } from '@/lib/rules/time/wall-clock';

import {
  convertBlankToUndefined,
  createNumberSchema,
  createPositiveNumberSchema,
  createTextSchema,
} from './field-schemas';
import type { TherapyFormValues } from './therapy-form-values';

type TherapyFormContext = {
  mode: EditMode;
  currency: string;
  /** The date of the earliest dose log, which the start date cannot pass. */
  firstLogDate: string | undefined;
  /** The date of the next planned step, which the start date must precede. */
  nextStepDate?: string;
  localization: Localization;
};

/** Reads some of the form's fields and returns the `Keys` of the edit. */
type EditPartSchema<Keys extends keyof TherapyEdit> = z.ZodType<
  Pick<TherapyEdit, Keys>,
  Partial<TherapyFormValues>
>;

const MAX_NAME_LENGTH = 60;
const MAX_UNIT_LENGTH = 20;
const MAX_DOSE_AMOUNT = 1_000_000;
const MAX_COST = 100_000_000;

/** A third is stored as 0.333, so that it reads the same when the form is opened again. */
function roundLongDecimal(amount: number): number {
  if (round(amount, DOSE_FRACTION_DIGITS) === amount) return amount;
  return amount < 1 ? round(Number(amount.toPrecision(3)), DOSE_FRACTION_DIGITS) : round(amount, 3);
}

export function createDoseAmountSchema(localization: Localization): z.ZodType<number, string> {
  const { t } = localization;
  return createPositiveNumberSchema(localization)
    .pipe(
      z
        .number(t('therapyEditor.amountRequired'))
        .max(MAX_DOSE_AMOUNT, t('validation.tooHigh', { max: MAX_DOSE_AMOUNT })),
    )
    .transform(roundLongDecimal)
    .refine((amount) => amount > 0, t('validation.notPositive'));
}

function createDosageSchema({
  currency,
  localization,
}: TherapyFormContext): EditPartSchema<'dosage'> {
  const { t } = localization;
  return z
    .object({
      doseAmount: createDoseAmountSchema(localization),
      doseUnit: createTextSchema(MAX_UNIT_LENGTH, localization).min(
        1,
        t('therapyEditor.unitRequired'),
      ),
      cost: createNumberSchema(localization)
        .transform((cost) => cost && round(cost, DOSE_FRACTION_DIGITS))
        .refine((cost = 0) => cost <= MAX_COST, t('validation.tooHigh', { max: MAX_COST })),
      costBasis: z.enum(['dose', 'unit']),
    })
    .refine(
      ({ doseAmount, cost = 0, costBasis }) =>
        costBasis === 'dose' || cost * doseAmount <= MAX_COST,
      {
        path: ['cost'],
        message: t('therapyEditor.doseCostTooHigh', { max: MAX_COST }),
      },
    )
    .transform(({ doseAmount, doseUnit, cost, costBasis }) => {
      const isPerUnit = costBasis === 'unit';
      const dosage = {
        doseAmount,
        doseUnit: parseDoseUnit(doseUnit, t),
        costPerUnit: isPerUnit ? cost : undefined,
        costPerDoseMinor:
          cost && convertToMinorUnits(isPerUnit ? cost * doseAmount : cost, currency),
      };
      return { dosage };
    });
}

function createScheduleSchema({
  t,
}: Localization): EditPartSchema<'schedule' | 'startTime' | 'firstDoseDateTime'> {
  return z
    .object({
      frequencyType: z.enum(FREQUENCY_TYPES),
      frequencyN: z.string().trim(),
      firstTime: z.string(),
      secondTime: z.string(),
      firstDoseDateTime: z.string(),
    })
    .superRefine(({ frequencyType, frequencyN, firstTime, secondTime }, context) => {
      if (frequencyType === 'twice_daily' && firstTime === secondTime) {
        context.addIssue({
          code: 'custom',
          path: ['secondTime'],
          message: t('therapyEditor.duplicateTime'),
        });
      }
      if (!isIntervalFrequency(frequencyType)) return;
      const max = MAX_FREQUENCY_N[frequencyType];
      if (!/^0*[1-9]\d*$/.test(frequencyN) || Number(frequencyN) > max) {
        context.addIssue({
          code: 'custom',
          path: ['frequencyN'],
          message: t('therapyEditor.invalidInterval', { max }),
        });
      }
    })
    .transform(({ frequencyType, frequencyN, firstTime, secondTime, firstDoseDateTime }) => {
      const reminderTimes = {
        once_daily: [firstTime],
        twice_daily: [firstTime, secondTime].sort(),
        every_n_days: [firstTime],
        every_n_hours: [],
        as_needed: [],
      }[frequencyType];
      const schedule: Schedule = {
        frequencyType,
        frequencyN: isIntervalFrequency(frequencyType) ? Number(frequencyN) : undefined,
        reminderTimes,
      };
      // With a single reminder time, the owner chooses only the date of the first dose.
      const { date: firstDoseDate, time: chosenTime } = splitDateTime(firstDoseDateTime);
      const firstDoseTime = reminderTimes.length === 1 ? firstTime : chosenTime;
      return {
        schedule,
        startTime: reminderTimes[0] ?? firstTime,
        firstDoseDateTime: firstDoseDate ? `${firstDoseDate}T${firstDoseTime}` : undefined,
      };
    });
}

function createDetailsSchema(
  context: TherapyFormContext,
): EditPartSchema<'mode' | 'details' | 'changeDate' | 'correctsEarlierDoses'> {
  const { mode, currency, firstLogDate, nextStepDate, localization } = context;
  const { t, formatDate } = localization;
  return z
    .object({
      name: createTextSchema(MAX_NAME_LENGTH, localization).min(1, t('therapyEditor.nameRequired')),
      kind: z.enum(THERAPY_KINDS),
      startDate: z
        .string()
        .refine(
          (startDate) => !firstLogDate || startDate <= firstLogDate,
          t('therapyEditor.startAfterLog', {
            date: firstLogDate && formatDate(firstLogDate, 'withYear'),
          }),
        )
        .refine(
          (startDate) => !nextStepDate || startDate < nextStepDate,
          t('therapyEditor.startAfterStep', {
            date: nextStepDate && formatDate(nextStepDate, 'withYear'),
          }),
        ),
      endDate: z.string().transform(convertBlankToUndefined),
      changeDate: z.string(),
      correctsEarlierDoses: z.boolean(),
    })
    .refine(
      ({ startDate, changeDate, endDate }) =>
        !endDate || (endDate >= startDate && (mode === 'edit' || endDate >= changeDate)),
      {
        path: ['endDate'],
        message: t('therapyEditor.endBeforeStart'),
      },
    )
    .transform(({ changeDate, correctsEarlierDoses, ...details }) => ({
      mode,
      details: { ...details, currency },
      changeDate,
      correctsEarlierDoses,
    }));
}

export function createTherapyFormSchema(
  context: TherapyFormContext,
): z.ZodType<TherapyEdit, TherapyFormValues> {
  return createDetailsSchema(context)
    .and(createDosageSchema(context))
    .and(createScheduleSchema(context.localization)) as z.ZodType<TherapyEdit, TherapyFormValues>;
}
