import type { ReactNode } from 'react';

import { useLocalization } from '@/contexts/LocalizationContext';
import { useSheet } from '@/contexts/SheetContext';

import { BottomSheet } from './BottomSheet';
import { Button, type ButtonVariant } from './Button';

export type Confirmation = {
  title: string;
  message: string;
  confirmLabel: string;
  confirmVariant?: ButtonVariant;
  cancelLabel?: string;
  onConfirm: () => void;
  /** A second action, shown above the confirm button. */
  alternative?: { label: string; onPress: () => void };
};

export function ConfirmationSheet({
  title,
  message,
  confirmLabel,
  confirmVariant = 'destructive',
  cancelLabel,
  onConfirm,
  alternative,
}: Confirmation): ReactNode {
  const { t } = useLocalization();
  const { closeSheet } = useSheet();

  function closeAndRun(action: () => void): void {
    closeSheet();
    action();
  }

  return (
    <BottomSheet
      title={title}
      message={message}
      footer={
        <>
          {alternative && (
            <Button
              label={alternative.label}
              variant="tonal"
              onPress={() => closeAndRun(alternative.onPress)}
            />
          )}
          <Button
            label={confirmLabel}
            variant={confirmVariant}
            onPress={() => closeAndRun(onConfirm)}
          />
          <Button
            label={cancelLabel ?? t('common.cancel')}
            variant="neutral"
            onPress={closeSheet}
          />
        </>
      }
    />
  );
}
