import assert from 'node:assert/strict';
import { test } from 'node:test';

import pg from 'pg';

import { readBody } from '../../dev/testing/apiClient.js';
import {
  addMember,
  createCustomer,
  createOrderInStatus,
  createShop,
  createVehicle,
  getOrder,
} from '../../dev/testing/factories.js';
import { RELEASED_COMPANY } from '../../dev/testing/releases/releasedData.js';
import { restoreReleasedData } from '../../dev/testing/releases/restoreReleasedData.js';
import { dumpTables } from './support/dumpTables.js';
import { setUpTestServer } from './support/testServer.js';

async function restoreWithDeletedCustomer(options) {
  await restoreReleasedData(options);
  const database = new pg.Client(options.databaseUrl);
  await database.connect();
  await database.query(
    `INSERT INTO customers (company_id, id, name, phone, search_text, created_at, updated_at, deleted_at, sync_version)
     VALUES ($1, gen_random_uuid(), 'Ana Ruiz', '5125550110', 'ana ruiz 5125550110', now(), now(), now(), 1)`,
    [RELEASED_COMPANY.id],
  );
  await database.end();
}

const { services } = await setUpTestServer({ restoreData: restoreWithDeletedCustomer });

async function listTablesMatching(pattern) {
  const rowsByTable = await dumpTables(services.database);
  return Object.keys(rowsByTable).filter((tableName) => pattern.test(JSON.stringify(rowsByTable[tableName])));
}

async function createCustomerWithOrder(client, customerFields, status) {
  const customer = await createCustomer(client, customerFields);
  const vehicle = await createVehicle(client, { customerId: customer.id });
  return { customer, order: await createOrderInStatus(client, status, { vehicle }) };
}

test('the upgrade erases a customer that release 1.0.0 deleted', async () => {
  assert.deepEqual(await listTablesMatching(/5125550110/), []);
});

test('no table keeps a deleted customer’s contact details', async () => {
  const { client } = await createShop();
  const contactDetails = {
    phone: '5125550187',
    email: 'quist@home.example',
    address: '12 Quist Lane',
    taxId: 'QUIST-1',
    notes: 'Ask for Mrs. Quist',
  };
  const { customer } = await createCustomerWithOrder(client, contactDetails, 'cancelled');

  await readBody(client.delete(`/customers/${customer.id}`));

  assert.deepEqual(await listTablesMatching(/5125550187|\bquist\b/i), []);
});

test('a phone number that lost a conflict is erased with its customer', async () => {
  const shop = await createShop();
  const manager = await addMember(shop, 'manager');
  const path = `/customers/${(await createCustomer(shop.client)).id}`;
  await readBody(manager.client.patch(path, { phone: '5125550142', baseValues: { phone: null } }));
  await readBody(shop.client.patch(path, { phone: '5125550143', baseValues: { phone: null } }));
  assert.deepEqual(await listTablesMatching(/5125550142/), ['lost_edits']);

  await readBody(shop.client.delete(path));

  assert.deepEqual(await listTablesMatching(/5125550142/), []);
});

test('a receipt keeps the details that it was issued with', async () => {
  const { client } = await createShop();
  const { customer, order } = await createCustomerWithOrder(client, { phone: '5125550199' }, 'delivered');

  await readBody(client.delete(`/customers/${customer.id}`));

  assert.equal((await getOrder(client, order)).receipts[0].snapshot.customer.phone, '5125550199');
});
