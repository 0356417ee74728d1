import assert from 'node:assert/strict';
import { test } from 'node:test';

import { createApiClient, readBody } from '../../dev/testing/apiClient.js';
import { buildEmail, createUser, getSignInCode } from '../../dev/testing/factories.js';
import { deleteExpiredCredentials } from '../src/jobs/deleteExpiredCredentials.js';
import { createSmtpMailer } from '../src/services/mailer.js';
import { HttpError } from '../src/utils/errors.js';
import { createRecipientRefusal, startSmtpServer } from './support/smtpServer.js';
import { setUpTestServer } from './support/testServer.js';

const { services } = await setUpTestServer();

// Each client has its own IP address.
const postSession = (body, client = createApiClient()) => client.post('/auth/session', body);
const refreshSession = (refreshToken) => createApiClient().post('/auth/refresh', { refreshToken });
const createClientAt = (address) => createApiClient({ extraHeaders: { 'X-Forwarded-For': address } });
const buildWrongCode = (code) => code.replace(/^\d/, (digit) => (Number(digit) + 1) % 10);

async function requestCode(email = buildEmail(), client) {
  await readBody(postSession({ email }, client));
  return { email, code: await getSignInCode(email) };
}

async function requestCodes(email, requestCount, client) {
  for (let index = 0; index < requestCount; index += 1) {
    await readBody(postSession({ email }, client));
  }
}

async function sendWrongCodes({ email, code }, attemptCount, client) {
  for (let index = 0; index < attemptCount; index += 1) {
    await postSession({ email, code: buildWrongCode(code) }, client).expect(401);
  }
}

/** Nine addresses each request a code, and use up its 5 attempts. */
async function send45WrongCodes(email) {
  for (let index = 0; index < 9; index += 1) {
    const client = createApiClient();
    await sendWrongCodes(await requestCode(email, client), 5, client);
  }
}

test('requesting a code returns 202 without the code', async () => {
  const email = buildEmail();

  const response = await postSession({ email });

  assert.equal(response.status, 202);
  assert.deepEqual(response.body, { email, codeLength: 6 });
});

test('an email in another letter case and with spaces is the same account', async () => {
  const { user } = await createUser('owner@shop.example');

  assert.equal((await createUser(' Owner@Shop.example ')).user.id, user.id);
});

test('a code works only once', async () => {
  const credentials = await requestCode();
  await readBody(postSession(credentials));

  assert.equal((await postSession(credentials)).status, 401);
});

for (const [attemptCount, expectedStatus] of [
  [4, 200],
  [5, 401],
]) {
  test(`a code returns ${expectedStatus} after ${attemptCount} wrong attempts from its own address`, async () => {
    const client = createApiClient();
    const credentials = await requestCode(buildEmail(), client);
    await sendWrongCodes(credentials, attemptCount, client);

    assert.equal((await postSession(credentials, client)).status, expectedStatus);
  });

  test(`at other addresses, a code returns ${expectedStatus} after ${attemptCount} wrong attempts`, async () => {
    const credentials = await requestCode();
    await sendWrongCodes(credentials, attemptCount);

    assert.equal((await postSession(credentials)).status, expectedStatus);
  });
}

test('the first code still works after a repeated request', async () => {
  const client = createApiClient();
  const credentials = await requestCode(buildEmail(), client);
  await requestCode(credentials.email, client);

  assert.equal((await postSession(credentials, client)).status, 200);
});

test('a code expires after 10 minutes', async () => {
  const credentials = await requestCode();
  await services.database.execute("UPDATE sign_in_codes SET expires_at = expires_at - interval '10 minutes'");

  assert.equal((await postSession(credentials)).status, 401);
});

