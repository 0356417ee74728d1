import { createSerialQueue } from '../utils/createSerialQueue';

/** Runs one sync at a time. Callers that arrive during a run share the single run that follows it. */
export function createSyncRunner() {
  const enqueueTask = createSerialQueue();
  let nextRun = null;

  return {
    requestRun(runSync) {
      nextRun ??= enqueueTask(() => {
        nextRun = null;
        return runSync();
      });
      return nextRun;
    },
  };
}
