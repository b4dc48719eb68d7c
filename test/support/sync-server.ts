import { spawn } from 'node:child_process';
import { once } from 'node:events';
import path from 'node:path';

import { createScratchDatabase } from './scratch-database';

type Environment = Record<string, string>;

type ServerProcess = {
  /** Standard output and standard error so far. */
  getOutput(): string;
  /** Rejects if the process exits before its output matches `pattern`. */
  waitForOutput(pattern: RegExp): Promise<RegExpMatchArray>;
  /** Resolves with the base URL once the server listens. */
  waitForUrl(): Promise<string>;
  /** Resolves with the exit code. */
  waitForExit(): Promise<number | null>;
  /** Sends SIGTERM, and resolves with the exit code. */
  terminate(): Promise<number | null>;
};

type SyncServer = ServerProcess & {
  url: string;
  databaseUrl: string;
  /** Ends the process and drops its database. */
  stop(): Promise<void>;
};

/** Runs the command of `npm run server` on a free loopback port, with only `environment` set. */
export function spawnServerProcess(environment: Environment): ServerProcess {
  const child = spawn(process.execPath, ['--require', 'tsx/cjs', 'server/index.ts'], {
    cwd: path.join(__dirname, '../..'),
    env: { NODE_ENV: 'production', PORT: '0', ...environment },
  });
  let output = '';
  let hasExited = false;
  child.stdout.on('data', (chunk) => (output += chunk));
  child.stderr.on('data', (chunk) => (output += chunk));
  const exit = once(child, 'close').then(() => {
    hasExited = true;
    return child.exitCode;
  });

  async function waitForOutput(pattern: RegExp): Promise<RegExpMatchArray> {
    const match = output.match(pattern);
    if (match) return match;
    if (hasExited) throw new Error(`The server exited without printing ${pattern}:\n${output}`);
    await Promise.race([once(child.stdout, 'data'), exit]);
    return waitForOutput(pattern);
  }

  return {
    getOutput: () => output,
    waitForOutput,
    waitForUrl: async () => (await waitForOutput(/listening at ([^"]+)"/))[1],
    waitForExit: () => exit,
    terminate() {
      child.kill('SIGTERM');
      return exit;
    },
  };
}

/** Starts the real server on a scratch database. `environment` holds variables of server/config.ts. */
export async function startSyncServer(environment: Environment = {}): Promise<SyncServer> {
  const database = await createScratchDatabase();
  const serverProcess = spawnServerProcess({ ...environment, DATABASE_URL: database.url });

  async function stop(): Promise<void> {
    await serverProcess.terminate();
    await database.drop();
  }

  try {
    const url = await serverProcess.waitForUrl();
    return { ...serverProcess, url, databaseUrl: database.url, stop };
  } catch (error) {
    await stop();
    throw error;
  }
}
