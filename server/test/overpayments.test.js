import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';

import { readBody } from '../../dev/testing/apiClient.js';
import { addPayment, createOrderInStatus, createShop, getOrder } from '../../dev/testing/factories.js';
import { moveOverpayment, prepareOverpaymentMove } from '../../dev/testing/receiptFactories.js';
import { readExportRows, runAtTime } from './support/accounting.js';
import { setUpTestServer } from './support/testServer.js';

await setUpTestServer();

/** Resolves to the balances of the source and target orders. */
async function getBalances(client, { sourceOrderId, orderId }) {
  const orders = await Promise.all([sourceOrderId, orderId].map((id) => getOrder(client, { id })));
  return orders.map((order) => order.balanceDue);
}

test('a moved overpayment settles its order and lowers the balance of the other', async () => {
  const shop = await createShop();

  const move = await moveOverpayment(shop);

  assert.deepEqual(await getBalances(shop.client, move), ['0.00', '70.00']);
});

for (const idName of ['id', 'sourcePaymentId']) {
  test(`voiding the payment ${idName} of a move restores both balances`, async () => {
    const shop = await createShop();
    const move = await moveOverpayment(shop);

    await readBody(shop.client.post(`/payments/${move[idName]}/void`));

    assert.deepEqual(await getBalances(shop.client, move), ['-30.00', '100.00']);
  });
}

/** Resolves to the body of a move to an order that already has the overpayment of a third one. */
async function prepareSecondMove({ client }) {
  const { orderId } = await moveOverpayment({ client });
  const { vehicleId, customerId } = await getOrder(client, { id: orderId });
  const order = await createOrderInStatus(client, 'delivered', { vehicle: { id: vehicleId, customerId } });
  await addPayment(client, order, { amount: '5.00' });
  return { id: randomUUID(), orderId, sourceOrderId: order.id, amount: '5.00' };
}

const listOrderIds = ({ id, relatedOrders }) => [id, ...relatedOrders.map((order) => order.id)];

test('a move returns only the two orders that it changed', async () => {
  const { client } = await createShop();
  const move = await prepareSecondMove({ client });

  const order = await readBody(client.post('/overpayment-moves', move));

  assert.deepEqual(listOrderIds(order), [move.orderId, move.sourceOrderId]);
});

test('voiding a move returns only the two orders that it changed', async () => {
  const { client } = await createShop();
  const move = await prepareSecondMove({ client });
  await readBody(client.post('/overpayment-moves', move));

  const order = await readBody(client.post(`/payments/${move.id}/void`));

  assert.deepEqual(listOrderIds(order), [move.orderId, move.sourceOrderId]);
});

test('voiding a move by its uppercase id returns both orders', async () => {
  const { client } = await createShop();
  const move = await moveOverpayment({ client });

  const order = await readBody(client.post(`/payments/${move.id.toUpperCase()}/void`));

  assert.deepEqual(listOrderIds(order), [move.orderId, move.sourceOrderId]);
});

test('a void that is repeated with its Idempotency-Key returns both orders again', async () => {
  const { client } = await createShop();
  const move = await moveOverpayment({ client });
  const voidMove = () => readBody(client.post(`/payments/${move.id}/void`).set('Idempotency-Key', 'void'));
  await voidMove();

  assert.deepEqual(listOrderIds(await voidMove()), [move.orderId, move.sourceOrderId]);
});

for (const [description, getChanges] of [
  ['above the overpayment', () => ({ amount: '30.01' })],
  ['to the same order', (client, move) => ({ orderId: move.sourceOrderId })],
  ['to another customer', async (client) => ({ orderId: (await createOrderInStatus(client, 'ready')).id })],
]) {
  test(`a move ${description} returns 409 overpayment_required`, async () => {
    const { client } = await createShop();
    const move = await prepareOverpaymentMove({ client });

    const { status, body } = await client.post('/overpayment-moves', { ...move, ...(await getChanges(client, move)) });

    assert.deepEqual([status, body.code], [409, 'overpayment_required']);
  });
}

test('a report counts a move as neither a payment nor a refund', async () => {
  const shop = await createShop();
  await runAtTime('2020-03-10T18:00:00Z', () => moveOverpayment(shop));

  const { items } = await readBody(
    shop.client.get('/reports/payments').query({ startDate: '2020-03-10', endDate: '2020-03-10' }),
  );

  assert.deepEqual(
    items.map((payment) => payment.amount),
    ['130.00'],
  );
});

test('payments.csv has both sides of a move, each with the other order', async () => {
  const shop = await createShop();
  await moveOverpayment(shop);

  const rows = await readExportRows(shop.client, 'payments');

  assert.deepEqual(
    rows.map((row) => [row.Order, row.Amount, row['Moved to or from order']]),
    [
      ['1', '130.00', ''],
      ['1', '-30.00', '2'],
      ['2', '30.00', '1'],
    ],
  );
});
