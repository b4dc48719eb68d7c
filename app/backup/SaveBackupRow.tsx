import type { ReactNode } from 'react';

import { BottomSheet } from '@/components/BottomSheet';
import { Button } from '@/components/Button';
import { ListRow } from '@/components/ListRow';
import { useLocalization } from '@/contexts/LocalizationContext';
import { useSheet } from '@/contexts/SheetContext';
import { useToast } from '@/contexts/ToastContext';
import { useToday } from '@/contexts/TodayContext';
import { useAppDispatch, useAppSelector } from '@/hooks/useAppStore';
import { useAsyncAction } from '@/hooks/useAsyncAction';
import { formatRelativeDate } from '@/lib/i18n/date-text';
import { MAX_BACKUP_MEGABYTES } from '@/lib/storage/backup/backup-file';
import { selectSettings } from '@/lib/store/settings-slice';
import { shareBackup } from '@/lib/store/thunks/backup';
import { waitForPaint } from '@/lib/wait-for-paint';

function NoticeSheet({ title, message }: { title: string; message: string }): ReactNode {
  const { t } = useLocalization();
  const { closeSheet } = useSheet();
  const footer = <Button label={t('common.done')} onPress={closeSheet} />;
  return <BottomSheet title={title} message={message} footer={footer} />;
}

export function SaveBackupRow(): ReactNode {
  const localization = useLocalization();
  const { t } = localization;
  const today = useToday();
  const { openSheet } = useSheet();
  const showToast = useToast();
  const dispatch = useAppDispatch();
  const { lastBackupDate } = useAppSelector(selectSettings);

  function showNotice(title: string, message: string): void {
    openSheet(<NoticeSheet title={title} message={message} />);
  }

  async function saveBackup(): Promise<void> {
    await waitForPaint();
    const result = await dispatch(shareBackup());
    if (result.status === 'too_large') {
      showNotice(
        t('backup.tooLargeTitle'),
        t('backup.tooLargeMessage', { limit: MAX_BACKUP_MEGABYTES }),
      );
    } else if (result.omittedRecordCount > 0) {
      showNotice(
        t('backup.omittedTitle'),
        t('backup.omittedMessage', { count: result.omittedRecordCount }),
      );
    } else {
      showToast({ kind: 'success', message: t('backup.created') });
    }
  }

  const { runAction, isBusy } = useAsyncAction(saveBackup, t('backup.saveFailed'));
  return (
    <ListRow
      icon="tray-arrow-up"
      label={t('backup.save')}
      value={
        lastBackupDate
          ? formatRelativeDate(lastBackupDate, today, localization)
          : t('backup.noneYet')
      }
      isBusy={isBusy}
      onPress={runAction}
    />
  );
}
