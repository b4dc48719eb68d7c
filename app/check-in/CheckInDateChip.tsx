import type { ReactNode } from 'react';

import { AppText } from '@/components/AppText';
import { Chip } from '@/components/Chip';
import { ChoiceSheet } from '@/components/ChoiceSheet';
import { Column } from '@/components/Stack';
import { FIXED_LAYOUT_FONT_SCALE } from '@/constants/typography';
import { useLocalization } from '@/contexts/LocalizationContext';
import { useSheet } from '@/contexts/SheetContext';
import { useToday } from '@/contexts/TodayContext';
import { useAppStore } from '@/hooks/useAppStore';
import { formatNamedDate } from '@/lib/i18n/date-text';
import { formatTotal } from '@/lib/i18n/score-text';
import { getCreatableRange } from '@/lib/rules/check-in-history';
import { listDates } from '@/lib/rules/time/calendar-date';
import { selectCheckIn } from '@/lib/store/selectors/check-ins';

import { useCurrentPet } from '../navigation/CurrentPetContext';

type Props = { date: string; onSelect: (date: string) => void };

export function CheckInDateChip({ date, onSelect }: Props): ReactNode {
  const localization = useLocalization();
  const { t } = localization;
  const { openSheet } = useSheet();
  const today = useToday();
  const store = useAppStore();
  const { id: petId, deceasedDate } = useCurrentPet();
  const label = formatNamedDate(date, today, localization);
  if (deceasedDate) {
    return (
      <AppText variant="label" align="center">
        {label}
      </AppText>
    );
  }

  function openDateSheet(): void {
    const choices = listDates(getCreatableRange(today))
      .reverse()
      .map((value) => {
        const checkIn = selectCheckIn(store.getState(), petId, value);
        return {
          value,
          label: formatNamedDate(value, today, localization),
          detail: checkIn && formatTotal(checkIn.total, t),
        };
      });
    openSheet(
      <ChoiceSheet
        title={t('checkIn.chooseDate')}
        choices={choices}
        selectedValue={date}
        onSelect={onSelect}
      />,
    );
  }

  return (
    <Column align="center">
      <Chip
        label={label}
        accessibilityLabel={t('checkIn.dateLabel', { date: label })}
        maxFontSizeMultiplier={FIXED_LAYOUT_FONT_SCALE}
        trailingIcon="chevron-down"
        onPress={openDateSheet}
      />
    </Column>
  );
}
