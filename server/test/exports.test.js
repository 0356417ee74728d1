import assert from 'node:assert/strict';
import { test } from 'node:test';

import { parse as parseCsv } from 'csv-parse/sync';

import {
  addLine,
  addPayment,
  answerQuote,
  sendQuote,
  createCustomer,
  createOrder,
  createOrderInStatus,
  createShop,
  createVehicle,
  setPlan,
} from '../../dev/testing/factories.js';
import { insertCustomersAndVehicles } from '../../dev/testing/largeShop.js';
import { createDraft, createQuotedOrder } from '../../dev/testing/quoteFactories.js';
import { addCredit, voidReceipt } from '../../dev/testing/receiptFactories.js';
import { createBilledOrder, readExportRows, runAtTime } from './support/accounting.js';
import { setUpTestServer } from './support/testServer.js';

const { services } = await setUpTestServer();

const JANUARY = { startDate: '2020-01-01', endDate: '2020-01-31' };
const MID_DECEMBER = '2019-12-15T12:00:00Z';
const MID_JANUARY = '2020-01-15T12:00:00Z';
const TAXED_LINE = { unitPrice: '200.00', taxRate: '0.08' };

/** Resolves to the cells of `columnNames` for each row. */
async function readExport(client, exportName, columnNames) {
  const rows = await readExportRows(client, exportName);
  return rows.map((row) => columnNames.map((name) => row[name]));
}

test('a file starts with a byte order mark and ends its lines with CRLF', async () => {
  const { client } = await createShop();

  const { text } = await client.get('/exports/customers.csv');

  assert.equal(
    text,
    '\ufeffName,Phone,Email,Address,Tax ID,Notes,Added,Customer ID,Tax exempt,Payment terms (days)\r\n',
  );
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
  ['12.340', "'12.340"],
  ['2044-10', "'2044-10"],
  ['-4.50', "'-4.50"],
  ['MAR-2019', "'MAR-2019"],
]) {
  test(`the text ${JSON.stringify(notes)} stays text in a spreadsheet`, async () => {
    const { client } = await createShop();
    await createCustomer(client, { notes });

    assert.deepEqual(await readExport(client, 'customers', ['Notes']), [[expectedCell]]);
  });
}

test('customers have their tax exemption and payment terms', async () => {
  const { client } = await createShop();
  await createCustomer(client, { isTaxExempt: true, paymentTermDays: 30 });

  assert.deepEqual(await readExport(client, 'customers', ['Tax exempt', 'Payment terms (days)']), [['yes', '30']]);
});

test('no file has a generated plate', async () => {
  const { client } = await createShop();
  await createOrderInStatus(client, 'delivered', { vehicle: await createVehicle(client, { hasPlate: false }) });

  for (const exportName of ['vehicles', 'orders', 'quotes', 'receipts']) {
    assert.deepEqual(await readExport(client, exportName, ['Plate']), [['']], exportName);
  }
});

test('vehicles name their customer', async () => {
  const { client } = await createShop();
  await createVehicle(client, { plate: 'AB-123', year: 2019 });

  assert.deepEqual(await readExport(client, 'vehicles', ['Plate', 'Year', 'Customer']), [
    ['AB-123', '2019', 'Marcus Webb'],
  ]);
});

test('orders have a row for each line, and their total only once', async () => {
  const { client } = await createShop();
  const order = await createOrder(client);
  await addLine(client, order, { qty: '2', unitPrice: '50.00', taxRate: '0.16' });
  await addLine(client, order, { unitPrice: '30.00' });
  await createOrder(client);

  assert.deepEqual(await readExport(client, 'orders', ['Order', 'Line amount', 'Line tax', 'Order total']), [
    ['1', '100.00', '16.00', '146.00'],
    ['1', '30.00', '0.00', ''],
    ['2', '', '', '0.00'],
  ]);
});

test('a line has its job, part number, condition and cost', async () => {
  const { client } = await createShop();
  const fields = { jobName: 'Front brakes', partNumber: 'BP-1210', partCondition: 'rebuilt', unitCost: '61.50' };
  await addLine(client, await createOrder(client), fields);

  assert.deepEqual(await readExport(client, 'orders', ['Job', 'Part number', 'Condition', 'Unit cost']), [
    ['Front brakes', 'BP-1210', 'rebuilt', '61.50'],
  ]);
});

