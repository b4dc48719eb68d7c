import { fireEvent, screen } from '@testing-library/react-native';

import { restartApp } from '@/test/support/render-app';
import {
  openTherapyDetail,
  readStoredDoseLogs,
  renderTherapyApp,
  setClockTime,
} from '@/test/support/render-therapy';
import { fillField, performAction, pressButton } from '@/test/support/user-actions';

/** Starts on the Pet List at 20:00, with the notifications of 08:00 and 20:00 displayed. */
async function renderWithNotifications() {
  const app = await renderTherapyApp(
    { frequencyType: 'twice_daily' },
    { time: '2027-03-19T07:00+01:00' },
  );
  await setClockTime(app, '2027-03-19T20:00+01:00');
  const { notifier } = app.services;
  const [morning, evening] = notifier.listDisplayed();
  const sendResponse = (notification, action) =>
    performAction(() => notifier.respond(notification, action));
  return { app, notifier, morning, evening, sendResponse };
}

test('logs each response on its own dose, and a repeated response once', async () => {
  const { app, morning, evening, sendResponse } = await renderWithNotifications();

  await sendResponse(evening, 'given');
  await sendResponse(evening, 'given');
  await pressButton('Close');
  await sendResponse(morning, 'skipped');
  await openTherapyDetail();

  const logs = await readStoredDoseLogs(app);
  expect(logs.map(({ scheduledAt, status }) => [scheduledAt, status]).sort()).toEqual([
    ['2027-03-19T07:00:00.000Z', 'skipped'],
    ['2027-03-19T19:00:00.000Z', 'given'],
  ]);
  expect(screen.getByLabelText('Adherence: 50%')).toBeOnTheScreen();
});

test('removes only the notification that was answered', async () => {
  const { notifier, morning, evening, sendResponse } = await renderWithNotifications();

  await sendResponse(evening, 'given');

  expect(notifier.listDisplayed()).toEqual([morning]);
});

test('confirms the log in a toast that can undo it', async () => {
  const { app, evening, sendResponse } = await renderWithNotifications();
  await sendResponse(evening, 'late');
  expect(screen.getByText('Gabapentin logged as given late')).toBeOnTheScreen();

  await performAction(() => fireEvent.press(screen.getAllByText('Undo').at(-1)));

  expect(screen.queryByText('Gabapentin logged as given late')).not.toBeOnTheScreen();
  expect(await readStoredDoseLogs(app)).toEqual([]);
});

test('logs a response that arrives before rehydration', async () => {
  const { app, notifier, evening } = await renderWithNotifications();
  screen.rerender(null);
  notifier.respond(evening, 'given');

  const restartedApp = await restartApp(app);

  expect(screen.getByText('1 of 2')).toBeOnTheScreen();
  expect(await readStoredDoseLogs(restartedApp)).toMatchObject([{ status: 'given' }]);
});

test('does not restore an undone log when its response is repeated at a later launch', async () => {
  const { app, evening, sendResponse } = await renderWithNotifications();
  await sendResponse(evening, 'given');
  await pressButton('Undo: Gabapentin, 20:00');
  const restartedApp = await restartApp(app);

  await sendResponse(evening, 'given');

  expect(await readStoredDoseLogs(restartedApp)).toEqual([]);
});

test('shows the log of a dose that is already logged, and does not replace it', async () => {
  const { app, evening, sendResponse } = await renderWithNotifications();
  await pressButton('Biscuit');
  await pressButton('Given: Gabapentin, 20:00');

  await sendResponse(evening, 'skipped');

  expect(screen.getByText('Already given')).toBeOnTheScreen();
  expect(await readStoredDoseLogs(app)).toMatchObject([{ status: 'given' }]);
});

test('opens the dose without logging it on a tap on the body', async () => {
  const { app, evening, sendResponse } = await renderWithNotifications();

  await sendResponse(evening, 'open');

  expect(screen.getByText('Biscuit · 100 mg · Today, 20:00')).toBeOnTheScreen();
  expect(await readStoredDoseLogs(app)).toEqual([]);
});

test('updates an open dose sheet when its dose is logged from the notification', async () => {
  const { evening, sendResponse } = await renderWithNotifications();
  await sendResponse(evening, 'open');

  await sendResponse(evening, 'given');

  expect(screen.getByText('Already given')).toBeOnTheScreen();
  expect(screen.queryByText('Due now')).not.toBeOnTheScreen();
});

test('explains that nothing was logged for a deleted therapy', async () => {
  const { evening, sendResponse } = await renderWithNotifications();
  await pressButton('Biscuit');
  await openTherapyDetail();
  await pressButton('Delete therapy');
  await pressButton('Delete');

  await sendResponse(evening, 'given');

  expect(screen.getByText(/^That dose is no longer in the schedule/)).toBeOnTheScreen();
});

test('logs the dose and keeps a dirty form as it is', async () => {
  const { app, evening, sendResponse } = await renderWithNotifications();
  await pressButton('Biscuit');
  await openTherapyDetail();
  await pressButton('Edit therapy');
  await fillField('Amount', '50');

  await sendResponse(evening, 'given');

  expect(screen.getByLabelText('Amount')).toHaveDisplayValue('50');
  expect(await readStoredDoseLogs(app)).toMatchObject([{ status: 'given', doseAmount: 100 }]);
});
