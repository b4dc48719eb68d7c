import type { FastifyBaseLogger } from 'fastify';
import { runner as runMigrations } from 'node-pg-migrate';
import path from 'node:path';
import { Pool, type PoolClient, types } from 'pg';

const CONNECTION_TIMEOUT_MS = 10_000;
const STATEMENT_TIMEOUT_MS = 30_000;

export type Queryable = Pick<Pool, 'query'>;

// Every bigint column is a counter or a time in milliseconds, far below 2^53.
types.setTypeParser(types.builtins.INT8, Number);

/** Applies pending migrations. Instances that start together take turns on an advisory lock. */
export async function openDatabase(databaseUrl: string, logger: FastifyBaseLogger): Promise<Pool> {
  const pool = new Pool({
    connectionString: databaseUrl,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
    statement_timeout: STATEMENT_TIMEOUT_MS,
    idle_in_transaction_session_timeout: STATEMENT_TIMEOUT_MS,
  });
  // An `error` event without a listener ends the process. The pool repeats those of idle clients.
  pool.on('error', () => {});
  pool.on('connect', (client) => {
    client.on('error', (error) => logger.warn(`Database connection lost: ${error.message}`));
  });

  const client = await pool.connect();
  try {
    await runMigrations({
      dbClient: client,
      dir: path.join(__dirname, 'migrations'),
      direction: 'up',
      migrationsTable: 'migrations',
      advisoryLockMode: 'wait',
      logger,
    });
  } finally {
    client.release();
  }
  return pool;
}

export async function runTransaction<T>(
  pool: Pool,
  runQueries: (client: PoolClient) => Promise<T>,
): Promise<T> {
  const client = await pool.connect();
  try {
    await client.query('BEGIN ISOLATION LEVEL READ COMMITTED');
    const result = await runQueries(client);
    await client.query('COMMIT');
    return result;
  } catch (error) {
    await client.query('ROLLBACK');
    throw error;
  } finally {
    client.release();
  }
}
