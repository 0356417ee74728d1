import assert from 'node:assert/strict';
import { test } from 'node:test';

import { EMPTY_ORDER_CHILDREN, omitFields } from '@hoistbook/domain';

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

const { services } = await setUpTestServer();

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

/** Order 1 has the receipt R-000001. The plates of orders 2 and 3 contain that number. */
async function createShopWithSimilarPlates() {
  const { client } = await createShop();
  await createOrderInStatus(client, 'delivered', { vehicle: await createVehicle(client, { plate: 'ZR-1' }) });
  for (const plate of ['R-10', 'R-11']) {
    await createOrder(client, { vehicle: await createVehicle(client, { plate }) });
  }
  return client;
}

async function listAllPages(client, path) {
  const items = [];
  let page;
  do {
    page = await readBody(client.get(path).query({ pageSize: 1, cursor: page?.nextCursor }));
    items.push(...page.items);
  } while (page.nextCursor);
  return items;
}

test('the order of an exact number is first, and on no later page', async () => {
  const orders = await listAllPages(await createShopWithSimilarPlates(), '/orders?search=r-1');

  assert.deepEqual(
    orders.map((order) => order.number),
    [1, 3, 2],
  );
});

test('the vehicle of an exact number is first, and on no later page', async () => {
  const vehicles = await listAllPages(await createShopWithSimilarPlates(), '/vehicles?search=r-1');

  assert.deepEqual(
    vehicles.map((vehicle) => vehicle.plate),
    ['ZR-1', 'R-10', 'R-11'],
  );
});

test('the other filters also apply to an exact number', async () => {
  assert.deepEqual(await listNumbers({ search: '#1', state: 'open' }), []);
});

test('a term of over 500 orders lists the newest ones', async () => {
  const { client, company } = await createShop();
  await createOrder(client, { complaint: 'Grinding noise' });
  await services.database.execute(
    `INSERT INTO orders
       (company_id, id, number, customer_id, vehicle_id, complaint, search_text, opened_at, updated_at, sync_version)
     SELECT company_id, gen_random_uuid(), n, customer_id, vehicle_id, complaint, search_text, now(), now(), 1
     FROM orders, generate_series(2, 600) AS n WHERE company_id = $1`,
    [company.id],
  );

  assert.deepEqual(await listNumbers({ search: 'grinding', state: 'open', pageSize: 2 }, client), [600, 599]);
});

test('a summary is the order without its children', async () => {
  const [order] = (await readBody(shop.client.get('/orders?status=delivered'))).items;

  const { items } = await readBody(shop.client.get('/orders?status=delivered&view=summary'));

  assert.deepEqual(items, [omitFields(order, Object.keys(EMPTY_ORDER_CHILDREN))]);
});

test('a summary for staff has no balance', async () => {
  const { client } = await addMember(await createShopWithHistory(), 'staff');

  const { items } = await readBody(client.get('/orders?status=delivered&view=summary'));

  assert.equal(items[0].balanceDue, null);
});
