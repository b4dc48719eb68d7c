import type { ReactNode } from 'react';

import { AppText } from '@/components/AppText';
import { ListGroup } from '@/components/ListGroup';
import { ListRow } from '@/components/ListRow';
import { SectionCaption } from '@/components/SectionCaption';
import { useLocalization } from '@/contexts/LocalizationContext';
import { useAppSelector } from '@/hooks/useAppStore';
import { selectPets } from '@/lib/store/selectors/pets';
import { selectHasQuarantinedRows } from '@/lib/store/storage-slice';

import { DeleteAllButton } from './DeleteAllButton';
import { RestoreBackupRow } from '../backup/RestoreBackupRow';
import { SaveBackupRow } from '../backup/SaveBackupRow';
import { useRawExport } from '../recovery/useRawExport';
import { SyncScreenRow, SyncSwitchRow } from '../sync/SyncRows';

export function DataSection(): ReactNode {
  const { t } = useLocalization();
  const rawExport = useRawExport();
  const hasPets = useAppSelector(selectPets).length > 0;
  const hasQuarantinedRows = useAppSelector(selectHasQuarantinedRows);

  return (
    <>
      <SectionCaption icon="lock-outline" title={t('settings.yourData')} />
      <ListGroup>
        <SyncSwitchRow />
        <SyncScreenRow />
        {hasPets && <SaveBackupRow />}
        <RestoreBackupRow />
        {hasQuarantinedRows && (
          <ListRow
            icon="file-alert-outline"
            label={t('settings.exportDamaged')}
            onPress={rawExport.runAction}
          />
        )}
      </ListGroup>
      <AppText variant="secondary" color="textSecondary">
        {t('settings.privacy')}
      </AppText>
      <DeleteAllButton />
    </>
  );
}
