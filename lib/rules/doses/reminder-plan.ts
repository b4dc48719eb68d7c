import sortBy from 'lodash/sortBy';
import times from 'lodash/times';

import type { Pet } from '@/data/pet';
import type { Reminder, ReminderSubject } from '@/data/reminder';

import { findDoseEntry, listUnloggedDoses } from './dose-entries';
import type { TherapyHistory } from './dose-logs';
import {
  getDoseTimestamp,
  listNextDoses,
  type ScheduledDose,
  SEARCH_DURATIONS_MS,
} from '../dose-schedule';
import { formatTimestamp } from '../records';
import { isSameQuantity } from '../therapies/regimens';
import { addDays, getCalendarDate } from '../time/calendar-date';
import { DAY_MS, DAYS_PER_WEEK } from '../time/durations';
import { resolveDateTime } from '../time/wall-clock';

/** An older notification is removed, because a `PetTherapy` may lack the log that answers it. */
const MAX_NOTIFICATION_AGE_MS = 21 * DAY_MS;

/** `logs` may omit those from before the previous month. */
type PetTherapy = TherapyHistory & { pet: Pet };

export type ReminderPlanInput = {
  therapies: PetTherapy[];
  /** Absent when the check-in reminder is off or there is no pet to check in. */
  checkIn?: { time: string; isCompleteToday: boolean };
  nowMs: number;
  timeZone: string;
  /** How many notifications the platform keeps pending. */
  capacity: number;
};

type PetDose = { source: PetTherapy; dose: ScheduledDose };

function createDoseReminder({ source: { pet, therapy }, dose }: PetDose): Reminder {
  const scheduledAt = getDoseTimestamp(dose);
  return {
    id: `dose:${therapy.id}:${scheduledAt}`,
    fireAt: scheduledAt,
    repeat: null,
    subject: {
      kind: 'dose',
      petId: pet.id,
      petName: pet.name,
      therapyId: therapy.id,
      therapyName: therapy.name,
      scheduledAt,
      doseAmount: dose.regimen.doseAmount,
      doseUnit: dose.regimen.doseUnit,
    },
  };
}

function createRenewalReminder(timeMs: number): Reminder {
  return {
    id: `renewal:${formatTimestamp(timeMs)}`,
    fireAt: formatTimestamp(timeMs),
    repeat: null,
    subject: { kind: 'renewal' },
  };
}

/** If doses remain beyond the plan, a renewal reminder replaces the first of them. */
function planDoseReminders(therapies: PetTherapy[], nowMs: number, capacity: number): Reminder[] {
  let doses: PetDose[] = [];
  let endMs = nowMs;
  for (const durationMs of SEARCH_DURATIONS_MS) {
    const span = { startMs: endMs + 1, endMs: nowMs + durationMs + 1 };
    const addedDoses = therapies.flatMap((source) =>
      listUnloggedDoses(source, span).map((dose) => ({ source, dose })),
    );
    doses = doses.concat(addedDoses.sort((left, right) => left.dose.timeMs - right.dose.timeMs));
    endMs = nowMs + durationMs;
    if (doses.length > capacity) break;
  }

  const hasLaterDoses =
    doses.length > capacity ||
    therapies.some(({ therapy }) => listNextDoses(therapy, endMs + 1, 1).length > 0);
  if (!hasLaterDoses) return doses.map(createDoseReminder);
  const renewalMs = doses.at(capacity - 1)?.dose.timeMs ?? endMs;
  return [
    ...doses.slice(0, capacity - 1).map(createDoseReminder),
    createRenewalReminder(renewalMs),
  ];
}

/**
 * A daily repeat cannot skip today. Once today is complete, a week of one-time reminders replaces
 * it until `checkIn.time` has passed.
 */
function planCheckInReminders({ checkIn, nowMs, timeZone }: ReminderPlanInput): Reminder[] {
  if (!checkIn) return [];
  const today = getCalendarDate(nowMs, timeZone);
  const getFireMs = (date: string): number => resolveDateTime(`${date}T${checkIn.time}`, timeZone);
  const isTimeAhead = getFireMs(today) > nowMs;
  const subject = { kind: 'check_in' } as const;

  if (checkIn.isCompleteToday && isTimeAhead) {
    return times(DAYS_PER_WEEK, (index) => addDays(today, index + 1)).map((date) => ({
      id: `check-in:${date}`,
      fireAt: formatTimestamp(getFireMs(date)),
      repeat: null,
      subject,
    }));
  }
  const fireAt = formatTimestamp(getFireMs(isTimeAhead ? today : addDays(today, 1)));
  return [{ id: 'check-in', fireAt, repeat: { dailyTime: checkIn.time }, subject }];
}

/** Every notification that should be pending, soonest first. */
export function planReminders(input: ReminderPlanInput): Reminder[] {
  const checkInReminders = planCheckInReminders(input);
  const doseReminders = planDoseReminders(
    input.therapies,
    input.nowMs,
    input.capacity - checkInReminders.length,
  );
  return sortBy([...checkInReminders, ...doseReminders], 'fireAt');
}

/** True for a reminder whose time has come while its dose is still unlogged and unchanged. */
export function isAwaitingResponse(
  subject: ReminderSubject,
  { therapies, nowMs }: ReminderPlanInput,
): boolean {
  if (subject.kind !== 'dose') return false;
  if (nowMs - Date.parse(subject.scheduledAt) > MAX_NOTIFICATION_AGE_MS) return false;
  const history = therapies.find(({ therapy }) => therapy.id === subject.therapyId);
  const entry = history && findDoseEntry(history, subject.scheduledAt, nowMs);
  return (
    (entry?.status === 'due' || entry?.status === 'missed') &&
    isSameQuantity(entry.quantity, subject)
  );
}
