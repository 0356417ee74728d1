// Runs the production verifier against the Google Play stand-in. The App Store has no credentials in this file.

import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';

import { DAY_MS } from '@hoistbook/domain';

import { createShop } from '../../dev/testing/factories.js';
import { applyPurchase, grantPlan } from '../src/controllers/subscriptionChanges.js';
import { recheckSubscriptions } from '../src/jobs/recheckSubscriptions.js';
import { createPurchaseVerifier } from '../src/services/purchaseVerifier.js';
import { buildPlayPurchase, startGooglePlay } from './support/storeServers.js';
import { getSubscription, getWriteStatus, verifyToken } from './support/subscriptions.js';
import { setUpTestServer } from './support/testServer.js';

const UNACKNOWLEDGED = { acknowledgementState: 'ACKNOWLEDGEMENT_STATE_PENDING' };
const BASIC = { item: { productId: 'hoistbook_basic' } };

const { verifier, purchases } = await startGooglePlay();
const purchaseVerifier = createPurchaseVerifier({ android: verifier });
const { services } = await setUpTestServer({ serviceOverrides: { purchaseVerifier } });

function buildEndedFields(elapsedDayCount) {
  const expiryTime = new Date(Date.now() - elapsedDayCount * DAY_MS).toISOString();
  return { subscriptionState: 'SUBSCRIPTION_STATE_EXPIRED', item: { expiryTime } };
}

function addPurchase(fields) {
  const purchaseToken = randomUUID();
  purchases.set(purchaseToken, buildPlayPurchase(fields));
  return purchaseToken;
}

async function createSubscribedShop(purchaseFields) {
  const shop = { ...(await createShop({ plan: 'none' })), purchaseToken: addPurchase(purchaseFields) };
  await verifyToken(shop, shop.purchaseToken, 'android').expect(200);
  return shop;
}

/** Runs the job as if the last check of the shop's subscriptions was `elapsedTime` (a PostgreSQL interval) ago. */
async function recheckAfter({ user }, elapsedTime) {
  await services.database.execute('UPDATE subscriptions SET checked_at = now() - $2::interval WHERE owner_id = $1', [
    user.id,
    elapsedTime,
  ]);
  await recheckSubscriptions(services);
}

test('a store without credentials returns 503 and grants nothing', async () => {
  const shop = await createShop({ plan: 'none' });

  const response = await verifyToken(shop, 'fake:pro:active:1', 'ios');

  assert.deepEqual([response.status, response.body.code], [503, 'store_unavailable']);
  assert.equal(await getWriteStatus(shop), 402);
});

test('a granted purchase is acknowledged', async () => {
  const { purchaseToken } = await createSubscribedShop(UNACKNOWLEDGED);

  assert.equal(purchases.get(purchaseToken).acknowledgementState, 'ACKNOWLEDGEMENT_STATE_ACKNOWLEDGED');
});

test('the recheck repeats a failed acknowledgement', async () => {
  const shop = await createSubscribedShop({ ...UNACKNOWLEDGED, acknowledgeStatus: 500 });
  purchases.set(shop.purchaseToken, buildPlayPurchase(UNACKNOWLEDGED));

  await recheckAfter(shop, '13 hours');

  assert.equal(purchases.get(shop.purchaseToken).acknowledgementState, 'ACKNOWLEDGEMENT_STATE_ACKNOWLEDGED');
});

test('a replaced token grants nothing, even while the store reports it as active', async () => {
  const shop = await createSubscribedShop();
  await verifyToken(shop, addPurchase({ ...BASIC, linkedPurchaseToken: shop.purchaseToken }), 'android');

  const { body } = await verifyToken(shop, shop.purchaseToken, 'android');

  assert.equal(body.company.plan, 'basic');
});

