import assert from 'node:assert/strict';
import { test } from 'node:test';

import { getApprovalStates, pickFields } from '@hoistbook/domain';

import { readBody } from '../../dev/testing/apiClient.js';
import {
  addLine,
  addMember,
  advanceOrder,
  answerQuote,
  createOrder,
  createOrderInStatus,
  createShop,
  createVehicle,
  getOrder,
  sendQuote,
} from '../../dev/testing/factories.js';
import {
  createDraft,
  createOrderWithDeclinedWipers,
  createQuotedOrder,
  createRevisedTireOrder,
  createTwoLineOrder,
  editLine,
  WIPER_LINE,
} from '../../dev/testing/quoteFactories.js';
import { setUpSharedServer } from './support/sharedServer.js';

await setUpSharedServer();

const HOUR_MS = 60 * 60 * 1000;
const SIGNATURE_PATH = 'M10 10L20.5 30';

const getTimeInHours = (hourCount) => new Date(Date.now() + hourCount * HOUR_MS).toISOString();

async function listDeclinedWork(client, { vehicleId }) {
  const { declinedLines } = await readBody(client.get(`/vehicles/${vehicleId}`));
  return declinedLines.map(({ qty, description }) => `${qty} ${description}`);
}

async function createOrderWithDeclinedTires(client) {
  const order = await createRevisedTireOrder(client);
  return answerQuote(client, order, { declinedLineIds: [order.lines[0].id] });
}

test('taking only the alignment of a revision with 4 tires approves 300.00', async () => {
  const { client } = await createShop();

  const { lines, total, events } = await createOrderWithDeclinedTires(client);

  assert.deepEqual([lines[0].qty, total, events.at(-1).eventPayload.approvedTotal], ['2', '300.00', '300.00']);
});

test('the 2 declined tires are kept for the next visit', async () => {
  const { client } = await createShop();

  const order = await advanceOrder(client, await createOrderWithDeclinedTires(client), 'delivered');

  assert.deepEqual(await listDeclinedWork(client, order), ['2 Tires']);
});

test('declining an unchanged approved line returns 422 and keeps the line', async () => {
  const { client } = await createShop();
  const order = await addLine(client, await createOrderInStatus(client, 'in_progress'), WIPER_LINE);
  const { quotes, lines } = await sendQuote(client, order);

  const response = await client.patch(`/quotes/${quotes[1].id}`, {
    status: 'accepted',
    declinedLineIds: [lines[0].id],
  });

  assert.equal(response.status, 422);
  assert.deepEqual((await getOrder(client, order)).lines, lines);
});

test('a declined line that was edited after the quote is not deleted', async () => {
  const { client } = await createShop();
  const order = await createQuotedOrder(client);
  await editLine(client, order.lines[1], { unitPrice: '18.00' });

  const { lines } = await answerQuote(client, order, { declinedLineIds: [order.lines[1].id] });

  assert.equal(lines[1].unitPrice, '18.00');
});

test('accepting a draft whose work changed at the same total returns 409', async () => {
  const { client } = await createShop();
  const order = await createTwoLineOrder(client);
  const draft = await createDraft(client, order);
  await editLine(client, order.lines[0], { description: 'Coolant flush' });

  const { status, body } = await client.patch(`/quotes/${draft.id}`, {
    status: 'accepted',
    expectedLines: order.lines,
  });

  assert.deepEqual([status, body.code], [409, 'total_changed']);
});

test('after declined labor, the order and the approval have the same shop supplies', async () => {
  const { client } = await createShop({ suppliesRate: '0.1', suppliesCap: '20.00' });
  const order = await createOrder(client);
  await addLine(client, order, { kind: 'labor', description: 'Alignment', unitPrice: '80.00' });
  const { lines } = await addLine(client, order, { kind: 'labor', description: 'Clutch', unitPrice: '400.00' });

  const { total, events } = await answerQuote(client, await sendQuote(client, order), {
    declinedLineIds: [lines.at(-1).id],
  });

  assert.deepEqual([total, events.at(-1).eventPayload.approvedTotal], ['88.00', '88.00']);
});

test('sending a quote clears Found more work', async () => {
  const { client } = await createShop();
  const order = await createTwoLineOrder(client);
  await readBody(client.post(`/orders/${order.id}/ready-for-quote`));

  assert.equal((await sendQuote(client, order)).foundWorkAt, null);
});

for (const [answer, expectedState] of [
  [null, 'unapproved'],
  [{ status: 'rejected' }, 'rejected'],
]) {
  test(`a technician’s order gives the state ${expectedState} for the new line of a revision`, async () => {
    const shop = await createShop();
    const staff = await addMember(shop, 'staff');
    const order = await createOrderInStatus(shop.client, 'in_progress', { assignedTo: staff.user.id });
    const revisedOrder = await sendQuote(shop.client, await addLine(shop.client, order, WIPER_LINE));
    if (answer) {
      await answerQuote(shop.client, revisedOrder, answer);
    }

    const states = getApprovalStates(await getOrder(staff.client, order));

    assert.deepEqual([...states.values()], ['approved', expectedState]);
  });
}

