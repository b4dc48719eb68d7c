import { createDeviceToken, createGroupCipher } from '@/lib/sync/encryption';

const cipher = createGroupCipher(Uint8Array.from({ length: 16 }, (_, index) => index));
const otherGroupCipher = createGroupCipher(new Uint8Array(16));
const RECORD = {
  key: 'pets/1',
  updatedAt: '2027-03-19T09:00:00.000Z',
  plaintext: '{"name":"Miso"}',
};

test('derives the group key of protocol version 1', () => {
  expect(cipher.groupKey).toBe('251b4c43875ae69425ac56e61ad727efba2e68e71da4ec87468003a79bca6852');
});

test('encrypts a record to the bytes of protocol version 1', () => {
  expect(cipher.encryptRecord(RECORD)).toEqual({
    id: '84b1bfc62922da1123693d5795d9a1e8',
    updatedAt: '2027-03-19T09:00:00.000Z',
    tag: 'b774435f9b3119e18e8a942f2339e481',
    ciphertext: '3PwKFqQZjFa8gwbIpVr0',
  });
});

test.each(['', 'Käse für Miso 🐈'])('decrypts the plaintext %j', (plaintext) => {
  expect(cipher.decryptRecord(cipher.encryptRecord({ ...RECORD, plaintext }))).toBe(plaintext);
});

test('gives different content at an equal updatedAt a different tag', () => {
  const { tag } = cipher.encryptRecord({ ...RECORD, plaintext: '{"name":"Mika"}' });

  expect(tag).not.toBe(cipher.encryptRecord(RECORD).tag);
});

test('gives the same key a different id in another group', () => {
  expect(otherGroupCipher.hashRecordKey('pets/1')).not.toBe(cipher.hashRecordKey('pets/1'));
});

test('rejects a record of another group', () => {
  expect(otherGroupCipher.decryptRecord(cipher.encryptRecord(RECORD))).toBeNull();
});

test.each([
  { id: '84b1bfc62922da1123693d5795d9a1e9' },
  { id: 'not hex' },
  { updatedAt: '2027-03-19T09:00:00.001Z' },
  { tag: '0'.repeat(32) },
  { tag: '' },
  { ciphertext: 'A'.repeat(20) },
  { ciphertext: '?' },
])('rejects a record altered with %j', (fields) => {
  expect(cipher.decryptRecord({ ...cipher.encryptRecord(RECORD), ...fields })).toBeNull();
});

test('encodes a 400-byte record in 673 bytes', () => {
  const record = cipher.encryptRecord({ ...RECORD, plaintext: 'x'.repeat(400) });

  expect(JSON.stringify(record)).toHaveLength(673);
});

test('creates a device token from 256 random bits', () => {
  expect(createDeviceToken((byteCount) => new Uint8Array(byteCount).fill(0xab))).toBe(
    'ab'.repeat(32),
  );
});
