import { screen } from '@testing-library/react-native';

import { readStoredPets } from '@/test/support/render-app';
import { renderProfile } from '@/test/support/render-profile';
import { fillField, pressButton } from '@/test/support/user-actions';

describe('Delete', () => {
  async function renderDeletePrompt({ isDirty = false, ...pet } = {}) {
    const app = await renderProfile(pet);
    await pressButton('Edit pet');
    if (isDirty) await fillField('Breed', 'Beagle');
    await pressButton('Delete pet');
    return app;
  }

  test('offers to remember the pet instead', async () => {
    await renderDeletePrompt();

    await pressButton('Remember Biscuit instead');
    await pressButton('Remember Biscuit');

    expect(screen.getByText('Remembering Biscuit')).toBeOnTheScreen();
  });

  test('asks about a dirty editor before the memorial, and not after it', async () => {
    await renderDeletePrompt({ isDirty: true });

    await pressButton('Remember Biscuit instead');
    await pressButton('Discard');
    await pressButton('Remember Biscuit');

    expect(screen.getByText('Remembering Biscuit')).toBeOnTheScreen();
  });

  test('leaves a dirty editor without a second question', async () => {
    const app = await renderDeletePrompt({ isDirty: true });

    await pressButton('Delete');

    expect(screen.queryByText('Discard your changes?')).not.toBeOnTheScreen();
    expect(await readStoredPets(app)).toEqual([]);
  });

  test('has no alternative for a pet that is already remembered', async () => {
    await renderDeletePrompt({ deceasedDate: '2027-03-19' });

    expect(screen.queryByText('Remember Biscuit instead')).not.toBeOnTheScreen();
  });
});
