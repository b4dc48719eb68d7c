import { useMemo, useSyncExternalStore } from 'react';

import { useServices } from '@/contexts/ServicesContext';
import { MINUTE_MS } from '@/lib/rules/time/durations';
import type { ZonedTime } from '@/lib/rules/time/wall-clock';

/**
 * Re-renders each minute and on foreground. `nowMs` is the last millisecond of the current minute,
 * so that whatever was saved during this minute is already in the past.
 */
export function useCurrentTime(): ZonedTime {
  const { clock } = useServices();
  const epochMinute = useSyncExternalStore(clock.subscribe, () =>
    Math.floor(clock.getCurrentTime() / MINUTE_MS),
  );
  const timeZone = useSyncExternalStore(clock.subscribe, clock.getTimeZone);
  return useMemo(
    () => ({ nowMs: (epochMinute + 1) * MINUTE_MS - 1, timeZone }),
    [epochMinute, timeZone],
  );
}
