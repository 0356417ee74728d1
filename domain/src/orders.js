import { isOrderOpen } from './orderStatus.js';
import { calculateOrderAmounts, findActiveReceipt } from './payments.js';
import { buildNewRecord } from './records.js';

export const EMPTY_ORDER_CHILDREN = {
  lines: [],
  notes: [],
  media: [],
  quotes: [],
  receipts: [],
  payments: [],
  credits: [],
  events: [],
};

/** The fields of its customer and vehicle that an order carries, for when those are deleted. */
export const ORDER_SUMMARY_FIELDS = {
  customer: ['id', 'name'],
  vehicle: ['id', 'plate', 'hasPlate', 'vin', 'make', 'model', 'year'],
};

/** Returns `order` with the values that follow from its children. A draft quote has the order's current lines. */
export function deriveOrderFields(order) {
  const amounts = calculateOrderAmounts(order);
  const quotes = order.quotes.map((quote) =>
    quote.status === 'draft' ? { ...quote, lines: order.lines, total: amounts.total } : quote,
  );
  return { ...order, ...amounts, quotes };
}

/** The vehicle arrives with the order, unless `arrivedAt` is null, which books it. */
export function buildNewOrder(values, writtenAt) {
  const { arrivedAt = writtenAt } = values;
  const { createdAt, ...order } = buildNewRecord('order', { ...values, arrivedAt }, writtenAt);
  return deriveOrderFields({ ...order, ...EMPTY_ORDER_CHILDREN, openedAt: createdAt });
}

export function findCreationEvent(order) {
  return order.events.find((event) => event.eventType === 'order_created');
}

/** An open order can move to the buyer of its vehicle until it has a receipt. */
export function canChangeOrderCustomer(order) {
  return isOrderOpen(order) && !findActiveReceipt(order);
}
