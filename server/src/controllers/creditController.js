import { randomUUID } from 'node:crypto';

import {
  buildCreditSnapshot,
  buildNewCredit,
  canRecordCredit,
  findActiveReceipt,
  formatDocumentNumber,
  getActiveCredits,
  getOrderWriteTime,
  splitCredit,
} from '@hoistbook/domain';

import * as companyModel from '../models/companyModel.js';
import * as creditModel from '../models/creditModel.js';
import { assertAmountUnchanged } from '../utils/assertions.js';
import { ConflictError } from '../utils/errors.js';
import { requireOrder, requireOrderChild } from './orderAccess.js';
import { recalculateOrder, recordEvent } from './orderChanges.js';

// A credit note and its void take the server's time and not `writtenAt`, so that a late sync changes no past day's tax.
const getCreditNoteTime = () => new Date().toISOString();

async function numberCreditNote({ db, companyId }, order, credit) {
  const issuedAt = getCreditNoteTime();
  const totals = splitCredit(order, credit.amount);
  const snapshot = buildCreditSnapshot({ receipt: findActiveReceipt(order), totals, issuedAt });
  const number = formatDocumentNumber('C', await companyModel.takeNextNumber(db, { companyId, counter: 'credit' }));
  return { ...credit, number, snapshot, issuedAt };
}

export async function createCredit(context) {
  const { db, companyId, body, writtenAt } = context;
  const order = await requireOrder(context, body.orderId);
  assertAmountUnchanged(order, 'balanceDue', body.expectedBalanceDue);
  if (body.requiresRefund && !order.payments.some((payment) => payment.id === body.id)) {
    throw new ConflictError('refund_required', `order ${order.id} has no refund ${body.id}`);
  }
  if (!canRecordCredit(order, body.amount)) {
    const message = `amount ${body.amount} exceeds the uncredited total of order ${order.id}`;
    throw new ConflictError('credit_exceeds_total', message, { record: order });
  }
  const newCredit = buildNewCredit(order, { id: randomUUID(), ...body }, writtenAt);
  const credit = newCredit.receiptId ? await numberCreditNote(context, order, newCredit) : newCredit;
  const { number, amount, reason } = credit;
  await creditModel.insertCredit(db, { ...credit, companyId });
  await recordEvent(context, order.id, 'credit_recorded', { number, amount, reason });
  return recalculateOrder(context, order.id);
}

async function recordCreditVoid(context, order, { id, number, amount }) {
  const { db, companyId, writtenAt } = context;
  const voidedAt = number ? getCreditNoteTime() : getOrderWriteTime(order, writtenAt);
  await creditModel.updateCredit(db, { companyId, id, voidedAt });
  await recordEvent(context, order.id, 'credit_voided', { number, amount });
}

export async function voidActiveCredits(context, order) {
  for (const credit of getActiveCredits(order)) {
    await recordCreditVoid(context, order, credit);
  }
}

export async function voidCredit(context) {
  const { order, child: credit } = await requireOrderChild(context, 'credits', context.params.id);
  if (credit.voidedAt) {
    return order.id;
  }
  await recordCreditVoid(context, order, credit);
  return recalculateOrder(context, order.id);
}
