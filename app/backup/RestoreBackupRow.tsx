import type { ReactNode } from 'react';

import { ListRow } from '@/components/ListRow';
import { useLocalization } from '@/contexts/LocalizationContext';

import { useBackupPicker } from './useBackupPicker';

export function RestoreBackupRow(): ReactNode {
  const { t } = useLocalization();
  const { runAction, isBusy } = useBackupPicker();
  return (
    <ListRow
      icon="tray-arrow-down"
      label={t('backup.restore')}
      isBusy={isBusy}
      onPress={runAction}
    />
  );
}
