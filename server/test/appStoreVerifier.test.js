import assert from 'node:assert/strict';
import { beforeEach, test } from 'node:test';

import { startAppStore } from './support/storeServers.js';

const TRANSACTION_ID = '2000000900000002';

const { verifier, production, sandbox } = await startAppStore();

beforeEach(() => {
  production.clear();
  sandbox.clear();
});

function buildResponse({ status = 1, transaction, renewal } = {}) {
  return {
    status,
    originalTransactionId: '2000000900000001',
    transaction: { productId: 'hoistbook_pro', expiresDate: Date.parse('2027-02-03T10:00:00Z'), ...transaction },
    renewal: { autoRenewStatus: 1, autoRenewProductId: 'hoistbook_pro', ...renewal },
  };
}

function verifyWithResponse(productionResponse) {
  production.set(TRANSACTION_ID, productionResponse);
  return verifier.verifyPurchase({ purchaseToken: TRANSACTION_ID });
}

test('an active subscription has the plan and end of its transaction, and the original transaction id', async () => {
  assert.deepEqual(await verifyWithResponse(buildResponse({ transaction: { appAccountToken: 'buyer-id' } })), {
    sourceId: '2000000900000001',
    accountToken: 'buyer-id',
    plan: 'pro',
    planExpiresAt: '2027-02-03T10:00:00.000Z',
    renewalPlan: 'pro',
    hasLapsed: false,
  });
});

test('a cancelled subscription has no renewal plan', async () => {
  const { renewalPlan } = await verifyWithResponse(buildResponse({ renewal: { autoRenewStatus: 0 } }));

  assert.equal(renewalPlan, null);
});

test('a scheduled downgrade keeps Pro and renews as Basic', async () => {
  const response = buildResponse({ renewal: { autoRenewProductId: 'hoistbook_basic' } });

  const { plan, renewalPlan } = await verifyWithResponse(response);

  assert.deepEqual([plan, renewalPlan], ['pro', 'basic']);
});

test('the billing grace period of the store extends the paid period', async () => {
  const response = buildResponse({
    status: 4,
    renewal: { gracePeriodExpiresDate: Date.parse('2027-02-19T10:00:00Z') },
  });

  assert.equal((await verifyWithResponse(response)).planExpiresAt, '2027-02-19T10:00:00.000Z');
});

test('a refund ends the paid period at revocationDate', async () => {
  const response = buildResponse({ status: 5, transaction: { revocationDate: Date.parse('2027-01-05T08:00:00Z') } });

  const { planExpiresAt, renewalPlan } = await verifyWithResponse(response);

  assert.deepEqual([planExpiresAt, renewalPlan], ['2027-01-05T08:00:00.000Z', null]);
});

for (const [cause, productionResponse] of [
  ['error 4040010', undefined],
  ['status 401', { httpStatus: 401 }],
]) {
  test(`the sandbox is asked after ${cause} from production`, async () => {
    sandbox.set(TRANSACTION_ID, buildResponse());

    assert.equal((await verifyWithResponse(productionResponse)).plan, 'pro');
  });
}

for (const purchaseToken of [TRANSACTION_ID, '../history/1?x=']) {
  test(`the unknown token "${purchaseToken}" is rejected with 422`, async () => {
    await assert.rejects(verifier.verifyPurchase({ purchaseToken }), { status: 422 });
  });
}

test('a subscription to another product is rejected with 422', async () => {
  await assert.rejects(verifyWithResponse(buildResponse({ transaction: { productId: 'other' } })), { status: 422 });
});

for (const httpStatus of [401, 429, 500]) {
  test(`status ${httpStatus} from the store is reported as store_unavailable`, async () => {
    sandbox.set(TRANSACTION_ID, { httpStatus });

    await assert.rejects(verifyWithResponse({ httpStatus }), { status: 503, code: 'store_unavailable' });
  });
}

for (const [cause, productionResponse] of [
  ['status 401 from production for a purchase that the sandbox does not have', { httpStatus: 401 }],
  ['error 4000002, an invalid app identifier,', { httpStatus: 400, errorCode: 4000002 }],
  ['error 4040003, an unknown app,', { httpStatus: 404, errorCode: 4040003 }],
]) {
  test(`${cause} is reported as store_unavailable`, async () => {
    await assert.rejects(verifyWithResponse(productionResponse), { status: 503, code: 'store_unavailable' });
  });
}

test('an active subscription without signedRenewalInfo counts as renewing', async () => {
  const { planExpiresAt, renewalPlan } = await verifyWithResponse({ ...buildResponse(), renewal: undefined });

  assert.deepEqual([planExpiresAt, renewalPlan], ['2027-02-03T10:00:00.000Z', 'pro']);
});

test('a billing grace period without signedRenewalInfo lasts until the time of the check', async () => {
  const startTime = Date.now();
  const response = buildResponse({ status: 4, transaction: { expiresDate: 0 } });

  const { planExpiresAt } = await verifyWithResponse({ ...response, renewal: undefined });

  assert.ok(Date.parse(planExpiresAt) >= startTime);
});

test('an expired subscription has no renewal plan, regardless of autoRenewStatus', async () => {
  assert.equal((await verifyWithResponse(buildResponse({ status: 2 }))).renewalPlan, null);
});
