import type { ReactNode } from 'react';

import { Button } from '@/components/Button';
import { useLocalization } from '@/contexts/LocalizationContext';
import { useAppDispatch, useAppSelector } from '@/hooks/useAppStore';
import { useAsyncAction } from '@/hooks/useAsyncAction';
import { useConfirmation } from '@/hooks/useConfirmation';
import { selectUsablePairing } from '@/lib/store/selectors/sync';
import { deleteCloudCopy } from '@/lib/store/sync/pairing';
import { deleteAllData } from '@/lib/store/thunks/storage';

import { useAppNavigation } from '../navigation/useAppNavigation';

export function DeleteAllButton(): ReactNode {
  const { t } = useLocalization();
  const navigation = useAppNavigation();
  const dispatch = useAppDispatch();
  const { requestConfirmation } = useConfirmation();
  const pairing = useAppSelector(selectUsablePairing);

  function deleteLocalData(): void {
    void dispatch(deleteAllData());
    navigation.popTo('PetList');
  }

  // The cloud copy is deleted first, because that needs this phone's credentials.
  const fullDeletion = useAsyncAction(async () => {
    if (pairing) await dispatch(deleteCloudCopy(pairing));
    deleteLocalData();
  }, t('sync.deleteAll.failed'));

  function askAboutCloudCopy(): void {
    requestConfirmation({
      title: t('sync.deleteAll.title'),
      message: t('sync.deleteAll.message'),
      alternative: { label: t('sync.deleteAll.phoneOnly'), onPress: deleteLocalData },
      confirmLabel: t('sync.deleteAll.withCloudCopy'),
      onConfirm: fullDeletion.runAction,
    });
  }

  function confirmDeleteAll(): void {
    requestConfirmation({
      title: t('settings.deleteAllTitle'),
      message: t('settings.deleteAllMessage'),
      confirmLabel: t('settings.deleteAllConfirm'),
      onConfirm: pairing ? askAboutCloudCopy : deleteLocalData,
    });
  }

  return (
    <Button
      label={t('settings.deleteAll')}
      variant="destructive"
      icon="trash-can-outline"
      isBusy={fullDeletion.isBusy}
      onPress={confirmDeleteAll}
    />
  );
}
