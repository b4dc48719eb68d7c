import type { CheckIn } from '@/data/check-in';
import type { DateRange } from '@/data/record';
import { useAppSelector } from '@/hooks/useAppStore';
import type { TherapyMarker } from '@/lib/rules/insights/therapy-markers';
import { getTrailingRange } from '@/lib/rules/time/calendar-date';
import { selectCheckInsInRange } from '@/lib/store/selectors/check-ins';
import { selectTherapyMarkers } from '@/lib/store/selectors/insights';

import { useWindowEndDate } from './useWindowEndDate';
import { useCurrentPet } from '../navigation/CurrentPetContext';

type ChartWindow = { range: DateRange; checkIns: CheckIn[]; markers: TherapyMarker[] };

/** The current pet's last `dayCount` days. */
export function useChartWindow(dayCount: number): ChartWindow {
  const pet = useCurrentPet();
  const range = getTrailingRange(useWindowEndDate(), dayCount);
  const checkIns = useAppSelector((state) => selectCheckInsInRange(state, pet.id, range));
  const markers = useAppSelector((state) => selectTherapyMarkers(state, pet.id, range));
  return { range, checkIns, markers };
}
