import { cp, readFile } from 'node:fs/promises';

import pg from 'pg';

import { createDatabaseIfMissing } from '../../backend/databaseAdmin.js';
import { getFixturePath } from './releasedData.js';

// PostgreSQL checks this expiry with its own clock, which `setClockToUpgradeTime` does not change.
const EXTEND_REFRESH_TOKENS = `UPDATE public.refresh_tokens SET expires_at = now() + interval '1 day'`;

/** The `restoreData` option of `startTestServer`, for the database and media of release 1.0.0. */
export async function restoreReleasedData({ databaseUrl, mediaDirectory }) {
  await cp(getFixturePath('media'), mediaDirectory, { recursive: true });
  await createDatabaseIfMissing(databaseUrl);
  const client = new pg.Client(databaseUrl);
  await client.connect();
  try {
    await client.query(await readFile(getFixturePath('database.sql'), 'utf8'));
    await client.query(EXTEND_REFRESH_TOKENS);
  } finally {
    await client.end();
  }
}
