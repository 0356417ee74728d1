// Each query takes the company's id ($1) and time zone ($2), and then the `sortKey` of the previous batch's last row.
// Sort keys never change, so a concurrent edit cannot repeat or drop a row.

const BATCH_SIZE = 200;
const NIL_UUID = '00000000-0000-0000-0000-000000000000';

/** Yields the rows of `query` batch by batch. It holds no connection while a slow client reads. */
async function* readBatches(db, company, query, initialSortKey) {
  const readBatch = (sortKey) => db.queryRows(query, [company.id, company.timeZone, ...sortKey]);
  let rows = await readBatch(initialSortKey);
  while (rows.length > 0) {
    yield rows;
    rows = await readBatch(rows.at(-1).sortKey);
  }
}

function buildLocalTime(column) {
  return `to_char(${column} AT TIME ZONE $2, 'YYYY-MM-DD HH24:MI')`;
}

export function readCustomerBatches(db, company) {
  const query = `
    SELECT ARRAY[created_at::text, id::text] AS "sortKey", id AS "customerId", name AS "customerName", phone, email,
      address, tax_id AS "taxId", notes, ${buildLocalTime('created_at')} AS "createdAt"
    FROM customers
    WHERE company_id = $1 AND deleted_at IS NULL AND (created_at, id) > ($3, $4)
    ORDER BY created_at, id LIMIT ${BATCH_SIZE}`;
  return readBatches(db, company, query, ['-infinity', NIL_UUID]);
}

export function readVehicleBatches(db, company) {
  const query = `
    SELECT ARRAY[created_at::text, id::text] AS "sortKey", plate, vin, year, make, model, color, mileage,
      customer_id AS "customerId", ${buildLocalTime('last_visit_at')} AS "lastVisitAt",
      (SELECT name FROM customers WHERE company_id = $1 AND id = vehicles.customer_id) AS "customerName"
    FROM vehicles
    WHERE company_id = $1 AND deleted_at IS NULL AND (created_at, id) > ($3, $4)
    ORDER BY created_at, id LIMIT ${BATCH_SIZE}`;
  return readBatches(db, company, query, ['-infinity', NIL_UUID]);
}

/** A batch has a row for each line, and one with a null `kind` for an order without lines. */
export function readOrderLineBatches(db, company) {
  const query = `
    SELECT batch.*, kind, description, qty, unit_price AS "unitPrice", tax_rate AS "taxRate",
      row_number() OVER (PARTITION BY "orderNumber" ORDER BY created_at, position) = 1 AS "isFirstRow"
    FROM (
      SELECT ARRAY[number] AS "sortKey", id, number AS "orderNumber", status, complaint, intake_mileage AS mileage,
        total, balance_due AS "balanceDue", customer_id AS "customerId",
        ${buildLocalTime('opened_at')} AS "openedAt", ${buildLocalTime('closed_at')} AS "closedAt",
        (SELECT name FROM customers WHERE company_id = $1 AND id = orders.customer_id) AS "customerName",
        (SELECT plate FROM vehicles WHERE company_id = $1 AND id = orders.vehicle_id) AS plate,
        (SELECT display_name FROM users WHERE id = orders.assigned_to) AS "technicianName"
      FROM orders WHERE company_id = $1 AND number > $3
      ORDER BY number LIMIT ${BATCH_SIZE}
    ) AS batch
    LEFT JOIN order_lines ON company_id = $1 AND order_id = batch.id
    ORDER BY "orderNumber", created_at, position`;
  return readBatches(db, company, query, [0]);
}

export function readReceiptBatches(db, company) {
  const query = `
    SELECT ARRAY[issued_at::text, position::text] AS "sortKey", number, snapshot, void_reason AS "voidReason",
      ${buildLocalTime('issued_at')} AS "issuedAt", ${buildLocalTime('voided_at')} AS "voidedAt"
    FROM receipts
    WHERE company_id = $1 AND (issued_at, position) > ($3, $4)
    ORDER BY issued_at, position LIMIT ${BATCH_SIZE}`;
  return readBatches(db, company, query, ['-infinity', 0]);
}

export function readPaymentBatches(db, company) {
  const query = `
    SELECT ARRAY[paid_at::text, position::text] AS "sortKey", amount, payment_method AS "paymentMethod",
      ${buildLocalTime('paid_at')} AS "paidAt", ${buildLocalTime('voided_at')} AS "voidedAt",
      orders.number AS "orderNumber",
      (SELECT name FROM customers WHERE company_id = $1 AND id = orders.customer_id) AS "customerName",
      (SELECT number FROM receipts WHERE company_id = $1 AND order_id = orders.id AND voided_at IS NULL)
        AS "receiptNumber"
    FROM payments JOIN orders ON orders.company_id = $1 AND orders.id = payments.order_id
    WHERE payments.company_id = $1 AND (paid_at, position) > ($3, $4)
    ORDER BY paid_at, position LIMIT ${BATCH_SIZE}`;
  return readBatches(db, company, query, ['-infinity', 0]);
}
