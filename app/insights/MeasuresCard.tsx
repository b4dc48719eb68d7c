import type { TFunction } from 'i18next';
import type { ReactNode } from 'react';

import { Card } from '@/components/Card';
import { CardHeadline } from '@/components/CardHeadline';
import { Sparkline } from '@/components/charts/Sparkline';
import { SectionCaption } from '@/components/SectionCaption';
import { Column } from '@/components/Stack';
import { useLocalization } from '@/contexts/LocalizationContext';
import { MEASURES } from '@/data/check-in';
import { useAppSelector } from '@/hooks/useAppStore';
import { useCompactLayout } from '@/hooks/useCompactLayout';
import { useStackedLayout } from '@/hooks/useStackedLayout';
import { listChartPoints } from '@/lib/rules/insights/chart-axis';
import { findMostChangedMeasure, type MeasureChanges } from '@/lib/rules/insights/measure-changes';
import { selectMeasureChanges } from '@/lib/store/selectors/insights';

import { MeasureChangeRow } from './MeasureChangeRow';
import { useChartWindow } from './useChartWindow';
import { useCurrentPet } from '../navigation/CurrentPetContext';
import { useAppNavigation } from '../navigation/useAppNavigation';

const SPARKLINE_WIDTHS = { regular: 84, compact: 40 };

function formatFinding({ measures }: MeasureChanges, t: TFunction): string {
  const measure = findMostChangedMeasure(measures);
  if (!measure) return t('insights.measures.unchanged');
  return t(
    `insights.measures.${measures[measure].difference > 0 ? 'largestGain' : 'largestDrop'}`,
    {
      measure: t(`measures.${measure}.inlineName`),
    },
  );
}

export function MeasuresCard({ dayCount }: { dayCount: number }): ReactNode {
  const { t } = useLocalization();
  const navigation = useAppNavigation();
  const isCompact = useCompactLayout();
  const isStacked = useStackedLayout();
  const petId = useCurrentPet().id;
  const { range, checkIns } = useChartWindow(dayCount);
  const changes = useAppSelector((state) => selectMeasureChanges(state, petId, range));
  const sparklineWidth = SPARKLINE_WIDTHS[isCompact && !isStacked ? 'compact' : 'regular'];

  return (
    <Card>
      <SectionCaption icon="format-list-checks" title={t('insights.measures.caption')} />
      {changes ? (
        <Column gap={2}>
          <CardHeadline title={formatFinding(changes, t)} />
          {MEASURES.map((measure) => (
            <MeasureChangeRow
              key={measure}
              measure={measure}
              change={changes.measures[measure]}
              onPress={() => navigation.navigate('MeasureChart', { petId, measure, dayCount })}
            >
              <Sparkline points={listChartPoints(checkIns, measure)} width={sparklineWidth} />
            </MeasureChangeRow>
          ))}
        </Column>
      ) : (
        <CardHeadline
          title={t('correlation.notEnoughData')}
          detail={t('insights.measures.insufficient', { dayCount, checkInCount: checkIns.length })}
        />
      )}
    </Card>
  );
}
