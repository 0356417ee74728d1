import { randomUUID } from 'node:crypto';

import { canRecordPayment, canVoidPayment } from '@hoistbook/domain';

import * as paymentModel from '../models/paymentModel.js';
import { ConflictError } from '../utils/errors.js';
import { requireOrder, requireOrderChild } from './orderAccess.js';
import { recordEvent, recalculateOrder } from './orderChanges.js';

export async function recordPayment(context, { id = randomUUID(), orderId, amount, paymentMethod }) {
  const { db, companyId, writtenAt } = context;
  const payment = { id, orderId, amount, paymentMethod, paidAt: writtenAt };
  await paymentModel.insertPayment(db, { ...payment, companyId });
  await recordEvent(context, orderId, 'payment_recorded', { amount, paymentMethod });
}

/** Money that was received is recorded in every status and above the balance, because the write can arrive late. */
export async function createPayment(context) {
  const { body } = context;
  const order = await requireOrder(context, body.orderId);
  if (!canRecordPayment(order, body.amount)) {
    throw new ConflictError('refund_exceeds_paid', `amount ${body.amount} exceeds the paid total of order ${order.id}`);
  }
  await recordPayment(context, body);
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
  await paymentModel.updatePayment(db, { companyId, id: payment.id, voidedAt: writtenAt });
  await recordEvent(context, order.id, 'payment_voided', { amount, paymentMethod });
  return recalculateOrder(context, order.id);
}
