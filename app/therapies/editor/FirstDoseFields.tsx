import type { ReactNode } from 'react';
import { useController } from 'react-hook-form';

import { ChipSelector } from '@/components/ChipSelector';
import { PickerField } from '@/components/PickerField';
import { Column } from '@/components/Stack';
import { SECTION_GAP } from '@/constants/spacing';
import { useLocalization } from '@/contexts/LocalizationContext';
import { useToday } from '@/contexts/TodayContext';
import type { Therapy } from '@/data/therapy';
import { useDateTimePicker } from '@/hooks/useDateTimePicker';
import type { TherapyFormValues } from '@/lib/forms/therapy-form-values';
import { getRegimenAt } from '@/lib/rules/therapies/regimens';
import { getLocalDateTime, splitDateTime } from '@/lib/rules/time/wall-clock';

type Props = { therapy: Therapy; firstDoseMs: number };

/** Lets the owner choose the dose with which the edited schedule continues. */
export function FirstDoseFields({ therapy, firstDoseMs }: Props): ReactNode {
  const { t, formatDate, formatTime } = useLocalization();
  const today = useToday();
  const openPicker = useDateTimePicker();
  const { field } = useController<TherapyFormValues, 'firstDoseDateTime'>({
    name: 'firstDoseDateTime',
  });
  const { frequencyType, reminderTimes, timeZone } = getRegimenAt(therapy, firstDoseMs);
  const { date, time } = splitDateTime(getLocalDateTime(firstDoseMs, timeZone));
  const dateLabel = t('therapyEditor.firstDoseDate');
  const timeLabel = t('therapyEditor.firstDoseTime');

  const selectDate = (selectedDate: string): void => field.onChange(`${selectedDate}T${time}`);
  const selectTime = (selectedTime: string): void => field.onChange(`${date}T${selectedTime}`);

  return (
    <Column gap={SECTION_GAP} style={{ paddingTop: 4 }}>
      <PickerField
        label={dateLabel}
        icon="calendar"
        valueText={formatDate(date, 'withWeekday')}
        onPress={() =>
          openPicker({
            title: dateLabel,
            mode: 'date',
            value: date,
            minimumDate: today,
            onSelect: selectDate,
          })
        }
      />
      {frequencyType === 'every_n_hours' && (
        <PickerField
          label={timeLabel}
          icon="clock-outline"
          valueText={formatTime(time)}
          onPress={() =>
            openPicker({ title: timeLabel, mode: 'time', value: time, onSelect: selectTime })
          }
        />
      )}
      {frequencyType === 'twice_daily' && (
        <ChipSelector
          label={timeLabel}
          options={reminderTimes.map((value) => ({ value, label: formatTime(value) }))}
          selectedValue={time}
          onSelect={selectTime}
        />
      )}
    </Column>
  );
}
