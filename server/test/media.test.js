import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';

import { createApiClient, readBody } from '../../dev/testing/apiClient.js';
import { addMember, createOrder, createShop, getOrder, setPlan } from '../../dev/testing/factories.js';
import {
  addMedia,
  addPhotos,
  buildMedia,
  MEDIA_FIXTURES,
  putFile,
  reserveUpload,
} from '../../dev/testing/mediaFactories.js';
import { setUpSharedServer } from './support/sharedServer.js';

await setUpSharedServer();

async function createShopWithOrder(plan = 'basic') {
  const shop = await createShop({ plan });
  return { ...shop, order: await createOrder(shop.client) };
}

async function createAssignedOrder() {
  const shop = await createShop({ plan: 'pro' });
  const staff = await addMember(shop, 'staff');
  return { shop, staff, order: await createOrder(shop.client, { assignedTo: staff.user.id }) };
}

test('POST /orders/:id/media adds a queued item to the order', async () => {
  const { client, user, order } = await createShopWithOrder();

  const { status, body } = await client.post(`/orders/${order.id}/media`, buildMedia());

  assert.equal(status, 201);
  const [{ uploadState, createdBy, storageKey }] = body.order.media;
  assert.deepEqual([uploadState, createdBy, storageKey], ['queued', user.id, body.storageKey]);
});

test('an item queued offline keeps the time of its capture', async () => {
  const { client } = await createShop();
  const order = await createOrder(client, { updatedAt: '2026-03-01T09:00:00Z' });

  const { body } = await client.post(`/orders/${order.id}/media`, {
    ...buildMedia(),
    updatedAt: '2026-03-01T10:00:00Z',
  });

  assert.equal(body.media.createdAt, '2026-03-01T10:00:00.000Z');
});

test('POST /orders/:id/media returns 422 and stores nothing for a file over the size limit', async () => {
  const { client, order } = await createShopWithOrder();

  const response = await client.post(`/orders/${order.id}/media`, { ...buildMedia(), sizeBytes: 11_000_000 });

  assert.equal(response.status, 422);
  assert.deepEqual(response.body.fieldErrors, { sizeBytes: 'A photo can be at most 10 MB.' });
  assert.deepEqual((await getOrder(client, order)).media, []);
});

test('Basic refuses a video with 402', async () => {
  const { client, order } = await createShopWithOrder('basic');

  const { status, body } = await client.post(`/orders/${order.id}/media`, buildMedia(MEDIA_FIXTURES.video20s));

  assert.deepEqual([status, body.limit], [402, 'video']);
});

test('12 concurrent requests on Basic take exactly 5 slots', async () => {
  const { client, order } = await createShopWithOrder('basic');

  const responses = await Promise.all(
    Array.from({ length: 12 }, () => client.post(`/orders/${order.id}/media`, buildMedia())),
  );

  assert.equal(responses.filter(({ body }) => body.limit === 'media_per_order').length, 7);
  assert.equal((await getOrder(client, order)).media.length, 5);
});

test('a retry with the same id keeps its slot, also the last one of the plan', async () => {
  const { client, order } = await createShopWithOrder('basic');
  await addPhotos(client, order, 4);
  const { media, storageKey } = await reserveUpload(client, order);

  const retry = await readBody(client.post(`/orders/${order.id}/media`, { ...buildMedia(), id: media.id }));

  assert.equal(retry.storageKey, storageKey);
  assert.equal(retry.order.media.length, 5);
});

test('a repeated Idempotency-Key returns a working uploadUrl for the same slot', async () => {
  const { client, order } = await createShopWithOrder();
  const key = randomUUID();
  const sendRequest = () => client.post(`/orders/${order.id}/media`, buildMedia()).set('Idempotency-Key', key);
  await sendRequest();

  const { body } = await sendRequest();

  assert.equal(body.order.media.length, 1);
  assert.equal((await putFile(body.uploadUrl, MEDIA_FIXTURES.photo.content)).status, 200);
});

test('the id of another user’s item gives no upload URL', async () => {
  const { shop, staff, order } = await createAssignedOrder();
  const { media } = await reserveUpload(shop.client, order);

  const { status, body } = await staff.client.post(`/orders/${order.id}/media`, { ...buildMedia(), id: media.id });

  assert.deepEqual([status, body.code], [409, 'duplicate_id']);
});

test('POST /media/:id/done returns 409 before the file has arrived', async () => {
  const { client, order } = await createShopWithOrder();
  const { media } = await reserveUpload(client, order);

  const { status, body } = await client.post(`/media/${media.id}/done`);

  assert.deepEqual([status, body.code], [409, 'upload_incomplete']);
});

test('POST /media/:id/done can be repeated', async () => {
  const { client, order } = await createShopWithOrder();
  const media = await addMedia(client, order);

  const { body } = await client.post(`/media/${media.id}/done`);

  assert.deepEqual(body.media, [media]);
});

