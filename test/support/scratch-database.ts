import { randomBytes } from 'node:crypto';
import { URL } from 'node:url';
import { Client } from 'pg';

import { DEFAULT_DATABASE_URL } from '@/dev/database/database-url';

type ScratchDatabase = { url: string; drop(): Promise<void> };

export async function connectToDatabase(databaseUrl: string): Promise<Client> {
  const client = new Client({ connectionString: databaseUrl, connectionTimeoutMillis: 10_000 });
  try {
    await client.connect();
    return client;
  } catch (error) {
    throw new Error(
      `Cannot connect to PostgreSQL at ${client.host}:${client.port} as ${client.user} (${error}). ` +
        'Start PostgreSQL and run dev/database/create-login.sql, or set DATABASE_URL to a login ' +
        'with CREATEDB. See docs/sync.md.',
    );
  }
}

/** Runs `sql` on a connection of its own, and returns the rows. */
export async function runQuery(databaseUrl: string, sql: string): Promise<unknown[]> {
  const client = await connectToDatabase(databaseUrl);
  try {
    return (await client.query(sql)).rows;
  } finally {
    await client.end();
  }
}

/** Creates an empty database beside the one at `adminUrl`, which stays unchanged. */
export async function createScratchDatabase(
  adminUrl: string = process.env.DATABASE_URL || DEFAULT_DATABASE_URL,
): Promise<ScratchDatabase> {
  const databaseName = `sunpatch_test_${randomBytes(8).toString('hex')}`;
  await runQuery(adminUrl, `CREATE DATABASE ${databaseName}`);
  const url = new URL(adminUrl);
  url.pathname = databaseName;
  return {
    url: url.href,
    async drop() {
      await runQuery(adminUrl, `DROP DATABASE IF EXISTS ${databaseName}`);
    },
  };
}
