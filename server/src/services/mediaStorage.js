import { randomUUID } from 'node:crypto';
import { mkdir, readdir, rename, rm, stat, writeFile } from 'node:fs/promises';
import path from 'node:path';

import { idSchema } from '@hoistbook/domain';

import { StorageError } from '../utils/StorageError.js';

const PARTIAL_SUFFIX = '.partial';
const PROBE_BYTES = 4096;
const STATES_BY_ERROR_CODE = {
  ENOSPC: 'full',
  EDQUOT: 'full',
  EROFS: 'read_only',
  EACCES: 'read_only',
  EPERM: 'read_only',
};

/** Errors that no system call caused, such as a refusal of the content, are thrown as they are. */
function throwWriteError(error) {
  throw error.syscall ? new StorageError('media', STATES_BY_ERROR_CODE[error.code] ?? 'unavailable', error) : error;
}

/** Writes `content` to a temporary file beside `filePath`, and resolves to `handleFile(temporaryPath)`. */
async function writeTemporaryFile(filePath, content, handleFile) {
  const temporaryPath = `${filePath}.${randomUUID()}${PARTIAL_SUFFIX}`;
  await mkdir(path.dirname(filePath), { recursive: true });
  try {
    await writeFile(temporaryPath, content, { flush: true });
    return await handleFile?.(temporaryPath);
  } finally {
    await rm(temporaryPath, { force: true });
  }
}

export function ignoreMissingPath(error) {
  if (error.code !== 'ENOENT') {
    throw error;
  }
}

/** Stores files under `mediaDirectory`. A storage key is a server-generated path that starts with the company's id. */
export function createMediaStorage(mediaDirectory) {
  const rootDirectory = path.resolve(mediaDirectory);
  const getFilePath = (storageKey) => path.join(rootDirectory, storageKey);
  const deleteFile = (storageKey) => rm(getFilePath(storageKey), { force: true }).catch(throwWriteError);
  let currentProbe = null;

  async function listDirectory(directoryKey) {
    const fileNames = (await readdir(getFilePath(directoryKey)).catch(ignoreMissingPath)) ?? [];
    return fileNames.map((fileName) => `${directoryKey}/${fileName}`);
  }

  /** Resolves to the storage keys of the complete files in `directoryKey` and its subdirectories. */
  async function listNestedFiles(directoryKey) {
    const entries = (await readdir(getFilePath(directoryKey), { withFileTypes: true }).catch(ignoreMissingPath)) ?? [];
    const storageKeys = await Promise.all(
      entries.map((entry) => {
        const storageKey = `${directoryKey}/${entry.name}`;
        return entry.isDirectory() ? listNestedFiles(storageKey) : storageKey;
      }),
    );
    return storageKeys.flat().filter((storageKey) => !storageKey.endsWith(PARTIAL_SUFFIX));
  }

  return {
    rootDirectory,
    getFilePath,
    deleteFile,
    listCompanyFiles: listNestedFiles,

    /** Resolves to the ids of the companies that have a directory. */
    async listCompanyIds() {
      return (await listDirectory('.'))
        .map((key) => path.basename(key))
        .filter((name) => idSchema.safeParse(name).success);
    },

    /**
     * Writes a Buffer or a stream. The file appears under `storageKey` only when it is complete, and when the optional
     * `verifyFile(temporaryPath)` has resolved. Resolves to the result of `verifyFile`.
     */
    saveFile(storageKey, content, verifyFile) {
      const filePath = getFilePath(storageKey);
      return writeTemporaryFile(filePath, content, async (temporaryPath) => {
        const result = await verifyFile?.(temporaryPath);
        await rename(temporaryPath, filePath);
        return result;
      }).catch(throwWriteError);
    },

    /** Rejects when no file can be written. Concurrent calls share one write. */
    probeWrite() {
      currentProbe ??= writeTemporaryFile(getFilePath('health'), Buffer.alloc(PROBE_BYTES))
        .catch(throwWriteError)
        .finally(() => (currentProbe = null));
      return currentProbe;
    },

    /** Resolves to the storage keys of the complete files in `directoryKey`. */
    async listFiles(directoryKey) {
      const storageKeys = await listDirectory(directoryKey);
      return storageKeys.filter((storageKey) => !storageKey.endsWith(PARTIAL_SUFFIX));
    },

    /** Deletes what a process that died during `saveFile` left in `directoryKey`. `modifiedBefore` is a Date. */
    async deletePartialFiles(directoryKey, modifiedBefore) {
      const storageKeys = await listDirectory(directoryKey);
      for (const storageKey of storageKeys.filter((key) => key.endsWith(PARTIAL_SUFFIX))) {
        const stats = await stat(getFilePath(storageKey)).catch(ignoreMissingPath);
        if (stats && stats.mtime < modifiedBefore) {
          await deleteFile(storageKey);
        }
      }
    },

    async deleteCompanyFiles(companyId) {
      await rm(getFilePath(companyId), { recursive: true, force: true });
    },
  };
}
