import orderBy from 'lodash/orderBy';

import type { Alert } from '@/data/alert';
import { type CheckIn, type Measure, MEASURES } from '@/data/check-in';
import type { DateRange } from '@/data/record';
import type { Symptom } from '@/data/symptom';
import type { Regimen, Therapy } from '@/data/therapy';
import type { SideEffect } from '@/data/therapy-effects';
import type { WeightEntry } from '@/data/weight';

import { getCalendarDate, isDateInRange } from './calendar-date';
import { sliceByDateRange } from './dated-records';
import { isSameSchedule } from './regimens';

export type TimelineEvent = { date: string } & (
  | { kind: 'note'; text: string; measure?: Measure }
  | { kind: 'symptom'; symptom: Symptom }
  | { kind: 'weight'; entry: WeightEntry }
  | {
      kind: 'therapy_started' | 'therapy_changed' | 'therapy_ended';
      therapy: Therapy;
      regimen: Regimen;
    }
  | { kind: 'side_effect'; therapy: Therapy; sideEffect: SideEffect }
  | { kind: 'alert'; alert: Alert }
);

/** Every list of dated records is ascending by date. */
type TimelineSources = {
  checkIns: CheckIn[];
  symptoms: Symptom[];
  weights: WeightEntry[];
  therapies: { therapy: Therapy; sideEffects: SideEffect[] }[];
  alerts: Alert[];
};

function listNoteEvents({ date, notes, measureNotes }: CheckIn): TimelineEvent[] {
  const candidates = [
    { text: notes, measure: undefined },
    ...MEASURES.map((measure) => ({ text: measureNotes?.[measure], measure })),
  ];
  return candidates.flatMap(({ text, measure }) =>
    text ? [{ kind: 'note', date, text, measure }] : [],
  );
}

/** A new cost or time zone alone is no event. */
function isSamePrescription(left: Regimen, right: Regimen): boolean {
  return (
    left.doseAmount === right.doseAmount &&
    left.doseUnit === right.doseUnit &&
    isSameSchedule(left, right)
  );
}

function listTherapyEvents(therapy: Therapy): TimelineEvent[] {
  const { startDate, endDate } = therapy;
  const [first, ...steps] = therapy.regimens;
  const events: TimelineEvent[] = [
    { kind: 'therapy_started', date: startDate, therapy, regimen: first },
  ];
  let previous = first;

  for (const regimen of steps) {
    const date = regimen.effectiveDate;
    if (endDate && date > endDate) break;
    if (previous.stoppedAt) {
      const stopDate = getCalendarDate(Date.parse(previous.stoppedAt) - 1, previous.timeZone);
      events.push({ kind: 'therapy_ended', date: stopDate, therapy, regimen: previous });
      events.push({ kind: 'therapy_started', date, therapy, regimen });
    } else if (!isSamePrescription(previous, regimen)) {
      events.push({ kind: 'therapy_changed', date, therapy, regimen });
    }
    previous = regimen;
  }
  if (endDate) events.push({ kind: 'therapy_ended', date: endDate, therapy, regimen: previous });
  return events;
}

/** Everything recorded in `range` besides scores and doses, newest first. */
export function listTimelineEvents(sources: TimelineSources, range: DateRange): TimelineEvent[] {
  const { checkIns, symptoms, weights, therapies, alerts } = sources;
  const events: TimelineEvent[][] = [
    alerts.map((alert) => ({ kind: 'alert', date: alert.raisedDate, alert })),
    sliceByDateRange(symptoms, range).map((symptom) => ({
      kind: 'symptom',
      date: symptom.date,
      symptom,
    })),
    sliceByDateRange(checkIns, range).flatMap(listNoteEvents),
    sliceByDateRange(weights, range).map((entry) => ({ kind: 'weight', date: entry.date, entry })),
    therapies.flatMap(({ therapy, sideEffects }) =>
      sliceByDateRange(sideEffects, range).map((sideEffect) => ({
        kind: 'side_effect',
        date: sideEffect.date,
        therapy,
        sideEffect,
      })),
    ),
    therapies.flatMap(({ therapy }) => listTherapyEvents(therapy).reverse()),
  ];
  return orderBy(
    events.flat().filter(({ date }) => isDateInRange(date, range)),
    'date',
    'desc',
  );
}
