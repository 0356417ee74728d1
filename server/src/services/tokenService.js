import { createHmac, subtle } from 'node:crypto';

import { errors, jwtVerify, SignJWT } from 'jose';

import { UnauthorizedError } from '../utils/errors.js';

export function createTokenService(secret) {
  const algorithm = { name: 'HMAC', hash: 'SHA-256' };
  const keyPromise = subtle.importKey('raw', Buffer.from(secret), algorithm, false, ['sign', 'verify']);

  return {
    /** Signs `claims` as a JWT. `audience` names its purpose, and `lifetime` is a span such as "15m". */
    async signToken({ audience, lifetime, claims }) {
      return new SignJWT(claims)
        .setProtectedHeader({ alg: 'HS256' })
        .setAudience(audience)
        .setIssuedAt()
        .setExpirationTime(lifetime)
        .sign(await keyPromise);
    },

    /** Returns the claims of `token`, or throws an UnauthorizedError. */
    async verifyToken({ audience, token }) {
      try {
        const { payload } = await jwtVerify(token, await keyPromise, { audience, algorithms: ['HS256'] });
        return payload;
      } catch (error) {
        throw error instanceof errors.JOSEError ? new UnauthorizedError(`${audience} token: ${error.code}`) : error;
      }
    },

    /** The hash is keyed, so that a copy of the database is not enough to enumerate short codes. */
    hashSecret(value) {
      return createHmac('sha256', secret).update(`secret:${value}`).digest('base64url');
    },
  };
}
