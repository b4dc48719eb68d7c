import noop from 'lodash/noop';
import { type ReactNode, useState } from 'react';

import { AppText } from '@/components/AppText';
import { Banner } from '@/components/Banner';
import { BottomSheet } from '@/components/BottomSheet';
import { Button } from '@/components/Button';
import { useLocalization } from '@/contexts/LocalizationContext';
import { useSheet } from '@/contexts/SheetContext';
import { useToast } from '@/contexts/ToastContext';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useAppDispatch } from '@/hooks/useAppStore';
import type { Backup } from '@/lib/storage/backup/backup-file';
import type { BackupSummary } from '@/lib/storage/backup/backup-summary';
import { restoreBackup } from '@/lib/store/thunks/backup';
import { waitForPaint } from '@/lib/wait-for-paint';

import { BackupContents } from './BackupContents';

type Props = { backup: Backup; summary: BackupSummary };

export function RestoreSheet({ backup, summary }: Props): ReactNode {
  const { t, formatDate } = useLocalization();
  const { closeSheet } = useSheet();
  const showToast = useToast();
  const dispatch = useAppDispatch();
  const [status, setStatus] = useState<'idle' | 'busy' | 'failed'>('idle');
  const isBusy = status === 'busy';
  const { deletedNames } = summary;
  useAnnouncement(status === 'failed' ? t('backup.restoreFailed') : undefined);

  async function confirmRestore(): Promise<void> {
    setStatus('busy');
    await waitForPaint();
    try {
      await dispatch(restoreBackup(backup));
      closeSheet();
      showToast({ kind: 'success', message: t('backup.restored') });
    } catch {
      setStatus('failed');
    }
  }

  const dismissSheet = isBusy ? noop : closeSheet;
  return (
    <BottomSheet
      title={t('backup.previewTitle')}
      message={t('backup.previewDate', { date: formatDate(backup.date, 'withYear') })}
      onDismiss={dismissSheet}
      footer={
        <>
          {status === 'failed' && (
            <Banner icon="alert-circle-outline" message={t('backup.restoreFailed')} />
          )}
          <Button
            label={isBusy ? t('backup.restoring') : t('backup.confirmRestore')}
            isBusy={isBusy}
            onPress={confirmRestore}
          />
          <Button
            label={status === 'failed' ? t('common.close') : t('common.cancel')}
            variant="neutral"
            onPress={dismissSheet}
          />
        </>
      }
    >
      {deletedNames.length > 0 && (
        <Banner
          icon="trash-can-outline"
          title={deletedNames.join(', ')}
          message={t('backup.deletionWarning', { count: deletedNames.length })}
        />
      )}
      <BackupContents summary={summary} photos={backup.photos} />
      <AppText variant="secondary" color="textSecondary">
        {t('backup.mergeExplanation')}
      </AppText>
    </BottomSheet>
  );
}
