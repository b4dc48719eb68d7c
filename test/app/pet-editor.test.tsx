import { screen } from '@testing-library/react-native';
import { TextInput } from 'react-native';

import { selectCheckIns } from '@/lib/store/selectors/check-ins';
import { selectPets } from '@/lib/store/selectors/pets';
import {
  readStoredPets,
  readStoredState,
  renderApp,
  renderDashboard,
  restartApp,
} from '@/test/support/render-app';
import { fillField, openPetEditor, pressButton, pressControl } from '@/test/support/user-actions';

async function renderNewPetEditor(options) {
  const app = await renderApp(options);
  await pressButton('Add your first pet');
  await fillField('Name', 'Clover');
  return app;
}

async function renderPetEditor(pet) {
  const app = await renderDashboard(pet);
  await openPetEditor();
  return app;
}

describe('fields', () => {
  test('stores the name, species, breed, birth date and vet contact', async () => {
    const app = await renderNewPetEditor();
    app.services.dateTimePicker.setAnswer('2018-06-02');

    await pressControl('radio', 'Rabbit');
    await fillField('Breed', ' Mini Lop ');
    await pressButton('Birth date');
    await fillField('Vet’s name', 'Dr. Okafor');
    await fillField('Phone', '030 1234567');
    await fillField('Email', 'vet@example.com');
    await pressButton('Save');

    expect(await readStoredPets(app)).toMatchObject([
      {
        name: 'Clover',
        species: 'rabbit',
        breed: 'Mini Lop',
        birthDate: '2018-06-02',
        vetName: 'Dr. Okafor',
        vetPhone: '030 1234567',
        vetEmail: 'vet@example.com',
      },
    ]);
  });

  test('keeps the history of a renamed pet', async () => {
    await renderPetEditor({ totals: [54] });

    await fillField('Name', 'Cookie');
    await pressButton('Save');
    await pressButton('Back');

    expect(screen.getByText('Cookie')).toBeOnTheScreen();
    expect(screen.getByRole('img', { name: '54 of 70' })).toBeOnTheScreen();
  });

  test('removes the optional values that were cleared', async () => {
    const app = await renderPetEditor({ breed: 'Beagle', birthDate: '2013-05-01' });

    await fillField('Breed', '');
    await pressButton('Clear: Birth date');
    await pressButton('Save');

    const [pet] = await readStoredPets(app);
    expect(Object.keys(pet).sort()).toEqual(['createdAt', 'id', 'name', 'species', 'updatedAt']);
  });

  test('limits the birth date dialog to today', async () => {
    const { services } = await renderNewPetEditor();

    await pressButton('Birth date');

    expect(services.dateTimePicker.requests).toEqual([
      { mode: 'date', value: '2017-03-01', minimumDate: '1900-01-01', maximumDate: '2027-03-19' },
    ]);
  });

  test('keeps the birth date when its dialog is dismissed', async () => {
    await renderPetEditor({ birthDate: '2013-05-01' });

    await pressButton('Birth date');

    expect(screen.getByText('May 1, 2013')).toBeOnTheScreen();
  });

  test('takes the birth date from an inline picker on Done', async () => {
    const InlinePicker = ({ onChange }) => (
      <TextInput aria-label="Picker" onChangeText={onChange} />
    );
    await renderNewPetEditor({
      services: { dateTimePicker: { presentation: 'inline', InlinePicker } },
    });

    await pressButton('Birth date');
    await fillField('Picker', '2018-06-02');
    await pressButton('Done');

    expect(screen.getByText('Jun 2, 2018')).toBeOnTheScreen();
  });
});

