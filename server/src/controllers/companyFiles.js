import * as fileDeletionModel from '../models/fileDeletionModel.js';

/** Deletes the logos and media of deleted companies. A company whose deletion fails stays pending for the next run. */
export async function purgeDeletedCompanyFiles({ database, mediaStorage, logger }) {
  for (const { companyId } of await fileDeletionModel.listPendingDeletions(database)) {
    try {
      await mediaStorage.deleteCompanyFiles(companyId);
      await fileDeletionModel.deletePendingDeletion(database, companyId);
    } catch (error) {
      logger.error({ companyId, stack: error.stack }, 'cannot delete company files');
    }
  }
}
