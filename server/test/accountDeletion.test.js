import assert from 'node:assert/strict';
import { readdir } from 'node:fs/promises';
import { test } from 'node:test';

import { createApiClient, readBody } from '../../dev/testing/apiClient.js';
import {
  addMember,
  createCustomer,
  createOrder,
  createOrderInStatus,
  createReminder,
  createShop,
  createUser,
  getOrder,
  setPlan,
} from '../../dev/testing/factories.js';
import { uploadLogo } from '../../dev/testing/logoImages.js';
import { addMedia } from '../../dev/testing/mediaFactories.js';
import { purgeDeletedCompanyFiles } from '../src/controllers/companyFiles.js';
import { dumpTables } from './support/dumpTables.js';
import { setUpTestServer } from './support/testServer.js';

const { services, mediaDirectory } = await setUpTestServer();

const deleteAccount = ({ client }) => readBody(client.delete('/account', { confirmation: 'DELETE' }));
const listMediaPaths = () => readdir(mediaDirectory, { recursive: true });

async function createShopWithEveryRecordType() {
  const shop = await createShop({ plan: 'pro' });
  const { client, user } = shop;
  const secondCompany = await readBody(client.post('/companies', { name: 'Second Garage' }));
  await uploadLogo(shop);
  await uploadLogo({ client, company: secondCompany });
  const order = await createOrderInStatus(client, 'delivered', { assignedTo: user.id });
  await addMedia(client, order);
  await createReminder(client, { orderId: order.id });
  await readBody(client.post('/notes', { orderId: order.id, text: 'Pads at 2 mm' }).set('Idempotency-Key', 'note'));
  await readBody(client.post('/team', { role: 'staff' }));
  await readBody(client.delete(`/customers/${(await createCustomer(client)).id}`));
  await readBody(client.post('/auth/session', { email: user.email }));
  return shop;
}

test('an owner’s deletion restores every table to its state before the sign-up', async () => {
  await createShopWithEveryRecordType();
  const expectedTables = await dumpTables(services.database);

  await deleteAccount(await createShopWithEveryRecordType());

  assert.deepEqual(await dumpTables(services.database), expectedTables);
});

test('an owner’s deletion leaves only other owners’ files in the media directory', async () => {
  await createShopWithEveryRecordType();
  const expectedPaths = await listMediaPaths();
  const shop = await createShopWithEveryRecordType();
  assert.notDeepEqual(await listMediaPaths(), expectedPaths);

  await deleteAccount(shop);

  assert.deepEqual(await listMediaPaths(), expectedPaths);
});

test('the job deletes the files that the request could not', async (context) => {
  const shop = await createShop();
  await uploadLogo(shop);
  context.mock.method(services.logger, 'error', () => {});
  context.mock.method(services.mediaStorage, 'deleteCompanyFiles', () => Promise.reject(new Error('EIO')), {
    times: 1,
  });
  await deleteAccount(shop);
  assert.ok((await listMediaPaths()).includes(shop.company.id));

  await purgeDeletedCompanyFiles(services);

  assert.ok(!(await listMediaPaths()).includes(shop.company.id));
});

test('DELETE /account returns 422 without the confirmation and deletes nothing', async () => {
  const { client } = await createShop();

  const response = await client.delete('/account', { confirmation: 'yes' });

  assert.deepEqual(response.body.fieldErrors, { confirmation: 'Type DELETE to confirm.' });
  assert.equal((await client.get('/account')).status, 200);
});

test('DELETE /account accepts the confirmation in lower case with spaces', async () => {
  const { client } = await createUser();

  assert.equal((await client.delete('/account', { confirmation: ' delete ' })).status, 204);
});

test('deletion ends the sessions on other phones at once', async () => {
  const shop = await createShop();
  const { client, refreshToken } = await createUser(shop.user.email);

  await deleteAccount(shop);

  assert.equal((await client.get('/account')).status, 401);
  assert.equal((await createApiClient().post('/auth/refresh', { refreshToken })).status, 401);
});

test('only the refresh token of a deleted account has the reason account_deleted', async () => {
  const deletedUser = await createUser();
  const signedOutUser = await createUser();
  await deleteAccount(deletedUser);
  await readBody(signedOutUser.client.delete('/auth/session'));

  const getReason = async ({ client, refreshToken }) =>
    (await client.post('/auth/refresh', { refreshToken })).body.reason;

  assert.deepEqual([await getReason(deletedUser), await getReason(signedOutUser)], ['account_deleted', undefined]);
});

test('DELETE /account deletes nothing when companyIds lacks an owned company', async () => {
  const { client } = await createShop();

  const response = await client.delete('/account', { confirmation: 'DELETE', companyIds: [] });

  assert.deepEqual([response.status, response.body.code], [409, 'companies_changed']);
  assert.equal((await client.get('/sync')).status, 200);
});

test('the members of a deleted owner’s company keep their accounts', async () => {
  const shop = await createShop();
  const manager = await addMember(shop, 'manager');

  await deleteAccount(shop);

  assert.deepEqual((await readBody(manager.client.get('/account'))).memberships, []);
});

test('a deleted owner’s store subscription can be restored on a new account', async () => {
  const deletedShop = await createShop({ plan: 'pro' });
  await deleteAccount(deletedShop);
  const { client, company } = await createShop({ plan: 'none' });

  await setPlan({ client, user: deletedShop.user }, 'pro');

  assert.equal((await readBody(client.get(`/companies/${company.id}`))).plan, 'pro');
});

async function createShopWithAssignedOrder() {
  const shop = await createShop();
  const technician = await addMember(shop, 'staff');
  return { ...shop, technician, order: await createOrder(shop.client, { assignedTo: technician.user.id }) };
}

test('a technician’s notes stay without an author', async () => {
  const { client, technician, order } = await createShopWithAssignedOrder();
  await readBody(technician.client.post('/notes', { orderId: order.id, text: 'Pads at 2 mm' }));

  await deleteAccount(technician);

  const [note] = (await getOrder(client, order)).notes;
  assert.deepEqual([note.text, note.authorId], ['Pads at 2 mm', null]);
});

test('no table keeps a deleted technician’s name or email', async () => {
  const shop = await createShop();
  const technician = await addMember(shop, 'staff', 'Zoltan Quist');
  await createOrder(shop.client, { assignedTo: technician.user.id });

  await deleteAccount(technician);

  const databaseText = JSON.stringify(await dumpTables(services.database));
  assert.ok(!databaseText.includes('Zoltan Quist') && !databaseText.includes(technician.user.email));
});

test('sync removes a deleted technician and unassigns their open orders', async () => {
  const { client, technician, order } = await createShopWithAssignedOrder();
  const { cursor, members } = await readBody(client.get('/sync'));
  const membership = members.find(({ role }) => role === 'staff');

  await deleteAccount(technician);

  const { removedRecords, orders } = await readBody(client.get('/sync').query({ cursor }));
  assert.deepEqual(removedRecords, [{ type: 'member', id: membership.id }]);
  assert.deepEqual([orders[0].id, orders[0].assignedTo], [order.id, null]);
});
