import { INPUT_LIMITS } from './inputLimits.js';
import { getActivePayments } from './payments.js';

const ITEM_LABELS = {
  notes: 'notes',
  payments: 'payments',
  quotes: 'quotes and drafts',
  receipts: 'receipts',
  credits: 'credit notes and write-offs',
};

const countJsonBytes = (value) => new TextEncoder().encode(JSON.stringify(value)).length;

/** Returns the size of `order` in a response, in which each draft has a copy of the order's lines. */
export function calculateOrderBytes(order) {
  const quotes = order.quotes.map((quote) => (quote.status === 'draft' ? { ...quote, lines: order.lines } : quote));
  return countJsonBytes({ ...order, quotes });
}

function isExemptFromByteLimit(order, previousOrder) {
  const isClosing = order.closedAt && !previousOrder.closedAt;
  const hasPaymentChange = getActivePayments(order).length !== getActivePayments(previousOrder).length;
  return isClosing || hasPaymentChange || calculateOrderBytes(order) <= calculateOrderBytes(previousOrder);
}

/**
 * Returns the user's message for a limit that `order` exceeds, or null. With `previousOrder`, its state before a write,
 * only what that write added counts. So an order that is past a limit can still be corrected, paid and closed.
 */
export function findOrderLimitMessage(order, previousOrder) {
  for (const [listName, maxCount] of Object.entries(INPUT_LIMITS.itemsPerOrder)) {
    if (order[listName].length > Math.max(maxCount, previousOrder?.[listName].length ?? 0)) {
      return `An order can have at most ${maxCount} ${ITEM_LABELS[listName]}.`;
    }
  }
  if (calculateOrderBytes(order) <= INPUT_LIMITS.orderBytes) {
    return null;
  }
  const isExempt = previousOrder && isExemptFromByteLimit(order, previousOrder);
  return isExempt ? null : 'This order is full. Delete some notes or lines, or start a new order.';
}
