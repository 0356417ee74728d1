import assert from 'node:assert/strict';
import { test } from 'node:test';

import { buildPlayPurchase, startGooglePlay } from './support/storeServers.js';

const { verifier, purchases } = await startGooglePlay();

function verifyWithResponse(purchase, purchaseToken = 'token.AO-J1_x') {
  purchases.set(purchaseToken, purchase);
  return verifier.verifyPurchase({ purchaseToken });
}

test('an active subscription has the plan and end of its line item', async () => {
  const purchase = buildPlayPurchase({
    linkedPurchaseToken: 'previous-token',
    externalAccountIdentifiers: { obfuscatedExternalAccountId: 'buyer-id' },
  });

  assert.deepEqual(await verifyWithResponse(purchase), {
    sourceId: 'token.AO-J1_x',
    replacedSourceId: 'previous-token',
    accountToken: 'buyer-id',
    plan: 'pro',
    planExpiresAt: '2099-02-03T10:00:00.000Z',
    renewalPlan: 'pro',
    hasLapsed: false,
  });
});

test('a token with URL syntax stays one path segment', async () => {
  const { plan } = await verifyWithResponse(buildPlayPurchase(), '../a/b?c=#d');

  assert.equal(plan, 'pro');
});

test('a cancelled subscription is paid until expiryTime and has no renewal plan', async () => {
  const purchase = buildPlayPurchase({
    subscriptionState: 'SUBSCRIPTION_STATE_CANCELED',
    item: { autoRenewingPlan: {} },
  });

  const { planExpiresAt, renewalPlan } = await verifyWithResponse(purchase);

  assert.deepEqual([planExpiresAt, renewalPlan], ['2099-02-03T10:00:00.000Z', null]);
});

for (const state of ['ON_HOLD', 'PAUSED', 'EXPIRED']) {
  test(`the paid period has ended in the state ${state}, regardless of expiryTime`, async () => {
    const purchase = buildPlayPurchase({ subscriptionState: `SUBSCRIPTION_STATE_${state}` });

    const { planExpiresAt } = await verifyWithResponse(purchase);

    assert.ok(Date.parse(planExpiresAt) <= Date.now());
  });
}

test('a deferred downgrade keeps Pro and renews as Basic', async () => {
  const purchase = buildPlayPurchase({
    item: { autoRenewingPlan: {}, deferredItemReplacement: { productId: 'hoistbook_basic' } },
  });
  purchase.lineItems.push({ productId: 'hoistbook_basic', autoRenewingPlan: { autoRenewEnabled: true } });

  const { plan, renewalPlan } = await verifyWithResponse(purchase);

  assert.deepEqual([plan, renewalPlan], ['pro', 'basic']);
});

test('after a deferred downgrade has started, the plan is Basic', async () => {
  const purchase = buildPlayPurchase({ item: { productId: 'hoistbook_basic' } });
  purchase.lineItems.push({ productId: 'hoistbook_pro', expiryTime: '2026-01-03T10:00:00Z', autoRenewingPlan: {} });

  assert.equal((await verifyWithResponse(purchase)).plan, 'basic');
});

test('an unpaid purchase has a pending product and no plan', async () => {
  const purchase = buildPlayPurchase({
    subscriptionState: 'SUBSCRIPTION_STATE_PENDING',
    item: { expiryTime: undefined },
  });

  const { pendingProductId, plan } = await verifyWithResponse(purchase);

  assert.deepEqual([pendingProductId, plan], ['hoistbook_pro', undefined]);
});

test('a subscription to another product is rejected with 422', async () => {
  await assert.rejects(verifyWithResponse(buildPlayPurchase({ item: { productId: 'other' } })), { status: 422 });
});

for (const [httpStatus, reason, expectedStatus] of [
  [400, 'invalid', 422],
  [404, 'purchaseTokenNotFound', 422],
  [410, 'purchaseTokenNoLongerValid', 422],
  [400, 'purchaseTokenDoesNotMatchPackageName', 503],
  [404, 'applicationNotFound', 503],
  [403, 'projectNotLinked', 503],
  [500, 'backendError', 503],
]) {
  test(`status ${httpStatus} with the reason ${reason} is reported as ${expectedStatus}`, async () => {
    await assert.rejects(verifyWithResponse({ httpStatus, reason }), { status: expectedStatus });
  });
}

test('a lost connection is reported as store_unavailable', async () => {
  await assert.rejects(verifyWithResponse({ dropsConnection: true }), { status: 503, code: 'store_unavailable' });
});
