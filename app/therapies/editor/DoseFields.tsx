import type { ReactNode } from 'react';
import { useFormContext, useFormState } from 'react-hook-form';
import { Platform } from 'react-native';

import { ChipField } from '@/components/ChipField';
import { FieldRow } from '@/components/FieldRow';
import { SectionCaption } from '@/components/SectionCaption';
import { TextField } from '@/components/TextField';
import { useLocalization } from '@/contexts/LocalizationContext';
import { TRANSLATED_DOSE_UNITS } from '@/data/therapy';
import type { TherapyFormValues } from '@/lib/forms/therapy-form-values';

/** The decimal pad has no slash, which `1/2` needs. */
const FRACTION_KEYBOARD = Platform.OS === 'ios' ? 'numbers-and-punctuation' : 'phone-pad';

export function DoseFields(): ReactNode {
  const { t } = useLocalization();
  const { control } = useFormContext<TherapyFormValues>();
  const { errors } = useFormState({ control, name: ['doseAmount', 'doseUnit'] });
  const commonUnits = [
    'mg',
    'ml',
    ...TRANSLATED_DOSE_UNITS.map((unit) => t(`doseUnits.${unit}`, { count: 1 })),
  ];

  return (
    <>
      <SectionCaption icon="pill" title={t('therapyEditor.dose')} />
      <FieldRow hasError={Boolean(errors.doseAmount ?? errors.doseUnit)}>
        <TextField
          control={control}
          name="doseAmount"
          label={t('therapyEditor.amount')}
          keyboardType={FRACTION_KEYBOARD}
          autoCorrect={false}
        />
        <TextField
          control={control}
          name="doseUnit"
          label={t('therapyEditor.unit')}
          autoCapitalize="none"
          autoCorrect={false}
        />
      </FieldRow>
      <ChipField
        control={control}
        name="doseUnit"
        label={t('therapyEditor.commonUnits')}
        options={commonUnits.map((unit) => ({ value: unit, label: unit }))}
      />
    </>
  );
}