for (const [description, firstAddress, secondAddress, expectedStatus] of [
  ['the same address', '203.0.113.5', '203.0.113.5', 429],
  ['the same IPv6 /64', '2001:db8:1:2::1', '2001:DB8:1:2:ffff::9', 429],
  ['another port of an IPv4 address', '203.0.113.5:4711', '203.0.113.5:4712', 429],
  ['another port of an IPv6 address', '[2001:db8:1:2::1]:4711', '[2001:db8:1:2::1]:4712', 429],
  ['the IPv4-mapped form of an address', '203.0.113.5', '::ffff:203.0.113.5', 429],
  ['another unparsable address', 'client-1', 'client-2', 429],
  ['another IPv4 address', '203.0.113.5:4711', '203.0.113.6:4711', 202],
  ['another IPv6 /64', '[2001:db8:1:2::1]:4711', '[2001:db8:1:3::1]:4711', 202],
]) {
  test(`an email’s 6th code request returns ${expectedStatus} from ${description}`, async () => {
    const email = buildEmail();
    await requestCodes(email, 5, createClientAt(firstAddress));

    assert.equal((await postSession({ email }, createClientAt(secondAddress))).status, expectedStatus);
  });
}

test('failed mails do not count as code requests', async (context) => {
  const client = createApiClient();
  const email = buildEmail();
  const mailError = new HttpError(503, 'mail_unavailable', 'SMTP is down');
  context.mock.method(services.logger, 'error', () => {});
  context.mock.method(services.mailer, 'sendMail', () => Promise.reject(mailError), { times: 11 });
  for (let index = 0; index < 11; index += 1) {
    await postSession({ email }, client).expect(503);
  }

  assert.deepEqual((await postSession({ email }, client)).body, { email, codeLength: 6 });
});

test('a relay refusal returns 503 and is logged', async (context) => {
  const { port } = await startSmtpServer(context, createRecipientRefusal(554, '5.7.1 Relay access denied'));
  const smtpMailer = createSmtpMailer({ smtpUrl: `smtp://127.0.0.1:${port}`, mailFrom: 'codes@shop.example' });
  context.mock.method(services.mailer, 'sendMail', smtpMailer.sendMail);
  const logError = context.mock.method(services.logger, 'error', () => {});

  const response = await postSession({ email: buildEmail() });

  assert.deepEqual([response.status, response.body.code], [503, 'mail_unavailable']);
  assert.match(logError.mock.calls[0].arguments[0].stack, /RCPT TO .* 554 5\.7\.1/);
});

test('the 101st code request from one IP address returns 429', async () => {
  const client = createApiClient();
  for (let index = 0; index < 100; index += 1) {
    await readBody(client.post('/auth/session', { email: buildEmail() }));
  }

  const response = await client.post('/auth/session', { email: buildEmail() });

  assert.equal(response.body.limit, 'sign_in_codes_per_ip');
});

test('the 21st wrong code from one address returns 429', async () => {
  const strangerClient = createApiClient();
  const credentials = await requestCode();
  await sendWrongCodes(credentials, 20, strangerClient);

  assert.equal((await postSession(credentials, strangerClient)).status, 429);
});

test('a stranger’s 5 requests and 20 wrong codes leave the user’s code valid', async () => {
  const userClient = createApiClient();
  const strangerClient = createApiClient();
  const credentials = await requestCode(buildEmail(), userClient);
  await requestCodes(credentials.email, 5, strangerClient);
  await sendWrongCodes(credentials, 20, strangerClient);

  assert.equal((await postSession(credentials, userClient)).status, 200);
});

test('after 45 wrong codes from many addresses, no short code is compared', async () => {
  const userClient = createApiClient();
  const credentials = await requestCode(buildEmail(), userClient);
  await send45WrongCodes(credentials.email);

  assert.equal((await postSession(credentials, userClient)).status, 401);
});

test('after 45 wrong codes from many addresses, the next code has 16 digits', async () => {
  const email = buildEmail();
  await send45WrongCodes(email);

  assert.match((await requestCode(email)).code, /^\d{4} \d{4} \d{4} \d{4}$/);
});

