import type { ReactNode } from 'react';
import { useFormContext, useWatch } from 'react-hook-form';

import { ChipField } from '@/components/ChipField';
import { SectionCaption } from '@/components/SectionCaption';
import { TextField } from '@/components/TextField';
import { useLocalization } from '@/contexts/LocalizationContext';
import type { TherapyFormValues } from '@/lib/forms/therapy-form-values';

export function CostFields({ currency }: { currency: string }): ReactNode {
  const { t } = useLocalization();
  const { control } = useFormContext<TherapyFormValues>();
  const unit = useWatch({ control, name: 'doseUnit' }).trim() || t('doseUnits.unit', { count: 1 });

  return (
    <>
      <SectionCaption icon="cash" title={t('therapyEditor.costCaption')} />
      <TextField
        control={control}
        name="cost"
        label={t('therapyEditor.cost', { currency })}
        inputMode="decimal"
      />
      <ChipField
        control={control}
        name="costBasis"
        label={t('therapyEditor.costBasis')}
        options={[
          { value: 'dose', label: t('therapyEditor.perDose') },
          { value: 'unit', label: t('therapyEditor.perUnit', { unit }) },
        ]}
      />
    </>
  );
}
