import { screen } from '@testing-library/react-native';
import * as Clipboard from 'expo-clipboard';

import { readStoredPets, renderDashboard } from '@/test/support/render-app';
import { fillField, getGroup, pressButton } from '@/test/support/user-actions';

const CONSULT_VET_TOTALS = [30, 32, 33];
const VET_CONTACT = {
  vetName: 'Dr. Okafor',
  vetPhone: '+49 (0)30 123-4567',
  vetEmail: 'vet@example.com',
};

describe('with a vet contact', () => {
  test('dials the number from a warning', async () => {
    const { services } = await renderDashboard({ ...VET_CONTACT, totals: [35] });
    await pressButton('Alerts');

    await pressButton('Call vet');

    expect(services.links.openedUrls).toEqual(['tel:+49301234567']);
  });

  test('dials the number from the Dashboard without an alert', async () => {
    const { services } = await renderDashboard(VET_CONTACT);

    await pressButton('Phone');

    expect(services.links.openedUrls).toEqual(['tel:+49301234567']);
  });

  test('prefills the email with the latest scores and open alerts', async () => {
    const { services } = await renderDashboard({
      ...VET_CONTACT,
      breed: 'Beagle',
      birthDate: '2013-05-01',
      totals: CONSULT_VET_TOTALS,
    });

    await pressButton('Email vet');

    const [url] = services.links.openedUrls;
    expect(decodeURIComponent(url).split('\r\n')).toEqual([
      'mailto:vet@example.com?subject=An update on Biscuit&body=Hello Dr. Okafor,',
      '',
      'I am writing about Biscuit (Beagle · 13 years).',
      '',
      'My latest quality-of-life scores, from Mar 19, 2027, total 33 of 70 (higher is better):',
      '- Appetite 4/10',
      '- Hydration 4/10',
      '- Hygiene 5/10',
      '- Happiness 5/10',
      '- Mobility 5/10',
      '- Good days 5/10',
      '- Comfort 5/10',
      '',
      'What I have noticed:',
      '- Three hard days in a row (Mar 19)',
      '',
      'Could you tell me what you would advise? Thank you.',
    ]);
  });

  test.each([
    ['Call vet', 'The call couldn’t be started', '+49 (0)30 123-4567'],
    ['Email vet', 'No email app could be opened', 'vet@example.com'],
  ])('offers the address to copy when "%s" opens no app', async (buttonName, title, address) => {
    const { services } = await renderDashboard({ ...VET_CONTACT, totals: [35] });
    services.links.setError(new Error('No app handles the URL.'));

    await pressButton(buttonName);
    await pressButton('Copy');

    expect(getGroup(title).getByText(address)).toBeOnTheScreen();
    expect(screen.getByText('Copied')).toBeOnTheScreen();
  });

  test('reports a number that cannot be copied', async () => {
    const { services } = await renderDashboard(VET_CONTACT);
    services.links.setError(new Error('No app handles the URL.'));
    jest
      .spyOn(Clipboard, 'setStringAsync')
      .mockRejectedValueOnce(new Error('Clipboard unavailable.'));

    await pressButton('Phone');
    await pressButton('Copy');

    expect(screen.getByText('That couldn’t be copied. Please write it down.')).toBeOnTheScreen();
  });

  test('dials an edited number, and only when asked', async () => {
    const { services } = await renderDashboard(VET_CONTACT);
    await pressButton('Edit vet’s details');
    await fillField('Phone', '555 0100');
    await pressButton('Save');

    await pressButton('Phone');

    expect(services.links.openedUrls).toEqual(['tel:5550100']);
  });
});

describe('add-contact prompt', () => {
  async function renderCallPrompt() {
    const app = await renderDashboard({ totals: CONSULT_VET_TOTALS });
    await pressButton('Call vet');
    return app;
  }

  test('stores the number and continues with the call', async () => {
    const app = await renderCallPrompt();

    await fillField('Phone', '555 0100');
    await pressButton('Save and call');

    expect(app.services.links.openedUrls).toEqual(['tel:5550100']);
    expect(await readStoredPets(app)).toMatchObject([{ vetPhone: '555 0100' }]);
  });

  test('continues with an email that greets the vet just entered', async () => {
    const { services } = await renderDashboard({ totals: CONSULT_VET_TOTALS });
    await pressButton('Email vet');

    await fillField('Vet’s name', 'Dr. Lee');
    await fillField('Email', 'lee@example.com');
    await pressButton('Save and email');

    expect(services.links.openedUrls).toEqual([
      expect.stringMatching(/^mailto:lee@example\.com\?.*&body=Hello%20Dr\.%20Lee/),
    ]);
  });

  test('keeps the stored number when only the email address was missing', async () => {
    const app = await renderDashboard({ vetPhone: '555 0100', totals: CONSULT_VET_TOTALS });
    await pressButton('Email vet');

    await fillField('Email', 'lee@example.com');
    await pressButton('Save and email');

    expect(await readStoredPets(app)).toMatchObject([
      { vetPhone: '555 0100', vetEmail: 'lee@example.com' },
    ]);
  });

  test('requires the number for a call', async () => {
    const { services } = await renderCallPrompt();

    await pressButton('Save and call');

    expect(screen.getByRole('alert')).toHaveTextContent('Enter the number to call.');
    expect(services.links.openedUrls).toEqual([]);
  });

  test('shows the number just entered when the call cannot be started', async () => {
    const { services } = await renderCallPrompt();
    services.links.setError(new Error('No app handles the URL.'));

    await fillField('Phone', '555 0100');
    await pressButton('Save and call');

    expect(getGroup('The call couldn’t be started').getByText('555 0100')).toBeOnTheScreen();
  });

  test('asks before it discards a typed number', async () => {
    await renderCallPrompt();
    await fillField('Phone', '555');

    await pressButton('Close');
    await pressButton('Keep editing');

    expect(screen.getByLabelText('Phone')).toHaveDisplayValue('555');
  });

  test('returns to the Dashboard on Discard', async () => {
    await renderCallPrompt();
    await fillField('Phone', '555');

    await pressButton('Close');
    await pressButton('Discard');

    expect(screen.getByRole('button', { name: 'Add vet’s details' })).toBeOnTheScreen();
  });
});
