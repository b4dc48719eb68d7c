import { zodResolver } from '@hookform/resolvers/zod';
import partition from 'lodash/partition';
import union from 'lodash/union';
import type { ReactNode } from 'react';
import { useController, useForm } from 'react-hook-form';

import { Button } from '@/components/Button';
import { DateField } from '@/components/DateField';
import { Disclaimer } from '@/components/Disclaimer';
import { Screen } from '@/components/Screen';
import { ScreenBody } from '@/components/ScreenBody';
import { ScreenHeader } from '@/components/ScreenHeader';
import { SectionCaption } from '@/components/SectionCaption';
import { TextField } from '@/components/TextField';
import { useLocalization } from '@/contexts/LocalizationContext';
import { useToast } from '@/contexts/ToastContext';
import { useToday } from '@/contexts/TodayContext';
import { type Sign, SIGNS_BY_SPECIES, type Symptom } from '@/data/symptom';
import { useAppDispatch, useAppSelector } from '@/hooks/useAppStore';
import { useConfirmation } from '@/hooks/useConfirmation';
import { useDiscardGuard } from '@/hooks/useDiscardGuard';
import {
  createSymptomFormSchema,
  getSymptomFormValues,
  type SymptomFormOutput,
} from '@/lib/forms/symptom-form';
import { playSaveHaptic } from '@/lib/haptics';
import { getLastLivingDate } from '@/lib/rules/age';
import { isUrgentSign } from '@/lib/rules/alerts/health-alerts';
import { selectSymptoms } from '@/lib/store/selectors/health';
import { deleteSymptom, saveSymptoms } from '@/lib/store/thunks/health';

import { SignChips, UrgentSignList } from './SignSelectors';
import { UrgentSignPanel } from './UrgentSignPanel';
import { useCurrentPet } from '../navigation/CurrentPetContext';
import type { ScreenProps } from '../navigation/routes';
import { useAppNavigation } from '../navigation/useAppNavigation';
import { useReturnWhenMissing } from '../navigation/useReturnWhenMissing';

function SymptomForm({ symptom }: { symptom: Symptom | undefined }): ReactNode {
  const localization = useLocalization();
  const { t } = localization;
  const navigation = useAppNavigation();
  const dispatch = useAppDispatch();
  const showToast = useToast();
  const { confirmEntryDeletion } = useConfirmation();
  const today = useToday();
  const pet = useCurrentPet();
  const defaultValues = getSymptomFormValues(symptom, today);
  const { control, formState, handleSubmit, clearErrors } = useForm({
    defaultValues,
    resolver: zodResolver(createSymptomFormSchema(localization)),
  });
  const { field } = useController({ control, name: 'signs' });
  const disableDiscardGuard = useDiscardGuard(formState.isDirty);
  // A stored sign stays selectable after the species was changed.
  const [urgentSigns, routineSigns] = partition(
    union(SIGNS_BY_SPECIES[pet.species], defaultValues.signs),
    isUrgentSign,
  );
  const isUrgent = !pet.deceasedDate && field.value.some(isUrgentSign);

  function selectSigns(signs: Sign[]): void {
    clearErrors('note');
    field.onChange(signs);
  }

  function saveForm(output: SymptomFormOutput): void {
    disableDiscardGuard();
    navigation.goBack();
    dispatch(saveSymptoms(pet.id, output, symptom));
    playSaveHaptic();
    showToast({ kind: 'success', message: t('symptoms.saved') });
  }

  const footer = (
    <Button
      label={t('common.save')}
      variant={isUrgent ? 'tonal' : 'primary'}
      isBusy={formState.isSubmitting}
      onPress={handleSubmit(saveForm)}
    />
  );

  return (
    <ScreenBody footer={footer} urgentNotice={isUrgent && <UrgentSignPanel />}>
      <SectionCaption
        icon="alert-outline"
        color="poor"
        title={t(pet.deceasedDate ? 'symptoms.urgent' : 'symptoms.urgentCaption')}
      />
      <UrgentSignList signs={urgentSigns} selectedSigns={field.value} onChange={selectSigns} />
      <SectionCaption icon="eye-outline" title={t('symptoms.routineCaption')} />
      <SignChips signs={routineSigns} selectedSigns={field.value} onChange={selectSigns} />
      <SectionCaption icon="pencil-outline" title={t('symptoms.noteCaption')} />
      <TextField control={control} name="note" label={t('sideEffects.description')} multiline />
      <DateField
        control={control}
        name="date"
        label={t('entry.date')}
        maximumDate={getLastLivingDate(pet, today)}
      />
      {symptom && (
        <Button
          label={t('common.delete')}
          icon="trash-can-outline"
          variant="destructive"
          onPress={() => confirmEntryDeletion(() => dispatch(deleteSymptom(symptom)))}
        />
      )}
      <Disclaimer align="center" />
    </ScreenBody>
  );
}

export function SymptomEditorScreen({ route }: ScreenProps<'SymptomEditor'>): ReactNode {
  const { petId, symptomId } = route.params;
  const { t } = useLocalization();
  const symptom = useAppSelector((state) =>
    selectSymptoms(state, petId).find(({ id }) => id === symptomId),
  );
  const isMissing = symptomId !== undefined && !symptom;
  useReturnWhenMissing(isMissing);

  return (
    <Screen>
      <ScreenHeader
        title={symptomId ? t('timeline.kinds.symptom') : t('symptoms.log')}
        exitAction="close"
      />
      {!isMissing && <SymptomForm symptom={symptom} />}
    </Screen>
  );
}
