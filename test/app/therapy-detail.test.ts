import { screen } from '@testing-library/react-native';

import {
  listReminderTimes,
  pickValue,
  renderTherapyDetail,
  setClockTime,
} from '@/test/support/render-therapy';
import { fillField, pressButton, pressControl } from '@/test/support/user-actions';

const FOUR_LOGGED_DAYS = {
  startDate: '2027-03-16',
  costPerDoseMinor: 40,
  logs: {
    '2027-03-16T08:00+01:00': 'given',
    '2027-03-17T08:00+01:00': 'skipped',
    '2027-03-18T08:00+01:00': 'late',
    '2027-03-19T08:00+01:00': 'given',
  },
};

function listStatTiles() {
  return screen
    .getAllByLabelText(/^(Adherence|Doses? given|Score change|Cost):/)
    .map((tile) => tile.props['aria-label']);
}

function getRow(title) {
  return screen.getByRole('button', { name: title });
}

describe('figures', () => {
  test('counts given and late doses of the last 30 days, with their cost', async () => {
    await renderTherapyDetail(FOUR_LOGGED_DAYS);

    expect(listStatTiles()).toEqual(['Adherence: 75%', 'Score change: –', 'Cost: $1.20']);
  });

  test('follows the selected range', async () => {
    await renderTherapyDetail(FOUR_LOGGED_DAYS);

    await pressControl('tab', 'Today');

    expect(listStatTiles()).toEqual(['Adherence: 100%', 'Score change: –', 'Cost: $0.40']);
  });

  test('shows a dash while the only dose is within its 3 hours', async () => {
    await renderTherapyDetail();

    expect(listStatTiles()[0]).toBe('Adherence: –');
  });

  test('shows a count without adherence for an as-needed therapy', async () => {
    await renderTherapyDetail({ frequencyType: 'as_needed', costPerDoseMinor: 390 });

    await pressButton('Log dose');

    expect(listStatTiles()).toEqual(['Dose given: 1', 'Cost: $3.90']);
  });
});

describe('dose log', () => {
  test('shows a correction and its note in the full log', async () => {
    await renderTherapyDetail(FOUR_LOGGED_DAYS);
    await pressButton('See all');

    await pressButton('Mar 16, 08:00');
    await pressControl('radio', 'Skipped');
    await fillField('Note (optional)', 'Vomited');
    await pressButton('Save');

    expect(getRow('Mar 16, 08:00')).toHaveTextContent(/100 mg · Vomited.*Skipped/);
    expect(listStatTiles()[0]).toBe('Adherence: 50%');
  });
});

describe('ratings', () => {
  async function rateToday() {
    const app = await renderTherapyDetail();
    await pressControl('radio', '3 of 5 stars');
    return app;
  }

  function listRatings() {
    return screen
      .getAllByLabelText(/of 5 stars$/)
      .filter(({ props }) => props.role === 'img')
      .map(({ props }) => props['aria-label']);
  }

  test('replaces the rating of the same day', async () => {
    await rateToday();

    await pressControl('radio', '4 of 5 stars');

    expect(listRatings()).toEqual(['4 of 5 stars']);
  });

  test('lists the ratings of different days, newest first', async () => {
    const app = await rateToday();
    await setClockTime(app, '2027-03-20T07:00+01:00');

    await pressControl('radio', '5 of 5 stars');

    expect(listRatings()).toEqual(['5 of 5 stars', '3 of 5 stars']);
  });

  test('edits the date and note of a rating', async () => {
    const app = await rateToday();

    await pressButton(/^Today$/);
    await pickValue(app, 'Date', '2027-03-18');
    await fillField('Note (optional)', 'Walks further');
    await pressButton('Save');

    expect(getRow('Yesterday')).toHaveTextContent(/Walks further/);
  });

  test('deletes a rating after a confirmation', async () => {
    await rateToday();

    await pressButton(/^Today$/);
    await pressButton('Delete');
    await pressButton('Delete');

    expect(listRatings()).toEqual([]);
  });
});

describe('side effects', () => {
  async function addSideEffect(description) {
    await renderTherapyDetail();
    await pressButton('Add a side effect');
    await fillField('What did you notice?', description);
    await pressButton('Save');
  }

  test('requires a description', async () => {
    await addSideEffect(' ');

    expect(screen.getByRole('alert')).toHaveTextContent('Describe what you noticed.');
  });

  test('edits the severity of a side effect', async () => {
    await addSideEffect('Sleepy');

    await pressButton('Sleepy');
    await pressControl('radio', 'Severe');
    await pressButton('Save');

    expect(getRow('Sleepy')).toHaveTextContent(/Severe$/);
  });

  test('offers Call vet for a severe side effect', async () => {
    const { services } = await renderTherapyDetail({}, { pet: { vetPhone: '555-0100' } });
    await pressButton('Add a side effect');

    await pressControl('radio', 'Severe');
    await pressButton('Call vet');

    expect(services.links.openedUrls).toEqual(['tel:5550100']);
  });

  test('deletes a side effect after a confirmation', async () => {
    await addSideEffect('Sleepy');

    await pressButton('Sleepy');
    await pressButton('Delete');
    await pressButton('Delete');

    expect(screen.getByText('None noted.')).toBeOnTheScreen();
  });
});

describe('ending and deleting', () => {
  test('cancels the rest of today’s doses when the therapy is ended', async () => {
    const app = await renderTherapyDetail({ frequencyType: 'twice_daily' });

    await pressButton('End therapy');
    await pressButton('End therapy');

    expect(listReminderTimes(app)).toEqual([]);
    expect(screen.getByText('Therapy ended')).toBeOnTheScreen();
  });

  test('returns to the Therapies tab when the therapy is deleted', async () => {
    await renderTherapyDetail(FOUR_LOGGED_DAYS);

    await pressButton('Delete therapy');
    await pressButton('Delete');

    expect(screen.getByText('No therapies yet')).toBeOnTheScreen();
  });
});
