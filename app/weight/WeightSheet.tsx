import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';

import { DateField } from '@/components/DateField';
import { RecordSheet } from '@/components/RecordSheet';
import { TextField } from '@/components/TextField';
import { useLocalization } from '@/contexts/LocalizationContext';
import { useToday } from '@/contexts/TodayContext';
import type { Pet } from '@/data/pet';
import type { WeightEntry } from '@/data/weight';
import { useAppDispatch } from '@/hooks/useAppStore';
import { createWeightFormSchema, formatWeightInput } from '@/lib/forms/weight-form';
import { getLastLivingDate } from '@/lib/rules/age';
import { deleteWeight, saveWeight } from '@/lib/store/thunks/health';

type Props = { pet: Pet; entry?: WeightEntry };

export function WeightSheet({ pet, entry }: Props): ReactNode {
  const localization = useLocalization();
  const { t, weightUnit } = localization;
  const dispatch = useAppDispatch();
  const today = useToday();
  const lastDate = getLastLivingDate(pet, today);
  const initialWeightText = formatWeightInput(entry?.weightKg, localization);
  const form = useForm({
    defaultValues: { date: entry?.date ?? lastDate, weightKg: initialWeightText },
    resolver: zodResolver(createWeightFormSchema(pet.species, localization)),
  });

  function saveEntry({ date, weightKg }: Pick<WeightEntry, 'date' | 'weightKg'>): void {
    // Converting an untouched weight to pounds and back would round it.
    const isUntouched = entry !== undefined && form.getValues('weightKg') === initialWeightText;
    dispatch(
      saveWeight({ petId: pet.id, date, weightKg: isUntouched ? entry.weightKg : weightKg }, entry),
    );
  }

  return (
    <RecordSheet
      title={entry ? t('weights.caption') : t('weights.add')}
      form={form}
      onSave={saveEntry}
      onDelete={entry && (() => dispatch(deleteWeight(entry)))}
    >
      <TextField
        control={form.control}
        name="weightKg"
        label={t('petEditor.weight', { unit: weightUnit })}
        inputMode="decimal"
        autoFocus={!entry}
      />
      <DateField
        control={form.control}
        name="date"
        label={t('entry.date')}
        maximumDate={lastDate}
      />
    </RecordSheet>
  );
}
