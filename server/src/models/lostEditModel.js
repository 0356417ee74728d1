import { defineTable } from '../database/defineTable.js';

const lostEdits = defineTable('lost_edits', {
  fields: {
    id: 'uuid',
    companyId: 'uuid',
    recordType: 'text',
    recordId: 'uuid',
    orderId: 'uuid',
    lostValues: 'json',
    deletedRecord: 'json',
    writtenAt: 'timestamp',
    winnerId: 'uuid',
    syncVersion: 'integer',
  },
  hiddenFields: { authorId: 'uuid', winnerSessionId: 'uuid' },
});

export const { insertRow: insertLostEdit } = lostEdits;

/** Lists the edits of `userId`. The session that replaced one knew its value, and does not get it. */
export function listChangedLostEdits(db, { companyId, afterVersion, throughVersion, baseVersion, userId, sessionId }) {
  return db.queryRows(
    `SELECT ${lostEdits.selectList} FROM lost_edits
     WHERE company_id = $1 AND sync_version > $2 AND sync_version <= $3
       AND (lost_values IS NOT NULL OR sync_version > $4) AND author_id = $5 AND winner_session_id <> $6`,
    [companyId, afterVersion, throughVersion, baseVersion, userId, sessionId],
  );
}

export async function dismissRecordLostEdits(db, { companyId, recordId, syncVersion }) {
  await db.execute(
    `UPDATE lost_edits SET lost_values = NULL, deleted_record = NULL, sync_version = $3
     WHERE company_id = $1 AND record_id = $2 AND lost_values IS NOT NULL`,
    [companyId, recordId, syncVersion],
  );
}

export async function dismissLostEdit(db, { companyId, lostEditId, authorId, syncVersion }) {
  await db.execute(
    `UPDATE lost_edits SET lost_values = NULL, deleted_record = NULL, sync_version = $4
     WHERE company_id = $1 AND id = $2 AND author_id = $3`,
    [companyId, lostEditId, authorId, syncVersion],
  );
}
