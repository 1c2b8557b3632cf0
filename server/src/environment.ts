import dotenv from 'dotenv';
import {z} from 'zod';

import {UserError} from './UserError';

const environmentSchema = z.object({
  DATABASE_URL: z.string().optional(),
  HOST: z.string().default('127.0.0.1'),
  PORT: z.coerce.number().int().min(0).max(65_535).default(3000),
  TRUSTED_PROXIES: z.string().optional(),
  RATE_LIMIT_PER_MINUTE: z.coerce.number().int().positive().optional(),
});
export type Environment = z.infer<typeof environmentSchema>;

/** Reads the process environment, completed by `.env`. An empty value counts as unset. */
export function readEnvironment(): Environment {
  dotenv.config({quiet: true});
  const variables = Object.entries(process.env).filter(([, value]) => value);
  const result = environmentSchema.safeParse(Object.fromEntries(variables));
  if (!result.success) {
    const [{path, message}] = result.error.issues;
    const name = String(path[0]);
    throw new UserError(
      `${name}=${process.env[name]} is invalid (${message}).`,
    );
  }
  return result.data;
}

export function requireDatabaseUrl({DATABASE_URL}: Environment): string {
  if (DATABASE_URL === undefined) {
    throw new UserError(
      'DATABASE_URL is not set. Set it, in the environment or in .env, to a PostgreSQL server with PostGIS: postgres://USER:PASSWORD@HOST:5432/DATABASE',
    );
  }
  return DATABASE_URL;
}
