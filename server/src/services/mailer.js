import nodemailer from 'nodemailer';

const LOOPBACK_HOSTNAMES = ['localhost', '127.0.0.1', '[::1]'];

export function createSmtpMailer({ smtpUrl, mailFrom }) {
  const isLoopback = LOOPBACK_HOSTNAMES.includes(new URL(smtpUrl).hostname);
  const transportUrl = new URL(smtpUrl);
  transportUrl.searchParams.set(isLoopback ? 'ignoreTLS' : 'requireTLS', 'true');
  const transport = nodemailer.createTransport(transportUrl.href, { from: mailFrom });

  return {
    async sendMail({ to, subject, text }) {
      await transport.sendMail({ to, subject, text });
    },
  };
}
