import { setTimeout } from 'node:timers/promises';

import nodemailer from 'nodemailer';

import { HttpError, ValidationError } from '../utils/errors.js';

const LOOPBACK_HOSTNAMES = ['localhost', '127.0.0.1', '[::1]'];

// Below the app's request timeout of 15 s, so that the app gets the error.
const SEND_TIMEOUT_MS = 10_000;

// RFC 3463: an unknown, malformed, moved, disabled or full mailbox, or a domain that takes no mail.
const MAILBOX_ENHANCED_CODES = ['5.1.1', '5.1.2', '5.1.3', '5.1.6', '5.1.10', '5.2.1', '5.2.2'];
const MAILBOX_REPLY_CODES = [501, 550, 551, 553];
// A server without enhanced status codes also uses MAILBOX_REPLY_CODES to refuse the sender.
const SENDER_REFUSAL_PATTERN = /relay|rcpthosts|auth|sender|denied|block|spam|policy|limit/i;

function findEnhancedCode({ response }) {
  return response?.match(/^\d{3}[ -](\d\.\d+\.\d+)/)?.[1];
}

function isRecipientAtFault(error, recipient) {
  if (error.command !== 'RCPT TO') {
    return false;
  }
  const enhancedCode = findEnhancedCode(error);
  if (enhancedCode) {
    return MAILBOX_ENHANCED_CODES.includes(enhancedCode);
  }
  return (
    MAILBOX_REPLY_CODES.includes(error.responseCode) &&
    !SENDER_REFUSAL_PATTERN.test(error.response.replaceAll(recipient, ''))
  );
}

/** The SMTP server's own message is left out, because it can contain the recipient's address. */
function convertSmtpError(error, recipient) {
  if (isRecipientAtFault(error, recipient)) {
    return new ValidationError({ email: 'We can’t send email to this address. Check it and try again.' });
  }
  const status = [error.responseCode ?? 'none', findEnhancedCode(error)].filter(Boolean).join(' ');
  const message = `SMTP command ${error.command} failed with code ${error.code} and status ${status}`;
  return new HttpError(503, 'mail_unavailable', message);
}

async function throwAfterTimeout(timeoutMs) {
  await setTimeout(timeoutMs, undefined, { ref: false });
  throw new HttpError(503, 'mail_unavailable', `SMTP server did not accept the message within ${timeoutMs} ms`);
}

export function createSmtpMailer({ smtpUrl, mailFrom, timeoutMs = SEND_TIMEOUT_MS }) {
  const transportUrl = new URL(smtpUrl);
  const isLoopback = LOOPBACK_HOSTNAMES.includes(transportUrl.hostname);
  transportUrl.searchParams.set('ignoreTLS', isLoopback);
  transportUrl.searchParams.set('requireTLS', !isLoopback);
  // These close a stalled socket. Each covers one step, so they do not bound the whole exchange.
  for (const optionName of ['dnsTimeout', 'connectionTimeout', 'greetingTimeout', 'socketTimeout']) {
    transportUrl.searchParams.set(optionName, timeoutMs);
  }
  const transport = nodemailer.createTransport(transportUrl.href, { from: mailFrom });

  return {
    async sendMail({ to, subject, text }) {
      const delivery = transport.sendMail({ to, subject, text }).catch((error) => {
        throw convertSmtpError(error, to);
      });
      await Promise.race([delivery, throwAfterTimeout(timeoutMs)]);
    },
  };
}
