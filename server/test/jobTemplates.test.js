import assert from 'node:assert/strict';
import { test } from 'node:test';

import { readBody } from '../../dev/testing/apiClient.js';
import { addLine, addMember, createOrder, createShop } from '../../dev/testing/factories.js';
import { buildJobTemplate, createJobTemplate } from '../../dev/testing/jobFactories.js';
import { setUpSharedServer } from './support/sharedServer.js';

await setUpSharedServer();

test('a saved job’s line without taxRate follows the company’s rate', async () => {
  const { client } = await createShop({ partTaxRate: '0.0825' });

  const [{ taxRate, hasOwnTaxRate }] = (await createJobTemplate(client)).lines;

  assert.deepEqual([taxRate, hasOwnTaxRate], ['0.0825', false]);
});

test('a saved job needs a line', async () => {
  const { client } = await createShop();

  const { body } = await client.post('/job-templates', buildJobTemplate({ lines: [] }));

  assert.deepEqual(body.fieldErrors, { lines: 'Add at least one part or labor line.' });
});

test('GET /job-templates pages by name', async () => {
  const { client } = await createShop();
  await createJobTemplate(client, { name: 'Oil change' });
  await createJobTemplate(client, { name: 'Battery' });
  const { nextCursor } = await readBody(client.get('/job-templates?pageSize=1'));

  const { items } = await readBody(client.get('/job-templates').query({ cursor: nextCursor }));

  assert.deepEqual(
    items.map(({ name }) => name),
    ['Oil change'],
  );
});

test('counting a use of a deleted saved job returns 204', async () => {
  const { client } = await createShop();
  const { id } = await createJobTemplate(client);
  await readBody(client.delete(`/job-templates/${id}`));

  assert.equal((await client.post(`/job-templates/${id}/uses`)).status, 204);
});

test('another company cannot count a use', async () => {
  const { client } = await createShop();
  const { id } = await createJobTemplate(client);

  await (await createShop()).client.post(`/job-templates/${id}/uses`);

  assert.equal((await readBody(client.get(`/job-templates/${id}`))).useCount, 0);
});

test('no cost reaches a technician through an order, a suggestion or a saved job', async () => {
  const shop = await createShop();
  const technician = await addMember(shop, 'staff');
  await createJobTemplate(shop.client);
  await addLine(shop.client, await createOrder(shop.client, { assignedTo: technician.user.id }), { unitCost: '41.37' });

  const page = await readBody(technician.client.get('/sync'));

  assert.equal(page.orders[0].lines.length, 1);
  assert.doesNotMatch(JSON.stringify(page), /"41\.37"/);
});

test('a technician’s sync does not list a deleted saved job', async () => {
  const owner = await createShop();
  const { client } = await addMember(owner, 'staff');
  const { id } = await createJobTemplate(owner.client);
  const { cursor } = await readBody(client.get('/sync'));
  await readBody(owner.client.delete(`/job-templates/${id}`));

  const { removedRecords } = await readBody(client.get('/sync').query({ cursor }));

  assert.deepEqual(removedRecords, []);
});
