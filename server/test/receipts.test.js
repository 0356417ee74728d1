import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';

import { readBody } from '../../dev/testing/apiClient.js';
import {
  addLine,
  addMember,
  advanceOrder,
  buildLine,
  changeStatus,
  createOrder,
  createOrderInStatus,
  createShop,
  getOrder,
  issueReceipt,
  setPlan,
} from '../../dev/testing/factories.js';
import { voidReceipt } from '../../dev/testing/receiptFactories.js';
import { setUpSharedServer } from './support/sharedServer.js';

await setUpSharedServer();

/** Resolves to a shop with `order`, which is ready and has a total of 100.00. */
async function createShopWithReadyOrder(companyFields) {
  const shop = await createShop(companyFields);
  return { ...shop, order: await createOrderInStatus(shop.client, 'ready') };
}

function postReceipt(client, order, fields) {
  return client.post('/receipts', { orderId: order.id, paymentMethod: 'card', amountPaid: '100.00', ...fields });
}

test('POST /receipts numbers the receipt and records its amount as a payment', async () => {
  const { client, order } = await createShopWithReadyOrder();

  const { status, body } = await postReceipt(client, order, { paymentMethod: 'cash', amountPaid: '60' });

  assert.equal(status, 201);
  assert.equal(body.receipts[0].number, 'R-000001');
  assert.deepEqual(
    body.payments.map(({ amount, paymentMethod }) => [amount, paymentMethod]),
    [['60.00', 'cash']],
  );
  assert.equal(body.balanceDue, '40.00');
});

test('a receipt with nothing paid records no payment', async () => {
  const { client, order } = await createShopWithReadyOrder();

  const { payments, balanceDue } = await issueReceipt(client, order, { amountPaid: '0' });

  assert.deepEqual(payments, []);
  assert.equal(balanceDue, '100.00');
});

for (const [unitPrice, taxRate, taxAmount, total] of [
  ['140.00', '0.09975', '13.97', '153.97'],
  ['1000.00', '0.08875', '88.75', '1088.75'],
]) {
  test(`a receipt for ${unitPrice} at the rate ${taxRate} has a tax of ${taxAmount}`, async () => {
    const { client } = await createShop();
    const order = await addLine(client, await createOrder(client), { unitPrice, taxRate });

    const { receipts } = await issueReceipt(client, await advanceOrder(client, order, 'ready'));

    assert.deepEqual(receipts[0].snapshot.totals.taxes, [{ taxRate, taxableAmount: unitPrice, taxAmount }]);
    assert.equal(receipts[0].total, total);
  });
}

test('20 concurrent receipts on 20 orders are numbered R-000001 to R-000020', async () => {
  const { client } = await createShop();
  const orders = await Promise.all(Array.from({ length: 20 }, () => createOrderInStatus(client, 'ready')));

  const receiptedOrders = await Promise.all(orders.map((order) => issueReceipt(client, order)));

  const numbers = receiptedOrders.map((order) => order.receipts[0].number).sort();
  assert.equal(new Set(numbers).size, 20);
  assert.deepEqual([numbers[0], numbers.at(-1)], ['R-000001', 'R-000020']);
});

test('of two concurrent receipts on one order, one is issued and paid', async () => {
  const { client, order } = await createShopWithReadyOrder();

  const responses = await Promise.all([postReceipt(client, order), postReceipt(client, order)]);

  assert.deepEqual(responses.map(({ body }) => body.code).filter(Boolean), ['receipt_exists']);
  assert.equal((await getOrder(client, order)).payments.length, 1);
});

test('a retried request returns the same receipt and takes no number', async () => {
  const { client, company, order } = await createShopWithReadyOrder();
  const key = randomUUID();
  const firstBody = await readBody(postReceipt(client, order).set('Idempotency-Key', key));

  const secondBody = await readBody(postReceipt(client, order).set('Idempotency-Key', key));

  assert.deepEqual(secondBody, firstBody);
  assert.equal((await readBody(client.get(`/companies/${company.id}`))).nextReceiptNo, 2);
});

for (const [fields, status, code] of [
  [{ expectedTotal: '90.00' }, 409, 'total_changed'],
  [{ expectedBalanceDue: '90.00' }, 409, 'total_changed'],
  [{ amountPaid: '100.01' }, 422, 'validation'],
  [{ amountPaid: '-1' }, 422, 'validation'],
  [{ paymentMethod: 'check' }, 422, 'validation'],
]) {
  test(`a receipt with ${JSON.stringify(fields)} is refused with ${code} and takes no number`, async () => {
    const { client, order } = await createShopWithReadyOrder();

    const response = await postReceipt(client, order, fields);

    assert.deepEqual([response.status, response.body.code], [status, code]);
    assert.equal((await issueReceipt(client, order)).receipts[0].number, 'R-000001');
  });
}

