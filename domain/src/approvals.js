// An approval covers particular lines at a quantity and price. Everything here is derived from the order's quotes.

import { getLowerAmount } from './payments.js';
import {
  applyTaxExemption,
  isLineAsQuoted,
  isSameWork,
  listLineDifferences,
  matchQuotedLines,
  pickQuotedValues,
} from './quotedLines.js';
import { findApprovedQuote, findLatestQuote } from './quotes.js';
import { calculateSuppliesAmount } from './shopSupplies.js';
import { calculateTotals, compareAmounts, subtractAmounts, sumAmounts } from './totals.js';

const calculateLineTotal = (line) => calculateTotals([line]).total;

/** Returns the amount of `line`, with tax, that `approvedLine` covers. Labor is approved as an amount, a part by unit. */
function calculateCoveredAmount(line, approvedLine) {
  const sharedFields = line.kind === 'part' && { qty: getLowerAmount(line.qty, approvedLine.qty) };
  return getLowerAmount(
    calculateLineTotal({ ...line, ...sharedFields }),
    calculateLineTotal({ ...approvedLine, ...sharedFields }),
  );
}

/**
 * Returns `{ line, approvedLine, isApproved, unapprovedAmount }` for each of `lines`. `approvedLine` is the line's
 * version in `approvedLines`, if it has one, and `unapprovedAmount` includes tax.
 */
function compareWithApproval(lines, approvedLines) {
  const versions = matchQuotedLines(lines, approvedLines);
  const hasApprovedLabor = lines.some((line) => line.kind === 'labor' && versions.has(line.id));
  return lines.map((line) => {
    // Shop supplies were approved for their labor.
    const approvedLine = line.isShopSupplies && !hasApprovedLabor ? undefined : versions.get(line.id);
    if (approvedLine && isLineAsQuoted(line, approvedLine)) {
      return { line, approvedLine, isApproved: true, unapprovedAmount: '0.00' };
    }
    if (!approvedLine || !isSameWork(line, approvedLine)) {
      return { line, approvedLine, isApproved: false, unapprovedAmount: calculateLineTotal(line) };
    }
    const unapprovedAmount = subtractAmounts(calculateLineTotal(line), calculateCoveredAmount(line, approvedLine));
    const hasMoreParts = line.kind === 'part' && compareAmounts(line.qty, approvedLine.qty) > 0;
    return { line, approvedLine, isApproved: Number(unapprovedAmount) === 0 && !hasMoreParts, unapprovedAmount };
  });
}

/** Lowers the shop supplies in `lines` to `suppliesRate` of their labor. The quoted amount already has the cap. */
function reduceSupplies(lines, suppliesRate) {
  return lines.flatMap((line) => {
    if (!line.isShopSupplies) {
      return [line];
    }
    const unitPrice = calculateSuppliesAmount({ suppliesRate, suppliesCap: line.unitPrice }, lines);
    return Number(unitPrice) > 0 ? [{ ...line, unitPrice }] : [];
  });
}

/** Returns the approved lines after the accepted `quote`. A declined change returns to its version in `earlierLines`. */
function applyApproval(earlierLines, quote) {
  const approval = { quoteNumber: quote.number, approvedAt: quote.approvedAt };
  const lines = compareWithApproval(quote.lines, earlierLines).flatMap(({ line, approvedLine, isApproved }) => {
    if (quote.declinedLineIds.includes(line.id)) {
      // Release 1.0.0 let an answer decline an unchanged approved line, which withdrew its approval.
      return approvedLine && !isApproved ? [applyTaxExemption(line, approvedLine)] : [];
    }
    const { quoteNumber, approvedAt } = isApproved ? approvedLine : approval;
    return [{ ...line, quoteNumber, approvedAt }];
  });
  return quote.declinedLineIds.length > 0 ? reduceSupplies(lines, quote.suppliesRate) : lines;
}

/** A quote that release 1.0.0 cached for staff has no lines until the next sync. */
function listIssuedQuotes(quotes) {
  return quotes.filter((quote) => quote.status !== 'draft' && quote.lines);
}

function listAcceptedQuotes(quotes) {
  return listIssuedQuotes(quotes).filter((quote) => quote.status === 'accepted');
}

/** Returns the lines as the customer approved them, each with the `quoteNumber` and `approvedAt` of its approval. */
export function listApprovedLines(order) {
  return listAcceptedQuotes(order.quotes).reduce(applyApproval, []);
}

/** Returns the lines that were approved when `quote` was issued. For a draft, those are the ones approved now. */
function listApprovedLinesBefore(order, quote) {
  const index = order.quotes.findIndex(({ id, status }) => id === quote.id && status !== 'draft');
  return listApprovedLines(index === -1 ? order : { quotes: order.quotes.slice(0, index) });
}

