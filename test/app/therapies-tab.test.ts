import { screen } from '@testing-library/react-native';

import { readStoredDoseLogs, renderTherapiesTab } from '@/test/support/render-therapy';
import { pressButton } from '@/test/support/user-actions';

describe('list', () => {
  test('offers to add a therapy while there is none', async () => {
    await renderTherapiesTab(null);

    expect(screen.getByText('No therapies yet')).toBeOnTheScreen();
    expect(screen.getByLabelText('Add therapy')).toBeOnTheScreen();
  });

  test('shows an active therapy with its regimen and adherence', async () => {
    await renderTherapiesTab({ logs: { '2027-03-19T08:00+01:00': 'late' } });

    expect(screen.getByText('100 mg · once daily')).toBeOnTheScreen();
    expect(screen.getByLabelText('Adherence 100%')).toBeOnTheScreen();
  });

  test('shows a therapy as ended after its end date', async () => {
    await renderTherapiesTab({ startDate: '2027-03-10', endDate: '2027-03-18' });

    expect(screen.getByText('Ended')).toBeOnTheScreen();
    expect(screen.getByText('Mar 10 – Mar 18')).toBeOnTheScreen();
    expect(screen.queryByText('Active')).not.toBeOnTheScreen();
  });
});

describe('as-needed therapy', () => {
  async function logFirstDose() {
    const app = await renderTherapiesTab({ frequencyType: 'as_needed' });
    await pressButton('Log dose');
    return app;
  }

  test('logs a dose with one tap', async () => {
    const app = await logFirstDose();

    expect(screen.getByText('Last given 10:00')).toBeOnTheScreen();
    expect(await readStoredDoseLogs(app)).toMatchObject([{ status: 'given', doseAmount: 100 }]);
  });

  test('removes the log on Undo', async () => {
    const app = await logFirstDose();

    await pressButton('Undo');

    expect(await readStoredDoseLogs(app)).toEqual([]);
  });

  test('logs a second dose within an hour only after a confirmation', async () => {
    const app = await logFirstDose();

    await pressButton('Log dose');
    expect(await readStoredDoseLogs(app)).toHaveLength(1);

    await pressButton('Log another dose');
    expect(await readStoredDoseLogs(app)).toHaveLength(2);
  });
});
