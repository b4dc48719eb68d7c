import { useLocalization } from '@/contexts/LocalizationContext';
import { useAppSelector } from '@/hooks/useAppStore';
import { useCurrentTime } from '@/hooks/useCurrentTime';
import { formatRecentTime } from '@/lib/i18n/date-text';

export function useLastSyncedText(): string {
  const localization = useLocalization();
  const { t } = localization;
  const time = useCurrentTime();
  const lastSyncedAt = useAppSelector((state) => state.sync.lastSyncedAt);
  return lastSyncedAt
    ? t('sync.lastSynced', { time: formatRecentTime(Date.parse(lastSyncedAt), time, localization) })
    : t('sync.neverSynced');
}
