import { RateLimiterPostgres, RateLimiterRes } from 'rate-limiter-flexible';

import { HttpError } from '../utils/errors.js';

/** A `limit` is `{ name, points, durationSeconds }`. Subjects are stored hashed, because they are emails and IPs. */
export function createRateLimiter({ database, tokenService }) {
  function createLimiter({ name, points, durationSeconds }) {
    return new RateLimiterPostgres({
      storeClient: database.pool,
      storeType: 'pool',
      tableName: 'rate_limits',
      tableCreated: true,
      clearExpiredByTimeout: false,
      keyPrefix: name,
      points,
      duration: durationSeconds,
    });
  }

  return {
    /** Counts one attempt by `subject`, or throws a 429 error when it is past the limit. */
    async consumeAttempt(limit, subject) {
      try {
        await createLimiter(limit).consume(tokenService.hashSecret(subject));
      } catch (rejection) {
        if (!(rejection instanceof RateLimiterRes)) {
          throw rejection;
        }
        const message = `rate limit ${limit.name} allows ${limit.points} attempts in ${limit.durationSeconds} s`;
        const retryAfterSeconds = Math.ceil(rejection.msBeforeNext / 1000);
        throw new HttpError(429, 'rate_limited', message, { limit: limit.name, retryAfterSeconds });
      }
    },

    /** Takes back an attempt that succeeded, for limits that only count failures. */
    async refundAttempt(limit, subject) {
      await createLimiter(limit).reward(tokenService.hashSecret(subject));
    },
  };
}
