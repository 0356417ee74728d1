export const QUOTE_JSON = `json_build_object(
  'id', id, 'orderId', order_id, 'number', number, 'status', status, 'validUntil', valid_until, 'lines', lines,
  'total', total::text, 'snapshot', snapshot, 'sentAt', format_timestamp(sent_at),
  'approvedByName', approved_by_name, 'approvalMethod', approval_method, 'approvedAt', format_timestamp(approved_at),
  'declinedLineIds', declined_line_ids,
  'createdAt', format_timestamp(created_at), 'updatedAt', format_timestamp(updated_at))`;

export async function insertDraft(db, { companyId, quote, writtenAt }) {
  await db.execute(
    `INSERT INTO quotes (company_id, id, order_id, valid_until, created_at, updated_at)
     VALUES ($1, $2, $3, $4, $5, $5)`,
    [companyId, quote.id, quote.orderId, quote.validUntil, writtenAt],
  );
}

export async function updateValidUntil(db, { companyId, quoteId, validUntil, writtenAt }) {
  await db.execute(
    `UPDATE quotes SET valid_until = $3, updated_at = $4
     WHERE company_id = $1 AND id = $2`,
    [companyId, quoteId, validUntil, writtenAt],
  );
}

export async function replaceUnansweredQuotes(db, { companyId, orderId, writtenAt }) {
  await db.execute(
    `UPDATE quotes SET status = 'replaced', updated_at = $3
     WHERE company_id = $1 AND order_id = $2 AND status = 'sent'`,
    [companyId, orderId, writtenAt],
  );
}

/** The quote also takes a new position, so that an order's numbered quotes are sorted by number. */
export async function markQuoteSent(db, { companyId, quoteId, number, lines, total, snapshot, sentAt }) {
  await db.execute(
    `UPDATE quotes SET status = 'sent', number = $3, lines = $4, total = $5, snapshot = $6, sent_at = $7,
       updated_at = $7, position = DEFAULT
     WHERE company_id = $1 AND id = $2`,
    [companyId, quoteId, number, JSON.stringify(lines), total, snapshot, sentAt],
  );
}

export async function saveAnswer(db, { companyId, quoteId, answer, writtenAt }) {
  const { status, approvedByName, approvalMethod, approvedAt, declinedLineIds = [] } = answer;
  await db.execute(
    `UPDATE quotes SET status = $3, approved_by_name = $4, approval_method = $5, approved_at = $6,
       declined_line_ids = $7, updated_at = $8
     WHERE company_id = $1 AND id = $2`,
    [companyId, quoteId, status, approvedByName, approvalMethod, approvedAt, declinedLineIds, writtenAt],
  );
}
