import { screen } from '@testing-library/react-native';

import { renderDashboard } from '@/test/support/render-app';
import { getAlertCard, pressButton } from '@/test/support/user-actions';

describe.each([
  '<name/>',
  '<accent>x</accent>',
  '{{x}}',
  '{{first}} {{summary}}',
  '$t(a)',
  '$t(common.save)',
  "$& $' $1",
  'a&b=c',
  '🐕‍🦺 Bär',
])('A pet named %s', (name) => {
  test('keeps its name on the Dashboard', async () => {
    await renderDashboard({ name });
    expect(screen.getByText(`How is ${name} today?`)).toBeOnTheScreen();
    expect(screen.getByLabelText(`${name}, Dog. Open profile`)).toBeOnTheScreen();
  });

  test('keeps its name in a check-in step', async () => {
    await renderDashboard({ name });

    await pressButton('Start check-in');

    expect(screen.getByText(`How well is ${name} eating?`)).toBeOnTheScreen();
    expect(screen.getByText(`Does ${name} finish meals without hand-feeding?`)).toBeOnTheScreen();
  });

  test('keeps its name in an alert', async () => {
    await renderDashboard({ name, totals: [35] });
    await pressButton('Alerts');

    expect(
      getAlertCard('A low total').getByText(`${name} scored 35 out of 70`, { exact: false }),
    ).toBeOnTheScreen();
  });

  test('keeps its name in the email to the vet', async () => {
    const { services } = await renderDashboard({ name, totals: [35], vetEmail: 'vet@example.com' });

    await pressButton('Email vet');

    const { searchParams } = new URL(services.links.openedUrls[0]);
    expect(searchParams.get('subject')).toBe(`An update on ${name}`);
    expect(searchParams.get('body')).toContain(`I am writing about ${name} (Dog).`);
  });
});
