import assert from 'node:assert/strict';
import { test } from 'node:test';

import { createSmtpMailer } from '../src/services/mailer.js';
import { startSmtpServer } from './support/smtpServer.js';

function sendMail(smtpUrl) {
  const mailer = createSmtpMailer({ smtpUrl, mailFrom: 'Hoistbook <codes@shop.example>' });
  return mailer.sendMail({ to: 'sam@shop.example', subject: 'Your code', text: '123456' });
}

function createRecipientRefusal(responseCode) {
  return {
    onRcptTo: ({ address }, session, callback) =>
      callback(Object.assign(new Error(`${address} refused`), { responseCode })),
  };
}

test('a message reaches an SMTP server on loopback without TLS', async (testContext) => {
  const { port, messages } = await startSmtpServer(testContext);

  await sendMail(`smtp://127.0.0.1:${port}`);

  assert.equal(messages[0].recipient, 'sam@shop.example');
  assert.match(messages[0].content, /From: Hoistbook <codes@shop.example>.*Subject: Your code.*123456/s);
});

for (const query of ['', '?ignoreTLS=true&requireTLS=false']) {
  test(`any other host gets no message without TLS, given the query "${query}"`, async (testContext) => {
    const { port, messages } = await startSmtpServer(testContext);

    // 0.0.0.0 reaches this machine, and is not a loopback address.
    await assert.rejects(sendMail(`smtp://0.0.0.0:${port}${query}`), /STARTTLS failed/);

    assert.deepEqual(messages, []);
  });
}

test('a refused recipient is an error of the email field', async (testContext) => {
  const { port } = await startSmtpServer(testContext, createRecipientRefusal(550));

  await assert.rejects(sendMail(`smtp://127.0.0.1:${port}`), { status: 422, message: 'invalid fields: email' });
});

test('the error of a temporary failure does not contain the recipient', async (testContext) => {
  const { port } = await startSmtpServer(testContext, createRecipientRefusal(451));

  await assert.rejects(sendMail(`smtp://127.0.0.1:${port}`), {
    message: 'SMTP command RCPT TO failed with code EENVELOPE and status 451',
  });
});
