import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';

import { readBody } from '../../dev/testing/apiClient.js';
import {
  addLine,
  addMember,
  advanceOrder,
  answerQuote,
  changeStatus,
  createOrder,
  createShop,
  getOrder,
  sendQuote,
} from '../../dev/testing/factories.js';
import {
  createDraft,
  createOrderWithDeclinedWipers,
  createQuotedOrder,
  createTwoLineOrder,
  WIPER_LINE,
} from '../../dev/testing/quoteFactories.js';
import { setUpSharedServer } from './support/sharedServer.js';

await setUpSharedServer();

const PHONE_APPROVAL = { status: 'accepted', approvedByName: 'Dana Webb', approvalMethod: 'phone' };
const COUNTER_APPROVAL = { ...PHONE_APPROVAL, approvalMethod: 'in_person' };

function patchQuote(client, quote, body) {
  return client.patch(`/quotes/${quote.id}`, body);
}

async function listDeclinedDescriptions(client, { vehicleId }) {
  const { declinedLines } = await readBody(client.get(`/vehicles/${vehicleId}`));
  return declinedLines.map((line) => line.description);
}

test('accepting records who approved and how, and who took the answer', async () => {
  const { client, user } = await createShop();

  const { quotes, events } = await answerQuote(client, await createQuotedOrder(client), PHONE_APPROVAL);

  const { status, approvedByName, approvalMethod } = quotes[0];
  assert.deepEqual({ status, approvedByName, approvalMethod }, PHONE_APPROVAL);
  assert.deepEqual([events.at(-1).eventType, events.at(-1).actorId], ['quote_accepted', user.id]);
});

test('a declined line leaves the order and stays on the quote', async () => {
  const { client } = await createShop();

  const { lines, total, quotes } = await createOrderWithDeclinedWipers(client);

  assert.deepEqual([lines.length, total], [1, '100.00']);
  assert.deepEqual([quotes[0].lines.length, quotes[0].total], [2, '130.00']);
});

test('a line that is named twice is declined once', async () => {
  const { client } = await createShop();
  const order = await createQuotedOrder(client);
  const { id } = order.lines[1];

  const { quotes } = await answerQuote(client, order, { declinedLineIds: [id, id] });

  assert.deepEqual(quotes[0].declinedLineIds, [id]);
});

test('a line that was added after the quote cannot be declined', async () => {
  const { client } = await createShop();
  const { quotes, lines } = await addLine(client, await createQuotedOrder(client));

  const { body } = await patchQuote(client, quotes[0], { ...PHONE_APPROVAL, declinedLineIds: [lines[2].id] });

  assert.deepEqual(body.fieldErrors, { declinedLineIds: 'A declined line isn’t on this quote.' });
});

test('an acceptance cannot decline every line', async () => {
  const { client } = await createShop();
  const { quotes, lines } = await createQuotedOrder(client);
  const declinedLineIds = lines.map((line) => line.id);

  const { body } = await patchQuote(client, quotes[0], { ...PHONE_APPROVAL, declinedLineIds });

  assert.deepEqual(body.fieldErrors, { declinedLineIds: 'Keep at least one line, or mark the quote rejected.' });
});

for (const [title, answer, fieldName] of [
  ['an empty body', {}, 'status'],
  ['a status that is not an answer', { status: 'sent' }, 'status'],
  ['an answer together with a validity date', { status: 'accepted', validUntil: '2999-01-01' }, 'status'],
  ['an unknown approval method', { status: 'accepted', approvalMethod: 'fax' }, 'approvalMethod'],
  ['declined lines on a rejection', { status: 'rejected', declinedLineIds: [randomUUID()] }, 'declinedLineIds'],
]) {
  test(`PATCH /quotes/:id returns 422 for ${title}`, async () => {
    const { client } = await createShop();
    const { quotes } = await createQuotedOrder(client);

    const { status, body } = await patchQuote(client, quotes[0], answer);

    assert.deepEqual([status, Object.keys(body.fieldErrors)], [422, [fieldName]]);
  });
}

test('repeating an acceptance keeps the first record', async () => {
  const { client } = await createShop();
  const order = await answerQuote(client, await createQuotedOrder(client), PHONE_APPROVAL);

  const repeatedOrder = await answerQuote(client, order, COUNTER_APPROVAL);

  assert.deepEqual(repeatedOrder, order);
});

for (const status of ['accepted', 'rejected']) {
  test(`a partly accepted quote cannot be changed to wholly ${status}`, async () => {
    const { client } = await createShop();
    const { quotes } = await createOrderWithDeclinedWipers(client);

    const response = await patchQuote(client, quotes[0], { status });

    assert.deepEqual([response.status, response.body.code], [409, 'quote_answered']);
  });
}

test('a replaced quote cannot be accepted', async () => {
  const { client } = await createShop();
  const { quotes } = await sendQuote(client, await createQuotedOrder(client));

  const { status, body } = await patchQuote(client, quotes[0], PHONE_APPROVAL);

  assert.deepEqual([status, body.code], [409, 'quote_replaced']);
});

