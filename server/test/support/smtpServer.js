import { once } from 'node:events';
import { text } from 'node:stream/consumers';

import { SMTPServer } from 'smtp-server';

/** Starts a local SMTP server without TLS until the test ends. `messages` collects `{ recipient, content }`. */
export async function startSmtpServer(testContext, options) {
  const messages = [];
  const smtpServer = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    async onData(stream, session, callback) {
      messages.push({ recipient: session.envelope.rcptTo[0].address, content: await text(stream) });
      callback();
    },
    ...options,
  });
  await once(smtpServer.listen(0, '127.0.0.1'), 'listening');
  testContext.after(() => smtpServer.close());
  return { port: smtpServer.server.address().port, messages };
}

/** Returns options for `startSmtpServer` that refuse every recipient. */
export function createRecipientRefusal(responseCode, responseText) {
  return {
    onRcptTo: (recipient, session, callback) => callback(Object.assign(new Error(responseText), { responseCode })),
  };
}
