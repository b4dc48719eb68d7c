import type { ReactNode } from 'react';

import { AppText } from '@/components/AppText';
import { Badge } from '@/components/Badge';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { IconCircle } from '@/components/IconCircle';
import { Column, Row } from '@/components/Stack';
import { useLocalization } from '@/contexts/LocalizationContext';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useAppDispatch, useAppSelector } from '@/hooks/useAppStore';
import {
  selectHasQueuedChanges,
  selectIsPairingLost,
  selectSyncStatus,
} from '@/lib/store/selectors/sync';
import { syncRequested } from '@/lib/store/sync/slices';

import { SYNC_STATUS_ICONS } from './status-icons';
import { useLastSyncedText } from './useLastSyncedText';

export function SyncStatusCard(): ReactNode {
  const { t } = useLocalization();
  const dispatch = useAppDispatch();
  const status = useAppSelector(selectSyncStatus);
  const isPairingLost = useAppSelector(selectIsPairingLost);
  const hasQueuedChanges = useAppSelector(selectHasQueuedChanges);
  const isRunning = useAppSelector((state) => state.syncActivity.isRunning);
  const { keys, fullUpload } = useAppSelector((state) => state.syncQueue);
  const lastSyncedText = useLastSyncedText();
  const title = t(`sync.status.${status}.title`);
  useAnnouncement(title);

  return (
    <Card style={{ gap: 16 }}>
      <Column gap={6} align="center">
        <IconCircle {...SYNC_STATUS_ICONS[status]} size={72} />
        <AppText variant="subtitle" align="center" role="heading">
          {title}
        </AppText>
        <AppText color="textSecondary" align="center">
          {t(`sync.status.${status}.message`)}
        </AppText>
      </Column>
      <Row wrap justify="center">
        <Badge icon="clock-outline" tone="neutral" label={lastSyncedText} />
        {hasQueuedChanges && !isPairingLost && (
          <Badge
            icon="arrow-up"
            tone="fair"
            label={
              fullUpload ? t('sync.historyWaiting') : t('sync.waiting', { count: keys.length })
            }
          />
        )}
      </Row>
      {!isPairingLost && (
        <Button
          label={t('sync.syncNow')}
          icon="sync"
          variant="tonal"
          isBusy={isRunning}
          onPress={() => dispatch(syncRequested())}
        />
      )}
    </Card>
  );
}
