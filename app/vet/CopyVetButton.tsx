import type { ReactNode } from 'react';
import { useFormContext, useWatch } from 'react-hook-form';

import { Button } from '@/components/Button';
import { useLocalization } from '@/contexts/LocalizationContext';
import { useAppSelector } from '@/hooks/useAppStore';
import { getVetContactFormValues, type VetContactFormValues } from '@/lib/forms/vet-contact-form';
import { selectPetWithVet } from '@/lib/store/selectors/pets';

const FIELD_NAMES = ['vetName', 'vetPhone', 'vetEmail', 'emergencyPhone'] as const;

/** Fills the vet fields from another pet. It is hidden once one of them has text. */
export function CopyVetButton({ petId }: { petId: string | undefined }): ReactNode {
  const { t } = useLocalization();
  const { control, setValue } = useFormContext<VetContactFormValues>();
  const hasText = useWatch({ control, name: FIELD_NAMES }).some(Boolean);
  const sourcePet = useAppSelector((state) => selectPetWithVet(state, petId));
  if (!sourcePet || hasText) return null;

  function copyContact(): void {
    const values = getVetContactFormValues(sourcePet);
    for (const name of FIELD_NAMES) {
      setValue(name, values[name], { shouldDirty: true, shouldValidate: true });
    }
  }

  return (
    <Button
      label={t('vet.sameAs', { name: sourcePet.name })}
      variant="tonal"
      size="small"
      onPress={copyContact}
    />
  );
}
