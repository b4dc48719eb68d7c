import type { Clock } from '@/lib/services';

import { createEmitter } from './emitter';

/** A clock that changes only through its setters. Each setter notifies the subscribers. */
export type FakeClock = Clock & {
  /** `time` is an ISO instant or milliseconds since the epoch. */
  setTime(time: string | number): void;
  advanceTime(durationMs: number): void;
  setTimeZone(timeZone: string): void;
};

export function createFakeClock(initialTime: string | number, initialTimeZone: string): FakeClock {
  const changes = createEmitter();
  let currentTimeMs = new Date(initialTime).getTime();
  let currentTimeZone = initialTimeZone;

  function setTime(time: string | number): void {
    currentTimeMs = new Date(time).getTime();
    changes.emit();
  }

  return {
    getCurrentTime: () => currentTimeMs,
    getTimeZone: () => currentTimeZone,
    subscribe: changes.subscribe,
    setTime,
    advanceTime: (durationMs) => setTime(currentTimeMs + durationMs),
    setTimeZone(timeZone) {
      currentTimeZone = timeZone;
      changes.emit();
    },
  };
}
