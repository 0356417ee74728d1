// A queued write can arrive after other phones have continued with the order.

import assert from 'node:assert/strict';
import { test } from 'node:test';

import { readBody } from '../../dev/testing/apiClient.js';
import {
  addLine,
  addMember,
  answerQuote,
  changeStatus,
  createCustomer,
  createOrder,
  createOrderInStatus,
  createShop,
  getOrder,
} from '../../dev/testing/factories.js';
import { addMedia } from '../../dev/testing/mediaFactories.js';
import { createDraft, createQuotedOrder } from '../../dev/testing/quoteFactories.js';
import { setUpSharedServer } from './support/sharedServer.js';

await setUpSharedServer();

const getTimeHoursAgo = (hourCount) => new Date(Date.now() - hourCount * 3_600_000).toISOString();
const addNote = (client, order) => readBody(client.post('/notes', { orderId: order.id, text: 'Pads worn' }));

for (const [childName, addChild] of Object.entries({ line: addLine, note: addNote, photo: addMedia })) {
  test(`deleting an order conflicts with a ${childName} that was added later`, async () => {
    const { client } = await createShop();
    const order = await createOrder(client, { updatedAt: getTimeHoursAgo(2) });
    await addChild(client, order);

    const response = await client.delete(`/orders/${order.id}`, { updatedAt: getTimeHoursAgo(1) });

    assert.equal(response.body.code, 'conflict');
  });
}

test('an approval in person does not replace a quote that was answered later', async () => {
  const { client } = await createShop();
  const order = await answerQuote(client, await createQuotedOrder(client));
  const updatedAt = getTimeHoursAgo(1);
  const draft = await createDraft(client, order, { updatedAt });

  const response = await client.patch(`/quotes/${draft.id}`, { status: 'accepted', updatedAt });

  assert.equal(response.body.code, 'quote_replaced');
});

test('a step with requiresApproval fails without an accepted quote', async () => {
  const { client } = await createShop();
  const order = await createOrderInStatus(client, 'awaiting_approval');

  const step = { fromStatus: 'awaiting_approval', status: 'in_progress', requiresApproval: true };
  const response = await client.post(`/orders/${order.id}/status`, step);

  assert.equal(response.body.code, 'approval_required');
});

test('a step to a status that the order has left since then conflicts', async () => {
  const { client } = await createShop();
  const order = await changeStatus(client, await createOrderInStatus(client, 'ready'), 'in_progress');

  const step = { fromStatus: 'in_progress', status: 'ready', updatedAt: getTimeHoursAgo(1) };
  const response = await client.post(`/orders/${order.id}/status`, step);

  assert.equal(response.body.code, 'conflict');
});

async function createNoteOnReassignedOrder() {
  const shop = await createShop();
  const technician = await addMember(shop, 'staff');
  const order = await addNote(technician.client, await createOrder(shop.client, { assignedTo: technician.user.id }));
  await readBody(shop.client.patch(`/orders/${order.id}`, { assignedTo: null }));
  return { shop, order, patchNote: (fields) => technician.client.patch(`/notes/${order.notes[0].id}`, fields) };
}

test('a technician’s correction of a note is accepted after a reassignment', async () => {
  const { shop, order, patchNote } = await createNoteOnReassignedOrder();

  const response = await patchNote({ text: 'Rotors too' });

  assert.equal(response.status, 204);
  assert.equal((await getOrder(shop.client, order)).notes[0].text, 'Rotors too');
});

test('a conflict on that note does not reveal the reassigned order', async () => {
  const { patchNote } = await createNoteOnReassignedOrder();

  const { body } = await patchNote({ text: 'Rotors too', updatedAt: getTimeHoursAgo(1) });

  assert.deepEqual([body.code, body.record], ['conflict', null]);
});

test('an edit that stored nothing can be sent again with the same Idempotency-Key', async () => {
  const { client } = await createShop();
  const { id } = await createCustomer(client);
  const sendEdit = (updatedAt) =>
    client.patch(`/customers/${id}`, { notes: 'Texts', updatedAt }).set('Idempotency-Key', 'edit');
  const refusal = await sendEdit(getTimeHoursAgo(1));

  const { status, body } = await sendEdit(new Date().toISOString());

  assert.deepEqual([refusal.status, status, body.notes], [409, 200, 'Texts']);
});
