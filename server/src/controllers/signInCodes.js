// An emailed code proves access to a mailbox for one `purpose`: "sign_in" or "delete_account".
//
// Only limits that include the caller's IP address refuse a request. Anyone can exhaust the limits of an email alone, so
// those switch it from short codes to one long code, which is safe with any number of wrong attempts. docs/api.md has
// the arithmetic.

import { timingSafeEqual } from 'node:crypto';

import { LONG_CODE_LENGTH, SHORT_CODE_LENGTH } from '@hoistbook/domain';

import * as signInCodeModel from '../models/signInCodeModel.js';
import { getClientAddress } from '../utils/clientAddress.js';
import { UnauthorizedError, ValidationError } from '../utils/errors.js';
import { buildCodeEmail } from '../views/codeEmails.js';

const CODE_LIFETIME_MINUTES = 10;
const MAX_ATTEMPT_COUNT = 5;
const DAY_SECONDS = 24 * 60 * 60;

// A requester is one IP address with one email and purpose.
const CODES_PER_IP = { name: 'sign_in_codes_per_ip', points: 100, durationSeconds: 60 * 60 };
const CODES_PER_REQUESTER = { name: 'sign_in_codes_per_requester', points: 5, durationSeconds: 15 * 60 };
const WRONG_CODES_PER_REQUESTER = { name: 'wrong_codes_per_requester', points: 20, durationSeconds: DAY_SECONDS };

const SHORT_CODES_PER_EMAIL = { name: 'short_codes_per_email', points: 10, durationSeconds: 15 * 60 };
const WRONG_SHORT_CODES_PER_EMAIL = { name: 'wrong_short_codes_per_email', points: 45, durationSeconds: DAY_SECONDS };
const LONG_CODE_MAILS = { name: 'long_code_mails', points: 1, durationSeconds: 60 };

function deriveCode(tokenService, codeId, codeLength) {
  const hashHex = Buffer.from(tokenService.hashSecret(`code:${codeId}`), 'base64url').toString('hex');
  return String(BigInt(`0x${hashHex}`) % 10n ** BigInt(codeLength)).padStart(codeLength, '0');
}

function identifyRequester({ request, services }, { email, purpose }) {
  const addressHash = services.tokenService.hashSecret(getClientAddress(request));
  return { addressHash, requester: `${purpose} ${email} ${addressHash}` };
}

async function issueCode(context, { email, purpose }, rateLimiter) {
  const { db, services } = context;
  const { addressHash, requester } = identifyRequester(context, { email, purpose });
  await rateLimiter.consumeAttempt(CODES_PER_IP, addressHash);
  await rateLimiter.consumeAttempt(CODES_PER_REQUESTER, requester);
  const isShort =
    (await rateLimiter.hasAttemptsLeft(WRONG_SHORT_CODES_PER_EMAIL, email)) &&
    (await rateLimiter.tryConsumeAttempt(SHORT_CODES_PER_EMAIL, email));

  const lifetimeMinutes = CODE_LIFETIME_MINUTES;
  const codeLength = isShort ? SHORT_CODE_LENGTH : LONG_CODE_LENGTH;
  const { id } = await signInCodeModel.saveCode(db, {
    email,
    purpose,
    addressHash: isShort ? addressHash : null,
    lifetimeMinutes,
  });
  // Past LONG_CODE_MAILS, the mailbox already has this code.
  if (isShort || (await rateLimiter.tryConsumeAttempt(LONG_CODE_MAILS, id))) {
    const code = deriveCode(services.tokenService, id, codeLength);
    await services.mailer.sendMail({ to: email, ...buildCodeEmail({ purpose, code, lifetimeMinutes }) });
  }
  return codeLength;
}

/** Mails a code, and resolves to its length. A repeated request mails the same code, so that either mail works. */
export async function sendSignInCode(context, { email, purpose }) {
  const rateLimiter = context.services.rateLimiter.createRefundableScope();
  try {
    return await issueCode(context, { email, purpose }, rateLimiter);
  } catch (error) {
    const isCallerAtFault = error instanceof ValidationError || error.code === 'rate_limited';
    if (!isCallerAtFault) {
      await rateLimiter.refundAllAttempts();
    }
    throw error;
  }
}

/**
 * Counts an attempt, and resolves to the one short code that it may be compared with. That is the code of another
 * address only when the caller has none, as after a change of network. It then uses none of that address's attempts.
 */
async function takeShortCodeAttempt({ db, services }, { email, purpose, addressHash }) {
  const attempt = { email, purpose, addressHash, maxAttemptCount: MAX_ATTEMPT_COUNT };
  const storedCode =
    (await signInCodeModel.recordAttempt(db, attempt)) ??
    (await signInCodeModel.recordOtherAddressAttempt(db, attempt));
  const isAllowed = storedCode && (await services.rateLimiter.tryConsumeAttempt(WRONG_SHORT_CODES_PER_EMAIL, email));
  return isAllowed ? storedCode : undefined;
}

/** Resolves to the id of the stored code that equals `code`, or throws an UnauthorizedError. */
export async function verifySignInCode(context, { email, purpose, code }) {
  const { rateLimiter, tokenService } = context.services;
  const { addressHash, requester } = identifyRequester(context, { email, purpose });
  await rateLimiter.consumeAttempt(WRONG_CODES_PER_REQUESTER, requester);
  const isShort = code.length === SHORT_CODE_LENGTH;
  const storedCode = isShort
    ? await takeShortCodeAttempt(context, { email, purpose, addressHash })
    : await signInCodeModel.findLongCode(context.db, { email, purpose });
  const expectedCode = storedCode && deriveCode(tokenService, storedCode.id, code.length);
  if (!expectedCode || !timingSafeEqual(Buffer.from(code), Buffer.from(expectedCode))) {
    throw new UnauthorizedError('code is wrong, expired or already used');
  }
  await rateLimiter.refundAttempt(WRONG_CODES_PER_REQUESTER, requester);
  if (isShort) {
    await rateLimiter.refundAttempt(WRONG_SHORT_CODES_PER_EMAIL, email);
  }
  return storedCode.id;
}

/** Invalidates a verified code. Call it in the transaction of the change that the code allows. */
export async function redeemSignInCode(db, codeId) {
  if (!(await signInCodeModel.deleteCode(db, codeId))) {
    throw new UnauthorizedError('code was used by a concurrent request');
  }
}
