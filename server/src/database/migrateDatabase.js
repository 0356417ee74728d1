import path from 'node:path';

import { runner } from 'node-pg-migrate';

/** Applies pending migrations. A second process waits for the advisory lock of the first. */
export async function migrateDatabase({ databaseUrl, logger }) {
  await runner({
    databaseUrl,
    dir: path.join(import.meta.dirname, '../../migrations'),
    direction: 'up',
    migrationsTable: 'migrations',
    advisoryLockMode: 'wait',
    singleTransaction: true,
    log: (message) => logger.debug(message),
  });
}
