import { type Confirmation, ConfirmationSheet } from '@/components/ConfirmationSheet';
import { useLocalization } from '@/contexts/LocalizationContext';
import { useSheet } from '@/contexts/SheetContext';

type ConfirmationPrompts = {
  requestConfirmation: (confirmation: Confirmation) => void;
  /** Calls `onDiscard` at once if `isDirty` is false, and otherwise only after the owner agrees. */
  confirmDiscard: (isDirty: boolean, onDiscard: () => void) => void;
  confirmEntryDeletion: (onDelete: () => void) => void;
};

export function useConfirmation(): ConfirmationPrompts {
  const { t } = useLocalization();
  const { openSheet } = useSheet();

  function requestConfirmation(confirmation: Confirmation): void {
    openSheet(<ConfirmationSheet {...confirmation} />);
  }

  function confirmDiscard(isDirty: boolean, onDiscard: () => void): void {
    if (!isDirty) {
      onDiscard();
      return;
    }
    requestConfirmation({
      title: t('discard.title'),
      message: t('discard.message'),
      confirmLabel: t('discard.confirm'),
      cancelLabel: t('discard.cancel'),
      onConfirm: onDiscard,
    });
  }

  function confirmEntryDeletion(onDelete: () => void): void {
    requestConfirmation({
      title: t('entry.deleteTitle'),
      message: t('entry.deleteMessage'),
      confirmLabel: t('common.delete'),
      onConfirm: onDelete,
    });
  }

  return { requestConfirmation, confirmDiscard, confirmEntryDeletion };
}
