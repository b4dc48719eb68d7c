import type { ReactNode } from 'react';

import { type StatTile, StatTiles } from '@/components/StatTiles';
import { useLocalization } from '@/contexts/LocalizationContext';
import type { DateRange } from '@/data/record';
import { useAppSelector } from '@/hooks/useAppStore';
import { formatAdherence, NO_VALUE } from '@/lib/i18n/therapy-text';
import { getCurrentRegimen } from '@/lib/rules/regimens';
import type { ZonedTime } from '@/lib/rules/wall-clock';
import { selectDoseSummary } from '@/lib/store/selectors/doses';

import { useCurrentTherapy } from '../../navigation/CurrentTherapyContext';
import { getAdherenceTone } from '../adherence-tone';

export function TherapyStatTiles({
  range,
  time,
}: {
  range: DateRange;
  time: ZonedTime;
}): ReactNode {
  const localization = useLocalization();
  const { t, formatMoney } = localization;
  const { therapy } = useCurrentTherapy();
  const summary = useAppSelector((state) =>
    selectDoseSummary(state, therapy.id, range, time.nowMs),
  );
  const { givenCount, expectedCount, costMinor } = summary;
  const hasSchedule =
    expectedCount > 0 || getCurrentRegimen(therapy, time.nowMs).frequencyType !== 'as_needed';

  const tiles: StatTile[] = [
    { label: t('therapyDetail.givenCount', { count: givenCount }), value: `${givenCount}` },
    {
      label: t('therapyDetail.cost'),
      value: costMinor === undefined ? NO_VALUE : formatMoney(costMinor, therapy.currency),
    },
  ];
  if (hasSchedule) {
    tiles.unshift({
      label: t('therapyDetail.adherence'),
      value: formatAdherence(summary, localization),
      tone: getAdherenceTone(summary),
    });
  }
  return <StatTiles tiles={tiles} />;
}
