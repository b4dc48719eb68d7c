import type { ReactNode } from 'react';
import {
  type Control,
  type FieldPath,
  type FieldPathValue,
  type FieldValues,
  useController,
} from 'react-hook-form';

import { Chip } from './Chip';
import { Row } from './Stack';

type Options<Value> = { label: string; options: { value: Value; label: string }[] };

type SelectorProps<Value> = Options<Value> & {
  selectedValue: Value;
  onSelect: (value: Value) => void;
};

type FieldProps<Values extends FieldValues, Name extends FieldPath<Values>, Output> = Options<
  FieldPathValue<Values, Name>
> & {
  control: Control<Values, unknown, Output>;
  name: Name;
};

/** A single choice among wrapping chips. */
export function ChipSelector<Value>({
  label,
  options,
  selectedValue,
  onSelect,
}: SelectorProps<Value>): ReactNode {
  return (
    <Row wrap role="radiogroup" aria-label={label}>
      {options.map((option) => (
        <Chip
          key={option.label}
          role="radio"
          label={option.label}
          isSelected={option.value === selectedValue}
          onPress={() => onSelect(option.value)}
        />
      ))}
    </Row>
  );
}

/** A `ChipSelector` bound to one field of a form. */
export function ChipField<Values extends FieldValues, Name extends FieldPath<Values>, Output>({
  control,
  name,
  ...options
}: FieldProps<Values, Name, Output>): ReactNode {
  const { field } = useController({ control, name });
  return <ChipSelector {...options} selectedValue={field.value} onSelect={field.onChange} />;
}
