import type { ReactNode } from 'react';

import { SegmentedControl } from '@/components/SegmentedControl';
import { useLocalization } from '@/contexts/LocalizationContext';
import type { DateRange } from '@/data/record';
import { addDays, formatEpochDay, getTrailingRange } from '@/lib/rules/time/calendar-date';

/** A number of days that ends today, or all time. */
export type DoseRangeKey = 1 | 7 | 30 | 'all';

type Props = { rangeKey: DoseRangeKey; onSelect: (rangeKey: DoseRangeKey) => void };

export function getDoseRange(rangeKey: DoseRangeKey, today: string): DateRange {
  if (rangeKey !== 'all') return getTrailingRange(today, rangeKey);
  // A dose just after midnight can be logged early.
  return { startDate: formatEpochDay(0), endDate: addDays(today, 1) };
}

export function DoseRangeSelector({ rangeKey, onSelect }: Props): ReactNode {
  const { t } = useLocalization();
  return (
    <SegmentedControl<DoseRangeKey>
      segments={[
        { value: 1, label: t('dates.today') },
        { value: 7, label: t('durations.days', { count: 7 }) },
        { value: 30, label: t('durations.days', { count: 30 }) },
        { value: 'all', label: t('therapyDetail.allTime') },
      ]}
      selectedValue={rangeKey}
      onSelect={onSelect}
    />
  );
}
