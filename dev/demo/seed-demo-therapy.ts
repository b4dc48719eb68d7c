import type { FakeClock } from '@/dev/fakes/clock';
import { getDoseTimestamp, listScheduledDoses } from '@/lib/rules/dose-schedule';
import type { TherapyEdit } from '@/lib/rules/therapies/therapy-edit';
import { addDays } from '@/lib/rules/time/calendar-date';
import { HOUR_MS, MINUTE_MS } from '@/lib/rules/time/durations';
import { resolveDateTime } from '@/lib/rules/time/wall-clock';
import type { AppStore } from '@/lib/store/create-app-store';
import { selectTherapyHistory } from '@/lib/store/selectors/therapies';
import { logAsNeededDose, logScheduledDose } from '@/lib/store/thunks/doses';
import { addTherapy, editTherapy } from '@/lib/store/thunks/therapies';
import { saveEffectRating, saveSideEffect } from '@/lib/store/thunks/therapy-effects';

import type { DemoTherapy } from './demo-therapies';

type SeedContext = {
  store: AppStore;
  /** The store's clock, which is set back to when each record would have been entered. */
  clock: FakeClock;
  nowMs: number;
  today: string;
  currency: string;
};

const LATE_DOSE_INTERVAL = 17;

function seedDoseLogs(
  { store, clock, nowMs, today }: SeedContext,
  therapyId: string,
  demoTherapy: DemoTherapy,
): void {
  const therapy = selectTherapyHistory(store.getState(), therapyId)?.therapy;
  if (!therapy) throw new Error(`The store has no therapy with id ${therapyId}.`);

  const doses = listScheduledDoses(therapy, { startDate: therapy.startDate, endDate: today });
  doses.forEach((dose, index) => {
    const isMissed = (index + 1) % (demoTherapy.missedDoseInterval ?? Infinity) === 0;
    if (isMissed || dose.timeMs + 2 * HOUR_MS > nowMs) return;
    const isLate = (index + 1) % LATE_DOSE_INTERVAL === 0;
    clock.setTime(dose.timeMs + (isLate ? 95 : index % 9) * MINUTE_MS);
    store.dispatch(
      logScheduledDose(
        { therapyId, scheduledAt: getDoseTimestamp(dose) },
        { status: isLate ? 'late' : 'given' },
      ),
    );
  });
}

export function seedDemoTherapy(
  context: SeedContext,
  petId: string,
  demoTherapy: DemoTherapy,
): void {
  const { store, clock, today, currency } = context;
  const { name, kind, dosage, schedule, endDaysAgo } = demoTherapy;
  const getDate = (daysAgo: number): string => addDays(today, -daysAgo);
  const setClock = (daysAgo: number, time: string): void =>
    clock.setTime(resolveDateTime(`${getDate(daysAgo)}T${time}`, clock.getTimeZone()));

  const edit: TherapyEdit = {
    mode: 'edit',
    details: {
      name,
      kind,
      currency,
      startDate: getDate(demoTherapy.startDaysAgo),
      endDate: endDaysAgo === undefined ? undefined : getDate(endDaysAgo),
    },
    dosage,
    schedule,
    startTime: demoTherapy.startTime ?? schedule.reminderTimes[0],
    changeDate: today,
    correctsEarlierDoses: false,
  };
  setClock(demoTherapy.startDaysAgo, '00:00');
  const therapyId = store.dispatch(addTherapy(petId, edit));
  for (const { daysAgo, doseAmount } of demoTherapy.taperSteps ?? []) {
    store.dispatch(
      editTherapy(therapyId, {
        ...edit,
        mode: 'step',
        changeDate: getDate(daysAgo),
        dosage: { ...dosage, doseAmount },
      }),
    );
  }

  seedDoseLogs(context, therapyId, demoTherapy);
  for (const daysAgo of demoTherapy.asNeededDaysAgo ?? []) {
    setClock(daysAgo, '17:20');
    store.dispatch(logAsNeededDose(therapyId));
  }
  clock.setTime(context.nowMs);
  for (const [daysAgo, rating] of Object.entries(demoTherapy.ratingsByDaysAgo ?? {})) {
    store.dispatch(saveEffectRating({ therapyId, date: getDate(Number(daysAgo)), rating }));
  }
  for (const { daysAgo, ...sideEffect } of demoTherapy.sideEffects ?? []) {
    store.dispatch(saveSideEffect({ ...sideEffect, therapyId, date: getDate(daysAgo) }));
  }
}
