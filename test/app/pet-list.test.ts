import { screen } from '@testing-library/react-native';

import { createScores } from '@/test/support/check-in-factory';
import { renderApp } from '@/test/support/render-app';
import { fillField, performAction, pressButton, scoreAllSteps } from '@/test/support/user-actions';

describe('Pet List', () => {
  test('shows a pet’s name, breed, age and latest total', async () => {
    await renderApp({ pets: [{ breed: 'Beagle', birthDate: '2013-05-01', totals: [40, 54] }] });

    expect(screen.getByText('Biscuit')).toBeOnTheScreen();
    expect(screen.getByText('Beagle · 13 years')).toBeOnTheScreen();
    expect(screen.getByText('54', { includeHiddenElements: true })).toBeOnTheScreen();
  });

  test.each([
    [[52, 54, 56], 'Biscuit, Dog, 56 of 70 · Good, Improving'],
    [[45, 46, 45], 'Biscuit, Dog, 45 of 70 · Fair, Steady'],
    [[56, 54, 52], 'Biscuit, Dog, 52 of 70 · Good, Declining'],
    [[60, 52], 'Biscuit, Dog, 52 of 70 · Good'],
    [[35], 'Biscuit, Dog, 35 of 70 · Poor, 1 new alert'],
  ])('labels the card for totals %j as "%s"', async (totals, expectedLabel) => {
    await renderApp({ pets: [{ totals }] });

    expect(screen.getByRole('button', { name: expectedLabel })).toBeOnTheScreen();
  });

  test('dates a latest total that is not today’s', async () => {
    await renderApp({ pets: [{ totals: [54, null, null] }] });

    expect(screen.getByText('Mar 17', { includeHiddenElements: true })).toBeOnTheScreen();
  });

  test('lists a pet added with the floating button last', async () => {
    await renderApp({ pets: [{ name: 'Miso' }] });

    await pressButton('Add a pet');
    await fillField('Name', 'Biscuit');
    await pressButton('Save');

    const cards = screen.getAllByRole('button', { name: /, Dog$/ });
    expect(cards.map((card) => card.props.accessibilityLabel)).toEqual([
      'Miso, Dog',
      'Biscuit, Dog',
    ]);
  });

  test('saves a check-in started from a card for that pet only', async () => {
    await renderApp({ pets: [{ name: 'Biscuit' }, { name: 'Miso' }] });

    await pressButton('Check in for today: Miso');
    await scoreAllSteps(createScores(56));
    await pressButton('Save');
    await pressButton('Back');

    expect(screen.getByRole('button', { name: 'Miso, Dog, 56 of 70 · Good' })).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Biscuit, Dog' })).toBeOnTheScreen();
  });

  test('offers a new check-in at midnight', async () => {
    const { services } = await renderApp({ pets: [{ totals: [56] }] });
    expect(screen.getByText('Checked in today')).toBeOnTheScreen();

    await performAction(() => services.clock.setTime('2027-03-20T00:00:00+01:00'));

    expect(screen.getByText('Saturday, March 20')).toBeOnTheScreen();
    expect(screen.getByText('Check in for today')).toBeOnTheScreen();
  });

  test('leads from a consult_vet notice to the alerts', async () => {
    await renderApp({ pets: [{ totals: [30, 32, 33] }] });

    await pressButton('Time to talk to your vet');

    expect(screen.getByRole('heading', { name: 'Biscuit’s alerts' })).toBeOnTheScreen();
  });
});
