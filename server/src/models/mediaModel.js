import { defineTable } from '../database/defineTable.js';

const media = defineTable('media', {
  fields: {
    id: 'uuid',
    orderId: 'uuid',
    kind: 'text',
    contentType: 'text',
    storageKey: 'text',
    sizeBytes: 'integer',
    durationSec: 'integer',
    uploadState: 'text',
    hasThumbnail: 'boolean',
    isCustomerVisible: 'boolean',
    caption: 'text',
    createdBy: 'uuid',
    createdAt: 'timestamp',
    updatedAt: 'timestamp',
  },
});

export const { jsonObject: MEDIA_JSON, insertRow: insertMedia, updateRow: updateMedia } = media;

export async function findMedia(db, { companyId, mediaId }) {
  const row = await db.queryRow(
    `SELECT ${MEDIA_JSON} AS media FROM media
     WHERE company_id = $1 AND id = $2`,
    [companyId, mediaId],
  );
  return row?.media;
}

export async function renewReservation(db, { companyId, mediaId }) {
  await db.execute('UPDATE media SET reserved_at = now() WHERE company_id = $1 AND id = $2', [companyId, mediaId]);
}

/** `contentType` and `durationSec` were read from the file, and replace the declared values. */
export async function markFileStored(db, { companyId, mediaId, contentType, durationSec }) {
  await db.execute(
    `UPDATE media SET has_file = true, content_type = $3, duration_sec = $4
     WHERE company_id = $1 AND id = $2`,
    [companyId, mediaId, contentType, durationSec],
  );
}

export async function markThumbnailStored(db, { companyId, mediaId }) {
  await db.execute('UPDATE media SET has_thumbnail = true WHERE company_id = $1 AND id = $2', [companyId, mediaId]);
}

/** Returns false, and changes nothing, when the file is not stored. */
export async function markUploadDone(db, { companyId, mediaId }) {
  const row = await db.queryRow(
    `UPDATE media SET upload_state = 'done'
     WHERE company_id = $1 AND id = $2 AND has_file RETURNING id`,
    [companyId, mediaId],
  );
  return Boolean(row);
}

export async function deleteMedia(db, { companyId, mediaId }) {
  await db.execute('DELETE FROM media WHERE company_id = $1 AND id = $2', [companyId, mediaId]);
}

/** Keeps the file of a media item for the documents that print it. Call it before `deleteMedia`. */
export async function insertDocumentPhoto(db, { companyId, mediaId }) {
  await db.execute(
    `INSERT INTO document_photos (company_id, id, content_type, storage_key)
     SELECT company_id, id, content_type, storage_key FROM media WHERE company_id = $1 AND id = $2
     ON CONFLICT DO NOTHING`,
    [companyId, mediaId],
  );
}

/** Returns `{ id, contentType, storageKey }` of a deleted photo that a document prints. */
export function findDocumentPhoto(db, { companyId, mediaId }) {
  return db.queryRow(
    `SELECT id, content_type AS "contentType", storage_key AS "storageKey" FROM document_photos
     WHERE company_id = $1 AND id = $2`,
    [companyId, mediaId],
  );
}

/** Returns `{ companyId, hasAbandonedUploads }` for every company. */
export function listCompaniesForCleanup(db, { reservedBefore }) {
  return db.queryRows(
    `SELECT id AS "companyId",
       id IN (SELECT company_id FROM media WHERE upload_state = 'queued' AND reserved_at < $1) AS "hasAbandonedUploads"
     FROM companies`,
    [reservedBefore],
  );
}

/** Returns the order id of each deleted row. */
export async function deleteAbandonedUploads(db, { companyId, reservedBefore }) {
  const rows = await db.queryRows(
    `DELETE FROM media WHERE company_id = $1 AND upload_state = 'queued' AND reserved_at < $2
     RETURNING order_id AS "orderId"`,
    [companyId, reservedBefore],
  );
  return rows.map((row) => row.orderId);
}

export async function listStorageKeys(db, companyId) {
  const rows = await db.queryRows(
    `SELECT storage_key AS "storageKey" FROM media WHERE company_id = $1
     UNION ALL SELECT storage_key FROM document_photos WHERE company_id = $1`,
    [companyId],
  );
  return rows.map((row) => row.storageKey);
}
