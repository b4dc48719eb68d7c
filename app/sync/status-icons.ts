import type { TonedIcon } from '@/constants/icons';
import type { SyncStatus } from '@/lib/store/selectors/sync';

export const SYNC_STATUS_ICONS: Record<SyncStatus, TonedIcon> = {
  up_to_date: { icon: 'cloud-check-outline', tone: 'good' },
  syncing: { icon: 'cloud-sync-outline', tone: 'info' },
  offline: { icon: 'cloud-off-outline', tone: 'fair' },
  incomplete: { icon: 'cloud-alert-outline', tone: 'fair' },
  missing_credentials: { icon: 'key-outline', tone: 'fair' },
  group_deleted: { icon: 'cloud-remove-outline', tone: 'poor' },
  refused: { icon: 'cloud-alert-outline', tone: 'poor' },
  storage_full: { icon: 'cloud-alert-outline', tone: 'poor' },
  unexpected_response: { icon: 'cloud-question-outline', tone: 'poor' },
  local_error: { icon: 'cloud-alert-outline', tone: 'poor' },
};
