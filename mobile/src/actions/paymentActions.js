import { randomUUID } from 'expo-crypto';

import { queueWrite } from '../sync/queueWrites';

/** A negative `amount` is a refund. */
export function queuePayment(order, { paymentMethod, amount }) {
  return queueWrite('createPayment', { orderId: order.id, id: randomUUID(), paymentMethod, amount });
}
