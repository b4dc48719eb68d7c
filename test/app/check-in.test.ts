import { fireEvent, screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';

import { saveCheckIn } from '@/lib/store/thunks/check-ins';
import { createScores } from '@/test/support/check-in-factory';
import { readStoredCheckIns, renderDashboard, restartApp } from '@/test/support/render-app';
import {
  dragSlider,
  fillField,
  getSlider,
  performAction,
  pressButton,
  pressControl,
  saveGuidedCheckIn,
  scoreAllSteps,
} from '@/test/support/user-actions';

const MEASURE_NOTE_LABEL = 'Add a note (optional)';
const OVERALL_NOTE_LABEL = 'Anything else? (optional)';

async function renderNewCheckIn(pet) {
  const app = await renderDashboard(pet);
  await pressButton('Start check-in');
  return app;
}

/** The Dashboard of a pet whose check-in for today has all scores at 8 and two notes. */
function renderDashboardWithNotes() {
  const input = {
    date: '2027-03-19',
    scores: createScores(56),
    notes: 'Sunny',
    measureNotes: { appetite: 'Ate fish' },
  };
  return renderDashboard(
    {},
    { seedStore: (store, [petId]) => store.dispatch(saveCheckIn({ petId, ...input })) },
  );
}

describe('guided check-in', () => {
  test.each([
    ['dog', 'Does Biscuit finish meals without hand-feeding?'],
    ['cat', 'Does Biscuit really eat, not just sit at the bowl?'],
    ['rabbit', 'Is Biscuit eating hay and treats?'],
    ['other', 'Is Biscuit eating the usual amount without help?'],
  ])('words the questions for species %s', async (species, expectedQuestion) => {
    await renderNewCheckIn({ species });

    expect(screen.getByText(expectedQuestion)).toBeOnTheScreen();
  });

  test('starts unanswered although yesterday has scores', async () => {
    await renderNewCheckIn({ totals: [56, null] });

    expect(getSlider('Appetite')).toHaveAccessibilityValue({ text: 'Not scored yet' });
  });

  test('stays on an unanswered step on Next', async () => {
    await renderNewCheckIn();

    await pressButton('Next');

    expect(screen.getByRole('alert')).toHaveTextContent('Choose a score to go on.');
    expect(screen.getByText('1 of 7')).toBeOnTheScreen();
  });

  test('opens the first skipped step on Save', async () => {
    const app = await renderNewCheckIn();
    await dragSlider('Appetite', 8);
    await pressControl('tab', 'Comfort');
    await dragSlider('Comfort', 8);

    await pressButton('Save');

    expect(screen.getByText('2 of 7')).toBeOnTheScreen();
    expect(screen.getByRole('alert')).toHaveTextContent('Choose a score to go on.');
    expect(await readStoredCheckIns(app)).toEqual([]);
  });

  test('keeps the score and note of a step on Back', async () => {
    await renderNewCheckIn();
    await dragSlider('Appetite', 3);
    await fillField(MEASURE_NOTE_LABEL, 'Only broth');
    await pressButton('Next');
    expect(screen.getByLabelText(MEASURE_NOTE_LABEL)).toHaveDisplayValue('');

    await pressButton('Back');

    expect(getSlider('Appetite')).toHaveAccessibilityValue({ text: '3 of 10, Needs coaxing' });
    expect(screen.getByLabelText(MEASURE_NOTE_LABEL)).toHaveDisplayValue('Only broth');
  });

  test('stores each score and note under its own measure', async () => {
    const scores = {
      appetite: 0,
      hydration: 10,
      hygiene: 9,
      happiness: 8,
      mobility: 7,
      goodDays: 6,
      comfort: 5,
    };
    const app = await renderNewCheckIn();

    await fillField(MEASURE_NOTE_LABEL, 'Refused food');
    await scoreAllSteps(scores);
    await fillField(MEASURE_NOTE_LABEL, 'Panting');
    await fillField(OVERALL_NOTE_LABEL, 'Slept in the sun,\n"all day" 🌞');
    await pressButton('Save');

    expect(await readStoredCheckIns(app)).toMatchObject([
      {
        ...scores,
        total: 45,
        notes: 'Slept in the sun,\n"all day" 🌞',
        measureNotes: { appetite: 'Refused food', comfort: 'Panting' },
      },
    ]);
  });

  test('survives a restart directly after Save', async () => {
    const app = await renderDashboard();
    await saveGuidedCheckIn(createScores(56));

    await restartApp(app);

    expect(screen.getByLabelText('Biscuit, Dog, 56 of 70 · Good')).toBeOnTheScreen();
  });

  test('stays on a step whose note exceeds 2,000 characters', async () => {
    await renderNewCheckIn();
    await dragSlider('Appetite', 8);

    await fillField(MEASURE_NOTE_LABEL, 'x'.repeat(2001));
    await pressButton('Next');

    expect(screen.getByRole('alert')).toHaveTextContent('Use 2000 characters or fewer.');
    expect(screen.getByText('1 of 7')).toBeOnTheScreen();
  });

  test('removes the length error as soon as the note is shortened', async () => {
    await renderNewCheckIn();
    await dragSlider('Appetite', 8);
    await fillField(MEASURE_NOTE_LABEL, 'x'.repeat(2001));
    await pressButton('Next');

    await fillField(MEASURE_NOTE_LABEL, 'x'.repeat(2000));

    expect(screen.queryByRole('alert')).not.toBeOnTheScreen();
  });

  test('closes without a question while nothing is entered', async () => {
    await renderNewCheckIn();
    await pressControl('tab', 'Mobility');

    await pressButton('Close');

    expect(screen.getByText('No check-in yet today')).toBeOnTheScreen();
  });

  test('asks before it discards the score of an earlier step', async () => {
    await renderNewCheckIn();
    await dragSlider('Appetite', 0);
    await pressButton('Next');

    await pressButton('Close');

    expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
  });
});

describe('score controls', () => {
  test.each([
    ['Higher score', 6],
    ['Lower score', 4],
  ])('"%s" selects 5 first, then %i', async (buttonName, expectedScore) => {
    await renderNewCheckIn();

    await pressButton(buttonName);
    await pressButton(buttonName);

    expect(getSlider('Appetite')).toHaveAccessibilityValue({ now: expectedScore });
  });

  test.each([
    ['Higher score', 10],
    ['Lower score', 0],
  ])('"%s" is disabled at %i', async (buttonName, score) => {
    await renderNewCheckIn();

    await dragSlider('Appetite', score);

    expect(screen.getByRole('button', { name: buttonName })).toBeDisabled();
  });

  test('a touch that does not move the unanswered thumb selects 5', async () => {
    await renderNewCheckIn();
    const slider = screen.getByTestId('native-slider', { hidden: true });

    await performAction(() => fireEvent(slider, 'slidingComplete', 5));

    expect(screen.getByText('Eating about half')).toBeOnTheScreen();
  });
});

describe('screen reader', () => {
  test.each([
    ['increment', 9],
    ['decrement', 7],
  ])('the %s action changes 8 to %i', async (actionName, expectedScore) => {
    await renderNewCheckIn();
    await dragSlider('Appetite', 8);

    await performAction(() =>
      fireEvent(getSlider('Appetite'), 'accessibilityAction', { nativeEvent: { actionName } }),
    );

    expect(getSlider('Appetite')).toHaveAccessibilityValue({ now: expectedScore });
  });

  test('announces the score that a button selects', async () => {
    await renderNewCheckIn();

    await pressButton('Higher score');

    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith(
      '5 of 10, Eating about half',
    );
  });

  test('announces the next step', async () => {
    await renderNewCheckIn();
    await dragSlider('Appetite', 8);

    await pressButton('Next');

    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith(
      '2 of 7, Drinking and hydration',
    );
  });
});

describe('editing', () => {
  test('saves directly from any step, and keeps the other scores and notes', async () => {
    const app = await renderDashboardWithNotes();
    await pressButton('Edit today’s check-in');

    await pressControl('tab', 'Mobility');
    await dragSlider('Mobility', 4);
    await pressButton('Save');

    expect(await readStoredCheckIns(app)).toMatchObject([
      { mobility: 4, total: 52, notes: 'Sunny', measureNotes: { appetite: 'Ate fish' } },
    ]);
  });

  test('removes a cleared note', async () => {
    const app = await renderDashboardWithNotes();
    await pressButton('Edit today’s check-in');

    await fillField(MEASURE_NOTE_LABEL, '');
    await pressButton('Save');

    const [checkIn] = await readStoredCheckIns(app);
    expect(checkIn).not.toHaveProperty('measureNotes');
  });

  test('keeps the stored scores on Discard', async () => {
    const app = await renderDashboard({ totals: [56] });
    await pressButton('Edit today’s check-in');
    await dragSlider('Appetite', 1);

    await pressButton('Close');
    await pressButton('Discard');

    expect(await readStoredCheckIns(app)).toMatchObject([{ total: 56 }]);
  });

  test('deletes a changed check-in without a discard question', async () => {
    const app = await renderDashboard({ totals: [56] });
    await pressButton('Edit today’s check-in');
    await dragSlider('Appetite', 1);

    await pressButton('Delete check-in');
    await pressButton('Delete');

    expect(screen.getByText('No check-in yet today')).toBeOnTheScreen();
    expect(await readStoredCheckIns(app)).toEqual([]);
  });
});
