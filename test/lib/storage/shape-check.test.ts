import { z } from 'zod';

import { createShapeCheck } from '@/lib/storage/shape-check';

const nameSchema = z.object({ name: z.string() });
const countSchema = z.object({ count: z.int() });

describe.each([
  ['string field', nameSchema, { name: 'a' }, { name: 1 }],
  ['number field', countSchema, { count: 1 }, { count: null }],
  ['optional field', z.object({ name: z.string().optional() }), {}, { name: null }],
  ['nested object', z.object({ inner: countSchema }), { inner: { count: 1 } }, { inner: {} }],
  ['object', z.object({}), {}, null],
  ['enum', z.enum(['dog', 'cat']), 'cat', 'dragon'],
  ['literal', z.literal('dog'), 'dog', 'cat'],
  ['array', z.array(z.number()), [1, 2], [1, '2']],
  ['record', z.record(z.string(), z.string()), { a: 'a' }, { a: 'a', b: 2 }],
  ['union', z.union([nameSchema, countSchema]), { count: 1 }, {}],
  ['intersection', nameSchema.and(countSchema), { name: 'a', count: 1 }, { name: 'a' }],
  ['boolean', z.boolean(), false, 0],
])('%s', (_schemaType, schema, validValue, invalidValue) => {
  test(`accepts ${JSON.stringify(validValue)}`, () => {
    expect(createShapeCheck(schema)(validValue)).toBe(true);
  });

  test(`rejects ${JSON.stringify(invalidValue)}`, () => {
    expect(createShapeCheck(schema)(invalidValue)).toBe(false);
  });
});

test('accepts a value of the right type outside its range', () => {
  expect(createShapeCheck(z.string().max(2))('long')).toBe(true);
});
