import type { ReactNode } from 'react';
import {
  type Control,
  type FieldPathByValue,
  type FieldValues,
  useController,
} from 'react-hook-form';

import { useLocalization } from '@/contexts/LocalizationContext';
import { useDateTimePicker } from '@/hooks/useDateTimePicker';

import { PickerField } from './PickerField';

type Props<Values extends FieldValues, Output> = {
  control: Control<Values, unknown, Output>;
  /** A field that holds `HH:mm`. */
  name: FieldPathByValue<Values, string>;
  label: string;
};

export function TimeField<Values extends FieldValues, Output>({
  control,
  name,
  label,
}: Props<Values, Output>): ReactNode {
  const { formatTime } = useLocalization();
  const openPicker = useDateTimePicker();
  const { field, fieldState } = useController({ control, name });
  return (
    <PickerField
      label={label}
      icon="clock-outline"
      valueText={formatTime(field.value)}
      error={fieldState.error?.message}
      onPress={() =>
        openPicker({ title: label, mode: 'time', value: field.value, onSelect: field.onChange })
      }
    />
  );
}
