import { useToday } from '@/contexts/TodayContext';
import { getLastLivingDate } from '@/lib/rules/age';

import { useCurrentPet } from '../navigation/CurrentPetContext';

/** Today, or the current pet's `deceasedDate`, so that its history stays in view. */
export function useWindowEndDate(): string {
  const today = useToday();
  return getLastLivingDate(useCurrentPet(), today);
}
