import { EVENT_JSON } from './eventModel.js';
import { LINE_JSON } from './lineModel.js';
import { MEDIA_JSON } from './mediaModel.js';
import { NOTE_JSON } from './noteModel.js';
import { PAYMENT_JSON } from './paymentModel.js';
import { QUOTE_JSON } from './quoteModel.js';
import { RECEIPT_JSON } from './receiptModel.js';

function buildChildQuery(table, jsonExpression, sortColumns = 'created_at, position') {
  return `(
    SELECT coalesce(json_agg(${jsonExpression} ORDER BY ${sortColumns}), '[]') FROM ${table}
    WHERE company_id = orders.company_id AND order_id = orders.id
  )`;
}

export const CHILDREN_JSON = `json_build_object(
  'lines', ${buildChildQuery('order_lines', LINE_JSON)},
  'notes', ${buildChildQuery('notes', NOTE_JSON)},
  'media', ${buildChildQuery('media', MEDIA_JSON)},
  'quotes', ${buildChildQuery('quotes', QUOTE_JSON, 'position')},
  'receipts', ${buildChildQuery('receipts', RECEIPT_JSON, 'position')},
  'payments', ${buildChildQuery('payments', PAYMENT_JSON, 'paid_at, position')},
  'events', ${buildChildQuery('order_events', EVENT_JSON)})`;

/** The select list of a whole order with its children, for a query on `orders`. */
const ORDER_COLUMNS = `
  orders.id, orders.company_id AS "companyId", orders.number, orders.customer_id AS "customerId",
  vehicle_id AS "vehicleId", complaint, intake_mileage AS "intakeMileage", status,
  status_before_cancel AS "statusBeforeCancel", assigned_to AS "assignedTo", promised_at AS "promisedAt",
  subtotal, tax_total AS "taxTotal", total, balance_due AS "balanceDue", opened_at AS "openedAt",
  closed_at AS "closedAt", orders.updated_at AS "updatedAt", orders.sync_version AS "syncVersion",
  (
    SELECT json_build_object('id', id, 'name', name) FROM customers
    WHERE company_id = orders.company_id AND id = orders.customer_id
  ) AS customer,
  (
    SELECT json_build_object('id', id, 'plate', plate, 'make', make, 'model', model, 'year', year) FROM vehicles
    WHERE company_id = orders.company_id AND id = orders.vehicle_id
  ) AS vehicle,
  CASE WHEN children_version = orders.sync_version THEN children ELSE ${CHILDREN_JSON} END AS children`;

/** Resolves to whole orders. `clauses` is the SQL that follows `FROM orders`. */
export async function queryOrders(db, clauses, values) {
  const rows = await db.queryRows(`SELECT ${ORDER_COLUMNS} FROM orders ${clauses}`, values);
  // Copying the rows with rest and spread syntax is slower, and raises the server's peak memory.
  return rows.map((row) => Object.assign(row, row.children, { children: undefined }));
}
