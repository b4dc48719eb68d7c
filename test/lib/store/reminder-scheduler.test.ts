import de from '@/data/locales/de.json';
import { startReminderScheduler } from '@/lib/store/reminder-scheduler';
import { settingsChanged } from '@/lib/store/settings-slice';
import { pairingStarted } from '@/lib/store/sync/slices';
import { saveCheckIn } from '@/lib/store/thunks/check-ins';
import { deleteDoseLog } from '@/lib/store/thunks/doses';
import { deletePet, updatePet } from '@/lib/store/thunks/pets';
import { deleteAllData } from '@/lib/store/thunks/storage';
import { deleteTherapy, editTherapy, endTherapy } from '@/lib/store/thunks/therapies';
import { createScores } from '@/test/support/check-in-factory';
import { seedPet } from '@/test/support/test-store';
import { createTherapyEdit, seedTherapy } from '@/test/support/therapy-factory';

import { startScheduler, THREE_DAY_THERAPY, waitForReconciliation } from './reminder-harness';

const saveTodayCheckIn = (petId) =>
  saveCheckIn({ petId, date: '2027-03-19', scores: createScores(56) });

describe('dose reminders', () => {
  test('schedules a one-time notification for each dose at launch', async () => {
    const { notifier, therapyId } = await startScheduler();

    expect(notifier.listPending()).toMatchObject(
      ['2027-03-19T13:00:00.000Z', '2027-03-20T13:00:00.000Z', '2027-03-21T13:00:00.000Z'].map(
        (time) => ({ fireAt: time, repeat: null, subject: { therapyId, scheduledAt: time } }),
      ),
    );
  });

  test('names the pet, the therapy and the dose', async () => {
    const { notifier } = await startScheduler();

    expect(notifier.listPending()[0]).toMatchObject({
      title: 'Prednisolone for Biscuit',
      body: '5 mg, due at 2:00\u00a0PM.',
    });
  });

  test('adds that someone else may have given the dose once sync is on', async () => {
    const { notifier, dispatch } = await startScheduler();

    await dispatch(pairingStarted({}));

    expect(notifier.listPending()[0].body).toContain('Someone else may have given it.');
  });

  test('ends a plan that exceeds the capacity with a request to open the app', async () => {
    const { notifier } = await startScheduler({ therapy: { reminderTimes: ['14:00'] } });

    expect(notifier.listPending()).toHaveLength(60);
    expect(notifier.listPending()[59].title).toBe('Open Sunpatch to keep your reminders');
  });

  test('extends the plan while the app stays open for days', async () => {
    const { setTime, listFireTimes } = await startScheduler({
      therapy: { reminderTimes: ['14:00'] },
    });

    for (const day of [19, 20, 21]) await setTime(`2027-03-${day}T13:00:00Z`);

    expect(listFireTimes()).toHaveLength(60);
    expect(listFireTimes()[59]).toBe('2027-05-20T12:00:00.000Z');
  });

  test('cancels the pending notification of a dose that is logged early', async () => {
    const { logDose, listFireTimes } = await startScheduler();

    await logDose('2027-03-19T13:00:00.000Z');

    expect(listFireTimes()).toEqual(['2027-03-20T13:00:00.000Z', '2027-03-21T13:00:00.000Z']);
  });

  test('restores the notification when an early log is undone', async () => {
    const { dispatch, logDose, listFireTimes } = await startScheduler();
    const log = await logDose('2027-03-19T13:00:00.000Z');

    await dispatch(deleteDoseLog(log));

    expect(listFireTimes()[0]).toBe('2027-03-19T13:00:00.000Z');
  });

  test('keeps a notification displayed until its dose is logged', async () => {
    const { notifier, setTime, enterForeground, logDose } = await startScheduler();
    await setTime('2027-03-19T13:00:00Z');
    await enterForeground();
    expect(notifier.listDisplayed()).toHaveLength(1);

    await logDose('2027-03-19T13:00:00.000Z');

    expect(notifier.listDisplayed()).toEqual([]);
  });

  test('puts a changed amount into each notification', async () => {
    const { notifier, dispatch, therapyId } = await startScheduler();

    await dispatch(
      editTherapy(therapyId, createTherapyEdit({ ...THREE_DAY_THERAPY, doseAmount: 2.5 })),
    );

    expect(notifier.listPending().map(({ subject }) => subject.doseAmount)).toEqual([
      2.5, 2.5, 2.5,
    ]);
  });

  test('translates the channel and the actions when the language changes', async () => {
    const { notifier, dispatch } = await startScheduler();
    jest.spyOn(notifier, 'setLabels');

    await dispatch(settingsChanged({ language: 'de' }));

    const { given, late, skipped } = de.doseStatus;
    expect(notifier.setLabels).toHaveBeenCalledWith({
      channelName: de.notifications.channel,
      actions: { given, late, skipped },
    });
  });

  test('reschedules the notifications in a new language', async () => {
    const { notifier, dispatch } = await startScheduler({
      therapy: { ...THREE_DAY_THERAPY, doseAmount: 0.5 },
    });

    await dispatch(settingsChanged({ language: 'de' }));

    expect(notifier.listPending()[2].body).toContain('0,5 mg');
  });

  test('cancels the pending notifications of an ended therapy', async () => {
    const { dispatch, therapyId, listFireTimes } = await startScheduler();

    await dispatch(endTherapy(therapyId));

    expect(listFireTimes()).toEqual([]);
  });

  test.each([
    ['the therapy is deleted', ({ therapyId }) => deleteTherapy(therapyId)],
    ['the pet is deleted', ({ petId }) => deletePet(petId)],
    ['the pet has died', ({ petId }) => updatePet(petId, { deceasedDate: '2027-03-19' })],
    ['all data is deleted', () => deleteAllData()],
  ])('removes pending and displayed notifications when %s', async (_description, createAction) => {
    const scheduler = await startScheduler();
    await scheduler.setTime('2027-03-19T13:00:00Z');

    await scheduler.dispatch(createAction(scheduler));

    expect(await scheduler.notifier.listNotifications()).toEqual([]);
  });

  test('keeps the notifications of another pet when one is deleted', async () => {
    const { notifier, store, dispatch, petId } = await startScheduler();
    seedTherapy(store, seedPet(store, { name: 'Miso' }), { endDate: '2027-03-20' });

    await dispatch(deletePet(petId));

    expect(notifier.listPending()).toMatchObject([{ title: 'Prednisolone for Miso' }]);
  });
});

