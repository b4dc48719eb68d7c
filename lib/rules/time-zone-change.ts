import type { Therapy } from '@/data/therapy';

import type { TherapyHistory } from './dose-logs';
import { listNextDoses } from './dose-schedule';
import {
  type DoseTransition,
  findPreviousDoseMs,
  getDoseTransition,
  isContinuation,
  spacePlannedSteps,
} from './first-dose';
import { getDoseIntervalMs, getRegimenStartMs, setRegimenStart, splitRegimens } from './regimens';
import { getEarliestChangeMs } from './schedule-change';
import { getLocalDateTime } from './wall-clock';

/** True when a clock in `timeZone` does not show the next dose at its scheduled time. */
export function isScheduledInOtherZone(
  history: TherapyHistory,
  timeZone: string,
  nowMs: number,
): boolean {
  if (history.therapy.regimens.every((regimen) => regimen.timeZone === timeZone)) return false;
  return listNextDoses(history.therapy, getEarliestChangeMs(history, nowMs), 1).some(
    ({ timeMs, regimen }) =>
      getLocalDateTime(timeMs, regimen.timeZone) !== getLocalDateTime(timeMs, timeZone),
  );
}

/**
 * Keeps the wall-clock times of all future doses and reads them in `timeZone`. Doses that would
 * come less than half an interval after the previous one are left out.
 */
export function moveToTimeZone(
  history: TherapyHistory,
  timeZone: string,
  nowMs: number,
): { therapy: Therapy; transition: DoseTransition } {
  const { logs } = history;
  const startMs = getEarliestChangeMs(history, nowMs);
  const { earlier, later } = splitRegimens(history.therapy.regimens, startMs);
  const moved = later.map((regimen, index) => {
    const localRegimen = { ...regimen, timeZone };
    return setRegimenStart(
      localRegimen,
      index === 0 ? startMs : Math.max(startMs, getRegimenStartMs(localRegimen)),
    );
  });

  const movedTherapy = { ...history.therapy, regimens: [...earlier, ...moved], endDate: undefined };
  const [{ regimen: nextRegimen } = { regimen: moved[0] }] = listNextDoses(
    movedTherapy,
    startMs,
    1,
  );
  const previousDoseMs = findPreviousDoseMs(history, startMs) ?? -Infinity;
  const earliestMs = Math.max(startMs, previousDoseMs + getDoseIntervalMs(nextRegimen) / 2);
  const [firstDose] = listNextDoses({ ...movedTherapy, regimens: [nextRegimen] }, earliestMs, 1);
  const spaced = moved.map((regimen) =>
    firstDose && isContinuation(regimen, nextRegimen)
      ? { ...regimen, firstDoseDateTime: getLocalDateTime(firstDose.timeMs, timeZone) }
      : regimen,
  );

  const therapy = spacePlannedSteps(
    { therapy: { ...history.therapy, regimens: [...earlier, ...spaced] }, logs },
    startMs,
  );
  return { therapy, transition: getDoseTransition({ therapy, logs }, startMs) };
}
