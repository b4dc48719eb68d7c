import { screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';

import { renderDashboard } from '@/test/support/render-app';
import { renderTherapiesTab, renderTodayDoses } from '@/test/support/render-therapy';
import { advanceTimers, pressButton } from '@/test/support/user-actions';

test('a logged dose is announced', async () => {
  await renderTodayDoses();

  await pressButton('Skipped');

  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith(
    'Gabapentin logged as skipped',
  );
});

test('focus moves to the title of an opened sheet', async () => {
  await renderTodayDoses();

  await pressButton(/^Gabapentin/);
  await advanceTimers(300);

  const [element, eventType] = jest.mocked(AccessibilityInfo.sendAccessibilityEvent).mock.lastCall;
  expect([element.props.children, eventType]).toEqual(['Gabapentin', 'focus']);
});

test('the tabs are in a container with the tab bar trait of iOS', async () => {
  await renderDashboard();

  const tabBar = screen.root.find(
    ({ type, props }) => type === 'View' && props.accessibilityRole === 'tabbar',
  );
  expect(tabBar).toContainElement(screen.getByRole('tab', { name: 'Insights' }));
});

describe('a toast with an action', () => {
  const MESSAGE = 'Gabapentin logged as given';

  async function renderUndoToast({ isScreenReaderEnabled }) {
    jest
      .mocked(AccessibilityInfo.isScreenReaderEnabled)
      .mockResolvedValueOnce(isScreenReaderEnabled);
    await renderTherapiesTab({ frequencyType: 'as_needed' });
    await pressButton('Log dose');
  }

  test('stays while a screen reader is on', async () => {
    await renderUndoToast({ isScreenReaderEnabled: true });

    await advanceTimers(8000);

    expect(screen.getByText(MESSAGE)).toBeOnTheScreen();
  });

  test('is dismissed by Close while a screen reader is on', async () => {
    await renderUndoToast({ isScreenReaderEnabled: true });

    await pressButton('Close');

    expect(screen.queryByText(MESSAGE)).not.toBeOnTheScreen();
  });

  test('times out without a screen reader', async () => {
    await renderUndoToast({ isScreenReaderEnabled: false });

    await advanceTimers(8000);

    expect(screen.queryByText(MESSAGE)).not.toBeOnTheScreen();
  });
});
