import { RateLimiterMemory } from 'rate-limiter-flexible';

import { HttpError } from '../utils/errors.js';

/** Counts in this process's memory, so that a refused write adds no database write. */
export function createWriteLimiter(writesPerMinute) {
  const limiter = new RateLimiterMemory({ points: writesPerMinute, duration: 60 });

  return {
    /** Throws a 429 error when `userId` is past the limit. */
    async countWrites(userId, writeCount) {
      await limiter.consume(userId, writeCount).catch(({ msBeforeNext }) => {
        const details = { limit: 'writes', retryAfterSeconds: Math.ceil(msBeforeNext / 1000) };
        throw new HttpError(429, 'rate_limited', `a user can make ${writesPerMinute} writes in 60 s`, details);
      });
    },
  };
}
