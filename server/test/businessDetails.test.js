import assert from 'node:assert/strict';
import { test } from 'node:test';

import { readBody } from '../../dev/testing/apiClient.js';
import {
  addMember,
  addPayment,
  createOrderInStatus,
  createShop,
  issueReceipt,
  sendQuote,
} from '../../dev/testing/factories.js';
import { readRecordedCounters } from '../src/backups/counters.js';
import { recordCounters } from '../src/jobs/recordCounters.js';
import { setUpTestServer } from './support/testServer.js';

const { services } = await setUpTestServer();

const patchCompany = ({ client, company }, fields) => client.patch(`/companies/${company.id}`, fields);
const getCompany = ({ client, company }) => readBody(client.get(`/companies/${company.id}`));

test('PATCH /companies/:id stores every business field', async () => {
  const shop = await createShop();
  const fields = {
    name: 'Müller & Söhne <Kfz>',
    taxId: 'DE123456789',
    registrationNumber: 'HRB 4711',
    address: 'Hauptstraße 1, Köln',
    phone: '+49 221 5550100',
    email: 'info@mueller.example',
    currency: 'EUR',
    timeZone: 'Europe/Berlin',
    distanceUnit: 'km',
    paperSize: 'a4',
    laborRate: '95.50',
    laborTaxRate: '0.19',
    partTaxRate: '0.07',
    taxLabel: 'MwSt.',
    quoteValidityDays: 30,
    quoteTerms: 'Quote terms',
    receiptTerms: 'Receipt terms',
    nextOrderNo: 10,
    nextQuoteNo: 20,
    nextReceiptNo: 30,
  };

  await readBody(patchCompany(shop, fields));

  const company = await getCompany(shop);
  assert.deepEqual(company, { ...company, ...fields });
});

test('PATCH /companies/:id keeps omitted fields and clears blank ones', async () => {
  const shop = await createShop({ phone: '555-0100', taxId: '12-3456789' });

  const { body } = await patchCompany(shop, { taxId: ' ' });

  assert.deepEqual([body.phone, body.taxId], ['555-0100', null]);
});

test('PATCH /companies/:id ignores the plan and the logo key', async () => {
  const shop = await createShop({ plan: 'basic' });

  const { body } = await patchCompany(shop, { plan: 'pro', logoStorageKey: 'other/logos/file' });

  assert.deepEqual([body.plan, body.logoStorageKey], ['basic', null]);
});

test('PATCH /companies/:id returns 422 with each invalid field', async () => {
  const fields = { name: '', currency: 'euro', timeZone: 'Mars/Olympus', partTaxRate: '8.25', quoteValidityDays: 0 };

  const response = await patchCompany(await createShop(), fields);

  assert.equal(response.status, 422);
  assert.deepEqual(Object.keys(response.body.fieldErrors), Object.keys(fields));
});

test('PATCH /companies/:id works in a read-only company', async () => {
  const { body } = await patchCompany(await createShop({ plan: 'none' }), { name: 'Northside Auto' });

  assert.equal(body.name, 'Northside Auto');
});

test('PATCH /companies/:id edits the company of the path, not that of X-Company-Id', async () => {
  const shop = await createShop({ plan: 'pro' });
  const company = await readBody(shop.client.post('/companies', { name: 'Second Garage' }));

  const { body } = await patchCompany({ ...shop, company }, { name: 'Renamed' });

  assert.deepEqual([body.id, body.name], [company.id, 'Renamed']);
  assert.equal((await getCompany(shop)).name, 'Test Motors');
});

test('PATCH /companies/:id returns 403 for the owner of another company', async () => {
  const { company } = await createShop();
  const { client } = await createShop();

  assert.equal((await patchCompany({ client, company }, { name: 'Renamed' })).status, 403);
});

