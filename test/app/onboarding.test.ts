import { screen } from '@testing-library/react-native';

import { renderUnseededApp, restartApp } from '@/test/support/render-app';
import { pressButton } from '@/test/support/user-actions';

describe('Onboarding', () => {
  test('explains that data stays on the phone', async () => {
    await renderUnseededApp();

    expect(screen.getByText('Your data stays on this phone')).toBeOnTheScreen();
  });

  test('requests no notification permission on Skip', async () => {
    const { services } = await renderUnseededApp();

    await pressButton('Skip');

    expect(await services.notifier.permission()).toBe('undetermined');
  });

  test.each(['granted', 'denied'])('opens the Pet List when permission is %s', async (answer) => {
    const { services } = await renderUnseededApp();
    services.notifier.setPromptAnswer(answer);

    await pressButton('Allow reminders');

    expect(await services.notifier.permission()).toBe(answer);
    expect(screen.getByText('Add your first pet')).toBeOnTheScreen();
  });

  test('opens the Pet List with a message when the permission request rejects', async () => {
    const { services } = await renderUnseededApp();
    services.notifier.requestPermission = () => Promise.reject(new Error('Request rejected.'));

    await pressButton('Allow reminders');

    expect(screen.getByText(/^Reminders couldn’t be turned on/)).toBeOnTheScreen();
    expect(screen.getByText('Add your first pet')).toBeOnTheScreen();
  });

  test('is not shown again after a restart', async () => {
    const app = await renderUnseededApp();
    await pressButton('Skip');

    await restartApp(app);

    expect(screen.getByText('Add your first pet')).toBeOnTheScreen();
  });
});
