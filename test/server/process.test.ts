import { createScratchDatabase, runQuery } from '@/test/support/scratch-database';
import { createHttpDevice, createRecord, pairDevices } from '@/test/support/sync-devices';
import { spawnServerProcess, startSyncServer } from '@/test/support/sync-server';

import { lockRecord, waitForBlockedQueries } from './database-actions';

describe('startup', () => {
  test('exits with a message when DATABASE_URL is missing', async () => {
    const server = spawnServerProcess({});

    expect(await server.waitForExit()).toBe(1);
    expect(server.getOutput()).toBe(
      'DATABASE_URL is missing or invalid. Set it to a PostgreSQL URL, such as postgres://user:password@localhost/sunpatch.\n',
    );
  });

  test('exits with a message when the database does not exist', async () => {
    const database = await createScratchDatabase();
    await database.drop();

    const server = spawnServerProcess({ DATABASE_URL: database.url });

    expect(await server.waitForExit()).toBe(1);
    expect(server.getOutput()).toMatch(
      /^Cannot open the database at DATABASE_URL: .*sunpatch_test_/,
    );
  });

  test('shares one database between two instances that start together', async () => {
    const database = await createScratchDatabase();
    const servers = [1, 2].map(() => spawnServerProcess({ DATABASE_URL: database.url }));
    try {
      const urls = await Promise.all(servers.map((server) => server.waitForUrl()));
      const { first, second } = await pairDevices(() => createHttpDevice(urls.pop()));

      await first.push([createRecord(1)], null);

      expect((await second.pull(null)).records).toEqual([createRecord(1)]);
    } finally {
      await Promise.all(servers.map((server) => server.terminate()));
      await database.drop();
    }
  });
});

describe('a running server', () => {
  let server;

  beforeEach(async () => {
    server = await startSyncServer();
  });

  afterEach(() => server?.stop());

  test('listens on loopback by default', () => {
    expect(new URL(server.url).hostname).toBe('127.0.0.1');
    expect(server.getOutput().match(/listening at/g)).toHaveLength(1);
  });

  test('is healthy again after PostgreSQL closed its connection', async () => {
    await runQuery(
      server.databaseUrl,
      `SELECT pg_terminate_backend(pid) FROM pg_stat_activity
       WHERE datname = current_database() AND usename = current_user AND pid <> pg_backend_pid()`,
    );
    await server.waitForOutput(/Database connection lost/);

    const response = await fetch(`${server.url}/health`);

    expect(await response.json()).toEqual({ ok: true });
  });

  test('keeps the details of a database error out of the response', async () => {
    const { first } = await pairDevices(() => createHttpDevice(server.url));
    await runQuery(server.databaseUrl, 'DROP TABLE records');

    await expect(first.pull(null)).rejects.toMatchObject({
      code: 'server_error',
      message: 'Request req-3 failed. See the server log.',
    });
  });

  test('finishes a push in progress before it exits on SIGTERM', async () => {
    const { first } = await pairDevices(() => createHttpDevice(server.url));
    await first.push([createRecord(1)], null);
    const unlockRecord = await lockRecord(server.databaseUrl, createRecord(1).id);
    const push = first.push([createRecord(1, { updatedAt: '2027-03-19T10:00:00.000Z' })], null);
    await waitForBlockedQueries(server.databaseUrl, 1);

    const exit = server.terminate();
    await server.waitForOutput(/Received SIGTERM/);
    await unlockRecord();

    await expect(push).resolves.toHaveProperty('nextToken');
    expect(await exit).toBe(0);
  });
});
