import assert from 'node:assert/strict';
import { test } from 'node:test';

import { createSmtpMailer } from '../src/services/mailer.js';
import { createRecipientRefusal, startSmtpServer } from './support/smtpServer.js';

function sendMail(smtpUrl, timeoutMs) {
  const mailer = createSmtpMailer({ smtpUrl, timeoutMs, mailFrom: 'Hoistbook <codes@shop.example>' });
  return mailer.sendMail({ to: 'sam@shop.example', subject: 'Your code', text: '123456' });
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

for (const [responseCode, responseText, expectedStatus] of [
  [550, 'No such user', 422],
  [550, '5.1.1 User unknown in relay recipient table', 422],
  [554, '5.7.1 Relay access denied', 503],
  [550, 'relay not permitted', 503],
  [553, '5.1.8 Sender address rejected', 503],
  [530, 'Authentication required', 503],
]) {
  test(`the recipient reply "${responseCode} ${responseText}" is a ${expectedStatus} error`, async (testContext) => {
    const { port } = await startSmtpServer(testContext, createRecipientRefusal(responseCode, responseText));

    await assert.rejects(sendMail(`smtp://127.0.0.1:${port}`), { status: expectedStatus });
  });
}

test('an SMTP server that never greets is a 503 error after timeoutMs', async (testContext) => {
  const { port } = await startSmtpServer(testContext, { onConnect() {} });

  await assert.rejects(sendMail(`smtp://127.0.0.1:${port}`, 200), { status: 503 });
});

test('timeoutMs covers all steps of the exchange together', async (testContext) => {
  const replySlowly = (address, session, callback) => setTimeout(callback, 300);
  const { port } = await startSmtpServer(testContext, { onMailFrom: replySlowly, onRcptTo: replySlowly });

  await assert.rejects(sendMail(`smtp://127.0.0.1:${port}`, 500), { status: 503 });
});

test('the error of a temporary failure does not contain the recipient', async (testContext) => {
  const { port } = await startSmtpServer(testContext, createRecipientRefusal(451, 'sam@shop.example refused'));

  await assert.rejects(sendMail(`smtp://127.0.0.1:${port}`), {
    message: 'SMTP command RCPT TO failed with code EENVELOPE and status 451',
  });
});
