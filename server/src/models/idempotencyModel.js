export function findKey(db, { userId, key }) {
  return db.queryRow(
    `SELECT company_id AS "companyId", request_line AS "requestLine", record_id AS "recordId", conflict
     FROM idempotency_keys WHERE user_id = $1 AND key = $2`,
    [userId, key],
  );
}

export function insertKeyOnCommit(db, { userId, key, sessionId, companyId, requestLine, recordId, conflict }) {
  db.executeOnCommit(
    `INSERT INTO idempotency_keys (user_id, key, session_id, company_id, request_line, record_id, conflict)
     VALUES ($1, $2, $3, $4, $5, $6, $7)`,
    [userId, key, sessionId, companyId, requestLine, recordId, conflict],
  );
}
