import max from 'lodash/max';
import min from 'lodash/min';

import type { Regimen, Therapy } from '@/data/therapy';

import { findDoseBefore } from '../dose-schedule';
import { spacePlannedSteps } from './first-dose';
import { formatTimestamp } from '../records';
import {
  getDoseIntervalMs,
  getLastRegimen,
  getRegimenIndexAt,
  getRegimenStartMs,
  getTherapyEndMs,
  isIntervalFrequency,
  setRegimenStart,
} from './regimens';
import type { TherapyHistory } from '../doses/dose-logs';
import { getCalendarDate } from '../time/calendar-date';
import { formatWallTime, getDayStartMs, parseWallTime } from '../time/wall-clock';

/** Drops the steps planned after `stopMs`, and stops the regimen that is in force then. */
function stopRegimens(regimens: Regimen[], stopMs: number): Regimen[] {
  const index = getRegimenIndexAt(regimens, stopMs - 1);
  const stoppedAt = min([regimens[index].stoppedAt, formatTimestamp(stopMs)]);
  return [...regimens.slice(0, index), { ...regimens[index], stoppedAt }];
}

/** Ends `therapy` at once, which also cancels the rest of today's doses. */
export function stopTherapy(therapy: Therapy, nowMs: number): Therapy {
  const regimens = stopRegimens(therapy.regimens, nowMs);
  const today = getCalendarDate(nowMs, getLastRegimen(regimens).timeZone);
  const startDate = therapy.startDate > today ? today : therapy.startDate;
  // After a move westwards, a past dose can carry tomorrow's date.
  const lastDoseDate = findDoseBefore(therapy, nowMs)?.date ?? today;
  return { ...therapy, regimens, startDate, endDate: max([today, lastDoseDate]) };
}

/**
 * Continues an ended therapy from `startMs`. The pause before it has no doses. A therapy that was
 * ended before it started gets a new start date instead.
 */
export function resumeTherapy(therapy: Therapy, startMs: number, timeZone: string): Therapy {
  const endMs = getTherapyEndMs(therapy);
  const stopped = stopRegimens(therapy.regimens, endMs);
  const resumed = setRegimenStart(
    { ...getLastRegimen(stopped), stoppedAt: undefined, timeZone },
    startMs,
  );
  const started = stopped.filter(
    (regimen) => getRegimenStartMs(regimen) < Math.min(startMs, endMs),
  );
  const startDate = started.length > 0 ? therapy.startDate : resumed.effectiveDate;
  return { ...therapy, regimens: [...started, resumed], startDate, endDate: undefined };
}

/** An earlier `startDate` extends the first regimen backwards. No remaining dose changes its time. */
export function moveStartDate(therapy: Therapy, startDate: string): Therapy {
  const [first, ...rest] = therapy.regimens;
  if (startDate >= therapy.startDate || startDate >= first.effectiveDate) {
    return { ...therapy, startDate };
  }

  const dayStartMs = Date.parse(startDate);
  const phaseMs = isIntervalFrequency(first.frequencyType)
    ? (parseWallTime(first.firstDoseDateTime) - dayStartMs) % getDoseIntervalMs(first)
    : 0;
  const extended = {
    ...first,
    effectiveDate: startDate,
    effectiveAt: undefined,
    firstDoseDateTime: formatWallTime(dayStartMs + phaseMs),
  };
  return { ...therapy, startDate, regimens: [extended, ...rest] };
}

/** Removes the taper step that starts at `startMs`, unless it has begun or is the first regimen. */
export function removePlannedStep(
  { therapy, logs }: TherapyHistory,
  startMs: number,
  nowMs: number,
): Therapy {
  if (startMs <= nowMs) return therapy;
  const regimens = therapy.regimens.filter(
    (regimen, index) => index === 0 || getRegimenStartMs(regimen) !== startMs,
  );
  // Without its planned restart, the therapy is ended again.
  const { stoppedAt, timeZone } = getLastRegimen(regimens);
  const endDate = stoppedAt
    ? getCalendarDate(Date.parse(stoppedAt) - 1, timeZone)
    : therapy.endDate;
  return spacePlannedSteps({ therapy: { ...therapy, regimens, endDate }, logs }, startMs);
}

/** `therapy` as it counts once its pet has died: no dose is expected on or after `deceasedDate`. */
export function limitToLifetime(therapy: Therapy, deceasedDate: string | undefined): Therapy {
  if (!deceasedDate) return therapy;
  const stopMs = getDayStartMs(deceasedDate, getLastRegimen(therapy.regimens).timeZone);
  return stopMs < getTherapyEndMs(therapy) ? stopTherapy(therapy, stopMs) : therapy;
}
