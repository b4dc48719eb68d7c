import { z } from 'zod';

const configSchema = z.object({
  DATABASE_URL: z
    .string('Set it to a PostgreSQL URL, such as postgres://user:password@localhost/sunpatch.')
    .regex(/^postgres(ql)?:\/\//),
  HOST: z.string().min(1).default('127.0.0.1'),
  PORT: z.coerce.number().int().min(0).max(65_535).default(8787),
  TRUSTED_PROXIES: z.string().optional(),
  MAX_REQUESTS_PER_MINUTE: z.coerce.number().int().positive().default(600),
  MAX_GROUP_BYTES: z.coerce.number().int().positive().default(250_000_000),
});

export type Config = z.infer<typeof configSchema>;

/** Throws an error that names each invalid variable, without its value. */
export function parseConfig(environment: Record<string, string | undefined>): Config {
  const result = configSchema.safeParse(environment);
  if (result.success) return result.data;
  const lines = result.error.issues.map(
    ({ path, message }) => `${path.join('.')} is missing or invalid. ${message}`,
  );
  throw new Error(lines.join('\n'));
}
