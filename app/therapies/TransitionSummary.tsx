import type { ReactNode } from 'react';

import { FactRow } from '@/components/FactRow';
import { Column } from '@/components/Stack';
import { useLocalization } from '@/contexts/LocalizationContext';
import { formatDuration, formatRelativeDateTime } from '@/lib/i18n/date-text';
import type { DoseTransition } from '@/lib/rules/therapies/first-dose';
import type { ZonedTime } from '@/lib/rules/time/wall-clock';

type Props = { transition: DoseTransition; time: ZonedTime };

export function TransitionSummary({
  transition: { previousDoseMs, firstDoseMs },
  time,
}: Props): ReactNode {
  const localization = useLocalization();
  const { t } = localization;
  const hasPrevious = previousDoseMs !== undefined;
  const hasFirst = firstDoseMs !== undefined;

  return (
    <Column gap={4}>
      {hasPrevious && (
        <FactRow
          label={
            previousDoseMs > time.nowMs ? t('transition.lastUnchanged') : t('transition.previous')
          }
          value={formatRelativeDateTime(previousDoseMs, time, localization)}
        />
      )}
      {hasFirst && (
        <FactRow
          label={t('transition.first')}
          value={formatRelativeDateTime(firstDoseMs, time, localization)}
        />
      )}
      {hasPrevious && hasFirst && (
        <FactRow
          label={t('transition.gap')}
          value={formatDuration(firstDoseMs - previousDoseMs, localization)}
        />
      )}
    </Column>
  );
}
