import type { DoseEntry } from './dose-entries';

const MIN_ADHERENT_PERCENT = 80;

export type DoseSummary = {
  /** Doses given on time or late, as-needed doses included. */
  givenCount: number;
  /** Scheduled doses that were given on time or late. */
  adherentCount: number;
  /** Scheduled doses that are logged or missed. One still inside its 3 hours is not counted. */
  expectedCount: number;
  /** Undefined when no given dose has a cost. */
  costMinor: number | undefined;
};

export type AdherenceCounts = Pick<DoseSummary, 'adherentCount' | 'expectedCount'>;

export function summarizeDoses(entries: DoseEntry[]): DoseSummary {
  const summary: DoseSummary = {
    givenCount: 0,
    adherentCount: 0,
    expectedCount: 0,
    costMinor: undefined,
  };
  for (const { status, log } of entries) {
    const isExpected = status === 'missed' || log?.scheduledAt !== undefined;
    if (isExpected) summary.expectedCount += 1;
    if (status !== 'given' && status !== 'late') continue;
    summary.givenCount += 1;
    if (isExpected) summary.adherentCount += 1;
    if (log?.costMinor !== undefined) summary.costMinor = (summary.costMinor ?? 0) + log.costMinor;
  }
  return summary;
}

/** A whole percentage that is 100 only if every dose was given, or null with nothing to count. */
export function getAdherencePercent({ adherentCount, expectedCount }: DoseSummary): number | null {
  if (expectedCount === 0) return null;
  const percent = Math.round((100 * adherentCount) / expectedCount);
  return adherentCount < expectedCount ? Math.min(percent, 99) : percent;
}

export function isAdherent({ adherentCount, expectedCount }: AdherenceCounts): boolean {
  return expectedCount > 0 && 100 * adherentCount >= MIN_ADHERENT_PERCENT * expectedCount;
}
