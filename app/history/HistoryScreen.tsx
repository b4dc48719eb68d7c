import { type ReactNode, useState } from 'react';

import { AppText } from '@/components/AppText';
import { Screen } from '@/components/Screen';
import { ScreenBody } from '@/components/ScreenBody';
import { ScreenHeader } from '@/components/ScreenHeader';
import { StatTiles } from '@/components/StatTiles';
import { useLocalization } from '@/contexts/LocalizationContext';
import { useToday } from '@/contexts/TodayContext';
import { SCORE_BANDS } from '@/data/check-in';
import { useAppSelector } from '@/hooks/useAppStore';
import { getMonth, getMonthRange } from '@/lib/rules/calendar-date';
import { selectBandCounts } from '@/lib/store/selectors/check-ins';

import { MonthCalendar } from './MonthCalendar';
import { useCurrentPet } from '../navigation/CurrentPetContext';

export function HistoryScreen(): ReactNode {
  const { t } = useLocalization();
  const pet = useCurrentPet();
  const [month, setMonth] = useState(getMonth(useToday()));
  const range = getMonthRange(month);
  const dayCounts = useAppSelector((state) => selectBandCounts(state, pet.id, range));

  return (
    <Screen>
      <ScreenHeader title={t('history.title', { name: pet.name })} />
      <ScreenBody>
        <MonthCalendar month={month} onMonthChange={setMonth} />
        <StatTiles
          tiles={SCORE_BANDS.map((band) => ({
            value: `${dayCounts[band]}`,
            label: t(`history.dayCounts.${band}`, { count: dayCounts[band] }),
            tone: band,
          }))}
        />
        <AppText variant="secondary" color="textSecondary" align="center">
          {t('history.hint')}
        </AppText>
      </ScreenBody>
    </Screen>
  );
}
