import Big from 'big.js';

import { buildWorkKey } from './lines.js';
import { findApprovedQuote, getApprovedLines, getOrderApprovedLines } from './quotes.js';

/** Returns `lines` without the quantities that `approvedLines` cover. */
function subtractLines(lines, approvedLines) {
  const approvedQtyById = new Map(approvedLines.map((line) => [line.id, line.qty]));
  return lines
    .map((line) => ({ ...line, qty: new Big(line.qty).minus(approvedQtyById.get(line.id) ?? 0).toFixed() }))
    .filter((line) => Number(line.qty) > 0);
}

/** For each answered quote: the `lines` that it offered beyond the `approvedLines`, and the `time` of the answer. */
function listDeclinedGroups(order) {
  const quotes = order.quotes.filter(({ status }) => status === 'accepted' || status === 'rejected');
  return quotes.map((quote, index) => {
    const approvedLines = getOrderApprovedLines({ quotes: quotes.slice(0, index + 1) });
    return { quote, approvedLines, lines: subtractLines(quote.lines, approvedLines), time: quote.updatedAt };
  });
}

/** The `lines` of a delivered order or the approved ones of an open order, with the `time` of that event. */
function listAgreedWork(order) {
  if (order.status === 'delivered') {
    return [{ lines: order.lines, time: order.closedAt }];
  }
  const quote = order.status !== 'cancelled' && findApprovedQuote(order);
  return quote ? [{ lines: getApprovedLines(quote), time: quote.approvedAt }] : [];
}

/** Maps each line id and work key to the `{ id, time }` of the lines of `lineGroups` that have it. */
function indexLines(lineGroups) {
  const index = new Map();
  for (const { lines, time } of lineGroups) {
    for (const line of lines) {
      for (const key of [line.id, buildWorkKey(line)]) {
        const occurrences = index.get(key) ?? [];
        occurrences.push({ id: line.id, time });
        index.set(key, occurrences);
      }
    }
  }
  return index;
}

function buildDeclinedLine({ createdAt, updatedAt, ...line }, quote) {
  return { ...line, orderId: quote.orderId, quoteId: quote.id, declinedAt: quote.updatedAt };
}

/**
 * Returns the work that was declined or rejected on the `orders` of one vehicle and not approved or delivered later,
 * newest first. Work that was declined on several quotes is listed for the newest one.
 */
export function listDeclinedLines(orders) {
  const declinedGroups = orders.flatMap(listDeclinedGroups).sort((left, right) => (left.time < right.time ? 1 : -1));
  const index = indexLines([...declinedGroups, ...orders.flatMap(listAgreedWork)]);

  // An approved line with the same description, such as the other of two tires, does not settle a declined one.
  const isSettled = (line, { approvedLines, time }) =>
    [...index.get(line.id), ...index.get(buildWorkKey(line))].some(
      (occurrence) => occurrence.time > time && !approvedLines.some(({ id }) => id === occurrence.id),
    );

  return declinedGroups.flatMap((group) =>
    group.lines.filter((line) => !isSettled(line, group)).map((line) => buildDeclinedLine(line, group.quote)),
  );
}
