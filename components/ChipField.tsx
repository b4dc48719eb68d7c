import type { ReactNode } from 'react';
import {
  type Control,
  type FieldPath,
  type FieldPathValue,
  type FieldValues,
  useController,
} from 'react-hook-form';

import { ChipSelector, type ChipOptions } from './ChipSelector';

type Props<Values extends FieldValues, Name extends FieldPath<Values>, Output> = ChipOptions<
  FieldPathValue<Values, Name>
> & {
  control: Control<Values, unknown, Output>;
  name: Name;
};

/** A `ChipSelector` bound to one field of a form. */
export function ChipField<Values extends FieldValues, Name extends FieldPath<Values>, Output>({
  control,
  name,
  ...options
}: Props<Values, Name, Output>): ReactNode {
  const { field } = useController({ control, name });
  return <ChipSelector {...options} selectedValue={field.value} onSelect={field.onChange} />;
}
