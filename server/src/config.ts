import { omitBy } from 'es-toolkit';
import { z } from 'zod';

const portSchema = z.coerce.number().int().min(0).max(65_535);
const httpUrlSchema = z.url({ protocol: /^https?$/, error: 'Expected an http:// or https:// URL' });
const networkSchema = z.union(
  [z.ipv4(), z.ipv6(), z.cidrv4(), z.cidrv6()],
  'Expected an IP address or CIDR range',
);

function isDatabaseUrl(url: string): boolean {
  // A Unix socket's URL, such as `postgres://user@/name?host=/run/postgresql`, lacks the host that `URL` requires.
  return /^postgres(ql)?:\/\//.test(url) && URL.canParse(url.replace('@/', '@localhost/'));
}

const configSchema = z.object({
  DATABASE_URL: z
    .string()
    .refine(isDatabaseUrl, 'Expected a postgres:// URL, with its password percent-encoded'),
  DATABASE_POOL_SIZE: z.coerce.number().int().min(2).default(10),
  DATA_DIRECTORY: z.string().min(1),
  PUBLIC_URL: httpUrlSchema,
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
  SMTP_URL: z.url({
    protocol: /^smtps?$/,
    error: 'Expected an smtp:// or smtps:// URL, with its password percent-encoded',
  }),
  MAIL_FROM: z.email('Expected an e-mail address with no display name'),
  OPERATOR_NAME: z.string().min(1),
  OPERATOR_ADDRESS: z.string().min(1),
  SUPPORT_EMAIL: z.email(),
  AI_URL: httpUrlSchema.optional(),
  AI_TOKEN: z.string().min(1).optional(),
  ALLOW_TEST_PURCHASES: z.stringbool().default(false),
  HOST: z.string().default('127.0.0.1'),
  PORT: portSchema.default(3000),
  METRICS_HOST: z.string().min(1).default('127.0.0.1'),
  METRICS_PORT: portSchema.optional(),
  TRUSTED_PROXIES: z
    .string()
    .transform((list): string[] => (list === 'none' ? [] : (list.match(/[^\s,]+/g) ?? [])))
    .pipe(z.array(networkSchema))
    .default(['127.0.0.1', '::1']),
  USER_REQUESTS_PER_MINUTE: z.coerce.number().int().positive().default(1800),
  LOG_LEVEL: z.enum(['silent', 'error', 'warn', 'info', 'debug']).default('info'),
});
export type Config = z.infer<typeof configSchema>;

export type Environment = Record<string, string | undefined>;

/** Validates environment variables. The error names each invalid variable and none of the values. */
export function parseEnvironment<Settings>(schema: z.ZodType<Settings>, environment: Environment): Settings {
  // An empty variable counts as unset. Otherwise `HOST=` would mean every interface, and `PORT=` a random port.
  const variables = omitBy(environment, (value) => value === '');
  const result = schema.safeParse(variables);
  if (result.success) return result.data;

  const issueLines = result.error.issues.map(({ path, message }) => {
    const name = String(path[0]);
    return `  ${name}: ${variables[name] === undefined ? 'Required' : message}`;
  });
  throw new Error(['Invalid configuration:', ...issueLines].join('\n'));
}

export function parseConfig(environment: Environment): Config {
  return parseEnvironment(configSchema, environment);
}
