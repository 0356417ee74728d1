import { createHmac, createSecretKey } from 'node:crypto';

import jwt from 'jsonwebtoken';

import { UnauthorizedError } from '../utils/errors.js';

export function createTokenService(secret) {
  const key = createSecretKey(secret, 'utf8');

  return {
    /** Signs `claims` as a JWT. `audience` names its purpose, and `lifetime` is a span such as "15m". */
    signToken({ audience, lifetime, claims }) {
      return jwt.sign(claims, key, { algorithm: 'HS256', audience, expiresIn: lifetime });
    },

    /** Returns the claims of `token`, or throws an UnauthorizedError. */
    verifyToken({ audience, token }) {
      try {
        return jwt.verify(token, key, { audience, algorithms: ['HS256'] });
      } catch (error) {
        throw new UnauthorizedError(`${audience} token: ${error.name}`);
      }
    },

    /** The hash is keyed, so that a copy of the database is not enough to enumerate short codes. */
    hashSecret(value) {
      return createHmac('sha256', secret).update(`secret:${value}`).digest('base64url');
    },
  };
}
