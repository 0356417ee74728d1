import { createBackup } from '../backups/backups.js';
import { parseBackupInput } from './backupInput.js';
import { exitWithError } from './commandInput.js';

const options = parseBackupInput('Usage: npm run backup -w server -- <backupDirectory, which must not exist>');
try {
  const { fileCount } = await createBackup(options);
  console.log(`Saved the database and ${fileCount} files to ${options.backupDirectory}.`);
} catch (error) {
  exitWithError(`The backup failed: ${error.message}`);
}
