import upperFirst from 'lodash/upperFirst';
import { type ReactNode, useState } from 'react';
import { FlatList } from 'react-native';

import { AppText } from '@/components/AppText';
import { Screen } from '@/components/Screen';
import { ScreenHeader } from '@/components/ScreenHeader';
import { SectionCaption } from '@/components/SectionCaption';
import { Column } from '@/components/Stack';
import { StatTiles } from '@/components/StatTiles';
import { SECTION_GAP } from '@/constants/spacing';
import { useLocalization } from '@/contexts/LocalizationContext';
import { useToday } from '@/contexts/TodayContext';
import { SCORE_BANDS } from '@/data/check-in';
import { useAppSelector } from '@/hooks/useAppStore';
import { useScrollContentStyle } from '@/hooks/useScrollContentStyle';
import { getLastLivingDate } from '@/lib/rules/age';
import { getMonth, getMonthRange } from '@/lib/rules/time/calendar-date';
import { selectBandCounts } from '@/lib/store/selectors/check-ins';
import { selectTimelineEvents } from '@/lib/store/selectors/timeline';

import { MonthCalendar } from './MonthCalendar';
import { TimelineRow } from './TimelineRow';
import { useCurrentPet } from '../navigation/CurrentPetContext';

export function HistoryScreen(): ReactNode {
  const { t, formatDate } = useLocalization();
  const contentStyle = useScrollContentStyle();
  const today = useToday();
  const pet = useCurrentPet();
  const [month, setMonth] = useState(getMonth(getLastLivingDate(pet, today)));
  const isCurrentMonth = month === getMonth(today);
  const range = getMonthRange(month);
  const dayCounts = useAppSelector((state) => selectBandCounts(state, pet.id, range));
  // A planned dose change or end date is not history yet.
  const pastRange = isCurrentMonth ? { ...range, endDate: today } : range;
  const events = useAppSelector((state) => selectTimelineEvents(state, pet.id, pastRange));

  const header = (
    <Column gap={SECTION_GAP}>
      <MonthCalendar month={month} onMonthChange={setMonth} />
      <StatTiles
        tiles={SCORE_BANDS.map((band) => ({
          value: `${dayCounts[band]}`,
          label: t(`history.dayCounts.${band}`, { count: dayCounts[band] }),
          tone: band,
        }))}
      />
      <SectionCaption
        icon="timeline-text-outline"
        title={
          isCurrentMonth
            ? t('timeline.thisMonth')
            : upperFirst(formatDate(range.startDate, 'month'))
        }
      />
    </Column>
  );

  return (
    <Screen>
      <ScreenHeader title={t('history.title', { name: pet.name })} />
      <FlatList
        data={events}
        renderItem={({ item }) => <TimelineRow event={item} />}
        ListHeaderComponent={header}
        ListEmptyComponent={<AppText color="textSecondary">{t('timeline.empty')}</AppText>}
        contentContainerStyle={[contentStyle, { gap: 12 }]}
        showsVerticalScrollIndicator={false}
      />
    </Screen>
  );
}
