import { COMPANY_JSON } from './companyModel.js';

export async function insertSession(db, userId) {
  const { id } = await db.queryRow('INSERT INTO sessions (user_id) VALUES ($1) RETURNING id', [userId]);
  return id;
}

export function findSession(db, sessionId) {
  return db.queryRow('SELECT user_id AS "userId" FROM sessions WHERE id = $1', [sessionId]);
}

export async function deleteSession(db, sessionId) {
  await db.execute('DELETE FROM sessions WHERE id = $1', [sessionId]);
}

export async function deleteOtherSessions(db, { userId, sessionId }) {
  await db.execute('DELETE FROM sessions WHERE user_id = $1 AND id <> $2', [userId, sessionId]);
}

/** Waits for the refreshes in progress, and blocks later ones until the caller's transaction ends. */
export async function lockUserSessions(db, userId) {
  await db.execute('SELECT FROM sessions WHERE user_id = $1 ORDER BY id FOR UPDATE', [userId]);
}

/** Returns no row for an ended session, and one row with a null `role` when no membership matches. */
export function listSessionMemberships(db, { sessionId, companyId }) {
  return db.queryRows(
    `SELECT sessions.user_id AS "userId", memberships.role, memberships.role_version AS "roleVersion",
       companies.sync_version AS "companyVersion", ${COMPANY_JSON} AS company
     FROM sessions
     LEFT JOIN memberships ON memberships.user_id = sessions.user_id AND memberships.active
       AND ($2::uuid IS NULL OR memberships.company_id = $2)
     LEFT JOIN companies ON companies.id = memberships.company_id
     WHERE sessions.id = $1`,
    [sessionId, companyId],
  );
}

export async function insertRefreshToken(db, { tokenHash, sessionId, generation, lifetimeDays }) {
  await db.execute(
    `INSERT INTO refresh_tokens (token_hash, session_id, generation, expires_at)
     VALUES ($1, $2, $3, now() + make_interval(days => $4))`,
    [tokenHash, sessionId, generation, lifetimeDays],
  );
}

/** Locks the token's session, so that a concurrent sign-out waits for the caller's transaction. */
export function findRefreshToken(db, tokenHash) {
  return db.queryRow(
    `SELECT session_id AS "sessionId", generation, is_superseded AS "isSuperseded"
     FROM refresh_tokens JOIN sessions ON sessions.id = session_id
     WHERE token_hash = $1 AND expires_at > now()
     FOR NO KEY UPDATE OF sessions`,
    [tokenHash],
  );
}

/** Marks the predecessor of `tokenHash`, and the other tokens that repeated refreshes issued for that predecessor. */
export async function supersedeOtherTokens(db, { sessionId, generation, tokenHash }) {
  await db.execute(
    `UPDATE refresh_tokens SET is_superseded = true
     WHERE session_id = $1 AND generation <= $2 AND token_hash <> $3 AND NOT is_superseded`,
    [sessionId, generation, tokenHash],
  );
}
