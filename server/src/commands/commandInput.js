import { getFieldErrors } from '@hoistbook/domain';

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
