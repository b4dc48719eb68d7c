import type { ReactNode } from 'react';

import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { ProgressBar } from '@/components/charts/ProgressBar';
import { EmptyState } from '@/components/EmptyState';
import { IconCircle } from '@/components/IconCircle';
import { Column } from '@/components/Stack';
import { useLocalization } from '@/contexts/LocalizationContext';
import { useToday } from '@/contexts/TodayContext';
import { useAppSelector } from '@/hooks/useAppStore';
import { MIN_INSIGHT_CHECK_IN_COUNT } from '@/lib/rules/check-in-history';
import { selectCheckIn } from '@/lib/store/selectors/check-ins';

import { useCurrentPet } from '../navigation/CurrentPetContext';
import { useAppNavigation } from '../navigation/useAppNavigation';

function NextStepButton(): ReactNode {
  const { t } = useLocalization();
  const navigation = useAppNavigation();
  const today = useToday();
  const petId = useCurrentPet().id;
  const todayCheckIn = useAppSelector((state) => selectCheckIn(state, petId, today));

  return todayCheckIn ? (
    <Button
      label={t('insights.progress.fillIn')}
      variant="tonal"
      onPress={() => navigation.navigate('History', { petId })}
    />
  ) : (
    <Button
      label={t('dashboard.start')}
      onPress={() => navigation.navigate('CheckIn', { petId, date: today })}
    />
  );
}

export function InsightsProgress({ checkInCount }: { checkInCount: number }): ReactNode {
  const { t } = useLocalization();
  const { name, deceasedDate } = useCurrentPet();

  return (
    <EmptyState
      artwork={<IconCircle icon="chart-line" tone="good" size={104} />}
      title={t('insights.progress.title')}
      message={t(`insights.progress.${deceasedDate ? 'deceasedMessage' : 'message'}`, { name })}
    >
      {!deceasedDate && (
        <>
          <Column gap={8} style={{ paddingHorizontal: 40 }}>
            <ProgressBar fraction={checkInCount / MIN_INSIGHT_CHECK_IN_COUNT} tone="good" />
            <AppText variant="label" align="center">
              {t('insights.progress.count', { checkInCount })}
            </AppText>
          </Column>
          <NextStepButton />
        </>
      )}
    </EmptyState>
  );
}
