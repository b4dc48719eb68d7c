import intersection from 'lodash/intersection';
import type { ReactNode } from 'react';

import { Card } from '@/components/Card';
import { CardHeadline } from '@/components/CardHeadline';
import { BarChart } from '@/components/charts/BarChart';
import { SectionCaption } from '@/components/SectionCaption';
import { useLocalization } from '@/contexts/LocalizationContext';
import { useAppSelector } from '@/hooks/useAppStore';
import { useTheme } from '@/hooks/useTheme';
import { listWeekdays, type WeekdayOutlier } from '@/lib/rules/insights/weekday-pattern';
import { selectWeekdayPattern } from '@/lib/store/selectors/insights';

import { useChartWindow } from './useChartWindow';
import { useCurrentPet } from '../navigation/CurrentPetContext';

type OutlierProps = { outlier: WeekdayOutlier | undefined };

function WeekdayFinding({ outlier }: OutlierProps): ReactNode {
  const { t, formatWeekday } = useLocalization();
  if (!outlier) return <CardHeadline title={t('insights.weekdays.uniform')} />;

  const direction = outlier.difference > 0 ? 'higher' : 'lower';
  return (
    <CardHeadline
      title={t(`insights.weekdays.${direction}.title`, {
        weekday: formatWeekday(outlier.weekday, 'long'),
      })}
      detail={t(`insights.weekdays.${direction}.detail`, {
        points: Math.round(Math.abs(outlier.difference)),
      })}
    />
  );
}

function WeekdayChart({ means, outlier }: OutlierProps & { means: number[] }): ReactNode {
  const { t, formatWeekday, deviceLocale } = useLocalization();
  const { fills, tints } = useTheme();
  const weekdays = listWeekdays(deviceLocale.firstWeekday);
  const spokenMeans = weekdays.map(
    (weekday) => `${formatWeekday(weekday, 'long')} ${Math.round(means[weekday])}`,
  );

  function getBarColor(weekday: number): string {
    if (weekday !== outlier?.weekday) return tints.good;
    return outlier.difference > 0 ? fills.good : fills.fair;
  }

  return (
    <BarChart
      bars={weekdays.map((weekday) => ({
        label: formatWeekday(weekday, 'short'),
        value: means[weekday],
        color: getBarColor(weekday),
      }))}
      summary={t('insights.weekdays.summary', { means: spokenMeans.join(', ') })}
    />
  );
}

export function WeekdayCard({ dayCount }: { dayCount: number }): ReactNode {
  const { t, formatWeekday, deviceLocale } = useLocalization();
  const petId = useCurrentPet().id;
  const { range } = useChartWindow(dayCount);
  const pattern = useAppSelector((state) => selectWeekdayPattern(state, petId, range));

  return (
    <Card>
      <SectionCaption
        icon="calendar-week"
        title={t('insights.weekdays.caption')}
        detail={t('durations.days', { count: dayCount })}
      />
      {pattern.status === 'available' ? (
        <>
          <WeekdayFinding outlier={pattern.outlier} />
          <WeekdayChart means={pattern.means} outlier={pattern.outlier} />
        </>
      ) : (
        <CardHeadline
          title={t('correlation.notEnoughData')}
          detail={t('insights.weekdays.insufficient', {
            weekdays: intersection(listWeekdays(deviceLocale.firstWeekday), pattern.missingWeekdays)
              .map((weekday) => formatWeekday(weekday, 'long'))
              .join(', '),
          })}
        />
      )}
    </Card>
  );
}
