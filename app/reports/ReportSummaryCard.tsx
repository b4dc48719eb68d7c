import type { ReactNode } from 'react';

import { Card } from '@/components/Card';
import { TotalChart } from '@/components/charts/TotalChart';
import { EmptyState } from '@/components/EmptyState';
import { IconCircle } from '@/components/IconCircle';
import { SectionCaption } from '@/components/SectionCaption';
import { StatTiles } from '@/components/StatTiles';
import { useLocalization } from '@/contexts/LocalizationContext';
import type { DateRange } from '@/data/record';
import { useAppSelector } from '@/hooks/useAppStore';
import { formatReportRange } from '@/lib/reports/report-range';
import { getTrailingRange } from '@/lib/rules/time/calendar-date';
import { selectCheckIns, selectCheckInsInRange } from '@/lib/store/selectors/check-ins';
import { selectReportCounts } from '@/lib/store/selectors/reports';

import { useCurrentPet } from '../navigation/CurrentPetContext';

/** What a report of `range` will contain. */
export function ReportSummaryCard({ range }: { range: DateRange }): ReactNode {
  const localization = useLocalization();
  const { t } = localization;
  const pet = useCurrentPet();
  const checkIns = useAppSelector((state) => selectCheckInsInRange(state, pet.id, range));
  const hasHistory = useAppSelector((state) => selectCheckIns(state, pet.id).length > 0);
  const { therapyCount, alertCount } = useAppSelector((state) =>
    selectReportCounts(state, pet, range),
  );

  const emptyHistoryHint = pet.deceasedDate
    ? t('reports.deceasedHint', { name: pet.name })
    : t('reports.emptyHistoryHint');
  // A date axis needs two days.
  const chartRange = range.startDate === range.endDate ? getTrailingRange(range.endDate, 2) : range;
  const tiles = [
    { value: `${checkIns.length}`, label: t('reports.checkInCount', { count: checkIns.length }) },
    { value: `${therapyCount}`, label: t('reports.therapyCount', { count: therapyCount }) },
    { value: `${alertCount}`, label: t('reports.alertCount', { count: alertCount }) },
  ];

  return (
    <Card>
      <SectionCaption icon="calendar-range" title={formatReportRange(range, localization)} />
      {checkIns.length > 0 ? (
        <>
          <TotalChart checkIns={checkIns} range={chartRange} />
          <StatTiles tiles={tiles} />
        </>
      ) : (
        <EmptyState
          artwork={<IconCircle icon="calendar-blank-outline" tone="good" size={72} />}
          title={t('reports.noCheckIns')}
          message={hasHistory ? t('reports.emptyRangeHint') : emptyHistoryHint}
        />
      )}
    </Card>
  );
}
