import assert from 'node:assert/strict';
import { test } from 'node:test';

import { readBody } from '../../dev/testing/apiClient.js';
import {
  addMember,
  changeStatus,
  createCustomer,
  createOrder,
  createOrderInStatus,
  createShop,
  createVehicle,
} from '../../dev/testing/factories.js';
import { setUpTestServer } from './support/testServer.js';

await setUpTestServer();

/** Order 1 is delivered with "Front brake pads". Order 2 is cancelled, and closed later. */
async function createShopWithHistory() {
  const shop = await createShop();
  const { client } = shop;
  const customer = await createCustomer(client, { name: 'José Ruiz', phone: '(217) 555-0199' });
  const vehicle = await createVehicle(client, { customerId: customer.id, plate: 'B NO 1234' });
  await createOrderInStatus(client, 'delivered', { vehicle, complaint: 'Grinding noise' });
  const otherVehicle = await createVehicle(client, { plate: 'XY-7' });
  await changeStatus(
    client,
    await createOrder(client, { vehicle: otherVehicle, complaint: 'Battery at 100%' }),
    'cancelled',
  );
  return shop;
}

const shop = await createShopWithHistory();

async function listNumbers(query, client = shop.client) {
  const { items } = await readBody(client.get('/orders').query({ state: 'closed', ...query }));
  return items.map((order) => order.number);
}

for (const [search, expectedNumbers] of [
  ['bno1234', [1]],
  ['jose', [1]],
  ['555 0199', [1]],
  ['order #2', [2]],
  ['order 2', [2]],
  ['Q-000001', [1]],
  ['r-1', [1]],
  ['grinding', [1]],
  ['brakes ruiz', [1]],
  ['batteries', [2]],
  ['brakes webb', []],
  ['%', [2]],
]) {
  test(`the search "${search}" finds orders [${expectedNumbers}]`, async () => {
    assert.deepEqual(await listNumbers({ search }), expectedNumbers);
  });
}

test('status filters closed orders', async () => {
  assert.deepEqual(await listNumbers({ status: 'cancelled' }), [2]);
});

test('pages of closed orders go from newest to oldest', async () => {
  const { items, nextCursor } = await readBody(shop.client.get('/orders?state=closed&pageSize=1'));

  assert.deepEqual([items[0].number, ...(await listNumbers({ cursor: nextCursor }))], [2, 1]);
});

test('staff cannot search by phone or document number', async () => {
  const { client } = await addMember(shop, 'staff');

  const results = await Promise.all(['jose', '555 0199', 'R-000001'].map((search) => listNumbers({ search }, client)));

  assert.deepEqual(results, [[1], [], []]);
});
