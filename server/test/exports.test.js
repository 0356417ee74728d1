import assert from 'node:assert/strict';
import { test } from 'node:test';

import { parse as parseCsv } from 'csv-parse/sync';

import {
  addLine,
  addPayment,
  createCustomer,
  createOrder,
  createOrderInStatus,
  createShop,
  createVehicle,
  setPlan,
} from '../../dev/testing/factories.js';
import { insertCustomersAndVehicles } from '../../dev/testing/largeShop.js';
import { voidReceipt } from '../../dev/testing/receiptFactories.js';
import { setUpTestServer } from './support/testServer.js';

await setUpTestServer();

/** Resolves to the cells of `columnNames` for each row. */
async function readExport(client, exportName, ...columnNames) {
  const { text } = await client.get(`/exports/${exportName}.csv`).expect(200);
  return parseCsv(text, { bom: true, columns: true }).map((row) => columnNames.map((name) => row[name]));
}

test('a file starts with a byte order mark and ends its lines with CRLF', async () => {
  const { client } = await createShop();

  const { text } = await client.get('/exports/customers.csv');

  assert.equal(text, '\ufeffName,Phone,Email,Address,Tax ID,Notes,Added,Customer ID\r\n');
});

for (const [notes, expectedCell] of [
  ['José, "Pepe"; 王伟\nsecond line', 'José, "Pepe"; 王伟\nsecond line'],
  ['=1+1', "'=1+1"],
  ['@SUM(A1)', "'@SUM(A1)"],
  ['-2+3', "'-2+3"],
  ['+44 20 7946 0958', "'+44 20 7946 0958"],
  ['442079460958', "'442079460958"],
  ['0612345', "'0612345"],
  ['12E345', "'12E345"],
  ['9-3', "'9-3"],
  ['MAR-2019', "'MAR-2019"],
]) {
  test(`the text ${JSON.stringify(notes)} stays text in a spreadsheet`, async () => {
    const { client } = await createShop();
    await createCustomer(client, { notes });

    assert.deepEqual(await readExport(client, 'customers', 'Notes'), [[expectedCell]]);
  });
}

test('vehicles name their customer', async () => {
  const { client } = await createShop();
  await createVehicle(client, { plate: 'AB-123', year: 2019 });

  assert.deepEqual(await readExport(client, 'vehicles', 'Plate', 'Year', 'Customer'), [
    ['AB-123', '2019', 'Marcus Webb'],
  ]);
});

test('orders have a row for each line, and their total only once', async () => {
  const { client } = await createShop();
  const order = await createOrder(client);
  await addLine(client, order, { qty: '2', unitPrice: '50.00', taxRate: '0.16' });
  await addLine(client, order, { unitPrice: '30.00' });
  await createOrder(client);

  assert.deepEqual(await readExport(client, 'orders', 'Order', 'Line amount', 'Line tax', 'Order total'), [
    ['1', '100.00', '16.00', '146.00'],
    ['1', '30.00', '0.00', ''],
    ['2', '', '', '0.00'],
  ]);
});

test('a void receipt is listed with a total of zero', async () => {
  const { client } = await createShop();
  await voidReceipt(client, await createOrderInStatus(client, 'delivered'));
  await createOrderInStatus(client, 'delivered');

  assert.deepEqual(await readExport(client, 'receipts', 'Receipt', 'Total', 'Voided total', 'Void reason'), [
    ['R-000001', '0.00', '100.00', 'Wrong name'],
    ['R-000002', '100.00', '', ''],
  ]);
});

test('a refund stays a negative number', async () => {
  const { client } = await createShop();
  const order = await addPayment(client, await createOrder(client));
  await addPayment(client, order, { amount: '-4.50' });

  assert.deepEqual(await readExport(client, 'payments', 'Amount'), [['10.00'], ['-4.50']]);
});

test('times are in the company’s time zone', async () => {
  const { client } = await createShop({ timeZone: 'America/Los_Angeles' });
  await addPayment(client, await createOrder(client), { updatedAt: '2020-02-01T07:30:00Z' });

  assert.deepEqual(await readExport(client, 'payments', 'Paid'), [['2020-01-31 23:30']]);
});

test('rows with the same creation time appear once across batches', async () => {
  const { client, company } = await createShop();
  await insertCustomersAndVehicles(company.id, { customerCount: 450, vehicleCount: 1 });

  const ids = (await readExport(client, 'customers', 'Customer ID')).flat();

  assert.deepEqual([ids.length, new Set(ids).size], [450, 450]);
});

test('a read-only company can export', async () => {
  const shop = await createShop();
  await createCustomer(shop.client);
  await setPlan(shop, 'basic', 'expired');

  assert.deepEqual(await readExport(shop.client, 'customers', 'Name'), [['Marcus Webb']]);
});
