import sortBy from 'lodash/sortBy';

import type { DateRange } from '@/data/record';
import type { Regimen, Therapy } from '@/data/therapy';

import { isSameFrequency, isSameQuantity } from '../therapies/regimens';
import { isDateInRange } from '../time/calendar-date';

export type TherapyMarker = {
  /** A restart after a pause is a `start` too. */
  type: 'start' | 'dose_change';
  date: string;
  therapy: Therapy;
  /** The regimen in force at the end of `date`. */
  regimen: Regimen;
};

/** Cost, times of day and time zone are not part of the dose. */
function isSameDose(left: Regimen, right: Regimen): boolean {
  return isSameQuantity(left, right) && isSameFrequency(left, right);
}

function listMarkersOfTherapy(therapy: Therapy): TherapyMarker[] {
  const { regimens, startDate, endDate } = therapy;
  const steps = regimens
    .map((regimen) => ({
      therapy,
      regimen,
      date: regimen.effectiveDate > startDate ? regimen.effectiveDate : startDate,
    }))
    // Of several edits on one date, the last counts.
    .filter(({ date }, index, allSteps) => date !== allSteps.at(index + 1)?.date)
    .filter(({ date }) => !endDate || date <= endDate);

  return steps.flatMap((step, index): TherapyMarker[] => {
    if (index === 0 || steps[index - 1].regimen.stoppedAt) return [{ ...step, type: 'start' }];
    if (isSameDose(steps[index - 1].regimen, step.regimen)) return [];
    return [{ ...step, type: 'dose_change' }];
  });
}

/** The starts and dose changes in `range`, ascending by date. At most one per therapy and date. */
export function listTherapyMarkers(therapies: Therapy[], range: DateRange): TherapyMarker[] {
  const markers = therapies.flatMap(listMarkersOfTherapy);
  return sortBy(
    markers.filter(({ date }) => isDateInRange(date, range)),
    'date',
  );
}
