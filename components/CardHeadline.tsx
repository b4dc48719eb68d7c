import type { ReactNode } from 'react';

import { AppText } from './AppText';
import { Column } from './Stack';

type Props = { title: string; detail?: string; variant?: 'subtitle' | 'heading' };

/** The main sentence of a card, with an optional `detail` line below it. */
export function CardHeadline({ title, detail, variant = 'heading' }: Props): ReactNode {
  return (
    <Column gap={2}>
      <AppText variant={variant}>{title}</AppText>
      {detail !== undefined && (
        <AppText variant="secondary" color="textSecondary">
          {detail}
        </AppText>
      )}
    </Column>
  );
}
