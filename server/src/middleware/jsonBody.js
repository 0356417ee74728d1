import { INPUT_LIMITS } from '@hoistbook/domain';
import express from 'express';

import { authenticateUser } from './authentication.js';

async function requireUser(request, response, next) {
  const { services } = request.app.locals;
  await authenticateUser({ request, services, db: services.database });
  next();
}

export const parseJsonBody = express.json({ limit: INPUT_LIMITS.jsonBodyBytes });

/** For a body that lists all lines or children of a record. It is read only from a signed-in user. */
export const parseLargeJsonBody = [requireUser, express.json({ limit: INPUT_LIMITS.orderBytes })];
