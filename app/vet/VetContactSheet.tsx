import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactNode } from 'react';
import { FormProvider, useForm } from 'react-hook-form';

import { Button } from '@/components/Button';
import { FormSheet } from '@/components/FormSheet';
import { useLocalization } from '@/contexts/LocalizationContext';
import { useSheet } from '@/contexts/SheetContext';
import type { Pet, VetContact } from '@/data/pet';
import { useAppDispatch } from '@/hooks/useAppStore';
import {
  createVetContactFormSchema,
  getVetContactFormValues,
  type VetChannel,
} from '@/lib/forms/vet-contact-form';
import { updatePet } from '@/lib/store/thunks/pets';

import { VetContactFields } from './VetContactFields';

type Props = {
  pet: Pet;
  /** The channel that the owner tried to use. Its field is required; `report` has none. */
  channel?: VetChannel | 'report';
  onSaved?: (contact: VetContact) => void;
  /** Lets the owner export the report without saving a contact. */
  onSkip?: () => void;
};

export function VetContactSheet({ pet, channel, onSaved, onSkip }: Props): ReactNode {
  const localization = useLocalization();
  const { t } = localization;
  const dispatch = useAppDispatch();
  const { closeSheet } = useSheet();
  const form = useForm({
    defaultValues: getVetContactFormValues(pet),
    resolver: zodResolver(
      createVetContactFormSchema(localization, channel === 'report' ? undefined : channel),
    ),
  });

  function saveContact(contact: VetContact): void {
    dispatch(updatePet(pet.id, contact));
    closeSheet();
    onSaved?.(contact);
  }

  function skipContact(): void {
    closeSheet();
    onSkip?.();
  }

  return (
    <FormSheet
      title={channel ? t('vet.promptTitle') : t('vet.caption')}
      message={channel && t(`vet.channels.${channel}.promptMessage`)}
      isDirty={form.formState.isDirty}
      footer={
        <>
          <Button
            label={channel ? t(`vet.channels.${channel}.submit`) : t('common.save')}
            onPress={form.handleSubmit(saveContact)}
          />
          {onSkip && (
            <Button label={t('vet.channels.report.skip')} variant="tonal" onPress={skipContact} />
          )}
        </>
      }
    >
      <FormProvider {...form}>
        <VetContactFields petId={pet.id} />
      </FormProvider>
    </FormSheet>
  );
}
