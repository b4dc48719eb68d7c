import { getRandomBytes } from '@/lib/device/random-bytes';

jest.mock('expo-crypto', () => ({ getRandomValues: (array) => array.fill(7) }));

test('takes its bytes from getRandomValues', () => {
  expect([...getRandomBytes(3)]).toEqual([7, 7, 7]);
});
