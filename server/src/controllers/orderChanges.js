import { areLinesLocked } from '@hoistbook/domain';

import * as eventModel from '../models/eventModel.js';
import * as orderModel from '../models/orderModel.js';
import { ConflictError } from '../utils/errors.js';

export function assertLinesUnlocked(order) {
  if (areLinesLocked(order)) {
    throw new ConflictError('order_locked', `order ${order.id} is closed or has a receipt`);
  }
}

/** Adds an entry to the order's timeline, with the caller as its actor. */
export async function recordEvent({ db, companyId, userId, writtenAt }, orderId, eventType, eventPayload) {
  const event = { companyId, orderId, eventType, eventPayload, actorId: userId, createdAt: writtenAt };
  await eventModel.insertEvent(db, event);
}

/** Call it after a write to an order. Stores optional `changes` and the derived fields, and returns `orderId`. */
export async function recalculateOrder({ db, companyId, syncVersion }, orderId, changes) {
  const order = await orderModel.findOrder(db, { companyId, orderId });
  await orderModel.updateOrder(db, { ...order, ...changes, syncVersion });
  return orderId;
}
