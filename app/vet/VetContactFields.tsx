import type { ReactNode } from 'react';
import { useFormContext } from 'react-hook-form';

import { TextField } from '@/components/TextField';
import { useLocalization } from '@/contexts/LocalizationContext';
import type { VetContactFormValues } from '@/lib/forms/vet-contact-form';

import { CopyVetButton } from './CopyVetButton';

/** `petId` is undefined for a new pet. */
export function VetContactFields({ petId }: { petId: string | undefined }): ReactNode {
  const { t } = useLocalization();
  const { control } = useFormContext<VetContactFormValues>();
  return (
    <>
      <CopyVetButton petId={petId} />
      <TextField
        control={control}
        name="vetName"
        label={t('vet.name')}
        autoCapitalize="words"
        autoCorrect={false}
      />
      <TextField
        control={control}
        name="vetPhone"
        label={t('vet.phone')}
        inputMode="tel"
        autoComplete="off"
      />
      <TextField
        control={control}
        name="vetEmail"
        label={t('vet.email')}
        inputMode="email"
        autoCapitalize="none"
        autoComplete="off"
        autoCorrect={false}
      />
      <TextField
        control={control}
        name="emergencyPhone"
        label={t('vet.emergencyPhone')}
        inputMode="tel"
        autoComplete="off"
      />
    </>
  );
}
