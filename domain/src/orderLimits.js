import { INPUT_LIMITS } from './inputLimits.js';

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

/**
 * Returns the user's message for a limit that `order` exceeds, or null. With `previousOrder`, its state before a write,
 * only what that write added counts. So an order that is past a limit can still be corrected, and closed.
 */
export function findOrderLimitMessage(order, previousOrder) {
  for (const [listName, maxCount] of Object.entries(INPUT_LIMITS.itemsPerOrder)) {
    if (order[listName].length > Math.max(maxCount, previousOrder?.[listName].length ?? 0)) {
      return `An order can have at most ${maxCount} ${ITEM_LABELS[listName]}.`;
    }
  }
  const byteCount = calculateOrderBytes(order);
  if (byteCount <= INPUT_LIMITS.orderBytes) {
    return null;
  }
  const isExempt =
    previousOrder && ((order.closedAt && !previousOrder.closedAt) || byteCount <= calculateOrderBytes(previousOrder));
  return isExempt ? null : 'This order is full. Delete some notes or lines, or start a new order.';
}
