import type { ReactNode } from 'react';

import { AppText } from '@/components/AppText';
import { Button, ButtonRow } from '@/components/Button';
import { Card } from '@/components/Card';
import { SectionCaption } from '@/components/SectionCaption';
import { Column } from '@/components/Stack';
import { useLocalization } from '@/contexts/LocalizationContext';
import { useToday } from '@/contexts/TodayContext';
import { useAppSelector } from '@/hooks/useAppStore';
import { selectCheckIn, selectLatestCheckIn } from '@/lib/store/selectors/check-ins';

import { CheckInSummary } from './CheckInSummary';
import { useCurrentPet } from '../navigation/CurrentPetContext';
import { useAppNavigation } from '../navigation/useAppNavigation';

export function TodayCard(): ReactNode {
  const { t } = useLocalization();
  const navigation = useAppNavigation();
  const today = useToday();
  const pet = useCurrentPet();
  const todayCheckIn = useAppSelector((state) => selectCheckIn(state, pet.id, today));
  const latestCheckIn = useAppSelector((state) => selectLatestCheckIn(state, pet.id));
  const params = { petId: pet.id, date: today };

  function openSymptomEditor(): void {
    navigation.navigate('SymptomEditor', { petId: pet.id });
  }

  if (todayCheckIn) {
    return (
      <Card>
        <SectionCaption
          icon="check-circle"
          title={t('dashboard.checkedIn')}
          action={{
            label: t('common.edit'),
            accessibilityLabel: t('dashboard.editLabel'),
            onPress: () => navigation.navigate('CheckIn', params),
          }}
        />
        <CheckInSummary checkIn={todayCheckIn} />
        <Button
          label={t('symptoms.log')}
          icon="plus"
          variant="neutral"
          size="small"
          onPress={openSymptomEditor}
        />
      </Card>
    );
  }

  return (
    <Card>
      <SectionCaption icon="clock-outline" title={t('dashboard.notCheckedIn')} />
      {latestCheckIn ? (
        <CheckInSummary checkIn={latestCheckIn} />
      ) : (
        <Column gap={2}>
          <AppText variant="subtitle">{t('dashboard.firstTitle', { name: pet.name })}</AppText>
          <AppText color="textSecondary">{t('dashboard.firstMessage')}</AppText>
        </Column>
      )}
      <Column gap={8}>
        <Button
          label={t('dashboard.start')}
          onPress={() => navigation.navigate('CheckIn', params)}
        />
        <ButtonRow>
          <Button
            label={t('quickCheckIn.title')}
            variant="tonal"
            size="small"
            onPress={() => navigation.navigate('QuickCheckIn', params)}
          />
          <Button
            label={t('symptoms.log')}
            variant="neutral"
            size="small"
            onPress={openSymptomEditor}
          />
        </ButtonRow>
      </Column>
    </Card>
  );
}
