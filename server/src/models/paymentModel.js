export const PAYMENT_JSON = `json_build_object(
  'id', id, 'orderId', order_id, 'amount', amount::text, 'paymentMethod', payment_method,
  'paidAt', format_timestamp(paid_at), 'voidedAt', format_timestamp(voided_at))`;

export async function insertPayment(db, { companyId, payment }) {
  await db.execute(
    `INSERT INTO payments (company_id, id, order_id, amount, payment_method, paid_at)
     VALUES ($1, $2, $3, $4, $5, $6)`,
    [companyId, payment.id, payment.orderId, payment.amount, payment.paymentMethod, payment.paidAt],
  );
}

export async function voidPayment(db, { companyId, paymentId, voidedAt }) {
  await db.execute(
    `UPDATE payments SET voided_at = $3
     WHERE company_id = $1 AND id = $2`,
    [companyId, paymentId, voidedAt],
  );
}
