import assert from 'node:assert/strict';
import { test } from 'node:test';

import { createApiClient, readBody } from '../../dev/testing/apiClient.js';
import {
  addMember,
  answerQuote,
  changeStatus,
  createCustomer,
  createOrder,
  createOrderInStatus,
  createReminder,
  createShop,
} from '../../dev/testing/factories.js';
import { setUpTestServer } from './support/testServer.js';

const server = await setUpTestServer();

const listTitles = (reminders) => reminders.map((reminder) => reminder.title);

async function listOwnTitles(client) {
  return listTitles((await readBody(client.get('/account/reminders'))).items);
}

test('POST /reminders stores a pending reminder of the caller', async () => {
  const { client, user } = await createShop();

  const { title, dueAt, done, createdBy } = await createReminder(client, {
    title: ' Call Elena ',
    dueAt: '2090-03-01T09:00:00-05:00',
  });

  assert.deepEqual([title, dueAt, done, createdBy], ['Call Elena', '2090-03-01T14:00:00.000Z', false, user.id]);
});

test('POST /reminders returns 422 for a blank title and a missing due time', async () => {
  const { client } = await createShop();

  const response = await client.post('/reminders', { title: '  ' });

  assert.equal(response.status, 422);
  assert.deepEqual(Object.keys(response.body.fieldErrors), ['title', 'dueAt']);
});

test('a reminder for an order is also linked to that order’s customer', async () => {
  const { client } = await createShop();
  const order = await createOrder(client);

  const { orderNumber, customerId, customerName } = await createReminder(client, { orderId: order.id });

  assert.deepEqual([orderNumber, customerId, customerName], [1, order.customerId, 'Marcus Webb']);
});

test('POST /reminders returns 422 when the customer is not the order’s', async () => {
  const { client } = await createShop();
  const link = { orderId: (await createOrder(client)).id, customerId: (await createCustomer(client)).id };

  await assert.rejects(createReminder(client, link), /returned 422/);
});

test('POST /reminders returns 404 for a link into another company', async () => {
  const { client } = await createShop();
  const foreignOrder = await createOrder((await createShop()).client);

  await assert.rejects(createReminder(client, { orderId: foreignOrder.id }), /returned 404/);
  await assert.rejects(createReminder(client, { customerId: foreignOrder.customerId }), /returned 404/);
});

test('PATCH /reminders/:id changes only the fields that it sends', async () => {
  const { client } = await createShop();
  const customer = await createCustomer(client);
  const { id } = await createReminder(client, { title: 'Call Elena', customerId: customer.id });

  const { title, done, customerId } = await readBody(client.patch(`/reminders/${id}`, { done: true }));

  assert.deepEqual([title, done, customerId], ['Call Elena', true, customer.id]);
});

test('linking a reminder to another order also changes its customer', async () => {
  const { client } = await createShop();
  const { id } = await createReminder(client, { orderId: (await createOrder(client)).id });
  const otherOrder = await createOrder(client);

  const reminder = await readBody(client.patch(`/reminders/${id}`, { orderId: otherOrder.id }));

  assert.equal(reminder.customerId, otherOrder.customerId);
});

test('PATCH /reminders/:id clears a link that is set to null', async () => {
  const { client } = await createShop();
  const { id } = await createReminder(client, { orderId: (await createOrder(client)).id });

  const reminder = await readBody(client.patch(`/reminders/${id}`, { orderId: null, customerId: null }));

  assert.deepEqual([reminder.orderId, reminder.customerId], [null, null]);
});

test('an older edit returns 409 with the winning reminder', async () => {
  const { client } = await createShop();
  const { id } = await createReminder(client, { title: 'Newer' });

  const response = await client.patch(`/reminders/${id}`, { title: 'Older', updatedAt: '2020-01-01T00:00:00Z' });

  assert.equal(response.status, 409);
  assert.equal(response.body.record.title, 'Newer');
});

test('GET /reminders pages through pending reminders by due time, and then done ones', async () => {
  const { client } = await createShop();
  await createReminder(client, { title: 'Done', dueAt: '2020-01-01T00:00:00Z', done: true });
  await createReminder(client, { title: 'Later', dueAt: '2090-02-01T00:00:00Z' });
  await createReminder(client, { title: 'Sooner', dueAt: '2090-01-01T00:00:00Z' });

  const firstPage = await readBody(client.get('/reminders?pageSize=2'));
  const secondPage = await readBody(client.get('/reminders').query({ pageSize: 2, cursor: firstPage.nextCursor }));

  assert.deepEqual([listTitles(firstPage.items), listTitles(secondPage.items)], [['Sooner', 'Later'], ['Done']]);
});

