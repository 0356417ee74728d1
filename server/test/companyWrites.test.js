import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';

import { readBody } from '../../dev/testing/apiClient.js';
import { createCustomer, createShop, setPlan } from '../../dev/testing/factories.js';
import { setUpTestServer } from './support/testServer.js';

await setUpTestServer();

const postCustomer = (client, key, name = 'Priya Nair') =>
  client.post('/customers', { name }).set('Idempotency-Key', key);

test('concurrent requests with one Idempotency-Key create one record', async () => {
  const { client } = await createShop();

  const customers = await Promise.all([1, 2, 3, 4].map(() => readBody(postCustomer(client, 'key-1'))));

  assert.equal(new Set(customers.map((customer) => customer.id)).size, 1);
});

test('a repeated write returns the record as it is now', async () => {
  const { client } = await createShop();
  const { id } = await readBody(postCustomer(client, 'key-1'));
  await readBody(client.patch(`/customers/${id}`, { name: 'Priya Shah' }));

  assert.equal((await readBody(postCustomer(client, 'key-1'))).name, 'Priya Shah');
});

test('a repeated write returns 204 when its record was deleted', async () => {
  const { client } = await createShop();
  const { id } = await readBody(postCustomer(client, 'key-1'));
  await readBody(client.delete(`/customers/${id}`));

  assert.equal((await postCustomer(client, 'key-1')).status, 204);
});

test('a repeated write succeeds after the plan has expired', async () => {
  const shop = await createShop();
  await readBody(postCustomer(shop.client, 'key-1'));
  await setPlan(shop, 'basic', 'expired');

  assert.equal((await postCustomer(shop.client, 'key-1')).status, 201);
});

test('a rejected write does not store its Idempotency-Key', async () => {
  const { client } = await createShop();
  await postCustomer(client, 'key-1', '').expect(422);

  assert.equal((await readBody(postCustomer(client, 'key-1'))).name, 'Priya Nair');
});

test('an Idempotency-Key that was used for another route returns 422', async () => {
  const { client } = await createShop();
  const { id } = await readBody(postCustomer(client, 'key-1'));

  assert.equal((await client.delete(`/customers/${id}`).set('Idempotency-Key', 'key-1')).status, 422);
});

test('a create with an existing id returns 409', async () => {
  const { client } = await createShop();
  const { id } = await createCustomer(client, { id: randomUUID() });

  assert.equal((await client.post('/customers', { id, name: 'Priya Nair' })).body.code, 'duplicate_id');
});

test('a write in a company without a plan returns 402', async () => {
  const { client } = await createShop({ plan: 'none' });

  const response = await postCustomer(client, 'key-1');

  assert.equal(response.status, 402);
  assert.equal(response.body.limit, 'read_only');
});

test('an edit older than the stored record returns 409 with that record', async () => {
  const { client } = await createShop();
  const customer = await createCustomer(client, { updatedAt: '2026-05-02T10:00:00Z' });

  const response = await client.patch(`/customers/${customer.id}`, { name: 'Old', updatedAt: '2026-05-02T09:59:59Z' });

  assert.equal(response.body.code, 'conflict');
  assert.deepEqual(response.body.record, customer);
});

test('a future updatedAt does not block later edits', async () => {
  const { client } = await createShop();
  const customer = await createCustomer(client, { updatedAt: '2999-01-01T00:00:00Z' });

  assert.equal((await client.patch(`/customers/${customer.id}`, { name: 'Priya Nair' })).status, 200);
});

test('malformed JSON returns 400', async () => {
  const { client } = await createShop();

  assert.equal((await client.post('/customers', '{"name":').type('json')).status, 400);
});

test('a JSON body over 256 KB returns 413 and names the limit', async () => {
  const { client } = await createShop();

  const response = await client.post('/customers', { name: 'n'.repeat(256 * 1024) });

  assert.equal(response.status, 413);
  assert.match(response.body.message, /262144 bytes/);
});

test('an Idempotency-Key that was used in another company returns 422', async () => {
  const { client } = await createShop({ plan: 'pro' });
  const secondCompany = await readBody(client.post('/companies', { name: 'Second Shop' }));
  const postCustomer = () => client.post('/customers', { name: 'Priya Nair' }).set('Idempotency-Key', 'first');
  await readBody(postCustomer());

  const response = await postCustomer().set('X-Company-Id', secondCompany.id);

  assert.equal(response.status, 422);
});
