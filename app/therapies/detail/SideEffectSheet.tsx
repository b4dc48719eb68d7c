import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactNode } from 'react';
import { useForm, useWatch } from 'react-hook-form';

import { Banner } from '@/components/Banner';
import { ChipField } from '@/components/ChipField';
import { DateField } from '@/components/DateField';
import { RecordSheet } from '@/components/RecordSheet';
import { TextField } from '@/components/TextField';
import { useLocalization } from '@/contexts/LocalizationContext';
import { useToday } from '@/contexts/TodayContext';
import type { Pet } from '@/data/pet';
import { SIDE_EFFECT_SEVERITIES, type SideEffect } from '@/data/therapy-effects';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useAppDispatch } from '@/hooks/useAppStore';
import {
  createSideEffectFormSchema,
  type SideEffectFormValues,
} from '@/lib/forms/therapy-effect-forms';
import { deleteSideEffect, saveSideEffect } from '@/lib/store/thunks/therapy-effects';

import { useVetContact } from '../../vet/useVetContact';

type Props = { pet: Pet; therapyId: string; sideEffect?: SideEffect };

export function SideEffectSheet({ pet, therapyId, sideEffect }: Props): ReactNode {
  const localization = useLocalization();
  const { t } = localization;
  const dispatch = useAppDispatch();
  const today = useToday();
  const { callVet } = useVetContact(pet);
  const form = useForm<SideEffectFormValues>({
    defaultValues: sideEffect ?? { date: today, description: '', severity: 'mild' },
    resolver: zodResolver(createSideEffectFormSchema(localization)),
  });
  const { control } = form;
  const isSevere = useWatch({ control, name: 'severity' }) === 'severe';
  useAnnouncement(isSevere ? t('sideEffects.severeAdvice') : undefined);

  return (
    <RecordSheet
      title={t('sideEffects.title')}
      form={form}
      onSave={(values) => dispatch(saveSideEffect({ ...values, therapyId }, sideEffect))}
      onDelete={sideEffect && (() => dispatch(deleteSideEffect(sideEffect)))}
    >
      <TextField
        control={control}
        name="description"
        label={t('sideEffects.description')}
        multiline
      />
      <ChipField
        control={control}
        name="severity"
        label={t('sideEffects.severity')}
        options={SIDE_EFFECT_SEVERITIES.map((value) => ({
          value,
          label: t(`sideEffects.severities.${value}`),
        }))}
      />
      {isSevere && (
        <Banner
          icon="stethoscope"
          message={t('sideEffects.severeAdvice')}
          action={{ label: t('vet.channels.phone.action'), onPress: callVet }}
        />
      )}
      <DateField control={control} name="date" label={t('entry.date')} maximumDate={today} />
    </RecordSheet>
  );
}