describe('errors', () => {
  test('shows all errors at once', async () => {
    await renderNewPetEditor();
    await fillField('Name', '   ');
    await fillField('Weight (kg)', '1,250');
    await fillField('Phone', 'ask at the desk');
    await fillField('Email', 'clinic');

    await pressButton('Save');

    expect(screen.getAllByRole('alert').map((error) => error.props.children)).toEqual([
      'Enter your pet’s name.',
      'This could mean 1.25 or 1250. Type the one you mean.',
      'Enter one phone number, in digits.',
      'Enter an email address like name@example.com.',
    ]);
  });

  test('removes an error as soon as its field is corrected', async () => {
    await renderNewPetEditor();
    await fillField('Email', 'clinic');
    await pressButton('Save');

    await fillField('Email', 'clinic@example.com');

    expect(screen.queryByRole('alert')).not.toBeOnTheScreen();
  });

  test('refuses a rabbit’s weight typed in grams, and names the unit', async () => {
    const app = await renderNewPetEditor();
    await pressControl('radio', 'Rabbit');

    await fillField('Weight (kg)', '1850');
    await pressButton('Save');

    expect(screen.getByRole('alert')).toHaveTextContent('Enter the weight in kg, up to 30 kg.');
    expect(await readStoredPets(app)).toEqual([]);
  });

  test('stores a rabbit’s weight typed with a decimal comma', async () => {
    const app = await renderNewPetEditor();
    await pressControl('radio', 'Rabbit');

    await fillField('Weight (kg)', '1,85');
    await pressButton('Save');

    await restartApp(app);
    await pressButton('Clover');
    await openPetEditor();
    expect(screen.getByLabelText('Weight (kg)')).toHaveDisplayValue('1.85');
  });

  test('removes the weight error when the species changes to one with a higher limit', async () => {
    await renderNewPetEditor();
    await fillField('Weight (kg)', '450');
    await pressButton('Save');

    await pressControl('radio', 'Other');

    expect(screen.queryByRole('alert')).not.toBeOnTheScreen();
  });
});

describe('discard guard', () => {
  test('closes without a question after a change was reverted', async () => {
    await renderPetEditor();
    await fillField('Name', 'Cookie');
    await fillField('Name', 'Biscuit');

    await pressButton('Close');

    expect(screen.getByRole('button', { name: 'Edit pet' })).toBeOnTheScreen();
  });

  test('keeps the typed text on Keep editing', async () => {
    await renderNewPetEditor();

    await pressButton('Close');
    await pressButton('Keep editing');

    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Clover');
  });

  test('stores nothing on Discard', async () => {
    const app = await renderNewPetEditor();

    await pressButton('Close');
    await pressButton('Discard');

    expect(screen.getByText('Add your first pet')).toBeOnTheScreen();
    expect(await readStoredPets(app)).toEqual([]);
  });
});

describe('deletion', () => {
  test('keeps the pet on Cancel', async () => {
    const app = await renderPetEditor();

    await pressButton('Delete pet');
    await pressButton('Cancel');

    expect(await readStoredPets(app)).toMatchObject([{ name: 'Biscuit' }]);
  });

  test('removes the pet with its check-ins and alerts', async () => {
    const app = await renderPetEditor({ totals: [30, 32, 33] });

    await pressButton('Delete pet');
    await pressButton('Delete');

    const state = await readStoredState(app);
    expect(selectPets(state)).toEqual([]);
    expect(state.checkIns).toEqual({});
    expect(state.alerts).toEqual({});
  });

  test('keeps the history of another pet', async () => {
    const app = await renderApp({ pets: [{ totals: [40] }, { name: 'Miso', totals: [50, 51] }] });
    await pressButton('Biscuit');
    await openPetEditor();

    await pressButton('Delete pet');
    await pressButton('Delete');

    expect(selectCheckIns(await readStoredState(app), app.petIds[1])).toMatchObject([
      { total: 50 },
      { total: 51 },
    ]);
  });

  test('returns to the Pet List without a discard question when the form was changed', async () => {
    await renderPetEditor();
    await fillField('Name', 'Cookie');

    await pressButton('Delete pet');
    await pressButton('Delete');

    expect(screen.getByText('Add your first pet')).toBeOnTheScreen();
  });
});
