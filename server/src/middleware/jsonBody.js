import { INPUT_LIMITS } from '@hoistbook/domain';
import express from 'express';

import { authenticateUser } from './authentication.js';

/** A chunked or compressed body declares no size, and so can have the largest. */
function getMaxBodyBytes({ headers }) {
  const hasUnknownSize = headers['transfer-encoding'] || headers['content-encoding'];
  return Math.min(hasUnknownSize ? Infinity : Number(headers['content-length'] ?? 0), INPUT_LIMITS.orderBytes);
}

/** Each `jsonBodyBytes` of the body count as one more write, before the body is read. */
async function countLargeBody(request, response, next) {
  const { services } = request.app.locals;
  const { userId } = await authenticateUser({ request, services, db: services.database });
  await services.writeLimiter.countWrites(userId, Math.floor(getMaxBodyBytes(request) / INPUT_LIMITS.jsonBodyBytes));
  next();
}

export const parseJsonBody = express.json({ limit: INPUT_LIMITS.jsonBodyBytes });

/** For a body that lists all lines or children of a record. It is read only from a signed-in user. */
export const parseLargeJsonBody = [countLargeBody, express.json({ limit: INPUT_LIMITS.orderBytes })];
