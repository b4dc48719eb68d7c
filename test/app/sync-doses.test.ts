import { screen } from '@testing-library/react-native';

import { logScheduledDose } from '@/lib/store/thunks/doses';
import { launchOtherPhone, renderSyncedApp } from '@/test/support/render-sync';
import { listReminderTimes, renderTherapyApp, setClockTime } from '@/test/support/render-therapy';
import { syncPhones } from '@/test/support/sync-phones';
import { createTestServices } from '@/test/support/test-services';
import { advanceTimers, pressButton, pressControl } from '@/test/support/user-actions';

test('a dose given on another phone cancels its reminder', async () => {
  const scheduledAt = '2027-03-20T07:00:00.000Z';
  const { notifier } = createTestServices();
  notifier.setPermission('granted');
  const otherPhone = await launchOtherPhone();
  const app = await renderSyncedApp(otherPhone, { notifier });
  const { store, therapyId } = otherPhone;

  store.dispatch(logScheduledDose({ therapyId, scheduledAt }, { status: 'given' }));
  await syncPhones(otherPhone);
  await advanceTimers(30_000);

  expect(listReminderTimes(app)[0]).toBe('2027-03-21T07:00:00.000Z');
});

test('turning sync on adds to pending reminders that someone else may have given the dose', async () => {
  const { services } = await renderTherapyApp();

  await pressButton('Settings');
  await pressControl('switch', 'Cloud sync');

  expect(services.notifier.listPending()[0].body).toMatch(
    /due at 08:00\. Someone else may have given it\. Open Sunpatch to check\.$/,
  );
});

describe('Today’s doses', () => {
  let app;

  beforeEach(async () => {
    app = await renderSyncedApp(await launchOtherPhone());
    await pressButton('Biscuit');
  });

  test('does not mention a sync of 4 minutes ago', async () => {
    await setClockTime(app, '2027-03-19T10:04:00+01:00');

    expect(screen.queryByText(/^Last synced/)).toBeNull();
  });

  test('shows the time of a sync of 6 minutes ago', async () => {
    await setClockTime(app, '2027-03-19T10:06:00+01:00');

    expect(screen.getByText('Last synced: 10:00 AM')).toBeOnTheScreen();
  });
});