/** Returns the lines that are approved once `quote` is accepted with its `declinedLineIds`. */
export function listApprovedLinesAfter(order, quote) {
  return applyApproval(listApprovedLinesBefore(order, quote), quote);
}

export function calculateApprovedTotal(order, quote) {
  return calculateTotals(listApprovedLinesAfter(order, quote)).total;
}

/** Returns the order's accepted quotes, oldest first, each with the `approvedTotal` of the order after it. */
export function listApprovals(order) {
  return listAcceptedQuotes(order.quotes).map((quote) => ({
    ...quote,
    approvedTotal: calculateApprovedTotal(order, quote),
  }));
}

/** Compares each line of `quote` with what was approved before it. The items are those of `compareWithApproval`. */
export function compareQuoteLines(order, quote) {
  return compareWithApproval(quote.lines, listApprovedLinesBefore(order, quote));
}

/** Splits the total of `quote` into the `earlierTotal` that earlier approvals cover, and the `askedAmount`. */
export function splitQuoteTotal(order, quote) {
  const askedAmount = sumAmounts(compareQuoteLines(order, quote).map((item) => item.unapprovedAmount));
  return { earlierTotal: subtractAmounts(calculateTotals(quote.lines).total, askedAmount), askedAmount };
}

/** An order is immutable, and its screen reads these results once for each row. */
function memoizeByOrder(deriveValue) {
  const valuesByOrder = new WeakMap();
  return (order) => {
    if (!valuesByOrder.has(order)) {
      valuesByOrder.set(order, deriveValue(order));
    }
    return valuesByOrder.get(order);
  };
}

const compareOrderLines = memoizeByOrder((order) => compareWithApproval(order.lines, listApprovedLines(order)));

/** True when the customer said no on the newest of `quotes` that has `line`. */
function isLineRefused(line, quotes) {
  const hasLine = (quote) =>
    quote.lines.some((quotedLine) => quotedLine.id === line.id && isSameWork(line, quotedLine));
  const quote = quotes.findLast(hasLine);
  return Boolean(quote) && (quote.status === 'rejected' || quote.declinedLineIds.includes(line.id));
}

/**
 * Maps the id of each of the order's lines to "approved", "unapproved" or "rejected", or to "unquoted" while the order
 * has no issued quote. Shop supplies follow the labor, so they stay approved when they grow with it.
 */
export const getApprovalStates = memoizeByOrder((order) => {
  const quotes = listIssuedQuotes(order.quotes);
  function getState({ line, approvedLine, isApproved }) {
    if (quotes.length === 0) {
      return 'unquoted';
    }
    if (isApproved || (line.isShopSupplies && approvedLine)) {
      return 'approved';
    }
    return isLineRefused(line, quotes) ? 'rejected' : 'unapproved';
  }
  return new Map(compareOrderLines(order).map((item) => [item.line.id, getState(item)]));
});

/** Returns the work that may be done: the order's approved lines, and the approved version of each increased one. */
export function listApprovedWork(order) {
  return compareOrderLines(order)
    .filter(({ line, approvedLine }) => !line.isShopSupplies && approvedLine && isSameWork(line, approvedLine))
    .map(({ line, approvedLine, isApproved }) =>
      isApproved ? line : { ...line, ...pickQuotedValues(line, approvedLine) },
    );
}

/** Returns the order's unapproved and rejected lines, without shop supplies. */
export function listUnapprovedLines(order) {
  const states = getApprovalStates(order);
  return order.lines.filter((line) => !line.isShopSupplies && ['unapproved', 'rejected'].includes(states.get(line.id)));
}

/** Returns the approved lines that have been removed from the order. */
export function listMissingApprovedLines(order) {
  return listLineDifferences(order.lines, listApprovedLines(order))
    .filter(({ line }) => !line)
    .map(({ quotedLine }) => quotedLine);
}

/** Returns the amount, with tax, that no approval covers. It is null when it is 0, or the order has no issued quote. */
export function calculateUnapprovedAmount(order) {
  if (listIssuedQuotes(order.quotes).length === 0) {
    return null;
  }
  const amount = sumAmounts(compareOrderLines(order).map((item) => item.unapprovedAmount));
  return Number(amount) > 0 ? amount : null;
}

/** True when the customer rejected the order's latest quote, and has approved no earlier one. */
export function isQuoteRejected(order) {
  return findLatestQuote(order)?.status === 'rejected' && !findApprovedQuote(order);
}
