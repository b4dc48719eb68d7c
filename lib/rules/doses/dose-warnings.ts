import type { Therapy } from '@/data/therapy';

import { type DoseEntry, isReadyToLog } from './dose-entries';
import { getRegimenAt, getShortestIntervalMs, isSameQuantity } from '../therapies/regimens';

/** True when `entry` is ready to log, but less than half an interval after the last dose given. */
export function isSoonAfterLastDose(entry: DoseEntry, lastGivenMs: number, nowMs: number): boolean {
  const { regimen, status, timeMs } = entry;
  if (!regimen || !isReadyToLog(entry, nowMs)) return false;
  // Logging a missed dose after a later one was given is a correction.
  if (status === 'missed' && lastGivenMs > timeMs) return false;
  return Math.max(nowMs, timeMs) - lastGivenMs < getShortestIntervalMs(regimen) / 2;
}

/** True when `entry` is unlogged, and its amount has changed since the last dose was given. */
export function hasNewAmount(therapy: Therapy, entry: DoseEntry, lastGivenMs: number): boolean {
  const { regimen, timeMs } = entry;
  if (!regimen || timeMs <= lastGivenMs) return false;
  return !isSameQuantity(regimen, getRegimenAt(therapy, lastGivenMs));
}
