// The amounts of these files are signed, so that a column sums to the report's figure for the same period.

import { convertRateToPercent } from '@hoistbook/domain';

import { buildDecimalCell } from '../utils/csv.js';

const DOCUMENT_NAMES = { receipt: 'receipt', credit: 'credit note' };

function formatEntryType({ documentType, isVoid }) {
  return isVoid ? `${DOCUMENT_NAMES[documentType]} void` : DOCUMENT_NAMES[documentType];
}

const SALE_COLUMNS = {
  Order: (row) => row.snapshot.order.number,
  Customer: (row) => row.snapshot.customer.name,
  'Customer tax ID': (row) => row.snapshot.customer.taxId,
};

/** A voided document has two rows with the same `Voided`. On the second, `Issued` is the time of the void. */
const DOCUMENT_COLUMNS = {
  Issued: (row) => row.postedAt,
  ...SALE_COLUMNS,
  Plate: (row) => row.snapshot.vehicle.plate,
  Parts: (row) => buildDecimalCell(row.partsSubtotal),
  Labor: (row) => buildDecimalCell(row.laborSubtotal),
  Tax: (row) => buildDecimalCell(row.taxTotal),
  Total: (row) => buildDecimalCell(row.total),
  Currency: (row) => row.snapshot.currency,
  Voided: (row) => row.voidedAt,
};

export const RECEIPT_COLUMNS = {
  Receipt: (row) => row.number,
  ...DOCUMENT_COLUMNS,
  'Voided total': (row) => (row.isVoid ? buildDecimalCell(row.snapshot.totals.total) : null),
  'Void reason': (row) => row.voidReason,
  Type: formatEntryType,
};

export const CREDIT_NOTE_COLUMNS = {
  'Credit note': (row) => row.number,
  ...DOCUMENT_COLUMNS,
  Receipt: (row) => row.receiptNumber,
  Reason: (row) => row.reason,
  Type: formatEntryType,
};

export const TAX_COLUMNS = {
  Document: (row) => row.number,
  Date: (row) => row.postedAt,
  ...SALE_COLUMNS,
  'Tax exempt': (row) => Boolean(row.snapshot.isTaxExempt),
  'Tax %': (row) => buildDecimalCell(convertRateToPercent(row.taxRate)),
  Sales: (row) => buildDecimalCell(row.netAmount),
  Tax: (row) => buildDecimalCell(row.taxAmount),
  Total: (row) => buildDecimalCell(row.total),
  Currency: (row) => row.snapshot.currency,
  Type: formatEntryType,
};

export const PAYMENT_COLUMNS = {
  Paid: (row) => row.paidAt,
  Order: (row) => row.orderNumber,
  Receipt: (row) => row.receiptNumber,
  Customer: (row) => row.customerName,
  Method: (row) => row.paymentMethod,
  Amount: (row) => buildDecimalCell(row.voidedAt ? '0.00' : row.amount),
  Currency: (row, company) => company.currency,
  Voided: (row) => row.voidedAt,
  'Voided amount': (row) => row.voidedAt && buildDecimalCell(row.amount),
  Reference: (row) => row.reference,
  'Moved to or from order': (row) => row.counterpartOrderNumber,
};
