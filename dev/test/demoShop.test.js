import assert from 'node:assert/strict';
import { after, test } from 'node:test';

import {
  calculateDiscountTotal,
  findLatestQuote,
  hasFoundWork,
  isOrderBooked,
  isOrderInShop,
  isOrderOnHold,
  isQuoteRejected,
  OPEN_STATUSES,
} from '@hoistbook/domain';

import { DEMO_COMPANY } from '../demo/createDemoCompany.js';
import { DEMO_ACCOUNTS } from '../demo/demoAccounts.js';
import { readDemoImage } from '../demo/demoImages.js';
import { seedDemoShop } from '../demo/seedDemoShop.js';
import { readBody } from '../testing/apiClient.js';
import { createUser } from '../testing/factories.js';
import { requestSignedUrl } from '../testing/mediaFactories.js';
import { startTestServer } from '../testing/startTestServer.js';

const server = await startTestServer({ seedDatabase: seedDemoShop });
after(server.stop);
const { client } = await createUser(DEMO_ACCOUNTS[0].email);
const { items: openOrders } = await readBody(client.get('/orders?state=open'));

async function findFirstMatch(collection, search) {
  const { items } = await readBody(client.get(`/${collection}?search=${search}`));
  return items[0];
}

test('the demo shop has an order in every open status', () => {
  assert.deepEqual(new Set(openOrders.map((order) => order.status)), new Set(OPEN_STATUSES));
});

for (const [description, matchesOrder, expectedCount] of [
  ['in the shop', isOrderInShop, 10],
  ['booked', isOrderBooked, 2],
  ['on hold', isOrderOnHold, 1],
  ['with a deposit', ({ payments }) => payments.length > 0, 1],
  ['with found work', hasFoundWork, 1],
  ['with a rejected quote', isQuoteRejected, 1],
  ['with a discount', ({ lines }) => calculateDiscountTotal(lines) !== '0.00', 1],
  ['with declined work', ({ quotes }) => quotes.some((quote) => quote.declinedLineIds.length > 0), 1],
]) {
  test(`the number of open orders ${description} is ${expectedCount}`, () => {
    assert.equal(openOrders.filter((order) => matchesOrder(order)).length, expectedCount);
  });
}

test('the order with a signed approval has an unanswered revision', () => {
  const order = openOrders.find(({ quotes }) => quotes.some((quote) => quote.signaturePath));

  assert.equal(findLatestQuote(order).status, 'sent');
});

test('a photo of the found work can be downloaded', async () => {
  const { url } = await readBody(client.get(`/media/${openOrders.find(hasFoundWork).media[0].id}`));

  assert.deepEqual(await readBody(requestSignedUrl('get', url)), await readDemoImage('scored-rotor.jpg'));
});

test('the logo can be downloaded', async () => {
  const { logoUrl } = await readBody(client.get(`/companies/${DEMO_COMPANY.id}`));

  assert.deepEqual(await readBody(client.get(logoUrl)), await readDemoImage('logo.png'));
});

test('a vehicle has no plate', async () => {
  assert.equal((await findFirstMatch('vehicles', 'Castellano')).hasPlate, false);
});

test('the customer on account owes an invoice without tax', async () => {
  assert.equal((await findFirstMatch('orders', 'TRK-6104')).balanceDue, '342.00');
});

test('the refunded order has a credit note and no balance', async () => {
  const { credits, balanceDue } = await findFirstMatch('orders', 'C-1');

  assert.deepEqual([credits[0].amount, balanceDue], ['22.00', '0.00']);
});

test('the warranty order is delivered with no receipt and no balance', async () => {
  const { items } = await readBody(client.get('/orders?search=7PQA093'));

  const { status, receipts, balanceDue } = items.find(({ credits }) => credits.length > 0);
  assert.deepEqual([status, receipts, balanceDue], ['delivered', [], '0.00']);
});

test('the demo shop has saved jobs that its orders have used', async () => {
  const { items } = await readBody(client.get('/job-templates'));

  assert.equal(items.filter(({ useCount }) => useCount > 0).length, 11);
});

test('seeding a second time adds no customer', async () => {
  await seedDemoShop(server.services);

  assert.equal((await readBody(client.get('/customers?pageSize=200'))).items.length, 38);
});
