import { randomBytes } from 'node:crypto';

import { authenticateUser } from '../middleware/authentication.js';
import * as sessionModel from '../models/sessionModel.js';
import * as userModel from '../models/userModel.js';
import { UnauthorizedError } from '../utils/errors.js';
import { getAccount } from './accountController.js';
import { redeemSignInCode, sendSignInCode } from './signInCodes.js';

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
  const accessToken = await tokenService.signToken({ audience: 'access', lifetime: ACCESS_TOKEN_LIFETIME, claims });
  return { accessToken, refreshToken };
}

/** Without `code`, mails one. With it, starts a session, and creates the user at the first sign-in. */
export async function signIn(context) {
  const { body, response, services } = context;
  if (!body.code) {
    await sendSignInCode(context, body.email);
    response.status(202);
    return { email: body.email };
  }
  await redeemSignInCode(context, body);
  return services.database.runTransaction(async (db) => {
    const user = await userModel.findOrCreateUser(db, {
      email: body.email,
      displayName: deriveDisplayName(body.email),
    });
    const sessionId = await sessionModel.insertSession(db, user.id);
    const tokens = await issueTokens(db, { tokenService: services.tokenService, sessionId, generation: 1 });
    return { ...tokens, ...(await getAccount({ db, userId: user.id })) };
  });
}

/** The presented token stays valid until its successor is used, so that a lost response does not end the session. */
export function refreshSession({ body, services: { database, tokenService } }) {
  return database.runTransaction(async (db) => {
    const storedToken = await sessionModel.findRefreshToken(db, tokenService.hashSecret(body.refreshToken));
    if (!storedToken) {
      throw new UnauthorizedError('refreshToken is unknown or expired');
    }
    await sessionModel.deleteEarlierRefreshTokens(db, storedToken);
    return issueTokens(db, { tokenService, sessionId: storedToken.sessionId, generation: storedToken.generation + 1 });
  });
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
