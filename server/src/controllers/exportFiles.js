import { calculateLineAmount, calculateLineTax, convertRateToPercent } from '@hoistbook/domain';

import * as exportModel from '../models/exportModel.js';

/** A void record counts as zero, so that the sum of a column agrees with the reports. */
function getCountedAmount(row, amount) {
  return row.voidedAt ? '0.00' : amount;
}

const CUSTOMER_COLUMNS = {
  Name: (row) => row.customerName,
  Phone: (row) => row.phone,
  Email: (row) => row.email,
  Address: (row) => row.address,
  'Tax ID': (row) => row.taxId,
  Notes: (row) => row.notes,
  Added: (row) => row.createdAt,
  'Customer ID': (row) => row.customerId,
};

const VEHICLE_COLUMNS = {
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

const ORDER_COLUMNS = {
  Order: (row) => row.orderNumber,
  Status: (row) => row.status.replaceAll('_', ' '),
  Opened: (row) => row.openedAt,
  Closed: (row) => row.closedAt,
  Customer: (row) => row.customerName,
  Plate: (row) => row.plate,
  Mileage: (row) => row.mileage,
  Technician: (row) => row.technicianName,
  Complaint: (row) => row.complaint,
  'Line type': (row) => row.kind,
  Description: (row) => row.description,
  Quantity: (row) => row.qty,
  'Unit price': (row) => row.unitPrice,
  'Line amount': (row) => row.kind && calculateLineAmount(row),
  'Tax %': (row) => row.kind && convertRateToPercent(row.taxRate),
  'Line tax': (row) => row.kind && calculateLineTax(row),
  'Order total': (row) => (row.isFirstRow ? row.total : null),
  'Balance due': (row) => (row.isFirstRow ? row.balanceDue : null),
  Currency: (row, company) => company.currency,
  'Customer ID': (row) => row.customerId,
};

const RECEIPT_COLUMNS = {
  Receipt: (row) => row.number,
  Issued: (row) => row.issuedAt,
  Order: (row) => row.snapshot.order.number,
  Customer: (row) => row.snapshot.customer.name,
  'Customer tax ID': (row) => row.snapshot.customer.taxId,
  Plate: (row) => row.snapshot.vehicle.plate,
  Parts: (row) => getCountedAmount(row, row.snapshot.totals.partsSubtotal),
  Labor: (row) => getCountedAmount(row, row.snapshot.totals.laborSubtotal),
  Tax: (row) => getCountedAmount(row, row.snapshot.totals.taxTotal),
  Total: (row) => getCountedAmount(row, row.snapshot.totals.total),
  Currency: (row) => row.snapshot.currency,
  Voided: (row) => row.voidedAt,
  'Voided total': (row) => row.voidedAt && row.snapshot.totals.total,
  'Void reason': (row) => row.voidReason,
};

const PAYMENT_COLUMNS = {
  Paid: (row) => row.paidAt,
  Order: (row) => row.orderNumber,
  Receipt: (row) => row.receiptNumber,
  Customer: (row) => row.customerName,
  Method: (row) => row.paymentMethod,
  Amount: (row) => getCountedAmount(row, row.amount),
  Currency: (row, company) => company.currency,
  Voided: (row) => row.voidedAt,
  'Voided amount': (row) => row.voidedAt && row.amount,
};

/** `columns` maps each header to a function that takes a row and the company, and returns the cell. */
export const EXPORT_FILES = [
  { fileName: 'customers.csv', readBatches: exportModel.readCustomerBatches, columns: CUSTOMER_COLUMNS },
  { fileName: 'vehicles.csv', readBatches: exportModel.readVehicleBatches, columns: VEHICLE_COLUMNS },
  { fileName: 'orders.csv', readBatches: exportModel.readOrderLineBatches, columns: ORDER_COLUMNS },
  { fileName: 'receipts.csv', readBatches: exportModel.readReceiptBatches, columns: RECEIPT_COLUMNS },
  { fileName: 'payments.csv', readBatches: exportModel.readPaymentBatches, columns: PAYMENT_COLUMNS },
];
