import { createFileName } from '@/lib/reports/file-name';

test.each([
  ['Biscuit', 'Biscuit-2027-03-19.pdf'],
  ['Mr. O’Malley', 'Mr-O-Malley-2027-03-19.pdf'],
  ['../a/b\\c: 100% #1?', 'a-b-c-100-1-2027-03-19.pdf'],
  ['Süße ポチ', 'Süße-ポチ-2027-03-19.pdf'],
  ['मोती', 'मोती-2027-03-19.pdf'],
  ['🐶❤️', 'Sunpatch-2027-03-19.pdf'],
])('names the file of %j as %j', (petName, expected) => {
  expect(createFileName(petName, '2027-03-19.pdf')).toBe(expected);
});

test('stays within 255 bytes for a name with many combining marks', () => {
  const fileName = createFileName(`a${'\u0301'.repeat(300)}`, '2027-03-19.pdf');

  expect(Buffer.byteLength(fileName)).toBeLessThanOrEqual(255);
});
