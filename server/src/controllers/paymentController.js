import { randomUUID } from 'node:crypto';

import * as paymentModel from '../models/paymentModel.js';
import { requireOrder, requireOrderChild } from './orderAccess.js';
import { recordEvent, restampOrder } from './orderChanges.js';

export async function recordPayment(context, { id = randomUUID(), orderId, amount, paymentMethod }) {
  const { db, companyId, writtenAt } = context;
  const payment = { id, orderId, amount, paymentMethod, paidAt: writtenAt };
  await paymentModel.insertPayment(db, { companyId, payment });
  await recordEvent(context, orderId, 'payment_recorded', { amount, paymentMethod });
}

export async function createPayment(context) {
  const order = await requireOrder(context, context.body.orderId);
  await recordPayment(context, context.body);
  return restampOrder(context, order.id);
}

export async function voidPayment(context) {
  const { db, companyId, params, writtenAt } = context;
  const { order, child: payment } = await requireOrderChild(context, 'payments', params.id);
  if (payment.voidedAt) {
    return order.id;
  }
  const { amount, paymentMethod } = payment;
  await paymentModel.voidPayment(db, { companyId, paymentId: payment.id, voidedAt: writtenAt });
  await recordEvent(context, order.id, 'payment_voided', { amount, paymentMethod });
  return restampOrder(context, order.id);
}
