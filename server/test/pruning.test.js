import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';

import { createApiClient, readBody } from '../../dev/testing/apiClient.js';
import { createCustomer, createOrder, createShop, createUser, createVehicle } from '../../dev/testing/factories.js';
import { pruneSyncHistory } from '../src/jobs/pruneSyncHistory.js';
import { setUpTestServer } from './support/testServer.js';

const { services } = await setUpTestServer();
const { database } = services;

const pullPage = (client, cursor) => readBody(client.get('/sync').query({ cursor }));
const postCustomer = (client, key) =>
  readBody(client.post('/customers', { name: 'Priya Nair' }).set('Idempotency-Key', key));

/** Makes the company's keys, tombstones and field edits `dayCount` days older, and runs the job. */
async function advanceDays(company, dayCount) {
  for (const [table, column] of Object.entries({
    idempotency_keys: 'created_at',
    tombstones: 'created_at',
    field_edits: 'written_at',
  })) {
    await database.execute(
      `UPDATE ${table} SET ${column} = ${column} - make_interval(days => $2) WHERE company_id = $1`,
      [company.id, dayCount],
    );
  }
  await pruneSyncHistory(services);
}

const listRows = (company, table) => database.queryRows(`SELECT * FROM ${table} WHERE company_id = $1`, [company.id]);

async function createDeletedVehicle(client, fields) {
  const { id } = await createVehicle(client, fields);
  await readBody(client.patch(`/vehicles/${id}`, { color: 'Blue' }));
  await readBody(client.delete(`/vehicles/${id}`));
}

for (const [dayCount, expectedKeys] of [
  [89, ['first', 'last']],
  [91, ['last']],
]) {
  test(`after ${dayCount} days, a phone that kept writing has the keys: ${expectedKeys}`, async () => {
    const { client, company } = await createShop();
    await postCustomer(client, 'first');
    await advanceDays(company, dayCount);
    await postCustomer(client, 'last');

    await pruneSyncHistory(services);

    assert.deepEqual((await listRows(company, 'idempotency_keys')).map(({ key }) => key).sort(), expectedKeys);
  });
}

test('a phone that repeats its last writes after a year doubles none, although its user kept writing', async () => {
  const { client, company, user } = await createShop();
  const customers = [await postCustomer(client, 'first'), await postCustomer(client, 'last')];
  await advanceDays(company, 365);
  await postCustomer(createApiClient(await createUser(user.email)), 'other phone');
  await pruneSyncHistory(services);

  assert.deepEqual([await postCustomer(client, 'first'), await postCustomer(client, 'last')], customers);
});

test('the keys of a session’s last day are deleted after 400 days', async () => {
  const { client, company } = await createShop();
  await postCustomer(client, 'last');

  await advanceDays(company, 401);

  assert.deepEqual(await listRows(company, 'idempotency_keys'), []);
});

test('a key of release 1.0.0, which has no session, is deleted after 400 days', async () => {
  const { client, company } = await createShop();
  await postCustomer(client, 'first');
  await database.execute('UPDATE idempotency_keys SET session_id = NULL WHERE company_id = $1', [company.id]);

  await advanceDays(company, 401);

  assert.deepEqual(await listRows(company, 'idempotency_keys'), []);
});

test('a payment that is repeated after its key was deleted is stored once', async () => {
  const { client, company } = await createShop();
  const payment = { id: randomUUID(), orderId: (await createOrder(client)).id, paymentMethod: 'cash', amount: '10.00' };
  const postPayment = () => readBody(client.post('/payments', payment).set('Idempotency-Key', 'last'));
  await postPayment();
  await advanceDays(company, 401);

  assert.equal((await postPayment()).payments.length, 1);
});

for (const [dayCount, expectedCount] of [
  [89, 1],
  [91, 0],
]) {
  test(`a record deleted ${dayCount} days ago has ${expectedCount} tombstones and field edits`, async () => {
    const { client, company } = await createShop();
    await createDeletedVehicle(client);

    await advanceDays(company, dayCount);

    assert.equal((await listRows(company, 'tombstones')).length, expectedCount);
    assert.equal((await listRows(company, 'field_edits')).length, expectedCount);
  });
}

test('a cursor from before a pruned deletion resets the cache', async () => {
  const { client, company } = await createShop();
  const customer = await createCustomer(client);
  const { cursor } = await pullPage(client);
  await createDeletedVehicle(client, { customerId: customer.id });
  await advanceDays(company, 91);

  const page = await pullPage(client, cursor);

  assert.deepEqual([page.reset, page.customers], [true, [customer]]);
});

test('a cursor from after a pruned deletion keeps the cache', async () => {
  const { client, company } = await createShop();
  await createDeletedVehicle(client);
  const { cursor } = await pullPage(client);
  await advanceDays(company, 91);
  await createCustomer(client);

  assert.equal((await pullPage(client, cursor)).reset, false);
});
