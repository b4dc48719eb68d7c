import { useLocalization } from '@/contexts/LocalizationContext';
import { useAppDispatch, useAppSelector } from '@/hooks/useAppStore';
import { useConfirmation } from '@/hooks/useConfirmation';
import { selectHasQueuedChanges, selectIsPairingLost } from '@/lib/store/selectors/sync';
import { disableSync } from '@/lib/store/sync/pairing';

/** Returns a function that turns sync off. It asks first, unless the pairing is already lost. */
export function useDisableSync(): () => void {
  const { t } = useLocalization();
  const { requestConfirmation } = useConfirmation();
  const dispatch = useAppDispatch();
  const hasQueuedChanges = useAppSelector(selectHasQueuedChanges);
  const isPairingLost = useAppSelector(selectIsPairingLost);

  function endPairing(): void {
    void dispatch(disableSync());
  }

  function confirmEndPairing(): void {
    requestConfirmation({
      title: t('sync.disable.title'),
      message: t(hasQueuedChanges ? 'sync.disable.messageWithChanges' : 'sync.disable.message'),
      confirmLabel: t('sync.disable.confirm'),
      onConfirm: endPairing,
    });
  }

  return isPairingLost ? endPairing : confirmEndPairing;
}
