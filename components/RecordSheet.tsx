import type { PropsWithChildren, ReactNode } from 'react';
import { type FieldValues, type UseFormReturn, useFormState } from 'react-hook-form';

import { useLocalization } from '@/contexts/LocalizationContext';
import { useSheet } from '@/contexts/SheetContext';
import { useConfirmation } from '@/hooks/useConfirmation';
import { playSaveHaptic } from '@/lib/haptics';

import { Button, ButtonRow } from './Button';
import { FormSheet } from './FormSheet';

type Props<Values extends FieldValues, Output> = PropsWithChildren<{
  title: string;
  message?: string;
  form: UseFormReturn<Values, unknown, Output>;
  onSave: (output: Output) => void;
  /** Omit it for a new record. */
  onDelete?: () => void;
}>;

/** A sheet that adds, edits or deletes one small record. */
export function RecordSheet<Values extends FieldValues, Output>({
  form,
  onSave,
  onDelete,
  ...sheetProps
}: Props<Values, Output>): ReactNode {
  const { t } = useLocalization();
  const { closeSheet } = useSheet();
  const { confirmEntryDeletion } = useConfirmation();
  const { isDirty, isSubmitting } = useFormState({ control: form.control });

  function saveRecord(output: Output): void {
    closeSheet();
    playSaveHaptic();
    onSave(output);
  }

  function confirmDelete(): void {
    confirmEntryDeletion(() => {
      closeSheet();
      onDelete?.();
    });
  }

  return (
    <FormSheet
      {...sheetProps}
      isDirty={isDirty}
      footer={
        <ButtonRow>
          {onDelete && (
            <Button label={t('common.delete')} variant="destructive" onPress={confirmDelete} />
          )}
          <Button
            label={t('common.save')}
            isBusy={isSubmitting}
            onPress={form.handleSubmit(saveRecord)}
          />
        </ButtonRow>
      }
    />
  );
}
