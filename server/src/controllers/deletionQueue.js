import { createKeyedQueue } from '../utils/createKeyedQueue.js';

/**
 * `enqueueDeletion(key, task)` runs `task` after any other with the same `key`. Deleting a large company outlasts the
 * lock timeout, so a double tap or retry would otherwise fail while the first request succeeds.
 */
export const enqueueDeletion = createKeyedQueue({ concurrency: 1, maxWaitingCount: 10, timeoutMs: 10 * 60_000 });
