import * as fc from 'fast-check';
import keyBy from 'lodash/keyBy';

import { STORAGE_FORMAT } from '@/lib/storage/format';
import { createRowDecoder, encodeRow } from '@/lib/storage/row-codec';

const PATH = ['doseLogs', 'therapy-1', '2027-03'];
const MORNING = '2027-03-19T07:00:00.000Z';
const EVENING = '2027-03-19T19:00:00.000Z';
const TOMBSTONE = { id: 'deleted', updatedAt: MORNING, deletedAt: MORNING };
const TUPLE = ['log-2', '2027-03-19', 'given', EVENING, EVENING, EVENING];

const decodeRow = createRowDecoder(STORAGE_FORMAT);

function createLog(id, time) {
  const times = { scheduledAt: time, loggedAt: time, givenAt: time, updatedAt: time };
  const dosage = { doseAmount: 5, doseUnit: 'mg' };
  return { id, therapyId: 'therapy-1', date: '2027-03-19', status: 'given', ...times, ...dosage };
}

const LOG = createLog('log-1', MORNING);

function encodeLogs(logs) {
  return encodeRow(STORAGE_FORMAT, { path: PATH, value: keyBy(logs, 'id') }, new Set())[1];
}

test('stores a repeated dose as a tuple', () => {
  const text = encodeLogs([LOG, createLog('log-2', EVENING)]);

  expect(JSON.parse(text).records).toEqual([LOG, TUPLE]);
});

test('decodes any month of dose logs to the logs that were encoded', () => {
  const changes = fc.constantFrom(
    {},
    { status: 'late' },
    { status: 'skipped', givenAt: undefined },
    { scheduledAt: undefined },
    { givenAt: EVENING },
    { updatedAt: EVENING },
    { doseAmount: 2.5 },
    { doseUnit: 'tablet' },
    { costMinor: 0 },
    { note: 'With food' },
    { futureField: 1 },
  );
  const record = fc.option(
    changes.map((fields) => ({ ...LOG, ...fields })),
    { nil: TOMBSTONE },
  );

  fc.assert(
    fc.property(fc.array(record), (records) => {
      const logs = records.map((log, index) => ({ ...log, id: `log-${index}` }));

      expect(decodeRow(PATH, encodeLogs(logs)).rows[0].value).toEqual(keyBy(logs, 'id'));
    }),
    { seed: 1, numRuns: 300 },
  );
});

test.each([
  ['a tuple without a template', [TUPLE]],
  ['a tuple after only a tombstone', [TOMBSTONE, TUPLE]],
  ['a short tuple', [LOG, TUPLE.slice(1)]],
  ['a tuple with a numeric time', [LOG, TUPLE.with(4, 0)]],
  ['a tuple with an unknown status', [LOG, TUPLE.with(2, 'lost')]],
  ['a template with a text amount', [{ ...LOG, doseAmount: '5' }, TUPLE]],
  ['a null entry', [LOG, null]],
  ['records that are not an array', { first: LOG }],
])('reports %s as damaged', (_description, records) => {
  expect(decodeRow(PATH, JSON.stringify({ version: 2, records }))).toEqual({ status: 'damaged' });
});

test('reports dose logs in a month of another table as damaged', () => {
  const text = JSON.stringify({ version: 2, records: [LOG, TUPLE] });

  expect(decodeRow(['checkIns', 'pet-1', '2027-03'], text)).toEqual({ status: 'damaged' });
});
