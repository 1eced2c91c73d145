import { z } from 'zod';

const MIN_SECRET_LENGTH = 32;

export interface ServerConfig {
  databaseUrl: string;
  pinPepper: string;
  integrationApiKey: string;
  /** Undefined listens on all interfaces. */
  host?: string;
  port: number;
  trustProxyHops: number;
}

export interface PushRelayConfig {
  url: string;
  topic: string;
}

interface Config extends ServerConfig {
  logLevel: string;
  pushRelay: PushRelayConfig | null;
}

export class ConfigError extends Error {
  override readonly name = 'ConfigError';
}

const requiredStringSchema = z.string('is required');

const secretSchema = requiredStringSchema.min(
  MIN_SECRET_LENGTH,
  `must have at least ${MIN_SECRET_LENGTH} characters`
);

function createIntegerSchema(max: number): z.ZodType<number, string> {
  return requiredStringSchema
    .refine((text) => /^\d+$/.test(text) && Number(text) <= max, `must be an integer, 0 to ${max}`)
    .transform(Number);
}

/** pg also accepts an empty host, as in the URL of a Unix socket. */
function isValidDatabaseUrl(url: string): boolean {
  return /^postgres(ql)?:\/\//.test(url) && URL.canParse(url.replace('@/', '@localhost/'));
}

const databaseEnvironmentSchema = z.object({
  DATABASE_URL: requiredStringSchema.refine(
    isValidDatabaseUrl,
    'must be a postgres:// URL with a percent-encoded password'
  ),
});

const environmentSchema = databaseEnvironmentSchema
  .extend({
    PIN_PEPPER: secretSchema,
    INTEGRATION_API_KEY: secretSchema.regex(/^[!-~]+$/, 'must be printable ASCII without spaces'),
    HOST: z.string().optional(),
    PORT: createIntegerSchema(65_535).default(3000),
    TRUST_PROXY_HOPS: createIntegerSchema(10),
    LOG_LEVEL: z
      .enum(['debug', 'info', 'warn', 'error', 'silent'], {
        error: 'must be debug, info, warn, error or silent',
      })
      .default('info'),
    PUSH_RELAY_URL: z.url({ protocol: /^https?$/, error: 'must be an HTTP(S) URL' }).optional(),
    PUSH_TOPIC: z.string().optional(),
  })
  .refine((variables) => !variables.PUSH_RELAY_URL || variables.PUSH_TOPIC, {
    path: ['PUSH_TOPIC'],
    error: 'is required when PUSH_RELAY_URL is set',
  });

/** An empty variable counts as unset. The error names variables and never their values. */
function parseEnvironment<Output>(
  schema: z.ZodType<Output>,
  environment: NodeJS.ProcessEnv
): Output {
  const entries = Object.entries(environment).filter(([, value]) => value !== '');
  const result = schema.safeParse(Object.fromEntries(entries));
  if (!result.success) {
    const messages = result.error.issues.map((issue) => `${issue.path.join('.')} ${issue.message}`);
    throw new ConfigError(`Invalid configuration: ${messages.join('; ')}.`);
  }
  return result.data;
}

export function parseDatabaseUrl(environment: NodeJS.ProcessEnv): string {
  return parseEnvironment(databaseEnvironmentSchema, environment).DATABASE_URL;
}

export function parseConfig(environment: NodeJS.ProcessEnv): Config {
  const variables = parseEnvironment(environmentSchema, environment);
  const { PUSH_RELAY_URL: url, PUSH_TOPIC: topic } = variables;
  return {
    databaseUrl: variables.DATABASE_URL,
    pinPepper: variables.PIN_PEPPER,
    integrationApiKey: variables.INTEGRATION_API_KEY,
    host: variables.HOST,
    port: variables.PORT,
    trustProxyHops: variables.TRUST_PROXY_HOPS,
    logLevel: variables.LOG_LEVEL,
    pushRelay: url && topic ? { url, topic } : null,
  };
}
