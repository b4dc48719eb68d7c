import { fastify } from 'fastify';

import { MAX_BATCH_CIPHERTEXT_LENGTH } from '@/lib/sync/protocol';

import { parseConfig } from './config';
import { openDatabase } from './database';
import { registerRoutes } from './routes';

/** A full batch, with 128 KiB for its ids, timestamps and tags. */
const MAX_BODY_BYTES = MAX_BATCH_CIPHERTEXT_LENGTH + 128 * 1024;
const REQUEST_TIMEOUT_MS = 60_000;

async function startServer(): Promise<void> {
  const config = parseConfig(process.env);
  const app = fastify({
    logger: true,
    bodyLimit: MAX_BODY_BYTES,
    requestTimeout: REQUEST_TIMEOUT_MS,
    trustProxy: config.TRUSTED_PROXIES,
  });
  const pool = await openDatabase(config.DATABASE_URL, app.log).catch((error) => {
    throw new Error(`Cannot open the database at DATABASE_URL: ${error.message || error.code}`);
  });
  app.addHook('onClose', () => pool.end());
  // Without this header, `close` waits for the keep-alive timeout of each request in progress.
  app.addHook('onSend', async (_request, reply) => {
    if (!app.server.listening) reply.header('connection', 'close');
  });
  await registerRoutes(app, pool, config);

  for (const signal of ['SIGINT', 'SIGTERM']) {
    process.on(signal, () => {
      app.log.info(`Received ${signal}. Finishing the requests in progress.`);
      void app.close();
    });
  }
  await app.listen({ host: config.HOST, port: config.PORT });
}

startServer().catch((error: Error) => {
  console.error(error.message);
  process.exit(1);
});
