export function findKey(db, { userId, key }) {
  return db.queryRow(
    `SELECT request_line AS "requestLine", record_id AS "recordId"
     FROM idempotency_keys WHERE user_id = $1 AND key = $2`,
    [userId, key],
  );
}

export async function insertKey(db, { userId, key, requestLine, recordId }) {
  await db.execute(
    `INSERT INTO idempotency_keys (user_id, key, request_line, record_id)
     VALUES ($1, $2, $3, $4)`,
    [userId, key, requestLine, recordId],
  );
}
