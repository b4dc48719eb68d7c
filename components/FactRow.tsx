import type { ReactNode } from 'react';

import { AppText } from './AppText';
import { Row } from './Stack';

/** A label with its value at the trailing edge. */
export function FactRow({ label, value }: { label: string; value: string }): ReactNode {
  return (
    <Row
      wrap
      justify="space-between"
      accessible
      role="group"
      aria-label={`${label}: ${value}`}
      style={{ rowGap: 0 }}
    >
      <AppText variant="label" weight="regular" color="textSecondary">
        {label}
      </AppText>
      <AppText variant="label">{value}</AppText>
    </Row>
  );
}
