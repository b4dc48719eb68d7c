import type { ReactNode } from 'react';

import { Badge } from '@/components/Badge';
import { IconLabel } from '@/components/IconLabel';
import { Row } from '@/components/Stack';
import { useLocalization } from '@/contexts/LocalizationContext';
import { useAppSelector } from '@/hooks/useAppStore';
import { useCurrentTime } from '@/hooks/useCurrentTime';
import { formatClockTime } from '@/lib/i18n/date-text';
import type { DoseEntry, DoseStatus } from '@/lib/rules/doses/dose-entries';
import { selectTodayDoses } from '@/lib/store/selectors/doses';

/** The status of today's doses on a pet's card, by priority: due, missed, upcoming. */
export function DueHint({ petId }: { petId: string }): ReactNode {
  const localization = useLocalization();
  const { t } = localization;
  const time = useCurrentTime();
  const doses = useAppSelector((state) => selectTodayDoses(state, petId, time));

  function findEntry(status: DoseStatus): DoseEntry | undefined {
    return doses.find(({ entry }) => entry.status === status)?.entry;
  }

  if (findEntry('due'))
    return (
      <Row>
        <Badge icon="pill" tone="fair" label={t('doseStatus.due')} />
      </Row>
    );
  if (findEntry('missed'))
    return <IconLabel icon="pill" iconColor="poor" text={t('doses.missedHint')} />;
  const nextEntry = findEntry('upcoming');
  if (!nextEntry) return null;
  return (
    <IconLabel
      icon="pill"
      text={t('doses.nextHint', {
        time: formatClockTime(nextEntry.timeMs, time.timeZone, localization),
      })}
    />
  );
}
