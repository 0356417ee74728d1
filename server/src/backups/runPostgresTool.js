import { spawnSync } from 'node:child_process';

/** Runs `pg_dump` or `psql`, which print their own errors. `input` is the optional text of standard input. */
export function runPostgresTool(toolName, { databaseUrl, options, input }) {
  // The password goes in the environment, because other users of the machine can read a process's arguments.
  const url = new URL(databaseUrl);
  const env = { ...process.env, ...(url.password && { PGPASSWORD: decodeURIComponent(url.password) }) };
  url.password = '';
  const { status, signal, error } = spawnSync(toolName, [...options, '--no-password', `--dbname=${url.href}`], {
    env,
    input,
    stdio: ['pipe', 'ignore', 'inherit'],
  });
  if (status !== 0) {
    throw new Error(`${toolName} ended with ${status ?? signal ?? error.code}`);
  }
}
