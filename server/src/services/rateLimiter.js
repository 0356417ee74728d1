import { RateLimiterPostgres } from 'rate-limiter-flexible';

import { HttpError } from '../utils/errors.js';

/** `countAttempt(limit, subject)` resolves to the subject's `{ consumedPoints, msBeforeNext }`. */
function createAttemptConsumers(countAttempt) {
  return {
    /** Counts one attempt by `subject`, and throws a 429 error when it is past the limit. */
    async consumeAttempt(limit, subject) {
      const { consumedPoints, msBeforeNext } = await countAttempt(limit, subject);
      if (consumedPoints > limit.points) {
        const message = `rate limit ${limit.name} allows ${limit.points} attempts in ${limit.durationSeconds} s`;
        const retryAfterSeconds = Math.ceil(msBeforeNext / 1000);
        throw new HttpError(429, 'rate_limited', message, { limit: limit.name, retryAfterSeconds });
      }
    },

    /** Counts one attempt by `subject`, and resolves to false when it is past the limit. */
    async tryConsumeAttempt(limit, subject) {
      const { consumedPoints } = await countAttempt(limit, subject);
      return consumedPoints <= limit.points;
    },
  };
}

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

  function countAttempt(limit, subject) {
    return createLimiter(limit).penalty(tokenService.hashSecret(subject));
  }

  /** Takes back an attempt, for limits that only count some outcomes. */
  async function refundAttempt(limit, subject) {
    await createLimiter(limit).reward(tokenService.hashSecret(subject));
  }

  async function hasAttemptsLeft(limit, subject) {
    const usage = await createLimiter(limit).get(tokenService.hashSecret(subject));
    return !usage || usage.remainingPoints > 0;
  }

  /** Returns a rate limiter for one operation, whose `refundAllAttempts` takes back every attempt that it counted. */
  function createRefundableScope() {
    const attempts = [];
    return {
      ...createAttemptConsumers(async (limit, subject) => {
        const usage = await countAttempt(limit, subject);
        attempts.push({ limit, subject });
        return usage;
      }),
      hasAttemptsLeft,
      refundAllAttempts: () => Promise.all(attempts.map(({ limit, subject }) => refundAttempt(limit, subject))),
    };
  }

  return { ...createAttemptConsumers(countAttempt), refundAttempt, createRefundableScope };
}
