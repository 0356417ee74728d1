import { CUSTOMER_SUMMARY_JSON } from './customerModel.js';
import { buildLedgerAmount, LEDGER, LEDGER_RATES } from './ledgerQuery.js';
import { buildPeriodCondition, listPeriodValues } from './periodQuery.js';
import { VEHICLE_SUMMARY_JSON } from './vehicleModel.js';

const FIRST_PAGE_CURSOR = ['infinity', '00000000-0000-0000-0000-000000000000'];

const POSTED_CONDITION = buildPeriodCondition('posted_at');

// Every other ledger entry is a reversal: a credit note or a void.
const SALE_CONDITION = `(document_type = 'receipt' AND NOT is_void)`;

// No money was taken or returned for a void payment, or for an overpayment that moved between orders.
const COLLECTED_CONDITION = `${buildPeriodCondition('paid_at')} AND voided_at IS NULL AND counterpart IS NULL`;

const DELIVERED_CONDITION = `${buildPeriodCondition('closed_at')} AND status = 'delivered'`;

// The SQL form of `needsReceipt`.
const MISSING_RECEIPT_CONDITION = `${DELIVERED_CONDITION}
  AND NOT EXISTS (SELECT FROM receipts WHERE company_id = $1 AND order_id = orders.id AND voided_at IS NULL)
  AND total > (
    SELECT coalesce(sum(amount), 0) FROM credits WHERE company_id = $1 AND order_id = orders.id AND voided_at IS NULL
  )`;

/** The SQL for the part of an order's cancellation fee that its balance charges. It is null without a fee. */
export const KEPT_FEE = `CASE WHEN cancellation_fee IS NOT NULL THEN balance_due + (
  SELECT coalesce(sum(amount), 0) FROM payments WHERE company_id = $1 AND order_id = orders.id AND voided_at IS NULL
) END`;

const ORDER_LABEL_COLUMNS = `orders.number AS "orderNumber",
  (SELECT ${CUSTOMER_SUMMARY_JSON} FROM customers WHERE company_id = $1 AND id = orders.customer_id) AS customer,
  (SELECT ${VEHICLE_SUMMARY_JSON} FROM vehicles WHERE company_id = $1 AND id = orders.vehicle_id) AS vehicle`;

export function sumLedger(db, period) {
  return db.queryRow(
    `SELECT coalesce(sum(${buildLedgerAmount('total')}), 0.00) AS "billedTotal",
       coalesce(sum(${buildLedgerAmount('partsSubtotal')}), 0.00) AS "partsTotal",
       coalesce(sum(${buildLedgerAmount('laborSubtotal')}), 0.00) AS "laborTotal",
       count(*) FILTER (WHERE ${SALE_CONDITION}) AS "receiptCount",
       count(*) FILTER (WHERE NOT ${SALE_CONDITION}) AS "reversalCount"
     FROM ${LEDGER} WHERE ${POSTED_CONDITION}`,
    listPeriodValues(period),
  );
}

/** Highest rate first. */
export function sumLedgerByRate(db, period) {
  return db.queryRows(
    `SELECT tax_rate AS "taxRate", coalesce(sum(net_amount) FILTER (WHERE ${SALE_CONDITION}), 0.00) AS "salesAmount",
       coalesce(sum(net_amount) FILTER (WHERE NOT ${SALE_CONDITION}), 0.00) AS "reversedAmount",
       sum(net_amount) AS "netAmount", sum(tax_amount) AS "taxAmount"
     FROM ${LEDGER}, ${LEDGER_RATES} WHERE ${POSTED_CONDITION}
     GROUP BY tax_rate ORDER BY tax_rate DESC`,
    listPeriodValues(period),
  );
}

/** Returns a row for each "hour", "day" or "month" of the period. `startsAt` is a local `YYYY-MM-DDTHH:MM`. */
export function sumLedgerByInterval(db, period, interval) {
  return db.queryRows(
    `SELECT to_char(starts_at, 'YYYY-MM-DD"T"HH24:MI') AS "startsAt", coalesce(amount, 0.00) AS amount
     FROM generate_series(date_trunc($5, $3::date::timestamp), $4::date + time '23:00', ('1 ' || $5)::interval)
       AS starts_at
     LEFT JOIN (
       SELECT date_trunc($5, posted_at AT TIME ZONE $2) AS starts_at, sum(${buildLedgerAmount('total')}) AS amount
       FROM ${LEDGER} WHERE ${POSTED_CONDITION} GROUP BY starts_at
     ) AS billed USING (starts_at)
     ORDER BY starts_at`,
    [...listPeriodValues(period), interval],
  );
}

/**
 * `salesTotal` is null when no billed part has a cost. A credit note lowers the sales of those parts in proportion, and
 * leaves their cost.
 */
