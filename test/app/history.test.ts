import { screen } from '@testing-library/react-native';
import meanBy from 'lodash/meanBy';

import { createScores } from '@/test/support/check-in-factory';
import { readStoredCheckIns, renderDashboard } from '@/test/support/render-app';
import { TEST_LOCALE } from '@/test/support/test-services';
import { dragSlider, pressButton, pressControl, scoreAllSteps } from '@/test/support/user-actions';

describe('History', () => {
  async function renderHistory(pet, options) {
    const app = await renderDashboard(pet, options);
    await pressButton('Biscuit’s history');
    return app;
  }

  test('labels each day through today with its total and band', async () => {
    await renderHistory({ totals: [50, null, 49, 0] });

    const days = screen.getAllByRole('button', { name: /, March \d+:/ }).slice(-4);
    expect(days.map((day) => day.props.accessibilityLabel)).toEqual([
      'Tuesday, March 16: 50 of 70 · Good',
      'Wednesday, March 17: Add a check-in',
      'Thursday, March 18: 49 of 70 · Fair',
      'Friday, March 19: 0 of 70 · Poor',
    ]);
  });

  test('offers no future month', async () => {
    await renderHistory();

    expect(screen.getByRole('button', { name: 'Next month' })).toBeDisabled();
  });

  test('counts the days of the displayed month by band', async () => {
    await renderHistory({ totals: [50, 52, 40, 30], endDate: '2027-03-01' });

    await pressButton('Previous month');

    expect(screen.getByLabelText('Good days: 2')).toBeOnTheScreen();
    expect(screen.getByLabelText('Fair day: 1')).toBeOnTheScreen();
    expect(screen.getByLabelText('Poor days: 0')).toBeOnTheScreen();
  });

  test.each([
    [0, ['Sun', 'Mon', 'Sat']],
    [1, ['Mon', 'Sat', 'Sun']],
    [6, ['Sat', 'Sun', 'Mon']],
  ])('starts the week on weekday %i', async (firstWeekday, expectedOrder) => {
    const getDeviceLocale = () => ({ ...TEST_LOCALE, firstWeekday });
    await renderHistory({}, { services: { getDeviceLocale } });

    const weekdays = screen.getAllByText(/^(Sat|Sun|Mon)$/, { hidden: true });
    expect(weekdays.map((weekday) => weekday.props.children)).toEqual(expectedOrder);
  });

  test('offers a missed day up to 30 days back', async () => {
    await renderHistory();

    await pressButton('Previous month');

    expect(screen.getByLabelText('Wednesday, February 17: Add a check-in')).toBeOnTheScreen();
    expect(screen.queryByLabelText(/February 16/)).not.toBeOnTheScreen();
  });

  test('fills in a missed day', async () => {
    const app = await renderHistory();

    await pressButton('Wednesday, March 10');
    await scoreAllSteps(createScores(48));
    await pressButton('Save');

    expect(await readStoredCheckIns(app)).toMatchObject([{ date: '2027-03-10', total: 48 }]);
  });

  test('edits a check-in that is more than 30 days old', async () => {
    const app = await renderHistory({ totals: [56], endDate: '2027-02-01' });
    await pressButton('Previous month');

    await pressButton('Monday, February 1');
    await dragSlider('Appetite', 5);
    await pressButton('Save');

    expect(await readStoredCheckIns(app)).toMatchObject([{ date: '2027-02-01', total: 53 }]);
  });

  test('keeps a check-in whose deletion is cancelled', async () => {
    const app = await renderHistory({ totals: [56] });
    await pressButton('Friday, March 19');

    await pressButton('Delete check-in');
    await pressButton('Cancel');

    expect(await readStoredCheckIns(app)).toHaveLength(1);
  });

  describe('after the 20 of totals 56, none, 20, 56 is deleted', () => {
    let app;

    beforeEach(async () => {
      app = await renderHistory({ totals: [56, null, 20, 56] });
      await pressButton('Thursday, March 18');
      await pressButton('Delete check-in');
      await pressButton('Delete');
    });

    test('offers the day again', () => {
      expect(screen.getByLabelText('Thursday, March 18: Add a check-in')).toBeOnTheScreen();
    });

    test('counts neither the deleted nor the missed day as zero', async () => {
      await pressButton('Back');

      expect(screen.getByLabelText(/^Chart with 2 entries/)).toBeOnTheScreen();
      expect(screen.getByText('About the same as the week before')).toBeOnTheScreen();
      expect(meanBy(await readStoredCheckIns(app), 'total')).toBe(56);
    });

    test('keeps no alert from the deleted day', async () => {
      await pressButton('Back');

      await pressButton('Alerts');
      expect(screen.getByText('No active alerts')).toBeOnTheScreen();
      await pressControl('tab', 'Resolved');
      expect(screen.getByText('No resolved alerts')).toBeOnTheScreen();
    });
  });
});
