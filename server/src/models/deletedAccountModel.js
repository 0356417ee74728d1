// All that outlasts a deleted account: keyed hashes, each with an expiry.

export async function insertDeletedAccountTokens(db, userId) {
  await db.execute(
    `INSERT INTO deleted_account_tokens (token_hash, expires_at)
     SELECT token_hash, expires_at FROM refresh_tokens JOIN sessions ON sessions.id = session_id
     WHERE user_id = $1 AND NOT is_superseded`,
    [userId],
  );
}

export async function isDeletedAccountToken(db, tokenHash) {
  return Boolean(await db.queryRow('SELECT FROM deleted_account_tokens WHERE token_hash = $1', [tokenHash]));
}

export async function saveDeletionResult(db, { formHash, hadAccount, lifetimeDays }) {
  await db.execute(
    `INSERT INTO deletion_results (form_hash, had_account, expires_at)
     VALUES ($1, $2, now() + make_interval(days => $3))
     ON CONFLICT (form_hash) DO UPDATE SET had_account = $2, expires_at = excluded.expires_at`,
    [formHash, hadAccount, lifetimeDays],
  );
}

export function findDeletionResult(db, formHash) {
  return db.queryRow('SELECT had_account AS "hadAccount" FROM deletion_results WHERE form_hash = $1', [formHash]);
}
