import { AppState } from 'react-native';

import { deviceLifecycle } from '@/lib/device/lifecycle';

test.each([
  ['active', ['foreground']],
  ['background', ['background']],
  ['inactive', []],
])('maps the app state %s to the events %j', (state, expectedEvents) => {
  const events = [];
  deviceLifecycle.subscribe((event) => events.push(event));
  const [, emitStateChange] = AppState.addEventListener.mock.lastCall;

  emitStateChange(state);

  expect(events).toEqual(expectedEvents);
});

test('removes the native subscription on unsubscribe', () => {
  const remove = jest.fn();
  AppState.addEventListener.mockReturnValueOnce({ remove });
  const unsubscribe = deviceLifecycle.subscribe(jest.fn());

  unsubscribe();

  expect(remove).toHaveBeenCalledTimes(1);
});
