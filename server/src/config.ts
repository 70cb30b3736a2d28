import { existsSync } from 'node:fs';
import { z } from 'zod';

const databaseSchema = z.object({
  DATABASE_URL: z.string('must be set').regex(/^postgres(ql)?:\/\//, 'must be a postgres:// URL'),
});

const serverSchema = databaseSchema.extend({
  JWT_SECRET: z.string('must be set').min(32, 'must have at least 32 characters'),
  HOST: z.string().min(1).default('127.0.0.1'),
  PORT: z.coerce.number().int().min(0).max(65_535).default(3000),
  DATABASE_POOL_SIZE: z.coerce.number().int().min(2).default(20),
  TRUSTED_PROXIES: z.string().optional(),
  SIGN_UP_LIMIT: z.coerce.number().int().min(0).default(20),
  LOG_LEVEL: z.enum(['silent', 'error', 'warn', 'info', 'debug']).default('info'),
});

export type Config = z.infer<typeof serverSchema>;

export function parseEnvironment<Values>(
  schema: z.ZodType<Values>,
  env: NodeJS.ProcessEnv,
): Values {
  const result = schema.safeParse(env);
  if (result.success) return result.data;
  const issues = result.error.issues.map((issue) => `${issue.path.join('.')}: ${issue.message}`);
  throw new Error(`Invalid configuration. ${issues.join('; ')}`);
}

/** Returns `process.env`, with the variables that it lacks taken from `.env` if that exists. */
export function loadEnvironment(): NodeJS.ProcessEnv {
  if (existsSync('.env')) process.loadEnvFile('.env');
  return process.env;
}

export function parseConfig(env: NodeJS.ProcessEnv): Config {
  return parseEnvironment(serverSchema, env);
}

export function parseDatabaseUrl(env: NodeJS.ProcessEnv): string {
  return parseEnvironment(databaseSchema, env).DATABASE_URL;
}
