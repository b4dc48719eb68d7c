import { type ReactNode, useState } from 'react';
import { type FieldErrors, FormProvider } from 'react-hook-form';

import { AppText } from '@/components/AppText';
import { Button, ButtonRow } from '@/components/Button';
import { Screen } from '@/components/Screen';
import { ScreenBody } from '@/components/ScreenBody';
import { ScreenHeader } from '@/components/ScreenHeader';
import { TextField } from '@/components/TextField';
import { FIXED_LAYOUT_FONT_SCALE } from '@/constants/typography';
import { useLocalization } from '@/contexts/LocalizationContext';
import { MEASURES } from '@/data/check-in';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useAppSelector, useAppStore } from '@/hooks/useAppStore';
import { useConfirmation } from '@/hooks/useConfirmation';
import { type CheckInFormValues, getCheckInFormValues } from '@/lib/forms/check-in-form';
import { selectCheckIn } from '@/lib/store/selectors/check-ins';

import { CheckInDateChip } from './CheckInDateChip';
import { MeasureStep } from './MeasureStep';
import { StepIndicator } from './StepIndicator';
import { useCheckInForm } from './useCheckInForm';
import type { ScreenProps } from '../navigation/routes';

const LAST_STEP_INDEX = MEASURES.length - 1;

export function CheckInScreen({ route, navigation }: ScreenProps<'CheckIn'>): ReactNode {
  const { petId, date, measure: initialMeasure = MEASURES[0] } = route.params;
  const { t } = useLocalization();
  const store = useAppStore();
  const { confirmDiscard } = useConfirmation();
  const checkIn = useAppSelector((state) => selectCheckIn(state, petId, date));
  const { form, saveForm, confirmDelete } = useCheckInForm(date, getCheckInFormValues(checkIn));
  const [stepIndex, setStepIndex] = useState(MEASURES.indexOf(initialMeasure));
  const measure = MEASURES[stepIndex];
  const isEditing = checkIn !== undefined;
  const isLastStep = stepIndex === LAST_STEP_INDEX;
  const stepText = t('checkIn.step', { step: stepIndex + 1 });
  useAnnouncement(`${stepText}, ${t(`measures.${measure}.caption`)}`);

  /** Answers carry over between two days without a check-in. Otherwise the new day's are loaded. */
  function changeDate(nextDate: string): void {
    const nextCheckIn = selectCheckIn(store.getState(), petId, nextDate);
    if (nextCheckIn === checkIn) {
      navigation.setParams({ date: nextDate });
      return;
    }
    confirmDiscard(form.formState.isDirty, () => {
      form.reset(getCheckInFormValues(nextCheckIn));
      setStepIndex(0);
      navigation.setParams({ date: nextDate });
    });
  }

  async function openNextStep(): Promise<void> {
    const isValid = await form.trigger([`scores.${measure}`, `measureNotes.${measure}`]);
    if (isValid) setStepIndex(stepIndex + 1);
  }

  function openFirstInvalidStep({ scores, measureNotes }: FieldErrors<CheckInFormValues>): void {
    const index = MEASURES.findIndex(
      (candidate) => scores?.[candidate] ?? measureNotes?.[candidate],
    );
    setStepIndex(index === -1 ? LAST_STEP_INDEX : index);
  }

  const footer = (
    <ButtonRow>
      {stepIndex > 0 && (
        <Button
          label={t('common.back')}
          variant="tonal"
          onPress={() => setStepIndex(stepIndex - 1)}
        />
      )}
      {!isLastStep && (
        <Button
          label={t('common.next')}
          variant={isEditing ? 'tonal' : 'primary'}
          onPress={openNextStep}
        />
      )}
      {(isLastStep || isEditing) && (
        <Button
          label={t('common.save')}
          onPress={form.handleSubmit(saveForm, openFirstInvalidStep)}
        />
      )}
    </ButtonRow>
  );

  return (
    <FormProvider {...form}>
      <Screen>
        <ScreenHeader
          exitAction="close"
          trailing={
            <AppText
              variant="secondary"
              color="textSecondary"
              maxFontSizeMultiplier={FIXED_LAYOUT_FONT_SCALE}
            >
              {stepText}
            </AppText>
          }
        >
          <CheckInDateChip date={date} onSelect={changeDate} />
        </ScreenHeader>
        <StepIndicator stepIndex={stepIndex} onSelect={setStepIndex} />
        <ScreenBody key={measure} footer={footer}>
          <MeasureStep measure={measure} />
          <TextField
            control={form.control}
            name={`measureNotes.${measure}`}
            label={t('checkIn.measureNote')}
            multiline
          />
          {isLastStep && (
            <TextField
              control={form.control}
              name="notes"
              label={t('checkIn.overallNote')}
              multiline
            />
          )}
          {isEditing && (
            <Button
              label={t('checkIn.delete')}
              variant="plainDestructive"
              size="small"
              icon="trash-can-outline"
              onPress={confirmDelete}
            />
          )}
        </ScreenBody>
      </Screen>
    </FormProvider>
  );
}
