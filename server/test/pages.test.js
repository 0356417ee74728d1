import assert from 'node:assert/strict';
import { test } from 'node:test';

import { createApiClient } from '../../dev/testing/apiClient.js';
import { buildEmail, createShop, getSignInCode } from '../../dev/testing/factories.js';
import { setUpTestServer } from './support/testServer.js';

const legalUrls = { terms: 'https://shop.example/legal/terms', privacy: 'https://shop.example/legal/privacy' };
await setUpTestServer({ serviceOverrides: { legalUrls } });

const submitForm = (path, fields) => createApiClient().post(path).type('form').send(fields);

async function requestAndConfirmDeletion(email, fieldOverrides) {
  await submitForm('/delete-account', { email });
  const fields = { email, code: await getSignInCode(email), confirmation: 'DELETE', ...fieldOverrides };
  return submitForm('/delete-account/confirm', fields);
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

test('after the code, the page says that the address has no account', async () => {
  assert.match((await requestAndConfirmDeletion(buildEmail())).text, /No Hoistbook account uses/);
});

test('an invalid email returns to the form as escaped text', async () => {
  const response = await submitForm('/delete-account', { email: '"Sam" <sam@shop>' });

  assert.equal(response.status, 422);
  assert.match(response.text, /value="&quot;Sam&quot; &lt;sam@shop&gt;"/);
});

test('the sixth code request for one address shows the rate limit', async () => {
  const email = buildEmail();
  await Promise.all(Array.from({ length: 5 }, () => submitForm('/delete-account', { email })));

  const response = await submitForm('/delete-account', { email });

  assert.equal(response.status, 429);
  assert.match(response.text, /Too many tries/);
});
