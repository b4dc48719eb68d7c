import type { ReactNode } from 'react';

import { SegmentedControl } from '@/components/SegmentedControl';
import { useLocalization } from '@/contexts/LocalizationContext';

import type { DoseRangeKey } from './dose-range';

type Props = { rangeKey: DoseRangeKey; onSelect: (rangeKey: DoseRangeKey) => void };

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
