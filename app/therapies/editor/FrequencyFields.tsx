import { type ReactNode, use } from 'react';
import { useController, useFormContext, useFormState, useWatch } from 'react-hook-form';

import { ChipSelector } from '@/components/ChipSelector';
import { FieldRow } from '@/components/FieldRow';
import { IconLabel } from '@/components/IconLabel';
import { SectionCaption } from '@/components/SectionCaption';
import { TextField } from '@/components/TextField';
import { TimeField } from '@/components/TimeField';
import { useLocalization } from '@/contexts/LocalizationContext';
import { FREQUENCY_TYPES, type FrequencyType } from '@/data/therapy';
import { useCurrentTime } from '@/hooks/useCurrentTime';
import type { TherapyFormValues } from '@/lib/forms/therapy-form-values';
import { formatTimeZoneNote } from '@/lib/i18n/therapy-text';
import { hasDoseHistory } from '@/lib/rules/therapies/edited-regimen';
import { getRegimenAt } from '@/lib/rules/therapies/regimens';
import type { EditMode } from '@/lib/rules/therapies/therapy-edit';

import { CurrentTherapyContext } from '../../navigation/CurrentTherapyContext';

export function FrequencyFields({ mode }: { mode: EditMode }): ReactNode {
  const { t } = useLocalization();
  const time = useCurrentTime();
  const history = use(CurrentTherapyContext);
  const { control, setValue } = useFormContext<TherapyFormValues>();
  const { field } = useController({ control, name: 'frequencyType' });
  const { errors } = useFormState({ control, name: ['frequencyN', 'secondTime'] });
  const startDate = useWatch({ control, name: 'startDate' });
  // A running schedule continues from its previous dose, which the preview lets the owner adjust.
  const isRunning =
    history !== null && (mode !== 'edit' || hasDoseHistory(history, startDate, time.nowMs));
  const timeZoneNote =
    history &&
    mode !== 'restart' &&
    formatTimeZoneNote(getRegimenAt(history.therapy, time.nowMs), time, t);

  function selectFrequency(frequencyType: FrequencyType): void {
    setValue('firstDoseDateTime', '');
    field.onChange(frequencyType);
  }

  const reminderTimeField = (
    <TimeField control={control} name="firstTime" label={t('therapyEditor.reminderTime')} />
  );
  const fieldsByFrequency: Record<FrequencyType, ReactNode> = {
    once_daily: reminderTimeField,
    twice_daily: (
      <FieldRow hasError={errors.secondTime !== undefined}>
        <TimeField control={control} name="firstTime" label={t('therapyEditor.firstTime')} />
        <TimeField control={control} name="secondTime" label={t('therapyEditor.secondTime')} />
      </FieldRow>
    ),
    every_n_hours: (
      <>
        <TextField
          control={control}
          name="frequencyN"
          label={t('therapyEditor.intervalHours')}
          inputMode="numeric"
        />
        {!isRunning && (
          <TimeField control={control} name="firstTime" label={t('therapyEditor.startTime')} />
        )}
      </>
    ),
    every_n_days: (
      <>
        <TextField
          control={control}
          name="frequencyN"
          label={t('therapyEditor.intervalDays')}
          inputMode="numeric"
        />
        {reminderTimeField}
      </>
    ),
    as_needed: null,
  };

  return (
    <>
      <SectionCaption icon="clock-outline" title={t('therapyEditor.frequency')} />
      <ChipSelector
        label={t('therapyEditor.frequency')}
        options={FREQUENCY_TYPES.map((value) => ({
          value,
          label: t(`therapyEditor.frequencyOptions.${value}`),
        }))}
        selectedValue={field.value}
        onSelect={selectFrequency}
      />
      {fieldsByFrequency[field.value]}
      {timeZoneNote ? <IconLabel icon="earth" text={timeZoneNote} /> : null}
    </>
  );
}
