import * as exportModel from '../models/exportModel.js';
import { CREDIT_NOTE_COLUMNS, PAYMENT_COLUMNS, RECEIPT_COLUMNS, TAX_COLUMNS } from '../views/accountingColumns.js';
import { CUSTOMER_COLUMNS, ORDER_COLUMNS, QUOTE_COLUMNS, VEHICLE_COLUMNS } from '../views/recordColumns.js';

/**
 * `columns` maps each header to a function that takes a row and the company, and returns the cell. A new column goes
 * last, because a spreadsheet refers to columns by position.
 */
export const EXPORT_FILES = [
  { fileName: 'customers.csv', readBatches: exportModel.readCustomerBatches, columns: CUSTOMER_COLUMNS },
  { fileName: 'vehicles.csv', readBatches: exportModel.readVehicleBatches, columns: VEHICLE_COLUMNS },
  { fileName: 'orders.csv', readBatches: exportModel.readOrderLineBatches, columns: ORDER_COLUMNS },
  { fileName: 'quotes.csv', readBatches: exportModel.readQuoteBatches, columns: QUOTE_COLUMNS },
  { fileName: 'receipts.csv', readBatches: exportModel.readReceiptBatches, columns: RECEIPT_COLUMNS },
  { fileName: 'credits.csv', readBatches: exportModel.readCreditNoteBatches, columns: CREDIT_NOTE_COLUMNS },
  { fileName: 'taxes.csv', readBatches: exportModel.readTaxBatches, columns: TAX_COLUMNS },
  { fileName: 'payments.csv', readBatches: exportModel.readPaymentBatches, columns: PAYMENT_COLUMNS },
];
