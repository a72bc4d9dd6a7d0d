import { z } from 'zod';

const portSchema = z.coerce.number().int().min(0).max(65_535);
const networkSchema = z.union(
  [z.ipv4(), z.ipv6(), z.cidrv4(), z.cidrv6()],
  'Expected an IP address or CIDR range',
);

const configSchema = z.object({
  DATABASE_URL: z.string().regex(/^postgres(ql)?:\/\//, 'Expected a postgres:// URL'),
  DATABASE_POOL_SIZE: z.coerce.number().int().min(2).default(10),
  DATA_DIRECTORY: z.string().min(1),
  PUBLIC_URL: z.url({ protocol: /^https?$/ }),
  APPLE_TEAM_ID: z.string().min(1).optional(),
  APP_STORE_BUNDLE_ID: z.string().min(1).optional(),
  APP_STORE_APP_ID: z.coerce.number().int().positive().optional(),
  PLAY_PACKAGE_NAME: z.string().min(1).optional(),
  ANDROID_CERTIFICATE_FINGERPRINTS: z
    .string()
    .toUpperCase()
    .regex(/^[\dA-F:]{95}(,[\dA-F:]{95})*$/, 'Expected SHA-256 fingerprints, separated by commas')
    .optional(),
  TOKEN_SECRET: z.string().min(32),
  SMTP_URL: z.url({ protocol: /^smtps?$/ }),
  MAIL_FROM: z.email(),
  OPERATOR_NAME: z.string().min(1),
  OPERATOR_ADDRESS: z.string().min(1),
  SUPPORT_EMAIL: z.email(),
  AI_URL: z.url({ protocol: /^https?$/ }).optional(),
  AI_TOKEN: z.string().min(1).optional(),
  ALLOW_TEST_PURCHASES: z.stringbool().default(false),
  HOST: z.string().default('127.0.0.1'),
  PORT: portSchema.default(3000),
  METRICS_HOST: z.string().min(1).default('127.0.0.1'),
  METRICS_PORT: portSchema.optional(),
  TRUSTED_PROXIES: z
    .string()
    .transform((list): string[] => list.match(/[^\s,]+/g) ?? [])
    .pipe(z.array(networkSchema))
    .default(['127.0.0.1', '::1']),
  USER_REQUESTS_PER_MINUTE: z.coerce.number().int().positive().default(1800),
  LOG_LEVEL: z.enum(['silent', 'error', 'warn', 'info', 'debug']).default('info'),
});
export type Config = z.infer<typeof configSchema>;

export type Environment = Record<string, string | undefined>;

/** Validates environment variables. The error names each invalid variable and none of the values. */
export function parseEnvironment<Settings>(schema: z.ZodType<Settings>, environment: Environment): Settings {
  const result = schema.safeParse(environment);
  if (!result.success) throw new Error(`Invalid configuration:\n${z.prettifyError(result.error)}`);
  return result.data;
}

export function parseConfig(environment: Environment): Config {
  return parseEnvironment(configSchema, environment);
}
