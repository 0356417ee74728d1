import { restoreBackup } from '../backups/backups.js';
import { parseBackupInput } from './backupInput.js';
import { exitWithError } from './commandInput.js';

const options = parseBackupInput('Usage: npm run restore -w server -- <backupDirectory>');
try {
  const { createdAt, fileCount, skipCount } = await restoreBackup(options);
  console.log(`Restored the database of ${createdAt} and ${fileCount} missing files.`);
  console.log(`Everyone is signed out, and each counter skips ${skipCount} numbers.`);
} catch (error) {
  exitWithError(`The restore failed, and the database is unchanged: ${error.message}`);
}
