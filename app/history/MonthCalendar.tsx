import times from 'lodash/times';
import upperFirst from 'lodash/upperFirst';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Calendar } from 'react-native-calendars';

import { AppText } from '@/components/AppText';
import { Card } from '@/components/Card';
import { IconButton } from '@/components/IconButton';
import { Column, Row } from '@/components/Stack';
import { FIXED_LAYOUT_FONT_SCALE } from '@/constants/typography';
import { useLocalization } from '@/contexts/LocalizationContext';
import { useToday } from '@/contexts/TodayContext';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useCompactLayout } from '@/hooks/useCompactLayout';
import { addMonths, getMonth } from '@/lib/rules/time/calendar-date';

import { CalendarDay } from './CalendarDay';

type Props = { month: string; onMonthChange: (month: string) => void };

const CALENDAR_THEME = { calendarBackground: 'transparent', weekVerticalMargin: 0 };

function WeekdayHeader(): ReactNode {
  const { formatWeekday, deviceLocale } = useLocalization();
  return (
    <Row gap={0} aria-hidden style={styles.weekdays}>
      {times(7, (index) => (
        <Column key={index} grow>
          <AppText
            variant="caption"
            color="textSecondary"
            align="center"
            maxFontSizeMultiplier={FIXED_LAYOUT_FONT_SCALE}
          >
            {formatWeekday(deviceLocale.firstWeekday + index, 'short')}
          </AppText>
        </Column>
      ))}
    </Row>
  );
}

export function MonthCalendar({ month, onMonthChange }: Props): ReactNode {
  const { t, formatDate, deviceLocale } = useLocalization();
  const currentMonth = getMonth(useToday());
  const monthTitle = upperFirst(formatDate(`${month}-01`, 'month'));
  const isCompact = useCompactLayout();
  useAnnouncement(monthTitle);

  return (
    <Card style={[styles.card, isCompact && styles.wideCard]}>
      <Row>
        <IconButton
          icon="chevron-left"
          variant="plain"
          label={t('history.previousMonth')}
          onPress={() => onMonthChange(addMonths(month, -1))}
        />
        <Column grow>
          <AppText variant="heading" align="center" role="heading">
            {monthTitle}
          </AppText>
        </Column>
        <IconButton
          icon="chevron-right"
          variant="plain"
          label={t('history.nextMonth')}
          isDisabled={month >= currentMonth}
          onPress={() => onMonthChange(addMonths(month, 1))}
        />
      </Row>
      {/* Remounted per month: on its own month change, Calendar announces the month in English. */}
      <Calendar
        key={month}
        current={`${month}-01`}
        firstDay={deviceLocale.firstWeekday}
        hideExtraDays
        customHeader={WeekdayHeader}
        dayComponent={CalendarDay}
        theme={CALENDAR_THEME}
        style={styles.calendar}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 4, paddingHorizontal: 10, paddingTop: 10, paddingBottom: 14 },
  // Seven touch targets need 308 of a narrow phone's 320 points.
  wideCard: { marginHorizontal: -16, paddingHorizontal: 2 },
  calendar: { paddingLeft: 0, paddingRight: 0 },
  weekdays: { paddingBottom: 4 },
});
