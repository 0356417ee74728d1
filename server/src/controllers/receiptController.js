import { randomUUID } from 'node:crypto';

import {
  buildReceiptSnapshot,
  calculatePartsCost,
  compareAmounts,
  exceedsAmountDue,
  findReceiptBlocker,
  formatDocumentNumber,
  freezeLines,
  getActiveCredits,
  OVERPAYMENT_MESSAGE,
} from '@hoistbook/domain';

import * as companyModel from '../models/companyModel.js';
import * as receiptModel from '../models/receiptModel.js';
import { assertAmountUnchanged } from '../utils/assertions.js';
import { ConflictError, ValidationError } from '../utils/errors.js';
import { convertWriteOffsToCreditNotes, replaceCreditNotesWithWriteOffs } from './creditController.js';
import { requireOrder, requireOrderChild } from './orderAccess.js';
import { recalculateOrder, recordEvent } from './orderChanges.js';
import { recordPayment } from './paymentController.js';
import { loadSnapshotSources } from './snapshotSources.js';
import { addDocumentNames } from './vehicleEffects.js';

function assertReceiptCanBeIssued(order, { amountPaid, expectedTotal, expectedBalanceDue }) {
  const blocker = findReceiptBlocker(order);
  if (blocker) {
    const message = `cannot issue a receipt for order ${order.id} in status ${order.status}: ${blocker}`;
    throw new ConflictError(blocker, message, { record: order });
  }
  assertAmountUnchanged(order, 'total', expectedTotal);
  assertAmountUnchanged(order, 'balanceDue', expectedBalanceDue);
  if (exceedsAmountDue(order, amountPaid)) {
    throw new ValidationError({ amountPaid: OVERPAYMENT_MESSAGE });
  }
}

export async function issueReceipt(context) {
  const { db, companyId, body, writtenAt } = context;
  const order = await requireOrder(context, body.orderId);
  assertReceiptCanBeIssued(order, body);

  const { total } = order;
  const lines = freezeLines(order.lines);
  const snapshot = buildReceiptSnapshot(await loadSnapshotSources(context, order), body.amountPaid);
  const number = formatDocumentNumber('R', await companyModel.takeNextNumber(db, { companyId, counter: 'receipt' }));
  const receipt = { id: randomUUID(), ...body, number, lines, total, snapshot, issuedAt: writtenAt };
  await receiptModel.insertReceipt(db, { ...receipt, ...calculatePartsCost(order.lines), companyId });
  await addDocumentNames(context, { ...order, receipts: [receipt] });
  if (compareAmounts(body.amountPaid, 0) > 0) {
    await recordPayment(context, order, {
      id: body.paymentId,
      amount: body.amountPaid,
      paymentMethod: body.paymentMethod,
    });
  }
  await recordEvent(context, order.id, 'receipt_issued', { number, total });
  await convertWriteOffsToCreditNotes(context, getActiveCredits(order));
  return recalculateOrder(context, order.id);
}

/** The order's price and payments stay as they are. */
export async function voidReceipt(context) {
  const { db, companyId, params, body, writtenAt } = context;
  const { order, child: receipt } = await requireOrderChild(context, 'receipts', params.id);
  if (receipt.voidedAt) {
    return order.id;
  }
  await receiptModel.updateReceipt(db, { companyId, id: receipt.id, voidReason: body.reason, voidedAt: writtenAt });
  await recordEvent(context, order.id, 'receipt_voided', { number: receipt.number, reason: body.reason });
  await replaceCreditNotesWithWriteOffs(context, order);
  return recalculateOrder(context, order.id);
}
