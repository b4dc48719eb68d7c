import { createSelector } from '@reduxjs/toolkit';

import type { DateRange } from '@/data/record';
import { listTimelineEvents } from '@/lib/rules/timeline';

import type { RootState } from '../root-reducer';
import { selectAlerts } from './alerts';
import { selectCheckIns } from './check-ins';
import { selectSymptoms, selectWeights } from './health';
import { selectEffectiveTherapies, selectSideEffects } from './therapies';

/** It reads nearly every table, so the whole state is its input. */
export const selectTimelineEvents = createSelector(
  [
    (state: RootState) => state,
    (_state: RootState, petId: string) => petId,
    (_state: RootState, _petId: string, range: DateRange) => range.startDate,
    (_state: RootState, _petId: string, range: DateRange) => range.endDate,
  ],
  (state, petId, startDate, endDate) => {
    const sources = {
      checkIns: selectCheckIns(state, petId),
      symptoms: selectSymptoms(state, petId),
      weights: selectWeights(state, petId),
      alerts: selectAlerts(state, petId),
      therapies: selectEffectiveTherapies(state, petId).map((therapy) => ({
        therapy,
        sideEffects: selectSideEffects(state, therapy.id),
      })),
    };
    return listTimelineEvents(sources, { startDate, endDate });
  },
);