test('a receipt that fails on a duplicate id gives its number back', async () => {
  const { client, order } = await createShopWithReadyOrder();
  const { receipts } = await createOrderInStatus(client, 'delivered');

  const response = await postReceipt(client, order, { id: receipts[0].id });

  assert.equal(response.body.code, 'duplicate_id');
  assert.equal((await issueReceipt(client, order)).receipts[0].number, 'R-000002');
});

test('an order that is not ready gets no receipt', async () => {
  const { client } = await createShop();

  const response = await postReceipt(client, await createOrderInStatus(client, 'in_progress'));

  assert.deepEqual([response.status, response.body.code], [409, 'order_not_ready']);
});

test('a delivered order gets a receipt after its customer was deleted', async () => {
  const { client, order } = await createShopWithReadyOrder();
  await changeStatus(client, order, 'delivered', { overrideReason: 'Pays on Friday' });
  await readBody(client.delete(`/customers/${order.customerId}`));

  const { receipts } = await issueReceipt(client, order);

  assert.equal(receipts[0].snapshot.customer.name, 'Marcus Webb');
  assert.equal(receipts[0].snapshot.vehicle.plate, order.vehicle.plate);
});

test('staff cannot issue a receipt on their own order', async () => {
  const shop = await createShop();
  const staff = await addMember(shop, 'staff');
  const order = await createOrderInStatus(shop.client, 'ready', { assignedTo: staff.user.id });

  assert.equal((await postReceipt(staff.client, order)).status, 403);
});

test('a read-only company cannot issue a receipt', async () => {
  const shop = await createShopWithReadyOrder();
  await setPlan(shop, 'basic', 'expired');

  const response = await postReceipt(shop.client, shop.order);

  assert.deepEqual([response.status, response.body.limit], [402, 'read_only']);
});

test('voiding keeps the receipt with its reason, and keeps its payment', async () => {
  const { client, order } = await createShopWithReadyOrder();

  const { receipts, balanceDue } = await voidReceipt(client, await issueReceipt(client, order), 'Wrong name');

  assert.notEqual(receipts[0].voidedAt, null);
  assert.equal(receipts[0].voidReason, 'Wrong name');
  assert.equal(balanceDue, '0.00');
});

test('voiding needs a reason', async () => {
  const { client, order } = await createShopWithReadyOrder();
  const { receipts } = await issueReceipt(client, order);

  const response = await client.post(`/receipts/${receipts[0].id}/void`, { reason: '  ' });

  assert.deepEqual(response.body.fieldErrors, { reason: 'Enter a reason.' });
});

test('voiding again keeps the first reason', async () => {
  const { client, order } = await createShopWithReadyOrder();
  const voidedOrder = await voidReceipt(client, await issueReceipt(client, order), 'Wrong name');

  const { receipts } = await voidReceipt(client, voidedOrder, 'Wrong total');

  assert.deepEqual(receipts, voidedOrder.receipts);
});

test('another company cannot void a receipt', async () => {
  const { client, order } = await createShopWithReadyOrder();
  const { receipts } = await issueReceipt(client, order);
  const otherShop = await createShop();

  const response = await otherShop.client.post(`/receipts/${receipts[0].id}/void`, { reason: 'Wrong name' });

  assert.equal(response.status, 404);
});

test('voiding unlocks the lines', async () => {
  const { client, order } = await createShopWithReadyOrder();
  await voidReceipt(client, await issueReceipt(client, order));

  const response = await client.post(`/orders/${order.id}/lines`, buildLine());

  assert.equal(response.status, 201);
});

test('a replacement has a new number and lists the money taken on the void receipt', async () => {
  const { client, order } = await createShopWithReadyOrder();
  const voidedOrder = await voidReceipt(client, await issueReceipt(client, order));

  const [, replacement] = (await issueReceipt(client, voidedOrder)).receipts;

  assert.equal(replacement.number, 'R-000002');
  assert.deepEqual(replacement.snapshot.earlierPayments, [
    { amount: '100.00', paymentMethod: 'card', paidAt: voidedOrder.payments[0].paidAt, counterpart: null },
  ]);
});

test('later edits to the shop, customer, vehicle, lines and payments leave a receipt unchanged', async () => {
  const { client, company, order } = await createShopWithReadyOrder({ address: '418 Alder Street' });
  const { receipts, payments } = await voidReceipt(client, await issueReceipt(client, order));

  await readBody(client.patch(`/companies/${company.id}`, { address: '7 Oak Road', receiptTerms: 'No returns' }));
  await readBody(client.patch(`/customers/${order.customerId}`, { name: 'Priya Nair' }));
  await readBody(client.patch(`/vehicles/${order.vehicleId}`, { plate: 'NEW-1' }));
  await readBody(client.patch(`/orders/${order.id}/lines/${order.lines[0].id}`, { unitPrice: '5.00' }));
  await readBody(client.post(`/payments/${payments[0].id}/void`));

  assert.deepEqual((await getOrder(client, order)).receipts, receipts);
});