describe('check-in reminder', () => {
  async function startWithCheckInReminder() {
    const scheduler = await startScheduler({ therapy: null });
    await scheduler.dispatch(settingsChanged({ checkInReminder: '19:00' }));
    return scheduler;
  }

  test('is a daily repeat', async () => {
    const { notifier } = await startWithCheckInReminder();

    expect(notifier.listPending()).toMatchObject([
      { title: 'How was today?', repeat: { dailyTime: '19:00' } },
    ]);
  });

  test('becomes 7 one-time reminders from tomorrow once every pet is checked in', async () => {
    const { notifier, dispatch, petId } = await startWithCheckInReminder();

    await dispatch(saveTodayCheckIn(petId));

    expect(notifier.listPending()).toMatchObject(
      [20, 21, 22, 23, 24, 25, 26].map((day) => ({
        fireAt: `2027-03-${day}T18:00:00.000Z`,
        repeat: null,
      })),
    );
  });

  test('becomes a daily repeat again at midnight', async () => {
    const { notifier, dispatch, setTime, petId } = await startWithCheckInReminder();
    await dispatch(saveTodayCheckIn(petId));

    await setTime('2027-03-20T00:00:00+01:00');

    expect(notifier.listPending()).toMatchObject([{ repeat: { dailyTime: '19:00' } }]);
  });

  test('stops when the only pet has died', async () => {
    const { notifier, dispatch, petId } = await startWithCheckInReminder();

    await dispatch(updatePet(petId, { deceasedDate: '2027-03-19' }));

    expect(notifier.listPending()).toEqual([]);
  });

  test('is not rescheduled after its time, which would drop a delayed Android alarm', async () => {
    const { notifier, setTime, enterForeground } = await startWithCheckInReminder();
    jest.spyOn(notifier, 'schedule');

    await setTime('2027-03-19T19:01:00+01:00');
    await enterForeground();

    expect(notifier.schedule).not.toHaveBeenCalled();
  });
});

describe('calls to the notifier', () => {
  test.each([
    ['a check-in', saveTodayCheckIn],
    ['an unrelated setting', () => settingsChanged({ currency: 'EUR' })],
  ])('starts no reconciliation for %s', async (_description, createAction) => {
    const { notifier, dispatch, petId } = await startScheduler();
    jest.spyOn(notifier, 'permission');

    await dispatch(createAction(petId));

    expect(notifier.permission).not.toHaveBeenCalled();
  });

  test('cancels one notification and schedules none when a due dose is logged', async () => {
    const { notifier, setTime, logDose } = await startScheduler({
      therapy: { reminderTimes: ['14:00'] },
    });
    await setTime('2027-03-19T13:00:00Z');
    jest.spyOn(notifier, 'schedule');
    jest.spyOn(notifier, 'cancel');

    await logDose('2027-03-19T13:00:00.000Z');

    expect(notifier.cancel).toHaveBeenCalledTimes(1);
    expect(notifier.schedule).not.toHaveBeenCalled();
  });

  test('schedules every reminder again at launch, soonest first', async () => {
    const { notifier, store, services, stopScheduler } = await startScheduler();
    stopScheduler();
    jest.spyOn(notifier, 'schedule');

    startReminderScheduler(store, services);
    await waitForReconciliation();

    expect(notifier.schedule.mock.calls.map(([, fireAt]) => fireAt)).toEqual([
      '2027-03-19T13:00:00.000Z',
      '2027-03-20T13:00:00.000Z',
      '2027-03-21T13:00:00.000Z',
    ]);
  });
});
