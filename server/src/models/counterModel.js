const COUNTER_QUERY = `
  SELECT id, next_order_no AS "nextOrderNo", next_quote_no AS "nextQuoteNo", next_receipt_no AS "nextReceiptNo",
    next_credit_no AS "nextCreditNo"
  FROM companies`;

export function listCounters(db) {
  return db.queryRows(COUNTER_QUERY);
}

/** Locks the company until the transaction ends. Returns undefined when it is deleted, or a write holds its lock. */
export function lockCounters(db, companyId) {
  return db.queryRow(`${COUNTER_QUERY} WHERE id = $1 FOR NO KEY UPDATE SKIP LOCKED`, [companyId]);
}
