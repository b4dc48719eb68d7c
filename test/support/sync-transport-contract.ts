import times from 'lodash/times';

import { createCredential, createRecord, pairDevices } from './sync-devices';

const LATER_TIMESTAMP = '2027-03-19T09:00:00.001Z';

/**
 * The behavior that the fake and the real server share. `createDevice` returns an unregistered
 * transport. `backUpServer` copies the server's data and returns a function that restores it.
 */
export function describeTransportContract({ createDevice, backUpServer }) {
  let first;
  let second;
  let groupKey;

  beforeEach(async () => {
    ({ first, second, groupKey } = await pairDevices(createDevice));
  });

  describe('register', () => {
    test.each(['create', 'join'])('keeps the token valid when repeated with %s', async (mode) => {
      const { nextToken } = await first.push([createRecord(1)], null);

      await first.register({ mode, groupKey });

      expect(await first.pull(nextToken)).toEqual({ records: [], nextToken, hasMore: false });
    });

    test('refuses to join a group that does not exist', async () => {
      const request = createDevice().register({ mode: 'join', groupKey: createCredential() });

      await expect(request).rejects.toMatchObject({ code: 'group_not_found' });
    });

    test('refuses to move a device to another group', async () => {
      const request = first.register({ mode: 'create', groupKey: createCredential() });

      await expect(request).rejects.toMatchObject({ code: 'invalid_request' });
    });

    test.each([
      ['push', (device) => device.push([createRecord(1)], null)],
      ['pull', (device) => device.pull(null)],
      ['deleteGroup', (device) => device.deleteGroup()],
    ])('is required before %s', async (_operation, sendRequest) => {
      await expect(sendRequest(createDevice())).rejects.toMatchObject({ code: 'unknown_device' });
    });
  });

  describe('push', () => {
    test('delivers a repeated push once', async () => {
      await first.push([createRecord(1)], null);
      const page = await second.pull(null);

      await first.push([createRecord(1)], null);

      expect(page.records).toEqual([createRecord(1)]);
      expect((await second.pull(page.nextToken)).records).toEqual([]);
    });

    test.each([
      ['later updatedAt', { updatedAt: LATER_TIMESTAMP, tag: '0'.repeat(32) }],
      ['greater tag at an equal updatedAt', { tag: 'a'.repeat(32) }],
    ])('keeps the %s in either order of arrival', async (_rule, winningFields) => {
      await first.push([createRecord(1, winningFields), createRecord(2)], null);
      await second.push([createRecord(1), createRecord(2, winningFields)], null);

      const { records } = await first.pull(null);

      expect(records).toEqual([createRecord(1, winningFields), createRecord(2, winningFields)]);
    });

    test('advances the token past the records of a device that was up to date', async () => {
      const { nextToken } = await first.push([createRecord(1)], null);

      expect((await first.pull(nextToken)).records).toEqual([]);
    });

    test('never advances the token past a record of another device', async () => {
      await second.push([createRecord(1)], null);

      const { nextToken } = await first.push([createRecord(2)], null);

      expect((await first.pull(nextToken)).records).toContainEqual(createRecord(1));
    });

    test.each([
      ['a readable id', [createRecord(1, { id: 'pet:2027-03-19' })]],
      ['a malformed updatedAt', [createRecord(1, { updatedAt: '2027-03-19' })]],
      ['a repeated id', [createRecord(1), createRecord(1)]],
      ['501 records', times(501, (index) => createRecord(index))],
      ['over 1 MiB of ciphertext', [createRecord(1, { ciphertext: 'A'.repeat(1_048_580) })]],
    ])('refuses a batch with %s', async (_cause, records) => {
      await expect(first.push(records, null)).rejects.toMatchObject({ code: 'invalid_request' });
    });
  });

  describe('pull', () => {
    test('ends a page after 500 records', async () => {
      const ciphertext = 'A'.repeat(2096);
      await first.push(
        times(500, (index) => createRecord(index, { ciphertext })),
        null,
      );
      await first.push([createRecord(500)], null);

      const page = await second.pull(null);
      const lastPage = await second.pull(page.nextToken);

      expect([page.records.length, page.hasMore]).toEqual([500, true]);
      expect(lastPage).toMatchObject({ records: [createRecord(500)], hasMore: false });
    });

    test('ends a page after 1 MiB of ciphertext', async () => {
      await first.push([createRecord(1, { ciphertext: 'A'.repeat(1_048_576) })], null);
      await first.push([createRecord(2)], null);

      const page = await second.pull(null);

      expect([page.records.length, page.hasMore]).toEqual([1, true]);
    });

    test('repeats a page whose response was lost', async () => {
      const { nextToken } = await second.pull(null);
      await first.push([createRecord(1)], null);
      await second.pull(nextToken);

      expect((await second.pull(nextToken)).records).toEqual([createRecord(1)]);
    });
  });

  describe('another group', () => {
    let otherGroupDevice;

    beforeEach(async () => {
      otherGroupDevice = (await pairDevices(createDevice)).first;
      await first.push([createRecord(1)], null);
    });

    test('cannot read the records', async () => {
      expect((await otherGroupDevice.pull(null)).records).toEqual([]);
    });

    test('cannot overwrite a record', async () => {
      await otherGroupDevice.push([createRecord(1, { updatedAt: LATER_TIMESTAMP })], null);

      expect((await second.pull(null)).records).toEqual([createRecord(1)]);
    });

    test('cannot delete the records', async () => {
      await otherGroupDevice.deleteGroup();

      expect((await second.pull(null)).records).toEqual([createRecord(1)]);
    });
  });

  describe('a deleted group', () => {
    beforeEach(() => first.deleteGroup());

    test.each([
      ['push', () => second.push([createRecord(1)], null)],
      ['pull', () => second.pull(null)],
      ['create', () => createDevice().register({ mode: 'create', groupKey })],
      ['join', () => createDevice().register({ mode: 'join', groupKey })],
    ])('refuses %s', async (_operation, sendRequest) => {
      await expect(sendRequest()).rejects.toMatchObject({ code: 'group_deleted' });
    });

    test('accepts a repeated deletion', async () => {
      await expect(first.deleteGroup()).resolves.toBeUndefined();
    });
  });

  describe('a restored server', () => {
    test('reports the loss of an acknowledged push', async () => {
      await second.push([createRecord(1)], null);
      const restoreServer = backUpServer();
      const { nextToken } = await first.push([createRecord(2)], null);

      restoreServer();

      await expect(first.push([], nextToken)).rejects.toMatchObject({ code: 'server_reset' });
    });

    test('reports the reset after another device has pushed more records', async () => {
      const restoreServer = backUpServer();
      await first.push([createRecord(1)], null);
      const { nextToken } = await second.pull(null);

      restoreServer();
      await first.push([createRecord(2), createRecord(3)], null);

      await expect(second.pull(nextToken)).rejects.toMatchObject({ code: 'server_reset' });
    });

    test('accepts the token of a device that lost nothing', async () => {
      const { nextToken } = await first.push([createRecord(1)], null);
      const restoreServer = backUpServer();

      restoreServer();

      expect((await first.pull(nextToken)).records).toEqual([]);
    });
  });
}
