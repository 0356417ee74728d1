const RECEIPTS = {
  tableName: 'receipts',
  sign: 1,
  columns: `'receipt'::text AS document_type, id AS receipt_id, totals, NULL::text AS reason,
    costed_parts_subtotal, parts_cost`,
};

const CREDIT_NOTES = {
  tableName: 'credits',
  sign: -1,
  columns: `'credit'::text, receipt_id, (snapshot -> 'totals')::jsonb, reason,
    NULL::numeric(20, 2), NULL::numeric(20, 2)`,
};

/** The branches have no WHERE, so that PostgreSQL can merge their index scans in the order of `posted_at`. */
function buildEntryQuery({ tableName, sign, columns }) {
  const commonColumns = `company_id, position, number, voided_at, ${columns}`;
  return `
    SELECT ${commonColumns}, issued_at AS posted_at, false AS is_void, ${sign} AS sign FROM ${tableName}
    UNION ALL
    SELECT ${commonColumns}, voided_at, true, ${-sign} FROM ${tableName}`;
}

/**
 * The SQL table `ledger`, from which reports and exports take every billed amount. A receipt and a credit note each post
 * an entry when issued, and the opposite entry when voided, so the entries of a past day never change. An entry counts
 * as `sign` × `totals` at `posted_at`. A write-off has no receipt, and posts nothing.
 */
export const LEDGER = `(
  SELECT * FROM (${[RECEIPTS, CREDIT_NOTES].map(buildEntryQuery).join(' UNION ALL ')}) AS entries
  WHERE posted_at IS NOT NULL AND receipt_id IS NOT NULL
) AS ledger`;

/** Returns the SQL for the signed value of a ledger entry's `totals[fieldName]`. */
export function buildLedgerAmount(fieldName) {
  return `ledger.sign * (ledger.totals ->> '${fieldName}')::numeric`;
}

/** The SQL table `rates`, which splits a ledger entry into signed amounts by tax rate. What has no tax gets the rate 0. */
export const LEDGER_RATES = `LATERAL (
  WITH taxed AS (
    SELECT (tax ->> 'taxRate')::numeric AS tax_rate, ledger.sign * (tax ->> 'taxableAmount')::numeric AS net_amount,
      ledger.sign * (tax ->> 'taxAmount')::numeric AS tax_amount
    FROM jsonb_array_elements(ledger.totals -> 'taxes') AS tax
  )
  SELECT * FROM taxed
  UNION ALL
  SELECT 0, ${buildLedgerAmount('subtotal')} - coalesce(sum(net_amount), 0), 0.00 FROM taxed
  HAVING ${buildLedgerAmount('subtotal')} <> coalesce(sum(net_amount), 0)
) AS rates`;
