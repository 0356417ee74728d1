import { compareStrings } from '@hoistbook/domain';

import { defineTable } from '../database/defineTable.js';
import { CREDIT_JSON } from './creditModel.js';
import { CUSTOMER_SUMMARY_JSON } from './customerModel.js';
import { EVENT_JSON } from './eventModel.js';
import { LINE_JSON } from './lineModel.js';
import { MEDIA_JSON } from './mediaModel.js';
import { NOTE_JSON } from './noteModel.js';
import { PAYMENT_JSON } from './paymentModel.js';
import { QUOTE_JSON } from './quoteModel.js';
import { RECEIPT_JSON } from './receiptModel.js';
import { VEHICLE_SUMMARY_JSON } from './vehicleModel.js';

function buildChildQuery(table, jsonExpression, sortColumns = 'created_at, position') {
  return `(
    SELECT coalesce(json_agg(${jsonExpression} ORDER BY ${sortColumns}), '[]') FROM ${table}
    WHERE company_id = orders.company_id AND order_id = orders.id
  )`;
}

/** Sorts lines or events as a read of their order does. In `children`, newly inserted ones must come last. */
export function sortByCreation(children) {
  return children.toSorted((left, right) => compareStrings(left.createdAt, right.createdAt));
}

export const ordersTable = defineTable('orders', {
  fields: {
    id: 'uuid',
    companyId: 'uuid',
    number: 'integer',
    customerId: 'uuid',
    vehicleId: 'uuid',
    complaint: 'text',
    intakeMileage: 'integer',
    status: 'text',
    statusBeforeCancel: 'text',
    assignedTo: 'uuid',
    promisedAt: 'timestamp',
    bookedFor: 'timestamp',
    arrivedAt: 'timestamp',
    holdReason: 'text',
    holdUntil: 'date',
    foundWorkAt: 'timestamp',
    foundWorkBy: 'uuid',
    purchaseOrderNumber: 'text',
    exitMileage: 'integer',
    hasRemovedSupplies: 'boolean',
    cancellationFee: 'decimal',
    previousDeliveryAt: 'timestamp',
    subtotal: 'decimal',
    taxTotal: 'decimal',
    total: 'decimal',
    balanceDue: 'decimal',
    openedAt: 'timestamp',
    closedAt: 'timestamp',
    updatedAt: 'timestamp',
    syncVersion: 'integer',
  },
  hiddenFields: { sizeBytes: 'integer', searchText: 'text' },
});

/** The select list of a whole order with its children, for a query on `orders`. */
const ORDER_COLUMNS = `
  ${ordersTable.jsonObject} AS fields,
  (
    SELECT ${CUSTOMER_SUMMARY_JSON} FROM customers
    WHERE company_id = orders.company_id AND id = orders.customer_id
  ) AS customer,
  (
    SELECT ${VEHICLE_SUMMARY_JSON} FROM vehicles
    WHERE company_id = orders.company_id AND id = orders.vehicle_id
  ) AS vehicle,
  ${buildChildQuery('order_lines', LINE_JSON)} AS lines,
  ${buildChildQuery('notes', NOTE_JSON)} AS notes,
  ${buildChildQuery('media', MEDIA_JSON)} AS media,
  ${buildChildQuery('quotes', QUOTE_JSON, 'position')} AS quotes,
  ${buildChildQuery('receipts', RECEIPT_JSON, 'position')} AS receipts,
  ${buildChildQuery('payments', PAYMENT_JSON, 'paid_at, position')} AS payments,
  ${buildChildQuery('credits', CREDIT_JSON, 'position')} AS credits,
  ${buildChildQuery('order_events', EVENT_JSON)} AS events`;

/** Resolves to whole orders. `clauses` is the SQL that follows `FROM orders`. */
export async function queryOrders(db, clauses, values) {
  const rows = await db.queryRows(`SELECT ${ORDER_COLUMNS} FROM orders ${clauses}`, values);
  return rows.map(({ fields, ...relatedRecords }) => ({ ...fields, ...relatedRecords }));
}