test('only billed work has a balance due', async () => {
  const { client } = await createShop();
  await createOrderInStatus(client, 'in_progress');
  await addPayment(client, await createOrder(client));
  await createBilledOrder(client, [TAXED_LINE]);
  await addPayment(client, await createOrderInStatus(client, 'delivered'));

  assert.deepEqual(await readExport(client, 'orders', ['Balance due']), [['0.00'], ['0.00'], ['216.00'], ['-10.00']]);
});

test('a void is a negative row on its own day', async () => {
  const { client } = await createShop({ timeZone: 'UTC' });
  const order = await runAtTime(MID_DECEMBER, () => createBilledOrder(client, [TAXED_LINE]));
  await runAtTime(MID_JANUARY, () => voidReceipt(client, order));

  assert.deepEqual(
    await readExport(client, 'receipts', ['Receipt', 'Type', 'Issued', 'Tax', 'Total', 'Voided total']),
    [
      ['R-000001', 'receipt', '2019-12-15 12:00', '16.00', '216.00', ''],
      ['R-000001', 'receipt void', '2020-01-15 12:00', '-16.00', '-216.00', '216.00'],
    ],
  );
});

test('a credit note is a negative row, which the void of its receipt reverses', async () => {
  const { client } = await createShop();
  const order = await addCredit(client, await createBilledOrder(client, [TAXED_LINE]), { amount: '54.00' });
  await voidReceipt(client, order);

  assert.deepEqual(await readExport(client, 'credits', ['Credit note', 'Type', 'Receipt', 'Reason', 'Tax', 'Total']), [
    ['C-000001', 'credit note', 'R-000001', 'Goodwill', '-4.00', '-54.00'],
    ['C-000001', 'credit note void', 'R-000001', 'Goodwill', '4.00', '54.00'],
  ]);
});

test('taxes have a row for each rate of each document', async () => {
  const { client } = await createShop();
  const order = await createBilledOrder(client, [TAXED_LINE, { unitPrice: '84.00' }]);
  await addCredit(client, order, { amount: '150.00' });

  assert.deepEqual(await readExport(client, 'taxes', ['Document', 'Tax %', 'Sales', 'Tax']), [
    ['R-000001', '8', '200.00', '16.00'],
    ['R-000001', '0', '84.00', '0.00'],
    ['C-000001', '8', '-100.00', '-8.00'],
    ['C-000001', '0', '-42.00', '0.00'],
  ]);
});

test('a quote has its approval', async () => {
  const { client } = await createShop();
  const order = await createQuotedOrder(client);
  const approval = { approvedByName: 'Dana Webb', approvalMethod: 'phone', approvalContact: '(217) 555-0170' };
  await answerQuote(client, order, { ...approval, declinedLineIds: [order.lines[1].id] });

  const columnNames = [
    'Total',
    'Approved total',
    'Approved by',
    'Approval method',
    'Approval contact',
    'Declined work',
  ];
  assert.deepEqual(await readExport(client, 'quotes', columnNames), [
    ['130.00', '100.00', 'Dana Webb', 'phone', '(217) 555-0170', 'Wiper blades'],
  ]);
});

test('an older quote is expired or replaced, and a draft is left out', async () => {
  const { client } = await createShop();
  await createDraft(client, await runAtTime(MID_DECEMBER, () => createQuotedOrder(client)));
  const order = await addLine(client, await createOrderInStatus(client, 'in_progress'), { description: 'Alignment' });
  await answerQuote(client, await sendQuote(client, order));

  assert.deepEqual(await readExport(client, 'quotes', ['Status']), [['expired'], ['replaced'], ['accepted']]);
});

test('a period limits each dated file by the company’s time zone', async () => {
  const { client } = await createShop({ timeZone: 'America/Los_Angeles' });
  for (const time of ['2019-12-31T23:30:00-08:00', '2020-01-31T23:30:00-08:00', '2020-02-01T00:00:00-08:00']) {
    await runAtTime(time, async () => addCredit(client, await createOrderInStatus(client, 'delivered')));
  }

  for (const exportName of ['orders', 'quotes', 'receipts', 'credits', 'taxes', 'payments']) {
    const rows = await readExportRows(client, exportName, JANUARY);
    assert.deepEqual(new Set(rows.map((row) => row.Order)), new Set(['2']), exportName);
  }
});

