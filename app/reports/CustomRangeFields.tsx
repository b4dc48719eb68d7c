import type { ReactNode } from 'react';

import { FieldRow } from '@/components/FieldRow';
import { PickerField } from '@/components/PickerField';
import { useLocalization } from '@/contexts/LocalizationContext';
import { useToday } from '@/contexts/TodayContext';
import type { DateRange } from '@/data/record';
import { useDateTimePicker } from '@/hooks/useDateTimePicker';
import { moveRangeBound } from '@/lib/reports/report-range';

type Props = { range: DateRange; onChange: (range: DateRange) => void };

export function CustomRangeFields({ range, onChange }: Props): ReactNode {
  const { t, formatDate } = useLocalization();
  const today = useToday();
  const openPicker = useDateTimePicker();

  function pickBound(bound: keyof DateRange): void {
    openPicker({
      title: t(`reports.${bound}`),
      mode: 'date',
      value: range[bound],
      maximumDate: today,
      onSelect: (date) => onChange(moveRangeBound(range, bound, date)),
    });
  }

  return (
    <FieldRow>
      {(['startDate', 'endDate'] as const).map((bound) => (
        <PickerField
          key={bound}
          label={t(`reports.${bound}`)}
          icon="calendar"
          valueText={formatDate(range[bound], 'withYear')}
          onPress={() => pickBound(bound)}
        />
      ))}
    </FieldRow>
  );
}
