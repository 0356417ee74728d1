import assert from 'node:assert/strict';
import { describe, test } from 'node:test';

import { readBody } from '../../dev/testing/apiClient.js';
import {
  createCustomer,
  createOrder,
  createReminder,
  createShop,
  createVehicle,
  setPlan,
} from '../../dev/testing/factories.js';
import { importFile, postImport, readImportSample } from '../../dev/testing/importFactories.js';
import { writeImport } from '../src/controllers/importWrites.js';
import { planImport } from '../src/imports/planImport.js';
import * as importModel from '../src/models/importModel.js';
import { buildWorkbook, parseRows } from './support/imports.js';
import { setUpTestServer } from './support/testServer.js';

const { services } = await setUpTestServer();

const SHOP_SHEET = readImportSample('shop-sheet.csv');
const IVY_FILE = 'Name,Phone,Plate,Vehicle\nIvy Tran,217-555-0104,AB123,2009 Ford Ranger';

const pullRecords = (client, cursor) => readBody(client.get('/sync').query({ cursor }));

function getCounts({ customerCount, vehicleCount, existingCustomerCount, existingVehicleCount }) {
  return { added: [customerCount, vehicleCount], existing: [existingCustomerCount, existingVehicleCount] };
}

describe('POST /imports/customers', () => {
  test('stores the records of a workbook, and search finds them', async () => {
    const { client } = await createShop();

    const result = await importFile(client, await buildWorkbook({ Sheet1: parseRows(SHOP_SHEET) }));

    assert.deepEqual(getCounts(result), { added: [5, 5], existing: [0, 0] });
    const { items } = await readBody(client.get('/customers?search=renee ght3320'));
    assert.deepEqual(
      items.map(({ name }) => name),
      ['Renée Albrecht'],
    );
  });

  test('a preview stores nothing', async () => {
    const { client } = await createShop();
    const { cursor } = await pullRecords(client);

    const preview = await importFile(client, SHOP_SHEET, { isPreview: true });

    assert.deepEqual(getCounts(preview).added, [5, 5]);
    assert.equal((await pullRecords(client)).cursor, cursor);
  });

  for (const fileName of ['shop-sheet.csv', 'report-with-title.csv', 'split-names.csv', 'one-row-a-visit.csv']) {
    test(`a second import of ${fileName} adds no record and no problem`, async () => {
      const { client } = await createShop();
      const firstResult = await importFile(client, readImportSample(fileName));

      const result = await importFile(client, readImportSample(fileName));

      assert.deepEqual(getCounts(result), { added: [0, 0], existing: getCounts(firstResult).added });
      assert.deepEqual(result.problemRows, firstResult.problemRows);
    });
  }

  test('two imports of one file at the same time add each record once', async () => {
    const { client } = await createShop();
    const lines = Array.from({ length: 600 }, (_, index) => `Driver ${index},555-${1000 + index},P${index},Kia Soul`);
    const content = ['Name,Phone,Plate,Vehicle', ...lines].join('\n');

    const [first, second] = await Promise.all([importFile(client, content), importFile(client, content)]);

    assert.equal(first.customerCount + second.customerCount, 600);
    assert.equal(first.vehicleCount + second.vehicleCount, 600);
  });

  test('an existing customer gets the new vehicle and stays unchanged', async () => {
    const { client } = await createShop();
    const customer = await createCustomer(client, { name: 'IVY TRAN', phone: '+1 (217) 555-0104' });

    await importFile(client, IVY_FILE);

    const { customers, vehicles } = await pullRecords(client);
    assert.deepEqual(customers, [customer]);
    assert.equal(vehicles[0].customerId, customer.id);
  });

  test('a value that differs from an existing record is reported', async () => {
    const { client } = await createShop();
    await importFile(client, IVY_FILE);

    const { problemRows } = await importFile(client, IVY_FILE.replace('2009', '2010'));

    assert.equal(
      problemRows[0].problems[0].message,
      'Year “2010” is left out. What’s already in Hoistbook stays as it is.',
    );
  });

  test('a file of vehicles finds their owners by the ids of an earlier file', async () => {
    const { client } = await createShop();
    await importFile(client, 'Customer No,Name,Phone\n7,Omar,555-0103\n8,Omar,555-0199');

    const { firstRows } = await importFile(client, 'Customer No,Plate,Vehicle\n8,AB123,Kia Soul');

    assert.equal(firstRows[0].customer.phone, '555-0199');
  });

  test('uses the mapping of the query', async () => {
    const { client } = await createShop();

    await importFile(client, 'Etunimi,Sukunimi\nIvy,Tran', { mapping: '{"name":[0,1]}' });

    assert.equal((await pullRecords(client)).customers[0].name, 'Ivy Tran');
  });

  for (const [title, content, query, status, messagePattern] of [
    ['a file without a name column', 'Etunimi,Sukunimi\nIvy,Tran', {}, 422, /customer names/],
    ['a mapping to a missing column', IVY_FILE, { mapping: '{"name":[9]}' }, 422, /index 9/],
    ['a mapping that is not JSON', IVY_FILE, { mapping: 'name' }, 422, /JSON/],
    ['a file over 10 MB', Buffer.alloc(10 * 1024 * 1024 + 1, 'a'), {}, 413, /10 MB/],
  ]) {
    test(`returns ${status} for ${title}`, async () => {
      const response = await postImport((await createShop()).client, content, query);

      assert.equal(response.status, status);
      assert.match(Object.values(response.body.fieldErrors)[0], messagePattern);
    });
  }

  test('returns 402 in a read-only company', async () => {
    const shop = await createShop();
    await setPlan(shop, 'basic', 'expired');

    assert.equal((await postImport(shop.client, IVY_FILE)).status, 402);
  });
});

