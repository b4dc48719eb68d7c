import { once } from 'node:events';
import { existsSync } from 'node:fs';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import path from 'node:path';
import sirv from 'sirv';

type PreviewServer = { url: string; close(): Promise<void> };

const BUILD_DIRECTORY = path.join(__dirname, '../dist');

/** Serves the output of `npm run build:preview` on a free loopback port. */
export async function startPreviewServer(): Promise<PreviewServer> {
  if (!existsSync(BUILD_DIRECTORY)) {
    throw new Error(`${BUILD_DIRECTORY} does not exist. Run "npm run build:preview".`);
  }

  const server = createServer(sirv(BUILD_DIRECTORY)).listen(0, '127.0.0.1');
  await once(server, 'listening');
  const { address, port } = server.address() as AddressInfo;

  return {
    url: `http://${address}:${port}/`,
    async close() {
      await once(server.close(), 'close');
    },
  };
}
