import orderBy from 'lodash/orderBy';

import type { Alert } from '@/data/alert';
import { type CheckIn, type Measure, MEASURES } from '@/data/check-in';
import type { DateRange } from '@/data/record';
import type { Symptom } from '@/data/symptom';
import type { Regimen, Therapy } from '@/data/therapy';
import type { SideEffect } from '@/data/therapy-effects';
import type { WeightEntry } from '@/data/weight';

import { sliceByDateRange } from './dated-records';
import { listTherapyMarkers } from './insights/therapy-markers';
import { getCalendarDate, isDateInRange } from './time/calendar-date';

export type TimelineEvent = { date: string } & (
  | { kind: 'note'; text: string; measure?: Measure }
  | { kind: 'symptom'; symptom: Symptom }
  | { kind: 'weight'; entry: WeightEntry }
  | { kind: 'therapy_started' | 'therapy_changed'; therapy: Therapy; regimen: Regimen }
  | { kind: 'therapy_ended'; therapy: Therapy }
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

const MARKER_EVENT_KINDS = { start: 'therapy_started', dose_change: 'therapy_changed' } as const;

function listNoteEvents({ date, notes, measureNotes }: CheckIn): TimelineEvent[] {
  const candidates = [
    { text: notes, measure: undefined },
    ...MEASURES.map((measure) => ({ text: measureNotes?.[measure], measure })),
  ];
  return candidates.flatMap(({ text, measure }) =>
    text ? [{ kind: 'note', date, text, measure }] : [],
  );
}

/** The last day before each pause. The last regimen's stop is the therapy's `endDate` instead. */
function listPauseDates({ regimens }: Therapy): string[] {
  return regimens
    .slice(0, -1)
    .flatMap(({ stoppedAt, timeZone }) =>
      stoppedAt ? [getCalendarDate(Date.parse(stoppedAt) - 1, timeZone)] : [],
    );
}

/** Events that share a date are newest first: the end, a start, then the pause before a restart. */
function listTherapyEvents(therapy: Therapy, range: DateRange): TimelineEvent[] {
  const { endDate, regimens } = therapy;
  const isEndedBeforeStart = endDate !== undefined && endDate < regimens[0].effectiveDate;
  if (isEndedBeforeStart) return [];

  const createEndEvent = (date: string): TimelineEvent => ({
    kind: 'therapy_ended',
    date,
    therapy,
  });
  return [
    ...(endDate ? [createEndEvent(endDate)] : []),
    ...listTherapyMarkers([therapy], range).map(({ type, ...marker }) => ({
      ...marker,
      kind: MARKER_EVENT_KINDS[type],
    })),
    ...listPauseDates(therapy).map(createEndEvent),
  ];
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
    therapies.flatMap(({ therapy }) => listTherapyEvents(therapy, range)),
  ];
  return orderBy(
    events.flat().filter(({ date }) => isDateInRange(date, range)),
    'date',
    'desc',
  );
}
