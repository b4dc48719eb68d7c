import type { ReactNode } from 'react';

import { Chip } from './Chip';
import { Row } from './Stack';

export type ChipOptions<Value> = { label: string; options: { value: Value; label: string }[] };

type Props<Value> = ChipOptions<Value> & {
  selectedValue: Value;
  onSelect: (value: Value) => void;
};

/** A single choice among wrapping chips. */
export function ChipSelector<Value>({
  label,
  options,
  selectedValue,
  onSelect,
}: Props<Value>): ReactNode {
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
