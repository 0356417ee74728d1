import { randomBytes } from 'node:crypto';

import { authenticateUser } from '../middleware/authentication.js';
import * as deletedAccountModel from '../models/deletedAccountModel.js';
import * as sessionModel from '../models/sessionModel.js';
import * as userModel from '../models/userModel.js';
import { HttpError, UnauthorizedError } from '../utils/errors.js';
import { getAccount } from './accountController.js';
import { redeemSignInCode, sendSignInCode, verifySignInCode } from './signInCodes.js';

const ACCESS_TOKEN_LIFETIME = '15m';
const REFRESH_TOKEN_LIFETIME_DAYS = 90;

/** Derives "Sam Carter" from "sam.carter+shop@example.com". */
function deriveDisplayName(email) {
  const words = email.split(/[+@]/)[0].match(/[a-z\d']+/g) ?? [email];
  return words.map((word) => word[0].toUpperCase() + word.slice(1)).join(' ');
}

async function issueTokens(db, { tokenService, sessionId, generation }) {
  const refreshToken = randomBytes(32).toString('base64url');
  await sessionModel.insertRefreshToken(db, {
    tokenHash: tokenService.hashSecret(refreshToken),
    sessionId,
    generation,
    lifetimeDays: REFRESH_TOKEN_LIFETIME_DAYS,
  });
  const claims = { sessionId };
  const accessToken = tokenService.signToken({ audience: 'access', lifetime: ACCESS_TOKEN_LIFETIME, claims });
  return { accessToken, refreshToken };
}

/** Without `code`, mails one. With it, starts a session, and creates the user at the first sign-in. */
export async function signIn(context) {
  const { body, response, services } = context;
  const { email, code } = body;
  if (!code) {
    const codeLength = await sendSignInCode(context, { email, purpose: 'sign_in' });
    response.status(202);
    return { email, codeLength };
  }
  const codeId = await verifySignInCode(context, { email, purpose: 'sign_in', code });
  return services.database.runTransaction(async (db) => {
    await redeemSignInCode(db, codeId);
    const user = await userModel.findOrCreateUser(db, { email, displayName: deriveDisplayName(email) });
    const sessionId = await sessionModel.insertSession(db, user.id);
    const tokens = await issueTokens(db, { tokenService: services.tokenService, sessionId, generation: 1 });
    return { ...tokens, ...(await getAccount({ db, userId: user.id })) };
  });
}

/**
 * Resolves to new tokens, or to undefined when `tokenHash` is refused. A token stays valid until a successor is used, so
 * that a lost response does not end the session. Any later use means that two clients have it, and ends the session.
 */
async function rotateTokens(db, { tokenService, tokenHash }) {
  const storedToken = await sessionModel.findRefreshToken(db, tokenHash);
  if (!storedToken) {
    return undefined;
  }
  const { sessionId, generation, isSuperseded } = storedToken;
  if (isSuperseded) {
    await sessionModel.deleteSession(db, sessionId);
    return undefined;
  }
  await sessionModel.supersedeOtherTokens(db, { sessionId, generation, tokenHash });
  return issueTokens(db, { tokenService, sessionId, generation: generation + 1 });
}

export async function refreshSession({ body, services: { database, tokenService } }) {
  const tokenHash = tokenService.hashSecret(body.refreshToken);
  const tokens = await database.runTransaction((db) => rotateTokens(db, { tokenService, tokenHash }));
  if (tokens) {
    return tokens;
  }
  if (await deletedAccountModel.isDeletedAccountToken(database, tokenHash)) {
    throw new HttpError(401, 'unauthorized', 'refreshToken belongs to a deleted account', {
      reason: 'account_deleted',
    });
  }
  throw new UnauthorizedError('refreshToken is unknown, expired or superseded');
}

/** Ends the session of `body.refreshToken`, or without one, the session of the access token. */
export async function signOut(context) {
  const { db, body, services } = context;
  const session = body.refreshToken
    ? await sessionModel.findRefreshToken(db, services.tokenService.hashSecret(body.refreshToken))
    : await authenticateUser(context);
  if (session) {
    await sessionModel.deleteSession(db, session.sessionId);
  }
}

export async function signOutOtherSessions({ db, userId, sessionId }) {
  await sessionModel.deleteOtherSessions(db, { userId, sessionId });
}
