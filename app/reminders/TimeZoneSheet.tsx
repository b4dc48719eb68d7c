import type { ReactNode } from 'react';

import { AppText } from '@/components/AppText';
import { BottomSheet } from '@/components/BottomSheet';
import { Button } from '@/components/Button';
import { StripedRow } from '@/components/StripedRow';
import { THERAPY_KIND_ICONS } from '@/constants/icons';
import { useLocalization } from '@/contexts/LocalizationContext';
import { useSheet } from '@/contexts/SheetContext';
import { useAppDispatch, useAppSelector } from '@/hooks/useAppStore';
import { useCurrentTime } from '@/hooks/useCurrentTime';
import { joinDetails } from '@/lib/i18n/join-details';
import { selectTimeZoneMoves } from '@/lib/store/selectors/doses';
import { selectPets } from '@/lib/store/selectors/pets';
import { settingsChanged } from '@/lib/store/settings-slice';
import { moveTherapiesToLocalTime } from '@/lib/store/thunks/therapies';

import { TransitionSummary } from '../therapies/TransitionSummary';

export function TimeZoneSheet(): ReactNode {
  const { t } = useLocalization();
  const { closeSheet } = useSheet();
  const dispatch = useAppDispatch();
  const time = useCurrentTime();
  const moves = useAppSelector((state) => selectTimeZoneMoves(state, time));
  const pets = useAppSelector(selectPets);

  function moveSchedules(): void {
    closeSheet();
    dispatch(moveTherapiesToLocalTime());
  }

  function keepSchedules(): void {
    closeSheet();
    dispatch(settingsChanged({ declinedTimeZone: time.timeZone }));
  }

  return (
    <BottomSheet
      title={t('timeZone.sheetTitle')}
      message={t('timeZone.sheetMessage')}
      footer={
        <>
          <Button label={t('timeZone.move')} onPress={moveSchedules} />
          <Button label={t('timeZone.keep')} variant="neutral" onPress={keepSchedules} />
        </>
      }
    >
      {moves.map(({ therapy, transition }) => (
        <StripedRow key={therapy.id} tone={THERAPY_KIND_ICONS[therapy.kind].tone}>
          <AppText variant="heading">
            {joinDetails([therapy.name, pets.find(({ id }) => id === therapy.petId)?.name])}
          </AppText>
          <TransitionSummary transition={transition} time={time} />
        </StripedRow>
      ))}
    </BottomSheet>
  );
}
