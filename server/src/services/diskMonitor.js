import { StorageError } from '../utils/StorageError.js';

const FULL_STATE_MS = 30_000;

/** Remembers that a write found a disk full. A probe cannot show that, because a failed write frees its own bytes. */
export function createDiskMonitor() {
  let lastFailure = null;

  return {
    recordError(error) {
      if (error instanceof StorageError && error.state === 'full' && error !== lastFailure?.error) {
        lastFailure = { error, expiresAt: Date.now() + FULL_STATE_MS };
      }
    },

    assertNoDiskIsFull() {
      if (lastFailure?.expiresAt > Date.now()) {
        throw lastFailure.error;
      }
    },
  };
}
