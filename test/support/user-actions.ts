import { act, fireEvent, screen, within } from '@testing-library/react-native';
import escapeRegExp from 'lodash/escapeRegExp';
import { DeviceEventEmitter } from 'react-native';

import { MEASURES, type Scores } from '@/data/check-in';
import en from '@/data/locales/en.json';

/** Covers the zero-delay timers that precede a storage write. */
const ACTION_DURATION_MS = 20;

/** Runs `action`, then every promise, render and storage write that it causes. */
export async function performAction(action: () => unknown): Promise<void> {
  await act(async () => {
    action();
  });
  await advanceTimers(ACTION_DURATION_MS);
}

/** Advances timers such as a toast's or a retry's. The app's `Clock` stays as it is. */
export async function advanceTimers(durationMs: number): Promise<void> {
  await act(() => jest.advanceTimersByTimeAsync(durationMs));
}

/** A string matches the whole name, or the part before its value: "Language" in "Language, English". */
export function pressControl(role: string, name: string | RegExp): Promise<void> {
  const pattern = typeof name === 'string' ? new RegExp(`^${escapeRegExp(name)}([,:]|$)`) : name;
  const control = screen.getByRole(role, { name: pattern });
  return performAction(() => fireEvent.press(control));
}

export function pressButton(name: string | RegExp): Promise<void> {
  return pressControl('button', name);
}

/** Replaces the text of the field. */
export function fillField(label: string, text: string): Promise<void> {
  const field = screen.getByLabelText(label);
  return performAction(() => fireEvent.changeText(field, text));
}

/** The queries for a labelled container, such as a sheet. */
export function getGroup(label: string) {
  return within(screen.getByLabelText(label));
}

/** The queries for the card on the Alerts screen whose heading is `title`. */
export function getAlertCard(title: string) {
  let element = screen.getByRole('heading', { name: title });
  while (element.props.role !== 'group') element = element.parent;
  return within(element);
}

export function getSlider(name: string) {
  return screen.getByRole('adjustable', { name });
}

/** Sends the native events of a drag that ends on `value`. */
export async function dragSlider(name: string, value: number): Promise<void> {
  const slider = within(getSlider(name)).getByTestId('native-slider', { hidden: true });
  await performAction(() => fireEvent(slider, 'rNCSliderValueChange', { nativeEvent: { value } }));
  await performAction(() =>
    fireEvent(slider, 'rNCSliderSlidingComplete', { nativeEvent: { value } }),
  );
}

/** Scores all steps of a guided check-in, from the first one. It does not save. */
export async function scoreAllSteps(scores: Scores): Promise<void> {
  for (const [index, measure] of MEASURES.entries()) {
    if (index > 0) await pressButton('Next');
    await dragSlider(en.measures[measure].name, scores[measure]);
  }
}

/** Starts on the Dashboard, and returns to it. */
export async function saveGuidedCheckIn(scores: Scores): Promise<void> {
  await pressButton('Start check-in');
  await scoreAllSteps(scores);
  await pressButton('Save');
}

/** Starts on any tab of the pet. */
export async function openPetEditor(): Promise<void> {
  await pressButton(/Open profile$/);
  await pressButton('Edit pet');
}

/** Has an effect only under the Android preset. */
export function pressHardwareBack(): Promise<void> {
  return performAction(() => DeviceEventEmitter.emit('hardwareBackPress'));
}
