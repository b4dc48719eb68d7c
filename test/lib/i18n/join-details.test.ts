import { joinDetails } from '@/lib/i18n/join-details';

test('joinDetails omits absent details', () => {
  expect(joinDetails(['a', '', null, undefined, false, '0'])).toBe('a · 0');
});
