import { createSerialQueue } from '../utils/createSerialQueue';

/** Runs one sync at a time. Callers that arrive during a run share the single run that follows it. */
export function createSyncRunner() {
  const enqueueTask = createSerialQueue();
  let currentRun = null;
  let nextRun = null;

  return {
    /** Returns the promise of the run in progress, or null. */
    getCurrentRun: () => currentRun,

    requestRun(runSync) {
      nextRun ??= enqueueTask(() => {
        nextRun = null;
        currentRun = runSync().finally(() => (currentRun = null));
        return currentRun;
      });
      return nextRun;
    },
  };
}