test('PATCH /companies/:id returns 409 with the winning record for an older write', async () => {
  const shop = await createShop();
  await readBody(patchCompany(shop, { name: 'Newer' }));

  const { status, body } = await patchCompany(shop, { name: 'Older', updatedAt: '2020-01-01T00:00:00.000Z' });

  assert.deepEqual([status, body.code, body.record.name], [409, 'conflict', 'Newer']);
});

test('an edit reaches another member through sync with a higher syncVersion', async () => {
  const shop = await createShop();
  const manager = await addMember(shop, 'manager');
  const firstPage = await readBody(manager.client.get('/sync'));

  await readBody(patchCompany(shop, { laborRate: '120' }));

  const { company } = await readBody(manager.client.get('/sync').query({ cursor: firstPage.cursor }));
  assert.equal(company.laborRate, '120.00');
  assert.ok(company.syncVersion > firstPage.company.syncVersion);
});

test('raised counters number the next order, quote and receipt', async () => {
  const shop = await createShop();
  await readBody(patchCompany(shop, { nextOrderNo: 1042, nextQuoteNo: 318, nextReceiptNo: 7000 }));

  const order = await createOrderInStatus(shop.client, 'delivered');

  assert.deepEqual([order.number, order.quotes[0].number, order.receipts[0].number], [1042, 'Q-000318', 'R-007000']);
});

test('a raised counter is recorded for a restore before the response', async () => {
  const shop = await createShop();

  await readBody(patchCompany(shop, { nextReceiptNo: 7000 }));

  assert.deepEqual(await readRecordedCounters(services.mediaStorage, shop.company.id), { nextReceiptNo: 7000 });
});

test('the hourly job records the counter of a used number', async () => {
  const { client, company } = await createShop();
  await createOrderInStatus(client, 'received');

  await recordCounters(services);

  assert.deepEqual(await readRecordedCounters(services.mediaStorage, company.id), { nextOrderNo: 2 });
});

for (const fieldName of ['nextOrderNo', 'nextQuoteNo', 'nextReceiptNo']) {
  test(`${fieldName} cannot return to a used number`, async () => {
    const shop = await createShop();
    await createOrderInStatus(shop.client, 'delivered');

    const response = await patchCompany(shop, { [fieldName]: 1 });

    assert.equal(response.status, 422);
    assert.deepEqual(response.body.fieldErrors, { [fieldName]: 'Numbers only go up. Enter 2 or more.' });
  });
}

async function createShopWithPayment() {
  const shop = await createShop();
  const order = await addPayment(shop.client, await createOrderInStatus(shop.client, 'received'));
  return { ...shop, payment: order.payments[0] };
}

test('a payment locks the currency', async () => {
  const { status, body } = await patchCompany(await createShopWithPayment(), { currency: 'EUR' });

  assert.deepEqual([status, body.code], [409, 'currency_locked']);
});

test('an unpaid receipt locks the currency', async () => {
  const shop = await createShop();
  await issueReceipt(shop.client, await createOrderInStatus(shop.client, 'ready'), { amountPaid: '0' });

  assert.equal((await patchCompany(shop, { currency: 'EUR' })).body.code, 'currency_locked');
});

test('a locked currency can be sent unchanged', async () => {
  assert.equal((await patchCompany(await createShopWithPayment(), { currency: 'usd' })).status, 200);
});

test('voiding the only payment unlocks the currency', async () => {
  const shop = await createShopWithPayment();
  await readBody(shop.client.post(`/payments/${shop.payment.id}/void`));

  assert.equal((await patchCompany(shop, { currency: 'EUR' })).body.currency, 'EUR');
});

test('an edit does not change a sent quote', async () => {
  const shop = await createShop({ address: '418 Alder Street' });
  const order = await sendQuote(shop.client, await createOrderInStatus(shop.client, 'diagnosing'));

  await readBody(patchCompany(shop, { address: '9 Birch Road', currency: 'EUR', quoteTerms: 'New terms' }));

  assert.deepEqual((await readBody(shop.client.get(`/orders/${order.id}`))).quotes, order.quotes);
});
