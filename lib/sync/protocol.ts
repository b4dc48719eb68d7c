// Version 1 of the protocol in docs/sync.md. It is released: an incompatible change needs new paths.
import { z } from 'zod';

export const SYNC_PATHS = {
  register: '/v1/register',
  push: '/v1/push',
  pull: '/v1/pull',
  deleteGroup: '/v1/delete-group',
} as const;

export const MAX_BATCH_RECORD_COUNT = 500;

/** The limit on the summed `ciphertext.length` of a batch, and so also of a single record. */
export const MAX_BATCH_CIPHERTEXT_LENGTH = 1024 * 1024;

/** The HTTP status of each `code` in an error response. */
export const ERROR_STATUSES = {
  invalid_request: 400,
  unknown_device: 401,
  group_not_found: 404,
  server_reset: 409,
  group_deleted: 410,
  request_too_large: 413,
  rate_limited: 429,
  server_error: 500,
  storage_full: 507,
} as const;

export type ServerErrorCode = keyof typeof ERROR_STATUSES;

/** `unreachable` includes timeouts. `unexpected_response` is a response outside this protocol. */
export type SyncErrorCode = ServerErrorCode | 'unreachable' | 'unexpected_response';

export class SyncError extends Error {
  override readonly name = 'SyncError';
  readonly code: SyncErrorCode;

  constructor(code: SyncErrorCode, message: string) {
    super(message);
    this.code = code;
  }
}

export const RECORD_ID_BYTE_COUNT = 16;
export const TAG_BYTE_COUNT = 16;
export const CREDENTIAL_BYTE_COUNT = 32;

function createHexSchema(byteCount: number): z.ZodString {
  return z.string().regex(new RegExp(`^[0-9a-f]{${byteCount * 2}}$`));
}

/** A device token or a group key. */
export const credentialSchema = createHexSchema(CREDENTIAL_BYTE_COUNT);

const sinceTokenSchema = z
  .string()
  .regex(/^\d{1,15}\.\d{1,15}$/)
  .nullable();

const encryptedRecordSchema = z.object({
  id: createHexSchema(RECORD_ID_BYTE_COUNT),
  updatedAt: z.iso.datetime({ precision: 3 }),
  tag: createHexSchema(TAG_BYTE_COUNT),
  ciphertext: z.string().regex(/^[A-Za-z0-9+/]*={0,2}$/),
});

export const registrationSchema = z.object({
  mode: z.enum(['create', 'join']),
  groupKey: credentialSchema,
});

export const pushRequestSchema = z.object({
  sinceToken: sinceTokenSchema,
  records: z
    .array(encryptedRecordSchema)
    .max(MAX_BATCH_RECORD_COUNT)
    .refine(
      (records) => new Set(records.map(({ id }) => id)).size === records.length,
      'Each id must be unique.',
    )
    .refine(
      (records) =>
        records.reduce((length, { ciphertext }) => length + ciphertext.length, 0) <=
        MAX_BATCH_CIPHERTEXT_LENGTH,
      `The total ciphertext length must not exceed ${MAX_BATCH_CIPHERTEXT_LENGTH}.`,
    ),
});

export const pullRequestSchema = z.object({ sinceToken: sinceTokenSchema });

export const acknowledgementSchema = z.object({ ok: z.literal(true) });

export const pushResponseSchema = z.object({ nextToken: z.string() });

export const pullResponseSchema = z.object({
  // Decryption checks the values record by record, so a damaged one does not fail its page.
  records: z.array(
    z.object({ id: z.string(), updatedAt: z.string(), tag: z.string(), ciphertext: z.string() }),
  ),
  nextToken: z.string(),
  hasMore: z.boolean(),
});

export const errorResponseSchema = z.object({
  code: z.enum(Object.keys(ERROR_STATUSES) as ServerErrorCode[]),
  message: z.string(),
});

export type EncryptedRecord = z.infer<typeof encryptedRecordSchema>;
export type RecordVersion = Pick<EncryptedRecord, 'updatedAt' | 'tag'>;
export type Registration = z.infer<typeof registrationSchema>;
export type PushRequest = z.infer<typeof pushRequestSchema>;
export type PushResponse = z.infer<typeof pushResponseSchema>;
export type PullRequest = z.infer<typeof pullRequestSchema>;
export type PullResponse = z.infer<typeof pullResponseSchema>;

/** Throws `invalid_request` with the path and cause of the first violation of `schema`. */
export function parseRequest<T>(schema: z.ZodType<T>, body: unknown): T {
  const result = schema.safeParse(body);
  if (result.success) return result.data;
  const [{ path, message }] = result.error.issues;
  throw new SyncError('invalid_request', `${['body', ...path].join('.')}: ${message}`);
}

/** The conflict rule of server and phones: the later `updatedAt` wins, then the greater `tag`. */
export function isNewerVersion(candidate: RecordVersion, current: RecordVersion): boolean {
  return candidate.updatedAt === current.updatedAt
    ? candidate.tag > current.tag
    : candidate.updatedAt > current.updatedAt;
}

/** The longest prefix of `records` within the batch limits. Empty if the first one is too large. */
export function takeBatch(records: EncryptedRecord[]): EncryptedRecord[] {
  const batch: EncryptedRecord[] = [];
  let ciphertextLength = 0;
  for (const record of records) {
    ciphertextLength += record.ciphertext.length;
    if (batch.length === MAX_BATCH_RECORD_COUNT) break;
    if (ciphertextLength > MAX_BATCH_CIPHERTEXT_LENGTH) break;
    batch.push(record);
  }
  return batch;
}
