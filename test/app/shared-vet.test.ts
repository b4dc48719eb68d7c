import { screen } from '@testing-library/react-native';

import { readStoredPets, renderApp } from '@/test/support/render-app';
import { fillField, pressButton } from '@/test/support/user-actions';

const VET_CONTACT = {
  vetName: 'Park Clinic',
  vetPhone: '555-0100',
  vetEmail: 'clinic@example.com',
  emergencyPhone: '555-0199',
};

async function renderSecondPetEditor() {
  const app = await renderApp({ pets: [VET_CONTACT] });
  await pressButton('Add a pet');
  await fillField('Name', 'Miso');
  return app;
}

test('copies the first pet’s vet to a second pet with one tap', async () => {
  const app = await renderSecondPetEditor();

  await pressButton('Same vet as Biscuit');
  await pressButton('Save');

  expect(await readStoredPets(app)).toMatchObject([VET_CONTACT, VET_CONTACT]);
});

test('does not offer to replace a vet that was typed', async () => {
  await renderSecondPetEditor();

  await fillField('Phone', '555-0111');

  expect(screen.queryByText('Same vet as Biscuit')).not.toBeOnTheScreen();
});
