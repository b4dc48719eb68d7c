import type { ReactNode } from 'react';
import { useFormContext, useWatch } from 'react-hook-form';

import { DateField } from '@/components/DateField';
import { SectionCaption } from '@/components/SectionCaption';
import { useLocalization } from '@/contexts/LocalizationContext';
import { useToday } from '@/contexts/TodayContext';
import type { TherapyFormValues } from '@/lib/forms/therapy-form-values';

type Props = {
  startField: 'startDate' | 'changeDate';
  /** An ended therapy is continued by restarting it, which leaves the pause without missed doses. */
  isEnded?: boolean;
};

export function PeriodFields({ startField, isEnded = false }: Props): ReactNode {
  const { t } = useLocalization();
  const today = useToday();
  const { control } = useFormContext<TherapyFormValues>();
  const startDate = useWatch({ control, name: startField });

  return (
    <>
      <SectionCaption icon="calendar-range" title={t('therapyEditor.period')} />
      <DateField
        control={control}
        name={startField}
        label={t(`therapyEditor.${startField}`)}
        minimumDate={startField === 'changeDate' ? today : undefined}
      />
      <DateField
        control={control}
        name="endDate"
        label={isEnded ? t('therapyEditor.endDate') : t('therapyEditor.optionalEndDate')}
        initialDate={startDate > today ? startDate : today}
        maximumDate={isEnded ? today : undefined}
        isOptional={!isEnded}
      />
    </>
  );
}
