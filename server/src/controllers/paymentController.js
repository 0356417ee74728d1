import { randomUUID } from 'node:crypto';

import {
  buildNewPayment,
  canKeepFee,
  canRecordPayment,
  canVoidPayment,
  findRefundCredit,
  getOrderWriteTime,
} from '@hoistbook/domain';

import * as paymentModel from '../models/paymentModel.js';
import { ConflictError } from '../utils/errors.js';
import { recordCreditVoid } from './creditController.js';
import { requireOrder, requireOrderChild } from './orderAccess.js';
import { recalculateOrder, recordEvent } from './orderChanges.js';

export async function recordPayment(context, order, { id = randomUUID(), ...values }) {
  const { db, companyId, writtenAt } = context;
  const { amount, paymentMethod } = values;
  await paymentModel.insertPayment(db, { ...buildNewPayment(order, { ...values, id }, writtenAt), companyId });
  await recordEvent(context, order.id, 'payment_recorded', { amount, paymentMethod });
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

export async function voidPayment(context) {
  const { db, companyId, params, writtenAt } = context;
  const { order, child: payment } = await requireOrderChild(context, 'payments', params.id);
  if (payment.voidedAt) {
    return order.id;
  }
  if (!canVoidPayment(order, payment)) {
    throw new ConflictError('payment_refunded', `voiding payment ${payment.id} makes the paid total negative`);
  }
  const { amount, paymentMethod } = payment;
  await paymentModel.updatePayment(db, { companyId, id: payment.id, voidedAt: getOrderWriteTime(order, writtenAt) });
  await recordEvent(context, order.id, 'payment_voided', { amount, paymentMethod });
  const refundCredit = findRefundCredit(order, payment);
  if (refundCredit) {
    await recordCreditVoid(context, order, refundCredit);
  }
  return recalculateOrder(context, order.id);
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
