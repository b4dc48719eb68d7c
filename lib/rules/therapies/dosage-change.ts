import inRange from 'lodash/inRange';
import takeRightWhile from 'lodash/takeRightWhile';
import takeWhile from 'lodash/takeWhile';

import type { DoseLog } from '@/data/dose-log';
import type { Dosage, Therapy } from '@/data/therapy';

import {
  getDosage,
  getRegimenAt,
  getRegimenIndexAt,
  getRegimenStartMs,
  isSameDosage,
  isSameFrequency,
  isSameQuantity,
  isTimeShift,
  joinRegimens,
  splitRegimens,
} from './regimens';
import { scaleCost } from '../doses/dose-log-drafts';
import { getLogTimestamp, type TherapyHistory } from '../doses/dose-logs';

/**
 * Applies `dosage` from `startMs` up to the first taper step after `referenceMs`. It never reaches
 * a regimen whose frequency differs from that in force at `referenceMs`.
 */
export function changeDosage(
  therapy: Therapy,
  dosage: Dosage,
  startMs: number,
  referenceMs = startMs,
): Therapy {
  const reference = getRegimenAt(therapy, referenceMs);
  if (isSameDosage(reference, dosage)) return therapy;

  const { earlier, later } = splitRegimens(therapy.regimens, startMs);
  const changed = takeWhile(
    later,
    (regimen) => getRegimenStartMs(regimen) <= referenceMs || isTimeShift(regimen, reference),
  ).map((regimen) =>
    isSameFrequency(regimen, reference) ? { ...regimen, ...getDosage(dosage) } : regimen,
  );
  const regimens = joinRegimens(earlier, [...changed, ...later.slice(changed.length)]);
  return { ...therapy, regimens };
}

/** A log whose amount the owner set individually keeps it, at a proportional cost. */
function correctLog(log: DoseLog, mistyped: Dosage, dosage: Dosage): DoseLog {
  const { doseAmount, doseUnit, costPerDoseMinor } = dosage;
  if (isSameQuantity(log, mistyped)) {
    return { ...log, doseAmount, doseUnit, costMinor: costPerDoseMinor };
  }
  if (log.doseUnit !== doseUnit) return log;
  return { ...log, costMinor: scaleCost(costPerDoseMinor, doseAmount, log.doseAmount) };
}

/**
 * Replaces the mistyped dosage in force at `referenceMs`, in regimens and logs. It reaches back to
 * the last change of dosage or frequency, or the last restart.
 */
export function correctDosage(
  { therapy, logs }: TherapyHistory,
  dosage: Dosage,
  referenceMs: number,
): { therapy: Therapy; correctedLogs: DoseLog[] } {
  const index = getRegimenIndexAt(therapy.regimens, referenceMs);
  const mistyped = therapy.regimens[index];
  if (isSameDosage(mistyped, dosage)) return { therapy, correctedLogs: [] };

  const [firstRegimen = mistyped] = takeRightWhile(
    therapy.regimens.slice(0, index),
    (regimen) =>
      !regimen.stoppedAt && isSameDosage(regimen, mistyped) && isSameFrequency(regimen, mistyped),
  );
  const nextStep = therapy.regimens.slice(index + 1).find((step) => !isTimeShift(step, mistyped));
  const startMs = getRegimenStartMs(firstRegimen);
  const endMs = nextStep ? getRegimenStartMs(nextStep) : Infinity;
  return {
    therapy: changeDosage(therapy, dosage, startMs, getRegimenStartMs(mistyped)),
    correctedLogs: logs
      .filter((log) => inRange(Date.parse(getLogTimestamp(log)), startMs, endMs))
      .map((log) => correctLog(log, mistyped, dosage)),
  };
}
