// Writes that replace a typed value without editing it: deleting a photo, ending a hold and declining a line.

import assert from 'node:assert/strict';
import { test } from 'node:test';

import { readBody } from '../../dev/testing/apiClient.js';
import {
  addMember,
  answerQuote,
  changeStatus,
  createOrder,
  createOrderInStatus,
  createShop,
  sendQuote,
} from '../../dev/testing/factories.js';
import { addMedia } from '../../dev/testing/mediaFactories.js';
import { createQuotedOrder, createTwoLineOrder, editLine } from '../../dev/testing/quoteFactories.js';
import { setUpSharedServer } from './support/sharedServer.js';

await setUpSharedServer();

const HOLD = { holdReason: 'Caliper on order', holdUntil: null };

async function createTeam() {
  const owner = await createShop();
  return { owner: owner.client, manager: (await addMember(owner, 'manager')).client };
}

async function listLostValues(client) {
  const { lostEdits } = await readBody(client.get('/sync'));
  return lostEdits.map((lostEdit) => lostEdit.lostValues);
}

test('deleting a photo keeps an unseen caption for its author', async () => {
  const { owner, manager } = await createTeam();
  const { id } = await addMedia(owner, await createOrder(owner));
  await readBody(owner.patch(`/media/${id}`, { caption: 'Cracked boot' }));

  await readBody(manager.delete(`/media/${id}`, { baseValues: { caption: null } }));

  assert.deepEqual(await listLostValues(owner), [{ caption: 'Cracked boot' }]);
});

for (const [title, baseValues, expectedValues] of [
  ['keeps an unseen hold for its author', { holdReason: null, holdUntil: null }, [HOLD]],
  ['ends a seen hold without a lost edit', HOLD, []],
]) {
  test(`marking an order ready ${title}`, async () => {
    const { owner, manager } = await createTeam();
    const order = await createOrderInStatus(owner, 'in_progress');
    await readBody(owner.patch(`/orders/${order.id}`, HOLD));

    await changeStatus(manager, order, 'ready', { baseValues });

    assert.deepEqual(await listLostValues(owner), expectedValues);
  });
}

test('PATCH /orders/:id returns 409 for a hold on a ready order', async () => {
  const { client } = await createShop();
  const order = await createOrderInStatus(client, 'ready');

  const { status, body } = await client.patch(`/orders/${order.id}`, HOLD);

  assert.deepEqual([status, body.code], [409, 'conflict']);
});

test('two phones that record the same arrival have no conflict', async () => {
  const { owner, manager } = await createTeam();
  const { id } = await createOrder(owner, { arrivedAt: null });
  const buildArrival = () => ({ arrivedAt: new Date().toISOString(), baseValues: { arrivedAt: null } });
  await readBody(owner.patch(`/orders/${id}`, buildArrival()));

  await readBody(manager.patch(`/orders/${id}`, buildArrival()));

  assert.deepEqual(await listLostValues(owner), []);
});

for (const changes of [{ partNumber: 'WB-22' }, { jobName: 'Wipers' }]) {
  test(`declining a line keeps the ${Object.keys(changes)} that it got after the quote was sent`, async () => {
    const { owner, manager } = await createTeam();
    const order = await createQuotedOrder(owner);
    await editLine(owner, order.lines[1], changes);

    await answerQuote(manager, order, { declinedLineIds: [order.lines[1].id] });

    assert.deepEqual(await listLostValues(owner), [changes]);
  });
}

test('declining a line that was edited before the quote was sent makes no lost edit', async () => {
  const { owner, manager } = await createTeam();
  const order = await createTwoLineOrder(owner);
  await editLine(owner, order.lines[1], { partNumber: 'WB-22', unitCost: '12.50' });

  await answerQuote(manager, await sendQuote(owner, order), { declinedLineIds: [order.lines[1].id] });

  assert.deepEqual(await listLostValues(owner), []);
});
