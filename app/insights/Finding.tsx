import type { ReactNode } from 'react';

import { AppText } from '@/components/AppText';
import { Column } from '@/components/Stack';

type Props = { title: string; detail?: string; variant?: 'subtitle' | 'heading' };

/** The plain statement that precedes a card's chart. */
export function Finding({ title, detail, variant = 'heading' }: Props): ReactNode {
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
