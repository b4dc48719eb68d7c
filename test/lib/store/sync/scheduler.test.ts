import { MEMORY_SYNC_ADDRESS } from '@/dev/fakes/memory-sync-server';
import { HOUR_MS } from '@/lib/rules/time/durations';
import { selectSyncStatus } from '@/lib/store/selectors/sync';
import { disableSync, enableSync } from '@/lib/store/sync/pairing';
import { startSyncScheduler } from '@/lib/store/sync/scheduler';
import { launchPhone, TEST_APP_VERSION } from '@/test/support/sync-phones';
import { seedPet } from '@/test/support/test-store';

jest.useFakeTimers();

let phone;
let stopScheduler;

beforeEach(async () => {
  phone = await launchPhone();
  stopScheduler = startSyncScheduler(phone.store, phone, TEST_APP_VERSION);
});

afterEach(() => {
  stopScheduler();
  jest.restoreAllMocks();
});

/** Advances the timers, and returns the operations requested since the previous call. */
async function collectOperations(durationMs = 0) {
  await jest.advanceTimersByTimeAsync(durationMs);
  return phone.syncNetwork.requests.splice(0).map(({ operation }) => operation);
}

test('makes no request while sync is off', async () => {
  seedPet(phone.store, { totals: [56] });
  phone.lifecycle.emit('background');
  phone.lifecycle.emit('foreground');

  expect(await collectOperations(HOUR_MS)).toEqual([]);
});

test('keeps no timer while sync is off', async () => {
  seedPet(phone.store);
  phone.lifecycle.emit('foreground');

  await jest.advanceTimersByTimeAsync(HOUR_MS);

  expect(jest.getTimerCount()).toBe(0);
});

test('registers later when sync is turned on offline', async () => {
  seedPet(phone.store);
  phone.syncNetwork.errorCode = 'unreachable';
  await phone.store.dispatch(enableSync(MEMORY_SYNC_ADDRESS));
  await collectOperations();

  phone.syncNetwork.errorCode = null;

  expect(await collectOperations(4_000)).toEqual(['register', 'pull', 'push']);
});

describe('while sync is on', () => {
  beforeEach(async () => {
    await phone.store.dispatch(enableSync(MEMORY_SYNC_ADDRESS));
    await collectOperations();
  });

  test('pushes a change without delay', async () => {
    seedPet(phone.store, { totals: [30] });

    expect(await collectOperations()).toEqual(['pull', 'push']);
  });

  test('pulls every 30 seconds', async () => {
    expect(await collectOperations(60_000)).toEqual(['pull', 'pull']);
  });

  test('pulls on entering the foreground', async () => {
    phone.lifecycle.emit('foreground');

    expect(await collectOperations()).toEqual(['pull']);
  });

  test('runs one last cycle on entering the background', async () => {
    phone.lifecycle.emit('background');

    expect(await collectOperations(HOUR_MS)).toEqual(['pull']);
  });

  test('starts no second request while a response is slow', async () => {
    phone.syncNetwork.delayResponses();
    seedPet(phone.store);
    await collectOperations();

    seedPet(phone.store);

    expect(await collectOperations(60_000)).toEqual([]);
  });

  test.each([
    [0, [2_000, 4_000, 8_000, 16_000, 32_000, 60_000, 60_000]],
    [0.5, [3_000, 6_000, 12_000, 24_000, 48_000, 90_000, 90_000]],
  ])('with a random value of %p, retries after %p ms', async (randomValue, expectedDelays) => {
    jest.spyOn(Math, 'random').mockReturnValue(randomValue);
    phone.syncNetwork.errorCode = 'server_error';
    await collectOperations(30_000);

    for (const delayMs of expectedDelays) {
      expect(await collectOperations(delayMs - 1)).toEqual([]);
      expect(await collectOperations(1)).toEqual(['pull']);
    }
  });

  test('is up to date once a refusal ends', async () => {
    phone.syncNetwork.errorCode = 'rate_limited';
    seedPet(phone.store);
    await collectOperations();

    phone.syncNetwork.errorCode = null;
    await collectOperations(4_000);

    expect(selectSyncStatus(phone.store.getState())).toBe('up_to_date');
  });

  test('stops when the cloud copy was deleted', async () => {
    phone.syncNetwork.errorCode = 'group_deleted';

    expect(await collectOperations(HOUR_MS)).toEqual(['pull']);
  });

  test('stops when sync is turned off', async () => {
    await phone.store.dispatch(disableSync());
    seedPet(phone.store);

    expect(await collectOperations(HOUR_MS)).toEqual([]);
  });
});
