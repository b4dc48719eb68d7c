import { screen } from '@testing-library/react-native';

import { renderProfile } from '@/test/support/render-profile';
import { fillField, pressButton, pressControl } from '@/test/support/user-actions';

function listFacts() {
  return screen
    .getAllByLabelText(/^(Species|Breed|Age|Birth date):/)
    .map(({ props }) => props['aria-label']);
}

describe('facts', () => {
  test('shows the species, breed, age and birth date', async () => {
    await renderProfile({ breed: 'Beagle', birthDate: '2013-05-01' });

    expect(listFacts()).toEqual([
      'Species: Dog',
      'Breed: Beagle',
      'Age: 13 years',
      'Birth date: May 1, 2013',
    ]);
  });

  test('omits the unknown ones', async () => {
    await renderProfile();

    expect(listFacts()).toEqual(['Species: Dog']);
  });

  test('stops the age at the date of death', async () => {
    await renderProfile({ birthDate: '2013-05-01', deceasedDate: '2025-06-01' });

    expect(listFacts()).toContain('Age: 12 years');
  });
});

test('dials the out-of-hours number', async () => {
  const { services } = await renderProfile({ emergencyPhone: '555 0199' });

  await pressButton('Out of hours');

  expect(services.links.openedUrls).toEqual(['tel:5550199']);
});

describe('conditions', () => {
  test('shows what was saved', async () => {
    await renderProfile();

    await pressButton('Add: Conditions');
    await fillField('Conditions and allergies', 'Kidney disease, stage 2');
    await pressButton('Save');

    expect(screen.getByText('Kidney disease, stage 2')).toBeOnTheScreen();
  });

  test('returns to the empty state when the text is cleared', async () => {
    await renderProfile({ conditions: 'Arthritis' });

    await pressButton('Edit: Conditions');
    await fillField('Conditions and allergies', ' ');
    await pressButton('Save');

    expect(screen.getByLabelText('Add: Conditions')).toBeOnTheScreen();
  });

  test('survives a save in the Pet Editor', async () => {
    await renderProfile({ conditions: 'Arthritis' });

    await pressButton('Edit pet');
    await pressButton('Save');

    expect(screen.getByText('Arthritis')).toBeOnTheScreen();
  });
});

describe('favorite things', () => {
  test('are recalled in the happiness step only', async () => {
    await renderProfile({ totals: [56] });
    await pressButton('Add: Favorite things');
    await fillField('Favorite thing 5', 'Tennis balls');
    await pressButton('Save');
    await pressButton('Back');

    await pressButton('Edit today’s check-in');
    expect(screen.queryByText('Tennis balls')).not.toBeOnTheScreen();
    await pressControl('tab', 'Happiness');

    expect(screen.getByText('Does Biscuit still enjoy these?')).toBeOnTheScreen();
    expect(screen.getByText('Tennis balls')).toBeOnTheScreen();
  });

  test('return to the empty state when the last is cleared', async () => {
    await renderProfile({ favoriteThings: ['Tennis balls'] });

    await pressButton('Edit: Favorite things');
    await fillField('Favorite thing 1', '');
    await pressButton('Save');

    expect(screen.getByLabelText('Add: Favorite things')).toBeOnTheScreen();
  });

  test('are limited to 60 characters each', async () => {
    await renderProfile();

    await pressButton('Add: Favorite things');
    await fillField('Favorite thing 2', 'x'.repeat(61));
    await pressButton('Save');

    expect(screen.getByRole('alert')).toHaveTextContent(/60/);
  });
});