export function sumCostedParts(db, period) {
  const creditedSales = `(
    SELECT round(${buildLedgerAmount('partsSubtotal')} * costed_parts_subtotal / (totals ->> 'partsSubtotal')::numeric, 2)
    FROM receipts WHERE company_id = $1 AND id = ledger.receipt_id AND costed_parts_subtotal > 0
  )`;
  return db.queryRow(
    `SELECT sum(CASE document_type WHEN 'receipt' THEN sign * costed_parts_subtotal ELSE ${creditedSales} END)
         AS "salesTotal",
       coalesce(sum(sign * parts_cost), 0.00) AS "costTotal"
     FROM ${LEDGER} WHERE ${POSTED_CONDITION}`,
    listPeriodValues(period),
  );
}

/** A method has a row for each value of `isRefund`, and one with a null `isRefund` for their sum. Largest first. */
export function sumPaymentsByMethod(db, period) {
  return db.queryRows(
    `SELECT payment_method AS "paymentMethod", amount < 0 AS "isRefund", count(*) AS "paymentCount", sum(amount) AS amount
     FROM payments WHERE ${COLLECTED_CONDITION}
     GROUP BY payment_method, ROLLUP (amount < 0) ORDER BY amount DESC, payment_method`,
    listPeriodValues(period),
  );
}

/** Newest first. `cursor` is the `[paidAt, id]` of the previous page's last row. */
export function listPayments(db, period, { paymentMethod, isRefund, cursor, rowCount }) {
  return db.queryRows(
    `SELECT page.*, ${ORDER_LABEL_COLUMNS}
     FROM (
       SELECT id, order_id AS "orderId", amount, payment_method AS "paymentMethod", reference, paid_at AS "paidAt"
       FROM payments
       WHERE ${COLLECTED_CONDITION} AND (paid_at, id) < ($5, $6)
         AND ($7::text IS NULL OR payment_method = $7) AND ($8::boolean IS NULL OR (amount < 0) = $8)
       ORDER BY paid_at DESC, id DESC LIMIT $9
     ) AS page
     JOIN orders ON company_id = $1 AND orders.id = "orderId"
     ORDER BY "paidAt" DESC, page.id DESC`,
    [...listPeriodValues(period), ...(cursor ?? FIRST_PAGE_CURSOR), paymentMethod, isRefund, rowCount],
  );
}

export function countDeliveries(db, period) {
  return db.queryRow(
    `SELECT count(*) AS "deliveredCount",
       round(extract(epoch FROM avg(closed_at - arrived_at)) / 3600, 1)::float AS "averageStayHours"
     FROM orders WHERE ${DELIVERED_CONDITION}`,
    listPeriodValues(period),
  );
}

export function sumMissingReceipts(db, period) {
  return db.queryRow(
    `SELECT count(*) AS "missingReceiptCount", coalesce(sum(total), 0.00) AS "missingReceiptTotal"
     FROM orders WHERE ${MISSING_RECEIPT_CONDITION}`,
    listPeriodValues(period),
  );
}

export function sumCancellationFees(db, period) {
  return db.queryRow(
    `SELECT count(*) AS "cancellationFeeCount", coalesce(sum(${KEPT_FEE}), 0.00) AS "cancellationFeeTotal"
     FROM orders WHERE ${buildPeriodCondition('closed_at')} AND ${KEPT_FEE} > 0`,
    listPeriodValues(period),
  );
}

export function sumWriteOffs(db, period) {
  return db.queryRow(
    `SELECT count(*) AS "writeOffCount", coalesce(sum(amount), 0.00) AS "writeOffTotal"
     FROM credits WHERE ${buildPeriodCondition('issued_at')} AND receipt_id IS NULL AND voided_at IS NULL`,
    listPeriodValues(period),
  );
}

/** Lists orders, latest delivery first. `cursor` is the `[closedAt, id]` of the previous page's last row. */
export function listMissingReceipts(db, period, { cursor, rowCount }) {
  return db.queryRows(
    `SELECT id, total, closed_at AS "closedAt", ${ORDER_LABEL_COLUMNS}
     FROM orders WHERE ${MISSING_RECEIPT_CONDITION} AND (closed_at, id) < ($5, $6)
     ORDER BY closed_at DESC, id DESC LIMIT $7`,
    [...listPeriodValues(period), ...(cursor ?? FIRST_PAGE_CURSOR), rowCount],
  );
}

/**
 * Counts orders instead of quotes, so that a revised quote is not a lost one. A quote is decided once it is accepted,
 * rejected, or expired on `today`. An accepted quote no longer counts when an accepted revision replaces it.
 */
export function countQuoteDecisions(db, period, today) {
  return db.queryRow(
    `SELECT count(DISTINCT order_id) AS "decidedQuoteCount",
       count(DISTINCT order_id) FILTER (WHERE status = 'accepted') AS "acceptedQuoteCount"
     FROM quotes WHERE ${buildPeriodCondition('sent_at')}
       AND (status IN ('accepted', 'rejected') OR (status = 'sent' AND valid_until < $5))
       AND NOT EXISTS (
         SELECT FROM quotes AS revisions
         WHERE revisions.company_id = $1 AND revisions.order_id = quotes.order_id AND revisions.position > quotes.position
           AND revisions.status = 'accepted' AND quotes.status = 'accepted'
       )`,
    [...listPeriodValues(period), today],
  );
}
