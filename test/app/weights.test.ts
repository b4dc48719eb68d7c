import { screen } from '@testing-library/react-native';

import {
  createWeightSeeder,
  readStoredWeights,
  renderProfile,
} from '@/test/support/render-profile';
import { pickValue } from '@/test/support/render-therapy';
import { fillField, pressButton, pressControl } from '@/test/support/user-actions';

function renderCatProfile(weightsKgByDate = { '2027-03-01': 4 }) {
  return renderProfile({ species: 'cat' }, { seedStore: createWeightSeeder(weightsKgByDate) });
}

async function renderWeightHistory(weightsKgByDate) {
  const app = await renderCatProfile(weightsKgByDate);
  await pressButton('Weight history');
  return app;
}

test('shows the weight-loss alert on the profile where the weight was entered', async () => {
  await renderCatProfile();

  await pressButton('Add weight');
  await fillField('Weight (kg)', '3.8');
  await pressButton('Save');

  expect(screen.getByText(/^Biscuit weighed 3\.8 kg, 5% less/)).toBeOnTheScreen();
});

describe('weight history', () => {
  test('shows the change after a backdated weight is added', async () => {
    const app = await renderWeightHistory();

    await pressButton('Add weight');
    await fillField('Weight (kg)', '4.1');
    await pickValue(app, 'Date', '2027-02-01');
    await pressButton('Save');

    expect(screen.getByText(/Down 0\.1 kg since Feb 1$/)).toBeOnTheScreen();
  });

  test('describes its chart to a screen reader', async () => {
    await renderWeightHistory({ '2027-02-01': 4.1, '2027-03-01': 4 });

    expect(
      screen.getByLabelText(
        'Chart with 2 entries, from 4.1 kg on Monday, February 1 to 4 kg on Monday, March 1.',
      ),
    ).toBeOnTheScreen();
  });

  test('replaces an entry whose weight and month are edited', async () => {
    const app = await renderWeightHistory();

    await pressButton(/4 kg/);
    await fillField('Weight (kg)', '4.25');
    await pickValue(app, 'Date', '2027-02-27');
    await pressButton('Save');

    expect(await readStoredWeights(app)).toEqual([['2027-02-27', 4.25]]);
  });

  test('shows the empty state after the last entry is deleted', async () => {
    await renderWeightHistory();

    await pressButton(/4 kg/);
    await pressButton('Delete');
    await pressButton('Delete');

    expect(screen.getByText(/^Weigh every week or two/)).toBeOnTheScreen();
  });

  test.each([
    ['', 'Enter the weight.'],
    ['0', /above 0/],
    ['4200', 'Enter the weight in kg, up to 30 kg.'],
  ])('refuses the weight %p', async (text, message) => {
    await renderCatProfile();

    await pressButton('Add weight');
    await fillField('Weight (kg)', text);
    await pressButton('Save');

    expect(screen.getByRole('alert')).toHaveTextContent(message);
  });
});

describe('in pounds', () => {
  let app;

  beforeEach(async () => {
    app = await renderWeightHistory();
    await pressControl('tab', 'Pounds');
    await pressButton(/8\.82 lb/);
  });

  test('stores a typed weight in kilograms', async () => {
    await fillField('Weight (lb)', '10 lbs');
    await pressButton('Save');

    expect(await readStoredWeights(app)).toEqual([['2027-03-01', expect.closeTo(4.5359237, 7)]]);
  });

  test('does not round the weight when only the date is edited', async () => {
    await pickValue(app, 'Date', '2027-03-02');
    await pressButton('Save');

    expect(await readStoredWeights(app)).toEqual([['2027-03-02', 4]]);
  });

  test('states the limit in pounds', async () => {
    await fillField('Weight (lb)', '67');
    await pressButton('Save');

    expect(screen.getByRole('alert')).toHaveTextContent('Enter the weight in lb, up to 66 lb.');
  });
});

describe('the Pet Editor’s weight field', () => {
  test('starts with the latest weight', async () => {
    await renderCatProfile({ '2027-03-01': 4, '2027-02-01': 4.1 });

    await pressButton('Edit pet');

    expect(screen.getByLabelText('Weight (kg)')).toHaveDisplayValue('4');
  });

  test.each([
    [
      'adds a changed weight for today',
      '2027-03-01',
      '3.9',
      [
        ['2027-03-01', 4],
        ['2027-03-19', 3.9],
      ],
    ],
    ['corrects today’s entry', '2027-03-19', '3.9', [['2027-03-19', 3.9]]],
    ['adds nothing when unchanged', '2027-03-01', '4', [['2027-03-01', 4]]],
    ['deletes nothing when cleared', '2027-03-01', '', [['2027-03-01', 4]]],
  ])('%s', async (_description, storedDate, text, expectedWeights) => {
    const app = await renderCatProfile({ [storedDate]: 4 });
    await pressButton('Edit pet');

    await fillField('Weight (kg)', text);
    await pressButton('Save');

    expect(await readStoredWeights(app)).toEqual(expectedWeights);
  });
});
