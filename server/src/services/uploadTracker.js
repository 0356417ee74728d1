import { ConflictError } from '../utils/errors.js';

/** Allows one transfer to each file. The newest wins, because a phone that retries has abandoned the earlier one. */
export function createUploadTracker() {
  const controllersByKey = new Map();

  return {
    /** Resolves to `receiveUpload(signal)`. A later upload to `storageKey` aborts `signal`. */
    async runUpload(storageKey, receiveUpload) {
      const controller = new AbortController();
      controllersByKey.get(storageKey)?.abort(new ConflictError('conflict', 'a later PUT replaced this upload'));
      controllersByKey.set(storageKey, controller);
      try {
        return await receiveUpload(controller.signal);
      } finally {
        if (!controller.signal.aborted) {
          controllersByKey.delete(storageKey);
        }
      }
    },
  };
}
