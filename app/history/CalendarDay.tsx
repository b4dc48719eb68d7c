import type { ComponentProps, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { DateData } from 'react-native-calendars';

import { AppText } from '@/components/AppText';
import { Touchable } from '@/components/Touchable';
import { FIXED_LAYOUT_FONT_SCALE } from '@/constants/typography';
import { useLocalization } from '@/contexts/LocalizationContext';
import { useToday } from '@/contexts/TodayContext';
import { useAppSelector } from '@/hooks/useAppStore';
import { useTheme } from '@/hooks/useTheme';
import { formatTotal } from '@/lib/i18n/score-text';
import { getCreatableRange } from '@/lib/rules/check-in-history';
import { getScoreBand } from '@/lib/rules/scores';
import { isDateInRange } from '@/lib/rules/time/calendar-date';
import { selectCheckIn } from '@/lib/store/selectors/check-ins';

import { useCurrentPet } from '../navigation/CurrentPetContext';
import { useAppNavigation } from '../navigation/useAppNavigation';

function CellText(props: ComponentProps<typeof AppText>): ReactNode {
  return <AppText variant="caption" maxFontSizeMultiplier={FIXED_LAYOUT_FONT_SCALE} {...props} />;
}

export function CalendarDay(props: { date?: DateData }): ReactNode {
  const { t, formatDate } = useLocalization();
  const { colors, tints } = useTheme();
  const navigation = useAppNavigation();
  const today = useToday();
  const { id: petId, deceasedDate } = useCurrentPet();
  // Calendar always passes `date`, although its types declare the prop as optional.
  const { dateString: date, day } = props.date as DateData;
  const total = useAppSelector((state) => selectCheckIn(state, petId, date)?.total);
  const hasCheckIn = total !== undefined;
  const isCreatable = !deceasedDate && isDateInRange(date, getCreatableRange(today));

  if (!hasCheckIn && !isCreatable) {
    return (
      <View style={styles.slot} aria-hidden>
        <View style={styles.cell}>
          <CellText color="textDisabled">{day}</CellText>
        </View>
      </View>
    );
  }

  const tone = hasCheckIn ? getScoreBand(total) : 'neutral';
  return (
    <Touchable
      aria-label={`${formatDate(date, 'long')}: ${hasCheckIn ? formatTotal(total, t) : t('history.addCheckIn')}`}
      onPress={() => navigation.navigate('CheckIn', { petId, date })}
      style={styles.slot}
    >
      <View
        style={[
          styles.cell,
          { backgroundColor: tints[tone] },
          date === today && { borderWidth: 2, borderColor: colors.accent },
        ]}
      >
        <CellText color={tone}>{day}</CellText>
        <CellText variant="label" weight="semibold" color={tone}>
          {total ?? '+'}
        </CellText>
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  slot: { alignSelf: 'stretch', padding: 2 },
  cell: { height: 50, alignItems: 'center', justifyContent: 'center', borderRadius: 14 },
});
