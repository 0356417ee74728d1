import { acceptInviteSchema } from '@hoistbook/domain';

import * as inviteModel from '../models/inviteModel.js';
import { parseInput } from '../utils/assertions.js';
import { getClientAddress } from '../utils/clientAddress.js';
import { authenticateUser } from './authentication.js';

const WRONG_CODES_PER_USER = { name: 'wrong_invite_codes_per_user', points: 10, durationSeconds: 60 * 60 };
const WRONG_CODES_PER_IP = { name: 'wrong_invite_codes_per_ip', points: 100, durationSeconds: 60 * 60 };

/** Runs before the route's transaction, because the rate limiter needs a second connection from the same pool. */
export async function limitWrongInviteCodes(request, response, next) {
  const { services } = request.app.locals;
  const { database: db, rateLimiter, tokenService } = services;
  const { userId } = await authenticateUser({ request, services, db });
  const { code } = parseInput(acceptInviteSchema, request.body ?? {});
  const address = getClientAddress(request);

  await rateLimiter.consumeAttempt(WRONG_CODES_PER_USER, userId);
  await rateLimiter.consumeAttempt(WRONG_CODES_PER_IP, address);
  if (await inviteModel.findPendingInvite(db, tokenService.hashSecret(code))) {
    await rateLimiter.refundAttempt(WRONG_CODES_PER_USER, userId);
    await rateLimiter.refundAttempt(WRONG_CODES_PER_IP, address);
  }
  next();
}
