import { setImmediate } from 'node:timers/promises';

import { startReminderScheduler } from '@/lib/store/reminder-scheduler';
import { logScheduledDose } from '@/lib/store/thunks/doses';
import { createTestServices } from '@/test/support/test-services';
import { createTestStore, seedPet } from '@/test/support/test-store';
import { seedTherapy } from '@/test/support/therapy-factory';

/** Has doses at 13:00Z on March 19, 20 and 21. The clock starts at 09:00Z on March 19. */
export const THREE_DAY_THERAPY = { reminderTimes: ['14:00'], endDate: '2027-03-21' };

/** The fakes use no timers, so a reconciliation ends within the current macrotask. */
export function waitForReconciliation() {
  return setImmediate();
}

/** Starts the scheduler on a store that holds Biscuit and, unless it is null, `therapy`. */
export async function startScheduler({ therapy = THREE_DAY_THERAPY, permission = 'granted' } = {}) {
  const services = createTestServices();
  const { notifier, clock, lifecycle } = services;
  notifier.setPermission(permission);
  const store = await createTestStore(services);
  const petId = seedPet(store);
  const therapyId = therapy && seedTherapy(store, petId, therapy);
  const stopScheduler = startReminderScheduler(store, services);
  await waitForReconciliation();

  async function runAndReconcile(action) {
    const result = action();
    await waitForReconciliation();
    return result;
  }
  const dispatch = (action) => runAndReconcile(() => store.dispatch(action));

  return {
    services,
    notifier,
    store,
    petId,
    therapyId,
    stopScheduler,
    dispatch,
    setTime: (time) => runAndReconcile(() => clock.setTime(time)),
    enterForeground: () => runAndReconcile(() => lifecycle.emit('foreground')),
    logDose: (scheduledAt) =>
      dispatch(logScheduledDose({ therapyId, scheduledAt }, { status: 'given' })),
    listFireTimes: () => notifier.listPending().map(({ fireAt }) => fireAt),
  };
}

/** Suspends the next call of a notifier method until the returned function is called. */
export function suspendNextCall(notifier, methodName) {
  const method = notifier[methodName];
  let resumeCall;
  const spy = jest.spyOn(notifier, methodName).mockImplementationOnce(async (...args) => {
    await new Promise((resolve) => (resumeCall = resolve));
    return method(...args);
  });
  return () => {
    expect(spy).toHaveBeenCalledTimes(1);
    resumeCall();
    return waitForReconciliation();
  };
}
