import type { ReactNode } from 'react';

import { Button } from '@/components/Button';
import { Column } from '@/components/Stack';
import { useLocalization } from '@/contexts/LocalizationContext';
import { useAppDispatch } from '@/hooks/useAppStore';
import { useConfirmation } from '@/hooks/useConfirmation';
import { isTherapyActive } from '@/lib/rules/therapies/regimens';
import type { ZonedTime } from '@/lib/rules/time/wall-clock';
import { deleteTherapy, endTherapy } from '@/lib/store/thunks/therapies';

import { useCurrentTherapy } from '../../navigation/CurrentTherapyContext';
import { useAppNavigation } from '../../navigation/useAppNavigation';

export function TherapyActions({ time }: { time: ZonedTime }): ReactNode {
  const { t } = useLocalization();
  const navigation = useAppNavigation();
  const dispatch = useAppDispatch();
  const { requestConfirmation } = useConfirmation();
  const { therapy } = useCurrentTherapy();
  const { id: therapyId, petId, name } = therapy;

  function confirmEnd(): void {
    requestConfirmation({
      title: t('therapyActions.endTitle', { name }),
      message: t('therapyActions.endMessage'),
      confirmLabel: t('therapyActions.end'),
      confirmVariant: 'primary',
      onConfirm: () => dispatch(endTherapy(therapyId)),
    });
  }

  function confirmDelete(): void {
    requestConfirmation({
      title: t('therapyActions.deleteTitle', { name }),
      message: t('therapyActions.deleteMessage'),
      confirmLabel: t('common.delete'),
      onConfirm: () => dispatch(deleteTherapy(therapyId)),
    });
  }

  return (
    <Column gap={8}>
      {isTherapyActive(therapy, time.nowMs) ? (
        <Button
          label={t('therapyActions.end')}
          icon="archive-outline"
          variant="neutral"
          onPress={confirmEnd}
        />
      ) : (
        <Button
          label={t('therapyEditor.titles.restart')}
          icon="restart"
          variant="tonal"
          onPress={() =>
            navigation.navigate('TherapyEditor', { petId, therapyId, mode: 'restart' })
          }
        />
      )}
      <Button
        label={t('therapyActions.delete')}
        icon="trash-can-outline"
        variant="plainDestructive"
        onPress={confirmDelete}
      />
    </Column>
  );
}