test('rejecting a revision leaves the earlier approval unchanged', async () => {
  const { client } = await createShop();
  const approvedOrder = await answerQuote(client, await createQuotedOrder(client), PHONE_APPROVAL);
  const revisedOrder = await sendQuote(client, await addLine(client, approvedOrder));

  const { quotes } = await answerQuote(client, revisedOrder, { status: 'rejected' });

  assert.deepEqual(quotes[0], approvedOrder.quotes[0]);
  assert.equal(quotes[1].status, 'rejected');
});

test('accepting a draft numbers and freezes it', async () => {
  const { client } = await createShop();
  const draft = await createDraft(client, await createTwoLineOrder(client));

  const order = await readBody(patchQuote(client, draft, { ...COUNTER_APPROVAL, expectedTotal: '130.00' }));

  const { number, status, total, snapshot } = (await addLine(client, order)).quotes[0];
  assert.deepEqual([number, status, total, snapshot.shop.name], ['Q-000001', 'accepted', '130.00', 'Test Motors']);
});

test('a retried in-person approval takes one number', async () => {
  const { client } = await createShop();
  const draft = await createDraft(client, await createTwoLineOrder(client));

  await Promise.all([1, 2].map(() => readBody(patchQuote(client, draft, COUNTER_APPROVAL))));

  assert.equal((await createQuotedOrder(client)).quotes[0].number, 'Q-000002');
});

test('an in-person approval of a total that has since changed is refused', async () => {
  const { client } = await createShop();
  const order = await createTwoLineOrder(client);
  const draft = await createDraft(client, order);
  await addLine(client, order);

  const { status, body } = await patchQuote(client, draft, { ...COUNTER_APPROVAL, expectedTotal: '130.00' });

  assert.deepEqual([status, body.code, body.record.id], [409, 'total_changed', order.id]);
});

test('a refused in-person approval takes no number and replaces no quote', async () => {
  const { client } = await createShop();
  const order = await createQuotedOrder(client);
  const draft = await createDraft(client, order);

  await patchQuote(client, draft, { ...COUNTER_APPROVAL, declinedLineIds: [randomUUID()] });

  assert.deepEqual(
    (await getOrder(client, order)).quotes.map((quote) => quote.status),
    ['sent', 'draft'],
  );
  assert.equal((await createQuotedOrder(client)).quotes[0].number, 'Q-000002');
});

test('a draft cannot be rejected', async () => {
  const { client } = await createShop();
  const draft = await createDraft(client, await createTwoLineOrder(client));

  const { status, body } = await patchQuote(client, draft, { status: 'rejected' });

  assert.deepEqual([status, body.code], [409, 'quote_required']);
});

test('the quote of a cancelled order cannot be accepted', async () => {
  const { client } = await createShop();
  const { quotes } = await changeStatus(client, await createQuotedOrder(client), 'cancelled');

  const { status, body } = await patchQuote(client, quotes[0], PHONE_APPROVAL);

  assert.deepEqual([status, body.code], [409, 'order_locked']);
});

test('the lines of a rejected quote reach other phones on the vehicle', async () => {
  const { client } = await createShop();
  const order = await createQuotedOrder(client);
  const { cursor } = await readBody(client.get('/sync'));

  await answerQuote(client, order, { status: 'rejected' });

  const { vehicles } = await readBody(client.get('/sync').query({ cursor }));
  assert.deepEqual(
    vehicles[0].declinedLines.map((line) => line.description),
    ['Front brake pads', 'Wiper blades'],
  );
});

test('a declined line stays on the vehicle after its order is delivered', async () => {
  const { client } = await createShop();

  const order = await advanceOrder(client, await createOrderWithDeclinedWipers(client), 'delivered');

  assert.deepEqual(await listDeclinedDescriptions(client, order), ['Wiper blades']);
});

test('a declined line leaves the vehicle when it is delivered without a new quote', async () => {
  const { client } = await createShop();
  const order = await advanceOrder(client, await createOrderWithDeclinedWipers(client), 'ready');

  await advanceOrder(client, await addLine(client, order, WIPER_LINE), 'delivered');

  assert.deepEqual(await listDeclinedDescriptions(client, order), []);
});

test('a declined line that a later order approved returns when that order is cancelled', async () => {
  const { client } = await createShop();
  const { vehicleId, customerId } = await createOrderWithDeclinedWipers(client);
  const laterOrder = await createOrder(client, { vehicle: { id: vehicleId, customerId } });
  const approvedOrder = await advanceOrder(client, await addLine(client, laterOrder, WIPER_LINE), 'in_progress');
  assert.deepEqual(await listDeclinedDescriptions(client, laterOrder), []);

  await changeStatus(client, approvedOrder, 'cancelled');

  assert.deepEqual(await listDeclinedDescriptions(client, laterOrder), ['Wiper blades']);
});

test('staff get no declined lines', async () => {
  const shop = await createShop();
  const staff = await addMember(shop, 'staff');

  const order = await createOrderWithDeclinedWipers(shop.client);

  assert.deepEqual(await listDeclinedDescriptions(staff.client, order), []);
});
