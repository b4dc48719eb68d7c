import type { ReactNode } from 'react';

import { AppText } from '@/components/AppText';
import { Card } from '@/components/Card';
import { SectionCaption } from '@/components/SectionCaption';
import { useLocalization } from '@/contexts/LocalizationContext';
import { useToday } from '@/contexts/TodayContext';
import { useAppSelector } from '@/hooks/useAppStore';
import { getDoseEntryKey } from '@/lib/rules/doses/dose-entries';
import { isAvailableAsNeeded } from '@/lib/rules/therapies/regimens';
import type { ZonedTime } from '@/lib/rules/time/wall-clock';
import { selectDoseLogEntries } from '@/lib/store/selectors/doses';

import { type DoseRangeKey, getDoseRange } from './dose-range';
import { DoseLogRow } from '../../doses/DoseLogRow';
import { LogDoseButton } from '../../doses/LogDoseButton';
import { useCurrentTherapy } from '../../navigation/CurrentTherapyContext';
import { useAppNavigation } from '../../navigation/useAppNavigation';

const MAX_ROW_COUNT = 3;

export function DoseLogCard({
  rangeKey,
  time,
}: {
  rangeKey: DoseRangeKey;
  time: ZonedTime;
}): ReactNode {
  const { t } = useLocalization();
  const navigation = useAppNavigation();
  const { therapy } = useCurrentTherapy();
  const range = getDoseRange(rangeKey, useToday());
  const entries = useAppSelector((state) =>
    selectDoseLogEntries(state, therapy.id, range, time.nowMs),
  );
  const seeAllAction = {
    label: t('common.seeAll'),
    onPress: () =>
      navigation.navigate('DoseLog', { petId: therapy.petId, therapyId: therapy.id, rangeKey }),
  };

  return (
    <Card>
      <SectionCaption
        icon="clipboard-text-clock-outline"
        title={t('therapyDetail.doseLog')}
        action={entries.length > MAX_ROW_COUNT ? seeAllAction : undefined}
      />
      {entries.slice(0, MAX_ROW_COUNT).map((entry) => (
        <DoseLogRow key={getDoseEntryKey(entry)} therapy={therapy} entry={entry} time={time} />
      ))}
      {entries.length === 0 && (
        <AppText color="textSecondary">{t('therapyDetail.noDoses')}</AppText>
      )}
      {isAvailableAsNeeded(therapy, time.nowMs) && <LogDoseButton therapy={therapy} />}
    </Card>
  );
}
