import { screen } from '@testing-library/react-native';

import { Card } from '@/components/Card';
import { LineChart } from '@/components/charts/LineChart';
import { FieldFrame } from '@/components/FieldFrame';
import { ScoreSlider } from '@/components/ScoreSlider';
import { ScreenBody } from '@/components/ScreenBody';
import { renderDashboard } from '@/test/support/render-app';
import { setClockTime } from '@/test/support/render-therapy';
import { TEST_LOCALE } from '@/test/support/test-services';
import { seedTherapy } from '@/test/support/therapy-factory';
import {
  dragSlider,
  fillField,
  performAction,
  pressButton,
  pressControl,
} from '@/test/support/user-actions';

const OBSERVED_COMPONENTS = [ScreenBody, Card, LineChart, ScoreSlider, FieldFrame];

function renderFullDashboard() {
  return renderDashboard(
    { totals: [50, 51, 52, null] },
    {
      // Like the phone's, it returns a new object on each call.
      services: { getDeviceLocale: () => ({ ...TEST_LOCALE }) },
      seedStore: (store, [petId]) => seedTherapy(store, petId),
    },
  );
}

/** The observed components that get new props during `action`, because their parent re-rendered. */
async function listRerenderedNames(action) {
  const findObserved = () =>
    screen.UNSAFE_root.findAll(({ type }) => OBSERVED_COMPONENTS.includes(type));
  const previousProps = new Set(findObserved().map(({ props }) => props));
  await action();
  return findObserved()
    .filter(({ props }) => !previousProps.has(props))
    .map(({ type }) => type.name);
}

test('re-renders one Dashboard card and no chart when a minute passes', async () => {
  const app = await renderFullDashboard();

  const names = await listRerenderedNames(() => setClockTime(app, '2027-03-19T10:01:00+01:00'));

  expect(names).toEqual(['Card']);
});

test('re-renders one Dashboard card and no chart when a dose is logged', async () => {
  await renderFullDashboard();

  const names = await listRerenderedNames(() => pressButton('Given'));

  expect(names).toEqual(['Card']);
});

test.each(['foreground', 'background'])('re-renders nothing on entering the %s', async (event) => {
  const { services } = await renderFullDashboard();

  const names = await listRerenderedNames(() =>
    performAction(() => services.lifecycle.emit(event)),
  );

  expect(names).toEqual([]);
});

describe('once a form has unsaved changes', () => {
  test('re-renders only the row of a moved slider', async () => {
    await renderFullDashboard();
    await pressButton(/quick/i);
    await dragSlider('Appetite', 2);

    const names = await listRerenderedNames(() => dragSlider('Appetite', 3));

    expect(names).toEqual(['ScoreSlider']);
  });

  test('re-renders only the field that is typed in', async () => {
    await renderFullDashboard();
    await pressControl('tab', 'Therapies');
    await pressButton('Add therapy');
    await fillField('Name', 'G');

    const names = await listRerenderedNames(() => fillField('Name', 'Ga'));

    expect(names).toEqual(['FieldFrame']);
  });
});
