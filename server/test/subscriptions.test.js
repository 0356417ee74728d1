import assert from 'node:assert/strict';
import { test } from 'node:test';

import { readBody } from '../../dev/testing/apiClient.js';
import { addMember, createShop, setPlan } from '../../dev/testing/factories.js';
import { addCompany, getSubscription, getWriteStatus, verifyToken } from './support/subscriptions.js';
import { setUpTestServer } from './support/testServer.js';

const { services } = await setUpTestServer();

/** Resolves to the two companies of an owner whose Pro became Basic `elapsedTime` (a PostgreSQL interval) ago. */
async function createDowngradedShops(elapsedTime) {
  const oldestShop = await createShop({ plan: 'pro' });
  const newestShop = await addCompany(oldestShop);
  await setPlan(oldestShop, 'basic');
  await services.database.execute(
    'UPDATE subscriptions SET pro_expires_at = pro_expires_at - $2::interval WHERE owner_id = $1',
    [oldestShop.user.id, elapsedTime],
  );
  await setPlan(oldestShop, 'basic');
  return { oldestShop, newestShop };
}

function chooseBasicCompany({ client, company }) {
  return readBody(client.patch('/subscription', { basicCompanyId: company.id }));
}

test('GET /subscription reports no plan for a new owner', async () => {
  const { plan, state, renewsAt } = await getSubscription(await createShop({ plan: 'none' }));

  assert.deepEqual({ plan, state, renewsAt }, { plan: 'none', state: 'none', renewsAt: null });
});

test('GET /subscription reports limits and usage, with the owner as a member', async () => {
  const shop = await createShop({ plan: 'basic' });
  await addMember(shop, 'staff');

  const { limits, usage } = await getSubscription(shop);

  assert.deepEqual(limits, { companies: 1, members: 2, mediaPerOrder: 5, video: false });
  assert.deepEqual(usage, { companies: 1, members: 2 });
});

for (const state of ['active', 'cancelled', 'grace', 'expired']) {
  test(`GET /subscription reports the state ${state}`, async () => {
    const shop = await createShop();

    await setPlan(shop, 'basic', state);

    assert.equal((await getSubscription(shop)).state, state);
  });
}

test('POST /subscription/verify takes the plan from the store and not from productId', async () => {
  const shop = await createShop({ plan: 'none' });

  const { body } = await verifyToken(shop, 'fake:basic:active:claimed-as-pro');

  assert.equal(body.company.plan, 'basic');
});

for (const purchaseToken of ['not-a-token', '..']) {
  test(`POST /subscription/verify returns 422 and keeps the plan for the token "${purchaseToken}"`, async () => {
    const shop = await createShop({ plan: 'basic' });

    const response = await verifyToken(shop, purchaseToken);

    assert.equal(response.status, 422);
    assert.equal((await getSubscription(shop)).plan, 'basic');
  });
}

test('a manager cannot change the plan', async () => {
  const manager = await addMember(await createShop(), 'manager');

  const response = await verifyToken(manager, 'fake:pro:active:of-a-manager');

  assert.equal(response.status, 403);
});

test('a plan change reaches other members through sync', async () => {
  const shop = await createShop({ plan: 'basic' });
  const { client } = await addMember(shop, 'staff');
  const firstPage = await readBody(client.get('/sync'));

  await setPlan(shop, 'pro');

  const { company } = await readBody(client.get('/sync').query({ cursor: firstPage.cursor }));
  assert.equal(company.plan, 'pro');
  assert.ok(company.syncVersion > firstPage.company.syncVersion);
});

test('restoring an expired purchase keeps the active plan', async () => {
  const shop = await createShop({ plan: 'basic' });

  const { body } = await verifyToken(shop, 'fake:pro:expired:from-last-year');

  assert.deepEqual([body.plan, body.state, body.company.plan], ['basic', 'active', 'basic']);
});

test('a subscription of another owner returns 409 and changes neither plan', async () => {
  const firstShop = await createShop({ plan: 'basic' });
  const secondShop = await createShop({ plan: 'none' });

  const response = await verifyToken(secondShop, `fake:pro:active:${firstShop.user.id}`);

  assert.deepEqual([response.status, response.body.code], [409, 'purchase_in_use']);
  assert.equal((await getSubscription(firstShop)).plan, 'basic');
  assert.equal((await getSubscription(secondShop)).plan, 'none');
});

test('of four owners who verify one purchase concurrently, one gets the plan', async () => {
  const shops = await Promise.all(Array.from({ length: 4 }, () => createShop({ plan: 'none' })));

  const responses = await Promise.all(shops.map((shop) => verifyToken(shop, 'fake:pro:active:shared')));

  assert.deepEqual(responses.map(({ status }) => status).sort(), [200, 409, 409, 409]);
});

test('a renewal of Pro applies to every company of the owner', async () => {
  const oldestShop = await createShop({ plan: 'pro' });
  const newestShop = await addCompany(oldestShop);
  await setPlan(oldestShop, 'pro', 'expired');
  assert.equal(await getWriteStatus(newestShop), 402);

  await setPlan(oldestShop, 'pro');

  assert.equal(await getWriteStatus(newestShop), 201);
});

test('Basic covers the oldest company by default', async () => {
  const { oldestShop } = await createDowngradedShops('30 days');

  assert.equal(await getWriteStatus(oldestShop), 201);
});

test('a company that Basic does not cover is writable until 7 days after Pro ends', async () => {
  const { newestShop } = await createDowngradedShops('167 hours');

  assert.equal(await getWriteStatus(newestShop), 201);
});

test('a company that Basic does not cover is read-only 7 days after Pro ends', async () => {
  const { newestShop } = await createDowngradedShops('168 hours');

  assert.equal(await getWriteStatus(newestShop), 402);
});

test('PATCH /subscription moves Basic, and the previous company gets no new grace period', async () => {
  const { oldestShop, newestShop } = await createDowngradedShops('30 days');

  await chooseBasicCompany(newestShop);

  assert.equal(await getWriteStatus(newestShop), 201);
  assert.equal(await getWriteStatus(oldestShop), 402);
});

test('PATCH /subscription leaves the previous company the rest of the grace period of Pro', async () => {
  const { oldestShop, newestShop } = await createDowngradedShops('2 days');

  await chooseBasicCompany(newestShop);

  assert.equal(await getWriteStatus(oldestShop), 201);
});

test('a company that was chosen during Pro gets Basic at the downgrade', async () => {
  const newestShop = await addCompany(await createShop({ plan: 'pro' }));
  await chooseBasicCompany(newestShop);

  const { company } = await setPlan(newestShop, 'basic');

  assert.equal(company.plan, 'basic');
});

test('PATCH /subscription returns 404 for a company of another owner', async () => {
  const { client } = await createShop();
  const otherShop = await createShop();

  const response = await client.patch('/subscription', { basicCompanyId: otherShop.company.id });

  assert.equal(response.status, 404);
});

test('a downgrade blocks a third company while the second is in its grace period', async () => {
  const { newestShop } = await createDowngradedShops('1 day');

  const response = await newestShop.client.post('/companies', { name: 'Third Motors' });

  assert.deepEqual([response.status, response.body.limit], [402, 'companies']);
});

test('a downgrade keeps the members past the limit of Basic', async () => {
  const shop = await createShop({ plan: 'pro' });
  await addMember(shop, 'staff');
  const thirdMember = await addMember(shop, 'manager');

  await setPlan(shop, 'basic');

  assert.equal(await getWriteStatus(thirdMember), 201);
});
