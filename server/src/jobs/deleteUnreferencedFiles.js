// A file that no row refers to is usually of deleted media, but the server may also be running on an older database.
// It is therefore marked first, and deleted only when it is still unreferenced after a delay.

import * as mediaModel from '../models/mediaModel.js';
import * as unreferencedFileModel from '../models/unreferencedFileModel.js';
import { getMediaDirectoryKey, getThumbnailKey } from '../utils/mediaKeys.js';

const DELETION_DELAY_DAYS = 14;

/** Marks the unreferenced `storageKeys` of a company. Resolves to those whose delay has passed. */
async function markFiles({ database, logger }, { companyId, storageKeys }) {
  const markedCount = await unreferencedFileModel.replaceMarks(database, { companyId, storageKeys });
  if (markedCount > 0) {
    logger.info({ companyId, markedCount, delayDays: DELETION_DELAY_DAYS }, 'marked unreferenced media for deletion');
  }
  return unreferencedFileModel.listDueKeys(database, { companyId, delayDays: DELETION_DELAY_DAYS });
}

async function cleanUpCompany(services, companyId) {
  const { database, logger, mediaStorage } = services;
  // A row commits before its file is written. Listing the files first therefore never finds one ahead of its row.
  const storedKeys = await mediaStorage.listFiles(getMediaDirectoryKey(companyId));
  const mediaKeys = await mediaModel.listStorageKeys(database, companyId);
  const referencedKeys = new Set([...mediaKeys, ...mediaKeys.map(getThumbnailKey)]);
  const storageKeys = storedKeys.filter((key) => !referencedKeys.has(key));
  for (const storageKey of await markFiles(services, { companyId, storageKeys })) {
    await mediaStorage.deleteFile(storageKey);
    logger.info({ storageKey }, 'deleted unreferenced file');
  }
}

/** A restore leaves the directories of the companies that were created after the backup. */
async function cleanUpUnknownCompany(services, companyId) {
  const dueKeys = await markFiles(services, { companyId, storageKeys: [companyId] });
  if (dueKeys.length > 0) {
    await services.mediaStorage.deleteCompanyFiles(companyId);
    services.logger.info({ storageKey: companyId }, 'deleted unreferenced directory');
  }
}

/** `companyIds` are all the companies in the database. */
export async function deleteUnreferencedFiles(services, companyIds) {
  const knownIds = new Set(companyIds);
  const storedIds = await services.mediaStorage.listCompanyIds();
  for (const companyId of storedIds) {
    await (knownIds.has(companyId) ? cleanUpCompany(services, companyId) : cleanUpUnknownCompany(services, companyId));
  }
  await unreferencedFileModel.deleteMarksOfOtherCompanies(services.database, storedIds);
}
