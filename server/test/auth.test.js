import assert from 'node:assert/strict';
import { test } from 'node:test';

import { createApiClient, readBody } from '../../dev/testing/apiClient.js';
import { buildEmail, createUser, getSignInCode } from '../../dev/testing/factories.js';
import { deleteExpiredCredentials } from '../src/jobs/deleteExpiredCredentials.js';
import { setUpTestServer } from './support/testServer.js';

const { services } = await setUpTestServer();

const postSession = (body) => createApiClient().post('/auth/session', body);
const refreshSession = (refreshToken) => createApiClient().post('/auth/refresh', { refreshToken });

async function requestCode(email = buildEmail()) {
  await readBody(postSession({ email }));
  return { email, code: await getSignInCode(email) };
}

async function sendWrongCodes({ email, code }, attemptCount) {
  for (let index = 0; index < attemptCount; index += 1) {
    await postSession({ email, code: code === '000000' ? '000001' : '000000' }).expect(401);
  }
}

test('requesting a code returns 202 without the code', async () => {
  const email = buildEmail();

  const response = await postSession({ email });

  assert.equal(response.status, 202);
  assert.deepEqual(response.body, { email });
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

test('a code still works after 4 wrong attempts', async () => {
  const credentials = await requestCode();
  await sendWrongCodes(credentials, 4);

  assert.equal((await postSession(credentials)).status, 200);
});

test('a code stops working after 5 wrong attempts', async () => {
  const credentials = await requestCode();
  await sendWrongCodes(credentials, 5);

  assert.equal((await postSession(credentials)).status, 401);
});

test('a code expires after 10 minutes', async () => {
  const credentials = await requestCode();
  await services.database.execute("UPDATE sign_in_codes SET expires_at = expires_at - interval '10 minutes'");

  assert.equal((await postSession(credentials)).status, 401);
});

test('the 6th code request for one email returns 429', async () => {
  const email = buildEmail();
  for (let index = 0; index < 5; index += 1) {
    await requestCode(email);
  }

  const response = await postSession({ email });

  assert.equal(response.status, 429);
  assert.equal(response.body.limit, 'sign_in_codes_per_email');
});

test('the 101st code request from one IP address returns 429', async () => {
  const client = createApiClient();
  for (let index = 0; index < 100; index += 1) {
    await readBody(client.post('/auth/session', { email: buildEmail() }));
  }

  const response = await client.post('/auth/session', { email: buildEmail() });

  assert.equal(response.body.limit, 'sign_in_codes_per_ip');
});

test('after 20 wrong codes for one email, a new correct code returns 429', async () => {
  const credentials = await requestCode();
  await sendWrongCodes(credentials, 20);

  const response = await postSession(await requestCode(credentials.email));

  assert.equal(response.body.limit, 'wrong_sign_in_codes_per_email');
});

test('an access token expires after 15 minutes', async (context) => {
  const { client } = await createUser();
  context.mock.timers.enable({ apis: ['Date'], now: Date.now() + 15 * 60 * 1000 });

  assert.equal((await client.get('/account')).status, 401);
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

test('a refresh token stops working once its successor is used', async () => {
  const { refreshToken } = await createUser();
  const successor = await readBody(refreshSession(refreshToken));
  await readBody(refreshSession(successor.refreshToken));

  assert.equal((await refreshSession(refreshToken)).status, 401);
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
