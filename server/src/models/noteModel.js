import { defineTable } from '../database/defineTable.js';

const notes = defineTable('notes', {
  fields: {
    id: 'uuid',
    orderId: 'uuid',
    authorId: 'uuid',
    text: 'text',
    isCustomerVisible: 'boolean',
    createdAt: 'timestamp',
    updatedAt: 'timestamp',
  },
});

export const { jsonObject: NOTE_JSON, insertRow: insertNote, updateRow: updateNote } = notes;

export async function deleteNote(db, { companyId, noteId }) {
  await db.execute('DELETE FROM notes WHERE company_id = $1 AND id = $2', [companyId, noteId]);
}
