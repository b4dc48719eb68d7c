import { fireEvent, screen } from '@testing-library/react-native';

import { readStoredPets, renderApp, renderDashboard } from '@/test/support/render-app';
import { advanceTimers, fillField, performAction, pressButton } from '@/test/support/user-actions';

/** Both presses precede the next render, as they do when the JavaScript thread is busy. */
function doubleTapButton(name) {
  const button = screen.getByRole('button', { name });
  return performAction(() => {
    fireEvent.press(button);
    fireEvent.press(button);
  });
}

test('a double tap on Save adds one pet', async () => {
  const app = await renderApp();
  await pressButton('Add your first pet');
  await fillField('Name', 'Biscuit');

  await doubleTapButton('Save');

  expect(await readStoredPets(app)).toHaveLength(1);
});

test('a double tap opens one sheet', async () => {
  await renderDashboard();

  await doubleTapButton('Add vet’s details');

  expect(screen.getAllByLabelText('Phone', { hidden: true })).toHaveLength(1);
});

test('a double tap on Keep editing leaves the form beneath open', async () => {
  await renderDashboard();
  await pressButton('Add vet’s details');
  await fillField('Phone', '555');
  await pressButton('Close');

  await doubleTapButton('Keep editing');

  expect(screen.getByLabelText('Phone')).toHaveDisplayValue('555');
});

test('a sheet that is closed in two ways at once leaves the form beneath open', async () => {
  await renderDashboard();
  await pressButton('Add vet’s details');
  await fillField('Phone', '555');
  await pressButton('Close');

  await performAction(() => {
    fireEvent.press(screen.getByRole('button', { name: 'Keep editing' }));
    fireEvent.press(screen.getByRole('button', { name: 'Close' }));
  });

  expect(screen.getByLabelText('Phone')).toHaveDisplayValue('555');
});

test('a new sheet is covered until the double-tap timeout ends', async () => {
  await renderDashboard();
  await pressButton('Add vet’s details');
  expect(screen.getByTestId('double-tap-guard')).toBeOnTheScreen();

  await advanceTimers(350);

  expect(screen.queryByTestId('double-tap-guard')).not.toBeOnTheScreen();
});

test('the alert list is covered after Resolve moves the next alert up', async () => {
  await renderDashboard({ totals: [50, 50, 50, 34] });
  await pressButton(/^Alerts/);
  await advanceTimers(350);

  await performAction(() =>
    fireEvent.press(screen.getAllByRole('button', { name: /^Resolve/ })[0]),
  );

  expect(screen.getByTestId('double-tap-guard')).toBeOnTheScreen();
});
