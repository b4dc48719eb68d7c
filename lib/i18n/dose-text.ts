import upperFirst from 'lodash/upperFirst';

import type { DoseEntry } from '@/lib/rules/doses/dose-entries';
import { isSoonAfterLastDose } from '@/lib/rules/doses/dose-warnings';
import type { ZonedTime } from '@/lib/rules/time/wall-clock';

import { formatDuration, formatInlineTime } from './date-text';
import type { Localization } from './localization';

type DoseNotice = { title: string; message: string };

/** "last given: 6:05 AM". */
export function formatLastGiven(
  lastGivenAt: string | undefined,
  time: ZonedTime,
  localization: Localization,
): string {
  const { t } = localization;
  if (!lastGivenAt) return t('doses.neverGiven');
  return t('doses.lastGiven', {
    time: formatInlineTime(Date.parse(lastGivenAt), time, localization),
  });
}

/** When this dose was given, or otherwise when the last one was. */
export function formatGivenTime(
  { log }: DoseEntry,
  lastGivenAt: string | undefined,
  time: ZonedTime,
  localization: Localization,
): string {
  if (!log?.givenAt) return formatLastGiven(lastGivenAt, time, localization);
  return localization.t('doses.givenAt', {
    time: formatInlineTime(Date.parse(log.givenAt), time, localization),
  });
}

/** "In 3 h 20 min". */
export function formatTimeUntil(
  timeMs: number,
  { nowMs }: ZonedTime,
  localization: Localization,
): string {
  return localization.t('doses.dueIn', { duration: formatDuration(timeMs - nowMs, localization) });
}

/** The warning for a dose that follows a very late one, or undefined for any other dose. */
export function formatShortGapWarning(
  entry: DoseEntry,
  lastGivenAt: string | undefined,
  time: ZonedTime,
  localization: Localization,
): DoseNotice | undefined {
  if (!lastGivenAt) return undefined;
  const lastGivenMs = Date.parse(lastGivenAt);
  if (!isSoonAfterLastDose(entry, lastGivenMs, time.nowMs)) return undefined;
  return {
    title: localization.t('transition.shortTitle'),
    message: localization.t('doseSheet.recentDose', {
      time: formatInlineTime(lastGivenMs, time, localization),
    }),
  };
}

/** What the owner must know before acting on a dose. */
export function formatDoseNotice(
  entry: DoseEntry,
  lastGivenAt: string | undefined,
  time: ZonedTime,
  localization: Localization,
): DoseNotice {
  const warning = formatShortGapWarning(entry, lastGivenAt, time, localization);
  if (warning) return warning;
  const duration = formatDuration(entry.timeMs - time.nowMs, localization);
  return {
    title: localization.t(`doseSheet.notices.${entry.status}`, { duration }),
    message: upperFirst(formatGivenTime(entry, lastGivenAt, time, localization)),
  };
}
