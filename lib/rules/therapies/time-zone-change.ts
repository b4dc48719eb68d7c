import partition from 'lodash/partition';

import type { Regimen, Therapy } from '@/data/therapy';

import { listNextDoses } from '../dose-schedule';
import { type DoseTransition, getDoseTransition, spacePlannedSteps } from './first-dose';
import { getDoseIntervalMs, getLastRegimen, getRegimenStartMs, setRegimenStart } from './regimens';
import { getUnloggedStartMs } from './schedule-change';
import type { TherapyHistory } from '../doses/dose-logs';
import { getLocalDateTime } from '../time/wall-clock';

type TimeZoneMove = { therapy: Therapy; transition: DoseTransition };

/** True when a clock in `timeZone` does not show the next doses at their scheduled times. */
export function isScheduledInOtherZone(
  history: TherapyHistory,
  timeZone: string,
  nowMs: number,
): boolean {
  if (getLastRegimen(history.therapy.regimens).timeZone === timeZone) return false;
  // The first of the two may be a dose that an earlier move left in its time zone.
  return listNextDoses(history.therapy, getUnloggedStartMs(history.logs, nowMs), 2).some(
    ({ timeMs, regimen }) =>
      getLocalDateTime(timeMs, regimen.timeZone) !== getLocalDateTime(timeMs, timeZone),
  );
}

/** Eastwards, the midnight that starts a step can come before the start of its predecessor. */
function dropSupersededRegimens(regimens: Regimen[]): Regimen[] {
  const startTimes = regimens.map(getRegimenStartMs);
  return regimens.filter(
    (_, index) => startTimes[index] < Math.min(...startTimes.slice(index + 1)),
  );
}

/** Reads the dates and clock times from `startMs` on in `timeZone`. */
function moveRegimens(
  { therapy, logs }: TherapyHistory,
  timeZone: string,
  startMs: number,
): TimeZoneMove {
  const [started, planned] = partition(
    therapy.regimens,
    (regimen) => getRegimenStartMs(regimen) < startMs,
  );
  const movedCurrent = started
    .slice(-1)
    .filter((regimen) => !regimen.stoppedAt)
    .map((regimen) => setRegimenStart({ ...regimen, timeZone }, startMs));
  const movedSteps = planned
    .map((step) => ({ ...step, timeZone }))
    .map((step) => setRegimenStart(step, Math.max(startMs, getRegimenStartMs(step))));

  const regimens = [...started, ...dropSupersededRegimens([...movedCurrent, ...movedSteps])];
  const moved = spacePlannedSteps({ therapy: { ...therapy, regimens }, logs }, startMs - 1);
  return { therapy: moved, transition: getDoseTransition({ therapy: moved, logs }, startMs) };
}

/**
 * Keeps the clock times of future doses and reads them in `timeZone`. A dose that would come less
 * than half an interval after the previous one is omitted. If the next dose would be delayed by
 * more than half an interval, it keeps its instant and the move starts after it.
 */
export function moveToTimeZone(
  history: TherapyHistory,
  timeZone: string,
  nowMs: number,
): TimeZoneMove {
  const startMs = getUnloggedStartMs(history.logs, nowMs);
  const move = moveRegimens(history, timeZone, startMs);
  const nextDose = listNextDoses(history.therapy, startMs, 1).at(0);
  if (!nextDose) return move;

  const delayMs = (move.transition.firstDoseMs ?? Infinity) - nextDose.timeMs;
  return delayMs > getDoseIntervalMs(nextDose.regimen) / 2
    ? moveRegimens(history, timeZone, nextDose.timeMs + 1)
    : move;
}
