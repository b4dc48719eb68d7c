import type { ReactElement } from 'react';

import type { InlinePickerProps } from '@/lib/services';

/** The input is uncontrolled, because a partly typed value is invalid and must not be reset. */
export function DateTimeInput({
  mode,
  value,
  minimumDate = '1900-01-01',
  maximumDate = '9999-12-31',
  label,
  localeTag,
  onChange,
}: InlinePickerProps): ReactElement {
  return (
    <input
      className="date-time-input"
      type={mode}
      aria-label={label}
      lang={localeTag}
      defaultValue={value}
      min={minimumDate}
      max={maximumDate}
      required
      onChange={({ target }) => {
        if (target.validity.valid) onChange(target.value);
      }}
    />
  );
}
