import { randomUUID } from 'node:crypto';

import { listStatusSteps } from '@hoistbook/domain';

import { readBody } from './apiClient.js';
import { addLine, addPayment, changeStatus, createOrder } from './factories.js';

/** Creates an order with one line of 100.00 that was approved in person and delivered at `closedAt`, without a receipt. */
export async function createPastOrder(client, options = {}) {
  const {
    closedAt: updatedAt = '2020-03-15T12:00:00.000Z',
    description = 'Oil filter',
    isPaid = true,
    ...orderFields
  } = options;
  let order = await createOrder(client, { ...orderFields, updatedAt });
  await addLine(client, order, { description, updatedAt });
  const quoteId = randomUUID();
  await readBody(client.post('/quotes', { id: quoteId, orderId: order.id, updatedAt }));
  await readBody(client.patch(`/quotes/${quoteId}`, { status: 'accepted', updatedAt }));
  if (isPaid) {
    await addPayment(client, order, { amount: '100.00', updatedAt });
  }
  for (const { status } of listStatusSteps(order, 'delivered')) {
    order = await changeStatus(client, order, status, { overrideReason: 'Paper receipt', updatedAt });
  }
  return order;
}
