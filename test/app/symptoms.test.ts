import { screen } from '@testing-library/react-native';

import { selectSymptoms } from '@/lib/store/selectors/health';
import { readStoredState, renderDashboard, restartApp } from '@/test/support/render-app';
import { fillField, pressButton, pressControl } from '@/test/support/user-actions';

const URGENT_ADVICE = 'This can be an emergency. Call a vet now.';
const ALERT_MESSAGE = 'This can be an emergency. Please call a vet about Biscuit now.';

async function renderSymptomEditor(pet) {
  const app = await renderDashboard(pet);
  await pressButton('Log a symptom');
  return app;
}

async function renderUrgentSign(pet) {
  const app = await renderSymptomEditor(pet);
  await pressControl('checkbox', 'Labored breathing');
  return app;
}

async function readStoredSymptoms(app) {
  return selectSymptoms(await readStoredState(app), app.petIds[0]);
}

describe('symptom editor', () => {
  test('opens in one tap after today’s check-in too', async () => {
    await renderSymptomEditor({ totals: [56] });

    expect(screen.getByText('Needs a vet now')).toBeOnTheScreen();
  });

  test('offers the signs of the pet’s species', async () => {
    await renderSymptomEditor({ species: 'rabbit' });

    expect(screen.getByText('Not eating, or no droppings')).toBeOnTheScreen();
    expect(screen.queryByText('Vomited once')).not.toBeOnTheScreen();
  });

  test('stores one symptom per sign, and the note once', async () => {
    const app = await renderSymptomEditor();

    await pressControl('checkbox', 'Coughing');
    await pressControl('checkbox', 'Limping');
    await fillField('What did you notice?', 'After the walk');
    await pressButton('Save');

    expect((await readStoredSymptoms(app)).map(({ sign, note }) => [sign, note])).toEqual([
      ['coughing', 'After the walk'],
      ['limping', undefined],
    ]);
  });

  test('stores free text without a sign', async () => {
    const app = await renderSymptomEditor();

    await fillField('What did you notice?', 'A new lump');
    await pressButton('Save');

    expect(await readStoredSymptoms(app)).toMatchObject([
      { date: '2027-03-19', note: 'A new lump' },
    ]);
  });

  test('requires a sign or a note', async () => {
    await renderSymptomEditor();

    await pressButton('Save');

    expect(screen.getByRole('alert')).toHaveTextContent(
      'Choose a sign above, or describe what you noticed.',
    );
  });

  test('asks before it discards a selected sign', async () => {
    await renderUrgentSign();

    await pressButton('Close');

    expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
  });
});

describe('an urgent sign', () => {
  test('shows the advice only while it is selected', async () => {
    await renderUrgentSign();
    expect(screen.getByText(URGENT_ADVICE)).toBeOnTheScreen();

    await pressControl('checkbox', 'Labored breathing');

    expect(screen.queryByText(URGENT_ADVICE)).not.toBeOnTheScreen();
  });

  test('asks for a missing vet number, calls it and stays selected', async () => {
    const { services } = await renderUrgentSign();

    await pressButton('Call vet');
    await fillField('Phone', '555 0100');
    await pressButton('Save and call');

    expect(services.links.openedUrls).toEqual(['tel:5550100']);
    expect(screen.getByRole('checkbox', { name: 'Labored breathing' })).toBeChecked();
  });

  test('keeps the out-of-hours number on the Dashboard after a restart', async () => {
    const app = await renderUrgentSign({ emergencyPhone: '555-0199' });
    await pressButton('Save');

    await restartApp(app);
    await pressButton('Biscuit');

    expect(screen.getByText('Out of hours: 555-0199')).toBeOnTheScreen();
  });

  test('keeps its alert after a good check-in', async () => {
    await renderUrgentSign({ totals: [63, 63, 63, null] });
    await pressButton('Save');

    await pressButton('Quick check-in');
    await pressButton('Save');

    expect(screen.getByText(ALERT_MESSAGE)).toBeOnTheScreen();
  });

  test('loses its alert when it is deleted', async () => {
    await renderUrgentSign();
    await pressButton('Save');
    await pressButton(/Open profile$/);
    await pressButton(/Labored breathing/);

    await pressButton('Delete');
    await pressButton('Delete');
    await pressButton('Back');

    expect(screen.getByText('Start check-in')).toBeOnTheScreen();
    expect(screen.queryByText(ALERT_MESSAGE)).not.toBeOnTheScreen();
  });
});
