import * as z from 'zod';

import { restoreBackup } from '../backups/backups.js';
import { databaseUrlSchema, existingPathSchema } from '../config.js';
import { exitWithError, parseCommandInput, pathArgumentSchema } from './commandInput.js';

const usage = 'Usage: npm run restore -w server -- <backupDirectory>';
const schema = z.object({
  DATABASE_URL: databaseUrlSchema,
  MEDIA_DIRECTORY: existingPathSchema,
  backupDirectory: pathArgumentSchema,
});

const { DATABASE_URL, MEDIA_DIRECTORY, backupDirectory } = parseCommandInput(
  { schema, usage },
  { backupDirectory: process.argv[2] },
);
try {
  const { createdAt, fileCount, skipCount } = await restoreBackup({
    databaseUrl: DATABASE_URL,
    mediaDirectory: MEDIA_DIRECTORY,
    backupDirectory,
  });
  console.log(`Restored the database of ${createdAt} and ${fileCount} missing files.`);
  console.log(`Everyone is signed out, and each counter skips ${skipCount} numbers.`);
} catch (error) {
  exitWithError(`The restore failed, and the database is unchanged: ${error.message}`);
}
