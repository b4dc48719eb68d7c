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
};

export function ConfirmationSheet({
  title,
  message,
  confirmLabel,
  confirmVariant = 'destructive',
  cancelLabel,
  onConfirm,
}: Confirmation): ReactNode {
  const { t } = useLocalization();
  const { closeSheet } = useSheet();

  function handleConfirm(): void {
    closeSheet();
    onConfirm();
  }

  return (
    <BottomSheet
      title={title}
      message={message}
      footer={
        <>
          <Button label={confirmLabel} variant={confirmVariant} onPress={handleConfirm} />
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
