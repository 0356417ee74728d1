import { randomUUID } from 'node:crypto';

import {
  buildCreditSnapshot,
  buildNewCredit,
  calculateCreditableAmount,
  canRecordCredit,
  compareAmounts,
  findActiveReceipt,
  formatDocumentNumber,
  getActiveCredits,
  getActivePayments,
  getLowerAmount,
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

function recordCreditEvent(context, { orderId, number, amount, reason }) {
  return recordEvent(context, orderId, 'credit_recorded', { number, amount, reason });
}

export async function createCredit(context) {
  const { db, companyId, body, writtenAt } = context;
  const order = await requireOrder(context, body.orderId);
  assertAmountUnchanged(order, 'balanceDue', body.expectedBalanceDue);
  if (body.refundId && !getActivePayments(order).some((payment) => payment.id === body.refundId)) {
    throw new ConflictError('refund_required', `order ${order.id} has no refund ${body.refundId}`);
  }
  if (!canRecordCredit(order, body.amount)) {
    const message = `amount ${body.amount} exceeds the uncredited total of order ${order.id}`;
    throw new ConflictError('credit_exceeds_total', message, { record: order });
  }
  const newCredit = buildNewCredit(order, { id: randomUUID(), ...body }, writtenAt);
  const credit = newCredit.receiptId ? await numberCreditNote(context, order, newCredit) : newCredit;
  await creditModel.insertCredit(db, { ...credit, companyId });
  await recordCreditEvent(context, credit);
  return recalculateOrder(context, order.id);
}

export async function recordCreditVoid(context, order, { id, number, amount }) {
  const { db, companyId, writtenAt } = context;
  const voidedAt = number ? getCreditNoteTime() : getOrderWriteTime(order, writtenAt);
  await creditModel.updateCredit(db, { companyId, id, voidedAt });
  await recordEvent(context, order.id, 'credit_voided', { number, amount });
}

/** Call it when the order's receipt is voided. */
export async function replaceCreditNotesWithWriteOffs(context, order) {
  const { db, companyId, writtenAt } = context;
  for (const creditNote of getActiveCredits(order)) {
    await recordCreditVoid(context, order, creditNote);
    const writeOff = { ...buildNewCredit(order, { ...creditNote, id: randomUUID() }, writtenAt), receiptId: null };
    await creditModel.insertCredit(db, { ...writeOff, companyId });
    await recordCreditEvent(context, writeOff);
  }
}

/** Call it after a receipt is issued. A write-off is lowered to what remains of that receipt's total, or voided at 0. */
export async function convertWriteOffsToCreditNotes(context, writeOffs) {
  const { db, companyId } = context;
  for (const writeOff of writeOffs) {
    const order = await requireOrder(context, writeOff.orderId);
    const billedOrder = { ...order, credits: order.credits.filter((credit) => credit.receiptId) };
    const amount = getLowerAmount(writeOff.amount, calculateCreditableAmount(billedOrder));
    if (compareAmounts(amount, 0) > 0) {
      const receiptId = findActiveReceipt(order).id;
      const creditNote = await numberCreditNote(context, billedOrder, { ...writeOff, amount, receiptId });
      await creditModel.updateCredit(db, { ...creditNote, companyId });
      await recordCreditEvent(context, creditNote);
    } else {
      await recordCreditVoid(context, order, writeOff);
    }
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
