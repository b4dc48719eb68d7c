import memoize from 'lodash/memoize';

import { DAY_MS, MINUTE_MS } from './durations';

/** The current instant, and the time zone that the phone is in. */
export type ZonedTime = { nowMs: number; timeZone: string };

/** From `startMs` up to `endMs`, the time zone is `offsetMs` ahead of UTC. */
type OffsetPeriod = { startMs: number; endMs: number; offsetMs: number };

/** Shorter than the time between two clock changes, so a block holds at most one. */
const BLOCK_DURATION_MS = 14 * DAY_MS;

/**
 * Returns a function from an instant, on a whole minute, to the UTC offset of `timeZone`. The time
 * zones of the Temporal polyfill are unsafe on iOS: they need `formatToParts`, and there Hermes
 * mislabels every part after an empty one, such as the era of the ISO calendar.
 */
function createOffsetReader(timeZone: string): (timeMs: number) => number {
  const wallTimeFormat = new Intl.DateTimeFormat('en-US', {
    timeZone,
    hourCycle: 'h23',
    year: 'numeric',
    month: 'numeric',
    day: 'numeric',
    hour: 'numeric',
    minute: 'numeric',
  });
  return memoize((timeMs: number) => {
    const [month, day, year, hour, minute] = wallTimeFormat.format(timeMs).split(/\D+/).map(Number);
    return Date.UTC(year, month - 1, day, hour, minute) - timeMs;
  });
}

function listOffsetPeriods(
  readOffsetMs: (timeMs: number) => number,
  blockIndex: number,
): OffsetPeriod[] {
  const startMs = blockIndex * BLOCK_DURATION_MS;
  const endMs = startMs + BLOCK_DURATION_MS;
  const offsetMs = readOffsetMs(startMs);
  if (readOffsetMs(endMs) === offsetMs) return [{ startMs, endMs, offsetMs }];

  // A binary search for the first minute with the new offset.
  let [lowMs, highMs] = [startMs, endMs];
  while (highMs - lowMs > MINUTE_MS) {
    const middleMs = Math.floor((lowMs + highMs) / 2 / MINUTE_MS) * MINUTE_MS;
    if (readOffsetMs(middleMs) === offsetMs) lowMs = middleMs;
    else highMs = middleMs;
  }
  return [
    { startMs, endMs: highMs, offsetMs },
    { startMs: highMs, endMs, offsetMs: readOffsetMs(endMs) },
  ];
}

/** `Intl` is too slow to call per dose, so its offsets are cached by the block. */
const getBlockReader = memoize((timeZone: string) => {
  const readOffsetMs = createOffsetReader(timeZone);
  return memoize((blockIndex: number) => listOffsetPeriods(readOffsetMs, blockIndex));
});

function getOffsetPeriod(timeMs: number, timeZone: string): OffsetPeriod {
  const periods = getBlockReader(timeZone)(Math.floor(timeMs / BLOCK_DURATION_MS));
  return periods[periods.findIndex((period) => timeMs < period.endMs)];
}

/** A wall time is a clock reading, counted in milliseconds as if it were UTC. */
export function parseWallTime(dateTime: string): number {
  return Date.parse(`${dateTime}:00Z`);
}

/** Returns `YYYY-MM-DDTHH:mm`. */
export function formatWallTime(wallTimeMs: number): string {
  return new Date(wallTimeMs).toISOString().slice(0, 16);
}

/**
 * Returns a function from wall times in `timeZone` to instants. A time that daylight saving skips
 * moves forward by the gap, and a repeated time resolves to its first occurrence.
 */
export function createWallTimeResolver(timeZone: string): (wallTimeMs: number) => number {
  let period: OffsetPeriod | undefined;
  return (wallTimeMs) => {
    // No offset reaches a day, so this instant precedes any clock change around `wallTimeMs`.
    const previousDayMs = wallTimeMs - DAY_MS;
    if (!period || previousDayMs < period.startMs || previousDayMs >= period.endMs) {
      period = getOffsetPeriod(previousDayMs, timeZone);
    }
    const timeMs = wallTimeMs - period.offsetMs;
    if (timeMs < period.endMs) return timeMs;

    const nextPeriod = getOffsetPeriod(timeMs, timeZone);
    const nextTimeMs = wallTimeMs - nextPeriod.offsetMs;
    const isSkipped = getOffsetPeriod(nextTimeMs, timeZone).offsetMs !== nextPeriod.offsetMs;
    return isSkipped ? timeMs : nextTimeMs;
  };
}

/** The instant at which a clock in `timeZone` shows `dateTime` (`YYYY-MM-DDTHH:mm`). */
export function resolveDateTime(dateTime: string, timeZone: string): number {
  return createWallTimeResolver(timeZone)(parseWallTime(dateTime));
}

export function getDayStartMs(date: string, timeZone: string): number {
  return resolveDateTime(`${date}T00:00`, timeZone);
}

/** The `YYYY-MM-DDTHH:mm` that a clock in `timeZone` shows at `timeMs`. */
export function getLocalDateTime(timeMs: number, timeZone: string): string {
  return formatWallTime(timeMs + getOffsetPeriod(timeMs, timeZone).offsetMs);
}

export function splitDateTime(dateTime: string): { date: string; time: string } {
  const [date, time] = dateTime.split('T');
  return { date, time };
}
