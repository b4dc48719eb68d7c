import type { Regimen, Therapy } from '@/data/therapy';

import { sliceByDateRange } from '../dated-records';
import { getCoveringRange, getRegimenSpan, listDosesInSpan, type TimeSpan } from '../dose-schedule';
import { getRegimenStartMs, getTherapyEndMs } from './regimens';
import { getLogTimestamp, type TherapyHistory } from '../doses/dose-logs';
import { DAY_MS } from '../time/durations';

function hasDoseInSpan({ therapy, logs }: TherapyHistory, span: TimeSpan): boolean {
  return (
    listDosesInSpan(therapy, span).length > 0 ||
    sliceByDateRange(logs, getCoveringRange(span))
      .map((log) => Date.parse(getLogTimestamp(log)))
      .some((timeMs) => timeMs >= span.startMs && timeMs < span.endMs)
  );
}

/**
 * The regimens to show, ascending. It omits steps beyond the end date, and regimens that were
 * replaced within a day and before their first dose.
 */
export function listRegimenHistory(history: TherapyHistory, nowMs: number): Regimen[] {
  const endMs = getTherapyEndMs(history.therapy);
  return history.therapy.regimens
    .filter((regimen, index) => index === 0 || getRegimenStartMs(regimen) < endMs)
    .filter((regimen, index, regimens) => {
      const nextRegimen = regimens.at(index + 1);
      const span = getRegimenSpan(regimen, nextRegimen);
      const isReplaced = nextRegimen !== undefined && span.endMs <= nowMs;
      return !isReplaced || span.endMs - span.startMs >= DAY_MS || hasDoseInSpan(history, span);
    });
}

/** The date of the next planned step, which a new start date must precede. */
export function findNextStepDate(
  { regimens, startDate }: Therapy,
  nowMs: number,
): string | undefined {
  return regimens
    .slice(1)
    .find((step) => step.effectiveDate > startDate && getRegimenStartMs(step) > nowMs)
    ?.effectiveDate;
}
