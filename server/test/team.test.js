import assert from 'node:assert/strict';
import { test } from 'node:test';

import { readBody } from '../../dev/testing/apiClient.js';
import { addMember, changeStatus, createOrder, createShop, getOrder, setPlan } from '../../dev/testing/factories.js';
import { setUpSharedServer } from './support/sharedServer.js';

await setUpSharedServer();

const changeRole = ({ client }, { membership }, role) => client.patch(`/team/${membership.id}`, { role });
const removeMember = ({ client }, { membership }) => client.delete(`/team/${membership.id}`);

async function createShopWithMember(role) {
  const shop = await createShop({ plan: 'pro' });
  return { shop, member: await addMember(shop, role) };
}

test('GET /team lists active members only', async () => {
  const { shop } = await createShopWithMember('staff');
  await readBody(removeMember(shop, await addMember(shop, 'manager', 'Ava Brooks')));

  const { items } = await readBody(shop.client.get('/team'));

  assert.deepEqual(
    items.map(({ displayName, role }) => `${displayName}: ${role}`),
    ['Sam Carter: owner', 'Diego Alvarez: staff'],
  );
});

test('a role change applies to the member’s next request', async () => {
  const { shop, member } = await createShopWithMember('manager');

  await readBody(changeRole(shop, member, 'staff'));

  assert.equal((await member.client.get('/team')).status, 403);
});

test('a role change resets the member’s sync once', async () => {
  const { shop, member } = await createShopWithMember('manager');
  const { cursor } = await readBody(member.client.get('/sync'));
  await readBody(changeRole(shop, member, 'staff'));

  const firstPage = await readBody(member.client.get('/sync').query({ cursor }));
  const secondPage = await readBody(member.client.get('/sync').query({ cursor: firstPage.cursor }));

  assert.deepEqual([firstPage.reset, secondPage.reset], [true, false]);
});

test('setting the current role does not reset the member’s sync', async () => {
  const { shop, member } = await createShopWithMember('staff');
  const { cursor } = await readBody(member.client.get('/sync'));

  await readBody(changeRole(shop, member, 'staff'));

  assert.equal((await readBody(member.client.get('/sync').query({ cursor }))).reset, false);
});

test('the role owner cannot be granted', async () => {
  const { shop, member } = await createShopWithMember('manager');

  assert.equal((await changeRole(shop, member, 'owner')).status, 422);
  assert.equal((await shop.client.post('/team', { role: 'owner' })).status, 422);
});

test('neither a manager nor the owner can change or remove the owner’s membership', async () => {
  const { shop, member } = await createShopWithMember('manager');
  const { memberships } = await readBody(shop.client.get('/account'));
  const owner = { membership: memberships[0] };

  for (const caller of [shop, member]) {
    assert.equal((await changeRole(caller, owner, 'staff')).status, 403);
    assert.equal((await removeMember(caller, owner)).status, 403);
  }
});

test('removal sends the member’s open orders to other phones as unassigned', async () => {
  const { shop, member } = await createShopWithMember('staff');
  const order = await createOrder(shop.client, { assignedTo: member.user.id });
  await createOrder(shop.client, { assignedTo: shop.user.id });
  const { cursor } = await readBody(shop.client.get('/sync'));

  await readBody(removeMember(shop, member));

  const { orders } = await readBody(shop.client.get('/sync').query({ cursor }));
  assert.deepEqual(
    orders.map(({ id, assignedTo }) => [id, assignedTo]),
    [[order.id, null]],
  );
});

test('removal leaves the member on their closed orders', async () => {
  const { shop, member } = await createShopWithMember('staff');
  const order = await createOrder(shop.client, { assignedTo: member.user.id });
  await changeStatus(shop.client, order, 'cancelled');

  await readBody(removeMember(shop, member));

  assert.equal((await getOrder(shop.client, order)).assignedTo, member.user.id);
});

test('removal works in a read-only company', async () => {
  const { shop, member } = await createShopWithMember('staff');
  await setPlan(shop, 'pro', 'expired');

  assert.equal((await removeMember(shop, member)).status, 204);
});

for (const [title, role, sendChange, expectedCount] of [
  ['removing a manager revokes', 'manager', removeMember, 0],
  ['demoting a manager revokes', 'manager', (shop, member) => changeRole(shop, member, 'staff'), 0],
  ['removing staff keeps', 'staff', removeMember, 1],
]) {
  test(`${title} the pending invites`, async () => {
    const { shop, member } = await createShopWithMember(role);
    await readBody(shop.client.post('/team', { role: 'manager' }));

    await readBody(sendChange(shop, member));

    assert.equal((await readBody(shop.client.get('/team'))).invites.length, expectedCount);
  });
}

test('reopening an order of a removed member leaves it unassigned', async () => {
  const shop = await createShop();
  const { user, membership } = await addMember(shop, 'staff');
  const order = await changeStatus(shop.client, await createOrder(shop.client, { assignedTo: user.id }), 'cancelled');
  await readBody(shop.client.delete(`/team/${membership.id}`));

  const reopenedOrder = await changeStatus(shop.client, order, 'received');

  assert.equal(reopenedOrder.assignedTo, null);
});

test('a technician who leaves loses access', async () => {
  const { member } = await createShopWithMember('staff');

  await readBody(member.client.delete('/team/me'));

  assert.equal((await member.client.get('/sync')).body.reason, 'not_member');
});

test('the open orders of a technician who leaves become unassigned', async () => {
  const { shop, member } = await createShopWithMember('staff');
  const order = await createOrder(shop.client, { assignedTo: member.user.id });

  await readBody(member.client.delete('/team/me'));

  assert.equal((await getOrder(shop.client, order)).assignedTo, null);
});

test('a technician can leave a read-only company', async () => {
  const { shop, member } = await createShopWithMember('staff');
  await setPlan(shop, 'pro', 'expired');

  assert.equal((await member.client.delete('/team/me')).status, 204);
});
