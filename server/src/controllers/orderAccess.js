import { canAttachToOrder, canViewOrder, getLocalDate, getQuoteStatus } from '@hoistbook/domain';

import * as orderModel from '../models/orderModel.js';
import { requireRecord } from '../utils/assertions.js';
import { ForbiddenError, NotFoundError } from '../utils/errors.js';
import { redactOrder } from '../utils/redaction.js';

/** Adds the derived fields of quotes, and removes what the caller's role may not read. */
export function presentOrder({ company, role }, order) {
  const quotes = order.quotes.map((quote) =>
    quote.status === 'draft'
      ? { ...quote, lines: order.lines, total: order.total }
      : { ...quote, status: getQuoteStatus(quote, getLocalDate(Date.now(), company.timeZone)) },
  );
  return redactOrder({ ...order, quotes }, role);
}

export function presentVisibleOrder(context, order) {
  return canViewOrder(context, order) ? presentOrder(context, order) : undefined;
}

export async function findVisibleOrder(context, orderId) {
  const order = await orderModel.findOrder(context.db, { companyId: context.companyId, orderId });
  return order && presentVisibleOrder(context, order);
}

/** Returns the unredacted order, when the caller may see it. */
export async function requireStoredOrder(context, orderId) {
  const order = await orderModel.findOrder(context.db, { companyId: context.companyId, orderId });
  if (!order || !canViewOrder(context, order)) {
    throw new NotFoundError('order', orderId);
  }
  return order;
}

export async function requireOrder(context, orderId) {
  return presentOrder(context, await requireStoredOrder(context, orderId));
}

/** Returns `{ order, child }`, or `{}`. `childTable` is also the name of the order's array, such as "quotes". */
export async function findVisibleOrderChild(context, childTable, childId) {
  const row = await orderModel.findOrderByChild(context.db, { companyId: context.companyId, childTable, childId });
  if (!row || !canViewOrder(context, row)) {
    return {};
  }
  const order = presentOrder(context, row);
  return { order, child: order[childTable].find((child) => child.id === childId) };
}

export async function requireOrderChild(context, childTable, childId) {
  const { order, child } = await findVisibleOrderChild(context, childTable, childId);
  return { order: requireRecord(order, childTable, childId), child };
}

/** Returns the unredacted order that the caller adds a note or media to. */
export async function requireOrderForAttachment(context, orderId) {
  const { db, companyId, userId } = context;
  const order = requireRecord(await orderModel.findOrder(db, { companyId, orderId }), 'order', orderId);
  if (canAttachToOrder(context, order)) {
    return order;
  }
  throw canViewOrder(context, order)
    ? new ForbiddenError(`order ${orderId} was never assigned to user ${userId}`)
    : new NotFoundError('order', orderId);
}
