import { screen } from '@testing-library/react-native';

import { saveCheckIn } from '@/lib/store/thunks/check-ins';
import { createScores } from '@/test/support/check-in-factory';
import { readStoredCheckIns, renderDashboard } from '@/test/support/render-app';
import {
  dragSlider,
  fillField,
  getSlider,
  performAction,
  pressButton,
  pressControl,
  scoreAllSteps,
} from '@/test/support/user-actions';

const NEXT_MIDNIGHT = '2027-03-20T00:00:00+01:00';

async function chooseDate(label) {
  await pressButton('Day');
  await pressControl('radio', label);
}

describe('date choice', () => {
  test('offers today and the 30 days before it', async () => {
    await renderDashboard();
    await pressButton('Start check-in');

    await pressButton('Day');

    const choices = screen.getAllByRole('radio');
    expect(choices).toHaveLength(31);
    expect(choices[0]).toHaveTextContent(/Today, Mar 19/);
    expect(choices[30]).toHaveTextContent(/Wed, Feb 17/);
  });

  test('stores the answers under a date chosen after scoring', async () => {
    const app = await renderDashboard();
    await pressButton('Start check-in');
    await scoreAllSteps(createScores(56));

    await chooseDate('Wed, Feb 17');
    await pressButton('Save');

    expect(screen.getByText('Check-in saved')).toBeOnTheScreen();
    expect(await readStoredCheckIns(app)).toMatchObject([{ date: '2027-02-17', total: 56 }]);
  });

  test('edits the existing check-in of the chosen date', async () => {
    const app = await renderDashboard({ totals: [42, null] });
    await pressButton('Start check-in');

    await chooseDate('Yesterday');
    await dragSlider('Appetite', 9);
    await pressButton('Save');

    expect(await readStoredCheckIns(app)).toMatchObject([{ date: '2027-03-18', total: 45 }]);
  });

  test('keeps the answers and the date when the switch to a scored day is declined', async () => {
    await renderDashboard({ totals: [42, null] });
    await pressButton('Start check-in');
    await dragSlider('Appetite', 9);

    await chooseDate('Yesterday');
    await pressButton('Keep editing');

    expect(screen.getByText('Today, Mar 19')).toBeOnTheScreen();
    expect(getSlider('Appetite')).toHaveAccessibilityValue({ now: 9 });
  });

  test('loads the scored day when the answers are discarded', async () => {
    await renderDashboard({ totals: [42, null] });
    await pressButton('Start check-in');
    await dragSlider('Appetite', 9);

    await chooseDate('Yesterday');
    await pressButton('Discard');

    expect(getSlider('Appetite')).toHaveAccessibilityValue({ now: 6 });
  });

  test('does not copy a stored check-in to a day without one', async () => {
    await renderDashboard({ totals: [56] });
    await pressButton('Edit today’s check-in');

    await chooseDate('Yesterday');

    expect(screen.getAllByRole('tab', { name: /Not scored yet$/ })).toHaveLength(7);
    expect(getSlider('Appetite')).toHaveAccessibilityValue({ text: 'Not scored yet' });
  });
});

describe('a change of today', () => {
  test('keeps a guided check-in on the day on which it was started', async () => {
    const app = await renderDashboard();
    await pressButton('Start check-in');
    await scoreAllSteps(createScores(56));

    await performAction(() => app.services.clock.setTime(NEXT_MIDNIGHT));
    expect(screen.getByText('Yesterday, Mar 19')).toBeOnTheScreen();
    await pressButton('Save');

    expect(await readStoredCheckIns(app)).toMatchObject([{ date: '2027-03-19', total: 56 }]);
  });

  test('keeps a quick check-in on the day on which it was started', async () => {
    const app = await renderDashboard({ totals: [56, null] });
    await pressButton('Quick check-in');

    await performAction(() => app.services.clock.setTime(NEXT_MIDNIGHT));
    await pressButton('Save');

    expect(await readStoredCheckIns(app)).toMatchObject([
      { date: '2027-03-18' },
      { date: '2027-03-19' },
    ]);
  });

  test('does not overwrite yesterday from a Dashboard that stayed open overnight', async () => {
    const app = await renderDashboard({ totals: [56] });
    await performAction(() => app.services.clock.setTime(NEXT_MIDNIGHT));

    await pressButton('Quick check-in');
    await dragSlider('Comfort', 5);
    await pressButton('Save');

    expect(await readStoredCheckIns(app)).toMatchObject([
      { date: '2027-03-19', total: 56 },
      { date: '2027-03-20', total: 53 },
    ]);
  });

  test('keeps the date of a check-in when a time zone change moves today back', async () => {
    const { services } = await renderDashboard({ totals: [56] });

    await performAction(() => services.clock.setTimeZone('Pacific/Honolulu'));
    await pressButton('History');

    expect(screen.getByLabelText('Thursday, March 18: Add a check-in')).toBeOnTheScreen();
    expect(screen.getByLabelText('Friday, March 19: 56 of 70 · Good')).toBeOnTheScreen();
  });
});

describe('quick check-in', () => {
  test.each([
    ['2027-03-18', 'Started from yesterday. Move what changed.', '8 of 10, Eating most meals'],
    [
      '2027-03-12',
      'Started from your Mar 12 scores. Move what changed.',
      '8 of 10, Eating most meals',
    ],
    ['2027-03-11', 'Score each from 0 to 10. Ten is always best.', 'Not scored yet'],
  ])('after a check-in on %s says "%s"', async (endDate, expectedHint, expectedValueText) => {
    await renderDashboard({ totals: [56], endDate });

    await pressButton('Quick check-in');

    expect(screen.getByText(expectedHint)).toBeOnTheScreen();
    expect(getSlider('Appetite')).toHaveAccessibilityValue({ text: expectedValueText });
  });

  test('shows the new total and the previous score when a slider moves', async () => {
    await renderDashboard({ totals: [56, null] });
    await pressButton('Quick check-in');

    await dragSlider('Mobility', 1);

    expect(screen.getByText('49')).toBeOnTheScreen();
    expect(screen.getByText('Fair')).toBeOnTheScreen();
    expect(screen.getByText('was 8')).toBeOnTheScreen();
  });

  test('marks the unanswered measures and stores nothing on Save', async () => {
    const app = await renderDashboard();
    await pressButton('Quick check-in');
    await dragSlider('Appetite', 8);

    await pressButton('Save');

    expect(screen.getByText('Please score all seven before saving.')).toBeOnTheScreen();
    expect(screen.getAllByText('Not scored yet')).toHaveLength(6);
    expect(await readStoredCheckIns(app)).toEqual([]);
  });

  test('stores its own note and none of the previous day’s', async () => {
    const input = {
      date: '2027-03-18',
      scores: createScores(56),
      measureNotes: { comfort: 'Panting' },
    };
    const app = await renderDashboard(
      {},
      { seedStore: (store, [petId]) => store.dispatch(saveCheckIn({ petId, ...input })) },
    );
    await pressButton('Quick check-in');

    await fillField('Anything else? (optional)', 'Calm');
    await pressButton('Save');

    const [, checkIn] = await readStoredCheckIns(app);
    expect(checkIn.notes).toBe('Calm');
    expect(checkIn).not.toHaveProperty('measureNotes');
  });

  test('asks before it discards a moved slider', async () => {
    await renderDashboard({ totals: [56, null] });
    await pressButton('Quick check-in');
    await dragSlider('Mobility', 1);

    await pressButton('Close');

    expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
  });
});
