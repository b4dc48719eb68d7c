import type { TFunction } from 'i18next';
import type { ReactNode } from 'react';

import { AppText } from '@/components/AppText';
import { BandBadge } from '@/components/BandBadge';
import { ScoreRing } from '@/components/charts/ScoreRing';
import { Column, Row } from '@/components/Stack';
import { useLocalization } from '@/contexts/LocalizationContext';
import { useToday } from '@/contexts/TodayContext';
import type { CheckIn } from '@/data/check-in';
import { useAppSelector } from '@/hooks/useAppStore';
import { useStackedLayout } from '@/hooks/useStackedLayout';
import { formatRelativeDate } from '@/lib/i18n/date-text';
import { getScoreBand } from '@/lib/rules/scores';
import { selectHasConsultVetAlertOn } from '@/lib/store/selectors/alerts';
import { selectWeeklyChange } from '@/lib/store/selectors/check-ins';

function formatWeeklyChange(change: number, t: TFunction): string {
  if (change > 0) return t('dashboard.weeklyUp', { count: change });
  return change < 0 ? t('dashboard.weeklyDown', { count: -change }) : t('dashboard.weeklySame');
}

export function CheckInSummary({ checkIn }: { checkIn: CheckIn }): ReactNode {
  const localization = useLocalization();
  const { t } = localization;
  const today = useToday();
  const isStacked = useStackedLayout();
  const weeklyChange = useAppSelector((state) => selectWeeklyChange(state, checkIn));
  const isUrgent = useAppSelector((state) =>
    selectHasConsultVetAlertOn(state, checkIn.petId, today),
  );
  const band = getScoreBand(checkIn.total);
  // One urgent score or sign can leave the total in the good or fair band, which must not reassure.
  const isTotalMisleading = isUrgent && band !== 'poor';
  const todayTitle = t(`dashboard.dayTitles.${isTotalMisleading ? 'urgent' : band}`);
  const Layout = isStacked ? Column : Row;

  return (
    <Layout gap={18}>
      <ScoreRing total={checkIn.total} />
      <Column grow={!isStacked} gap={3} align="flex-start">
        {!isTotalMisleading && <BandBadge total={checkIn.total} />}
        <AppText variant="subtitle">
          {checkIn.date === today
            ? todayTitle
            : formatRelativeDate(checkIn.date, today, localization)}
        </AppText>
        {!isTotalMisleading && weeklyChange !== null && (
          <AppText variant="secondary" color="textSecondary">
            {formatWeeklyChange(weeklyChange, t)}
          </AppText>
        )}
      </Column>
    </Layout>
  );
}
