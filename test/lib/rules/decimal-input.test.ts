import { parseAmbiguousInput, parseDecimalInput } from '@/lib/rules/decimal-input';

test.each([
  ['0', 0],
  [' 12 ', 12],
  ['12.', 12],
  ['.5', 0.5],
  [',5', 0.5],
  ['0,5', 0.5],
  ['0,125', 0.125],
  ['0.250', 0.25],
  ['1,125', 1.125],
  ['1.2500', 1.25],
  ['1/2', 0.5],
  ['½', 0.5],
  ['1½', 1.5],
  ['1 ½', 1.5],
  ['1 1/2', 1.5],
  ['１２，５', 12.5],
])('parses "%s" as %d', (text, expectedValue) => {
  expect(parseDecimalInput(text)).toBe(expectedValue);
});

test.each([
  '',
  '.',
  '-1',
  '1,2,3',
  '1.000,5',
  '1 000',
  '1e3',
  '0x10',
  'Infinity',
  '11/2',
  '1/0',
  '1.5/2',
  '½½',
  '2²',
])('rejects "%s" as invalid', (text) => {
  expect(parseDecimalInput(text)).toBeNull();
  expect(parseAmbiguousInput(text)).toBeNull();
});

test('rejects a number that overflows to Infinity', () => {
  expect(parseDecimalInput('9'.repeat(400))).toBeNull();
});

test.each([
  ['1.000', 1, 1000],
  ['1,250', 1.25, 1250],
  ['12.500', 12.5, 12500],
])('rejects "%s" as either %d or %d', (text, decimal, integer) => {
  expect(parseDecimalInput(text)).toBeNull();
  expect(parseAmbiguousInput(text)).toEqual({ decimal, integer });
});

test('rejects a digit after a vulgar fraction instead of appending it to the denominator', () => {
  expect(parseDecimalInput('½5')).toBeNull();
});
