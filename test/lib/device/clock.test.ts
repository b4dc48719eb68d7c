import { getCalendars } from 'expo-localization';

import { createEmitter } from '@/dev/fakes/emitter';
import { createDeviceClock } from '@/lib/device/clock';

jest.mock('expo-localization');

let lifecycle;
let clock;

beforeEach(() => {
  jest.useFakeTimers({ now: Date.parse('2027-03-19T09:00:20Z') });
  getCalendars.mockReturnValue([{ timeZone: 'Europe/Berlin' }]);
  lifecycle = createEmitter();
  clock = createDeviceClock(lifecycle);
});

afterEach(() => jest.useRealTimers());

test('caches the time zone', () => {
  getCalendars.mockReturnValue([{ timeZone: 'America/New_York' }]);

  expect(clock.getTimeZone()).toBe('Europe/Berlin');
});

test('notifies a subscriber on foreground, after it reads the new time zone', () => {
  const timeZones = [];
  clock.subscribe(() => timeZones.push(clock.getTimeZone()));

  lifecycle.emit('background');
  getCalendars.mockReturnValue([{ timeZone: 'America/New_York' }]);
  lifecycle.emit('foreground');

  expect(timeZones).toEqual(['America/New_York']);
});

test('notifies a subscriber at the start of each minute', () => {
  const times = [];
  clock.subscribe(() => times.push(new Date(clock.getCurrentTime()).toISOString()));

  jest.advanceTimersByTime(120_000);

  expect(times).toEqual(['2027-03-19T09:01:00.000Z', '2027-03-19T09:02:00.000Z']);
});

test('does not notify a listener that unsubscribed', () => {
  const listener = jest.fn();
  const unsubscribe = clock.subscribe(listener);

  unsubscribe();
  jest.advanceTimersByTime(120_000);
  lifecycle.emit('foreground');

  expect(listener).not.toHaveBeenCalled();
});
