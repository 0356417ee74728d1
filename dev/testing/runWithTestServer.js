// Runs the command in the arguments while a test server is listening at TEST_API_URL. Servers that the command starts
// copy the migrated database that TEST_TEMPLATE_DATABASE names.

import { spawn } from 'node:child_process';
import { randomBytes } from 'node:crypto';
import { once } from 'node:events';

import { migrateDatabase } from '@hoistbook/server/src/database/migrateDatabase.js';
import { pino } from 'pino';

import { buildDatabaseUrl, createDatabaseIfMissing, dropDatabase } from '../backend/databaseAdmin.js';
import { startTestServer } from './startTestServer.js';

const COMMAND_VARIABLES = {
  // The tests expect US formats for money and time.
  LC_ALL: 'en_US.UTF-8',
  // A larger young generation needs fewer garbage collections.
  NODE_OPTIONS: `--max-semi-space-size=64 ${process.env.NODE_OPTIONS ?? ''}`,
};

async function runCommand([command, ...commandArguments]) {
  const child = spawn(command, commandArguments, { stdio: 'inherit', env: { ...process.env, ...COMMAND_VARIABLES } });
  for (const signal of ['SIGINT', 'SIGTERM']) {
    process.on(signal, () => child.kill(signal));
  }
  const [exitCode] = await once(child, 'exit');
  return exitCode ?? 1;
}

process.env.TEST_TEMPLATE_DATABASE = `hoistbook_template_${randomBytes(6).toString('hex')}`;
const templateUrl = buildDatabaseUrl(process.env.TEST_TEMPLATE_DATABASE);
await createDatabaseIfMissing(templateUrl);
try {
  await migrateDatabase({ databaseUrl: templateUrl, logger: pino({ level: 'error' }) });
  const server = await startTestServer();
  process.exitCode = await runCommand(process.argv.slice(2)).finally(server.stop);
} finally {
  await dropDatabase(templateUrl);
}
