import { z } from 'zod';

import type { VetContact } from '@/data/pet';
import type { Localization } from '@/lib/i18n/localization';
import { createPhoneUrl } from '@/lib/rules/contact-urls';

import { convertBlankToUndefined, createTextSchema } from './field-schemas';

export type VetChannel = 'phone' | 'email';
export type VetContactFormValues = Record<keyof VetContact, string>;

const MAX_VET_NAME_LENGTH = 80;
const MAX_PHONE_LENGTH = 40;
const MAX_EMAIL_LENGTH = 254;

const emailSchema = z.email({ pattern: /^[^\s@,;<>]+@[^\s@,;<>.]+(\.[^\s@,;<>.]+)+$/ });

export function getVetContactFormValues(contact: VetContact | undefined): VetContactFormValues {
  return {
    vetName: contact?.vetName ?? '',
    vetPhone: contact?.vetPhone ?? '',
    vetEmail: contact?.vetEmail ?? '',
    emergencyPhone: contact?.emergencyPhone ?? '',
  };
}

/** Every field is optional, except the one that `requiredChannel` needs. */
export function createVetContactFormSchema(
  localization: Localization,
  requiredChannel?: VetChannel,
): z.ZodType<VetContact, VetContactFormValues> {
  const { t } = localization;
  const phoneSchema = createTextSchema(MAX_PHONE_LENGTH, localization).refine(
    (phone) => phone === '' || createPhoneUrl(phone) !== null,
    t('validation.invalidPhone'),
  );
  return z.object({
    vetName: createTextSchema(MAX_VET_NAME_LENGTH, localization).transform(convertBlankToUndefined),
    vetPhone: phoneSchema
      .refine(
        (phone) => phone !== '' || requiredChannel !== 'phone',
        t('vet.channels.phone.required'),
      )
      .transform(convertBlankToUndefined),
    vetEmail: createTextSchema(MAX_EMAIL_LENGTH, localization)
      .refine(
        (email) => email !== '' || requiredChannel !== 'email',
        t('vet.channels.email.required'),
      )
      .refine(
        (email) => email === '' || emailSchema.safeParse(email).success,
        t('validation.invalidEmail'),
      )
      .transform(convertBlankToUndefined),
    emergencyPhone: phoneSchema.transform(convertBlankToUndefined),
  });
}
