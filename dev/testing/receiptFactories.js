import { randomUUID } from 'node:crypto';

import { readBody } from './apiClient.js';
import { addPayment, createOrderInStatus, createVehicle, issueReceipt } from './factories.js';

/** Voids the order's newest receipt. Resolves to the updated order. */
export function voidReceipt(client, order, reason = 'Wrong name') {
  return readBody(client.post(`/receipts/${order.receipts.at(-1).id}/void`, { reason }));
}

/** Resolves to the updated order. */
export function addCredit(client, order, fields) {
  return readBody(client.post('/credits', { orderId: order.id, amount: '10.00', reason: 'Goodwill', ...fields }));
}

/** Resolves to two orders of one customer, each billed at 100.00: `overpaidOrder` has 130.00 in cash, `unpaidOrder` nothing. */
export async function createOverpaidAccount(client) {
  const vehicle = await createVehicle(client);
  const createInvoice = async () =>
    issueReceipt(client, await createOrderInStatus(client, 'ready', { vehicle }), { amountPaid: '0' });
  const overpaidOrder = await addPayment(client, await createInvoice(), { amount: '130.00' });
  return { overpaidOrder, unpaidOrder: await createInvoice() };
}

/** Resolves to the body of a `POST /overpayment-moves` for the 30.00 of a new `createOverpaidAccount`. */
export async function prepareOverpaymentMove({ client }) {
  const { overpaidOrder, unpaidOrder } = await createOverpaidAccount(client);
  return {
    id: randomUUID(),
    orderId: unpaidOrder.id,
    sourceOrderId: overpaidOrder.id,
    sourcePaymentId: randomUUID(),
    amount: '30.00',
  };
}

/** Resolves to the body of the request. */
export async function moveOverpayment(shop) {
  const move = await prepareOverpaymentMove(shop);
  await readBody(shop.client.post('/overpayment-moves', move));
  return move;
}

/** Creates a ready order with a total of 100.00 and a receipt for `amountPaid`. */
export async function createUnpaidOrder(client, amountPaid, orderFields) {
  return issueReceipt(client, await createOrderInStatus(client, 'ready', orderFields), { amountPaid });
}
