import assert from 'node:assert/strict';
import { after, test } from 'node:test';

import { isOrderBooked, isOrderOnHold, OPEN_STATUSES } from '@hoistbook/domain';

import { DEMO_ACCOUNTS } from '../demo/demoAccounts.js';
import { seedDemoShop } from '../demo/seedDemoShop.js';
import { readBody } from '../testing/apiClient.js';
import { createUser } from '../testing/factories.js';
import { startTestServer } from '../testing/startTestServer.js';

const server = await startTestServer({ seedDatabase: seedDemoShop });
after(server.stop);
const { client } = await createUser(DEMO_ACCOUNTS[0].email);

test('the demo shop has an order in every open status', async () => {
  const { items } = await readBody(client.get('/orders?state=open'));

  assert.deepEqual(new Set(items.map((order) => order.status)), new Set(OPEN_STATUSES));
});

test('the demo shop has bookings and an order on hold', async () => {
  const { items } = await readBody(client.get('/orders?state=open'));

  assert.deepEqual([items.filter(isOrderBooked).length, items.filter(isOrderOnHold).length], [2, 1]);
});

test('the demo shop has saved jobs that its orders have used', async () => {
  const { items } = await readBody(client.get('/job-templates'));

  assert.equal(items.filter(({ useCount }) => useCount > 0).length, 11);
});

test('seeding a second time adds no customer', async () => {
  await seedDemoShop(server.services);

  assert.equal((await readBody(client.get('/customers?pageSize=200'))).items.length, 37);
});
