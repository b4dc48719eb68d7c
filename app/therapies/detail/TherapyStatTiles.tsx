import type { ReactNode } from 'react';

import { type StatTile, StatTiles } from '@/components/StatTiles';
import { useLocalization } from '@/contexts/LocalizationContext';
import type { DateRange } from '@/data/record';
import { useAppSelector } from '@/hooks/useAppStore';
import { formatDifference } from '@/lib/i18n/insight-text';
import { formatAdherence, NO_VALUE } from '@/lib/i18n/therapy-text';
import type { TherapyCorrelation } from '@/lib/rules/insights/therapy-correlation';
import { getCurrentRegimen } from '@/lib/rules/therapies/regimens';
import type { ZonedTime } from '@/lib/rules/time/wall-clock';
import { selectDoseSummary } from '@/lib/store/selectors/doses';

import { getChangeTone } from '../../insights/change-tone';
import { useCurrentTherapy } from '../../navigation/CurrentTherapyContext';
import { getAdherenceTone } from '../adherence-tone';

type Props = {
  range: DateRange;
  time: ZonedTime;
  /** Shows the score change in place of a scheduled therapy's dose count. */
  correlation?: TherapyCorrelation;
};

export function TherapyStatTiles({ range, time, correlation }: Props): ReactNode {
  const localization = useLocalization();
  const { t, formatMoney } = localization;
  const { therapy } = useCurrentTherapy();
  const summary = useAppSelector((state) =>
    selectDoseSummary(state, therapy.id, range, time.nowMs),
  );
  const { givenCount, expectedCount, costMinor } = summary;
  const hasSchedule =
    expectedCount > 0 || getCurrentRegimen(therapy, time.nowMs).frequencyType !== 'as_needed';
  const change = correlation?.status === 'available' ? correlation.total : undefined;

  const tiles: StatTile[] = [
    correlation && hasSchedule
      ? {
          label: t('therapyDetail.scoreChange'),
          value: change ? formatDifference(change, localization) : NO_VALUE,
          tone: change ? getChangeTone(change) : 'neutral',
        }
      : { label: t('therapyDetail.givenCount', { count: givenCount }), value: `${givenCount}` },
    {
      label: t('therapyDetail.cost'),
      value: costMinor === undefined ? NO_VALUE : formatMoney(costMinor, therapy.currency),
      tone: costMinor === undefined ? 'neutral' : 'good',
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
