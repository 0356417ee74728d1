// A backup is a directory with `database.sql`, `media/` and `manifest.json`, which is written last.

import { existsSync } from 'node:fs';
import { mkdir, readFile, writeFile } from 'node:fs/promises';
import path from 'node:path';

import pg from 'pg';

import { createMediaStorage } from '../services/mediaStorage.js';
import { copyMissingFiles } from './copyMissingFiles.js';
import { getSkipCount, readRecordedCounters } from './counters.js';
import { runPostgresTool } from './runPostgresTool.js';

const AFTER_RESTORE_PATH = path.join(import.meta.dirname, 'afterRestore.sql');

function getBackupPaths(backupDirectory) {
  return {
    dumpPath: path.join(backupDirectory, 'database.sql'),
    mediaPath: path.join(backupDirectory, 'media'),
    manifestPath: path.join(backupDirectory, 'manifest.json'),
  };
}

/** The database is dumped before the media is copied, so that the copy has the files that the dump refers to. */
export async function createBackup({ databaseUrl, mediaDirectory, backupDirectory }) {
  const { dumpPath, mediaPath, manifestPath } = getBackupPaths(backupDirectory);
  const createdAt = new Date().toISOString();
  await mkdir(backupDirectory, { mode: 0o700 });
  runPostgresTool('pg_dump', { databaseUrl, options: ['--no-owner', '--no-privileges', `--file=${dumpPath}`] });
  const fileCount = await copyMissingFiles(createMediaStorage(mediaDirectory), createMediaStorage(mediaPath));
  await writeFile(manifestPath, JSON.stringify({ createdAt }), { flush: true });
  return { fileCount };
}

async function assertDatabaseIsEmpty(databaseUrl) {
  const pool = new pg.Pool({ connectionString: databaseUrl });
  const { rowCount } = await pool.query(`SELECT FROM pg_tables WHERE schemaname = 'public'`).finally(() => pool.end());
  if (rowCount > 0) {
    throw new Error(`the database of DATABASE_URL has ${rowCount} tables, expected an empty database`);
  }
}

async function listRecordedCounters(mediaStorage) {
  const recordedCounters = [];
  for (const companyId of await mediaStorage.listCompanyIds()) {
    recordedCounters.push({ companyId, ...(await readRecordedCounters(mediaStorage, companyId)) });
  }
  return recordedCounters;
}

/** The dump and afterRestore.sql commit together, so that no server can ever read the backup's own counters. */
function restoreDatabase({ databaseUrl, dumpPath, skipCount, recordedCounters }) {
  const inputSql = `CREATE TEMPORARY TABLE restore_input AS
    SELECT ${skipCount} AS skip_count, ${pg.escapeLiteral(JSON.stringify(recordedCounters))}::json AS recorded_counters;`;
  runPostgresTool('psql', {
    databaseUrl,
    options: [
      '--no-psqlrc',
      '--single-transaction',
      '--set=ON_ERROR_STOP=1',
      `--file=${dumpPath}`,
      '--file=-',
      `--file=${AFTER_RESTORE_PATH}`,
    ],
    input: inputSql,
  });
}

/** `mediaDirectory` can be the live one: no file in it is replaced or deleted. */
export async function restoreBackup({ databaseUrl, mediaDirectory, backupDirectory }) {
  const { dumpPath, mediaPath, manifestPath } = getBackupPaths(backupDirectory);
  if (!existsSync(manifestPath)) {
    throw new Error(`${backupDirectory} has no manifest.json, so it is not a complete backup`);
  }
  const { createdAt } = JSON.parse(await readFile(manifestPath, 'utf8'));
  await assertDatabaseIsEmpty(databaseUrl);
  const mediaStorage = createMediaStorage(mediaDirectory);
  const fileCount = await copyMissingFiles(createMediaStorage(mediaPath), mediaStorage);
  const skipCount = getSkipCount(Date.now() - Date.parse(createdAt));
  restoreDatabase({ databaseUrl, dumpPath, skipCount, recordedCounters: await listRecordedCounters(mediaStorage) });
  return { createdAt, fileCount, skipCount };
}
