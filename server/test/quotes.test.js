import assert from 'node:assert/strict';
import { test } from 'node:test';

import { readBody } from '../../dev/testing/apiClient.js';
import {
  addLine,
  addMember,
  changeStatus,
  createOrder,
  createShop,
  getOrder,
  sendQuote,
  setPlan,
} from '../../dev/testing/factories.js';
import { createDraft, createQuotedOrder, createTwoLineOrder } from '../../dev/testing/quoteFactories.js';
import { setUpTestServer } from './support/testServer.js';

await setUpTestServer();

/** Freezes the server's clock at `time` for the rest of the test. */
function createLosAngelesShop(context, time) {
  context.mock.timers.enable({ apis: ['Date'], now: Date.parse(time) });
  return createShop({ timeZone: 'America/Los_Angeles', quoteValidityDays: 10 });
}

async function getNextQuoteNo({ client, company }) {
  const { nextQuoteNo } = await readBody(client.get(`/companies/${company.id}`));
  return nextQuoteNo;
}

test('a draft has no number and follows the lines of its order', async () => {
  const { client } = await createShop();
  const order = await createTwoLineOrder(client);
  await createDraft(client, order);

  const [draft] = (await addLine(client, order)).quotes;

  assert.deepEqual([draft.status, draft.number, draft.lines.length, draft.total], ['draft', null, 3, '230.00']);
});

test('a draft is valid for the company’s number of days, counted from its local date', async (context) => {
  const { client } = await createLosAngelesShop(context, '2027-03-01T23:30:00-08:00');

  const draft = await createDraft(client, await createOrder(client));

  assert.equal(draft.validUntil, '2027-03-11');
});

test('a validity date saved three times in Los Angeles is unchanged, and valid at 23:30 that day', async (context) => {
  const { client } = await createLosAngelesShop(context, '2027-03-01T23:30:00-08:00');
  let draft = await createDraft(client, await createTwoLineOrder(client), { validUntil: '2027-03-01' });
  for (let saveCount = 0; saveCount < 3; saveCount += 1) {
    [draft] = (await readBody(client.patch(`/quotes/${draft.id}`, { validUntil: draft.validUntil }))).quotes;
  }

  const [quote] = (await readBody(client.post(`/quotes/${draft.id}/send`))).quotes;

  assert.deepEqual([quote.validUntil, quote.status], ['2027-03-01', 'sent']);
});

test('a quote expires at the company’s midnight and can no longer be accepted', async (context) => {
  const { client } = await createLosAngelesShop(context, '2027-03-01T23:55:00-08:00');
  const [quote] = (await createQuotedOrder(client, { validUntil: '2027-03-01' })).quotes;
  context.mock.timers.setTime(Date.parse('2027-03-02T00:00:00-08:00'));

  const { status, body } = await client.patch(`/quotes/${quote.id}`, { status: 'accepted' });

  assert.deepEqual([status, body.code, body.record.quotes[0].status], [409, 'quote_expired', 'expired']);
});

test('an acceptance that was queued before the expiry is recorded with its own time', async (context) => {
  const { client } = await createLosAngelesShop(context, '2027-03-01T23:55:00-08:00');
  const [{ id }] = (await createQuotedOrder(client, { validUntil: '2027-03-01' })).quotes;
  context.mock.timers.setTime(Date.parse('2027-03-02T00:05:00-08:00'));

  const answer = { status: 'accepted', updatedAt: '2027-03-01T23:58:00-08:00' };
  const [quote] = (await readBody(client.patch(`/quotes/${id}`, answer))).quotes;

  assert.deepEqual([quote.status, quote.approvedAt], ['accepted', '2027-03-02T07:58:00.000Z']);
});

test('sending a draft whose validity date has passed is refused and takes no number', async (context) => {
  const shop = await createLosAngelesShop(context, '2027-03-01T23:55:00-08:00');
  const draft = await createDraft(shop.client, await createTwoLineOrder(shop.client), { validUntil: '2027-03-01' });
  context.mock.timers.setTime(Date.parse('2027-03-02T00:05:00-08:00'));

  const { status, body } = await shop.client.post(`/quotes/${draft.id}/send`);

  assert.deepEqual([status, Object.keys(body.fieldErrors)], [422, ['validUntil']]);
  assert.equal(await getNextQuoteNo(shop), 1);
});

for (const validUntil of ['2020-01-01', '2999-02-30', 'next week']) {
  test(`a draft cannot be given the validity date "${validUntil}"`, async () => {
    const { client } = await createShop();
    const { id, orderId } = await createDraft(client, await createOrder(client));

    const createResponse = await client.post('/quotes', { orderId, validUntil });
    const updateResponse = await client.patch(`/quotes/${id}`, { validUntil });

    assert.deepEqual(Object.keys(createResponse.body.fieldErrors), ['validUntil']);
    assert.deepEqual(Object.keys(updateResponse.body.fieldErrors), ['validUntil']);
  });
}

test('PATCH /quotes/:id changes the validity date of a draft', async () => {
  const { client } = await createShop();
  const draft = await createDraft(client, await createOrder(client));

  const { quotes } = await readBody(client.patch(`/quotes/${draft.id}`, { validUntil: '2999-01-01' }));

  assert.equal(quotes[0].validUntil, '2999-01-01');
});

test('the validity date of a sent quote is frozen', async () => {
  const { client } = await createShop();
  const [quote] = (await createQuotedOrder(client)).quotes;

  const { status, body } = await client.patch(`/quotes/${quote.id}`, { validUntil: '2999-01-01' });

  assert.deepEqual([status, body.code], [409, 'quote_frozen']);
});

