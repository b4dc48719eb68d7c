import { getCalendars } from 'expo-localization';

import { MINUTE_MS } from '@/lib/rules/time/durations';
import type { AppLifecycle, Clock, Unsubscribe } from '@/lib/services';

/** Hermes caches its time zone, so `Date` and `Intl` can be stale after travel. */
function readTimeZone(): string {
  return getCalendars()[0].timeZone ?? 'UTC';
}

function subscribeToMinuteStart(listener: () => void): Unsubscribe {
  let timeoutId: ReturnType<typeof setTimeout>;

  // Each delay is computed from the current time, because an interval would drift.
  function scheduleNextCall(): void {
    const delayMs = MINUTE_MS - (Date.now() % MINUTE_MS);
    timeoutId = setTimeout(() => {
      scheduleNextCall();
      listener();
    }, delayMs);
  }

  scheduleNextCall();
  return () => clearTimeout(timeoutId);
}

export function createDeviceClock(lifecycle: AppLifecycle): Clock {
  function subscribeToForeground(listener: () => void): Unsubscribe {
    return lifecycle.subscribe((event) => {
      if (event === 'foreground') listener();
    });
  }

  let timeZone = readTimeZone();
  // This is the first lifecycle subscription, so all later listeners read the new time zone.
  subscribeToForeground(() => {
    timeZone = readTimeZone();
  });

  return {
    getCurrentTime: () => Date.now(),
    getTimeZone: () => timeZone,
    subscribe(listener) {
      const unsubscribeFromMinuteStart = subscribeToMinuteStart(listener);
      const unsubscribeFromForeground = subscribeToForeground(listener);
      return () => {
        unsubscribeFromMinuteStart();
        unsubscribeFromForeground();
      };
    },
  };
}
