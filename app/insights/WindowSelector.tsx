import type { ReactNode } from 'react';

import { SegmentedControl } from '@/components/SegmentedControl';
import { useLocalization } from '@/contexts/LocalizationContext';

export const WINDOW_DAY_COUNTS = { short: 7, medium: 30, long: 90 };

type Props = { dayCount: number; onSelect: (dayCount: number) => void };

export function WindowSelector({ dayCount, onSelect }: Props): ReactNode {
  const { t } = useLocalization();
  return (
    <SegmentedControl
      segments={Object.values(WINDOW_DAY_COUNTS).map((count) => ({
        value: count,
        label: t('durations.days', { count }),
      }))}
      selectedValue={dayCount}
      onSelect={onSelect}
    />
  );
}