test('a long code stays valid through strangers’ requests and wrong codes', async () => {
  const email = buildEmail();
  await requestCodes(email, 10);
  const credentials = await requestCode(email);
  await requestCodes(email, 10);
  await sendWrongCodes(credentials, 10);

  assert.equal((await postSession(credentials)).status, 200);
});

test('30 requests from many addresses send 11 mails', async (context) => {
  const sendMail = context.mock.method(services.mailer, 'sendMail');

  await requestCodes(buildEmail(), 30);

  assert.equal(sendMail.mock.callCount(), 11);
});

test('an access token expires after 15 minutes', async (context) => {
  const { client } = await createUser();
  context.mock.timers.enable({ apis: ['Date'], now: Date.now() + 15 * 60 * 1000 });

  assert.equal((await client.get('/account')).status, 401);
});

test('an unsigned access token returns 401', async () => {
  const [, payload] = (await createUser()).accessToken.split('.');
  const header = Buffer.from('{"alg":"none"}').toString('base64url');

  const response = await createApiClient({ accessToken: `${header}.${payload}.` }).get('/account');

  assert.equal(response.status, 401);
});

test('an access token whose payload is not JSON returns 401', async () => {
  const [header, , signature] = (await createUser()).accessToken.split('.');

  const response = await createApiClient({ accessToken: `${header}.AAAA.${signature}` }).get('/account');

  assert.equal(response.status, 401);
});

test('a refresh returns a working access token', async () => {
  const { refreshToken } = await createUser();

  const tokens = await readBody(refreshSession(refreshToken));

  assert.equal((await createApiClient(tokens).get('/account')).status, 200);
});

test('a refresh token works again while its successor is unused', async () => {
  const { refreshToken } = await createUser();
  await readBody(refreshSession(refreshToken));

  assert.equal((await refreshSession(refreshToken)).status, 200);
});

test('reusing a refresh token after its successor ends the session', async () => {
  const { refreshToken } = await createUser();
  const successor = await readBody(refreshSession(refreshToken));
  const latestTokens = await readBody(refreshSession(successor.refreshToken));

  await refreshSession(refreshToken).expect(401);

  assert.equal((await createApiClient(latestTokens).get('/account')).status, 401);
  assert.equal((await refreshSession(latestTokens.refreshToken)).status, 401);
});

test('using two successors of one refresh token ends the session', async () => {
  const { client, refreshToken } = await createUser();
  const firstSuccessor = await readBody(refreshSession(refreshToken));
  const secondSuccessor = await readBody(refreshSession(refreshToken));
  await readBody(refreshSession(firstSuccessor.refreshToken));

  await refreshSession(secondSuccessor.refreshToken).expect(401);

  assert.equal((await client.get('/account')).status, 401);
});

test('DELETE /auth/sessions ends only the user’s other sessions', async () => {
  const currentSession = await createUser();
  const otherSession = await createUser(currentSession.user.email);
  const otherUser = await createUser();

  await readBody(currentSession.client.delete('/auth/sessions'));

  assert.equal((await otherSession.client.get('/account')).status, 401);
  assert.equal((await currentSession.client.get('/account')).status, 200);
  assert.equal((await otherUser.client.get('/account')).status, 200);
});

test('signing out invalidates both tokens', async () => {
  const { client, refreshToken } = await createUser();

  await readBody(client.delete('/auth/session', { refreshToken }));

  assert.equal((await client.get('/account')).status, 401);
  assert.equal((await refreshSession(refreshToken)).status, 401);
});

test('the cleanup job deletes only the sessions whose refresh tokens have expired', async () => {
  await createUser();
  await services.database.execute("UPDATE refresh_tokens SET expires_at = expires_at - interval '91 days'");
  const { user } = await createUser();

  await deleteExpiredCredentials(services);

  assert.deepEqual(await services.database.queryRows('SELECT user_id FROM sessions'), [{ user_id: user.id }]);
});
