// A write authenticates before it gets the company's lock. It must see any change that commits in between.

import assert from 'node:assert/strict';
import { test } from 'node:test';

import { addLine, addMember, createOrder, createShop } from '../../dev/testing/factories.js';
import { takeSyncVersion, updateCompany } from '../src/models/companyModel.js';
import { deactivateMembership } from '../src/models/membershipModel.js';
import { setUpTestServer } from './support/testServer.js';
import { waitUntil } from './support/waitUntil.js';

const { database } = (await setUpTestServer()).services;

function findBlockedQuery() {
  return database.queryRow(
    `SELECT FROM pg_stat_activity WHERE datname = current_database() AND wait_event_type = 'Lock'`,
  );
}

/** Commits `writeChange(db, syncVersion)` while `sendRequest()` waits for the lock, and resolves to its result. */
async function sendDuringChange(companyId, { writeChange, sendRequest }) {
  let resultPromise;
  await database.runTransaction(async (db) => {
    await writeChange(db, await takeSyncVersion(db, companyId));
    resultPromise = sendRequest();
    await waitUntil(findBlockedQuery);
  });
  return resultPromise;
}

test('a write that waits during the caller’s removal returns 403', async () => {
  const shop = await createShop({ plan: 'pro' });
  const companyId = shop.company.id;
  const { client, membership } = await addMember(shop, 'manager');

  const status = await sendDuringChange(companyId, {
    writeChange: (db, syncVersion) => deactivateMembership(db, { companyId, membershipId: membership.id, syncVersion }),
    sendRequest: async () => (await client.post('/team', { role: 'manager' })).status,
  });

  assert.equal(status, 403);
});

test('a line that waits during a change of partTaxRate gets the new rate', async () => {
  const { client, company } = await createShop();
  const order = await createOrder(client);

  const { lines } = await sendDuringChange(company.id, {
    writeChange: (db) => updateCompany(db, { id: company.id, partTaxRate: '0.1' }),
    sendRequest: () => addLine(client, order, { taxRate: undefined }),
  });

  assert.equal(lines[0].taxRate, '0.1');
});
