import nodemailer from 'nodemailer';

import { ValidationError } from '../utils/errors.js';

const LOOPBACK_HOSTNAMES = ['localhost', '127.0.0.1', '[::1]'];

/** The SMTP server's own message is left out, because it can contain the recipient's address. */
function convertSmtpError({ code, command, responseCode }) {
  return command === 'RCPT TO' && responseCode >= 500
    ? new ValidationError({ email: 'We can’t send email to this address. Check it and try again.' })
    : new Error(`SMTP command ${command} failed with code ${code} and status ${responseCode}`);
}

export function createSmtpMailer({ smtpUrl, mailFrom }) {
  const transportUrl = new URL(smtpUrl);
  const isLoopback = LOOPBACK_HOSTNAMES.includes(transportUrl.hostname);
  transportUrl.searchParams.set('ignoreTLS', isLoopback);
  transportUrl.searchParams.set('requireTLS', !isLoopback);
  const transport = nodemailer.createTransport(transportUrl.href, { from: mailFrom });

  return {
    async sendMail({ to, subject, text }) {
      await transport.sendMail({ to, subject, text }).catch((error) => {
        throw convertSmtpError(error);
      });
    },
  };
}
