import type { ReactNode } from 'react';
import { useController, useFormContext, useFormState } from 'react-hook-form';

import { Banner } from '@/components/Banner';
import { ListGroup } from '@/components/ListGroup';
import { SwitchRow } from '@/components/SwitchRow';
import { useLocalization } from '@/contexts/LocalizationContext';
import type { TherapyFormValues } from '@/lib/forms/therapy-form-values';

type Props = {
  /** The field group above this instance. If both changed, only the amount's instance is shown. */
  subject: 'amount' | 'cost';
  isEnded: boolean;
};

const DOSAGE_FIELDS = ['doseAmount', 'doseUnit', 'cost', 'costBasis'] as const;

/** Appears once the amount or cost is changed, and states which doses the change affects. */
export function CorrectionField({ subject, isEnded }: Props): ReactNode {
  const { t } = useLocalization();
  const { control } = useFormContext<TherapyFormValues>();
  const { field } = useController({ control, name: 'correctsEarlierDoses' });
  const { dirtyFields } = useFormState({ control, name: DOSAGE_FIELDS });

  const changedSubject = dirtyFields.doseAmount || dirtyFields.doseUnit ? 'amount' : 'cost';
  if (subject !== changedSubject || !DOSAGE_FIELDS.some((name) => dirtyFields[name])) return null;
  if (isEnded)
    return <Banner icon="history" tone="info" message={t('therapyEditor.correctionOn')} />;
  return (
    <ListGroup>
      <SwitchRow
        icon="history"
        label={t('therapyEditor.correctEarlier')}
        description={
          field.value ? t('therapyEditor.correctionOn') : t('therapyEditor.correctionOff')
        }
        isOn={field.value}
        onChange={field.onChange}
      />
    </ListGroup>
  );
}
