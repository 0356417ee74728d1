// Runs the production verifier against the App Store stand-in.

import assert from 'node:assert/strict';
import { randomInt } from 'node:crypto';
import { test } from 'node:test';

import { DAY_MS } from '@hoistbook/domain';

import { readBody } from '../../dev/testing/apiClient.js';
import { createShop } from '../../dev/testing/factories.js';
import { createPurchaseVerifier } from '../src/services/purchaseVerifier.js';
import { startAppStore } from './support/storeServers.js';
import { getSubscription, getWriteStatus, verifyToken } from './support/subscriptions.js';
import { setUpTestServer } from './support/testServer.js';

const { verifier, production } = await startAppStore();
await setUpTestServer({ serviceOverrides: { purchaseVerifier: createPurchaseVerifier({ ios: verifier }) } });

const getTimeInDays = (dayCount) => Date.now() + dayCount * DAY_MS;

/** Sets what the store returns for `transactionId`, which is new by default. Returns that id. */
function setStoreSubscription({ transactionId = String(randomInt(2 ** 47)), status = 1, transaction, renewal }) {
  production.set(transactionId, {
    status,
    originalTransactionId: transactionId,
    transaction: { productId: 'hoistbook_pro', expiresDate: getTimeInDays(30), ...transaction },
    renewal: { autoRenewStatus: 1, autoRenewProductId: 'hoistbook_pro', ...renewal },
  });
  return transactionId;
}

/** StoreKit prints a UUID in upper case. */
function buySubscription({ user }, transactionId) {
  return setStoreSubscription({ transactionId, transaction: { appAccountToken: user.id.toUpperCase() } });
}

/** Resolves to a shop whose billing grace period of 16 days (status 4) became `status` `elapsedDayCount` days ago. */
async function createLapsedShop({ status, elapsedDayCount }) {
  const shop = await createShop({ plan: 'none' });
  const transaction = { expiresDate: getTimeInDays(-elapsedDayCount - 16) };
  const renewal = { gracePeriodExpiresDate: getTimeInDays(-elapsedDayCount) };
  const transactionId = setStoreSubscription({ status: 4, transaction, renewal });
  await readBody(verifyToken(shop, transactionId));
  await readBody(verifyToken(shop, setStoreSubscription({ transactionId, status, transaction })));
  return shop;
}

test('another user cannot verify a purchase, even before its buyer does', async () => {
  const buyerShop = await createShop({ plan: 'none' });
  const transactionId = buySubscription(buyerShop);

  const response = await verifyToken(await createShop({ plan: 'none' }), transactionId);

  assert.deepEqual([response.status, response.body.code], [409, 'purchase_in_use']);
  assert.equal((await verifyToken(buyerShop, transactionId)).body.plan, 'pro');
});

test('the purchase of a deleted account can be restored to a new one', async () => {
  const deletedShop = await createShop({ plan: 'none' });
  const transactionId = buySubscription(deletedShop);
  await readBody(verifyToken(deletedShop, transactionId));
  await readBody(deletedShop.client.delete('/account', { confirmation: 'DELETE' }));

  const { body } = await verifyToken(await createShop({ plan: 'none' }), transactionId);

  assert.equal(body.plan, 'pro');
});

test('a subscription moves to the user who buys it again with the same store account', async () => {
  const firstShop = await createShop({ plan: 'none' });
  const secondShop = await createShop({ plan: 'none' });
  const transactionId = buySubscription(firstShop);
  await readBody(verifyToken(firstShop, transactionId));

  const { body } = await verifyToken(secondShop, buySubscription(secondShop, transactionId));

  assert.deepEqual([body.state, (await getSubscription(firstShop)).state], ['active', 'grace']);
});

for (const [status, elapsedDayCount, expectedStatus] of [
  [3, 6, 201],
  [2, 6, 201],
  [3, 7, 402],
]) {
  test(`a write returns ${expectedStatus} when status 4 became ${status}, ${elapsedDayCount} days ago`, async () => {
    const shop = await createLapsedShop({ status, elapsedDayCount });

    assert.equal(await getWriteStatus(shop), expectedStatus);
  });
}
