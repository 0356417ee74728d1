import * as z from 'zod';

import { createBackup } from '../backups/backups.js';
import { databaseUrlSchema, existingPathSchema } from '../config.js';
import { exitWithError, parseCommandInput, pathArgumentSchema } from './commandInput.js';

const usage = 'Usage: npm run backup -w server -- <backupDirectory, which must not exist>';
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
  const { fileCount } = await createBackup({
    databaseUrl: DATABASE_URL,
    mediaDirectory: MEDIA_DIRECTORY,
    backupDirectory,
  });
  console.log(`Saved the database and ${fileCount} files to ${backupDirectory}.`);
} catch (error) {
  exitWithError(`The backup failed: ${error.message}`);
}
