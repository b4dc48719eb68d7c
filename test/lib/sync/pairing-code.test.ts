import { createGroupSecret, formatPairingCode, parsePairingCode } from '@/lib/sync/pairing-code';

const SECRET = Uint8Array.from({ length: 16 }, (_, index) => index);
const CODE = '000G-40R4-0M30-E209-185G-R38E-1YKA-94MP';

test('creates a secret of 128 random bits', () => {
  expect(createGroupSecret((byteCount) => new Uint8Array(byteCount))).toHaveLength(16);
});

test('formats a secret as eight groups of four characters', () => {
  expect(formatPairingCode(SECRET)).toBe(CODE);
});

test.each([
  CODE,
  '000g40r40m30e209185gr38e1yka94mp',
  ' 000G 40R4\u00a00M30 E209\n185G–R38E—1YKA-94MP. ',
  'OoOG-4OR4-OM3O-E2O9-l85G-R38E-IYKA-94MP',
])('reads the secret from %j', (text) => {
  expect(parsePairingCode(text)).toEqual({ status: 'valid', secret: SECRET });
});

test.each([
  ['', 'too_short'],
  ['000G-40R4-0M30-E209-185G-R38E-1YKA-94M', 'too_short'],
  ['000G-40R4-0M30-E209-185G-R38E-1YKA-94MPP', 'too_long'],
  ['000G-04R4-0M30-E209-185G-R38E-1YKA-94MP', 'mistyped'],
])('reports %j as %s', (text, status) => {
  expect(parsePairingCode(text)).toEqual({ status });
});

test('reports every replacement of one character as mistyped', () => {
  const characters = [...CODE.replaceAll('-', '')];

  const statuses = characters.flatMap((original, index) =>
    [...'0123456789ABCDEFGHJKMNPQRSTUVWXYZ']
      .filter((replacement) => replacement !== original)
      .map((replacement) => parsePairingCode(characters.with(index, replacement).join('')).status),
  );

  expect(new Set(statuses)).toEqual(new Set(['mistyped']));
});
