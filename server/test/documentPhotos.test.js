import assert from 'node:assert/strict';
import { test } from 'node:test';

import { readBody } from '../../dev/testing/apiClient.js';
import {
  addLine,
  addMember,
  createOrder,
  createOrderInStatus,
  createShop,
  getOrder,
  issueReceipt,
  sendQuote,
} from '../../dev/testing/factories.js';
import { addMedia, MEDIA_FIXTURES, requestSignedUrl } from '../../dev/testing/mediaFactories.js';
import { cleanUpAfter } from './support/mediaCleanup.js';
import { setUpTestServer } from './support/testServer.js';

const { services } = await setUpTestServer();
const shop = await createShop();
const { client } = shop;

/** Adds a customer photo to `order`, calls `numberDocument(client, order)`, and deletes the photo. Returns its path. */
async function deleteCustomerPhoto(order, numberDocument) {
  const path = `/media/${(await addMedia(client, order)).id}`;
  await readBody(client.patch(path, { isCustomerVisible: true }));
  await numberDocument?.(client, order);
  await readBody(client.delete(path));
  await cleanUpAfter(services, '14 days');
  return path;
}

async function downloadPhoto(path) {
  const { url } = await readBody(client.get(path));
  return (await requestSignedUrl('get', url)).body;
}

const createOrderWithLine = async (fields) => addLine(client, await createOrder(client, fields));

test('a quote’s photo is served after it was deleted from the gallery', async () => {
  const order = await createOrderWithLine();

  const path = await deleteCustomerPhoto(order, sendQuote);

  assert.deepEqual((await getOrder(client, order)).media, []);
  assert.deepEqual(await downloadPhoto(path), MEDIA_FIXTURES.photo.content);
});

test('a receipt’s photo is served after it was deleted from the gallery', async () => {
  const path = await deleteCustomerPhoto(await createOrderInStatus(client, 'ready'), issueReceipt);

  assert.deepEqual(await downloadPhoto(path), MEDIA_FIXTURES.photo.content);
});

test('a deleted customer photo that no document prints returns 404', async () => {
  const path = await deleteCustomerPhoto(await createOrderWithLine());

  assert.equal((await client.get(path)).status, 404);
});

test('a quote’s deleted photo returns 404 to staff', async () => {
  const technician = await addMember(shop, 'staff');

  const path = await deleteCustomerPhoto(await createOrderWithLine({ assignedTo: technician.user.id }), sendQuote);

  assert.equal((await technician.client.get(path)).status, 404);
});

test('a quote’s deleted photo returns 404 to another company', async () => {
  const otherShop = await createShop();

  const path = await deleteCustomerPhoto(await createOrderWithLine(), sendQuote);

  assert.equal((await otherShop.client.get(path)).status, 404);
});

test('a quote keeps an uploaded photo that a second phone also deletes', async () => {
  const order = await createOrderWithLine();
  const path = await deleteCustomerPhoto(order, sendQuote);

  await client.delete(path, { orderId: order.id });

  assert.equal((await getOrder(client, order)).quotes[0].snapshot.findings.photos.length, 1);
});
