import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactNode } from 'react';
import { useController, useForm } from 'react-hook-form';

import { DateField } from '@/components/DateField';
import { RecordSheet } from '@/components/RecordSheet';
import { StarRatingInput } from '@/components/StarRating';
import { TextField } from '@/components/TextField';
import { useLocalization } from '@/contexts/LocalizationContext';
import { useToday } from '@/contexts/TodayContext';
import type { EffectRating } from '@/data/therapy-effects';
import { useAppDispatch } from '@/hooks/useAppStore';
import { createRatingFormSchema } from '@/lib/forms/therapy-effect-forms';
import { deleteEffectRating, saveEffectRating } from '@/lib/store/thunks/therapy-effects';

export function RatingSheet({ rating }: { rating: EffectRating }): ReactNode {
  const localization = useLocalization();
  const { t } = localization;
  const dispatch = useAppDispatch();
  const today = useToday();
  const form = useForm({
    defaultValues: { date: rating.date, rating: rating.rating, note: rating.note ?? '' },
    resolver: zodResolver(createRatingFormSchema(localization)),
  });
  const { field } = useController({ control: form.control, name: 'rating' });

  return (
    <RecordSheet
      title={t('ratings.caption')}
      form={form}
      onSave={(values) =>
        dispatch(saveEffectRating({ ...values, therapyId: rating.therapyId }, rating))
      }
      onDelete={() => dispatch(deleteEffectRating(rating))}
    >
      <StarRatingInput rating={field.value} onSelect={field.onChange} />
      <DateField control={form.control} name="date" label={t('entry.date')} maximumDate={today} />
      <TextField control={form.control} name="note" label={t('entry.note')} multiline />
    </RecordSheet>
  );
}
