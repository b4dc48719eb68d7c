import type { ReactNode } from 'react';

import { useLocalization } from '@/contexts/LocalizationContext';
import { getScoreBand } from '@/lib/rules/scores';

import { Badge } from './Badge';

export function BandBadge({ total }: { total: number }): ReactNode {
  const { t } = useLocalization();
  const band = getScoreBand(total);
  return <Badge label={t(`bands.${band}`)} tone={band} />;
}
