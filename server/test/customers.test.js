import assert from 'node:assert/strict';
import { test } from 'node:test';

import { readBody } from '../../dev/testing/apiClient.js';
import {
  createCustomer,
  createOrder,
  createOrderInStatus,
  createShop,
  createVehicle,
  getOrder,
} from '../../dev/testing/factories.js';
import { setUpSharedServer } from './support/sharedServer.js';

await setUpSharedServer();

async function listCustomerNames(client, query) {
  const { items } = await readBody(client.get('/customers').query(query));
  return items.map((customer) => customer.name);
}

for (const [search, expectedNames] of [
  ['jose', ['José Ruiz']],
  ['555 0188', ['José Ruiz']],
  ['ab123', ['José Ruiz']],
  ['ruiz ab-123', ['José Ruiz']],
  ['100%', ['100% Towing']],
  ['_', []],
  ["' OR 1=1 --", []],
]) {
  test(`GET /customers?search=${search} finds ${expectedNames[0] ?? 'nothing'}`, async () => {
    const { client } = await createShop();
    const { id } = await createCustomer(client, { name: 'José Ruiz', phone: '(217) 555-0188' });
    await createVehicle(client, { customerId: id, plate: 'AB-123' });
    await createCustomer(client, { name: '100% Towing' });
    await createCustomer(client, { name: '1000 Tires' });

    assert.deepEqual(await listCustomerNames(client, { search }), expectedNames);
  });
}

test('GET /customers continues after the cursor, also within equal names', async () => {
  const { client } = await createShop();
  for (const name of ['Cy', 'Bo', 'Al', 'Bo']) {
    await createCustomer(client, { name });
  }

  const { nextCursor } = await readBody(client.get('/customers?pageSize=2'));

  assert.deepEqual(await listCustomerNames(client, { cursor: nextCursor }), ['Bo', 'Cy']);
});

test('GET /customers returns 422 for a malformed cursor', async () => {
  const { client } = await createShop();

  assert.equal((await client.get('/customers?cursor=abc')).status, 422);
});

test('GET /customers/:id returns 404 for a customer of another company', async () => {
  const customer = await createCustomer((await createShop()).client);
  const { client } = await createShop();

  assert.equal((await client.get(`/customers/${customer.id}`)).status, 404);
});

test('PATCH /customers/:id changes only the given fields', async () => {
  const { client } = await createShop();
  const { id } = await createCustomer(client, { phone: '555-0188', notes: 'Pays cash' });

  const { name, phone, notes } = await readBody(client.patch(`/customers/${id}`, { notes: '' }));

  assert.deepEqual({ name, phone, notes }, { name: 'Marcus Webb', phone: '555-0188', notes: null });
});

test('DELETE /customers/:id returns 409 while the customer has an open order', async () => {
  const { client } = await createShop();
  const order = await createOrder(client);

  assert.equal((await client.delete(`/customers/${order.customerId}`)).body.code, 'has_open_orders');
});

test('DELETE /customers/:id also deletes the vehicles', async () => {
  const { client } = await createShop();
  const vehicle = await createVehicle(client);

  await client.delete(`/customers/${vehicle.customerId}`).expect(204);

  assert.equal((await client.get(`/vehicles/${vehicle.id}`)).status, 404);
});

test('a closed order still names its deleted customer and vehicle', async () => {
  const { client } = await createShop();
  const order = await createOrderInStatus(client, 'delivered');
  await readBody(client.delete(`/customers/${order.customerId}`));

  const { customer, vehicle } = await getOrder(client, order);

  assert.deepEqual([customer.name, vehicle.model], ['Marcus Webb', 'RAV4']);
});