test('a de-DE file has semicolons, and decimal commas only in numbers', async () => {
  const { client } = await createShop();
  const order = await createOrder(client);
  await addLine(client, order, { description: 'Oil 5.5 l', qty: '4.125', unitPrice: '40.00' });
  await addLine(client, order, { unitPrice: '36.77' });

  const { text } = await client.get('/exports/orders.csv?locale=de-DE');

  const [row] = parseCsv(text, { bom: true, columns: true, delimiter: ';' });
  assert.deepEqual([row.Description, row.Quantity, row['Order total']], ['Oil 5.5 l', '4,125', '201,77']);
});

for (const [locale, expectedText] of [
  ['en-GB', ',cash,-4.50,USD,'],
  ['de-DE', ';cash;"-4,50";USD;'],
  ['en-BR', ';cash;"-4,50";USD;'],
  ['fr-CA', ';cash;"-4,50";USD;'],
  ['de-CH', ';cash;-4.50;USD;'],
  ['ar-EG', ',cash,-4.50,USD,'],
]) {
  test(`a refund for ${locale} is written as ${expectedText}`, async () => {
    const { client } = await createShop();
    await addPayment(client, await addPayment(client, await createOrder(client)), { amount: '-4.50' });

    const { text } = await client.get('/exports/payments.csv').query({ locale });

    assert.ok(text.includes(expectedText), text);
  });
}

for (const query of ['locale=de_DE', 'startDate=2020-02-30', 'startDate=2020-02-01&endDate=2020-01-31']) {
  test(`${query} returns 422`, async () => {
    const { client } = await createShop();

    const response = await client.get(`/exports/receipts.csv?${query}`);

    assert.equal(response.status, 422);
  });
}

test('a refund stays a negative number', async () => {
  const { client } = await createShop();
  const order = await addPayment(client, await createOrder(client));
  await addPayment(client, order, { amount: '-4.50' });

  assert.deepEqual(await readExport(client, 'payments', ['Amount']), [['10.00'], ['-4.50']]);
});

test('times are in the company’s time zone', async () => {
  const { client } = await createShop({ timeZone: 'America/Los_Angeles' });
  await runAtTime('2020-02-01T07:30:00Z', async () => addPayment(client, await createOrder(client)));

  assert.deepEqual(await readExport(client, 'payments', ['Paid']), [['2020-01-31 23:30']]);
});

test('rows with the same creation time appear once across batches', async () => {
  const { client, company } = await createShop();
  await insertCustomersAndVehicles(company.id, { customerCount: 450, vehicleCount: 1 });

  const ids = (await readExport(client, 'customers', ['Customer ID'])).flat();

  assert.deepEqual([ids.length, new Set(ids).size], [450, 450]);
});

test('receipts and voids of the same time appear once across batches', async () => {
  const { client, company } = await createShop();
  await runAtTime(MID_JANUARY, async () => voidReceipt(client, await createBilledOrder(client, [TAXED_LINE])));
  await services.database.execute(
    `INSERT INTO receipts (
       company_id, id, order_id, number, lines, total, snapshot, payment_method, amount_paid, issued_at, voided_at
     )
     SELECT company_id, gen_random_uuid(), order_id, 'R-' || counter, lines, total, snapshot, payment_method,
       amount_paid, issued_at, voided_at
     FROM receipts, generate_series(2, 250) AS counter WHERE company_id = $1`,
    [company.id],
  );

  const entries = (await readExport(client, 'taxes', ['Document', 'Type'])).map(String);

  assert.deepEqual([entries.length, new Set(entries).size], [500, 500]);
});

test('a read-only company can export', async () => {
  const shop = await createShop();
  await createCustomer(shop.client);
  await setPlan(shop, 'basic', 'expired');

  assert.deepEqual(await readExport(shop.client, 'customers', ['Name']), [['Marcus Webb']]);
});
