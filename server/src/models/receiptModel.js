export const RECEIPT_JSON = `json_build_object(
  'id', id, 'orderId', order_id, 'number', number, 'lines', lines, 'total', total::text, 'snapshot', snapshot,
  'paymentMethod', payment_method, 'amountPaid', amount_paid::text, 'issuedAt', format_timestamp(issued_at),
  'voidedAt', format_timestamp(voided_at), 'voidReason', void_reason)`;

export async function insertReceipt(db, { companyId, receipt }) {
  const { id, orderId, number, lines, total, snapshot, paymentMethod, amountPaid, issuedAt } = receipt;
  await db.execute(
    `INSERT INTO receipts (company_id, id, order_id, number, lines, total, snapshot, payment_method, amount_paid,
       issued_at)
     VALUES ($1, $2, $3, $4, $5, $6, $7, $8, $9, $10)`,
    [companyId, id, orderId, number, JSON.stringify(lines), total, snapshot, paymentMethod, amountPaid, issuedAt],
  );
}

export async function voidReceipt(db, { companyId, receiptId, reason, voidedAt }) {
  await db.execute(
    `UPDATE receipts SET void_reason = $3, voided_at = $4
     WHERE company_id = $1 AND id = $2`,
    [companyId, receiptId, reason, voidedAt],
  );
}
