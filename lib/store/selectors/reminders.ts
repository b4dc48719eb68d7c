import type { ReminderPlanInput } from '@/lib/rules/doses/reminder-plan';
import { getCalendarDate } from '@/lib/rules/time/calendar-date';
import type { ZonedTime } from '@/lib/rules/time/wall-clock';

import type { RootState } from '../root-reducer';
import { selectCheckIn } from './check-ins';
import { selectLivingPets } from './pets';
import { selectRecentHistories } from './recent-doses';

export function selectCheckInReminderInput(
  state: RootState,
  today: string,
): ReminderPlanInput['checkIn'] {
  const pets = selectLivingPets(state);
  const time = state.settings.checkInReminder;
  if (!time || pets.length === 0) return undefined;
  return { time, isCompleteToday: pets.every((pet) => selectCheckIn(state, pet.id, today)) };
}

export function selectReminderPlanInput(
  state: RootState,
  time: ZonedTime,
  capacity: number,
): ReminderPlanInput {
  return {
    ...time,
    capacity,
    therapies: selectLivingPets(state).flatMap((pet) =>
      selectRecentHistories(state, pet.id, time.nowMs).map((history) => ({ ...history, pet })),
    ),
    checkIn: selectCheckInReminderInput(state, getCalendarDate(time.nowMs, time.timeZone)),
  };
}
