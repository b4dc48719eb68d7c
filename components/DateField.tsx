import type { ReactNode } from 'react';
import {
  type Control,
  type FieldPathByValue,
  type FieldValues,
  useController,
} from 'react-hook-form';

import { useLocalization } from '@/contexts/LocalizationContext';
import { useToday } from '@/contexts/TodayContext';
import { RECORD_DATE_RANGE } from '@/data/record';
import { useDateTimePicker } from '@/hooks/useDateTimePicker';

import { PickerField } from './PickerField';

type Props<Values extends FieldValues, Output> = {
  control: Control<Values, unknown, Output>;
  /** A field that holds `YYYY-MM-DD`, or an empty string for no date. */
  name: FieldPathByValue<Values, string>;
  label: string;
  /** Where the picker opens while the field is empty. Defaults to today. */
  initialDate?: string;
  minimumDate?: string;
  maximumDate?: string;
  isOptional?: boolean;
};

export function DateField<Values extends FieldValues, Output>({
  control,
  name,
  label,
  initialDate,
  minimumDate = RECORD_DATE_RANGE.startDate,
  maximumDate = RECORD_DATE_RANGE.endDate,
  isOptional = false,
}: Props<Values, Output>): ReactNode {
  const { formatDate } = useLocalization();
  const today = useToday();
  const openPicker = useDateTimePicker();
  const { field, fieldState } = useController({ control, name });

  return (
    <PickerField
      label={label}
      icon="calendar"
      valueText={field.value ? formatDate(field.value, 'withYear') : ''}
      error={fieldState.error?.message}
      onClear={isOptional ? () => field.onChange('') : undefined}
      onPress={() =>
        openPicker({
          title: label,
          mode: 'date',
          value: field.value || (initialDate ?? today),
          minimumDate,
          maximumDate,
          onSelect: field.onChange,
        })
      }
    />
  );
}
