import { existsSync, readFileSync } from 'node:fs';
import { join, resolve, sep } from 'node:path';
import { parseEnv } from 'node:util';
import * as z from 'zod';
import { SetupError } from './errors.js';
import { PACKAGE_DIR } from './paths.js';

const webAddress = z.url({ protocol: /^https?$/, error: 'must be an http:// or https:// address' });

const folder = z.string().transform((path) => resolve(path));

const proxyAddress = z.union(
  [z.ipv4(), z.ipv6(), z.cidrv4(), z.cidrv6()],
  'must list IP addresses or ranges, separated by commas',
);

const environmentSchema = z.object({
  HOST: z
    .union([z.ipv4(), z.ipv6(), z.hostname()], 'must be an IP address or a host name')
    .default('127.0.0.1'),
  PORT: z
    .string()
    .refine((port) => /^\d+$/.test(port) && port <= 65535, 'must be a number from 0 to 65535')
    .transform(Number)
    .default(8000),
  DATA_DIR: folder
    .refine(
      (path) => !path.split(sep).includes('node_modules'),
      'must be outside node_modules, which an upgrade replaces',
    )
    .prefault('data'),
  DATABASE_URL: z
    .string()
    .regex(/^postgres(ql)?:\/\//, 'must start with postgres://')
    .optional(),
  PUBLIC_URL: webAddress
    .refine((url) => /^\w+:\/\/[^/?#]+\/?$/.test(url), 'must have no path')
    .transform((url) => new URL(url).origin)
    .optional(),
  TRUST_PROXY: z
    .string()
    .transform((list) => list.split(',').map((address) => address.trim()))
    .pipe(z.array(proxyAddress))
    .optional(),
  MAP_STYLE_URL: webAddress.optional(),
  WEB_ORIGINS: z
    .string()
    .transform((list) => list.split(',').map((address) => address.trim()))
    .pipe(z.array(webAddress))
    .default([]),
  WEB_DIR: folder.prefault(join(PACKAGE_DIR, 'frontend/dist')),
  LOG_LEVEL: z
    .enum(['debug', 'info', 'warn', 'error'], 'must be debug, info, warn or error')
    .default('info'),
  RATE_LIMITS: z.stringbool('must be on or off').default(true),
});

/** The process's environment, over the `.env` file of the current folder. */
export function readEnvironment() {
  const fromFile = existsSync('.env') ? parseEnv(readFileSync('.env', 'utf8')) : {};
  return { ...fromFile, ...process.env };
}

export function parseSettings(environment) {
  const given = Object.entries(environment)
    .map(([name, value]) => [name, value?.trim()])
    .filter(([, value]) => value);
  const { data, error } = environmentSchema.safeParse(Object.fromEntries(given));
  if (error) {
    // Values stay out of the message, since DATABASE_URL holds a password.
    const faults = error.issues.map(({ path, message }) => `The setting ${path[0]} ${message}.`);
    throw new SetupError(faults.join('\n'));
  }
  return {
    host: data.HOST,
    port: data.PORT,
    dataDir: data.DATA_DIR,
    databaseUrl: data.DATABASE_URL,
    publicUrl: data.PUBLIC_URL,
    trustProxy: data.TRUST_PROXY,
    mapStyleUrl: data.MAP_STYLE_URL,
    webOrigins: data.WEB_ORIGINS,
    webDir: data.WEB_DIR,
    logLevel: data.LOG_LEVEL,
    rateLimits: data.RATE_LIMITS,
  };
}
