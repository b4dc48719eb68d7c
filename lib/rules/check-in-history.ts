import meanBy from 'lodash/meanBy';

import type { CheckIn, ScoreBand } from '@/data/check-in';
import type { DateRange } from '@/data/record';

import { sliceByDateRange } from './dated-records';
import { getScoreBand } from './scores';
import { addDays, getTrailingRange } from './time/calendar-date';
import { DAYS_PER_WEEK } from './time/durations';

const MAX_BACKDATE_DAYS = 30;
export const MIN_INSIGHT_CHECK_IN_COUNT = 7;

/** The dates for which a check-in can be created. An existing one can always be edited. */
export function getCreatableRange(today: string): DateRange {
  return { startDate: addDays(today, -MAX_BACKDATE_DAYS), endDate: today };
}

function listPriorWeek(checkIns: CheckIn[], date: string): CheckIn[] {
  return sliceByDateRange(checkIns, getTrailingRange(addDays(date, -1), DAYS_PER_WEEK));
}

/** The check-in whose scores a quick check-in on `date` starts from: at most 7 days older. */
export function findQuickCheckInBaseline(checkIns: CheckIn[], date: string): CheckIn | undefined {
  return listPriorWeek(checkIns, date).at(-1);
}

/** `checkIn.total` minus the mean of the 7 days before it, or null if those have no check-in. */
export function calculateWeeklyChange(checkIns: CheckIn[], checkIn: CheckIn): number | null {
  const priorWeek = listPriorWeek(checkIns, checkIn.date);
  return priorWeek.length > 0 ? checkIn.total - Math.round(meanBy(priorWeek, 'total')) : null;
}

export function countDaysByBand(checkIns: CheckIn[]): Record<ScoreBand, number> {
  const dayCounts = { good: 0, fair: 0, poor: 0 };
  for (const checkIn of checkIns) {
    dayCounts[getScoreBand(checkIn.total)] += 1;
  }
  return dayCounts;
}
