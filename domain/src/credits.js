// A credit lowers an order's price. Against a receipt it is a numbered credit note, and without one a write-off.
// It outlasts receipts: a void replaces each credit note with a write-off, and the next receipt numbers that again.

import {
  calculateChargedTotal,
  calculatePaidTotal,
  findActiveReceipt,
  getActiveCredits,
  getLowerAmount,
  isCancelledWithoutReceipt,
  isOrderOverpaid,
  isTotalFinal,
  negateAmount,
} from './payments.js';
import { allocateAmount, compareAmounts, subtractAmounts, sumAmounts } from './totals.js';
import { getOrderWriteTime } from './writeTimes.js';

/** Returns the highest amount that a new credit can have. */
export function calculateCreditableAmount(order) {
  return isCancelledWithoutReceipt(order) ? '0.00' : calculateChargedTotal(order);
}

export function canRecordCredit(order, amount) {
  return compareAmounts(amount, calculateCreditableAmount(order)) <= 0;
}

/** True for an order that is cancelled, or whose receipts are all void. */
function isSaleReversed(order) {
  return order.status === 'cancelled' || (order.receipts.length > 0 && !findActiveReceipt(order));
}

/**
 * Returns the credit that keeps a refund of the unsigned `amount` from becoming a debt, or null when the refund only
 * returns an overpayment or a deposit. Refunding all that was paid for a reversed sale also credits its unpaid part.
 */
export function calculateRefundCredit(order, amount) {
  const creditsUnpaidPart = isSaleReversed(order) && compareAmounts(amount, calculatePaidTotal(order)) === 0;
  const debtAmount = sumAmounts([amount, creditsUnpaidPart ? order.balanceDue : getLowerAmount(order.balanceDue, 0)]);
  const creditAmount = getLowerAmount(debtAmount, calculateCreditableAmount(order));
  return isTotalFinal(order) && compareAmounts(creditAmount, 0) > 0 ? creditAmount : null;
}

/** Returns the `creditAmount`, or null, and the resulting `balanceDue` of a refund of the unsigned `amount`. */
export function calculateRefund(order, { amount, lowersPrice }) {
  const creditAmount = lowersPrice ? calculateRefundCredit(order, amount) : null;
  return { creditAmount, balanceDue: subtractAmounts(sumAmounts([order.balanceDue, amount]), creditAmount ?? 0) };
}

/** Returns the overpayment, or else all that was paid for a reversed sale, or else null. */
export function getDefaultRefundAmount(order) {
  if (isOrderOverpaid(order)) {
    return negateAmount(order.balanceDue);
  }
  return isSaleReversed(order) ? calculatePaidTotal(order) : null;
}

export function findRefundCredit(order, refund) {
  return getActiveCredits(order).find((credit) => credit.refundId === refund.id);
}

/** The server adds the `number` and `snapshot` of a credit note. */
export function buildNewCredit(order, { id, amount, reason, refundId = null }, writtenAt) {
  return {
    id,
    orderId: order.id,
    amount,
    reason,
    refundId,
    receiptId: findActiveReceipt(order)?.id ?? null,
    number: null,
    snapshot: null,
    issuedAt: getOrderWriteTime(order, writtenAt),
    voidedAt: null,
  };
}

/** A figure that is fully credited has weights of 0, and also an `amount` of 0. */
function splitAmount(amount, weights) {
  return compareAmounts(amount, 0) === 0 ? weights.map(() => '0.00') : allocateAmount(amount, weights);
}

/**
 * Returns the totals of a credit note of `amount` against the order's receipt, in the shape of that receipt's totals.
 * It splits what earlier credit notes have left of each figure, so crediting everything reverses each one exactly.
 */
export function splitCredit(order, amount) {
  const receiptTotals = findActiveReceipt(order).snapshot.totals;
  const creditedTotals = getActiveCredits(order).map((credit) => credit.snapshot.totals);
  const getRemaining = (getFigure) =>
    subtractAmounts(getFigure(receiptTotals), sumAmounts(creditedTotals.map(getFigure)));

  const remainingByRate = receiptTotals.taxes.map((tax, index) => [
    getRemaining(({ taxes }) => taxes[index].taxableAmount),
    getRemaining(({ taxes }) => taxes[index].taxAmount),
  ]);
  const taxedAmounts = remainingByRate.map(sumAmounts);
  const untaxedAmount = subtractAmounts(
    getRemaining(({ total }) => total),
    sumAmounts(taxedAmounts),
  );
  const rateShares = splitAmount(amount, [...taxedAmounts, untaxedAmount]);
  const taxes = receiptTotals.taxes.map(({ taxRate }, index) => {
    const [taxableAmount, taxAmount] = splitAmount(rateShares[index], remainingByRate[index]);
    return { taxRate, taxableAmount, taxAmount };
  });

  const taxTotal = sumAmounts(taxes.map((tax) => tax.taxAmount));
  const subtotal = subtractAmounts(amount, taxTotal);
  const [partsSubtotal, laborSubtotal] = splitAmount(subtotal, [
    getRemaining((totals) => totals.partsSubtotal),
    getRemaining((totals) => totals.laborSubtotal),
  ]);
  return { subtotal, taxTotal, total: amount, partsSubtotal, laborSubtotal, taxes };
}
