import assert from 'node:assert/strict';
import { test } from 'node:test';

import { DAY_MS } from '@hoistbook/domain';

import { readBody } from '../../dev/testing/apiClient.js';
import { addPayment, changeStatus, createCustomer, createOrder, createShop } from '../../dev/testing/factories.js';
import { insertCustomersAndVehicles } from '../../dev/testing/largeShop.js';
import { setUpSharedServer } from './support/sharedServer.js';

await setUpSharedServer();

const pullPage = (client, cursor) => readBody(client.get('/sync').query({ cursor }));
const listIds = (records) => records.map(({ id }) => id);

async function createOrderClosedDaysAgo(client, dayCount) {
  const updatedAt = new Date(Date.now() - dayCount * DAY_MS).toISOString();
  return changeStatus(client, await createOrder(client, { updatedAt }), 'cancelled', { updatedAt });
}

test('pulls miss no row and repeat none while 8 writers run', async () => {
  const { client } = await createShop();
  const createdIds = [];
  const pulledIds = [];
  let page = await pullPage(client);
  let isWriting = true;

  async function writeCustomers() {
    for (let index = 0; index < 100; index++) {
      createdIds.push((await createCustomer(client)).id);
    }
  }
  async function pullChanges() {
    do {
      page = await pullPage(client, page.cursor);
      pulledIds.push(...listIds(page.customers));
    } while (page.hasMore);
  }
  const writers = Promise.all(Array.from({ length: 8 }, writeCustomers)).finally(() => (isWriting = false));
  while (isWriting) {
    await pullChanges();
  }
  await writers;
  await pullChanges();

  assert.equal(pulledIds.length, 800);
  assert.deepEqual(pulledIds.sort(), createdIds.sort());
});

test('a pull without changes keeps its cursor and has no records', async () => {
  const { client } = await createShop();
  await createOrder(client);
  const { cursor } = await pullPage(client);

  const page = await pullPage(client, cursor);

  assert.equal(page.cursor, cursor);
  assert.deepEqual([...page.customers, ...page.vehicles, ...page.orders], []);
});

test('a first sync has orders closed in the last 90 days and older ones with a balance', async () => {
  const { client } = await createShop();
  await createOrderClosedDaysAgo(client, 91);
  const recentOrder = await createOrderClosedDaysAgo(client, 89);
  const unsettledOrder = await addPayment(client, await createOrderClosedDaysAgo(client, 91));

  const { orders } = await pullPage(client);

  assert.deepEqual(listIds(orders).sort(), listIds([recentOrder, unsettledOrder]).sort());
});

test('a deletion between the pages of a first sync is reported', async () => {
  const { client, company } = await createShop();
  await insertCustomersAndVehicles(company.id, { customerCount: 600, vehicleCount: 0 });
  const firstPage = await pullPage(client);
  const [{ id }] = firstPage.customers;
  await readBody(client.delete(`/customers/${id}`));

  const secondPage = await pullPage(client, firstPage.cursor);

  assert.deepEqual([firstPage.hasMore, secondPage.hasMore], [true, false]);
  assert.deepEqual(secondPage.removedRecords, [{ type: 'customer', id }]);
});

test('a cursor ahead of a restored database resets the cache', async () => {
  const { client } = await createShop();
  const customer = await createCustomer(client);

  const page = await pullPage(client, '1000-1000');

  assert.equal(page.reset, true);
  assert.deepEqual(page.customers, [customer]);
});

test('a malformed cursor returns 422', async () => {
  const { client } = await createShop();

  const response = await client.get('/sync').query({ cursor: 'yesterday' });

  assert.equal(response.status, 422);
});
