import { DAY_MS } from '@hoistbook/domain';

import { recalculateOrder } from '../controllers/orderChanges.js';
import * as companyModel from '../models/companyModel.js';
import * as mediaModel from '../models/mediaModel.js';
import { getMediaDirectoryKey } from '../utils/mediaKeys.js';
import { deleteUnreferencedFiles } from './deleteUnreferencedFiles.js';

/** Frees the slots, and resolves to their count. A phone that still has such a file reserves a new slot. */
function deleteAbandonedUploads(database, { companyId, reservedBefore }) {
  return database.runTransaction(async (db) => {
    const syncVersion = await companyModel.takeSyncVersion(db, companyId);
    const orderIds = await mediaModel.deleteAbandonedUploads(db, { companyId, reservedBefore });
    for (const orderId of new Set(orderIds)) {
      await recalculateOrder({ db, companyId, syncVersion }, orderId);
    }
    return orderIds.length;
  });
}

/** Removes uploads that were not confirmed within a day, and the files of deleted media. */
export async function cleanUpMedia(services) {
  const { database, logger, mediaStorage } = services;
  const reservedBefore = new Date(Date.now() - DAY_MS);
  const companies = await mediaModel.listCompaniesForCleanup(database, { reservedBefore });
  for (const { companyId, hasAbandonedUploads } of companies) {
    if (hasAbandonedUploads) {
      const uploadCount = await deleteAbandonedUploads(database, { companyId, reservedBefore });
      logger.info({ companyId, uploadCount }, 'deleted abandoned uploads');
    }
    await mediaStorage.deletePartialFiles(getMediaDirectoryKey(companyId), reservedBefore);
  }
  await deleteUnreferencedFiles(
    services,
    companies.map(({ companyId }) => companyId),
  );
}
