import memoize from 'lodash/memoize';
import { Temporal } from 'temporal-polyfill';

import { DAY_MS, HOUR_MS } from './durations';

/** The current instant, and the time zone that the phone is in. */
export type ZonedTime = { nowMs: number; timeZone: string };

/** From `startMs` up to `endMs`, the time zone is `offsetMs` ahead of UTC. */
type OffsetPeriod = { startMs: number; endMs: number; offsetMs: number };

const BLOCK_DURATION_MS = 365 * DAY_MS;

/** Longer than any daylight-saving shift. */
const TRANSITION_MARGIN_MS = 3 * HOUR_MS;

function listOffsetPeriods(timeZone: string, blockIndex: number): OffsetPeriod[] {
  const periods: OffsetPeriod[] = [];
  let startMs = blockIndex * BLOCK_DURATION_MS - DAY_MS;
  while (startMs < (blockIndex + 1) * BLOCK_DURATION_MS) {
    const start = Temporal.Instant.fromEpochMilliseconds(startMs).toZonedDateTimeISO(timeZone);
    const endMs = start.getTimeZoneTransition('next')?.epochMilliseconds ?? Infinity;
    periods.push({ startMs, endMs, offsetMs: start.offsetNanoseconds / 1e6 });
    startMs = endMs;
  }
  return periods;
}

/** The Temporal polyfill is too slow to call per dose, so its offsets are cached by the year. */
const getBlockReader = memoize((timeZone: string) =>
  memoize((blockIndex: number) => listOffsetPeriods(timeZone, blockIndex)),
);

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
    if (!period || wallTimeMs < period.startMs || wallTimeMs >= period.endMs) {
      period = getOffsetPeriod(wallTimeMs, timeZone);
    }
    const timeMs = wallTimeMs - period.offsetMs;
    if (timeMs >= period.startMs + TRANSITION_MARGIN_MS && timeMs < period.endMs) return timeMs;
    return Temporal.PlainDateTime.from(formatWallTime(wallTimeMs)).toZonedDateTime(timeZone)
      .epochMilliseconds;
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
