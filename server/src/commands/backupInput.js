import path from 'node:path';

import * as z from 'zod';

import { databaseUrlSchema, existingPathSchema } from '../config.js';
import { parseCommandInput } from './commandInput.js';

const schema = z.object({
  DATABASE_URL: databaseUrlSchema,
  MEDIA_DIRECTORY: existingPathSchema,
  // npm runs a workspace's script in that workspace, and keeps the caller's directory in INIT_CWD.
  backupDirectory: z.string('is required').transform((argument) => path.resolve(process.env.INIT_CWD ?? '', argument)),
});

/** Returns the options of `createBackup` and `restoreBackup`. */
export function parseBackupInput(usage) {
  const { DATABASE_URL, MEDIA_DIRECTORY, backupDirectory } = parseCommandInput(
    { schema, usage },
    { backupDirectory: process.argv[2] },
  );
  return { databaseUrl: DATABASE_URL, mediaDirectory: MEDIA_DIRECTORY, backupDirectory };
}
