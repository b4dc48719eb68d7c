import type { ReactNode } from 'react';
import { FlatList } from 'react-native';

import { AppText } from '@/components/AppText';
import { Screen } from '@/components/Screen';
import { ScreenHeader } from '@/components/ScreenHeader';
import { Column } from '@/components/Stack';
import { SECTION_GAP } from '@/constants/spacing';
import { useLocalization } from '@/contexts/LocalizationContext';
import { useToday } from '@/contexts/TodayContext';
import { useAppSelector } from '@/hooks/useAppStore';
import { useCurrentTime } from '@/hooks/useCurrentTime';
import { useScrollContentStyle } from '@/hooks/useScrollContentStyle';
import { getDoseEntryKey } from '@/lib/rules/doses/dose-entries';
import { selectDoseLogEntries } from '@/lib/store/selectors/doses';

import { getDoseRange } from './dose-range';
import { DoseRangeSelector } from './DoseRangeSelector';
import { TherapyStatTiles } from './TherapyStatTiles';
import { DoseLogRow } from '../../doses/DoseLogRow';
import { useCurrentTherapy } from '../../navigation/CurrentTherapyContext';
import type { ScreenProps } from '../../navigation/routes';

export function DoseLogScreen({ route, navigation }: ScreenProps<'DoseLog'>): ReactNode {
  const { t } = useLocalization();
  const contentStyle = useScrollContentStyle();
  const time = useCurrentTime();
  const { therapy } = useCurrentTherapy();
  const range = getDoseRange(route.params.rangeKey, useToday());
  const entries = useAppSelector((state) =>
    selectDoseLogEntries(state, therapy.id, range, time.nowMs),
  );

  return (
    <Screen>
      <ScreenHeader title={therapy.name} />
      <FlatList
        data={entries}
        keyExtractor={getDoseEntryKey}
        renderItem={({ item }) => <DoseLogRow therapy={therapy} entry={item} time={time} />}
        ListHeaderComponent={
          <Column gap={SECTION_GAP}>
            <DoseRangeSelector
              rangeKey={route.params.rangeKey}
              onSelect={(rangeKey) => navigation.setParams({ rangeKey })}
            />
            <TherapyStatTiles range={range} time={time} />
          </Column>
        }
        ListEmptyComponent={
          <AppText color="textSecondary" align="center">
            {t('therapyDetail.noDoses')}
          </AppText>
        }
        contentContainerStyle={contentStyle}
      />
    </Screen>
  );
}
