import assert from 'node:assert/strict';
import { test } from 'node:test';

import { getActiveCredits } from '@hoistbook/domain';

import { readBody } from '../../dev/testing/apiClient.js';
import {
  addLine,
  addMember,
  addPayment,
  advanceOrder,
  changeStatus,
  createOrder,
  createOrderInStatus,
  createShop,
  getOrder,
  issueReceipt,
} from '../../dev/testing/factories.js';
import { addCredit, voidReceipt } from '../../dev/testing/receiptFactories.js';
import { setUpSharedServer } from './support/sharedServer.js';

await setUpSharedServer();

/** Resolves to a shop with a delivered `order` whose receipt of 200.00 + 16.00 tax is paid. */
async function createShopWithSale(orderFields) {
  const shop = await createShop();
  const { client } = shop;
  const order = await addLine(client, await createOrder(client, orderFields), { unitPrice: '200.00', taxRate: '0.08' });
  return { ...shop, order: await advanceOrder(client, order, 'delivered') };
}

/** Resolves to a cancelled order with a deposit of 40.00. */
async function createCancelledOrder(client) {
  const order = await addPayment(client, await createOrderInStatus(client, 'received'), { amount: '40.00' });
  return changeStatus(client, order, 'cancelled');
}

const postCredit = (client, order, fields) =>
  client.post('/credits', { orderId: order.id, amount: '10.00', reason: 'Goodwill', ...fields });
const postFee = (client, order, amount) => client.post(`/orders/${order.id}/cancellation-fee`, { amount });

test('refunding a whole receipt as a price reduction leaves no tax and nothing owed', async () => {
  const { client, order } = await createShopWithSale();
  await addPayment(client, order, { amount: '-216.00' });

  const { balanceDue, credits } = await addCredit(client, order, { amount: '216.00' });

  const period = { startDate: order.receipts[0].snapshot.issuedOn, endDate: credits[0].snapshot.issuedOn };
  const { taxTotal } = await readBody(client.get('/reports/summary').query(period));
  assert.deepEqual([taxTotal, balanceDue], ['0.00', '0.00']);
});

test('credits against a receipt are numbered in sequence', async () => {
  const { client, order } = await createShopWithSale();
  await addCredit(client, order);

  const { credits } = await addCredit(client, order);

  assert.deepEqual(
    credits.map((credit) => credit.number),
    ['C-000001', 'C-000002'],
  );
});

test('a credit without a receipt has no number or tax', async () => {
  const { client } = await createShop();

  const { credits, balanceDue } = await addCredit(client, await createOrderInStatus(client, 'ready'));

  assert.deepEqual([credits[0].number, credits[0].snapshot, balanceDue], [null, null, '90.00']);
});

test('credits above the total return 409 credit_exceeds_total', async () => {
  const { client, order } = await createShopWithSale();
  await addCredit(client, order, { amount: '200.00' });

  const { status, body } = await postCredit(client, order, { amount: '16.01' });

  assert.deepEqual([status, body.code], [409, 'credit_exceeds_total']);
});

test('a credit with an outdated expectedBalanceDue returns 409 total_changed', async () => {
  const { client, order } = await createShopWithSale();

  const { status, body } = await postCredit(client, order, { expectedBalanceDue: '10.00' });

  assert.deepEqual([status, body.code], [409, 'total_changed']);
});

test('a credit needs a positive amount and a reason', async () => {
  const { client } = await createShop();

  const { body } = await postCredit(client, await createOrder(client), { amount: '-5', reason: ' ' });

  assert.deepEqual(body.fieldErrors, { amount: 'Enter an amount above 0.', reason: 'Enter a reason.' });
});

test('a credit note and its void that sync late are dated when they arrive', async () => {
  const updatedAt = '2020-05-01T09:00:00.000Z';
  const { client, order } = await createShopWithSale({ updatedAt });
  const [{ id }] = (await addCredit(client, order, { updatedAt })).credits;

  const { credits } = await readBody(client.post(`/credits/${id}/void`, { updatedAt }));

  assert.ok(credits[0].issuedAt >= order.closedAt && credits[0].voidedAt >= order.closedAt);
});

