import * as z from 'zod';

const APP_STORE_VARIABLES = ['APP_STORE_ISSUER_ID', 'APP_STORE_KEY_ID', 'APP_STORE_KEY_FILE'];

export const databaseUrlSchema = z.url({ protocol: /^postgres(ql)?$/, error: 'must be a postgres:// URL' });

const environmentSchema = z.object({
  DATABASE_URL: databaseUrlSchema,
  TOKEN_SECRET: z.string('is required').min(32, 'must have at least 32 characters'),
  SMTP_URL: z.url({ protocol: /^smtps?$/, error: 'must be an smtp:// or smtps:// URL' }),
  MAIL_FROM: z.string('is required').includes('@', 'must contain an email address'),
  MEDIA_DIRECTORY: z.string('is required').min(1, 'is required'),
  HOST: z.string().default('127.0.0.1'),
  PORT: z.coerce.number('must be a port number').int().min(0).max(65535).default(4000),
  TRUSTED_PROXIES: z.string().optional(),
  STORE_APP_ID: z.string().min(1, 'must not be empty').default('app.hoistbook'),
  APP_STORE_ISSUER_ID: z.string().optional(),
  APP_STORE_KEY_ID: z.string().optional(),
  APP_STORE_KEY_FILE: z.string().optional(),
  GOOGLE_PLAY_KEY_FILE: z.string().optional(),
});

/** The App Store variables are set all together or not at all. */
function checkAppStoreVariables(config, context) {
  const setName = APP_STORE_VARIABLES.find((name) => config[name]);
  for (const name of APP_STORE_VARIABLES) {
    if (setName && !config[name]) {
      context.addIssue({ code: 'custom', path: [name], message: `is required when ${setName} is set` });
    }
  }
}

/** Returns the validated settings, or throws an error that names each invalid variable. */
export function readConfig(environment) {
  const result = environmentSchema.superRefine(checkAppStoreVariables).safeParse(environment);
  if (!result.success) {
    const problems = result.error.issues.map((issue) => `  ${issue.path.join('.')} ${issue.message}`);
    throw new Error(`Invalid configuration:\n${problems.join('\n')}`);
  }
  return result.data;
}
