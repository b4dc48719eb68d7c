import { shallowEqual } from 'react-redux';

import { useToday } from '@/contexts/TodayContext';
import type { Pet } from '@/data/pet';
import type { DateRange } from '@/data/record';
import { useAppSelector } from '@/hooks/useAppStore';
import type { RangePreset } from '@/lib/reports/report-range';
import { selectPresetRange } from '@/lib/store/selectors/reports';

/** The result keeps its identity until one of its dates changes. */
export function usePresetRange(pet: Pet, preset: RangePreset): DateRange {
  const today = useToday();
  return useAppSelector((state) => selectPresetRange(state, pet, preset, today), shallowEqual);
}
