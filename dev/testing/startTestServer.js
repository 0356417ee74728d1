import { randomBytes } from 'node:crypto';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { buildDatabaseUrl, createDatabaseIfMissing, dropDatabase } from '../backend/databaseAdmin.js';
import { startDevServer } from '../backend/startDevServer.js';

// Tests and benchmarks write faster than the default limit allows.
const WRITES_PER_MINUTE = 1_000_000;

/** `runWithTestServer.js` sets the variable. Without it, the database starts empty. */
function copyTemplateDatabase({ databaseUrl }) {
  return createDatabaseIfMissing(databaseUrl, process.env.TEST_TEMPLATE_DATABASE);
}

/**
 * Starts the API on a temporary database, and sets TEST_API_URL and TEST_DATABASE_URL. The optional
 * `restoreData({ databaseUrl, mediaDirectory })` runs before the migrations.
 */
export async function startTestServer({ restoreData = copyTemplateDatabase, serviceOverrides, ...options } = {}) {
  const databaseUrl = buildDatabaseUrl(`hoistbook_test_${randomBytes(6).toString('hex')}`);
  const mediaDirectory = await mkdtemp(path.join(tmpdir(), 'hoistbook-media-'));
  await restoreData({ databaseUrl, mediaDirectory });
  const server = await startDevServer({
    databaseUrl,
    mediaDirectory,
    host: '127.0.0.1',
    port: 0,
    serviceOverrides: { writesPerMinute: WRITES_PER_MINUTE, ...serviceOverrides },
    ...options,
  });
  const url = `http://127.0.0.1:${server.port}`;
  process.env.TEST_API_URL = url;
  process.env.TEST_DATABASE_URL = databaseUrl;

  async function stop() {
    await server.stop();
    await dropDatabase(databaseUrl);
    await rm(mediaDirectory, { recursive: true });
  }

  return { ...server, url, databaseUrl, mediaDirectory, stop };
}
