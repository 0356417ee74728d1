import assert from 'node:assert/strict';
import { test } from 'node:test';

import { hasFoundWork } from '@hoistbook/domain';
import pg from 'pg';

import { readBody } from '../../dev/testing/apiClient.js';
import { createUser } from '../../dev/testing/factories.js';
import { RELEASED_ORDERS } from '../../dev/testing/releases/releasedData.js';
import { restoreReleasedData } from '../../dev/testing/releases/restoreReleasedData.js';
import { setUpTestServer } from './support/testServer.js';

// The released data also has an order that was marked and then quoted.
const diagnosedOrder = RELEASED_ORDERS.find((order) => order.status === 'diagnosing');

async function restoreWithMarkedOrder(options) {
  await restoreReleasedData(options);
  const database = new pg.Client(options.databaseUrl);
  await database.connect();
  await database.query(
    `INSERT INTO order_events (company_id, order_id, event_type, event_payload, created_at)
     VALUES ($1, $2, 'ready_for_quote', '{}', now())`,
    [diagnosedOrder.companyId, diagnosedOrder.id],
  );
  await database.end();
}

await setUpTestServer({ restoreData: restoreWithMarkedOrder });

test('the upgrade flags only the order that release 1.0.0 showed as ready for a quote', async () => {
  const { client } = await createUser('owner@lakeview.example');

  const { items } = await readBody(client.get('/orders'));

  assert.deepEqual(
    items.filter(hasFoundWork).map((order) => order.id),
    [diagnosedOrder.id],
  );
});
