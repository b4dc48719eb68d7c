import type { ReactNode } from 'react';

import { ListRow } from '@/components/ListRow';
import { SwitchRow } from '@/components/SwitchRow';
import { useLocalization } from '@/contexts/LocalizationContext';
import { useAppSelector } from '@/hooks/useAppStore';
import { selectIsSyncEnabled, selectSyncStatus } from '@/lib/store/selectors/sync';

import { useDisableSync } from './useDisableSync';
import { useEnableSync } from './useEnableSync';
import { useAppNavigation } from '../navigation/useAppNavigation';

export function SyncSwitchRow(): ReactNode {
  const { t } = useLocalization();
  const isEnabled = useAppSelector(selectIsSyncEnabled);
  const status = useAppSelector(selectSyncStatus);
  const enableSync = useEnableSync();
  const disableSync = useDisableSync();
  return (
    <SwitchRow
      icon="cloud-outline"
      label={t('sync.title')}
      description={isEnabled ? t(`sync.status.${status}.title`) : undefined}
      isOn={isEnabled}
      onChange={isEnabled ? disableSync : enableSync}
    />
  );
}

export function SyncScreenRow(): ReactNode {
  const { t } = useLocalization();
  const navigation = useAppNavigation();
  const isEnabled = useAppSelector(selectIsSyncEnabled);
  return (
    <ListRow
      icon="cellphone-key"
      label={isEnabled ? t('sync.manage') : t('sync.learnMore')}
      onPress={() => navigation.navigate('Sync')}
    />
  );
}
