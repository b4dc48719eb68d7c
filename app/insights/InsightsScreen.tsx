import { type ReactNode, useState } from 'react';

import { Disclaimer } from '@/components/Disclaimer';
import { ScreenBody } from '@/components/ScreenBody';
import { useAppSelector } from '@/hooks/useAppStore';
import { MIN_INSIGHT_CHECK_IN_COUNT } from '@/lib/rules/check-in-history';
import { selectCheckIns } from '@/lib/store/selectors/check-ins';

import { CorrelationListCard } from './CorrelationListCard';
import { InsightsProgress } from './InsightsProgress';
import { MeasuresCard } from './MeasuresCard';
import { TrendCard } from './TrendCard';
import { WeekdayCard } from './WeekdayCard';
import { WINDOW_DAY_COUNTS, WindowSelector } from './WindowSelector';
import { useCurrentPet } from '../navigation/CurrentPetContext';

export function InsightsScreen(): ReactNode {
  const petId = useCurrentPet().id;
  const [dayCount, setDayCount] = useState(WINDOW_DAY_COUNTS.medium);
  const checkInCount = useAppSelector((state) => selectCheckIns(state, petId).length);

  if (checkInCount < MIN_INSIGHT_CHECK_IN_COUNT) {
    return (
      <ScreenBody>
        <InsightsProgress checkInCount={checkInCount} />
      </ScreenBody>
    );
  }

  return (
    <ScreenBody>
      <WindowSelector dayCount={dayCount} onSelect={setDayCount} />
      <TrendCard dayCount={dayCount} />
      <MeasuresCard dayCount={dayCount} />
      <CorrelationListCard />
      <WeekdayCard dayCount={Math.max(dayCount, WINDOW_DAY_COUNTS.medium)} />
      <Disclaimer align="center" />
    </ScreenBody>
  );
}
