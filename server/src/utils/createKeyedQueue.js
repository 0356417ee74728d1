import { HttpError } from './errors.js';

/**
 * Returns `runTask(key, task)`, which runs at most `concurrency` tasks of one key at a time, in their order. It rejects
 * with status 503 when `maxWaitingCount` tasks of that key are waiting, or the task has not started after `timeoutMs`.
 */
export function createKeyedQueue({ concurrency, maxWaitingCount, timeoutMs }) {
  const queuesByKey = new Map();

  function acquireSlot(queue) {
    if (queue.runningCount < concurrency) {
      queue.runningCount += 1;
      return undefined;
    }
    if (queue.waiters.size >= maxWaitingCount) {
      throw new HttpError(503, 'unavailable', `${maxWaitingCount} earlier requests are waiting for the database`);
    }
    return new Promise((resolve, reject) => {
      const timer = setTimeout(() => {
        queue.waiters.delete(waiter);
        reject(new HttpError(503, 'unavailable', `earlier requests did not finish in ${timeoutMs} ms`));
      }, timeoutMs);
      const waiter = { resolve, timer };
      queue.waiters.add(waiter);
    });
  }

  function releaseSlot(key, queue) {
    const [waiter] = queue.waiters;
    if (waiter) {
      queue.waiters.delete(waiter);
      clearTimeout(waiter.timer);
      waiter.resolve();
      return;
    }
    queue.runningCount -= 1;
    if (queue.runningCount === 0) {
      queuesByKey.delete(key);
    }
  }

  return async (key, task) => {
    const queue = queuesByKey.get(key) ?? { runningCount: 0, waiters: new Set() };
    queuesByKey.set(key, queue);
    await acquireSlot(queue);
    try {
      return await task();
    } finally {
      releaseSlot(key, queue);
    }
  };
}
