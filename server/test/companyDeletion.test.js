import assert from 'node:assert/strict';
import { readdir } from 'node:fs/promises';
import { test } from 'node:test';

import { createApiClient, readBody } from '../../dev/testing/apiClient.js';
import { addMember, createOrderInStatus, createShop, setPlan } from '../../dev/testing/factories.js';
import { addMedia } from '../../dev/testing/mediaFactories.js';
import { dumpTables } from './support/dumpTables.js';
import { setUpTestServer } from './support/testServer.js';

const { services, mediaDirectory } = await setUpTestServer();

const deleteCompany = ({ client, company }, confirmation = 'DELETE') =>
  client.delete(`/companies/${company.id}`, { confirmation });

async function createTwoShops() {
  const firstShop = await createShop({ plan: 'pro' });
  const company = await readBody(firstShop.client.post('/companies', { name: 'Second Garage' }));
  const client = createApiClient({ accessToken: firstShop.accessToken, companyId: company.id });
  return { firstShop, secondShop: { ...firstShop, company, client } };
}

async function listCompanyNames({ client }) {
  const { memberships } = await readBody(client.get('/account'));
  return memberships.map(({ companyName }) => companyName);
}

test('the owner keeps the other company', async () => {
  const { firstShop } = await createTwoShops();

  await readBody(deleteCompany(firstShop));

  assert.deepEqual(await listCompanyNames(firstShop), ['Second Garage']);
});

test('no row or file of a deleted company remains', async () => {
  const { firstShop } = await createTwoShops();
  const { client, company } = firstShop;
  await addMember(firstShop, 'staff');
  await addMedia(client, await createOrderInStatus(client, 'delivered'));

  await readBody(deleteCompany(firstShop));

  assert.ok(!JSON.stringify(await dumpTables(services.database)).includes(company.id));
  assert.ok(!(await readdir(mediaDirectory)).includes(company.id));
});

test('without the confirmation, nothing is deleted', async () => {
  const { firstShop } = await createTwoShops();

  await deleteCompany(firstShop, 'yes').expect(422);

  assert.deepEqual(await listCompanyNames(firstShop), ['Test Motors', 'Second Garage']);
});

test('Basic moves from the deleted company to the remaining one', async () => {
  const { firstShop, secondShop } = await createTwoShops();
  await setPlan(firstShop, 'pro', 'expired');
  await setPlan(firstShop, 'basic');
  await secondShop.client.post('/customers', { name: 'Priya Nair' }).expect(402);

  await readBody(deleteCompany(firstShop));

  assert.equal((await readBody(secondShop.client.get('/sync'))).company.plan, 'basic');
});