test('GET /sync delivers the order when an upload is done', async () => {
  const { client, order } = await createShopWithOrder();
  const { media, uploadUrl } = await reserveUpload(client, order);
  await putFile(uploadUrl, MEDIA_FIXTURES.photo.content);
  const { cursor } = await readBody(client.get('/sync'));

  await client.post(`/media/${media.id}/done`);

  const { orders } = await readBody(client.get('/sync').query({ cursor }));
  assert.equal(orders[0].media[0].uploadState, 'done');
});

test('GET /media/:id returns 409 for an item that is not done', async () => {
  const { client, order } = await createShopWithOrder();
  const { media } = await reserveUpload(client, order);

  assert.equal((await client.get(`/media/${media.id}`)).status, 409);
});

test('GET /media/:id returns 401 without a session', async () => {
  const { client, order } = await createShopWithOrder();
  const media = await addMedia(client, order);

  assert.equal((await createApiClient().get(`/media/${media.id}`)).status, 401);
});

test('a read-only company can read its media but not add more', async () => {
  const shop = await createShopWithOrder();
  const media = await addMedia(shop.client, shop.order);

  await setPlan(shop, 'basic', 'expired');

  assert.equal((await shop.client.get(`/media/${media.id}`)).status, 200);
  assert.equal((await shop.client.post(`/orders/${shop.order.id}/media`, buildMedia())).body.limit, 'read_only');
});

test('every media route returns 404 to another company', async () => {
  const { client, order } = await createShopWithOrder();
  const media = await addMedia(client, order);
  const { client: otherClient } = await createShop();

  const responses = await Promise.all([
    otherClient.post(`/orders/${order.id}/media`, buildMedia()),
    otherClient.post(`/media/${media.id}/done`),
    otherClient.get(`/media/${media.id}`),
    otherClient.delete(`/media/${media.id}`),
  ]);

  assert.deepEqual(
    responses.map(({ status }) => status),
    [404, 404, 404, 404],
  );
});

test('staff can neither read nor add media on an open order that was never theirs', async () => {
  const { shop, staff } = await createAssignedOrder();
  const otherOrder = await createOrder(shop.client);
  const media = await addMedia(shop.client, otherOrder);

  assert.equal((await staff.client.get(`/media/${media.id}`)).status, 404);
  assert.equal((await staff.client.post(`/orders/${otherOrder.id}/media`, buildMedia())).status, 404);
});

test('staff can upload after a reassignment, without reading the order', async () => {
  const { shop, staff, order } = await createAssignedOrder();
  await readBody(shop.client.patch(`/orders/${order.id}`, { assignedTo: null }));

  const target = await reserveUpload(staff.client, order);
  await putFile(target.uploadUrl, MEDIA_FIXTURES.photo.content);
  const response = await staff.client.post(`/media/${target.media.id}/done`);

  assert.deepEqual([target.order, response.status], [null, 204]);
  assert.equal((await getOrder(shop.client, order)).media[0].uploadState, 'done');
});

test('staff can delete their own item', async () => {
  const { staff, order } = await createAssignedOrder();
  const media = await addMedia(staff.client, order);

  assert.deepEqual((await staff.client.delete(`/media/${media.id}`)).body.media, []);
});

test('staff cannot delete the item of another user', async () => {
  const { shop, staff, order } = await createAssignedOrder();
  const media = await addMedia(shop.client, order);

  assert.equal((await staff.client.delete(`/media/${media.id}`)).status, 403);
});

test('a manager can delete the item of another user', async () => {
  const { shop, staff, order } = await createAssignedOrder();
  const manager = await addMember(shop, 'manager');
  const media = await addMedia(staff.client, order);

  assert.deepEqual((await manager.client.delete(`/media/${media.id}`)).body.media, []);
});

test('a photo is private until PATCH /media/:id shows it to the customer', async () => {
  const { client, order } = await createShopWithOrder();
  const media = await addMedia(client, order);

  const { body } = await client.patch(`/media/${media.id}`, { isCustomerVisible: true });

  assert.deepEqual([media.isCustomerVisible, body.media[0].isCustomerVisible], [false, true]);
});

test('edits of the caption and the visibility from two phones are both kept', async () => {
  const { shop, staff, order } = await createAssignedOrder();
  const path = `/media/${(await addMedia(staff.client, order)).id}`;
  await readBody(shop.client.patch(path, { isCustomerVisible: true, baseValues: { isCustomerVisible: false } }));

  const { body } = await staff.client.patch(path, { caption: ' Weep hole ', baseValues: { caption: null } });

  assert.deepEqual([body.media[0].isCustomerVisible, body.media[0].caption], [true, 'Weep hole']);
});

test('staff cannot edit another author’s photo', async () => {
  const { shop, staff, order } = await createAssignedOrder();
  const media = await addMedia(shop.client, order);

  const response = await staff.client.patch(`/media/${media.id}`, { isCustomerVisible: true });

  assert.equal(response.status, 403);
});
