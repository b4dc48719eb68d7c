import { useLocalization } from '@/contexts/LocalizationContext';
import { useServices } from '@/contexts/ServicesContext';
import { useSheet } from '@/contexts/SheetContext';
import { useAppDispatch } from '@/hooks/useAppStore';
import { type AsyncAction, useAsyncAction } from '@/hooks/useAsyncAction';
import { readBackupFile } from '@/lib/storage/backup/backup-file';
import { previewRestore } from '@/lib/store/thunks/backup';
import { waitForPaint } from '@/lib/wait-for-paint';

import { RefusalSheet } from './RefusalSheet';
import { RestoreSheet } from './RestoreSheet';

/** Opens the file picker, then a sheet with the backup's contents or the refusal cause. */
export function useBackupPicker(): AsyncAction {
  const { t } = useLocalization();
  const { filePicker } = useServices();
  const { openSheet } = useSheet();
  const dispatch = useAppDispatch();
  const picker = useAsyncAction(pickBackup, t('backup.refusals.unreadable.title'));

  async function pickBackup(): Promise<void> {
    const file = await filePicker.pickFile();
    if (!file) return;
    await waitForPaint();
    const result = await readBackupFile(file);
    openSheet(
      result.status === 'valid' ? (
        <RestoreSheet backup={result.backup} summary={dispatch(previewRestore(result.backup))} />
      ) : (
        <RefusalSheet cause={result.cause} onChooseFile={picker.runAction} />
      ),
    );
  }

  return picker;
}
