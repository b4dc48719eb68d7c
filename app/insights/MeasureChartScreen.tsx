import { type ReactNode, useState } from 'react';

import { AppText } from '@/components/AppText';
import { Card } from '@/components/Card';
import { CardHeadline } from '@/components/CardHeadline';
import { LineChart } from '@/components/charts/LineChart';
import { Screen } from '@/components/Screen';
import { ScreenBody } from '@/components/ScreenBody';
import { ScreenHeader } from '@/components/ScreenHeader';
import { SectionCaption } from '@/components/SectionCaption';
import { type StatTile, StatTiles } from '@/components/StatTiles';
import { MEASURE_ICONS } from '@/constants/icons';
import { useLocalization } from '@/contexts/LocalizationContext';
import { useAppSelector } from '@/hooks/useAppStore';
import { formatDifference, formatMean } from '@/lib/i18n/insight-text';
import type { Localization } from '@/lib/i18n/localization';
import { listChartPoints, MEASURE_AXIS } from '@/lib/rules/insights/chart-axis';
import { getChangeDirection, type MeanChange } from '@/lib/rules/insights/measure-changes';
import { selectMeasureChanges } from '@/lib/store/selectors/insights';

import { getChangeTone } from './change-tone';
import { useChartWindow } from './useChartWindow';
import { WindowSelector } from './WindowSelector';
import type { ScreenProps } from '../navigation/routes';

function listChangeTiles(change: MeanChange, localization: Localization): StatTile[] {
  const { t } = localization;
  return [
    {
      label: t('insights.measure.earlier'),
      value: formatMean(change.earlierMean, localization),
      tone: 'neutral',
    },
    {
      label: t('insights.measure.later'),
      value: formatMean(change.laterMean, localization),
      tone: 'neutral',
    },
    {
      label: t('insights.measure.change'),
      value: formatDifference(change, localization),
      tone: getChangeTone(change),
    },
  ];
}

export function MeasureChartScreen({ route }: ScreenProps<'MeasureChart'>): ReactNode {
  const { petId, measure } = route.params;
  const localization = useLocalization();
  const { t } = localization;
  const [dayCount, setDayCount] = useState(route.params.dayCount);
  const { range, checkIns, markers } = useChartWindow(dayCount);
  const changes = useAppSelector((state) => selectMeasureChanges(state, petId, range));

  return (
    <Screen>
      <ScreenHeader title={t(`measures.${measure}.name`)} />
      <ScreenBody>
        <WindowSelector dayCount={dayCount} onSelect={setDayCount} />
        <Card>
          <SectionCaption icon={MEASURE_ICONS[measure]} title={t(`measures.${measure}.caption`)} />
          {changes ? (
            <CardHeadline
              variant="subtitle"
              title={t(`insights.measure.titles.${getChangeDirection(changes.measures[measure])}`)}
              detail={t('insights.measure.basis', { count: changes.sampleSize })}
            />
          ) : (
            <CardHeadline
              title={t('correlation.notEnoughData')}
              detail={t('insights.measures.insufficient', {
                dayCount,
                checkInCount: checkIns.length,
              })}
            />
          )}
          <LineChart
            points={listChartPoints(checkIns, measure)}
            range={range}
            axis={MEASURE_AXIS}
            markers={markers}
            formatValue={(score) => t('score.measure', { score })}
          />
        </Card>
        {changes && <StatTiles tiles={listChangeTiles(changes.measures[measure], localization)} />}
        <AppText variant="secondary" color="textSecondary" align="center">
          {t('insights.measure.scale', {
            lowest: t(`measures.${measure}.lowest`),
            highest: t(`measures.${measure}.highest`),
          })}
        </AppText>
      </ScreenBody>
    </Screen>
  );
}
