import type { ReactNode } from 'react';

import { AppText } from '@/components/AppText';
import { Card } from '@/components/Card';
import { TotalChart } from '@/components/charts/TotalChart';
import { SectionCaption } from '@/components/SectionCaption';
import { useLocalization } from '@/contexts/LocalizationContext';

import { useChartWindow } from '../insights/useChartWindow';
import { useCurrentPet } from '../navigation/CurrentPetContext';
import { useAppNavigation } from '../navigation/useAppNavigation';

const CHART_DAYS = 30;

export function RecentTotalsCard(): ReactNode {
  const { t } = useLocalization();
  const navigation = useAppNavigation();
  const { id: petId, deceasedDate } = useCurrentPet();
  const { range, checkIns, markers } = useChartWindow(CHART_DAYS);

  return (
    <Card>
      <SectionCaption
        icon="chart-line"
        title={t('common.last30Days')}
        action={{
          label: t('history.open'),
          onPress: () => navigation.navigate('History', { petId }),
        }}
      />
      <TotalChart checkIns={checkIns} range={range} markers={markers} />
      {checkIns.length < 2 && !deceasedDate && (
        <AppText variant="secondary" color="textSecondary" align="center">
          {checkIns.length === 0 ? t('dashboard.chartEmpty') : t('dashboard.chartSinglePoint')}
        </AppText>
      )}
    </Card>
  );
}
