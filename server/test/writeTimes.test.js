import assert from 'node:assert/strict';
import { test } from 'node:test';

import { readBody } from '../../dev/testing/apiClient.js';
import {
  addLine,
  addPayment,
  answerQuote,
  changeStatus,
  createOrderInStatus,
  createShop,
  getOrder,
} from '../../dev/testing/factories.js';
import { buildMedia } from '../../dev/testing/mediaFactories.js';
import { addCredit } from '../../dev/testing/receiptFactories.js';
import { setUpSharedServer } from './support/sharedServer.js';

await setUpSharedServer();

const updatedAt = '2001-01-01T00:00:00.000Z';

async function voidNewPayment(client, order) {
  const { payments } = await addPayment(client, order);
  await readBody(client.post(`/payments/${payments[0].id}/void`, { updatedAt }));
}

async function approveNewQuote(client, order) {
  await answerQuote(client, await readBody(client.post('/quotes', { orderId: order.id, updatedAt })), { updatedAt });
}

for (const [description, sendWrite] of [
  ['a cancellation', (client, order) => changeStatus(client, order, 'cancelled', { updatedAt })],
  ['a payment', (client, order) => addPayment(client, order, { updatedAt })],
  ['a payment with paidAt', (client, order) => addPayment(client, order, { paidAt: updatedAt })],
  ['a void of a payment', voidNewPayment],
  ['a write-off', (client, order) => addCredit(client, order, { updatedAt })],
  ['a line', (client, order) => addLine(client, order, { updatedAt })],
  ['an approval', approveNewQuote],
  ['a note', (client, { id }) => readBody(client.post('/notes', { orderId: id, text: 'Pads worn', updatedAt }))],
  ['a photo', (client, { id }) => readBody(client.post(`/orders/${id}/media`, { ...buildMedia(), updatedAt }))],
  ['found work', (client, { id }) => readBody(client.post(`/orders/${id}/ready-for-quote`, { updatedAt }))],
]) {
  test(`${description} is not dated before its order`, async () => {
    const { client } = await createShop();
    const order = await createOrderInStatus(client, 'diagnosing');

    await sendWrite(client, order);

    // `updatedAt` keeps the sent value, because it decides conflicts.
    assert.equal(JSON.stringify(await getOrder(client, order)).match(/"(?!updatedAt)\w+":"2001-/g), null);
  });
}
