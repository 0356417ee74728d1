import { randomUUID } from 'node:crypto';

import {
  buildMovedPayments,
  buildNewPayment,
  canKeepFee,
  canMoveOverpayment,
  canRecordPayment,
  canVoidPayment,
  findRefundCredit,
  getOrderWriteTime,
  idSchema,
} from '@hoistbook/domain';

import * as paymentModel from '../models/paymentModel.js';
import { ConflictError } from '../utils/errors.js';
import { recordCreditVoid } from './creditController.js';
import { findVisibleOrderChild, requireOrder, requireOrderChild } from './orderAccess.js';
import { recalculateOrder, recordEvent } from './orderChanges.js';

function recordPaymentEvent(context, eventType, { orderId, amount, paymentMethod, counterpart }) {
  return recordEvent(context, orderId, eventType, { amount, paymentMethod, ...(counterpart && { counterpart }) });
}

async function storePayment(context, payment) {
  await paymentModel.insertPayment(context.db, { ...payment, companyId: context.companyId });
  await recordPaymentEvent(context, 'payment_recorded', payment);
}

export function recordPayment(context, order, { id = randomUUID(), ...values }) {
  return storePayment(context, buildNewPayment(order, { ...values, id }, context.writtenAt));
}

/** Money that was received is recorded in every status and above the balance, because the write can arrive late. */
export async function createPayment(context) {
  const { body } = context;
  const order = await requireOrder(context, body.orderId);
  // A phone that lost the response of `POST /receipts` sends that receipt's payment again.
  if (order.payments.some((payment) => payment.id === body.id && payment.amount === body.amount)) {
    return order.id;
  }
  if (!canRecordPayment(order, body.amount)) {
    throw new ConflictError('refund_exceeds_paid', `amount ${body.amount} exceeds the paid total of order ${order.id}`);
  }
  await recordPayment(context, order, body);
  return recalculateOrder(context, order.id);
}

/** A move and its void change two orders. The order of the payment's counterpart is returned in `relatedOrders`. */
export async function findPaymentOrders(context, paymentId) {
  const { order, child: payment } = await findVisibleOrderChild(context, 'payments', paymentId);
  return payment?.counterpart
    ? { ...order, relatedOrders: [await requireOrder(context, payment.counterpart.orderId)] }
    : order;
}

/** Takes the payment's id from the path, because the stored Idempotency-Key of a void has the id of its order. */
export function findVoidedPaymentOrders(context) {
  return findPaymentOrders(context, idSchema.parse(context.request.params.id));
}

/** Returns the id of the payment that the target order gets. */
export async function moveOverpayment(context) {
  const { body, writtenAt } = context;
  const sourceOrder = await requireOrder(context, body.sourceOrderId);
  const targetOrder = await requireOrder(context, body.orderId);
  if (!canMoveOverpayment(sourceOrder, targetOrder, body.amount)) {
    const message = `order ${sourceOrder.id} is not another order of the same customer that is overpaid by ${body.amount}`;
    throw new ConflictError('overpayment_required', message);
  }
  const move = { id: randomUUID(), sourcePaymentId: randomUUID(), ...body };
  const { sourcePayment, targetPayment } = buildMovedPayments(sourceOrder, targetOrder, move, writtenAt);
  await storePayment(context, sourcePayment);
  await storePayment(context, targetPayment);
  await recalculateOrder(context, sourceOrder.id);
  await recalculateOrder(context, targetOrder.id);
  return targetPayment.id;
}

async function recordPaymentVoid(context, order, payment) {
  const { db, companyId, writtenAt } = context;
  if (!canVoidPayment(order, payment)) {
    throw new ConflictError('payment_refunded', `voiding payment ${payment.id} makes the paid total negative`);
  }
  await paymentModel.updatePayment(db, { companyId, id: payment.id, voidedAt: getOrderWriteTime(order, writtenAt) });
  await recordPaymentEvent(context, 'payment_voided', payment);
  const refundCredit = findRefundCredit(order, payment);
  if (refundCredit) {
    await recordCreditVoid(context, order, refundCredit);
  }
  await recalculateOrder(context, order.id);
}

/** Also voids the credit of a refund, and the counterpart of a moved overpayment. */
export async function voidPayment(context) {
  const { order, child: payment } = await requireOrderChild(context, 'payments', context.params.id);
  if (payment.voidedAt) {
    return order.id;
  }
  if (payment.counterpart) {
    const counterpart = await requireOrderChild(context, 'payments', payment.counterpart.id);
    await recordPaymentVoid(context, counterpart.order, counterpart.child);
  }
  await recordPaymentVoid(context, order, payment);
  return order.id;
}

export async function setCancellationFee(context) {
  const { amount } = context.body;
  const order = await requireOrder(context, context.params.id);
  if (!canKeepFee(order, amount)) {
    const message = `order ${order.id} is not a cancelled order with a deposit of at least ${amount} and no receipt`;
    throw new ConflictError('fee_exceeds_deposit', message, { record: order });
  }
  await recordEvent(context, order.id, 'cancellation_fee_set', { amount });
  return recalculateOrder(context, order.id, { cancellationFee: amount });
}
