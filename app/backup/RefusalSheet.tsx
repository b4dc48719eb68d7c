import type { ReactNode } from 'react';

import { Banner } from '@/components/Banner';
import { BottomSheet } from '@/components/BottomSheet';
import { Button } from '@/components/Button';
import { useLocalization } from '@/contexts/LocalizationContext';
import { useSheet } from '@/contexts/SheetContext';
import { MAX_BACKUP_MEGABYTES, type RefusalCause } from '@/lib/storage/backup/backup-file';

type Props = { cause: RefusalCause; onChooseFile: () => void };

export function RefusalSheet({ cause, onChooseFile }: Props): ReactNode {
  const { t } = useLocalization();
  const { closeSheet } = useSheet();

  function chooseAnotherFile(): void {
    closeSheet();
    onChooseFile();
  }

  return (
    <BottomSheet
      title={t(`backup.refusals.${cause}.title`)}
      message={t(`backup.refusals.${cause}.message`, { limit: MAX_BACKUP_MEGABYTES })}
      footer={
        <>
          <Button label={t('backup.chooseAnotherFile')} onPress={chooseAnotherFile} />
          <Button label={t('common.cancel')} variant="neutral" onPress={closeSheet} />
        </>
      }
    >
      <Banner icon="shield-check-outline" tone="good" message={t('backup.nothingChanged')} />
    </BottomSheet>
  );
}
