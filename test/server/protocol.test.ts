import { randomBytes } from 'node:crypto';

import { createHttpSyncTransport } from '@/lib/device/sync-transport';
import { createGroupCipher } from '@/lib/sync/encryption';
import {
  createCredential,
  createHttpDevice,
  createRecord,
  pairDevices,
} from '@/test/support/sync-devices';
import { startSyncServer } from '@/test/support/sync-server';
import { describeTransportContract } from '@/test/support/sync-transport-contract';

import {
  dumpDatabase,
  lockRecord,
  restoreDatabase,
  waitForBlockedQueries,
} from './database-actions';

let server;

beforeAll(async () => {
  server = await startSyncServer();
});

afterAll(() => server?.stop());

function createDevice() {
  return createHttpDevice(server.url);
}

function backUpServer() {
  const dump = dumpDatabase(server.databaseUrl);
  return () => restoreDatabase(server.databaseUrl, dump);
}

describe('contract', () => {
  describeTransportContract({ createDevice, backUpServer });
});

test('does not skip a row that commits late', async () => {
  const { first, second } = await pairDevices(createDevice);
  const lateRecord = createRecord(1, { updatedAt: '2027-03-19T10:00:00.000Z' });
  await first.push([createRecord(1)], null);
  const unlockRecord = await lockRecord(server.databaseUrl, lateRecord.id);
  const latePush = first.push([lateRecord], null);
  await waitForBlockedQueries(server.databaseUrl, 1);
  const nextPush = second.push([createRecord(2)], null);
  await waitForBlockedQueries(server.databaseUrl, 2);

  const { nextToken } = await second.pull(null);
  await Promise.all([unlockRecord(), latePush, nextPush]);

  expect((await second.pull(nextToken)).records).toEqual([lateRecord, createRecord(2)]);
});

test('allows a browser on another origin to send the device token', async () => {
  const response = await fetch(`${server.url}/v1/pull`, {
    method: 'OPTIONS',
    headers: {
      origin: 'http://localhost:8081',
      'access-control-request-method': 'POST',
      'access-control-request-headers': 'authorization,content-type',
    },
  });

  expect(Object.fromEntries(response.headers)).toMatchObject({
    'access-control-allow-origin': '*',
    'access-control-allow-headers': 'authorization,content-type',
  });
});

test('names a missing Authorization header', async () => {
  const response = await fetch(`${server.url}/v1/pull`, { method: 'POST' });

  expect(await response.json()).toEqual({
    code: 'invalid_request',
    message: 'Authorization must be "Bearer" and 64 hex digits.',
  });
});

describe('after a sync', () => {
  const cipher = createGroupCipher(randomBytes(16));
  const deviceToken = createCredential();
  const record = cipher.encryptRecord({
    key: 'checkIns/pet:2020-02-29',
    updatedAt: '2027-03-19T09:00:00.000Z',
    plaintext: '{"name":"Biscuit","notes":"Ate half of breakfast"}',
  });
  const privateTexts = [
    ['pet name', 'Biscuit'],
    ['note', 'Ate half of breakfast'],
    ['check-in date', '2020-02-29'],
    ['device token', deviceToken],
    ['group key', cipher.groupKey],
  ];
  let dump;

  beforeAll(async () => {
    const device = createHttpSyncTransport({ serverUrl: server.url, deviceToken });
    await device.register({ mode: 'create', groupKey: cipher.groupKey });
    await device.push([record], null);
    dump = dumpDatabase(server.databaseUrl);
  });

  test('a dump holds the ciphertext', () => {
    expect(dump).toContain(record.ciphertext);
  });

  test.each(privateTexts)('a dump holds no %s', (_name, text) => {
    expect(dump).not.toContain(text);
    expect(dump).not.toContain(Buffer.from(text).toString('hex'));
  });

  test.each(privateTexts)('the log holds no %s', (_name, text) => {
    expect(server.getOutput()).not.toContain(text);
  });
});
