// A period is `{ companyId, timeZone, startDate, endDate }`, with inclusive `YYYY-MM-DD` dates in that time zone.

function listPeriodValues({ companyId, timeZone, startDate, endDate }) {
  return [companyId, timeZone, startDate, endDate];
}

function buildPeriodCondition(column) {
  return `company_id = $1
    AND ${column} >= $3::date::timestamp AT TIME ZONE $2 AND ${column} < ($4::date + 1)::timestamp AT TIME ZONE $2`;
}

const BILLED_CONDITION = `${buildPeriodCondition('issued_at')} AND voided_at IS NULL`;

export function sumReceipts(db, period) {
  return db.queryRow(
    `SELECT count(*) AS "receiptCount", coalesce(sum(total), 0.00) AS "billedTotal",
       coalesce(sum((totals ->> 'partsSubtotal')::numeric), 0.00) AS "partsTotal",
       coalesce(sum((totals ->> 'laborSubtotal')::numeric), 0.00) AS "laborTotal"
     FROM receipts WHERE ${BILLED_CONDITION}`,
    listPeriodValues(period),
  );
}

export function sumTaxesByRate(db, period) {
  return db.queryRows(
    `SELECT (tax ->> 'taxRate')::numeric AS "taxRate", sum((tax ->> 'taxableAmount')::numeric) AS "taxableAmount",
       sum((tax ->> 'taxAmount')::numeric) AS "taxAmount"
     FROM receipts, jsonb_array_elements(totals -> 'taxes') AS tax
     WHERE ${BILLED_CONDITION}
     GROUP BY "taxRate" ORDER BY "taxRate"`,
    listPeriodValues(period),
  );
}

/** Returns a row for each "hour", "day" or "month" of the period. `startsAt` is a local `YYYY-MM-DDTHH:MM`. */
export function sumReceiptsByInterval(db, period, interval) {
  return db.queryRows(
    `SELECT to_char(starts_at, 'YYYY-MM-DD"T"HH24:MI') AS "startsAt", coalesce(amount, 0.00) AS amount
     FROM generate_series(date_trunc($5, $3::date::timestamp), $4::date + time '23:00', ('1 ' || $5)::interval)
       AS starts_at
     LEFT JOIN (
       SELECT date_trunc($5, issued_at AT TIME ZONE $2) AS starts_at, sum(total) AS amount
       FROM receipts WHERE ${BILLED_CONDITION} GROUP BY starts_at
     ) AS billed USING (starts_at)
     ORDER BY starts_at`,
    [...listPeriodValues(period), interval],
  );
}

export function sumPaymentsByMethod(db, period) {
  return db.queryRows(
    `SELECT payment_method AS "paymentMethod", count(*) AS "paymentCount", sum(amount) AS amount
     FROM payments WHERE ${buildPeriodCondition('paid_at')} AND voided_at IS NULL
     GROUP BY payment_method ORDER BY amount DESC, payment_method`,
    listPeriodValues(period),
  );
}

export function countDeliveries(db, period) {
  return db.queryRow(
    `SELECT count(*) AS "deliveredCount",
       round(extract(epoch FROM avg(closed_at - opened_at)) / 3600, 1)::float AS "averageStayHours"
     FROM orders WHERE ${buildPeriodCondition('closed_at')} AND status = 'delivered'`,
    listPeriodValues(period),
  );
}

/**
 * Counts orders instead of quotes, so that a revised quote is not a lost one. A quote is decided once it is accepted,
 * rejected, or expired on `today`.
 */
export function countQuoteDecisions(db, period, today) {
  return db.queryRow(
    `SELECT count(DISTINCT order_id) AS "decidedQuoteCount",
       count(DISTINCT order_id) FILTER (WHERE status = 'accepted') AS "acceptedQuoteCount"
     FROM quotes WHERE ${buildPeriodCondition('sent_at')}
       AND (status IN ('accepted', 'rejected') OR (status = 'sent' AND valid_until < $5))`,
    [...listPeriodValues(period), today],
  );
}
