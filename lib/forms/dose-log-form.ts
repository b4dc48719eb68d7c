import { z } from 'zod';

import { DOSE_LOG_STATUSES, type DoseLogStatus } from '@/data/dose-log';
import type { Therapy } from '@/data/therapy';
import type { Localization } from '@/lib/i18n/localization';
import { DOSE_FRACTION_DIGITS } from '@/lib/i18n/therapy-text';
import type { DoseEntry } from '@/lib/rules/doses/dose-entries';
import { type DoseDetails, getDefaultGivenMs } from '@/lib/rules/doses/dose-log-drafts';
import { formatTimestamp } from '@/lib/rules/records';
import {
  getLocalDateTime,
  resolveDateTime,
  splitDateTime,
  type ZonedTime,
} from '@/lib/rules/time/wall-clock';

import { createNoteSchema } from './field-schemas';
import { createDoseAmountSchema } from './therapy-form';

type DoseLogFormValues = {
  status: DoseLogStatus;
  date: string;
  time: string;
  doseAmount: string;
  note: string;
};

export function getDoseLogFormValues(
  therapy: Therapy,
  { log, timeMs, quantity }: DoseEntry,
  { nowMs, timeZone }: ZonedTime,
  { formatNumber }: Localization,
): DoseLogFormValues {
  const givenMs = log?.givenAt
    ? Date.parse(log.givenAt)
    : getDefaultGivenMs(therapy, timeMs, nowMs);
  return {
    ...splitDateTime(getLocalDateTime(givenMs, timeZone)),
    status: log?.status ?? 'given',
    doseAmount: formatNumber(quantity.doseAmount, DOSE_FRACTION_DIGITS),
    note: log?.note ?? '',
  };
}

export function createDoseLogFormSchema(
  { nowMs, timeZone }: ZonedTime,
  localization: Localization,
): z.ZodType<DoseDetails, DoseLogFormValues> {
  return z
    .object({
      status: z.enum(DOSE_LOG_STATUSES),
      date: z.string(),
      time: z.string(),
      doseAmount: createDoseAmountSchema(localization),
      note: createNoteSchema(localization),
    })
    .transform(({ date, time, ...details }) => ({
      ...details,
      givenAt: formatTimestamp(resolveDateTime(`${date}T${time}`, timeZone)),
    }))
    .refine(({ status, givenAt }) => status === 'skipped' || Date.parse(givenAt) <= nowMs, {
      path: ['time'],
      message: localization.t('doseSheet.futureTime'),
    });
}
