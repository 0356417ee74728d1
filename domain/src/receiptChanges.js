import { negateAmount } from './payments.js';
import { compareAmounts } from './totals.js';

function isSamePayment(left, right) {
  return (
    left.paidAt === right.paidAt &&
    left.paymentMethod === right.paymentMethod &&
    compareAmounts(left.amount, right.amount) === 0
  );
}

/** Returns the order's payments that `receipt` prints. A snapshot has no payment ids, so they are matched by value. */
function listFrozenPayments(order, receipt) {
  const ownPayment = { amount: receipt.amountPaid, paymentMethod: receipt.paymentMethod, paidAt: receipt.issuedAt };
  const matches = [];
  for (const frozenPayment of [...receipt.snapshot.earlierPayments, ownPayment]) {
    const candidates = order.payments.filter(
      (payment) => !matches.includes(payment) && isSamePayment(payment, frozenPayment),
    );
    matches.push(candidates.find((payment) => !payment.voidedAt) ?? candidates.at(-1));
  }
  return matches.filter(Boolean);
}

function buildPaymentChange({ amount, paymentMethod, reference, counterpart, paidAt }) {
  return { type: 'payment', occurredAt: paidAt, amount, paymentMethod, reference, counterpart };
}

function buildVoidChange({ amount, paymentMethod, reference, counterpart, voidedAt }) {
  return {
    type: 'paymentVoid',
    occurredAt: voidedAt,
    amount: negateAmount(amount),
    paymentMethod,
    reference,
    counterpart,
  };
}

function buildCreditChange({ amount, number, reason, issuedAt }) {
  return { type: 'credit', occurredAt: issuedAt, amount, number, reason };
}

/**
 * Returns the payments, payment voids and credits since `receipt` was issued, oldest first. Each has `type`,
 * `occurredAt` and the `amount` by which it lowers the balance. A void receipt has no balance, and so no changes.
 */
export function listReceiptChanges(order, receipt) {
  if (receipt.voidedAt) {
    return [];
  }
  const frozenPayments = listFrozenPayments(order, receipt);
  const laterPayments = order.payments.filter(
    (payment) => !frozenPayments.includes(payment) && (!payment.voidedAt || payment.voidedAt > receipt.issuedAt),
  );
  return [
    ...laterPayments.map(buildPaymentChange),
    ...[...frozenPayments, ...laterPayments].filter((payment) => payment.voidedAt).map(buildVoidChange),
    ...order.credits.filter((credit) => !credit.voidedAt).map(buildCreditChange),
  ].sort((left, right) => Date.parse(left.occurredAt) - Date.parse(right.occurredAt));
}
