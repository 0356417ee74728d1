export async function deleteExpiredSignInCodes(db) {
  await db.execute('DELETE FROM sign_in_codes WHERE expires_at < now()');
}

export async function deleteExpiredInvites(db) {
  await db.execute('DELETE FROM invites WHERE expires_at < now()');
}

export async function deleteExpiredSessions(db) {
  await db.execute(
    `DELETE FROM sessions
     WHERE NOT EXISTS (SELECT FROM refresh_tokens WHERE session_id = sessions.id AND expires_at > now())`,
  );
}

export async function deleteExpiredRefreshTokens(db) {
  await db.execute('DELETE FROM refresh_tokens WHERE expires_at < now()');
}

export async function deleteExpiredDeletionHashes(db) {
  await db.execute('DELETE FROM deleted_account_tokens WHERE expires_at < now()');
  await db.execute('DELETE FROM deletion_results WHERE expires_at < now()');
}

export async function deleteExpiredRateLimits(db) {
  await db.execute('DELETE FROM rate_limits WHERE expire < $1', [Date.now()]);
}
