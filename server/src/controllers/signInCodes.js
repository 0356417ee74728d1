import { randomInt } from 'node:crypto';

import * as signInCodeModel from '../models/signInCodeModel.js';
import { UnauthorizedError } from '../utils/errors.js';

const CODE_LIFETIME_MINUTES = 10;
const MAX_ATTEMPT_COUNT = 5;
const CODES_PER_EMAIL = { name: 'sign_in_codes_per_email', points: 5, durationSeconds: 15 * 60 };
const CODES_PER_IP = { name: 'sign_in_codes_per_ip', points: 100, durationSeconds: 60 * 60 };
const WRONG_CODES_PER_EMAIL = { name: 'wrong_sign_in_codes_per_email', points: 20, durationSeconds: 24 * 60 * 60 };

export async function sendSignInCode({ db, request, services }, email) {
  await services.rateLimiter.consumeAttempt(CODES_PER_IP, request.ip);
  await services.rateLimiter.consumeAttempt(CODES_PER_EMAIL, email);
  const code = String(randomInt(1_000_000)).padStart(6, '0');
  const codeHash = services.tokenService.hashSecret(`${email}:${code}`);
  await signInCodeModel.saveCode(db, { email, codeHash, lifetimeMinutes: CODE_LIFETIME_MINUTES });
  await services.mailer.sendMail({
    to: email,
    subject: `${code} is your Hoistbook code`,
    text: [
      `Your Hoistbook code is ${code}.`,
      `It works once, for ${CODE_LIFETIME_MINUTES} minutes. If you did not ask for it, you can ignore this email.`,
    ].join('\n\n'),
  });
}

/** Invalidates `code`, or throws an UnauthorizedError when it is not the current code for `email`. */
export async function redeemSignInCode({ db, services }, { email, code }) {
  await services.rateLimiter.consumeAttempt(WRONG_CODES_PER_EMAIL, email);
  const codeHash = services.tokenService.hashSecret(`${email}:${code}`);
  const isValid =
    (await signInCodeModel.recordAttempt(db, { email, maxAttemptCount: MAX_ATTEMPT_COUNT })) &&
    (await signInCodeModel.deleteMatchingCode(db, { email, codeHash }));
  if (!isValid) {
    throw new UnauthorizedError('sign-in code is wrong, expired or already used');
  }
  await services.rateLimiter.refundAttempt(WRONG_CODES_PER_EMAIL, email);
}
