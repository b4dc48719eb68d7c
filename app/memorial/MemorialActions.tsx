import type { ReactNode } from 'react';

import { ListGroup } from '@/components/ListGroup';
import { ListRow } from '@/components/ListRow';
import { useLocalization } from '@/contexts/LocalizationContext';
import { useAppDispatch } from '@/hooks/useAppStore';
import { useConfirmation } from '@/hooks/useConfirmation';
import { updatePet } from '@/lib/store/thunks/pets';

import { useCurrentPet } from '../navigation/CurrentPetContext';
import { useAppNavigation } from '../navigation/useAppNavigation';

export function MemorialActions(): ReactNode {
  const { t, formatDate } = useLocalization();
  const navigation = useAppNavigation();
  const dispatch = useAppDispatch();
  const { requestConfirmation } = useConfirmation();
  const { id: petId, name, deceasedDate } = useCurrentPet();

  function openMemorial(): void {
    navigation.navigate('Memorial', { petId });
  }

  function confirmUndo(): void {
    requestConfirmation({
      title: t('memorial.undoTitle', { name }),
      message: t('memorial.undoMessage'),
      confirmLabel: t('memorial.undoConfirm'),
      confirmVariant: 'primary',
      onConfirm: () => dispatch(updatePet(petId, { deceasedDate: undefined })),
    });
  }

  if (!deceasedDate) {
    return (
      <ListGroup>
        <ListRow icon="flower-outline" label={t('memorial.open')} onPress={openMemorial} />
      </ListGroup>
    );
  }
  return (
    <ListGroup>
      <ListRow
        icon="flower-outline"
        label={t('memorial.date')}
        value={formatDate(deceasedDate, 'withYear')}
        onPress={openMemorial}
      />
      <ListRow icon="undo-variant" label={t('memorial.undo')} onPress={confirmUndo} />
    </ListGroup>
  );
}
