import partition from 'lodash/partition';
import type { ReactNode } from 'react';

import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { EmptyState } from '@/components/EmptyState';
import { IconCircle } from '@/components/IconCircle';
import { ScreenBody } from '@/components/ScreenBody';
import { SectionCaption } from '@/components/SectionCaption';
import { Row } from '@/components/Stack';
import { THERAPY_KIND_ICONS } from '@/constants/icons';
import { useLocalization } from '@/contexts/LocalizationContext';
import type { Therapy } from '@/data/therapy';
import { useAppSelector } from '@/hooks/useAppStore';
import { useCurrentTime } from '@/hooks/useCurrentTime';
import { isTherapyActive } from '@/lib/rules/therapies/regimens';
import { selectEffectiveTherapies } from '@/lib/store/selectors/therapies';

import { ActiveTherapyRow, EndedTherapyRow } from './TherapyRows';
import { BackfillCards } from '../doses/BackfillCards';
import { useCurrentPet } from '../navigation/CurrentPetContext';
import { useAppNavigation } from '../navigation/useAppNavigation';
import { PermissionBanner } from '../reminders/PermissionBanner';
import { TimeZoneBanner } from '../reminders/TimeZoneBanner';

function EndedTherapiesCard({ therapies }: { therapies: Therapy[] }): ReactNode {
  const { t } = useLocalization();
  return (
    <Card>
      <SectionCaption icon="archive-outline" title={t('therapies.ended')} />
      {therapies.map((therapy) => (
        <EndedTherapyRow key={therapy.id} therapy={therapy} />
      ))}
      {therapies.length === 0 && (
        <AppText color="textSecondary">{t('therapies.noneRecorded')}</AppText>
      )}
    </Card>
  );
}

export function TherapiesScreen(): ReactNode {
  const { t } = useLocalization();
  const navigation = useAppNavigation();
  const pet = useCurrentPet();
  const time = useCurrentTime();
  const therapies = useAppSelector((state) => selectEffectiveTherapies(state, pet.id));
  const [activeTherapies, endedTherapies] = partition(therapies, (therapy) =>
    isTherapyActive(therapy, time.nowMs),
  );

  const addButton = (
    <Button
      label={t('therapies.add')}
      icon="plus"
      onPress={() => navigation.navigate('TherapyEditor', { petId: pet.id })}
    />
  );

  if (pet.deceasedDate) {
    return (
      <ScreenBody>
        <EndedTherapiesCard therapies={therapies} />
      </ScreenBody>
    );
  }

  if (therapies.length === 0) {
    return (
      <ScreenBody>
        <PermissionBanner isShownWithoutReminders />
        <EmptyState
          artwork={
            <Row gap={10}>
              <IconCircle {...THERAPY_KIND_ICONS.supplement} size={64} />
              <IconCircle {...THERAPY_KIND_ICONS.medication} size={104} />
              <IconCircle {...THERAPY_KIND_ICONS.treatment} size={64} />
            </Row>
          }
          title={t('therapies.emptyTitle')}
          message={t('therapies.emptyMessage', { name: pet.name })}
        >
          {addButton}
        </EmptyState>
      </ScreenBody>
    );
  }

  return (
    <ScreenBody>
      <PermissionBanner isShownWithoutReminders />
      <TimeZoneBanner isShownWhenDeclined />
      <BackfillCards />
      {activeTherapies.length > 0 && (
        <Card>
          <SectionCaption
            icon="pill"
            title={t('therapies.active')}
            detail={t('common.last30Days')}
          />
          {activeTherapies.map((therapy) => (
            <ActiveTherapyRow key={therapy.id} therapy={therapy} time={time} />
          ))}
        </Card>
      )}
      {addButton}
      {endedTherapies.length > 0 && <EndedTherapiesCard therapies={endedTherapies} />}
    </ScreenBody>
  );
}
