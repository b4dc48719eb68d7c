import { getCalendarDate } from '@/lib/rules/calendar-date';
import type { ReminderPlanInput } from '@/lib/rules/reminder-plan';
import type { ZonedTime } from '@/lib/rules/wall-clock';

import type { RootState } from '../root-reducer';
import { selectCheckIn } from './check-ins';
import { selectLivingPets } from './pets';
import { selectTherapyHistories } from './therapies';

export function selectReminderPlanInput(
  state: RootState,
  time: ZonedTime,
  capacity: number,
): ReminderPlanInput {
  const pets = selectLivingPets(state);
  const today = getCalendarDate(time.nowMs, time.timeZone);
  const { checkInReminder } = state.settings;
  const isCompleteToday = pets.every((pet) => selectCheckIn(state, pet.id, today));
  return {
    ...time,
    capacity,
    therapies: pets.flatMap((pet) =>
      selectTherapyHistories(state, pet.id).map((history) => ({ ...history, pet })),
    ),
    checkIn:
      checkInReminder && pets.length > 0 ? { time: checkInReminder, isCompleteToday } : undefined,
  };
}
