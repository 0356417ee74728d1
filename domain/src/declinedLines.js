import Big from 'big.js';

import { getApprovalStates, listApprovedLines } from './approvals.js';
import { compareStrings } from './compareStrings.js';
import { areInDifferentJobs, buildWorkKey } from './lines.js';
import { getCurrentCost, isSameWork, matchQuotedLines } from './quotedLines.js';
import { findApprovedQuote } from './quotes.js';
import { compareAmounts } from './totals.js';

/** Returns the work in `lines` without the quantities that `approvedLines` cover. */
function subtractLines(lines, approvedLines) {
  const versions = matchQuotedLines(lines, approvedLines);
  function subtractApprovedQty(line) {
    const approvedLine = versions.get(line.id);
    const approvedQty = approvedLine && isSameWork(line, approvedLine) ? approvedLine.qty : 0;
    return { ...line, qty: new Big(line.qty).minus(approvedQty).toFixed() };
  }
  return lines.map(subtractApprovedQty).filter((line) => Number(line.qty) > 0 && !line.isShopSupplies);
}

/** A rejected line stays on its order, where its job and cost can have changed since the quote. */
function applyCurrentJobAndCost(order, quotedLine) {
  const line = order.lines.find(({ id }) => id === quotedLine.id);
  return line ? { ...quotedLine, jobName: line.jobName, unitCost: getCurrentCost(line, quotedLine) } : quotedLine;
}

/** For each answered quote: the `lines` that it offered beyond the `approvedLines`, and the `time` of the answer. */
function listDeclinedGroups(order) {
  const quotes = order.quotes.filter(({ status }) => status === 'accepted' || status === 'rejected');
  return quotes.map((quote, index) => {
    const approvedLines = listApprovedLines({ quotes: quotes.slice(0, index + 1) });
    const lines = subtractLines(quote.lines, approvedLines).map((line) => applyCurrentJobAndCost(order, line));
    return { quote, approvedLines, lines, time: quote.updatedAt };
  });
}

/** Returns a declined group with its lines at their full quoted quantities. */
function restoreQuotedQuantities({ quote, lines, time }) {
  return { lines: quote.lines.filter((quotedLine) => lines.some(({ id }) => id === quotedLine.id)), time };
}

/** The `lines` of a delivered order or the approved ones of an open order, with the `time` of that event. */
function listAgreedWork(order) {
  if (order.status === 'delivered') {
    return [{ lines: order.lines, time: order.closedAt }];
  }
  const quote = order.status !== 'cancelled' && findApprovedQuote(order);
  return quote ? [{ lines: listApprovedLines(order), time: quote.updatedAt }] : [];
}

/** Maps each line id and work key to the `{ line, time }` of the lines of `lineGroups` that have it. */
function indexLines(lineGroups) {
  const index = new Map();
  for (const { lines, time } of lineGroups) {
    for (const line of lines) {
      for (const key of [line.id, buildWorkKey(line)]) {
        const occurrences = index.get(key) ?? [];
        occurrences.push({ line, time });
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
 * Returns the work that was declined or rejected on the `orders` of one vehicle and not dismissed, approved or
 * delivered later, newest first. Work that was declined on several quotes is listed for the newest one.
 */
export function listDeclinedLines(orders) {
  const declinedGroups = orders
    .flatMap(listDeclinedGroups)
    .sort((left, right) => compareStrings(right.time, left.time));
  const index = indexLines([...declinedGroups.map(restoreQuotedQuantities), ...orders.flatMap(listAgreedWork)]);

  const listOccurrences = (line) => [
    ...index.get(line.id),
    ...index.get(buildWorkKey(line)).filter((occurrence) => !areInDifferentJobs(line, occurrence.line)),
  ];
  // What was approved at the time of the refusal, such as the first 2 of 4 tires, does not settle the declined rest.
  const isSettled = (line, { approvedLines, time }) =>
    listOccurrences(line).some(
      (occurrence) =>
        occurrence.time > time &&
        !approvedLines.some(
          ({ id, qty }) => id === occurrence.line.id && compareAmounts(occurrence.line.qty, qty) <= 0,
        ),
    );

  return declinedGroups.flatMap((group) =>
    group.lines
      .filter((line) => !group.quote.dismissedLineIds.includes(line.id) && !isSettled(line, group))
      .map((line) => buildDeclinedLine(line, group.quote)),
  );
}

/** Returns `quote` in which the declined lines `lineIds` are dismissed, or offered again. */
export function changeDismissedLines(quote, { lineIds, isDismissed }) {
  const dismissedLineIds = quote.lines
    .map((line) => line.id)
    .filter((lineId) => (lineIds.includes(lineId) ? isDismissed : quote.dismissedLineIds.includes(lineId)));
  return { ...quote, dismissedLineIds };
}

/**
 * Returns the `declinedLines` of a vehicle that can be added to an order: those whose work is not waiting for approval on
 * one of its `openOrders`, and not among the `newLines` of an order that is being created.
 */
export function listOfferedLines(declinedLines, { openOrders, newLines }) {
  const waitingLines = openOrders.flatMap((order) => {
    const states = getApprovalStates(order);
    return order.lines.filter((line) => states.get(line.id) !== 'approved');
  });
  const versions = matchQuotedLines(declinedLines, [...waitingLines, ...newLines]);
  return declinedLines.filter((line) => !versions.has(line.id));
}
