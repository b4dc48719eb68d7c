import type { ReactNode } from 'react';

import { Banner } from '@/components/Banner';
import { useLocalization } from '@/contexts/LocalizationContext';
import { useAppSelector } from '@/hooks/useAppStore';
import { useCurrentTime } from '@/hooks/useCurrentTime';
import { selectIsSyncStale, selectSyncStatus } from '@/lib/store/selectors/sync';

import { useLastSyncedText } from './useLastSyncedText';
import { useAppNavigation } from '../navigation/useAppNavigation';

/** Warns that a dose logged on another phone may be missing here. */
export function StaleSyncBanner(): ReactNode {
  const { t } = useLocalization();
  const navigation = useAppNavigation();
  const { nowMs } = useCurrentTime();
  const isStale = useAppSelector((state) => selectIsSyncStale(state, nowMs));
  const isIncomplete = useAppSelector((state) => selectSyncStatus(state) === 'incomplete');
  const lastSyncedText = useLastSyncedText();

  if (!isStale && !isIncomplete) return null;
  return (
    <Banner
      icon="cloud-clock-outline"
      tone="fair"
      title={isIncomplete ? t('sync.status.incomplete.title') : lastSyncedText}
      message={t('sync.missingDoses')}
      action={{ label: t('sync.details'), onPress: () => navigation.navigate('Sync') }}
    />
  );
}