test('a purchase that replaces the subscription of another owner is rejected and not acknowledged', async () => {
  const { purchaseToken: linkedPurchaseToken } = await createSubscribedShop(BASIC);
  const purchaseToken = addPurchase({ ...UNACKNOWLEDGED, linkedPurchaseToken });

  const response = await verifyToken(await createShop({ plan: 'none' }), purchaseToken, 'android');

  assert.equal(response.body.code, 'purchase_in_use');
  assert.equal(purchases.get(purchaseToken).acknowledgementState, 'ACKNOWLEDGEMENT_STATE_PENDING');
});

test('a slow response of the store does not overwrite a newer one', async () => {
  const shop = await createSubscribedShop(buildEndedFields(1));
  async function verifyDuringRenewal(purchase) {
    const staleResponse = await purchaseVerifier.verifyPurchase(purchase);
    purchases.set(shop.purchaseToken, buildPlayPurchase());
    await verifyToken(shop, shop.purchaseToken, 'android');
    return staleResponse;
  }

  await applyPurchase(
    { ...services, purchaseVerifier: { verifyPurchase: verifyDuringRenewal } },
    { ownerId: shop.user.id, platform: 'android', purchaseToken: shop.purchaseToken },
  );

  assert.equal((await getSubscription(shop)).state, 'active');
});

test('the recheck applies a renewal within an hour', async () => {
  const shop = await createSubscribedShop(buildEndedFields(0));
  purchases.set(shop.purchaseToken, buildPlayPurchase());

  await recheckAfter(shop, '59 minutes');

  assert.equal((await getSubscription(shop)).company.planExpiresAt, '2099-02-03T10:00:00.000Z');
});

test('the recheck applies a cancellation', async () => {
  const shop = await createSubscribedShop();
  purchases.set(shop.purchaseToken, buildPlayPurchase({ item: { autoRenewingPlan: {} } }));

  await recheckAfter(shop, '13 hours');

  assert.equal((await getSubscription(shop)).state, 'cancelled');
});

test('the recheck applies a refund', async () => {
  const shop = await createSubscribedShop();
  purchases.set(shop.purchaseToken, buildPlayPurchase(buildEndedFields(0)));

  await recheckAfter(shop, '13 hours');

  assert.equal((await getSubscription(shop)).state, 'grace');
});

test('the recheck skips a subscription that was checked recently and is far from its end', async () => {
  const shop = await createSubscribedShop();
  purchases.set(shop.purchaseToken, buildPlayPurchase(BASIC));

  await recheckAfter(shop, '11 hours');

  assert.equal((await getSubscription(shop)).plan, 'pro');
});

test('a recheck without changes keeps the syncVersion of the company', async () => {
  const shop = await createSubscribedShop();
  const { company } = await getSubscription(shop);

  await recheckAfter(shop, '13 hours');

  assert.equal((await getSubscription(shop)).company.syncVersion, company.syncVersion);
});

test('an unreachable store leaves the last known plan', async () => {
  const shop = await createSubscribedShop();
  purchases.set(shop.purchaseToken, { dropsConnection: true });

  await recheckAfter(shop, '13 hours');

  const { plan, state } = await getSubscription(shop);
  assert.deepEqual([plan, state], ['pro', 'active']);
});

test('the recheck continues after a subscription whose check fails', async () => {
  const failingShop = await createSubscribedShop();
  purchases.set(failingShop.purchaseToken, { httpStatus: 500 });
  await recheckAfter(failingShop, '2 days');
  const shop = await createSubscribedShop(buildEndedFields(1));
  purchases.set(shop.purchaseToken, buildPlayPurchase());

  await recheckAfter(shop, '1 hour');

  assert.equal((await getSubscription(shop)).state, 'active');
});

test('the 61st verification of a user in an hour returns 429', async () => {
  const shop = await createShop({ plan: 'none' });
  await Promise.all(Array.from({ length: 60 }, () => verifyToken(shop, 'unknown', 'android').expect(422)));

  const response = await verifyToken(shop, 'unknown', 'android');

  assert.equal(response.status, 429);
});

const PENDING = { subscriptionState: 'SUBSCRIPTION_STATE_PENDING', item: { expiryTime: undefined } };

