import type { ReactNode } from 'react';

import { Card } from '@/components/Card';
import { CardHeadline } from '@/components/CardHeadline';
import { TotalChart } from '@/components/charts/TotalChart';
import { SectionCaption } from '@/components/SectionCaption';
import { TREND_ICONS } from '@/constants/icons';
import { useLocalization } from '@/contexts/LocalizationContext';
import { useAppSelector } from '@/hooks/useAppStore';
import { formatTrendSentence } from '@/lib/i18n/insight-text';
import { selectTrend } from '@/lib/store/selectors/check-ins';
import { selectProjection } from '@/lib/store/selectors/insights';
import { selectSettings } from '@/lib/store/settings-slice';

import { ProjectionSummary } from './ProjectionSummary';
import { useChartWindow } from './useChartWindow';
import { useCurrentPet } from '../navigation/CurrentPetContext';

export function TrendCard({ dayCount }: { dayCount: number }): ReactNode {
  const localization = useLocalization();
  const { t } = localization;
  const pet = useCurrentPet();
  const { range, checkIns, markers } = useChartWindow(dayCount);
  const trend = useAppSelector((state) => selectTrend(state, pet.id, range));
  const projection = useAppSelector((state) =>
    pet.deceasedDate || selectSettings(state).isProjectionHidden
      ? undefined
      : selectProjection(state, pet.id, range.endDate),
  );

  return (
    <Card>
      <SectionCaption
        icon={trend ? TREND_ICONS[trend.direction] : 'chart-line'}
        title={t('insights.trend.caption')}
      />
      {trend ? (
        <CardHeadline
          variant="subtitle"
          title={t(`trend.${trend.direction}`)}
          detail={formatTrendSentence(trend, checkIns.length, localization)}
        />
      ) : (
        <CardHeadline
          title={t('correlation.notEnoughData')}
          detail={t('insights.trend.insufficient', { dayCount, checkInCount: checkIns.length })}
        />
      )}
      <TotalChart
        checkIns={checkIns}
        range={range}
        markers={markers}
        projectedPoints={projection?.status === 'available' ? projection.points : undefined}
      />
      {projection && <ProjectionSummary projection={projection} />}
    </Card>
  );
}
