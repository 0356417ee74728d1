import assert from 'node:assert/strict';
import { test } from 'node:test';
import { setTimeout } from 'node:timers/promises';

import { createApiClient } from '../../dev/testing/apiClient.js';
import { buildEmail, createShop, createUser, getSignInCode } from '../../dev/testing/factories.js';
import { HttpError } from '../src/utils/errors.js';
import { setUpTestServer } from './support/testServer.js';

const legalUrls = { terms: 'https://shop.example/legal/terms', privacy: 'https://shop.example/legal/privacy' };
const { services } = await setUpTestServer({ serviceOverrides: { legalUrls } });

const submitForm = (path, fields, client = createApiClient()) => client.post(path).type('form').send(fields);

const confirmDeletion = (fields) => submitForm('/delete-account/confirm', fields);

/** Resolves to the completed fields of the confirmation form. */
async function requestDeletion(email) {
  await submitForm('/delete-account', { email });
  return { email, code: await getSignInCode(email), confirmation: 'DELETE' };
}

async function requestAndConfirmDeletion(email, fieldOverrides) {
  return confirmDeletion({ ...(await requestDeletion(email)), ...fieldOverrides });
}

for (const [name, url] of Object.entries(legalUrls)) {
  test(`GET /${name} redirects to the configured address`, async () => {
    const response = await createApiClient().get(`/${name}`);

    assert.deepEqual([response.status, response.headers.location], [302, url]);
  });
}

test('GET /delete-account serves the email form without a token', async () => {
  const response = await createApiClient().get('/delete-account');

  assert.equal(response.type, 'text/html');
  assert.match(response.text, /<input name="email"/);
});

test('the deletion page deletes the account after the emailed code', async () => {
  const { client, user } = await createShop();

  const response = await requestAndConfirmDeletion(` ${user.email.toUpperCase()} `);

  assert.match(response.text, /Your account was deleted/);
  assert.equal((await client.get('/account')).status, 401);
});

for (const [description, fields, expectedMessage] of [
  ['a malformed code', { code: '12' }, /Enter the 6 digits/],
  ['a missing confirmation', { confirmation: '' }, /Type DELETE to confirm/],
]) {
  test(`the deletion page explains ${description} and deletes nothing`, async () => {
    const { client, user } = await createShop();

    const response = await requestAndConfirmDeletion(user.email, fields);

    assert.match(response.text, expectedMessage);
    assert.equal((await client.get('/account')).status, 200);
  });
}

test('a code for one address cannot delete the account of another', async () => {
  const { client, user } = await createShop();

  const response = await requestAndConfirmDeletion(buildEmail(), { email: user.email });

  assert.match(response.text, /That code is wrong or has expired/);
  assert.equal((await client.get('/account')).status, 200);
});

test('before the code, the page is the same with and without an account', async () => {
  const getPageText = async (email) => (await submitForm('/delete-account', { email })).text.replaceAll(email, '');
  const { user } = await createShop();

  assert.equal(await getPageText(user.email), await getPageText(buildEmail()));
});

test('after the code, the page shows that the address has no account', async () => {
  assert.match((await requestAndConfirmDeletion(buildEmail())).text, /No Hoistbook account uses/);
});

test('an invalid email returns to the form as escaped text', async () => {
  const response = await submitForm('/delete-account', { email: '"Sam" <sam@shop>' });

  assert.equal(response.status, 422);
  assert.match(response.text, /value="&quot;Sam&quot; &lt;sam@shop&gt;"/);
});

test('the sixth code request shows the rate limit', async () => {
  const client = createApiClient();
  const email = buildEmail();
  await Promise.all(Array.from({ length: 5 }, () => submitForm('/delete-account', { email }, client)));

  const response = await submitForm('/delete-account', { email }, client);

  assert.equal(response.status, 429);
  assert.match(response.text, /Too many tries/);
});

test('the email states that its code deletes the account', async (context) => {
  const sendMail = context.mock.method(services.mailer, 'sendMail');

  await submitForm('/delete-account', { email: buildEmail() });

  const [{ subject, text }] = sendMail.mock.calls[0].arguments;
  assert.match(subject, /delete your Hoistbook account/);
  assert.match(text, /The code \d{6} deletes your Hoistbook account/);
});

test('a sign-in code cannot delete the account', async () => {
  const { email } = (await createUser()).user;
  await createApiClient().post('/auth/session', { email });

  const response = await confirmDeletion({ email, code: await getSignInCode(email), confirmation: 'DELETE' });

  assert.match(response.text, /That code is wrong or has expired/);
});

test('a double tap shows the result twice, also when the deletion outlasts the lock timeout', async (context) => {
  const fields = await requestDeletion((await createShop()).user.email);
  const { runLongTransaction } = services.database;
  context.mock.method(services.database, 'runLongTransaction', (runQueries) =>
    runLongTransaction((db) => runQueries(db).finally(() => setTimeout(2000))),
  );

  const responses = await Promise.all([confirmDeletion(fields), confirmDeletion(fields)]);

  assert.match(responses[0].text, /Your account was deleted/);
  assert.match(responses[1].text, /Your account was deleted/);
});

test('a reload shows again that the account was deleted', async () => {
  const fields = await requestDeletion((await createShop()).user.email);
  await confirmDeletion(fields);

  assert.match((await confirmDeletion(fields)).text, /Your account was deleted/);
});

test('a reload neither deletes a new account of the email nor claims to', async () => {
  const fields = await requestDeletion((await createUser()).user.email);
  await confirmDeletion(fields);
  const { client } = await createUser(fields.email);

  assert.match((await confirmDeletion(fields)).text, /That code is wrong or has expired/);
  assert.equal((await client.get('/account')).status, 200);
});

for (const [description, error, expectedMessage] of [
  ['a mail failure', new HttpError(503, 'mail_unavailable', 'SMTP is down'), /We can’t send email right now/],
  ['an unexpected error', new TypeError('defect'), /Something went wrong/],
]) {
  test(`${description} is shown in the form and logged`, async (context) => {
    const logError = context.mock.method(services.logger, 'error', () => {});
    context.mock.method(services.mailer, 'sendMail', () => Promise.reject(error));

    const response = await submitForm('/delete-account', { email: buildEmail() });

    assert.equal(response.type, 'text/html');
    assert.match(response.text, expectedMessage);
    assert.equal(logError.mock.callCount(), 1);
  });
}

test('an oversized form returns a page', async () => {
  const response = await submitForm('/delete-account', { email: 'a'.repeat(110_000) });

  assert.deepEqual([response.status, response.type], [413, 'text/html']);
});
