export function listCounters(db) {
  return db.queryRows(
    `SELECT id, next_order_no AS "nextOrderNo", next_quote_no AS "nextQuoteNo", next_receipt_no AS "nextReceiptNo",
       next_credit_no AS "nextCreditNo"
     FROM companies`,
  );
}
