export const NOTE_JSON = `json_build_object(
  'id', id, 'orderId', order_id, 'authorId', author_id, 'text', text,
  'createdAt', format_timestamp(created_at), 'updatedAt', format_timestamp(updated_at))`;

export async function insertNote(db, { companyId, note, writtenAt }) {
  await db.execute(
    `INSERT INTO notes (company_id, id, order_id, author_id, text, created_at, updated_at)
     VALUES ($1, $2, $3, $4, $5, $6, $6)`,
    [companyId, note.id, note.orderId, note.authorId, note.text, writtenAt],
  );
}

export async function updateNote(db, { companyId, noteId, text, writtenAt }) {
  await db.execute(
    `UPDATE notes SET text = $3, updated_at = $4
     WHERE company_id = $1 AND id = $2`,
    [companyId, noteId, text, writtenAt],
  );
}

export async function deleteNote(db, { companyId, noteId }) {
  await db.execute('DELETE FROM notes WHERE company_id = $1 AND id = $2', [companyId, noteId]);
}
