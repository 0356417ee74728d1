import { DAY_MS } from '@hoistbook/domain';

import { recalculateOrder } from '../controllers/orderChanges.js';
import * as companyModel from '../models/companyModel.js';
import * as mediaModel from '../models/mediaModel.js';
import { getMediaDirectoryKey, getThumbnailKey } from '../utils/mediaKeys.js';

/** Frees the slots. A phone that still has such a file reserves a new slot at its next attempt. */
function deleteAbandonedUploads(database, { companyId, reservedBefore }) {
  return database.runTransaction(async (db) => {
    const lock = await companyModel.lockCompany(db, companyId);
    const orderIds = await mediaModel.deleteAbandonedUploads(db, { companyId, reservedBefore });
    for (const orderId of new Set(orderIds)) {
      await recalculateOrder({ db, companyId, ...lock }, orderId);
    }
  });
}

async function deleteUnreferencedFiles({ database, mediaStorage }, companyId) {
  // A row commits before its file is written. Listing the files first therefore never finds one ahead of its row.
  const storedKeys = await mediaStorage.listFiles(getMediaDirectoryKey(companyId));
  const mediaKeys = await mediaModel.listStorageKeys(database, companyId);
  const referencedKeys = new Set([...mediaKeys, ...mediaKeys.map(getThumbnailKey)]);
  for (const storageKey of storedKeys.filter((key) => !referencedKeys.has(key))) {
    await mediaStorage.deleteFile(storageKey);
  }
}

/** Removes uploads that were not confirmed within a day, and the files of deleted media. */
export async function cleanUpMedia(services) {
  const { database, mediaStorage } = services;
  const reservedBefore = new Date(Date.now() - DAY_MS);
  const companies = await mediaModel.listCompaniesForCleanup(database, { reservedBefore });
  for (const { companyId, hasAbandonedUploads } of companies) {
    if (hasAbandonedUploads) {
      await deleteAbandonedUploads(database, { companyId, reservedBefore });
    }
    await deleteUnreferencedFiles(services, companyId);
    await mediaStorage.deletePartialFiles(getMediaDirectoryKey(companyId), reservedBefore);
  }
}
