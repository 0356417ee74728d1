import { readBody } from './apiClient.js';

/** Voids the order's newest receipt. Resolves to the updated order. */
export function voidReceipt(client, order, reason = 'Wrong name') {
  return readBody(client.post(`/receipts/${order.receipts.at(-1).id}/void`, { reason }));
}

/** Resolves to the updated order. */
export function addCredit(client, order, fields) {
  return readBody(client.post('/credits', { orderId: order.id, amount: '10.00', reason: 'Goodwill', ...fields }));
}
