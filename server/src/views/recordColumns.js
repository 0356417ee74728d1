import {
  calculateLineAmount,
  calculateLineTax,
  convertRateToPercent,
  findActiveReceipt,
  getLocalDate,
  getQuoteState,
  hasOpenBalance,
  listApprovals,
} from '@hoistbook/domain';

import { buildDecimalCell } from '../utils/csv.js';

const formatEnumValue = (value) => value?.replaceAll('_', ' ');

/** Nothing is due on work that has not been billed, and its deposit is no overpayment. */
const getBilledBalance = (order) => (hasOpenBalance(order) ? order.balanceDue : '0.00');

export const CUSTOMER_COLUMNS = {
  Name: (row) => row.customerName,
  Phone: (row) => row.phone,
  Email: (row) => row.email,
  Address: (row) => row.address,
  'Tax ID': (row) => row.taxId,
  Notes: (row) => row.notes,
  Added: (row) => row.createdAt,
  'Customer ID': (row) => row.customerId,
  'Tax exempt': (row) => row.isTaxExempt,
  'Payment terms (days)': (row) => row.paymentTermDays,
};

export const VEHICLE_COLUMNS = {
  Plate: (row) => row.plate,
  VIN: (row) => row.vin,
  Year: (row) => row.year,
  Make: (row) => row.make,
  Model: (row) => row.model,
  Color: (row) => row.color,
  Mileage: (row) => row.mileage,
  'Last visit': (row) => row.lastVisitAt,
  Customer: (row) => row.customerName,
  'Customer ID': (row) => row.customerId,
};

/** An order's own amounts are only on its first row, so that their columns can be summed. */
export const ORDER_COLUMNS = {
  Order: (row) => row.orderNumber,
  Status: (row) => formatEnumValue(row.status),
  Opened: (row) => row.openedAt,
  Closed: (row) => row.closedAt,
  Customer: (row) => row.customerName,
  Plate: (row) => row.plate,
  Mileage: (row) => row.mileage,
  Technician: (row) => row.technicianName,
  Complaint: (row) => row.complaint,
  'Line type': (row) => row.kind,
  Description: (row) => row.description,
  Quantity: (row) => buildDecimalCell(row.qty),
  'Unit price': (row) => buildDecimalCell(row.unitPrice),
  'Line amount': (row) => row.kind && buildDecimalCell(calculateLineAmount(row)),
  'Tax %': (row) => row.kind && buildDecimalCell(convertRateToPercent(row.taxRate)),
  'Line tax': (row) => row.kind && buildDecimalCell(calculateLineTax(row)),
  'Order total': (row) => (row.isFirstRow ? buildDecimalCell(row.total) : null),
  'Balance due': (row) => (row.isFirstRow ? buildDecimalCell(getBilledBalance(row)) : null),
  Currency: (row, company) => company.currency,
  'Customer ID': (row) => row.customerId,
  Job: (row) => row.jobName,
  'Part number': (row) => row.partNumber,
  Condition: (row) => row.partCondition,
  'Unit cost': (row) => buildDecimalCell(row.unitCost),
  Receipt: (row) => findActiveReceipt(row)?.number,
  'PO number': (row) => row.purchaseOrderNumber,
  Credited: (row) => (row.isFirstRow ? buildDecimalCell(row.creditTotal) : null),
  'Cancellation fee': (row) => (row.isFirstRow ? buildDecimalCell(row.cancellationFee) : null),
};

export const QUOTE_COLUMNS = {
  Quote: ({ quote }) => quote.number,
  Sent: (row) => row.sentAt,
  'Valid until': ({ quote }) => quote.validUntil,
  Status: ({ order, quote }, company) => getQuoteState(order, quote, getLocalDate(Date.now(), company.timeZone)),
  Order: ({ quote }) => quote.snapshot.order.number,
  Customer: ({ quote }) => quote.snapshot.customer.name,
  Plate: ({ quote }) => quote.snapshot.vehicle.plate,
  Total: ({ quote }) => buildDecimalCell(quote.total),
  'Approved total': ({ order, quote }) =>
    buildDecimalCell(listApprovals(order).find(({ id }) => id === quote.id)?.approvedTotal),
  Currency: ({ quote }) => quote.snapshot.currency,
  Approved: (row) => row.approvedAt,
  'Approved by': ({ quote }) => quote.approvedByName,
  'Approval method': ({ quote }) => formatEnumValue(quote.approvalMethod),
  'Approval contact': ({ quote }) => quote.approvalContact,
  Signed: ({ quote }) => Boolean(quote.signaturePath),
  'Declined work': ({ quote }) =>
    quote.lines
      .filter((line) => quote.declinedLineIds.includes(line.id))
      .map((line) => line.description)
      .join('; '),
};
