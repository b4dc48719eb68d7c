import type { ReactNode } from 'react';

import { Button } from '@/components/Button';
import { useLocalization } from '@/contexts/LocalizationContext';
import { useConfirmation } from '@/hooks/useConfirmation';

import { useBackupPicker } from './useBackupPicker';
import { useAppNavigation } from '../navigation/useAppNavigation';

/** Offered on the empty Pet List. */
export function RestoreButton(): ReactNode {
  const { t } = useLocalization();
  const navigation = useAppNavigation();
  const { runAction, isBusy } = useBackupPicker();
  const { requestConfirmation } = useConfirmation();

  function showInstructions(): void {
    requestConfirmation({
      title: t('backup.restoreFromPhone'),
      message: t('backup.instructions'),
      alternative: { label: t('sync.join.title'), onPress: () => navigation.navigate('SyncJoin') },
      confirmLabel: t('backup.chooseFile'),
      confirmVariant: 'primary',
      onConfirm: runAction,
    });
  }

  return (
    <Button
      label={t('backup.restoreFromPhone')}
      variant="plain"
      isBusy={isBusy}
      onPress={showInstructions}
    />
  );
}
