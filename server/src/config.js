import { existsSync } from 'node:fs';

import * as z from 'zod';

const MIN_SECRET_LENGTH = 32;
const MIN_SECRET_CHARACTER_COUNT = 8;

// The variables of a group are set all together or not at all.
const VARIABLE_GROUPS = [
  ['TLS_CERT_FILE', 'TLS_KEY_FILE'],
  ['APP_STORE_ISSUER_ID', 'APP_STORE_KEY_ID', 'APP_STORE_KEY_FILE'],
];

export const databaseUrlSchema = z.url({ protocol: /^postgres(ql)?$/, error: 'must be a postgres:// URL' });

const pageUrlSchema = z.url({ protocol: /^https$/, error: 'must be an https:// URL' });

export const existingPathSchema = z.string('is required').refine(existsSync, 'must be an existing path');

const secretSchema = z
  .string('is required')
  .refine(
    (secret) => secret.length >= MIN_SECRET_LENGTH && new Set(secret).size >= MIN_SECRET_CHARACTER_COUNT,
    `must have at least ${MIN_SECRET_LENGTH} random characters`,
  );

const PROXY_MESSAGE = 'must list IP addresses, CIDR ranges or "loopback"';

const proxyListSchema = z
  .string()
  .transform((list) => list.split(',').map((proxy) => proxy.trim()))
  .pipe(z.array(z.union([z.literal('loopback'), z.ipv4(), z.ipv6(), z.cidrv4(), z.cidrv6()], PROXY_MESSAGE)));

const environmentSchema = z.object({
  DATABASE_URL: databaseUrlSchema,
  TOKEN_SECRET: secretSchema,
  SMTP_URL: z.url({ protocol: /^smtps?$/, error: 'must be an smtp:// or smtps:// URL' }),
  MAIL_FROM: z.string('is required').includes('@', 'must contain an email address'),
  MEDIA_DIRECTORY: existingPathSchema,
  TERMS_URL: pageUrlSchema,
  PRIVACY_URL: pageUrlSchema,
  HOST: z.string().default('127.0.0.1'),
  PORT: z.coerce.number('must be a port number').int().min(0).max(65535).default(4000),
  TLS_CERT_FILE: existingPathSchema.optional(),
  TLS_KEY_FILE: existingPathSchema.optional(),
  TRUSTED_PROXIES: proxyListSchema.optional(),
  MINIMUM_APP_VERSION: z
    .string()
    .regex(/^\d+\.\d+\.\d+$/, 'must be a version such as 1.1.0')
    .optional(),
  WRITES_PER_MINUTE: z.coerce.number('must be a number').int().min(1).optional(),
  STORE_APP_ID: z.string().default('app.hoistbook'),
  APP_STORE_ISSUER_ID: z.string().optional(),
  APP_STORE_KEY_ID: z.string().optional(),
  APP_STORE_KEY_FILE: existingPathSchema.optional(),
  GOOGLE_PLAY_KEY_FILE: existingPathSchema.optional(),
});

function listCombinationProblems(variables) {
  const problems = VARIABLE_GROUPS.flatMap((names) => {
    const setName = names.find((name) => variables[name]);
    return names
      .filter((name) => setName && !variables[name])
      .map((name) => `${name} is required when ${setName} is set`);
  });
  if (!variables.TLS_CERT_FILE && !variables.TRUSTED_PROXIES) {
    problems.push('TLS_CERT_FILE or TRUSTED_PROXIES is required, because the server refuses plain HTTP');
  }
  return problems;
}

/** Returns the validated settings, or throws an error that names each invalid variable. An empty variable is unset. */
export function readConfig(environment) {
  const variables = Object.fromEntries(Object.entries(environment).filter(([, value]) => value));
  const { data: config, error } = environmentSchema.safeParse(variables);
  const valueProblems = error?.issues.map((issue) => `${issue.path[0]} ${issue.message}`) ?? [];
  const problems = [...valueProblems, ...listCombinationProblems(variables)];
  if (problems.length > 0) {
    throw new Error(['Invalid configuration:', ...problems].join('\n  '));
  }
  return config;
}
