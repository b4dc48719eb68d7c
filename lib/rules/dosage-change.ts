import takeRightWhile from 'lodash/takeRightWhile';
import takeWhile from 'lodash/takeWhile';

import type { DoseLog } from '@/data/dose-log';
import type { Dosage, Therapy } from '@/data/therapy';

import { listUnloggedDoses, MISSED_DOSE_THRESHOLD_MS } from './dose-entries';
import { getLogTimestamp, type TherapyHistory } from './dose-logs';
import {
  getDosage,
  getRegimenAt,
  getRegimenIndexAt,
  getRegimenStartMs,
  isSameDosage,
  splitRegimens,
} from './regimens';

/** A new amount applies from the next unlogged dose, which may be one that is due already. */
export function getDosageChangeMs(history: TherapyHistory, nowMs: number): number {
  const dueSpan = { startMs: nowMs - MISSED_DOSE_THRESHOLD_MS + 1, endMs: nowMs };
  return listUnloggedDoses(history, dueSpan).at(0)?.timeMs ?? nowMs;
}

/**
 * Applies `dosage` from `startMs` on. It replaces the dosage in force at `referenceMs`, up to the
 * next taper step that has another one.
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
  const replaced = takeWhile(
    later,
    (regimen) => getRegimenStartMs(regimen) <= referenceMs || isSameDosage(regimen, reference),
  ).map((regimen) => ({ ...regimen, ...getDosage(dosage) }));
  return { ...therapy, regimens: [...earlier, ...replaced, ...later.slice(replaced.length)] };
}

/** Replaces a mistyped amount or cost back to when it first applied, in regimens and logs. */
export function correctDosage(
  { therapy, logs }: TherapyHistory,
  dosage: Dosage,
  nowMs: number,
): { therapy: Therapy; correctedLogs: DoseLog[] } {
  const index = getRegimenIndexAt(therapy.regimens, nowMs);
  const reference = therapy.regimens[index];
  if (isSameDosage(reference, dosage)) return { therapy, correctedLogs: [] };

  const [firstRegimen] = takeRightWhile(therapy.regimens.slice(0, index + 1), (regimen) =>
    isSameDosage(regimen, reference),
  );
  const startMs = getRegimenStartMs(firstRegimen);
  const { doseAmount, doseUnit, costPerDoseMinor: costMinor } = dosage;
  return {
    therapy: changeDosage(therapy, dosage, startMs, nowMs),
    // A log whose amount the owner set individually keeps it.
    correctedLogs: logs
      .filter(
        (log) => log.doseAmount === reference.doseAmount && log.doseUnit === reference.doseUnit,
      )
      .filter((log) => Date.parse(getLogTimestamp(log)) >= startMs)
      .map((log) => ({ ...log, doseAmount, doseUnit, costMinor })),
  };
}
