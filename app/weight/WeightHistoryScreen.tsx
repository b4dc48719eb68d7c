import type { ReactNode } from 'react';
import { FlatList } from 'react-native';

import { AppText } from '@/components/AppText';
import { Badge } from '@/components/Badge';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { Screen } from '@/components/Screen';
import { ScreenHeader } from '@/components/ScreenHeader';
import { SegmentedControl } from '@/components/SegmentedControl';
import { Column, Row } from '@/components/Stack';
import { StripedRow } from '@/components/StripedRow';
import { SECTION_GAP } from '@/constants/spacing';
import { useLocalization } from '@/contexts/LocalizationContext';
import { useSheet } from '@/contexts/SheetContext';
import { useToday } from '@/contexts/TodayContext';
import { WEIGHT_UNITS, type WeightEntry } from '@/data/weight';
import { useAppDispatch, useAppSelector } from '@/hooks/useAppStore';
import { useScrollContentStyle } from '@/hooks/useScrollContentStyle';
import { formatRelativeDate } from '@/lib/i18n/date-text';
import { formatWeight, formatWeightChange } from '@/lib/i18n/health-text';
import { selectWeights } from '@/lib/store/selectors/health';
import { settingsChanged } from '@/lib/store/settings-slice';

import { WeightSheet } from './WeightSheet';
import { WeightSummary } from './WeightSummary';
import { useCurrentPet } from '../navigation/CurrentPetContext';

function WeightRow({
  entry,
  previousEntry,
}: {
  entry: WeightEntry;
  previousEntry: WeightEntry | undefined;
}): ReactNode {
  const localization = useLocalization();
  const { openSheet } = useSheet();
  const today = useToday();
  const pet = useCurrentPet();
  return (
    <StripedRow tone="info" onPress={() => openSheet(<WeightSheet pet={pet} entry={entry} />)}>
      <Row wrap justify="space-between">
        <Column>
          <AppText variant="secondary" color="textSecondary">
            {formatRelativeDate(entry.date, today, localization)}
          </AppText>
          <AppText variant="button">{formatWeight(entry.weightKg, localization)}</AppText>
        </Column>
        {previousEntry && (
          <Badge
            tone="info"
            label={formatWeightChange(entry.weightKg - previousEntry.weightKg, localization)}
          />
        )}
      </Row>
    </StripedRow>
  );
}

export function WeightHistoryScreen(): ReactNode {
  const { t, weightUnit } = useLocalization();
  const contentStyle = useScrollContentStyle();
  const { openSheet } = useSheet();
  const dispatch = useAppDispatch();
  const pet = useCurrentPet();
  const weights = useAppSelector((state) => selectWeights(state, pet.id));
  const newestFirst = [...weights].reverse();

  const header = (
    <Column gap={SECTION_GAP}>
      <SegmentedControl
        segments={WEIGHT_UNITS.map((value) => ({ value, label: t(`weights.units.${value}`) }))}
        selectedValue={weightUnit}
        onSelect={(value) => dispatch(settingsChanged({ weightUnit: value }))}
      />
      <Card>
        <WeightSummary weights={weights} />
      </Card>
      {!pet.deceasedDate && (
        <Button
          label={t('weights.add')}
          icon="plus"
          onPress={() => openSheet(<WeightSheet pet={pet} />)}
        />
      )}
    </Column>
  );

  return (
    <Screen>
      <ScreenHeader title={t('weights.history')} />
      <FlatList
        data={newestFirst}
        renderItem={({ item, index }) => (
          <WeightRow entry={item} previousEntry={newestFirst.at(index + 1)} />
        )}
        ListHeaderComponent={header}
        contentContainerStyle={contentStyle}
        showsVerticalScrollIndicator={false}
      />
    </Screen>
  );
}