test('a technician’s quotes have no approver, contact, signature or cost', async () => {
  const shop = await createShop();
  const staff = await addMember(shop, 'staff');
  const order = await addLine(shop.client, await createOrder(shop.client, { assignedTo: staff.user.id }), {
    unitCost: '61.17',
  });
  const approval = { approvedByName: 'Dana', approvalContact: '555-0177', signaturePath: SIGNATURE_PATH };
  await answerQuote(shop.client, await sendQuote(shop.client, order), approval);
  await createDraft(shop.client, order);

  const { quotes } = await getOrder(staff.client, order);

  assert.doesNotMatch(JSON.stringify(quotes), /Dana|555-0177|M10 10|unitCost/);
});

test('an approval stores its contact, its signature and an earlier time', async () => {
  const { client } = await createShop();
  const order = await sendQuote(client, await createTwoLineOrder(client, { updatedAt: getTimeInHours(-3) }));
  const approval = { approvalContact: '555-0177', signaturePath: SIGNATURE_PATH, approvedAt: getTimeInHours(-1) };

  const { quotes } = await answerQuote(client, order, approval);

  assert.deepEqual(pickFields(quotes[0], Object.keys(approval)), approval);
});

test('correcting the time of an approval changes only that, and keeps the earlier time in the timeline', async () => {
  const { client } = await createShop();
  const order = await sendQuote(client, await createTwoLineOrder(client, { updatedAt: getTimeInHours(-3) }));
  const [quote] = (await answerQuote(client, order)).quotes;
  const approvedAt = getTimeInHours(-1);

  const { quotes, events } = await readBody(client.patch(`/quotes/${quote.id}`, { approvedAt }));

  assert.deepEqual(quotes[0], { ...quote, approvedAt });
  assert.equal(events.at(-1).eventPayload.previousApprovedAt, quote.approvedAt);
});

test('an approval time in the future returns 422', async () => {
  const { client } = await createShop();
  const { quotes } = await createOrderWithDeclinedWipers(client);

  const { body } = await client.patch(`/quotes/${quotes[0].id}`, { approvedAt: getTimeInHours(1) });

  assert.deepEqual(body.fieldErrors, { approvedAt: 'Choose a time that has already passed.' });
});

test('the time of an approval that a receipt prints cannot be corrected', async () => {
  const { client } = await createShop();
  const { quotes, openedAt } = await createOrderInStatus(client, 'delivered');

  const { status, body } = await client.patch(`/quotes/${quotes[0].id}`, { approvedAt: openedAt });

  assert.deepEqual([status, body.code], [409, 'order_locked']);
});

test('DELETE /quotes/:id discards a draft and keeps the lines', async () => {
  const { client } = await createShop();
  const draft = await createDraft(client, await createTwoLineOrder(client));

  const { quotes, total } = await readBody(client.delete(`/quotes/${draft.id}`));

  assert.deepEqual([quotes, total], [[], '130.00']);
});

test('DELETE /quotes/:id returns 409 for a numbered quote', async () => {
  const { client } = await createShop();
  const { quotes } = await createQuotedOrder(client);

  const { status, body } = await client.delete(`/quotes/${quotes[0].id}`);

  assert.deepEqual([status, body.code], [409, 'quote_frozen']);
});

function patchDeclinedLines(client, { vehicleId, quotes: [quote] }, isDismissed) {
  const body = { quoteId: quote.id, lineIds: quote.declinedLineIds, isDismissed };
  return client.patch(`/vehicles/${vehicleId}/declined-lines`, body);
}

test('dismissed work stays dismissed when its order is delivered', async () => {
  const { client } = await createShop();
  const order = await createOrderWithDeclinedWipers(client);
  await readBody(patchDeclinedLines(client, order, true));

  await advanceOrder(client, order, 'delivered');

  assert.deepEqual(await listDeclinedWork(client, order), []);
});

test('dismissed work can be offered again', async () => {
  const { client } = await createShop();
  const order = await createOrderWithDeclinedWipers(client);
  await readBody(patchDeclinedLines(client, order, true));

  await readBody(patchDeclinedLines(client, order, false));

  assert.deepEqual(await listDeclinedWork(client, order), ['1 Wiper blades']);
});

test('dismissing the work of another vehicle returns 422', async () => {
  const { client } = await createShop();
  const { quotes } = await createOrderWithDeclinedWipers(client);
  const { id: vehicleId } = await createVehicle(client);

  const { body } = await patchDeclinedLines(client, { vehicleId, quotes }, true);

  assert.deepEqual(body.fieldErrors, { quoteId: 'This quote is for another vehicle.' });
});

test('the vehicle’s declined work has the cost of a declined part', async () => {
  const { client } = await createShop();
  const order = await createQuotedOrder(client);
  await editLine(client, order.lines[1], { unitCost: '12.50' });

  await answerQuote(client, order, { declinedLineIds: [order.lines[1].id] });

  const { declinedLines } = await readBody(client.get(`/vehicles/${order.vehicleId}`));
  assert.equal(declinedLines[0].unitCost, '12.50');
});