/** Resolves to a shop whose sale of 216.00 has a refund of 27.00 with a credit note, and a void receipt. */
async function createShopWithVoidedRefund() {
  const { client, order } = await createShopWithSale();
  const { payments } = await addPayment(client, order, { amount: '-27.00' });
  await addCredit(client, order, { amount: '27.00', refundId: payments[1].id });
  return { client, order: await voidReceipt(client, order) };
}

const listActiveCredits = (order) => getActiveCredits(order).map(({ number, amount }) => [number, amount]);

test('voiding a receipt replaces its credit note with a write-off, so a refund is not owed', async () => {
  const { order } = await createShopWithVoidedRefund();

  assert.deepEqual([listActiveCredits(order), order.balanceDue], [[[null, '27.00']], '0.00']);
});

test('a reissued receipt gets a new credit note for an earlier refund, and is no invoice', async () => {
  const { client, order } = await createShopWithVoidedRefund();

  const reissuedOrder = await issueReceipt(client, order, { amountPaid: '0' });

  assert.deepEqual(listActiveCredits(reissuedOrder), [['C-000002', '27.00']]);
  assert.deepEqual([reissuedOrder.balanceDue, reissuedOrder.receipts[1].snapshot.dueDate], ['0.00', null]);
});

test('voiding and reissuing a refunded receipt leaves billed and tax unchanged', async () => {
  const { client, order } = await createShopWithVoidedRefund();

  const { receipts, credits } = await issueReceipt(client, order, { amountPaid: '0' });

  const period = { startDate: receipts[0].snapshot.issuedOn, endDate: credits[1].snapshot.issuedOn };
  const { billedTotal, taxTotal } = await readBody(client.get('/reports/summary').query(period));
  assert.deepEqual([billedTotal, taxTotal], ['189.00', '14.00']);
});

test('voiding a refund voids its credit, also after the receipt was reissued', async () => {
  const { client, order } = await createShopWithVoidedRefund();
  await issueReceipt(client, order, { amountPaid: '0' });

  const changedOrder = await readBody(client.post(`/payments/${order.payments[1].id}/void`));

  assert.deepEqual([listActiveCredits(changedOrder), changedOrder.balanceDue], [[], '0.00']);
});

test('write-offs above a total that has fallen become credit notes for only that total', async () => {
  const { client } = await createShop();
  const order = await createOrderInStatus(client, 'ready');
  await addCredit(client, order, { amount: '70.00' });
  await addCredit(client, order, { amount: '30.00' });
  await readBody(client.patch(`/orders/${order.id}/lines/${order.lines[0].id}`, { unitPrice: '60.00' }));

  const billedOrder = await issueReceipt(client, order, { amountPaid: '0' });

  assert.deepEqual(listActiveCredits(billedOrder), [['C-000001', '60.00']]);
});

test('staff get neither a credit nor its event', async () => {
  const shop = await createShopWithSale();
  await addCredit(shop.client, shop.order, { reason: 'Scratched door' });

  const order = await getOrder((await addMember(shop, 'staff')).client, shop.order);

  assert.doesNotMatch(JSON.stringify(order), /Scratched door|C-000001/);
});

test('a deposit that is kept as a fee settles a cancelled order', async () => {
  const { client } = await createShop();

  const { balanceDue } = await readBody(postFee(client, await createCancelledOrder(client), '40.00'));

  assert.equal(balanceDue, '0.00');
});

test('a fee above the deposit returns 409 fee_exceeds_deposit', async () => {
  const { client } = await createShop();

  const { status, body } = await postFee(client, await createCancelledOrder(client), '40.01');

  assert.deepEqual([status, body.code], [409, 'fee_exceeds_deposit']);
});

test('reopening makes a kept fee a deposit again', async () => {
  const { client } = await createShop();
  const order = await readBody(postFee(client, await createCancelledOrder(client), '40.00'));

  const { cancellationFee, balanceDue } = await changeStatus(client, order, 'received');

  assert.deepEqual([cancellationFee, balanceDue], [null, '60.00']);
});
