// A write builds its response without reading the order again. A phone keeps that copy, so it must equal the stored one.

import assert from 'node:assert/strict';
import { test } from 'node:test';

import { readBody } from '../../dev/testing/apiClient.js';
import { addLine, createOrder, createShop, getOrder } from '../../dev/testing/factories.js';
import { createDraft, editLine } from '../../dev/testing/quoteFactories.js';
import { routes } from '../src/routes/index.js';
import { createCaseContext, ROUTE_CASES, sendCaseRequest } from './support/routeCases.js';
import { setUpSharedServer } from './support/sharedServer.js';

await setUpSharedServer();

for (const { method, path } of routes.filter((definition) => definition.presentRecord)) {
  const route = `${method.toUpperCase()} ${path}`;
  const [, access, prepareRequest] = ROUTE_CASES.find(([name]) => name === route);

  for (const role of access === 'members' ? ['owner', 'staff'] : ['owner']) {
    test(`${route} returns the order as the role ${role} reads it`, async () => {
      const shop = await createCaseContext();
      const { client } = role === 'staff' ? shop.technician : shop;

      const order = await readBody(sendCaseRequest(client, route, await prepareRequest(shop)));

      assert.deepEqual(order, await getOrder(client, order));
    });
  }
}

test('a line that was added offline is returned in its stored position, and so is its event', async () => {
  const { client } = await createShop();
  const { id } = await addLine(client, await createOrder(client, { updatedAt: '2026-05-02T10:00:00Z' }));

  const order = await addLine(client, { id }, { description: 'Wiper blades', updatedAt: '2026-05-02T11:00:00Z' });

  assert.deepEqual(order, await getOrder(client, order));
});

test('an edit of labor returns the shop supplies and the draft as they are stored', async () => {
  const { client } = await createShop({ suppliesRate: '0.05' });
  const { id, lines } = await addLine(client, await createOrder(client), { kind: 'labor' });
  await createDraft(client, { id });

  const order = await editLine(client, lines[0], { qty: '2.50' });

  assert.deepEqual(order, await getOrder(client, order));
  assert.equal(order.quotes[0].total, '262.50');
});
