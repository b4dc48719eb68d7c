import { screen } from '@testing-library/react-native';

import { renderDashboard, restartApp } from '@/test/support/render-app';
import { createWeightSeeder, renderProfile } from '@/test/support/render-profile';
import { openTherapyDetail, renderTodayDoses, setClockTime } from '@/test/support/render-therapy';
import { fillField, pressButton, pressControl } from '@/test/support/user-actions';

test('a cat’s slow weight loss raises a warning on the Dashboard', async () => {
  await renderProfile(
    { name: 'Miso', species: 'cat' },
    { seedStore: createWeightSeeder({ '2027-01-05': 4, '2027-02-10': 3.9 }) },
  );

  await pressButton('Add weight');
  await fillField('Weight (kg)', '3,8');
  await pressButton('Save');
  await pressButton('Back');

  expect(
    screen.getByText('Miso weighed 3.8 kg, 5% less than the 4 kg recorded in the 90 days before.'),
  ).toBeOnTheScreen();
});

test('labored breathing offers both vet numbers before anything is saved', async () => {
  const { services } = await renderDashboard({ vetPhone: '555-0100', emergencyPhone: '555-0199' });

  await pressButton('Log a symptom');
  await pressControl('checkbox', 'Labored breathing');
  await pressButton('Call vet');
  await pressButton('Out of hours: 555-0199');

  expect(services.links.openedUrls).toEqual(['tel:5550100', 'tel:5550199']);
});

describe('after a pet is marked as died', () => {
  async function markAsDied() {
    await pressButton(/Open profile$/);
    await pressButton('If your pet has died');
    await pressButton('Remember Biscuit');
  }

  test('no notification is pending or displayed', async () => {
    const app = await renderTodayDoses({ frequencyType: 'twice_daily' });
    await setClockTime(app, '2027-03-19T20:01:00+01:00');
    expect(app.services.notifier.listDisplayed()).not.toEqual([]);

    await markAsDied();

    expect(await app.services.notifier.listNotifications()).toEqual([]);
  });

  test('no dose is missed 30 days later', async () => {
    const app = await renderTodayDoses({ logs: { '2027-03-19T08:00:00+01:00': 'given' } });
    await markAsDied();

    await setClockTime(app, '2027-04-18T12:00:00+02:00');
    await restartApp(app);
    await pressButton('Biscuit');
    await openTherapyDetail();
    await pressControl('tab', 'All');

    expect(screen.getByText('100%')).toBeOnTheScreen();
    expect(screen.queryByText('Missed')).not.toBeOnTheScreen();
  });

  test('undoing it restores every notification', async () => {
    const { services } = await renderTodayDoses();
    const notifications = services.notifier.listPending();
    await markAsDied();

    await pressButton(/Open profile$/);
    await pressButton('I marked this by mistake');
    await pressButton('Move back');

    expect(services.notifier.listPending()).toEqual(notifications);
  });
});
