import { areLinesLocked, findOrderLimitMessage } from '@hoistbook/domain';

import * as eventModel from '../models/eventModel.js';
import * as orderModel from '../models/orderModel.js';
import { ConflictError, ValidationError } from '../utils/errors.js';

export function assertLinesUnlocked(order) {
  if (areLinesLocked(order)) {
    throw new ConflictError('order_locked', `order ${order.id} is closed or has a receipt`);
  }
}

/** Adds an entry to the order's timeline, with the caller as its actor. Resolves to the stored event. */
export function recordEvent({ db, companyId, userId, writtenAt }, orderId, eventType, eventPayload) {
  const event = { companyId, orderId, eventType, eventPayload, actorId: userId, createdAt: writtenAt };
  return eventModel.insertEvent(db, event);
}

/** The previous state of `order` is read only when it is past a limit. */
async function assertOrderWithinLimits({ db, companyId }, order) {
  if (findOrderLimitMessage(order)) {
    const previousOrder = await orderModel.findOrder(db.outsideTransaction, { companyId, orderId: order.id });
    const message = findOrderLimitMessage(order, previousOrder);
    if (message) {
      throw new ValidationError({ order: message });
    }
  }
}

/**
 * Call it after a write to an order, with the unredacted `order` and its children as they are now stored. Stores optional
 * `changes` and the derived fields, and resolves to the stored order.
 */
export async function saveOrder({ db, companyId, syncVersion }, order, changes) {
  await assertOrderWithinLimits({ db, companyId }, { ...order, ...changes });
  return orderModel.updateOrder(db, order, { ...changes, syncVersion });
}

/** Like `saveOrder`, for a caller that does not have the stored children. */
export async function recalculateOrder(context, orderId, changes) {
  const order = await orderModel.findOrder(context.db, { companyId: context.companyId, orderId });
  return saveOrder(context, order, changes);
}
