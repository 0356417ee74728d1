import { randomUUID } from 'node:crypto';
import { mkdir, rename, rm, writeFile } from 'node:fs/promises';
import path from 'node:path';

/** Stores files under `mediaDirectory`. A storage key is a server-generated path that starts with the company's id. */
export function createMediaStorage(mediaDirectory) {
  const rootDirectory = path.resolve(mediaDirectory);
  const getFilePath = (storageKey) => path.join(rootDirectory, storageKey);

  return {
    rootDirectory,
    getFilePath,

    /** Writes a Buffer or a stream. The file appears under `storageKey` only when it is complete. */
    async saveFile(storageKey, content) {
      const filePath = getFilePath(storageKey);
      const temporaryPath = `${filePath}.${randomUUID()}.partial`;
      await mkdir(path.dirname(filePath), { recursive: true });
      try {
        await writeFile(temporaryPath, content, { flush: true });
        await rename(temporaryPath, filePath);
      } finally {
        await rm(temporaryPath, { force: true });
      }
    },

    async deleteCompanyFiles(companyId) {
      await rm(getFilePath(companyId), { recursive: true, force: true });
    },
  };
}
