import { fastifyCors } from '@fastify/cors';
import { fastifyRateLimit } from '@fastify/rate-limit';
import type { FastifyError, FastifyInstance, FastifyReply, FastifyRequest } from 'fastify';
import type { Pool } from 'pg';

import {
  credentialSchema,
  ERROR_STATUSES,
  parseRequest,
  pullRequestSchema,
  pushRequestSchema,
  registrationSchema,
  type ServerErrorCode,
  SYNC_PATHS,
  SyncError,
} from '@/lib/sync/protocol';

import type { Config } from './config';
import { authenticateDevice, deleteGroup, registerDevice } from './groups';
import { pullRecords, pushRecords } from './records';

const PREFLIGHT_MAX_AGE_SECONDS = 7200;

function readDeviceToken(request: FastifyRequest): string {
  const result = credentialSchema.safeParse(
    request.headers.authorization?.match(/^Bearer (.+)$/i)?.[1],
  );
  if (result.success) return result.data;
  throw new SyncError('invalid_request', 'Authorization must be "Bearer" and 64 hex digits.');
}

function getErrorCode({ code, statusCode = 500 }: FastifyError): ServerErrorCode {
  if (code in ERROR_STATUSES) return code as ServerErrorCode;
  if (statusCode === ERROR_STATUSES.request_too_large) return 'request_too_large';
  if (statusCode === ERROR_STATUSES.rate_limited) return 'rate_limited';
  return statusCode < 500 ? 'invalid_request' : 'server_error';
}

function sendError(error: FastifyError, request: FastifyRequest, reply: FastifyReply): void {
  const code = getErrorCode(error);
  const isInternal = code === 'server_error';
  // Only the stack is logged, because the other fields of a database error hold row values.
  if (isInternal) request.log.error(error.stack);
  const message = isInternal ? `Request ${request.id} failed. See the server log.` : error.message;
  reply.status(ERROR_STATUSES[code]).send({ code, message });
}

export async function registerRoutes(
  app: FastifyInstance,
  pool: Pool,
  config: Config,
): Promise<void> {
  // Any origin is safe, because requests are authorized by a header and never by a cookie.
  await app.register(fastifyCors, { origin: '*', maxAge: PREFLIGHT_MAX_AGE_SECONDS });
  await app.register(fastifyRateLimit, {
    max: config.MAX_REQUESTS_PER_MINUTE,
    timeWindow: '1 minute',
  });
  app.setErrorHandler(sendError);

  app.get('/health', { logLevel: 'warn' }, async () => {
    await pool.query('SELECT 1');
    return { ok: true };
  });

  app.post(SYNC_PATHS.register, async (request) => {
    const registration = parseRequest(registrationSchema, request.body);
    await registerDevice(pool, readDeviceToken(request), registration);
    return { ok: true };
  });

  app.post(SYNC_PATHS.push, async (request) => {
    const device = await authenticateDevice(pool, readDeviceToken(request));
    const pushRequest = parseRequest(pushRequestSchema, request.body);
    return pushRecords(pool, device, pushRequest, config.MAX_GROUP_BYTES);
  });

  app.post(SYNC_PATHS.pull, async (request) => {
    const device = await authenticateDevice(pool, readDeviceToken(request));
    return pullRecords(pool, device, parseRequest(pullRequestSchema, request.body));
  });

  app.post(SYNC_PATHS.deleteGroup, async (request) => {
    const device = await authenticateDevice(pool, readDeviceToken(request));
    await deleteGroup(pool, device.groupId);
    return { ok: true };
  });
}
