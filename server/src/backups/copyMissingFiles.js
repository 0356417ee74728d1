import { existsSync } from 'node:fs';
import { open } from 'node:fs/promises';

import { ignoreMissingPath } from '../services/mediaStorage.js';

/**
 * Copies the companies' complete files from one media storage to another, while servers add and delete files in
 * `source`. A file that `target` has is left as it is. Resolves to the number of copied files.
 */
export async function copyMissingFiles(source, target) {
  let fileCount = 0;
  for (const companyId of await source.listCompanyIds()) {
    const storageKeys = await source.listCompanyFiles(companyId);
    for (const storageKey of storageKeys.filter((key) => !existsSync(target.getFilePath(key)))) {
      const file = await open(source.getFilePath(storageKey)).catch(ignoreMissingPath);
      if (file) {
        await target.saveFile(storageKey, file.createReadStream());
        fileCount += 1;
      }
    }
  }
  return fileCount;
}
