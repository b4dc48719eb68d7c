import type { ReactNode } from 'react';

import { Badge } from '@/components/Badge';
import { DOSE_STATUS_ICONS } from '@/constants/icons';
import { useLocalization } from '@/contexts/LocalizationContext';
import type { DoseStatus } from '@/lib/rules/doses/dose-entries';

export function DoseStatusBadge({ status }: { status: DoseStatus }): ReactNode {
  const { t } = useLocalization();
  return <Badge label={t(`doseStatus.${status}`)} {...DOSE_STATUS_ICONS[status]} />;
}