for (const [recordName, getPath] of Object.entries({
  'a reminder': (reminder) => `/reminders/${reminder.id}`,
  'its order': (reminder) => `/orders/${reminder.orderId}`,
  'its customer': (reminder) => `/customers/${reminder.customerId}`,
})) {
  test(`deleting ${recordName} lists the reminder in removedRecords`, async () => {
    const { client } = await createShop();
    const order = await changeStatus(client, await createOrder(client), 'cancelled');
    const reminder = await createReminder(client, { orderId: order.id });
    const { cursor } = await readBody(client.get('/sync'));

    await readBody(client.delete(getPath(reminder)));

    const { removedRecords } = await readBody(client.get('/sync').query({ cursor }));
    assert.deepEqual(
      removedRecords.filter(({ type }) => type === 'reminder'),
      [{ type: 'reminder', id: reminder.id }],
    );
  });
}

test('GET /sync splits 501 reminders into two pages', async () => {
  const { client, company } = await createShop();
  await server.services.database.execute(
    `WITH company AS (UPDATE companies SET sync_version = sync_version + 501 WHERE id = $1 RETURNING sync_version)
     INSERT INTO reminders (company_id, id, title, due_at, done, created_at, updated_at, sync_version)
     SELECT $1, gen_random_uuid(), 'Call', now(), false, now(), now(), sync_version - version_offset
     FROM company, generate_series(0, 500) AS version_offset`,
    [company.id],
  );

  const firstPage = await readBody(client.get('/sync'));
  const secondPage = await readBody(client.get('/sync').query({ cursor: firstPage.cursor }));

  assert.deepEqual([firstPage.reminders.length, secondPage.reminders.length], [500, 1]);
});

test('GET /account/reminders covers every company of the user, nearest first', async () => {
  const { client, accessToken } = await createShop({ plan: 'pro' });
  const branch = await readBody(client.post('/companies', { name: 'Branch' }));
  const branchClient = createApiClient({ accessToken, companyId: branch.id });
  await createReminder(client, { title: 'Main', dueAt: '2090-02-01T00:00:00Z' });
  await createReminder(branchClient, { title: 'Branch', dueAt: '2090-01-01T00:00:00Z' });

  assert.deepEqual(await listOwnTitles(client), ['Branch', 'Main']);
});

test('GET /account/reminders omits reminders that are done, long overdue or another user’s', async () => {
  const shop = await createShop();
  await createReminder(shop.client, { title: 'Pending' });
  await createReminder(shop.client, { done: true });
  await createReminder(shop.client, { dueAt: '2020-01-01T00:00:00Z' });
  await createReminder((await addMember(shop, 'manager')).client);

  assert.deepEqual(await listOwnTitles(shop.client), ['Pending']);
});

test('GET /account/reminders omits a company in which the user became staff', async () => {
  const shop = await createShop();
  const manager = await addMember(shop, 'manager');
  await createReminder(manager.client);

  await readBody(shop.client.patch(`/team/${manager.membership.id}`, { role: 'staff' }));

  assert.deepEqual(await listOwnTitles(manager.client), []);
});

test('answering a quote completes its follow-up reminder', async () => {
  const { client } = await createShop();
  const order = await createOrderInStatus(client, 'awaiting_approval');
  const { id } = await createReminder(client, { orderId: order.id, kind: 'quoteFollowUp' });

  await answerQuote(client, order);

  assert.equal((await client.get(`/reminders/${id}`)).body.done, true);
});

test('a future dueAt reopens a done reminder', async () => {
  const { client } = await createShop();
  const reminder = await createReminder(client, { done: true });

  const { done } = await readBody(client.patch(`/reminders/${reminder.id}`, { dueAt: '2091-01-01T09:00:00Z' }));

  assert.equal(done, false);
});

test('a past dueAt leaves a reminder done', async () => {
  const { client } = await createShop();
  const reminder = await createReminder(client, { done: true });

  const { done } = await readBody(client.patch(`/reminders/${reminder.id}`, { dueAt: '2020-01-01T09:00:00Z' }));

  assert.equal(done, true);
});

test('a postponement that was queued before the reminder was completed leaves it done', async () => {
  const { client } = await createShop();
  const { id, dueAt } = await createReminder(client, { updatedAt: '2026-01-01T09:00:00Z' });
  await readBody(client.patch(`/reminders/${id}`, { done: true }));
  const postponement = { dueAt: '2091-01-01T09:00:00Z', baseValues: { dueAt }, updatedAt: '2026-01-02T09:00:00Z' };

  assert.equal((await readBody(client.patch(`/reminders/${id}`, postponement))).done, true);
});
