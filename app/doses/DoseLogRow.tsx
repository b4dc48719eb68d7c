import type { ReactNode } from 'react';

import { EntryRow } from '@/components/EntryRow';
import { useLocalization } from '@/contexts/LocalizationContext';
import { useSheet } from '@/contexts/SheetContext';
import type { Therapy } from '@/data/therapy';
import { formatClockTime, formatRelativeDateTime } from '@/lib/i18n/date-text';
import { joinDetails } from '@/lib/i18n/join-details';
import { formatDoseQuantity } from '@/lib/i18n/therapy-text';
import type { DoseEntry } from '@/lib/rules/doses/dose-entries';
import type { ZonedTime } from '@/lib/rules/time/wall-clock';

import { DoseSheet } from './DoseSheet';
import { DoseStatusBadge } from './DoseStatusBadge';

type Props = { therapy: Therapy; entry: DoseEntry; time: ZonedTime };

export function DoseLogRow({ therapy, entry, time }: Props): ReactNode {
  const localization = useLocalization();
  const { t } = localization;
  const { openSheet } = useSheet();
  const { scheduledAt, givenAt, note } = entry.log ?? {};

  return (
    <EntryRow
      title={formatRelativeDateTime(entry.timeMs, time, localization)}
      detail={joinDetails([
        formatDoseQuantity(entry.quantity, localization),
        scheduledAt &&
          givenAt &&
          t('doses.givenAt', {
            time: formatClockTime(Date.parse(givenAt), time.timeZone, localization),
          }),
        entry.isLoggedTwice && t('doses.loggedTwice'),
        note,
      ])}
      onPress={() => openSheet(<DoseSheet therapy={therapy} entry={entry} />)}
    >
      <DoseStatusBadge status={entry.status} />
    </EntryRow>
  );
}
