import { createMemoryStorage } from '@/dev/fakes/memory-storage';
import { createAppStore } from '@/lib/store/create-app-store';
import { startReminderScheduler } from '@/lib/store/reminder-scheduler';
import { rescheduleRequested, selectReminderStatus } from '@/lib/store/reminders-slice';
import { settingsChanged } from '@/lib/store/settings-slice';
import { addTherapy, editTherapy } from '@/lib/store/thunks/therapies';
import { createTherapyEdit } from '@/test/support/therapy-factory';

import {
  startScheduler,
  suspendNextCall,
  THREE_DAY_THERAPY,
  waitForReconciliation,
} from './reminder-harness';

const NATIVE_ERROR = new Error('The native call failed.');
const HALVED_AMOUNT_EDIT = createTherapyEdit({ ...THREE_DAY_THERAPY, doseAmount: 2.5 });

const listScheduledTimes = (notifier) => notifier.schedule.mock.calls.map(([, fireAt]) => fireAt);

describe('before a successful rehydration', () => {
  test.each([
    ['is under way', () => new Promise(() => undefined)],
    ['has failed', () => Promise.reject(NATIVE_ERROR)],
  ])('makes no call while the read %s', async (_description, getAllKeys) => {
    const { services, notifier, stopScheduler, enterForeground } = await startScheduler();
    stopScheduler();
    const spies = ['permission', 'setLabels', 'listNotifications', 'cancel', 'schedule'].map(
      (methodName) => jest.spyOn(notifier, methodName),
    );
    const store = createAppStore({
      ...services,
      storage: { ...createMemoryStorage(), getAllKeys },
    });

    startReminderScheduler(store, services);
    await waitForReconciliation();
    await enterForeground();

    expect(spies.flatMap((spy) => spy.mock.calls)).toEqual([]);
  });
});

describe('permission', () => {
  test.each([
    ['a therapy', (petId) => addTherapy(petId, createTherapyEdit(THREE_DAY_THERAPY)), 3],
    ['the check-in reminder', () => settingsChanged({ checkInReminder: '19:00' }), 1],
  ])('is requested when %s is first saved', async (_description, createAction, expectedCount) => {
    const { notifier, dispatch, petId } = await startScheduler({
      therapy: null,
      permission: 'undetermined',
    });

    await dispatch(createAction(petId));

    expect(notifier.listPending()).toHaveLength(expectedCount);
  });

  test('is not requested at launch', async () => {
    const { notifier } = await startScheduler({ permission: 'undetermined' });

    expect(await notifier.permission()).toBe('undetermined');
  });

  test('is not requested for an as-needed therapy', async () => {
    const { notifier, dispatch, petId } = await startScheduler({
      therapy: null,
      permission: 'undetermined',
    });

    await dispatch(addTherapy(petId, createTherapyEdit({ frequencyType: 'as_needed' })));

    expect(await notifier.permission()).toBe('undetermined');
  });

  test('is no failure when it is denied', async () => {
    const { store } = await startScheduler({ permission: 'denied' });

    expect(selectReminderStatus(store.getState())).toMatchObject({
      permission: 'denied',
      hasFailure: false,
    });
  });

  test('leaves no notification with the previous amount while it is denied', async () => {
    const { notifier, dispatch, therapyId } = await startScheduler();
    notifier.setPermission('denied');

    await dispatch(editTherapy(therapyId, HALVED_AMOUNT_EDIT));

    expect(notifier.listPending()).toEqual([]);
  });
});

describe('a dose that is logged during a reconciliation', () => {
  test('is not scheduled after the permission prompt closes', async () => {
    const { notifier, dispatch, logDose, therapyId } = await startScheduler({
      permission: 'undetermined',
    });
    jest.spyOn(notifier, 'schedule');
    const closePrompt = suspendNextCall(notifier, 'requestPermission');
    await dispatch(editTherapy(therapyId, HALVED_AMOUNT_EDIT));

    await logDose('2027-03-19T13:00:00.000Z');
    await closePrompt();

    expect(listScheduledTimes(notifier)).toEqual([
      '2027-03-20T13:00:00.000Z',
      '2027-03-21T13:00:00.000Z',
    ]);
  });

  test('is not scheduled after a slow call returns', async () => {
    const { notifier, dispatch, logDose } = await startScheduler();
    const resumeCall = suspendNextCall(notifier, 'schedule');
    await dispatch(rescheduleRequested());

    await logDose('2027-03-20T13:00:00.000Z');
    await resumeCall();

    expect(listScheduledTimes(notifier)).toEqual([
      '2027-03-19T13:00:00.000Z',
      '2027-03-21T13:00:00.000Z',
    ]);
    expect(notifier.listPending()).toHaveLength(2);
  });
});

describe('a call that throws', () => {
  async function addTherapyWithOneFailure() {
    const scheduler = await startScheduler({ therapy: null });
    jest.spyOn(scheduler.notifier, 'schedule').mockRejectedValueOnce(NATIVE_ERROR);
    await scheduler.dispatch(addTherapy(scheduler.petId, createTherapyEdit(THREE_DAY_THERAPY)));
    return scheduler;
  }

  test('does not prevent the other reminders', async () => {
    const { listFireTimes } = await addTherapyWithOneFailure();

    expect(listFireTimes()).toEqual(['2027-03-20T13:00:00.000Z', '2027-03-21T13:00:00.000Z']);
  });

  test('is reported as a failure', async () => {
    const { store } = await addTherapyWithOneFailure();

    expect(selectReminderStatus(store.getState()).hasFailure).toBe(true);
  });

  test('is retried on foreground', async () => {
    const { enterForeground, listFireTimes } = await addTherapyWithOneFailure();

    await enterForeground();

    expect(listFireTimes()).toHaveLength(3);
  });

  test('is no longer reported once a retry succeeds', async () => {
    const { store, enterForeground } = await addTherapyWithOneFailure();

    await enterForeground();

    expect(selectReminderStatus(store.getState()).hasFailure).toBe(false);
  });

  test('does not prevent scheduling when it is a cancellation', async () => {
    const { notifier, dispatch, therapyId, listFireTimes } = await startScheduler();
    jest.spyOn(notifier, 'cancel').mockRejectedValueOnce(NATIVE_ERROR);

    await dispatch(
      editTherapy(therapyId, createTherapyEdit({ ...THREE_DAY_THERAPY, reminderTimes: ['15:00'] })),
    );

    expect(listFireTimes()).toContain('2027-03-19T14:00:00.000Z');
  });

  test('leaves no notification with the previous amount', async () => {
    const { notifier, dispatch, therapyId } = await startScheduler();
    notifier.setScheduleError(NATIVE_ERROR);

    await dispatch(editTherapy(therapyId, HALVED_AMOUNT_EDIT));

    expect(notifier.listPending()).toEqual([]);
  });

  test('keeps the notifications that are still correct', async () => {
    const { notifier, dispatch } = await startScheduler();
    notifier.setScheduleError(NATIVE_ERROR);

    await dispatch(rescheduleRequested());

    expect(notifier.listPending()).toHaveLength(3);
  });
});
