import type { ReactNode } from 'react';

import { AppText } from '@/components/AppText';
import { Card } from '@/components/Card';
import { TotalChart } from '@/components/charts/TotalChart';
import { SectionCaption } from '@/components/SectionCaption';
import { useLocalization } from '@/contexts/LocalizationContext';
import { useToday } from '@/contexts/TodayContext';
import { useAppSelector } from '@/hooks/useAppStore';
import { getTrailingRange } from '@/lib/rules/calendar-date';
import { selectCheckInsInRange } from '@/lib/store/selectors/check-ins';

import { useCurrentPet } from '../navigation/CurrentPetContext';
import { useAppNavigation } from '../navigation/routes';

const CHART_DAYS = 30;

export function RecentTotalsCard(): ReactNode {
  const { t } = useLocalization();
  const navigation = useAppNavigation();
  const petId = useCurrentPet().id;
  const range = getTrailingRange(useToday(), CHART_DAYS);
  const checkIns = useAppSelector((state) => selectCheckInsInRange(state, petId, range));

  return (
    <Card>
      <SectionCaption
        icon="chart-line"
        title={t('dashboard.chartCaption')}
        action={{
          label: t('history.open'),
          onPress: () => navigation.navigate('History', { petId }),
        }}
      />
      <TotalChart checkIns={checkIns} range={range} />
      {checkIns.length < 2 && (
        <AppText variant="secondary" color="textSecondary" align="center">
          {checkIns.length === 0 ? t('dashboard.chartEmpty') : t('dashboard.chartSinglePoint')}
        </AppText>
      )}
    </Card>
  );
}
