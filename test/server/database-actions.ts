import { execFileSync } from 'node:child_process';

import { connectToDatabase, runQuery } from '@/test/support/scratch-database';

export function dumpDatabase(databaseUrl) {
  return execFileSync('pg_dump', ['--clean', databaseUrl], {
    encoding: 'utf8',
    maxBuffer: Infinity,
  });
}

export function restoreDatabase(databaseUrl, dump) {
  execFileSync('psql', ['--no-psqlrc', '--set=ON_ERROR_STOP=1', databaseUrl], { input: dump });
}

/** Blocks pushes that replace the record with `id`, until the returned function is called. */
export async function lockRecord(databaseUrl, id) {
  const client = await connectToDatabase(databaseUrl);
  await client.query('BEGIN');
  await client.query('SELECT FROM records WHERE id = $1 FOR UPDATE', [id]);
  return () => client.end();
}

export async function waitForBlockedQueries(databaseUrl, queryCount) {
  const rows = await runQuery(
    databaseUrl,
    "SELECT FROM pg_stat_activity WHERE datname = current_database() AND wait_event_type = 'Lock'",
  );
  if (rows.length < queryCount) await waitForBlockedQueries(databaseUrl, queryCount);
}
