import assert from 'node:assert/strict';
import { test } from 'node:test';

import { readBody } from '../../dev/testing/apiClient.js';
import { addMember, addPayment, changeStatus, createOrderInStatus, createShop } from '../../dev/testing/factories.js';
import { setUpSharedServer } from './support/sharedServer.js';

await setUpSharedServer();

/** Resolves to a shop with `order`, which has a total of 100.00, and its `deposit` of 40.00. */
async function createShopWithDeposit() {
  const shop = await createShop();
  const order = await addPayment(shop.client, await createOrderInStatus(shop.client, 'received'), { amount: '40' });
  return { ...shop, order, deposit: order.payments[0] };
}

function postPayment(client, order, amount) {
  return client.post('/payments', { orderId: order.id, paymentMethod: 'card', amount });
}

for (const [title, amount, expectedBalance] of [
  ['a second payment lowers the balance', '25.50', '34.50'],
  ['a payment above the balance makes it negative', '70.00', '-10.00'],
  ['a refund of all that was paid restores the balance', '-40.00', '100.00'],
]) {
  test(title, async () => {
    const { client, order } = await createShopWithDeposit();

    const { status, body } = await postPayment(client, order, amount);

    assert.deepEqual([status, body.balanceDue], [201, expectedBalance]);
  });
}

test('a refund above the paid total is refused', async () => {
  const { client, order } = await createShopWithDeposit();

  const { status, body } = await postPayment(client, order, '-40.01');

  assert.deepEqual([status, body.code], [409, 'refund_exceeds_paid']);
});

test('a payment of 0 is refused', async () => {
  const { client, order } = await createShopWithDeposit();

  const { body } = await postPayment(client, order, '0.00');

  assert.deepEqual(body.fieldErrors, { amount: 'Enter an amount other than 0.' });
});

test('a queued payment is dated when it was taken', async () => {
  const { client } = await createShop();
  const order = await createOrderInStatus(client, 'received', { updatedAt: '2020-05-01T09:00:00.000Z' });

  const { payments } = await addPayment(client, order, { updatedAt: '2020-05-01T15:00:00.000Z' });

  assert.equal(payments[0].paidAt, '2020-05-01T15:00:00.000Z');
});

test('a payment that arrives after the order was cancelled is kept as overpaid', async () => {
  const { client, order } = await createShopWithDeposit();
  await changeStatus(client, order, 'cancelled');

  const { balanceDue } = await addPayment(client, order, { amount: '10.00' });

  assert.equal(balanceDue, '-50.00');
});

test('a void payment stays on the order and leaves the balance', async () => {
  const { client, deposit } = await createShopWithDeposit();

  const { payments, balanceDue } = await readBody(client.post(`/payments/${deposit.id}/void`));

  assert.notEqual(payments[0].voidedAt, null);
  assert.equal(balanceDue, '100.00');
});

test('voiding a payment again changes nothing', async () => {
  const { client, deposit } = await createShopWithDeposit();
  const firstBody = await readBody(client.post(`/payments/${deposit.id}/void`));

  const secondBody = await readBody(client.post(`/payments/${deposit.id}/void`));

  assert.deepEqual(secondBody, firstBody);
});

test('a refunded payment cannot be voided', async () => {
  const { client, order, deposit } = await createShopWithDeposit();
  await addPayment(client, order, { amount: '-5.00' });

  const { status, body } = await client.post(`/payments/${deposit.id}/void`);

  assert.deepEqual([status, body.code], [409, 'payment_refunded']);
});

test('staff can neither record nor void a payment', async () => {
  const shop = await createShopWithDeposit();
  const { client } = await addMember(shop, 'staff');

  assert.equal((await postPayment(client, shop.order, '10.00')).status, 403);
  assert.equal((await client.post(`/payments/${shop.deposit.id}/void`)).status, 403);
});

test('another company can neither record nor void a payment', async () => {
  const { order, deposit } = await createShopWithDeposit();
  const { client } = await createShop();

  assert.equal((await postPayment(client, order, '10.00')).status, 404);
  assert.equal((await client.post(`/payments/${deposit.id}/void`)).status, 404);
});

test('a payment stores its reference and an earlier paidAt', async () => {
  const { client } = await createShop();
  const order = await createOrderInStatus(client, 'received', { updatedAt: '2020-05-01T09:00:00.000Z' });

  const { payments } = await addPayment(client, order, { reference: 'Check 1042', paidAt: '2020-06-01T12:00:00.000Z' });

  assert.deepEqual([payments[0].reference, payments[0].paidAt], ['Check 1042', '2020-06-01T12:00:00.000Z']);
});

test('a paidAt in the future becomes the time of the write', async () => {
  const { client, order } = await createShopWithDeposit();

  const { payments, events } = await addPayment(client, order, { paidAt: '2090-01-01T12:00:00.000Z' });

  assert.equal(payments[1].paidAt, events.at(-1).createdAt);
});
