import { screen } from '@testing-library/react-native';

import { selectOpenAlerts } from '@/lib/store/selectors/alerts';
import { selectPets } from '@/lib/store/selectors/pets';
import { createScores } from '@/test/support/check-in-factory';
import {
  readStoredCheckIns,
  readStoredState,
  renderApp,
  renderDashboard,
  renderUnseededApp,
} from '@/test/support/render-app';
import {
  dragSlider,
  fillField,
  getAlertCard,
  pressButton,
  pressControl,
  saveGuidedCheckIn,
} from '@/test/support/user-actions';

describe('1. Fresh install, empty state', () => {
  test('shows the empty Pet List with "Add your first pet" after Onboarding', async () => {
    await renderUnseededApp();

    await pressButton('Skip');

    expect(screen.getByText('Who are you caring for?')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Add your first pet' })).toBeOnTheScreen();
  });
});

describe('2. Adding a pet', () => {
  test('shows an error and saves nothing when the name is empty', async () => {
    const app = await renderApp();
    await pressButton('Add your first pet');

    await pressButton('Save');

    expect(screen.getByRole('alert')).toHaveTextContent('Enter your pet’s name.');
    expect(selectPets(await readStoredState(app))).toEqual([]);
  });

  test('shows Biscuit’s card on the Pet List once the name is entered', async () => {
    await renderApp();
    await pressButton('Add your first pet');
    await pressButton('Save');

    await fillField('Name', 'Biscuit');
    await pressButton('Save');

    expect(screen.getByRole('heading', { name: 'Your pets' })).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Biscuit, Dog' })).toBeOnTheScreen();
  });
});

describe('3. One check-in per day', () => {
  test('keeps a single check-in, with total 53, after appetite changes from 8 to 5', async () => {
    const app = await renderDashboard();
    await saveGuidedCheckIn(createScores(56));

    await pressButton('Edit today’s check-in');
    await dragSlider('Appetite', 5);
    await pressButton('Save');

    expect(screen.getByRole('img', { name: '53 of 70' })).toBeOnTheScreen();
    expect(await readStoredCheckIns(app)).toMatchObject([
      { date: '2027-03-19', appetite: 5, total: 53 },
    ]);
  });
});

describe('4. Critical total alert', () => {
  test('raises rapid_decline and critical_total as warnings for 50, 50, 50, 34', async () => {
    const app = await renderDashboard({ totals: [50, 50, 50, null] });

    await saveGuidedCheckIn(createScores(34));
    await pressButton('Alerts, 2 new alerts');

    expect(getAlertCard('Rapid decline').getByText('Warning')).toBeOnTheScreen();
    expect(getAlertCard('A low total').getByText('Warning')).toBeOnTheScreen();
    expect(selectOpenAlerts(await readStoredState(app), app.petIds[0])).toMatchObject([
      { rule: 'critical_total', severity: 'warning' },
      { rule: 'rapid_decline', severity: 'warning' },
    ]);
  });
});

describe('5. Escalation to consult vet', () => {
  test('shows a consult_vet alert with Call vet and Email vet for 30, 32, 33', async () => {
    await renderDashboard({ totals: [30, 32, null] });

    await saveGuidedCheckIn(createScores(33));
    await pressButton('Alerts');

    const alertCard = getAlertCard('Three hard days in a row');
    expect(alertCard.getByText('Consult your vet')).toBeOnTheScreen();
    expect(alertCard.getByRole('button', { name: 'Call vet' })).toBeOnTheScreen();
    expect(alertCard.getByRole('button', { name: 'Email vet' })).toBeOnTheScreen();
  });
});

describe('6. Alert with no vet contact', () => {
  test('prompts for a vet contact on Call vet', async () => {
    const { services } = await renderDashboard({ totals: [30, 32, 33] });

    await pressButton('Call vet');

    expect(screen.getByRole('heading', { name: 'Add your vet’s details' })).toBeOnTheScreen();
    expect(services.links.openedUrls).toEqual([]);
  });
});

describe('Tap counts', () => {
  test('adds a pet with 3 taps besides typing', async () => {
    await renderApp();

    await pressButton('Add your first pet');
    expect(screen.getByLabelText('Name')).toHaveProp('autoFocus', true);
    await fillField('Name', 'Miso');
    await pressControl('radio', 'Cat');
    await pressButton('Save');

    expect(screen.getByRole('button', { name: 'Miso, Cat' })).toBeOnTheScreen();
  });

  test('saves an unchanged quick check-in with 2 taps from the Dashboard', async () => {
    await renderDashboard({ totals: [54, null] });

    await pressButton('Quick check-in');
    await pressButton('Save');

    expect(screen.getByText('Checked in today')).toBeOnTheScreen();
    expect(screen.getByRole('img', { name: '54 of 70' })).toBeOnTheScreen();
  });
});
