import assert from 'node:assert/strict';
import { test } from 'node:test';

import { readBody } from '../../dev/testing/apiClient.js';
import { addMember, createOrder, createShop, getOrder } from '../../dev/testing/factories.js';
import { setUpSharedServer } from './support/sharedServer.js';

await setUpSharedServer();

const postNote = (client, order) => client.post('/notes', { orderId: order.id, text: 'Pads are worn' });

async function createAssignedOrder() {
  const shop = await createShop();
  const technician = await addMember(shop, 'staff');
  return { shop, technician, order: await createOrder(shop.client, { assignedTo: technician.user.id }) };
}

test('GET /notes lists an order’s notes with their author', async () => {
  const { shop, technician, order } = await createAssignedOrder();
  await readBody(postNote(technician.client, order));

  const { items } = await readBody(shop.client.get(`/notes?orderId=${order.id}`));

  assert.deepEqual(
    items.map(({ text, authorId }) => [text, authorId]),
    [['Pads are worn', technician.user.id]],
  );
});

test('staff can edit their own note', async () => {
  const { technician, order } = await createAssignedOrder();
  const { notes } = await readBody(postNote(technician.client, order));

  const response = await technician.client.patch(`/notes/${notes[0].id}`, { text: 'Rotors too' });

  assert.equal(response.body.notes[0].text, 'Rotors too');
});

test('staff cannot delete another author’s note', async () => {
  const { shop, technician, order } = await createAssignedOrder();
  const { notes } = await readBody(postNote(shop.client, order));

  assert.equal((await technician.client.delete(`/notes/${notes[0].id}`)).status, 403);
});

test('a note from the previous assignee is stored and returns 204', async () => {
  const { shop, technician, order } = await createAssignedOrder();
  await readBody(shop.client.patch(`/orders/${order.id}`, { assignedTo: null }));

  await postNote(technician.client, order).expect(204);

  assert.equal((await getOrder(shop.client, order)).notes.length, 1);
});

test('staff cannot add a note to an open order that was never assigned to them', async () => {
  const { shop, technician } = await createAssignedOrder();

  assert.equal((await postNote(technician.client, await createOrder(shop.client))).status, 404);
});
