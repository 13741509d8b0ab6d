import path from 'node:path';
import { z } from 'zod';

const integerSchema = z.coerce.number().pipe(z.int());

const databaseEnvironmentSchema = z.object({
  DATABASE_URL: z
    .string('Required')
    .regex(/^postgres(ql)?:\/\//, 'Expected postgres://user:password@host:port/database'),
});

const proxyAddressSchema = z.union(
  [z.ipv4(), z.ipv6(), z.cidrv4(), z.cidrv6(), z.enum(['loopback', 'linklocal', 'uniquelocal'])],
  'Expected IP addresses, CIDR ranges, loopback, linklocal or uniquelocal, separated by commas',
);

const serverEnvironmentSchema = databaseEnvironmentSchema.extend({
  STORAGE_DIR: z.string('Required'),
  HOST: z.string().default('0.0.0.0'),
  PORT: integerSchema.pipe(z.number().min(0).max(65_535)).default(3000),
  LOG_LEVEL: z.enum(['debug', 'info', 'warn', 'error', 'silent']).default('info'),
  TRUSTED_PROXIES: z
    .string()
    .transform((list) => list.split(',').map((address) => address.trim()))
    .pipe(z.array(proxyAddressSchema))
    .optional(),
  ENROLMENTS_PER_MINUTE: integerSchema.pipe(z.number().min(1)).default(120),
});

/** An abstract class, so that the type is also its injection token. */
export abstract class ServerConfig {
  abstract readonly databaseUrl: string;
  abstract readonly storageDirectory: string;
  abstract readonly host: string;
  abstract readonly port: number;
  abstract readonly logLevel: string;
  abstract readonly trustedProxies: string[] | undefined;
  abstract readonly enrolmentsPerMinute: number;
}

/** An empty variable counts as unset. Errors omit the values, which can hold a password. */
export function parseEnvironment<Output>(
  schema: z.ZodType<Output>,
  environment: NodeJS.ProcessEnv,
): Output {
  const result = schema.safeParse(
    Object.fromEntries(Object.entries(environment).filter(([, value]) => value !== '')),
  );
  if (result.success) return result.data;
  const problems = result.error.issues.map((issue) => `${String(issue.path[0])}: ${issue.message}`);
  throw new Error(`Invalid configuration. ${problems.join('; ')}`);
}

export function parseDatabaseUrl(environment: NodeJS.ProcessEnv): string {
  return parseEnvironment(databaseEnvironmentSchema, environment).DATABASE_URL;
}

export function parseServerConfig(environment: NodeJS.ProcessEnv): ServerConfig {
  const variables = parseEnvironment(serverEnvironmentSchema, environment);
  return {
    databaseUrl: variables.DATABASE_URL,
    storageDirectory: path.resolve(variables.STORAGE_DIR),
    host: variables.HOST,
    port: variables.PORT,
    logLevel: variables.LOG_LEVEL,
    trustedProxies: variables.TRUSTED_PROXIES,
    enrolmentsPerMinute: variables.ENROLMENTS_PER_MINUTE,
  };
}
