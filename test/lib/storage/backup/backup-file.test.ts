import range from 'lodash/range';
import { readFileSync } from 'node:fs';

import { parseBackup, readBackupFile } from '@/lib/storage/backup/backup-file';
import { getFormatVersion, STORAGE_FORMAT } from '@/lib/storage/format';

import { parseValidBackup } from '../../store/backup-harness';

const FIRST_BACKUP_VERSION = 2;
const CURRENT_VERSION = getFormatVersion(STORAGE_FORMAT);
const UNKNOWN_ID = '99999999-0000-4000-8000-000000000000';
const DAMAGED = { status: 'refused', cause: 'damaged' };

function readFixture(version = CURRENT_VERSION) {
  return JSON.parse(
    readFileSync(require.resolve(`@/test/fixtures/backup-v${version}.json`), 'utf8'),
  );
}

const TEXT = JSON.stringify(readFixture());

function findRow(file, table) {
  return file.rows.find(({ path }) => path[0] === table);
}

function parseEditedFixture(editFile) {
  const file = readFixture();
  editFile(file);
  return parseBackup(JSON.stringify(file));
}

test.each(range(FIRST_BACKUP_VERSION, CURRENT_VERSION + 1))(
  'reads a file of version %i',
  (version) => {
    const backup = parseValidBackup(JSON.stringify(readFixture(version)));

    expect(backup).toMatchObject({ date: '2027-03-19', photos: { 'photos/1.jpg': '/9j/2Q==' } });
    expect(backup.records[0]).toMatchObject({ table: 'pets', record: { name: 'Biscuit' } });
  },
);

test('applies the storage migrations to the rows of an older version', () => {
  const file = readFixture();
  const petRow = findRow(file, 'pets');
  petRow.fields.push('weightKg');
  petRow.records[0].push(12.5);

  const { records } = parseValidBackup(JSON.stringify({ ...file, version: 1, rows: [petRow] }));

  expect(records).toMatchObject([
    { table: 'pets' },
    { table: 'weights', record: { weightKg: 12.5 } },
  ]);
});

test.each([
  ['a byte-order mark', `\uFEFF${TEXT}`],
  ['indentation', JSON.stringify(readFixture(), null, '\t')],
  ['CRLF line ends', `${JSON.stringify(readFixture(), null, 2)}\n`.replaceAll('\n', '\r\n')],
])('reads the same content from a file with %s', (_variant, text) => {
  expect(parseValidBackup(text)).toEqual(parseValidBackup(TEXT));
});

test('accepts rows in any order', () => {
  expect(parseEditedFixture((file) => file.rows.reverse()).status).toBe('valid');
});

test('refuses every prefix of a file as truncated', () => {
  for (const length of range(TEXT.length)) {
    expect(parseBackup(TEXT.slice(0, length))).toEqual({ status: 'refused', cause: 'truncated' });
  }
});

test.each(['date,pet\n2027-03-19,Biscuit', '{"version":2}', '[]', 'null'])(
  'refuses %j as foreign',
  (text) => {
    expect(parseBackup(text)).toEqual({ status: 'refused', cause: 'foreign' });
  },
);

test('refuses a newer version whatever its other fields are', () => {
  const text = JSON.stringify({ format: 'sunpatch-backup', version: CURRENT_VERSION + 1 });

  expect(parseBackup(text)).toEqual({ status: 'refused', cause: 'newer_version' });
});

test('refuses a file over 100 MB without reading it', async () => {
  const readText = jest.fn();

  const result = await readBackupFile({ sizeBytes: 100_000_001, readText });

  expect(result).toEqual({ status: 'refused', cause: 'too_large' });
  expect(readText).not.toHaveBeenCalled();
});

test('reads a file of exactly 100 MB', async () => {
  const result = await readBackupFile({ sizeBytes: 100_000_000, readText: async () => TEXT });

  expect(result.status).toBe('valid');
});

test.each([
  ['pets', 'id', UNKNOWN_ID],
  ['pets', 'species', 'dragon'],
  ['pets', 'photoUri', 'photos/../../databases/RKStorage'],
  ['pets', 'photoUri', 'https://example.com/photos/1.jpg'],
  ['pets', 'updatedAt', '9999-12-31T23:59:59.999Z'],
  ['checkIns', 'date', '2027-02-27'],
  ['checkIns', 'total', 55],
  ['checkIns', 'appetite', null],
  ['weights', 'weightKg', 1e300],
  ['weights', 'id', 'constructor'],
  ['weights', 'id', '__proto__'],
  ['weights', 'petId', UNKNOWN_ID],
  ['symptoms', 'date', '2027-04-01'],
  ['therapies', 'petId', UNKNOWN_ID],
  ['therapies', 'startDate', '0001-01-01'],
  ['therapies', 'createdAt', '0001-01-01T00:00:00.000Z'],
  ['doseLogs', 'givenAt', '0001-01-01T00:00:00.000Z'],
])('refuses a record in %s whose %s is %j', (table, field, value) => {
  const result = parseEditedFixture((file) => {
    const { fields, records } = findRow(file, table);
    records[0][fields.indexOf(field)] = value;
  });

  expect(result).toEqual(DAMAGED);
});

test.each([
  { timeZone: 'Mars/Olympus' },
  { firstDoseDateTime: '2027-02-30T08:00' },
  { firstDoseDateTime: '2027-03-19T25:00' },
  { reminderTimes: [] },
  { frequencyType: 'every_n_hours', reminderTimes: [] },
])('refuses a regimen with %j', (changes) => {
  const result = parseEditedFixture((file) => {
    const { fields, records } = findRow(file, 'therapies');
    Object.assign(records[0][fields.indexOf('regimens')][0], changes);
  });

  expect(result).toEqual(DAMAGED);
});

test.each([
  ['records without their pet', (file) => file.rows.shift()],
  ['two rows with one path', (file) => file.rows.push(file.rows[0])],
  ['an unknown table', (file) => (findRow(file, 'weights').path[0] = 'constructor')],
  [
    'phone settings',
    (file) => file.rows.push({ path: ['settings'], fields: ['language'], records: [['fr']] }),
  ],
  ['a record with a missing value', (file) => findRow(file, 'checkIns').records[0].pop()],
  [
    'two records with one id',
    (file) => findRow(file, 'weights').records.push(findRow(file, 'weights').records[0]),
  ],
  ['a photo outside the photo directory', (file) => (file.photos['../1.jpg'] = '/9j/2Q==')],
  ['a photo that is not base64', (file) => (file.photos['photos/1.jpg'] = '"><script>')],
])('refuses a file with %s', (_defect, editFile) => {
  expect(parseEditedFixture(editFile)).toEqual(DAMAGED);
});

test('refuses a row that Android could not read back', () => {
  const result = parseEditedFixture((file) => {
    const row = findRow(file, 'doseLogs');
    const [id, ...values] = row.records[0];
    row.records = range(6000).map((index) => [`${id}:${index}`, ...values]);
  });

  expect(result).toEqual(DAMAGED);
});