test('concurrent sends of different quotes get consecutive numbers', async () => {
  const { client } = await createShop();

  const orders = await Promise.all(Array.from({ length: 4 }, () => createQuotedOrder(client)));

  const numbers = orders.map((order) => order.quotes[0].number).sort();
  assert.deepEqual(numbers, ['Q-000001', 'Q-000002', 'Q-000003', 'Q-000004']);
});

test('repeated sends of one quote take one number', async () => {
  const shop = await createShop();
  const draft = await createDraft(shop.client, await createTwoLineOrder(shop.client));

  const orders = await Promise.all([1, 2, 3].map(() => readBody(shop.client.post(`/quotes/${draft.id}/send`))));

  assert.deepEqual(
    orders.map((order) => order.quotes[0].number),
    ['Q-000001', 'Q-000001', 'Q-000001'],
  );
  assert.equal(await getNextQuoteNo(shop), 2);
});

test('sending with a stale total is refused and takes no number', async () => {
  const shop = await createShop();
  const draft = await createDraft(shop.client, await createTwoLineOrder(shop.client));

  const { status, body } = await shop.client.post(`/quotes/${draft.id}/send`, { expectedTotal: '100.00' });

  assert.deepEqual([status, body.code, body.record.total], [409, 'total_changed', '130.00']);
  assert.equal(await getNextQuoteNo(shop), 1);
});

test('sending without lines is refused and takes no number', async () => {
  const shop = await createShop();
  const draft = await createDraft(shop.client, await createOrder(shop.client));

  const { status, body } = await shop.client.post(`/quotes/${draft.id}/send`);

  assert.deepEqual([status, body.code], [409, 'lines_required']);
  assert.equal(await getNextQuoteNo(shop), 1);
});

test('sending on a cancelled order is refused and takes no number', async () => {
  const shop = await createShop();
  const order = await createTwoLineOrder(shop.client);
  const draft = await createDraft(shop.client, order);
  await changeStatus(shop.client, order, 'cancelled');

  const { status, body } = await shop.client.post(`/quotes/${draft.id}/send`);

  assert.deepEqual([status, body.code], [409, 'order_locked']);
  assert.equal(await getNextQuoteNo(shop), 1);
});

test('sending in a read-only company is refused and takes no number', async () => {
  const shop = await createShop();
  const draft = await createDraft(shop.client, await createTwoLineOrder(shop.client));
  await setPlan(shop, 'basic', 'expired');

  const { status, body } = await shop.client.post(`/quotes/${draft.id}/send`);

  assert.deepEqual([status, body.limit], [402, 'read_only']);
  assert.equal(await getNextQuoteNo(shop), 1);
});

test('no later edit to the shop, customer, vehicle, order or lines changes a sent quote', async () => {
  const { client, company } = await createShop({ quoteTerms: 'We call first.' });
  const order = await createQuotedOrder(client);

  await readBody(
    client.patch(`/companies/${company.id}`, { name: 'Other Motors', currency: 'EUR', quoteTerms: 'No.' }),
  );
  await readBody(client.patch(`/customers/${order.customerId}`, { name: 'Nora Fitzgerald' }));
  await readBody(client.patch(`/vehicles/${order.vehicleId}`, { plate: 'NEW-1' }));
  await readBody(client.patch(`/orders/${order.id}`, { complaint: 'Oil change' }));
  await readBody(client.patch(`/orders/${order.id}/lines/${order.lines[0].id}`, { unitPrice: '999.00' }));
  await readBody(client.delete(`/orders/${order.id}/lines/${order.lines[1].id}`));

  assert.deepEqual((await getOrder(client, order)).quotes, order.quotes);
});

test('a revision gets a new number, and the unanswered quote stays readable as replaced', async () => {
  const { client } = await createShop();
  const order = await addLine(client, await createQuotedOrder(client));

  const { quotes } = await sendQuote(client, order);

  assert.deepEqual(
    quotes.map(({ number, status, total }) => [number, status, total]),
    [
      ['Q-000001', 'replaced', '130.00'],
      ['Q-000002', 'sent', '230.00'],
    ],
  );
});

test('a draft revision does not replace the sent quote', async () => {
  const { client } = await createShop();
  const order = await createQuotedOrder(client);

  await createDraft(client, order);

  assert.equal((await getOrder(client, order)).quotes[0].status, 'sent');
});

async function listWriteStatuses(client, draft) {
  const responses = await Promise.all([
    client.post('/quotes', { orderId: draft.orderId }),
    client.post(`/quotes/${draft.id}/send`),
    client.patch(`/quotes/${draft.id}`, { status: 'accepted' }),
  ]);
  return responses.map((response) => response.status);
}

test('staff cannot create, send or answer a quote, even on their own order', async () => {
  const shop = await createShop();
  const staff = await addMember(shop, 'staff');
  const draft = await createDraft(shop.client, await createTwoLineOrder(shop.client, { assignedTo: staff.user.id }));

  assert.deepEqual(await listWriteStatuses(staff.client, draft), [403, 403, 403]);
});

test('another company cannot create, send or answer a quote', async () => {
  const { client } = await createShop();
  const otherShop = await createShop();
  const draft = await createDraft(client, await createTwoLineOrder(client));

  assert.deepEqual(await listWriteStatuses(otherShop.client, draft), [404, 404, 404]);
});
