import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactNode } from 'react';
import { FormProvider, useForm } from 'react-hook-form';

import { Button } from '@/components/Button';
import { DateField } from '@/components/DateField';
import { FieldRow } from '@/components/FieldRow';
import { Screen } from '@/components/Screen';
import { ScreenBody } from '@/components/ScreenBody';
import { ScreenHeader } from '@/components/ScreenHeader';
import { SectionCaption } from '@/components/SectionCaption';
import { TextField } from '@/components/TextField';
import { useLocalization } from '@/contexts/LocalizationContext';
import { useServices } from '@/contexts/ServicesContext';
import { useToday } from '@/contexts/TodayContext';
import { MIN_BIRTH_DATE, type Pet } from '@/data/pet';
import { useAppDispatch, useAppSelector } from '@/hooks/useAppStore';
import { useAsyncAction } from '@/hooks/useAsyncAction';
import { useConfirmation } from '@/hooks/useConfirmation';
import { useDiscardGuard } from '@/hooks/useDiscardGuard';
import {
  createPetFormSchema,
  getPetFormValues,
  type PetFormOutput,
  type PetFormValues,
} from '@/lib/forms/pet-form';
import { playSaveHaptic } from '@/lib/haptics';
import { getLastLivingDate } from '@/lib/rules/age';
import { addMonths, getMonth } from '@/lib/rules/time/calendar-date';
import { selectLatestWeight } from '@/lib/store/selectors/health';
import { selectPet } from '@/lib/store/selectors/pets';
import { addPet, deletePet, updatePet } from '@/lib/store/thunks/pets';

import { PhotoField } from './PhotoField';
import { SpeciesField } from './SpeciesField';
import type { ScreenProps } from '../navigation/routes';
import { VetContactFields } from '../vet/VetContactFields';

/** The birth date picker opens ten years back, near the age of most pets in this app. */
const TYPICAL_AGE_MONTHS = 120;

export function PetEditorScreen({ route, navigation }: ScreenProps<'PetEditor'>): ReactNode {
  const localization = useLocalization();
  const { t } = localization;
  const { photos } = useServices();
  const today = useToday();
  const dispatch = useAppDispatch();
  const { requestConfirmation } = useConfirmation();
  const pet = useAppSelector((state) => route.params && selectPet(state, route.params.petId));
  const latestWeight = useAppSelector((state) => pet && selectLatestWeight(state, pet.id));
  const form = useForm<PetFormValues, unknown, PetFormOutput>({
    defaultValues: getPetFormValues(
      pet && { ...pet, weightKg: latestWeight?.weightKg },
      localization,
    ),
    resolver: (values, ...rest) =>
      zodResolver(createPetFormSchema(values.species, today, localization))(values, ...rest),
  });
  const { control } = form;
  const disableDiscardGuard = useDiscardGuard(form.formState.isDirty);

  async function savePet({ photo, ...fields }: PetFormOutput): Promise<void> {
    const photoUri = photo.temporaryUri
      ? await photos.savePhoto(photo.temporaryUri)
      : photo.storedUri;
    // The form may have been discarded while `savePhoto` was pending.
    if (!navigation.isFocused()) return;
    // An untouched weight is an earlier measurement, which must not be recorded again for today.
    const isWeightChanged = form.getValues('weightKg') !== form.formState.defaultValues?.weightKg;
    const input = { ...fields, photoUri, weightKg: isWeightChanged ? fields.weightKg : undefined };
    if (pet) dispatch(updatePet(pet.id, input));
    else dispatch(addPet(input));
    playSaveHaptic();
    disableDiscardGuard();
    navigation.goBack();
  }

  function confirmDelete({ id, name, deceasedDate }: Pet): void {
    const memorialAlternative = {
      label: t('memorial.deleteAlternative', { name }),
      // `replace` triggers the discard prompt now, not after the owner has confirmed the death.
      onPress: () => navigation.replace('Memorial', { petId: id }),
    };
    requestConfirmation({
      title: t('petEditor.deleteTitle', { name }),
      message: t(deceasedDate ? 'petEditor.deleteMessage' : 'memorial.deleteMessage', { name }),
      confirmLabel: t('common.delete'),
      onConfirm: () => dispatch(deletePet(id)),
      alternative: deceasedDate ? undefined : memorialAlternative,
    });
  }

  const submission = useAsyncAction(form.handleSubmit(savePet), t('photo.saveFailed'));

  return (
    <FormProvider {...form}>
      <Screen>
        <ScreenHeader
          title={pet ? t('petEditor.editTitle') : t('petEditor.newTitle')}
          exitAction="close"
        />
        <ScreenBody
          footer={
            <Button
              label={t('common.save')}
              isBusy={submission.isBusy}
              onPress={submission.runAction}
            />
          }
        >
          <PhotoField />
          <TextField
            control={control}
            name="name"
            label={t('petEditor.name')}
            autoCapitalize="words"
            autoCorrect={false}
            autoFocus={!pet}
          />
          <SpeciesField />
          <TextField
            control={control}
            name="breed"
            label={t('petEditor.breed')}
            autoCapitalize="words"
          />
          <FieldRow widthRatios={[4, 3]} hasError={form.formState.errors.weightKg !== undefined}>
            <DateField
              control={control}
              name="birthDate"
              label={t('petEditor.birthDate')}
              initialDate={`${addMonths(getMonth(today), -TYPICAL_AGE_MONTHS)}-01`}
              minimumDate={MIN_BIRTH_DATE}
              maximumDate={getLastLivingDate(pet, today)}
              isOptional
            />
            <TextField
              control={control}
              name="weightKg"
              label={t('petEditor.weight', { unit: localization.weightUnit })}
              inputMode="decimal"
            />
          </FieldRow>
          <SectionCaption icon="stethoscope" title={t('vet.caption')} />
          <VetContactFields petId={pet?.id} />
          {pet && (
            <Button
              label={t('petEditor.delete')}
              variant="destructive"
              icon="trash-can-outline"
              onPress={() => confirmDelete(pet)}
            />
          )}
        </ScreenBody>
      </Screen>
    </FormProvider>
  );
}
