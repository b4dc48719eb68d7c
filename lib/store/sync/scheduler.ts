import type { Pairing } from '@/data/sync';
import { createSerialTask } from '@/lib/serial-task';
import type { Services, Unsubscribe } from '@/lib/services';

import type { AppStore } from '../create-app-store';
import { runSyncCycle } from './cycle';
import { selectIsPairingLost } from '../selectors/sync';

const POLL_INTERVAL_MS = 30_000;
const FIRST_RETRY_DELAY_MS = 4_000;
const MAX_RETRY_DELAY_MS = 120_000;

/** Exponential backoff. The jitter keeps phones from retrying together after an outage. */
function getRetryDelayMs(failureCount: number): number {
  const delayMs = Math.min(FIRST_RETRY_DELAY_MS * 2 ** (failureCount - 1), MAX_RETRY_DELAY_MS);
  return delayMs * (0.5 + Math.random() / 2);
}

function scheduleCycles(store: AppStore, { lifecycle }: Services, appVersion: string): Unsubscribe {
  let { requestCount } = store.getState().syncActivity;
  let timer: ReturnType<typeof setTimeout> | undefined;
  let failureCount = 0;
  let isInForeground = true;
  let isStopped = false;

  const requestCycle = createSerialTask(async () => {
    clearTimeout(timer);
    if (isStopped || selectIsPairingLost(store.getState())) return;
    await store.dispatch(runSyncCycle(appVersion));
    failureCount = store.getState().syncActivity.failure ? failureCount + 1 : 0;
    if (isStopped || !isInForeground) return;
    const delayMs = failureCount > 0 ? getRetryDelayMs(failureCount) : POLL_INTERVAL_MS;
    timer = setTimeout(requestCycle, delayMs);
  });

  const subscriptions = [
    store.subscribe(() => {
      const previousCount = requestCount;
      requestCount = store.getState().syncActivity.requestCount;
      if (requestCount > previousCount) void requestCycle();
    }),
    lifecycle.subscribe((event) => {
      isInForeground = event === 'foreground';
      void requestCycle();
    }),
  ];
  void requestCycle();

  return () => {
    isStopped = true;
    clearTimeout(timer);
    subscriptions.forEach((unsubscribe) => unsubscribe());
  };
}

/**
 * While sync is on, runs a cycle at launch, after each change, on entering the foreground or the
 * background, and at an interval in the foreground. While it is off, there is no timer or request.
 */
export function startSyncScheduler(
  store: AppStore,
  services: Services,
  appVersion: string,
): Unsubscribe {
  let scheduledPairing: Pairing | undefined;
  let stopCycles: Unsubscribe | undefined;

  function handleStateChange(): void {
    const { pairing } = store.getState().sync;
    if (pairing === scheduledPairing) return;
    scheduledPairing = pairing;
    stopCycles?.();
    stopCycles = pairing && scheduleCycles(store, services, appVersion);
  }

  const unsubscribe = store.subscribe(handleStateChange);
  handleStateChange();
  return () => {
    unsubscribe();
    stopCycles?.();
  };
}