async function createShopWithPendingPurchase() {
  const shop = { ...(await createShop({ plan: 'none' })), purchaseToken: addPurchase(PENDING) };
  await verifyToken(shop, shop.purchaseToken, 'android').expect(409, /purchase_pending/);
  return shop;
}

test('GET /subscription reports a pending purchase, which grants nothing', async () => {
  const shop = await createShopWithPendingPurchase();

  const { plan, pendingPurchase } = await getSubscription(shop);

  assert.equal(plan, 'none');
  assert.deepEqual(pendingPurchase, {
    platform: 'android',
    productId: 'hoistbook_pro',
    purchaseToken: shop.purchaseToken,
  });
});

test('the recheck grants and acknowledges a pending purchase once it is paid', async () => {
  const shop = await createShopWithPendingPurchase();
  purchases.set(shop.purchaseToken, buildPlayPurchase(UNACKNOWLEDGED));

  await recheckSubscriptions(services);

  const { plan, pendingPurchase } = await getSubscription(shop);
  assert.deepEqual([plan, pendingPurchase], ['pro', null]);
  assert.equal(purchases.get(shop.purchaseToken).acknowledgementState, 'ACKNOWLEDGEMENT_STATE_ACKNOWLEDGED');
});

test('the recheck deletes a pending purchase that was cancelled', async () => {
  const shop = await createShopWithPendingPurchase();
  purchases.get(shop.purchaseToken).subscriptionState = 'SUBSCRIPTION_STATE_PENDING_PURCHASE_CANCELED';

  await recheckSubscriptions(services);

  assert.equal((await getSubscription(shop)).pendingPurchase, null);
});

test('the recheck keeps a pending purchase while the store is unreachable', async () => {
  const shop = await createShopWithPendingPurchase();
  purchases.set(shop.purchaseToken, { httpStatus: 500 });

  await recheckSubscriptions(services);

  assert.equal((await getSubscription(shop)).pendingPurchase.purchaseToken, shop.purchaseToken);
});

test('the recheck applies the end of a three-month pause within an hour', async () => {
  const shop = await createSubscribedShop({ ...buildEndedFields(92), subscriptionState: 'SUBSCRIPTION_STATE_PAUSED' });
  purchases.set(shop.purchaseToken, buildPlayPurchase());

  await recheckAfter(shop, '59 minutes');

  assert.equal(await getWriteStatus(shop), 201);
});

for (const [state, expectedCount] of [
  ['ON_HOLD', 1],
  ['PAUSED', 1],
  ['EXPIRED', 0],
]) {
  test(`storeSubscriptions has ${expectedCount} entries for a subscription in the state ${state}`, async () => {
    const shop = await createSubscribedShop({
      ...buildEndedFields(20),
      subscriptionState: `SUBSCRIPTION_STATE_${state}`,
    });

    assert.equal((await getSubscription(shop)).storeSubscriptions.length, expectedCount);
  });
}

test('storeSubscriptions has the subscription that a grant outranks', async () => {
  const shop = await createSubscribedShop(BASIC);

  await grantPlan(services.database, { email: shop.user.email, plan: 'pro', lastDate: '2099-12-31' });

  const { source, storeSubscriptions } = await getSubscription(shop);
  assert.equal(source, 'grant');
  assert.deepEqual(storeSubscriptions, [
    { platform: 'android', renewalPlan: 'basic', purchaseToken: shop.purchaseToken },
  ]);
});

test('a purchase that replaces the subscription of another owner applies to its buyer', async () => {
  const firstShop = await createSubscribedShop();
  const buyerShop = await createShop({ plan: 'none' });
  const purchaseToken = addPurchase({
    linkedPurchaseToken: firstShop.purchaseToken,
    externalAccountIdentifiers: { obfuscatedExternalAccountId: buyerShop.user.id },
  });

  const { body } = await verifyToken(buyerShop, purchaseToken, 'android');

  assert.deepEqual([body.state, (await getSubscription(firstShop)).state], ['active', 'grace']);
});
