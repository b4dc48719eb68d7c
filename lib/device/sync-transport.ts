import type { z } from 'zod';

import type { SyncConnection, SyncTransport } from '@/lib/services';
import {
  acknowledgementSchema,
  errorResponseSchema,
  pullResponseSchema,
  pushResponseSchema,
  SYNC_PATHS,
  SyncError,
} from '@/lib/sync/protocol';

/** Covers the request and the response body. A full batch needs about 150 kbit/s to meet it. */
const DEFAULT_TIMEOUT_MS = 60_000;

type HttpResponse = { status: number; body: unknown };

/** Undefined for text that is not JSON, such as the error page of a proxy. */
function parseJson(text: string): unknown {
  try {
    return JSON.parse(text);
  } catch {
    return undefined;
  }
}

function createResponseError(path: string, { status, body }: HttpResponse): SyncError {
  const { data: error } = errorResponseSchema.safeParse(body);
  if (error) return new SyncError(error.code, error.message);
  return new SyncError(
    status >= 500 ? 'server_error' : 'unexpected_response',
    `POST ${path} returned status ${status} with a body outside the sync protocol.`,
  );
}

export function createHttpSyncTransport(
  { serverUrl, deviceToken }: SyncConnection,
  timeoutMs: number = DEFAULT_TIMEOUT_MS,
): SyncTransport {
  async function postJson(path: string, body: object): Promise<HttpResponse> {
    const controller = new AbortController();
    const timer = setTimeout(() => controller.abort(), timeoutMs);
    try {
      const response = await fetch(serverUrl + path, {
        method: 'POST',
        headers: { authorization: `Bearer ${deviceToken}`, 'content-type': 'application/json' },
        body: JSON.stringify(body),
        credentials: 'omit',
        // A redirect could lead to an address that `parseServerAddress` rejects.
        redirect: 'manual',
        signal: controller.signal,
      });
      return { status: response.status, body: parseJson(await response.text()) };
    } catch (error) {
      const cause = controller.signal.aborted ? `timeout after ${timeoutMs} ms` : String(error);
      throw new SyncError('unreachable', `POST ${path} failed: ${cause}.`);
    } finally {
      clearTimeout(timer);
    }
  }

  async function sendRequest<T>(path: string, body: object, schema: z.ZodType<T>): Promise<T> {
    const response = await postJson(path, body);
    const result = schema.safeParse(response.body);
    if (response.status !== 200 || !result.success) throw createResponseError(path, response);
    return result.data;
  }

  return {
    async register(registration) {
      await sendRequest(SYNC_PATHS.register, registration, acknowledgementSchema);
    },
    push: (records, sinceToken) =>
      sendRequest(SYNC_PATHS.push, { records, sinceToken }, pushResponseSchema),
    pull: (sinceToken) => sendRequest(SYNC_PATHS.pull, { sinceToken }, pullResponseSchema),
    async deleteGroup() {
      await sendRequest(SYNC_PATHS.deleteGroup, {}, acknowledgementSchema);
    },
  };
}
