import type { ReactNode } from 'react';

import { AppText } from '@/components/AppText';
import { LineChart } from '@/components/charts/LineChart';
import { Column } from '@/components/Stack';
import { useLocalization } from '@/contexts/LocalizationContext';
import { useToday } from '@/contexts/TodayContext';
import type { WeightEntry } from '@/data/weight';
import { formatRelativeDate, formatShortDate } from '@/lib/i18n/date-text';
import { formatWeight } from '@/lib/i18n/health-text';
import { joinDetails } from '@/lib/i18n/join-details';
import { convertFromKg, getWeightAxis } from '@/lib/rules/weights';

import { WeightLossBanner } from './WeightLossBanner';
import { useCurrentPet } from '../navigation/CurrentPetContext';

/** The latest weight, its change since the first of `weights`, and their chart. */
export function WeightSummary({ weights }: { weights: WeightEntry[] }): ReactNode {
  const localization = useLocalization();
  const { t, formatNumber, weightUnit } = localization;
  const today = useToday();
  const { deceasedDate } = useCurrentPet();
  const first = weights.at(0);
  const latest = weights.at(-1);
  if (!first || !latest) {
    const message = t(deceasedDate ? 'weights.noneRecorded' : 'weights.empty');
    return <AppText color="textSecondary">{message}</AppText>;
  }

  const hasHistory = first.date !== latest.date;
  const changeKg = latest.weightKg - first.weightKg;
  const direction = (['down', 'same', 'up'] as const)[
    Math.sign(convertFromKg(changeKg, weightUnit)) + 1
  ];
  const changeText = t(`weights.changes.${direction}`, {
    weight: formatWeight(Math.abs(changeKg), localization),
    date: formatShortDate(first.date, today, localization),
  });
  const points = weights.map(({ date, weightKg }) => ({
    date,
    value: convertFromKg(weightKg, weightUnit),
  }));

  return (
    <>
      <Column>
        <AppText variant="subtitle">{formatWeight(latest.weightKg, localization)}</AppText>
        <AppText variant="secondary" color="textSecondary">
          {joinDetails([
            formatRelativeDate(latest.date, today, localization),
            hasHistory && changeText,
          ])}
        </AppText>
      </Column>
      {hasHistory && (
        <LineChart
          points={points}
          range={{ startDate: first.date, endDate: latest.date }}
          axis={getWeightAxis(points.map(({ value }) => value))}
          formatValue={(value) => `${formatNumber(value)} ${weightUnit}`}
        />
      )}
      <WeightLossBanner />
    </>
  );
}
