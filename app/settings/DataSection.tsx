import type { ReactNode } from 'react';

import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { ListGroup } from '@/components/ListGroup';
import { ListRow } from '@/components/ListRow';
import { SectionCaption } from '@/components/SectionCaption';
import { useLocalization } from '@/contexts/LocalizationContext';
import { useAppDispatch, useAppSelector } from '@/hooks/useAppStore';
import { useConfirmation } from '@/hooks/useConfirmation';
import { selectPets } from '@/lib/store/selectors/pets';
import { selectHasQuarantinedRows } from '@/lib/store/storage-slice';
import { deleteAllData } from '@/lib/store/storage-thunks';

import { RestoreBackupRow } from '../backup/RestoreBackupRow';
import { SaveBackupRow } from '../backup/SaveBackupRow';
import { useAppNavigation } from '../navigation/routes';
import { useRawExport } from '../recovery/useRawExport';

export function DataSection(): ReactNode {
  const { t } = useLocalization();
  const navigation = useAppNavigation();
  const dispatch = useAppDispatch();
  const { requestConfirmation } = useConfirmation();
  const rawExport = useRawExport();
  const hasPets = useAppSelector(selectPets).length > 0;
  const hasQuarantinedRows = useAppSelector(selectHasQuarantinedRows);

  function confirmDeleteAll(): void {
    requestConfirmation({
      title: t('settings.deleteAllTitle'),
      message: t('settings.deleteAllMessage'),
      confirmLabel: t('settings.deleteAllConfirm'),
      onConfirm() {
        void dispatch(deleteAllData());
        navigation.popTo('PetList');
      },
    });
  }

  return (
    <>
      <SectionCaption icon="lock-outline" title={t('settings.yourData')} />
      <ListGroup>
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
      <Button
        label={t('settings.deleteAll')}
        variant="destructive"
        icon="trash-can-outline"
        onPress={confirmDeleteAll}
      />
    </>
  );
}
