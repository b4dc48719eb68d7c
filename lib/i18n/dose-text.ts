import upperFirst from 'lodash/upperFirst';

import type { DoseEntry } from '@/lib/rules/dose-entries';
import { isGapShort } from '@/lib/rules/first-dose';
import type { ZonedTime } from '@/lib/rules/wall-clock';

import { formatDuration, formatInlineTime } from './date-text';
import type { Localization } from './localization';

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

/** True when `entry` is due less than half an interval after the last dose was given. */
function isDueSoonAfterLastDose(
  { status, regimen }: DoseEntry,
  lastGivenAt: string,
  nowMs: number,
): boolean {
  if (status !== 'due' || !regimen) return false;
  return isGapShort({ previousDoseMs: Date.parse(lastGivenAt), firstDoseMs: nowMs }, regimen);
}

/** What the owner must know before acting on a dose. */
export function formatDoseNotice(
  entry: DoseEntry,
  lastGivenAt: string | undefined,
  time: ZonedTime,
  localization: Localization,
): { title: string; message: string } {
  if (lastGivenAt && isDueSoonAfterLastDose(entry, lastGivenAt, time.nowMs)) {
    return {
      title: localization.t('transition.shortTitle'),
      message: localization.t('doseSheet.recentDose', {
        time: formatInlineTime(Date.parse(lastGivenAt), time, localization),
      }),
    };
  }
  const duration = formatDuration(entry.timeMs - time.nowMs, localization);
  return {
    title: localization.t(`doseSheet.notices.${entry.status}`, { duration }),
    message: upperFirst(formatGivenTime(entry, lastGivenAt, time, localization)),
  };
}
