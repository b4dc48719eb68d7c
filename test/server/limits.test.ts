import { createHttpDevice, createRecord, pairDevices } from '@/test/support/sync-devices';
import { startSyncServer } from '@/test/support/sync-server';

let server;

describe('size limits', () => {
  const ciphertext = 'A'.repeat(6000);
  let device;

  beforeAll(async () => {
    server = await startSyncServer({ MAX_GROUP_BYTES: '10000' });
  });

  afterAll(() => server?.stop());

  beforeEach(async () => {
    device = (await pairDevices(() => createHttpDevice(server.url))).first;
    await device.push([createRecord(1, { ciphertext })], null);
  });

  test('refuses a body over 1,152 KiB', async () => {
    const request = device.push([createRecord(2, { ciphertext: 'A'.repeat(1_179_648) })], null);

    await expect(request).rejects.toMatchObject({ code: 'request_too_large' });
  });

  test('refuses the whole batch that would exceed MAX_GROUP_BYTES', async () => {
    const request = device.push([createRecord(2), createRecord(3, { ciphertext })], null);

    await expect(request).rejects.toMatchObject({ code: 'storage_full' });
    expect((await device.pull(null)).records).toHaveLength(1);
  });

  test('frees the storage of a record that a smaller version replaces', async () => {
    await device.push([createRecord(1, { updatedAt: '2027-03-19T10:00:00.000Z' })], null);

    await device.push([createRecord(2, { ciphertext })], null);

    expect((await device.pull(null)).records).toHaveLength(2);
  });
});

describe('rate limit', () => {
  afterEach(() => server?.stop());

  async function getStatusForClient(clientAddress) {
    const headers = { 'x-forwarded-for': clientAddress };
    return (await fetch(`${server.url}/health`, { method: 'HEAD', headers })).status;
  }

  test('refuses requests over MAX_REQUESTS_PER_MINUTE', async () => {
    server = await startSyncServer({ MAX_REQUESTS_PER_MINUTE: '2' });
    const { first } = await pairDevices(() => createHttpDevice(server.url));

    await expect(first.pull(null)).rejects.toMatchObject({ code: 'rate_limited' });
  });

  test('ignores X-Forwarded-For by default', async () => {
    server = await startSyncServer({ MAX_REQUESTS_PER_MINUTE: '1' });
    await getStatusForClient('192.0.2.1');

    expect(await getStatusForClient('192.0.2.2')).toBe(429);
  });

  test('counts each client behind a trusted proxy separately', async () => {
    server = await startSyncServer({ MAX_REQUESTS_PER_MINUTE: '1', TRUSTED_PROXIES: '127.0.0.1' });
    await getStatusForClient('192.0.2.1');

    expect(await getStatusForClient('192.0.2.2')).toBe(200);
    expect(await getStatusForClient('192.0.2.1')).toBe(429);
  });
});
