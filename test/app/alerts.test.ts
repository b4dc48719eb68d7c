import { screen } from '@testing-library/react-native';

import { renderDashboard, restartApp } from '@/test/support/render-app';
import { dragSlider, getAlertCard, pressButton, pressControl } from '@/test/support/user-actions';

const DISCLAIMER = 'Not a diagnosis; consult your veterinarian.';
const CONSULT_VET_TOTALS = [30, 32, 33];

async function renderAlerts(pet) {
  const app = await renderDashboard(pet);
  await pressButton('Alerts');
  return app;
}

describe('alert list', () => {
  test('shows an alert’s severity, date, figures and disclaimer', async () => {
    await renderAlerts({ totals: [...CONSULT_VET_TOTALS, null] });

    const alertCard = getAlertCard('Three hard days in a row');
    expect(alertCard.getByText('Consult your vet')).toBeOnTheScreen();
    expect(alertCard.getByText('Yesterday')).toBeOnTheScreen();
    expect(alertCard.getByText(/^Biscuit scored 30, 32 and 33 out of 70\./)).toBeOnTheScreen();
    expect(alertCard.getByText(DISCLAIMER)).toBeOnTheScreen();
  });

  test('renders no string directly in a View, which React Native rejects', async () => {
    await renderAlerts({ totals: [35] });

    const children = screen.root
      .findAll(({ type }) => type === 'View')
      .flatMap((view) => view.children);

    expect(children.filter((child) => typeof child === 'string')).toEqual([]);
  });

  test('presents an unusually high total as good news, without vet buttons', async () => {
    await renderAlerts({ totals: [...Array(10).fill(50), 60] });

    expect(getAlertCard('Better than usual').getByText('Good news')).toBeOnTheScreen();
    expect(screen.queryByText('Call vet')).not.toBeOnTheScreen();
  });

  test('marks an alert as acknowledged', async () => {
    await renderAlerts({ totals: [35] });

    await pressButton('Acknowledge');
    expect(screen.getByText('Acknowledged')).toBeOnTheScreen();
  });

  test('keeps an acknowledged alert active, but not unread', async () => {
    await renderAlerts({ totals: [35] });
    await pressButton('Acknowledge');

    await pressButton('Back');

    expect(screen.getByText('A low total')).toBeOnTheScreen();
    expect(screen.queryByLabelText(/new alert/)).not.toBeOnTheScreen();
  });

  test('moves an alert that the owner resolves to Resolved', async () => {
    await renderAlerts({ totals: [35] });

    await pressButton('Resolve');
    expect(screen.getByText('No active alerts')).toBeOnTheScreen();
    await pressControl('tab', 'Resolved');

    expect(getAlertCard('A low total').getByText('Resolved by you · Today')).toBeOnTheScreen();
  });

  test('does not raise a resolved alert again at a restart', async () => {
    const app = await renderAlerts({ totals: [35] });
    await pressButton('Resolve');

    await restartApp(app);

    expect(screen.getByLabelText('Biscuit, Dog, 35 of 70 · Poor')).toBeOnTheScreen();
  });

  test('resolves an alert at the third check-in without its condition', async () => {
    await renderDashboard({ totals: [35, 40, 40, null] });
    expect(screen.getByText('A low total')).toBeOnTheScreen();

    await pressButton('Quick check-in');
    await pressButton('Save');
    await pressButton('Alerts');
    await pressControl('tab', 'Resolved');

    expect(getAlertCard('A low total').getByText('No longer applied · Today')).toBeOnTheScreen();
  });
});

describe('alerts on the Dashboard', () => {
  test('tells a rabbit’s owner to call now when it stops eating, whatever the total', async () => {
    await renderDashboard({ species: 'rabbit', totals: [63] });

    await pressButton('Edit today’s check-in');
    await dragSlider('Appetite', 2);
    await pressButton('Save');

    expect(screen.getByText(/not eating is an emergency/)).toBeOnTheScreen();
  });

  test('removes an alert whose score is corrected', async () => {
    await renderDashboard({ totals: [35] });

    await pressButton('Edit today’s check-in');
    await dragSlider('Appetite', 6);
    await pressButton('Save');

    expect(screen.getByText('A fair day')).toBeOnTheScreen();
    expect(screen.queryByText('Active alerts')).not.toBeOnTheScreen();
  });

  test('shares one set of vet buttons and one disclaimer among several alerts', async () => {
    await renderDashboard({ totals: [14, 14, 14] });

    expect(screen.getByText('6 more alerts')).toBeOnTheScreen();
    expect(screen.getAllByText('Call vet')).toHaveLength(1);
    expect(screen.getAllByText(DISCLAIMER)).toHaveLength(1);
  });
});
