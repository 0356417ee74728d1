import path from 'node:path';

import { getFieldErrors } from '@hoistbook/domain';
import * as z from 'zod';

/** npm runs a workspace's script in that workspace, and keeps the caller's directory in INIT_CWD. */
export const pathArgumentSchema = z
  .string('is required')
  .transform((argument) => path.resolve(process.env.INIT_CWD ?? '', argument));

export function exitWithError(...lines) {
  console.error(lines.join('\n'));
  process.exit(1);
}

/** Validates the environment variables and `commandArguments` together. Prints each error and `usage`, and exits. */
export function parseCommandInput({ schema, usage }, commandArguments) {
  const { data, error } = schema.safeParse({ ...process.env, ...commandArguments });
  if (error) {
    exitWithError(...Object.entries(getFieldErrors(error)).map(([name, message]) => `${name}: ${message}`), usage);
  }
  return data;
}
