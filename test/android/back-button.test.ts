import { screen } from '@testing-library/react-native';

import { renderApp, renderDashboard } from '@/test/support/render-app';
import { dragSlider, fillField, pressButton, pressHardwareBack } from '@/test/support/user-actions';

const DISCARD_TITLE = 'Discard your changes?';

async function renderChangedPetEditor() {
  await renderApp();
  await pressButton('Add your first pet');
  await fillField('Name', 'Biscuit');
}

test('leaves an unchanged form at once', async () => {
  await renderApp();
  await pressButton('Add your first pet');

  await pressHardwareBack();

  expect(screen.getByText('Add your first pet')).toBeOnTheScreen();
});

test('leaves a changed Pet Editor only after Discard', async () => {
  await renderChangedPetEditor();

  await pressHardwareBack();
  await pressButton('Discard');

  expect(screen.getByText('Add your first pet')).toBeOnTheScreen();
});

test('asks before it leaves a started check-in', async () => {
  await renderDashboard();
  await pressButton('Start check-in');
  await dragSlider('Appetite', 7);

  await pressHardwareBack();

  expect(screen.getByText(DISCARD_TITLE)).toBeOnTheScreen();
});

test('closes only the open sheet of a changed form', async () => {
  await renderChangedPetEditor();
  await pressButton('Add photo');

  await pressHardwareBack();

  expect(screen.queryByText('Take a photo')).not.toBeOnTheScreen();
  expect(screen.getByLabelText('Name')).toHaveDisplayValue('Biscuit');
});

test('answers the discard question with Keep editing', async () => {
  await renderChangedPetEditor();
  await pressHardwareBack();

  await pressHardwareBack();

  expect(screen.queryByText(DISCARD_TITLE)).not.toBeOnTheScreen();
  expect(screen.getByLabelText('Name')).toHaveDisplayValue('Biscuit');
});

test('closes only the topmost of two sheets', async () => {
  await renderDashboard();
  await pressButton('Add vet’s details');
  await fillField('Phone', '555');
  await pressHardwareBack();
  expect(screen.getByText(DISCARD_TITLE)).toBeOnTheScreen();

  await pressHardwareBack();

  expect(screen.getByLabelText('Phone')).toHaveDisplayValue('555');
});

test('does not return to a saved check-in', async () => {
  await renderDashboard({ totals: [56, null] });
  await pressButton('Quick check-in');
  await pressButton('Save');

  await pressHardwareBack();

  expect(screen.getByRole('heading', { name: 'Your pets' })).toBeOnTheScreen();
});