describe('a write between planning and storing', () => {
  /** Plans IVY_FILE, and resolves to the function that stores it. */
  async function prepareImport({ company, user }) {
    const context = {
      db: services.database,
      companyId: company.id,
      userId: user.id,
      writtenAt: new Date().toISOString(),
    };
    const storedRecords = await importModel.listStoredRecords(context.db, { ...context, afterVersion: 0 });
    const plan = await planImport({ bytes: Buffer.from(IVY_FILE), storedRecords });
    return () => writeImport({ ...context, companyVersion: 0 }, plan);
  }

  test('a plate that was just added counts as existing', async () => {
    const shop = await createShop();
    const storeImport = await prepareImport(shop);
    await createVehicle(shop.client, { plate: 'AB123' });

    assert.deepEqual(getCounts(await storeImport()), { added: [1, 0], existing: [0, 1] });
  });

  test('a customer who was just added gets the vehicle', async () => {
    const shop = await createShop();
    const storeImport = await prepareImport(shop);
    const customer = await createCustomer(shop.client, { name: 'Ivy Tran', phone: '217-555-0104' });

    await storeImport();

    const { customers, vehicles } = await pullRecords(shop.client);
    assert.deepEqual(customers, [customer]);
    assert.equal(vehicles[0].customerId, customer.id);
  });

  test('a customer who was just deleted gets no vehicle', async () => {
    const shop = await createShop();
    const customer = await createCustomer(shop.client, { name: 'Ivy Tran', phone: '217-555-0104' });
    const storeImport = await prepareImport(shop);
    await readBody(shop.client.delete(`/customers/${customer.id}`));

    await assert.rejects(storeImport(), (error) => /row 2 was just deleted/.test(error.details.fieldErrors.file));
    assert.deepEqual((await pullRecords(shop.client)).vehicles, []);
  });
});

describe('DELETE /imports/:id', () => {
  test('removes what the import added, and tells the phones', async () => {
    const { client } = await createShop();
    const customer = await createCustomer(client, { name: 'Ivy Tran', phone: '217-555-0104' });
    const { id } = await importFile(client, SHOP_SHEET);
    const { cursor } = await pullRecords(client);

    const result = await readBody(client.delete(`/imports/${id}`));

    assert.deepEqual(result, { customerCount: 4, vehicleCount: 5, keptCustomerCount: 0, keptVehicleCount: 0 });
    assert.deepEqual((await pullRecords(client)).customers, [customer]);
    assert.equal((await pullRecords(client, cursor)).removedRecords.length, 9);
  });

  for (const [title, keptVehicleCount, useVehicle] of [
    ['an order', 1, (client, vehicle) => createOrder(client, { vehicle })],
    ['an edit of the vehicle', 1, (client, { id }) => readBody(client.patch(`/vehicles/${id}`, { color: 'Red' }))],
    [
      'an edit of the customer',
      0,
      (client, { customerId }) => readBody(client.patch(`/customers/${customerId}`, { notes: 'Cash' })),
    ],
    ['a reminder', 0, (client, { customerId }) => createReminder(client, { customerId })],
    ['another vehicle', 0, (client, { customerId }) => createVehicle(client, { customerId })],
  ]) {
    test(`keeps the records that ${title} has used`, async () => {
      const { client } = await createShop();
      const { id } = await importFile(client, IVY_FILE);
      await useVehicle(client, (await pullRecords(client)).vehicles[0]);

      const result = await readBody(client.delete(`/imports/${id}`));

      assert.deepEqual([result.keptCustomerCount, result.keptVehicleCount], [1, keptVehicleCount]);
    });
  }

  test('the file can then be imported again, and GET /imports lists only that import', async () => {
    const { client } = await createShop();
    await readBody(client.delete(`/imports/${(await importFile(client, SHOP_SHEET)).id}`));

    const { id } = await importFile(client, SHOP_SHEET);

    const { items } = await readBody(client.get('/imports'));
    assert.deepEqual(
      items.map((item) => [item.id, item.customerCount, item.vehicleCount]),
      [[id, 5, 5]],
    );
  });
});
