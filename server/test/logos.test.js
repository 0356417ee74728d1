import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { existsSync } from 'node:fs';
import path from 'node:path';
import { test } from 'node:test';

import { createApiClient, readBody } from '../../dev/testing/apiClient.js';
import { createOrderInStatus, createShop, getOrder, sendQuote } from '../../dev/testing/factories.js';
import { BLUE_LOGO_DATA_URL, decodeDataUrl, RED_LOGO_DATA_URL, uploadLogo } from '../../dev/testing/logoImages.js';
import { setUpTestServer } from './support/testServer.js';

const server = await setUpTestServer();

const RED_LOGO = decodeDataUrl(RED_LOGO_DATA_URL);
const MEGABYTE = 1024 * 1024;

const putLogo = ({ client, company }, content) => client.put(`/companies/${company.id}/logo`, content).type('png');

test('a read-only company can upload a logo, and logoUrl serves it', async () => {
  const shop = await createShop({ plan: 'none' });
  const { logoUrl } = await uploadLogo(shop);

  const response = await shop.client.get(logoUrl);

  assert.equal(response.headers['content-type'], 'image/png');
  assert.deepEqual(response.body, RED_LOGO);
});

test('logoUrl serves a data URL to a client that accepts JSON', async () => {
  const shop = await createShop();
  const { logoUrl } = await uploadLogo(shop);

  assert.deepEqual(await readBody(shop.client.get(logoUrl).accept('json')), { dataUrl: RED_LOGO_DATA_URL });
});

test('the content decides a logo’s type, not the Content-Type header', async () => {
  const shop = await createShop();
  const { logoUrl } = await readBody(putLogo(shop, Buffer.from('ffd8ffe000104a46494600', 'hex')));

  assert.equal((await shop.client.get(logoUrl)).headers['content-type'], 'image/jpeg');
});

for (const [description, content] of [
  ['an SVG file', Buffer.from('<svg xmlns="http://www.w3.org/2000/svg"/>')],
  ['a PDF file', Buffer.from('%PDF-1.7\n')],
  ['an empty body', undefined],
]) {
  test(`PUT /companies/:id/logo returns 422 for ${description} and stores nothing`, async () => {
    const shop = await createShop();

    const response = await putLogo(shop, content);

    assert.equal(response.status, 422);
    assert.equal(existsSync(path.join(server.mediaDirectory, shop.company.id)), false);
  });
}

test('a logo can have 1 MB and no more', async () => {
  const shop = await createShop();

  assert.equal((await putLogo(shop, Buffer.concat([RED_LOGO], MEGABYTE))).status, 200);
  assert.equal((await putLogo(shop, Buffer.concat([RED_LOGO], MEGABYTE + 1))).status, 413);
});

test('a logoId cannot be reused for other content', async () => {
  const shop = await createShop();
  const logoId = randomUUID();
  const { logoUrl } = await readBody(putLogo(shop, RED_LOGO).query({ logoId }));

  const response = await putLogo(shop, decodeDataUrl(BLUE_LOGO_DATA_URL)).query({ logoId });

  assert.equal(response.body.code, 'duplicate_id');
  assert.deepEqual(await readBody(shop.client.get(logoUrl)), RED_LOGO);
});

test('DELETE /companies/:id/logo clears the logo', async () => {
  const shop = await createShop();
  await uploadLogo(shop);

  const { body } = await shop.client.delete(`/companies/${shop.company.id}/logo`);

  assert.deepEqual([body.logoStorageKey, body.logoUrl], [null, null]);
});

test('a sent quote’s logo stays readable after the logo is replaced and removed', async () => {
  const shop = await createShop();
  await uploadLogo(shop, RED_LOGO_DATA_URL);
  const order = await sendQuote(shop.client, await createOrderInStatus(shop.client, 'diagnosing'));

  await uploadLogo(shop, BLUE_LOGO_DATA_URL);
  await readBody(shop.client.delete(`/companies/${shop.company.id}/logo`));

  const [{ snapshot }] = (await getOrder(shop.client, order)).quotes;
  assert.deepEqual(await readBody(shop.client.get(`/companies/${snapshot.shop.logoStorageKey}`)), RED_LOGO);
});

test('logoUrl returns 401 without a token', async () => {
  const { logoUrl } = await uploadLogo(await createShop());

  assert.equal((await createApiClient().get(logoUrl)).status, 401);
});

test('another company’s owner cannot read a logo through either company’s path', async () => {
  const { id, logoUrl } = await uploadLogo(await createShop());
  const { client, company } = await createShop();

  assert.equal((await client.get(logoUrl)).status, 403);
  assert.equal((await client.get(logoUrl.replace(id, company.id))).status, 404);
});
