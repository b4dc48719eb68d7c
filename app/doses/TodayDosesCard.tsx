import type { ReactNode } from 'react';

import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { DoubleTapGuard } from '@/components/DoubleTapGuard';
import { SectionCaption } from '@/components/SectionCaption';
import { useLocalization } from '@/contexts/LocalizationContext';
import { useAppSelector } from '@/hooks/useAppStore';
import { useCurrentTime } from '@/hooks/useCurrentTime';
import { formatRelativeDateTime } from '@/lib/i18n/date-text';
import { getDoseEntryKey } from '@/lib/rules/doses/dose-entries';
import type { ZonedTime } from '@/lib/rules/time/wall-clock';
import { selectNextDose, selectTodayDoses } from '@/lib/store/selectors/doses';

import { TodayDoseRow } from './TodayDoseRow';
import { useCurrentPet } from '../navigation/CurrentPetContext';
import { useAppNavigation } from '../navigation/useAppNavigation';
import { StaleSyncBanner } from '../sync/StaleSyncBanner';

function NoDosesToday({ petId, time }: { petId: string; time: ZonedTime }): ReactNode {
  const localization = useLocalization();
  const { t } = localization;
  const navigation = useAppNavigation();
  const nextDose = useAppSelector((state) => selectNextDose(state, petId, time.nowMs));

  if (nextDose) {
    return (
      <AppText color="textSecondary">
        {t('doses.noneToday', {
          therapy: nextDose.therapy.name,
          time: formatRelativeDateTime(nextDose.timeMs, time, localization),
        })}
      </AppText>
    );
  }
  return (
    <>
      <AppText color="textSecondary">{t('doses.noneScheduled')}</AppText>
      <Button
        label={t('therapies.add')}
        icon="plus"
        variant="tonal"
        size="small"
        onPress={() => navigation.navigate('TherapyEditor', { petId })}
      />
    </>
  );
}

export function TodayDosesCard(): ReactNode {
  const { t } = useLocalization();
  const petId = useCurrentPet().id;
  const time = useCurrentTime();
  const doses = useAppSelector((state) => selectTodayDoses(state, petId, time));
  const loggedCount = doses.filter(({ entry }) => entry.log).length;

  return (
    <Card>
      <SectionCaption
        icon="pill"
        title={t('doses.caption')}
        detail={
          doses.length > 0
            ? t('doses.progress', { loggedCount, doseCount: doses.length })
            : undefined
        }
      />
      <StaleSyncBanner />
      {doses.map((dose) => (
        <TodayDoseRow key={getDoseEntryKey(dose.entry)} {...dose} time={time} />
      ))}
      {doses.length === 0 && <NoDosesToday petId={petId} time={time} />}
      {/* A logged row shrinks, which can move another dose's buttons to the position of the tap. */}
      {loggedCount > 0 && <DoubleTapGuard key={loggedCount} />}
    </Card>
  );
}
