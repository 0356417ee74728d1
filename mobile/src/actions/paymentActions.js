import {
  allocateOverpayments,
  allocatePayment,
  calculateCreditableAmount,
  calculateRefund,
  compareAmounts,
  negateAmount,
} from '@hoistbook/domain';
import { randomUUID } from 'expo-crypto';

import { buildStatusWrites } from '../store/operations/statusOperations';
import { selectIsOffline } from '../store/sessionSelectors';
import { queueWrite, queueWrites } from '../sync/queueWrites';
import { synchronizeRecords } from '../sync/synchronizeRecords';

const BALANCE_REFRESH_TIMEOUT_MS = 1500;
const DEFAULT_REFUND_REASON = 'Refund';

function buildCreateWrite(type, order, fields) {
  return { type, payload: { orderId: order.id, id: randomUUID(), ...fields } };
}

/** The write is rejected when another phone has changed the balance, so that no balance is written off twice. */
function buildWriteOffWrite(order, { amount, reason }) {
  return buildCreateWrite('createCredit', order, { amount, reason, expectedBalanceDue: order.balanceDue });
}

/** Pulls what other phones have recorded. Resolves at once while offline, and never later than the timeout. */
export function refreshBalances() {
  return async (dispatch, getState, { services: { timers } }) => {
    if (selectIsOffline(getState())) {
      return;
    }
    let timer;
    const timeout = new Promise((resolve) => {
      timer = timers.setTimeout(resolve, BALANCE_REFRESH_TIMEOUT_MS);
    });
    await Promise.race([dispatch(synchronizeRecords()), timeout]);
    timers.clearTimeout(timer);
  };
}

/** `payment` has `paymentMethod` and `amount`, and optionally `reference` and `paidAt`. */
export function queuePayment(order, payment) {
  return queueWrites([buildCreateWrite('createPayment', order, payment)]);
}

function buildMoveWrite({ sourceOrder, order, amount }) {
  return buildCreateWrite('moveOverpayment', order, {
    sourceOrderId: sourceOrder.id,
    sourcePaymentId: randomUUID(),
    amount,
  });
}

/** Settles the unpaid ones of a customer's `orders` with the overpaid ones. */
export function queueOverpaymentMoves(orders) {
  return queueWrites(allocateOverpayments(orders).moves.map(buildMoveWrite));
}

/** Moves the overpayments of `orders`, and then queues one payment for each order that gets a share of `payment.amount`. */
export function queueAccountPayment(orders, payment) {
  const { moves, unpaidOrders } = allocateOverpayments(orders);
  const paymentWrites = allocatePayment(unpaidOrders, payment.amount).map(({ order, amount }) =>
    buildCreateWrite('createPayment', order, { ...payment, amount }),
  );
  return queueWrites([...moves.map(buildMoveWrite), ...paymentWrites]);
}

/** `amount` is unsigned. The credit is rejected when the refund is. */
export function queueRefund(order, { paymentMethod, amount, lowersPrice = true, reason }) {
  const id = randomUUID();
  const writes = [buildCreateWrite('createPayment', order, { id, paymentMethod, amount: negateAmount(amount) })];
  const { creditAmount } = calculateRefund(order, { amount, lowersPrice });
  if (creditAmount) {
    writes.push(
      buildCreateWrite('createCredit', order, {
        refundId: id,
        amount: creditAmount,
        reason: reason ?? DEFAULT_REFUND_REASON,
      }),
    );
  }
  return queueWrites(writes);
}

export function queuePaymentVoid(order, payment) {
  return queueWrite('voidPayment', { orderId: order.id, id: payment.id });
}

export function queueWriteOff(order, credit) {
  return queueWrites([buildWriteOffWrite(order, credit)]);
}

export function queueCreditVoid(order, credit) {
  return queueWrite('voidCredit', { orderId: order.id, id: credit.id });
}

/** Writes off the order's whole price, and delivers it without a receipt. */
export function queueNoChargeDelivery(order, reason) {
  const amount = calculateCreditableAmount(order);
  const creditWrites = compareAmounts(amount, 0) > 0 ? [buildWriteOffWrite(order, { amount, reason })] : [];
  return queueWrites([...creditWrites, ...buildStatusWrites(order, 'delivered', { overrideReason: reason })]);
}

export function queueCancellationFee(order, amount) {
  return queueWrite('setCancellationFee', { orderId: order.id, amount });
}
